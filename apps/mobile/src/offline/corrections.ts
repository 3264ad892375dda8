/** The server never had a new record that it refused, so an edit to that record has to go into its create. */
import { type Change, recordId } from "../api/changes";
import type { Outbox } from "./outbox";
import type { OutboxItem } from "./outbox-item";

type Update = Extract<Change, { op: "update" }>;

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
export async function correctCreate(outbox: Outbox, refused: OutboxItem, edit: Update): Promise<Change> {
  const waiting = outbox.store
    .getState()
    .items.flatMap(({ id, change }) => (corrects(change, refused.change) ? { id, change } : []));
  const before = withChanges(
    refused.change,
    waiting.map(({ change }) => change),
  );
  await outbox.amend(refused.id, { change: withChanges(before, [edit]) });
  for (const { id } of waiting) await outbox.settle(id);
  await outbox.amend(refused.id, { attempts: 0, flag: null });
  return before;
}
