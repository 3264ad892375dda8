/** How a newer save mends or replaces one that the server refused. */
import { type Change, recordId } from "../../api/changes";
import type { Outbox } from "./outbox";
import { isRecordGone, type OutboxItem } from "./outbox-item";

type Update = Extract<Change, { op: "update" }>;

/** The server never had a new record that it refused, so an edit to that record has to go into its create. */
export function refusedCreate(outbox: Outbox, id: string): OutboxItem | undefined {
  return outbox.store
    .getState()
    .items.find(
      ({ change, flag }) => flag?.kind === "refused" && change.op === "create" && recordId(change) === id,
    );
}

/** A tick is not among a new task's fields, so it waits its turn like any other change. */
export function corrects(change: Change, create: Change): change is Update {
  if (change.op !== "update" || create.op !== "create" || recordId(change) !== recordId(create)) return false;
  return Object.keys(change.changes).every((field) => field in create.fields);
}

function withChanges(create: Change, updates: Update[]): Change {
  if (create.op !== "create") return create;
  const changes = updates.map((update) => update.changes);
  return { ...create, fields: Object.assign({ ...create.fields }, ...changes) as object } as Change;
}

/**
 * Rewrites the create in its place in the queue, with the edits that waited on it and then this one, and
 * lets it go again. Gives the create as it stood without this edit.
 */
export async function correctCreate(
  outbox: Outbox,
  refused: OutboxItem,
  ...edits: Update[]
): Promise<Change> {
  const waiting = outbox.store
    .getState()
    .items.flatMap(({ id, change }) => (corrects(change, refused.change) ? { id, change } : []));
  const before = withChanges(
    refused.change,
    waiting.map(({ change }) => change),
  );
  await outbox.amend(refused.id, { change: withChanges(before, edits) });
  for (const { id } of waiting) await outbox.remove(id);
  await outbox.amend(refused.id, { attempts: 0, flag: null });
  return before;
}

/** A photo is left out, because its picture went with it. */
export function canSaveAsNew({ change, flag, record }: OutboxItem): boolean {
  return change.op === "update" && change.entity !== "photo" && !!record && isRecordGone(change, flag);
}

/** Turns the edits of a record that someone deleted into one create, in the first one's place in the queue. */
export async function recreateRecord(outbox: Outbox, id: string): Promise<void> {
  const first = outbox.store
    .getState()
    .items.find((item) => recordId(item.change) === id && canSaveAsNew(item));
  if (first?.change.op !== "update") return;
  const { entity, jobId, changes } = first.change;
  const change = { entity, jobId, id, op: "create", fields: { ...first.record, ...changes } } as Change;
  await outbox.amend(first.id, { change });
  await correctCreate(outbox, { ...first, change });
}

/** What a refused change still asks for after a newer one, or null if the newer one replaces all of it. */
function remainderOf(refused: Change, newer: Change): Change | null {
  if (refused.jobId !== newer.jobId || refused.entity !== newer.entity) return refused;
  if (refused.entity === "signOff") return null;
  if (refused.op === "create" || recordId(refused) !== recordId(newer)) return refused;
  if (refused.op === "delete" || newer.op === "delete") return null;
  if (refused.op === "command")
    return newer.op === "command" && newer.command === refused.command ? null : refused;
  if (newer.op !== "update") return refused;
  const left = Object.entries(refused.changes).filter(([field]) => !(field in newer.changes));
  if (left.length === Object.keys(refused.changes).length) return refused;
  return left.length === 0 ? null : ({ ...refused, changes: Object.fromEntries(left) } as Change);
}

/** Takes out of each refused item whatever a later one sets again, so that a correction never waits behind it. */
export async function dropReplaced(outbox: Outbox): Promise<void> {
  const { items } = outbox.store.getState();
  for (const [index, { id, change, flag }] of items.entries()) {
    if (flag?.kind !== "refused") continue;
    const left = items
      .slice(index + 1)
      .reduce<Change | null>((rest, newer) => rest && remainderOf(rest, newer.change), change);
    if (!left) await outbox.remove(id);
    else if (left !== change) await outbox.amend(id, { change: left });
  }
}
