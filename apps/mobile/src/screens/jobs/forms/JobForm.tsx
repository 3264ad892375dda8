import { type Day, type JobFields, schedulingProblems } from "@concrete/domain";
import { type ReactElement, useState } from "react";

import { ActionButton, ButtonRow, FormPage } from "../../../components";
import type { ShownSheet } from "../../../hooks/useJobs";
import { useSession } from "../../../hooks/useSession";
import { changedFields, type SaveOutcome, submitChange } from "../../../session/writes";
import { newId } from "../../../platform/ids";
import { useSchedulingCheck } from "../../schedule/changes/useSchedulingCheck";
import { showSavedToast } from "../feedback";
import { EndJobButton } from "../sheet/EndJobButton";
import { blankJob, readJob, type TypedJob, typedJob } from "./job-values";
import { JobInputs } from "./JobInputs";
import { useRecordForm } from "./useRecordForm";
import { useLeave } from "../useLeave";

interface JobFormProps {
  job?: ShownSheet;
  day?: Day;
  assigneeId?: string;
  /** Called once the job is deleted or cancelled. */
  onEnded: () => void;
}

export function JobForm({ job, day, assigneeId, onEnded }: JobFormProps): ReactElement {
  const leave = useLeave();
  const checkScheduling = useSchedulingCheck();
  const zone = useSession().company.timeZone;
  const [{ jobId, opened }] = useState(() => ({ jobId: job?.id ?? newId(), opened: job }));
  const { updatedAt, status = "draft" } = opened ?? {};
  const [stored, setStored] = useState<Partial<JobFields> | undefined>(job);
  const { form, busy, saving } = useRecordForm(
    job ? typedJob(job, zone) : blankJob(zone, day, assigneeId),
    (typed: TypedJob) => readJob(typed, zone, opened),
  );

  async function store(fields: JobFields): Promise<SaveOutcome> {
    const left = form.getValues("leaveOrderIds");
    const outcome = await submitChange(
      stored
        ? {
            entity: "job",
            jobId,
            op: "update",
            changes: changedFields(stored, fields),
            updatedAt,
            ...(left.length > 0 && { leaveOrderIds: left }),
          }
        : { entity: "job", jobId, op: "create", fields },
    );
    setStored(fields);
    return outcome;
  }

  function close(words: string, outcome: SaveOutcome): void {
    showSavedToast(words, outcome);
    leave();
  }

  const save = saving(async (fields) =>
    close(status === "draft" ? "Draft saved" : "Job saved", await store(fields)),
  );

  /** The draft is saved first, so that a refusal to schedule loses nothing. */
  const schedule = saving(async (fields) => {
    const outcome = await store(fields);
    const problems = schedulingProblems(fields);
    // The server can only check a draft that has reached it.
    if (problems.length === 0 && (outcome !== "sent" || (await checkScheduling(jobId)))) {
      return close(
        "Job scheduled",
        await submitChange({ entity: "job", jobId, op: "command", command: "schedule" }),
      );
    }
    form.reset(form.getValues(), { keepValues: true, keepIsSubmitted: true, keepSubmitCount: true });
    for (const { field, message } of problems) form.setError(field as keyof TypedJob, { message });
    form.setError("root", {
      message: ["Saved as a draft.", ...problems.map(({ message }) => message)].join(" "),
    });
  });

  const footer =
    status === "draft" ? (
      <ButtonRow>
        <ActionButton variant="outline" label="Save draft" disabled={busy} onPress={save} />
        <ActionButton label="Schedule" disabled={busy} onPress={schedule} />
      </ButtonRow>
    ) : (
      <ActionButton label="Save job" busy={busy} onPress={save} />
    );
  return (
    <FormPage control={form.control} footer={footer}>
      <JobInputs form={form} edited={job && opened && { job, opened }} />
      {job && <EndJobButton job={job} onEnded={onEnded} />}
    </FormPage>
  );
}
