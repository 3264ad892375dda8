import { type JobSummary, showCount } from "@concrete/domain";
import { type ReactElement, useState } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { askForPhotos } from "../../../api/jobs";
import { ActionButton, toast } from "../../../components";
import { type AttemptFailure, useAttempt } from "../../../hooks/useAttempt";
import { useOnline } from "../../../hooks/useConnection";
import { useTeam } from "../../../hooks/useTeam";
import { errorFeedback, successFeedback } from "../../../platform/haptics";

const MOST_NAMED = 3;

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
  const [asked, setAsked] = useState(false);

  const ask = async (idempotencyKey: string): Promise<void> => {
    const { alertedUserIds: told, missingStages } = await askForPhotos(job.id, idempotencyKey);
    if (told.length === 0) throw new Error(`Nobody else is on ${job.ref}'s crew.`);
    const who =
      told.length > MOST_NAMED ? showCount(told.length, "person", "people") : told.map(nameOf).join(", ");
    successFeedback();
    toast(`Asked ${who} for ${job.ref} photos: ${missingStages.join(", ")}.`);
    setAsked(true);
  };
  const press = (): unknown =>
    online
      ? run(ask, { request: job.id, onFailure: reportFailure })
      : toast("Asking for photos needs a connection.");

  const label = asked ? "Ask again" : "Ask for photos";
  return (
    <ActionButton
      variant="outline"
      icon={asked ? "check" : undefined}
      label={label}
      aria-label={`${label}: ${job.ref}`}
      busy={busy}
      onPress={press}
      style={style}
    />
  );
}
