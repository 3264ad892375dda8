import { type JobRow, type TaskRow, tasks } from "@concrete/database";
import { dayOf, type Patched, showDay, type Task, taskProblems } from "@concrete/domain";
import { Injectable } from "@nestjs/common";
import { requireValid } from "../../common/errors.js";
import { alertPeople, jobTitle } from "../../common/job-alerts.js";
import { toTaskRecord } from "../../common/job-records.js";
import { addItem, findItem, overwrittenEditor, removeItem, saveChanges } from "../../common/job-rows.js";
import { toDate } from "../../common/job-times.js";
import type { Writer } from "../../common/job-writer.js";
import { type JobWrite, JobWrites } from "../../common/job-writes.js";
import type { NewTaskDto, TaskPatchDto } from "./dto/task.dto.js";

async function alertAssignee(write: JobWrite, job: JobRow, task: TaskRow): Promise<void> {
  if (task.done) return;
  const zone = write.company.timeZone;
  const due = task.dueAt ? ` (due ${showDay(dayOf(task.dueAt, zone), dayOf(write.now, zone))})` : "";
  await alertPeople(write, job, "task", `Your task on ${jobTitle(job)}: ${task.title}${due}`, [
    task.assigneeId,
  ]);
}

@Injectable()
export class TasksService {
  constructor(private readonly writes: JobWrites) {}

  create(writer: Writer, jobId: string, dto: NewTaskDto): Promise<Task> {
    return this.writes.toEditableJob(writer, jobId, async (write, job) => {
      requireValid(taskProblems(dto, job.assigneeIds));
      const { done = false } = dto;
      const fields = { ...dto, dueAt: toDate(dto.dueAt), done, doneAt: done ? write.now : null };
      const task = await addItem(write, tasks, jobId, fields);
      await alertAssignee(write, job, task);
      return toTaskRecord(task);
    });
  }

  update(
    writer: Writer,
    jobId: string,
    id: string,
    { changes, updatedAt }: TaskPatchDto,
  ): Promise<Patched<Task>> {
    return this.writes.toEditableJob(writer, jobId, async (write, job) => {
      const task = await findItem(write.tx, tasks, jobId, id);
      // Its assignee may have left the crew since, which must not block other edits.
      requireValid(taskProblems(changes, [...job.assigneeIds, task.assigneeId]));
      const doneAt = (changes.done ?? task.done) ? (task.doneAt ?? write.now) : null;
      const saved = await saveChanges(write, tasks, task, {
        ...changes,
        dueAt: toDate(changes.dueAt),
        doneAt,
      });
      if (saved.assigneeId !== task.assigneeId) await alertAssignee(write, job, saved);
      return { ...toTaskRecord(saved), editedBy: await overwrittenEditor(write, task, changes, updatedAt) };
    });
  }

  remove(writer: Writer, jobId: string, id: string): Promise<void> {
    return this.writes.toEditableJob(writer, jobId, async (write) => {
      await removeItem(write, tasks, await findItem(write.tx, tasks, jobId, id));
    });
  }
}
