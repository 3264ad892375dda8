import { type JobRow, type TaskRow, tasks } from "@concrete/database";
import { isAuthorOrManager, type Patched, type Task, taskHolder, taskProblems } from "@concrete/domain";
import { Injectable } from "@nestjs/common";
import { type DeleteQuery, reportReplacedEdits, requireNoUnseenEdit } from "../jobs/core/edit-conflicts.js";
import { refuse, requireValid } from "../../common/errors.js";
import { activeAmong, alertPeople, jobTitle, taskText } from "../jobs/core/alerts.js";
import { toTaskRecord } from "../jobs/core/mappers.js";
import { addItem, findItem, removeItem, saveChanges } from "../jobs/core/items.js";
import { toDate } from "../jobs/core/job-times.js";
import type { WriteRequest } from "../jobs/core/write-request.js";
import { type WriteContext, JobTransactionService } from "../jobs/core/job-transaction.service.js";
import { readMemberName } from "../jobs/core/view-reads.js";
import type { NewTaskDto, TaskPatchDto } from "./dto/task.dto.js";

async function alertAssignee(
  write: WriteContext,
  job: JobRow,
  task: TaskRow,
  news = "Your task",
): Promise<void> {
  if (task.done) return;
  await alertPeople(write, job, "task", `${news} on ${jobTitle(job)}: ${taskText(write, task)}`, [
    task.assigneeId,
  ]);
}

/** Crew may edit any task, so a rewording must not be a way to be rid of one unseen. */
async function alertRewording(
  write: WriteContext,
  job: JobRow,
  before: TaskRow,
  { title }: TaskRow,
): Promise<void> {
  if (title === before.title || isAuthorOrManager(write.caller, before)) return;
  const sender = await readMemberName(write.tx, write.caller);
  const text = `${sender} reworded your task on ${jobTitle(job)}: "${before.title}" is now "${title}".`;
  await alertPeople(write, job, "task", text, [before.createdBy]);
}

async function requireActive({ tx }: WriteContext, assigneeId: string): Promise<void> {
  if ((await activeAmong(tx, [assigneeId])).length > 0) return;
  requireValid([{ field: "assigneeId", message: "That person is deactivated. Choose someone else." }]);
}

async function editTask(
  write: WriteContext,
  job: JobRow,
  task: TaskRow,
  changes: TaskPatchDto["changes"],
): Promise<TaskRow> {
  // A done task keeps an assignee who has left the crew, which must not block other edits.
  requireValid(taskProblems(changes, [...job.assigneeIds, task.assigneeId]));
  const { assigneeId = task.assigneeId, done = task.done } = changes;
  if (assigneeId !== task.assigneeId) await requireActive(write, assigneeId);
  const saved = await saveChanges(write, tasks, task, {
    ...changes,
    assigneeId: done
      ? assigneeId
      : taskHolder(assigneeId, job.assigneeIds, await activeAmong(write.tx, job.assigneeIds)),
    dueAt: toDate(changes.dueAt),
    doneAt: done ? (task.doneAt ?? write.now) : null,
  });
  await alertRewording(write, job, task, saved);
  if (saved.assigneeId !== task.assigneeId) await alertAssignee(write, job, saved);
  else if (task.done) await alertAssignee(write, job, saved, "Task reopened");
  else if (saved !== task) await alertAssignee(write, job, saved, "Task changed");
  return saved;
}

@Injectable()
export class TasksService {
  constructor(private readonly writes: JobTransactionService) {}

  create(writer: WriteRequest, jobId: string, dto: NewTaskDto): Promise<Task> {
    return this.writes.toEditableJob(writer, jobId, async (write, job) => {
      requireValid(taskProblems(dto, job.assigneeIds));
      await requireActive(write, dto.assigneeId);
      const { done = false } = dto;
      const fields = { ...dto, dueAt: toDate(dto.dueAt), done, doneAt: done ? write.now : null };
      const task = await addItem(write, tasks, jobId, fields);
      await alertAssignee(write, job, task);
      return toTaskRecord(task);
    });
  }

  update(
    writer: WriteRequest,
    jobId: string,
    id: string,
    { changes, updatedAt }: TaskPatchDto,
  ): Promise<Patched<Task>> {
    return this.writes.toEditableJob(writer, jobId, async (write, job) => {
      const task = await findItem(write.tx, tasks, jobId, id);
      const saved = await editTask(write, job, task, changes);
      const edit = { before: task, after: saved, seenAt: updatedAt };
      return { ...toTaskRecord(saved), editedBy: await reportReplacedEdits(write, job, edit) };
    });
  }

  remove(writer: WriteRequest, jobId: string, id: string, seen: DeleteQuery): Promise<void> {
    return this.writes.toEditableJob(writer, jobId, async (write) => {
      const task = await findItem(write.tx, tasks, jobId, id);
      if (!isAuthorOrManager(write.caller, task)) {
        refuse(403, "Only the person who made this task, or a manager, can delete it.");
      }
      await requireNoUnseenEdit(write, task, seen.updatedAt);
      await removeItem(write, tasks, task);
    });
  }
}
