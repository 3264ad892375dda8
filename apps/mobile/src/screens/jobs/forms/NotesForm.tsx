import { type Job, jobProblems } from "@concrete/domain";
import { type ReactElement, useState } from "react";

import { ActionButton, FormPage, TextField } from "../../../components";
import { changedFields, submitChange } from "../../../session/writes";
import { showSavedToast } from "../feedback";
import { useRecordForm } from "./useRecordForm";
import { useLeave } from "../useLeave";

/** The one field that a manager may still change on a completed or cancelled job. */
export function NotesForm({ job }: { job: Job }): ReactElement {
  const leave = useLeave();
  const [{ id: jobId, notes, updatedAt }] = useState(job);
  const { form, busy, saving } = useRecordForm({ notes }, (typed) => ({
    fields: { notes: typed.notes.trim() },
    problems: jobProblems(typed),
  }));
  const save = saving(async (fields) => {
    const changes = changedFields({ notes }, fields);
    showSavedToast(
      "Notes saved",
      await submitChange({ entity: "job", op: "update", jobId, changes, updatedAt }),
    );
    leave();
  });
  return (
    <FormPage control={form.control} footer={<ActionButton label="Save notes" busy={busy} onPress={save} />}>
      <TextField
        control={form.control}
        name="notes"
        label="Notes"
        hint="The rest of this job is read-only."
        multiline
      />
    </FormPage>
  );
}
