import { type JobLabel, showCount } from "@concrete/domain";
import { type ReactElement, useState } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { askForPhotos } from "../../../api/jobs";
import { ActionButton, errorText, toast } from "../../../components";
import { useOnline } from "../../../hooks/useConnection";
import { useTeam } from "../../../hooks/useTeam";
import { errorFeedback, successFeedback } from "../../../services/haptics";

const MOST_NAMED = 3;

/** Alerts a job's crew to its missing stages, and says who was told. */
export function AskForPhotos({
  job,
  style,
}: {
  job: Pick<JobLabel, "id" | "ref">;
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const online = useOnline();
  const { nameOf } = useTeam();
  const [step, setStep] = useState<"ready" | "asking" | "asked">("ready");

  const ask = async (): Promise<void> => {
    if (!online) return toast("Asking for photos needs a connection.");
    setStep("asking");
    try {
      const { alertedUserIds: told, missingStages } = await askForPhotos(job.id);
      if (told.length === 0) throw new Error(`Nobody else is on ${job.ref}'s crew.`);
      const who =
        told.length > MOST_NAMED ? showCount(told.length, "person", "people") : told.map(nameOf).join(", ");
      successFeedback();
      toast(`Asked ${who} for ${job.ref} photos: ${missingStages.join(", ")}.`);
      setStep("asked");
    } catch (error) {
      errorFeedback();
      toast(`Nobody was asked. ${errorText(error)}`);
      setStep("ready");
    }
  };

  const label = step === "asked" ? "Ask again" : "Ask for photos";
  return (
    <ActionButton
      variant="outline"
      icon={step === "asked" ? "check" : undefined}
      label={label}
      aria-label={`${label}: ${job.ref}`}
      busy={step === "asking"}
      onPress={ask}
      style={style}
    />
  );
}
