import type { JobSheet } from "@concrete/domain";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "../../components";
import { useTeam } from "../../hooks/useTeam";
import { useShowWhen } from "../jobs/wording";
import { OUTCOME_LABELS, reviewStateOf } from "./review-state";

/** Who decided what and when, and anything that has overtaken the last decision. */
export function ReviewHistory({ job }: { job: JobSheet }): ReactElement {
  const { nameOf } = useTeam();
  const showWhen = useShowWhen();
  const { reviews = [] } = job;
  const { reviewOutcome } = reviewStateOf(job);
  return (
    <>
      {reviews.length === 0 && <AppText variant="supporting">Not reviewed yet.</AppText>}
      {reviews.map(({ id, outcome, note, reviewedBy, reviewedAt }) => (
        <View key={id}>
          <AppText variant="row">
            {OUTCOME_LABELS[outcome]} by {nameOf(reviewedBy)}
          </AppText>
          <AppText variant="supporting">{showWhen(reviewedAt)}</AppText>
          {note ? <AppText selectable>{note}</AppText> : null}
        </View>
      ))}
      {reviews.length > 0 && !reviewOutcome && (
        <AppText tone="error">A defect photo arrived after that pass, so the job needs another look.</AppText>
      )}
      {reviewOutcome === "rework" && !job.rework && (
        <AppText tone="warning">Its rework draft was deleted.</AppText>
      )}
    </>
  );
}
