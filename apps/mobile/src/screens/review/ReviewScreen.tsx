import { showCount } from "@concrete/domain";
import type { ReactElement } from "react";
import { View } from "react-native";

import { ActionButton, EmptyState, LoadState, TabHeader, useDoubleTapGuard } from "../../components";
import type { ScreenProps } from "../../navigation/routes";
import { layout } from "../jobs/layout";
import { useLeave } from "../jobs/useLeave";
import { ConnectionStrip } from "../unsent/ConnectionStrip";
import { ReviewStep } from "./ReviewStep";
import { type ReviewQueue, useReviewQueue } from "./useReviewQueue";

function QueueEnd({ queue, onDone }: { queue: ReviewQueue; onDone: () => void }): ReactElement {
  const { list, skippedCount } = queue;
  if (!list.data || list.hasMore)
    return <LoadState what="the jobs to review" error={list.error} onRetry={list.refresh} />;
  return (
    <EmptyState
      icon={skippedCount > 0 ? "list-checks" : "circle-check"}
      title={skippedCount > 0 ? `${showCount(skippedCount, "job")} skipped` : "Nothing left to review"}
      message="If a defect turns up later, open the job's sheet and tap Needs rework."
    >
      <ActionButton label="Done" onPress={onDone} />
      {skippedCount > 0 && (
        <ActionButton variant="outline" label="Review skipped jobs" onPress={queue.returnToSkipped} />
      )}
    </EmptyState>
  );
}

function describeProgress({ list, jobId, laterCount }: ReviewQueue): string | undefined {
  if (!jobId || !list.data) return undefined;
  return laterCount === 0 ? "Last job" : `${showCount(laterCount, "more job")} after this one`;
}

/** One unreviewed job at a time. A decision leads to the next. */
export function ReviewScreen(props: ScreenProps<"Review">): ReactElement {
  const queue = useReviewQueue(props);
  const leave = useLeave();
  const { jobId, moveOn } = queue;
  useDoubleTapGuard(jobId);
  return (
    <View style={layout.fill}>
      <TabHeader title="Review" subtitle={describeProgress(queue)} onBack={leave}>
        {jobId && <ActionButton variant="outline" label="Skip" onPress={() => moveOn("skipped")} />}
      </TabHeader>
      <ConnectionStrip />
      {jobId ? (
        <ReviewStep key={jobId} jobId={jobId} onNext={() => moveOn("reviewed")} />
      ) : (
        <QueueEnd queue={queue} onDone={leave} />
      )}
    </View>
  );
}
