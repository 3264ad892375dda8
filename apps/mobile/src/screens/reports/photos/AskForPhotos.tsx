import { type JobSummary, showCount } from "@concrete/domain";
import { type ReactElement, useState } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { askForPhotos } from "../../../api/jobs";
import { ActionButton, toast } from "../../../components";
import { type AttemptFailure, useAttempt } from "../../../hooks/useAttempt";
import { useOnline } from "../../../hooks/useConnection";
import { useTeam } from "../../../hooks/useTeam";
import { errorFeedback, successFeedback } from "../../../platform/haptics";

const MAX_NAMED = 3;

function reportFailure({ failure, unconfirmed }: AttemptFailure): void {
  errorFeedback();
  toast(`${unconfirmed ? "Not confirmed." : "Nobody was asked."} ${failure}`);
}

/** Alerts a job's crew to its missing stages, and says who was told. */
export function AskForPhotos({
  job,
  style,
}: {
  job: Pick<JobSummary, "id" | "ref">;
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const online = useOnline();
  const { nameOf } = useTeam();
  const { busy, run } = useAttempt();
  const [requested, setRequested] = useState(false);

  const sendRequest = async (idempotencyKey: string): Promise<void> => {
    const { alertedUserIds: told, missingStages } = await askForPhotos(job.id, idempotencyKey);
    if (told.length === 0) throw new Error(`Nobody else is on ${job.ref}'s crew.`);
    const who =
      told.length > MAX_NAMED ? showCount(told.length, "person", "people") : told.map(nameOf).join(", ");
    successFeedback();
    toast(`Asked ${who} for ${job.ref} photos: ${missingStages.join(", ")}.`);
    setRequested(true);
  };
  const press = (): unknown =>
    online
      ? run(sendRequest, { request: job.id, onFailure: reportFailure })
      : toast("Asking for photos needs a connection.");

  const label = requested ? "Ask again" : "Ask for photos";
  return (
    <ActionButton
      variant="outline"
      icon={requested ? "check" : undefined}
      label={label}
      aria-label={`${label}: ${job.ref}`}
      busy={busy}
      onPress={press}
      style={style}
    />
  );
}
