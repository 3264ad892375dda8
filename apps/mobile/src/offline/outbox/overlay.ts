/** Lays unsent changes over the server's copy, so that a refresh never hides queued work. */
import {
  commandRefusal,
  type Instant,
  type Job,
  JOB_COMMANDS,
  JOB_ITEM_KINDS,
  type JobCommand,
  type JobSheet,
  type MaterialOrder,
  measure,
  type Measurement,
  NO_OWN_DAYS,
  type Photo,
  type SheetReviews,
  type SignOff,
  type Task,
  undoneTaskAssignees,
} from "@concrete/domain";

import { type ItemChange, type JobChange } from "../../api/changes";
import { describeBlocker } from "./describe";
import { blockersOf, type OutboxItem } from "./outbox-item";

export interface SyncMark {
  /** Absent when the server has everything about this record. */
  sync?: "queued" | "flagged";
  /** Why it is flagged. */
  syncMessage?: string;
}

export type Shown<T> = T & SyncMark;
/** A job's mark covers all its items. */
export type ShownJob = Shown<Job>;
export type ShownPhoto = Shown<Photo> & { /** From 0 to 1, while uploading. */ progress?: number };

export interface ShownSheet extends ShownJob, SheetReviews {
  tasks: Shown<Task>[];
  measurements: Shown<Measurement>[];
  photos: ShownPhoto[];
  materials: Shown<MaterialOrder>[];
  signOff: Shown<SignOff> | null;
}

/** Stands in for the ref until the server gives one. */
export const UNSENT_REF = "New job";

type ShownRecord = Shown<{ id: string }>;

function marked<T extends SyncMark>(record: T, { flag }: OutboxItem): T {
  if (flag) return { ...record, sync: "flagged", syncMessage: flag.message };
  return record.sync ? record : { ...record, sync: "queued" };
}

/** A refused new record stays on show, but a refused edit must not pass for the truth. */
function takesEffect({ change, flag }: OutboxItem): boolean {
  return flag?.kind !== "refused" || (change.op === "create" && change.entity !== "signOff");
}

/** A blocked item shows like its blocker, but a job never looks signed off meanwhile. */
function withBlockedFlagged(items: readonly OutboxItem[]): OutboxItem[] {
  const blockers = blockersOf(items);
  return items.map((item) => {
    const blocker = blockers.get(item);
    if (!blocker?.flag) return item;
    const kind = item.change.entity === "signOff" ? "refused" : blocker.flag.kind;
    return { ...item, flag: { kind, message: describeBlocker(blocker), problems: [] } };
  });
}

function stamps(
  item: OutboxItem,
  userId: string,
): { createdBy: string; createdAt: Instant; updatedAt: Instant } {
  return { createdBy: userId, createdAt: item.savedAt, updatedAt: item.savedAt };
}

function commanded<T extends Job>(job: T, command: JobCommand): T {
  return commandRefusal(command, job.status) ? job : { ...job, status: JOB_COMMANDS[command].to };
}

export function emptySheet(job: Job): JobSheet {
  return { tasks: [], measurements: [], photos: [], materials: [], signOff: null, ...job };
}

function changedJob(
  job: ShownJob | undefined,
  change: JobChange,
  item: OutboxItem,
  userId: string,
): ShownJob | undefined {
  switch (change.op) {
    case "create":
      return (
        job ?? {
          ...change.fields,
          ...stamps(item, userId),
          ...NO_OWN_DAYS,
          id: change.jobId,
          ref: UNSENT_REF,
          status: "draft",
          openTaskAssigneeIds: [],
        }
      );
    case "update":
      return job && { ...job, ...change.changes };
    case "command":
      return job && commanded(job, change.command);
    case "delete":
      return undefined;
  }
}

