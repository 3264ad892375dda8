/** The Outbox's items, and which items have to wait for which. */
import type { Problem } from "@concrete/domain";

import { type Change, recordId, type SavedChange } from "../../api/changes";
import type { ClockReading } from "./device-clock";

export const OUTBOX_FORMAT = 2;

export interface Flag {
  /** "refused" is the server's word. "unsent" ran out of retries, and is tried again on reconnection. */
  kind: "refused" | "unsent";
  status?: number;
  message: string;
  problems: Problem[];
}

export type RecordFields = Record<string, unknown>;

export interface OutboxItem extends SavedChange {
  /** Absent in format 1, as are the other optional fields. */
  format?: typeof OUTBOX_FORMAT;
  /** Names the job even after its sheet has left the device. */
  jobName: string;
  /** For an edit or a delete, the record as it was on screen. It may since have been deleted. */
  record?: RecordFields;
  /** How the device's clock stood at the last contact before the save. */
  clock?: ClockReading | null;
  attempts: number;
  flag: Flag | null;
}

/** One user's items on one server. Each call resolves once the disk has the change. */
export interface OutboxStorage {
  /** In the order saved. */
  list(): Promise<OutboxItem[]>;
  append(item: OutboxItem): Promise<void>;
  /** Does nothing if the item is gone. */
  replace(item: OutboxItem): Promise<void>;
  remove(ids: string[]): Promise<void>;
}

/** A 404 may also mean that the user has left the job's crew, and then the record is still there. */
export function isRecordGone(change: Change, refusal: Pick<Flag, "status" | "problems"> | null): boolean {
  return (
    refusal?.status === 404 &&
    (change.entity === "job" || refusal.problems.some(({ field }) => field === "id"))
  );
}

export function isOvertakenDelete({ change, flag }: OutboxItem): boolean {
  return change.op === "delete" && (flag?.problems ?? []).some(({ field }) => field === "updatedAt");
}

function sharesField(a: object, b: object): boolean {
  return Object.keys(a).some((field) => field in b);
}

/** True when `earlier` makes the record that `later` is about, or its job. */
export function needsRecordOf(later: Change, earlier: Change): boolean {
  return earlier.op === "create" && [later.jobId, recordId(later)].includes(recordId(earlier));
}

/** After one of these, the server may refuse whatever was saved on the job before it. */
function narrowsJob(change: Change): boolean {
  if (change.entity !== "job") return false;
  if (change.op === "update") return "assigneeIds" in change.changes;
  return change.op === "delete" || (change.op === "command" && change.command === "cancel");
}

function dependsOn(later: Change, { change: earlier, flag }: OutboxItem): boolean {
  if (later.jobId !== earlier.jobId) return false;
  if (later.entity === "signOff" || needsRecordOf(later, earlier)) return true;
  const isSameRecord = recordId(later) === recordId(earlier);
  const mayYetArrive = flag?.kind !== "refused";
  if (mayYetArrive && (isSameRecord || narrowsJob(later))) return true;
  if (earlier.op !== "update") return false;
  if (later.entity === "task" && earlier.entity === "job") return "assigneeIds" in earlier.changes;
  if (later.op === "command") return isSameRecord && later.command === "schedule";
  return isSameRecord && later.op === "update" && sharesField(later.changes, earlier.changes);
}

/** For each item that has to wait, the flagged one that blocks it, directly or through others. */
export function blockersOf(items: readonly OutboxItem[]): Map<OutboxItem, OutboxItem> {
  const blockers = new Map<OutboxItem, OutboxItem>();
  const stuck: OutboxItem[] = [];
  for (const item of items) {
    const awaited = item.flag ? undefined : stuck.find((earlier) => dependsOn(item.change, earlier));
    if (awaited) blockers.set(item, blockers.get(awaited) ?? awaited);
    if (awaited || item.flag) stuck.push(item);
  }
  return blockers;
}

/** The items that can go, in order: those that are not flagged and do not wait on one that is. */
export function sendableItems(items: readonly OutboxItem[]): OutboxItem[] {
  const blockers = blockersOf(items);
  return items.filter((item) => !item.flag && !blockers.has(item));
}
