import { type JobSheet, reworkStands } from "@concrete/domain";
import { type ReactElement, useEffect, useState } from "react";

import { reviewJob } from "../../api/reviews";
import { ActionButton, AppText, AttemptNotice, ButtonRow, toast, useDoubleTapGuard } from "../../components";
import { DOUBLE_TAP_MS } from "../../components/buttons/DoubleTapGuard";
import { useAttempt } from "../../hooks/useAttempt";
import { useOnline } from "../../hooks/useConnection";
import { errorFeedback, successFeedback } from "../../platform/haptics";
import { reviewStateOf } from "./review-state";
import { ReworkSheet } from "./ReworkSheet";

interface ReviewButtonsProps {
  job: JobSheet;
  /** Given where a decision leads on to another job. */
  onNext?: () => void;
}

/**
 * On a slow line the next job can appear just as an impatient second tap lands, long after the double-tap guard
 * has lapsed. So Passed starts out disabled, which also shows that this is another job.
 */
function useHasBeenOnShow(): boolean {
  const [hasBeen, setHasBeen] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasBeen(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return hasBeen;
}

/** The decisions that are still open on a completed job. */
export function ReviewButtons({ job, onNext }: ReviewButtonsProps): ReactElement {
  const online = useOnline();
  const passing = useAttempt();
  const hasBeenOnShow = useHasBeenOnShow();
  const [isAsking, setAsking] = useState(false);
  const { reviewOutcome, defectCount } = reviewStateOf(job);
  const canRework = !reworkStands(job.rework);
  const canPass = canRework && reviewOutcome !== "passed";
  useDoubleTapGuard(`${canPass} ${canRework}`);

  const finish = (message: string): void => {
    successFeedback();
    toast(message);
    setAsking(false);
    onNext?.();
  };
  const pass = (): Promise<void> => {
    const request = { outcome: "passed", seenDefectCount: defectCount } as const;
    const send = async (key: string): Promise<void> => {
      await reviewJob(job.id, request, key);
      finish(`${job.ref} passed.`);
    };
    return passing.run(send, { request, onFailure: errorFeedback });
  };

  return (
    <>
      {reviewOutcome !== "passed" && <AttemptNotice attempt={passing} title="Not passed" />}
      {!online && canRework && <AppText variant="supporting">Reviewing needs a connection.</AppText>}
      {(canRework || onNext) && (
        <ButtonRow>
          {canRework && (
            <ActionButton
              variant="danger"
              icon="hammer"
              label="Needs rework"
              disabled={!online || passing.busy}
              onPress={() => setAsking(true)}
            />
          )}
          {canPass ? (
            <ActionButton
              icon="check"
              label="Passed"
              disabled={!online || !hasBeenOnShow}
              busy={passing.busy}
              onPress={pass}
            />
          ) : (
            onNext && <ActionButton label="Next job" onPress={onNext} />
          )}
        </ButtonRow>
      )}
      {isAsking && (
        <ReworkSheet
          job={job}
          onSent={({ reworkRef }) => finish(`${job.ref} sent for rework as ${reworkRef}.`)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