function overlayJob(job: ShownJob | undefined, item: OutboxItem, userId: string): ShownJob | undefined {
  const { change } = item;
  let next = job;
  if (takesEffect(item) && change.entity === "job") next = changedJob(job, change, item, userId);
  if (takesEffect(item) && change.entity === "signOff") next = job && commanded(job, "sign-off");
  return next && marked(next, item);
}

export function overlayJobs(jobs: readonly Job[], items: readonly OutboxItem[], userId: string): ShownJob[] {
  const byId = new Map<string, ShownJob>(jobs.map((job) => [job.id, job]));
  for (const item of withBlockedFlagged(items)) {
    const { jobId } = item.change;
    const job = overlayJob(byId.get(jobId), item, userId);
    if (job) byId.set(jobId, job);
    else byId.delete(jobId);
  }
  return [...byId.values()];
}

/** The fields that the server would add to a new record. */
function serverFields(change: ItemChange, item: OutboxItem): object {
  if (change.entity === "task") return { done: false, doneAt: null };
  if (change.entity !== "photo") return {};
  return { storagePath: "", receivedAt: item.savedAt, uploadState: item.flag ? "failed" : "queued" };
}

function overlayRecords(
  records: ShownRecord[],
  change: ItemChange,
  item: OutboxItem,
  userId: string,
): ShownRecord[] {
  const { id, jobId } = change;
  const edited = (changes: object): ShownRecord[] =>
    records.map((record) => (record.id === id ? marked({ ...record, ...changes }, item) : record));
  if (!takesEffect(item)) return edited({});
  switch (change.op) {
    case "create": {
      if (records.some((record) => record.id === id)) return edited({});
      const record: ShownRecord = {
        ...serverFields(change, item),
        ...change.fields,
        ...stamps(item, userId),
        ...{ id, jobId },
      };
      return [...records, marked(record, item)];
    }
    case "update":
      return edited(change.changes);
    case "delete":
      return records.filter((record) => record.id !== id);
  }
}

function overlayContents(sheet: ShownSheet, item: OutboxItem, userId: string): ShownSheet {
  const { change } = item;
  if (change.entity === "job") return sheet;
  if (change.entity !== "signOff") {
    const { list } = JOB_ITEM_KINDS[change.entity];
    return { ...sheet, [list]: overlayRecords(sheet[list], change, item, userId) };
  }
  if (sheet.signOff || sheet.status !== "completed") return sheet;
  const { id, jobId, fields } = change;
  const signOff: Shown<SignOff> = { ...fields, id, jobId, signedBy: userId, receivedAt: item.savedAt };
  return { ...sheet, signOff: marked(signOff, item) };
}

/** `items` are those of this one job. Without a server copy, the sheet starts from the job's unsent create. */
export function overlaySheet(
  served: JobSheet | undefined,
  items: readonly OutboxItem[],
  userId: string,
): ShownSheet | undefined {
  let sheet: ShownSheet | undefined = served;
  for (const item of withBlockedFlagged(items)) {
    const job = overlayJob(sheet, item, userId);
    sheet = job && overlayContents(emptySheet(job), item, userId);
  }
  if (!sheet || items.length === 0) return sheet;
  return {
    ...sheet,
    measurements: sheet.measurements.map((record) =>
      record.sync ? { ...record, ...measure(record) } : record,
    ),
  };
}

/** Who has a task still to do on a job, counting unsent ones. Without the job's sheet, only new tasks are known. */
export function overlayTaskAssignees(
  job: Job,
  served: JobSheet | undefined,
  items: readonly OutboxItem[],
  userId: string,
): string[] {
  const unsent = items.filter(({ change }) => change.entity === "task" && change.jobId === job.id);
  if (unsent.length === 0) return job.openTaskAssigneeIds;
  const tasks = overlaySheet(served ?? emptySheet(job), unsent, userId)?.tasks ?? [];
  const assignees = undoneTaskAssignees(tasks);
  return served ? assignees : [...job.openTaskAssigneeIds, ...assignees];
}
