import { type Task, type TaskFields, taskProblems } from "@concrete/domain";
import type { ReactElement } from "react";

import { ActionButton, ChoiceField, DateTimeField, FormPage, TextField } from "../../components";
import type { ShownSheet } from "../../hooks/useJobs";
import { useTeam } from "../../hooks/useTeam";
import type { ScreenProps } from "../../navigation/routes";
import { useItemSaver } from "../jobs/forms/useItemSaver";
import { useRecordForm } from "../jobs/forms/useRecordForm";
import { useScreenTitle } from "../jobs/useScreenTitle";
import { WithSheet } from "../jobs/WithSheet";

type TypedTask = Omit<TaskFields, "done">;

const USUAL_DUE_HOUR = 15;

function TaskForm({ job, saved }: { job: ShownSheet; saved: Task | undefined }): ReactElement {
  const { members, nameOf } = useTeam();
  const crewIds = job.assigneeIds.filter(
    (id) => members.find((member) => member.id === id)?.active !== false,
  );
  const [soleMember = ""] = crewIds.length === 1 ? crewIds : [];
  const assigneeIds = [...new Set([...crewIds, ...(saved ? [saved.assigneeId] : [])])];
  const { form, busy, saving } = useRecordForm<TypedTask, TypedTask>(
    { title: saved?.title ?? "", assigneeId: saved?.assigneeId ?? soleMember, dueAt: saved?.dueAt ?? null },
    (typed) => ({
      fields: { ...typed, title: typed.title.trim() },
      problems: taskProblems(typed, assigneeIds),
    }),
  );
  const { control } = form;
  const save = saving(useItemSaver("task", job.id, saved));
  return (
    <FormPage control={control} footer={<ActionButton label="Save task" busy={busy} onPress={save} />}>
      <TextField control={control} name="title" label="Title" />
      <ChoiceField
        control={control}
        name="assigneeId"
        label="Assignee"
        hint={crewIds.length === 0 ? "Add an active member to this job's crew first." : undefined}
        choices={assigneeIds.map((value) => ({ value, label: nameOf(value) }))}
      />
      <DateTimeField
        control={control}
        name="dueAt"
        label="Due (optional)"
        clearable
        defaultHour={USUAL_DUE_HOUR}
      />
    </FormPage>
  );
}

export function TaskFormScreen({ jobId, taskId }: ScreenProps<"TaskForm">): ReactElement {
  useScreenTitle(taskId ? "Edit task" : "New task");
  return (
    <WithSheet jobId={jobId}>
      {(job) => <TaskForm job={job} saved={job.tasks.find(({ id }) => id === taskId)} />}
    </WithSheet>
  );
}
