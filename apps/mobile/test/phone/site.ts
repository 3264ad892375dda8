import type { Measurement, Photo, PhotoStage } from "@concrete/domain";

import { AT, sheet } from "../offline/fixtures";
import { tap } from "../support/phone";

export const JOB = sheet({ assigneeIds: ["crew"] });
export const PHOTOS = "POST /jobs/job/photos";
const SAVED = { jobId: "job", createdBy: "crew", createdAt: AT, updatedAt: AT, late: false };

export const SLAB: Measurement = {
  ...SAVED,
  id: "slab",
  label: "Path",
  shape: "slab",
  lengthM: 10,
  widthM: 3,
  depthM: 0.1,
  wastePct: 10,
  bulking: null,
  uncounted: false,
  volumeM3: 3,
  orderM3: 3.3,
};

export function photo(stage: PhotoStage): Photo {
  return {
    ...SAVED,
    id: stage,
    stage,
    caption: null,
    takenAt: AT,
    lat: null,
    lng: null,
    storagePath: stage,
    uploadState: "done",
    receivedAt: AT,
  };
}

export function openJob(): Promise<void> {
  return tap(/J-0001/);
}

export async function chooseStage(stage: string): Promise<void> {
  await tap(/^Stage: /);
  await tap(stage);
}

/** From the job sheet. */
export async function takePhoto(stage: string): Promise<void> {
  await tap("Add photo");
  await chooseStage(stage);
  await tap("Take photo");
  await tap("Save photo");
}
