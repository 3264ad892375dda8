/** Android may end the app while its camera is open. This brings the photo back to the form that asked for it. */
import { type Instant, type PhotoStage, toInstant } from "@concrete/domain";

import { openDeviceStore } from "./storage/device-store";
import { reportCrash } from "./crash-reports";
import { pendingPhoto, type PhotoOrigin, type PickedPhoto, pickPhoto, type PickResult } from "./picker";

interface PhotoDraft {
  userId: string;
  jobId: string;
  typed: { stage: PhotoStage; caption: string };
}

interface LastPick {
  draft: PhotoDraft;
  source: PhotoOrigin;
  openedAt: Instant;
}

export interface RecoveredPhoto extends PhotoDraft {
  photo: PickedPhoto;
}

const LAST_PICK_SETTING = "last-pick";

export function pickPhotoFor(draft: PhotoDraft, source: PhotoOrigin): Promise<PickResult> {
  const pick: LastPick = { draft, source, openedAt: toInstant(Date.now()) };
  // Not awaited: a browser opens its picker only straight after a tap.
  openDeviceStore()
    .then((device) => device.writeSetting(LAST_PICK_SETTING, pick))
    .catch(reportCrash);
  return pickPhoto(source);
}

/** The photo that this user was taking when the app was ended, if there is one. */
export async function recoverPhoto(userId: string): Promise<RecoveredPhoto | null> {
  const pick = await (await openDeviceStore()).readSetting<LastPick>(LAST_PICK_SETTING);
  if (pick?.draft.userId !== userId) return null;
  const photo = await pendingPhoto(pick.source, pick.openedAt);
  return photo && { ...pick.draft, photo };
}
