import { type JobRow, type TaskRow, tasks } from "@concrete/database";
import { isAuthorOrManager, type Patched, type Task, taskHolder, taskProblems } from "@concrete/domain";
import { Injectable } from "@nestjs/common";
import { type DeleteQuery, reportReplacedEdits, requireNoUnseenEdit } from "../jobs/core/edit-conflicts.js";
import { refuse, requireValid } from "../../common/errors.js";
import { activeAmong, alertPeople, jobTitle, taskText } from "../jobs/core/alerts.js";
import { toDate, toTaskRecord } from "../jobs/core/mappers.js";
import { addItem, findItem, removeItem, saveChanges } from "../jobs/core/items.js";
import type { WriteRequest } from "../jobs/core/write-request.js";
import { JobTransactionService } from "../jobs/core/job-transaction.service.js";
import type { WriteContext } from "../jobs/core/write-context.js";
import { readMemberName } from "../jobs/core/roster.js";
import type { NewTaskDto, TaskPatchDto } from "./dto/task.dto.js";

async function alertAssignee(
  context: WriteContext,
  job: JobRow,
  task: TaskRow,
  heading = "Your task",
): Promise<void> {
  if (task.done) return;
  await alertPeople(context, job, "task", `${heading} on ${jobTitle(job)}: ${taskText(context, task)}`, [
    task.assigneeId,
  ]);
}

/** Crew may edit any task, so a rewording must not be a way to be rid of one unseen. */
async function alertRewording(
  context: WriteContext,
  job: JobRow,
  before: TaskRow,
  { title }: TaskRow,
): Promise<void> {
  if (title === before.title || isAuthorOrManager(context.caller, before)) return;
  const sender = await readMemberName(context.tx, context.caller);
  const text = `${sender} reworded your task on ${jobTitle(job)}: "${before.title}" is now "${title}".`;
  await alertPeople(context, job, "task", text, [before.createdBy]);
}

async function requireActive({ tx }: WriteContext, assigneeId: string): Promise<void> {
  if ((await activeAmong(tx, [assigneeId])).length > 0) return;
  requireValid([{ field: "assigneeId", message: "That person is deactivated. Choose someone else." }]);
}

async function editTask(
  context: WriteContext,
  job: JobRow,
  task: TaskRow,
  changes: TaskPatchDto["changes"],
): Promise<TaskRow> {
  // A done task keeps an assignee who has left the crew, which must not block other edits.
  requireValid(taskProblems(changes, [...job.assigneeIds, task.assigneeId]));
  const { assigneeId = task.assigneeId, done = task.done } = changes;
  if (assigneeId !== task.assigneeId) await requireActive(context, assigneeId);
  const saved = await saveChanges(context, tasks, task, {
    ...changes,
    assigneeId: done
      ? assigneeId
      : taskHolder(assigneeId, job.assigneeIds, await activeAmong(context.tx, job.assigneeIds)),
    dueAt: toDate(changes.dueAt),
    doneAt: done ? (task.doneAt ?? context.now) : null,
  });
  await alertRewording(context, job, task, saved);
  if (saved.assigneeId !== task.assigneeId) await alertAssignee(context, job, saved);
  else if (task.done) await alertAssignee(context, job, saved, "Task reopened");
  else if (saved !== task) await alertAssignee(context, job, saved, "Task changed");
  return saved;
}

@Injectable()
export class TasksService {
  constructor(private readonly transactions: JobTransactionService) {}

  create(request: WriteRequest, jobId: string, dto: NewTaskDto): Promise<Task> {
    return this.transactions.withEditableJob(request, jobId, async (context, job) => {
      requireValid(taskProblems(dto, job.assigneeIds));
      await requireActive(context, dto.assigneeId);
      const { done = false } = dto;
      const fields = { ...dto, dueAt: toDate(dto.dueAt), done, doneAt: done ? context.now : null };
      const task = await addItem(context, tasks, jobId, fields);
      await alertAssignee(context, job, task);
      return toTaskRecord(task);
    });
  }

  update(
    request: WriteRequest,
    jobId: string,
    id: string,
    { changes, updatedAt }: TaskPatchDto,
  ): Promise<Patched<Task>> {
    return this.transactions.withEditableJob(request, jobId, async (context, job) => {
      const task = await findItem(context.tx, tasks, jobId, id);
      const saved = await editTask(context, job, task, changes);
      const edit = { before: task, after: saved, seenAt: updatedAt };
      return { ...toTaskRecord(saved), editedBy: await reportReplacedEdits(context, job, edit) };
    });
  }

  remove(request: WriteRequest, jobId: string, id: string, seen: DeleteQuery): Promise<void> {
    return this.transactions.withEditableJob(request, jobId, async (context) => {
      const task = await findItem(context.tx, tasks, jobId, id);
      if (!isAuthorOrManager(context.caller, task)) {
        refuse(403, "Only the person who made this task, or a manager, can delete it.");
      }
      await requireNoUnseenEdit(context, task, seen.updatedAt);
      await removeItem(context, tasks, task);
    });
  }
}
