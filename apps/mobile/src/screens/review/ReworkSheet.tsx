import { type Job, reviewProblems, type ReviewResult } from "@concrete/domain";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";

import { reviewJob } from "../../api/reviews";
import { ActionButton, AppText, AttemptNotice, resolverOf, Sheet, TextField } from "../../components";
import { confirmDiscard } from "../../components/form/useLeaveGuard";
import { useAttempt } from "../../hooks/useAttempt";
import { errorFeedback } from "../../platform/haptics";
import { jobLine } from "../jobs/wording";

interface ReworkSheetProps {
  job: Job;
  onSent: (result: ReviewResult) => void;
  onClose: () => void;
}

/** Asks what is wrong before it makes the draft, and keeps what was typed until the server has it. */
export function ReworkSheet({ job, onSent, onClose }: ReworkSheetProps): ReactElement {
  const attempt = useAttempt();
  const form = useForm({
    defaultValues: { note: "" },
    resolver: resolverOf<{ note: string }>(reviewProblems),
  });
  const { isDirty } = form.formState;

  const send = form.handleSubmit(({ note }) =>
    attempt.run(async (key) => onSent(await reviewJob(job.id, { outcome: "rework", note }, key)), {
      request: note,
      onFailure: errorFeedback,
    }),
  );
  const leave = async (): Promise<void> => {
    if (!isDirty || (await confirmDiscard())) onClose();
  };
  return (
    <Sheet
      title="Needs rework"
      subtitle={jobLine(job)}
      icon="hammer"
      onClose={() => void leave()}
      footer={
        <>
          <AttemptNotice attempt={attempt} />
          <ActionButton label="Make rework draft" busy={attempt.busy} onPress={send} />
        </>
      }
    >
      <AppText>
        This makes a draft at $0 with the same client, site and crew. {job.ref} stays as it was signed off.
      </AppText>
      <TextField
        control={form.control}
        name="note"
        label="What needs fixing (optional)"
        hint="It goes in the draft's notes, which the crew see once you schedule it."
        multiline
      />
    </Sheet>
  );
}
