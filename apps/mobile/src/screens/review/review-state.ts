import {
  type Concerns,
  type JobSheet,
  type ReviewOutcome,
  reviewState,
  type ReviewState,
  showCount,
} from "@concrete/domain";

export const OUTCOME_LABELS: Record<ReviewOutcome, string> = { passed: "Passed", rework: "Sent for rework" };

export function reviewStateOf({ photos, signOff, reviews }: JobSheet): ReviewState {
  return reviewState({
    photoStages: photos.map(({ stage }) => stage),
    checklist: signOff?.checklist,
    lastReview: reviews?.at(-1),
  });
}

/** "1 defect photo, 2 checks not ticked" */
export function showConcerns({ defectCount, untickedCount }: Concerns): string {
  return [
    defectCount > 0 && showCount(defectCount, "defect photo"),
    untickedCount > 0 && `${showCount(untickedCount, "check")} not ticked`,
  ]
    .filter(Boolean)
    .join(", ");
}
