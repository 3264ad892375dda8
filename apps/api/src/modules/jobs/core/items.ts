/** Adding, finding, editing and removing a job's items. */
import { isDeepStrictEqual } from "node:util";
import {
  type FieldEdits,
  type jobs,
  materialOrders,
  measurements,
  photos,
  type Queryable,
  tasks,
} from "@concrete/database";
import { epochMs, type JobItemList } from "@concrete/domain";
import { and, eq } from "drizzle-orm";
import pick from "lodash/pick.js";
import { updateMany } from "../../../common/bulk-write.js";
import { refuse, refuseField } from "../../../common/errors.js";
import type { WriteContext } from "./write-context.js";

export const ITEM_TABLES = { tasks, measurements, photos, materials: materialOrders };

/** What a measurement's volumes are worked out from. */
export const DIMENSION_COLUMNS = ["shape", "lengthM", "widthM", "depthM", "wastePct", "bulking"] as const;

export type ItemTable = (typeof ITEM_TABLES)[JobItemList];
type EditableTable = ItemTable | typeof jobs;
type RowOf<Table extends EditableTable> = Table["$inferSelect"];
type Stamps = "jobId" | "createdBy" | "createdAt" | "updatedAt";

/** Takes the result of an insert that does nothing on a conflict. */
export function insertedRow<Row>([row]: Row[]): Row {
  return row ?? refuse(409, "A record with that id already exists.");
}

export async function addItem<Table extends ItemTable>(
  { tx, caller, now }: WriteContext,
  table: Table,
  jobId: string,
  fields: Omit<Table["$inferInsert"], Stamps>,
): Promise<RowOf<Table>> {
  const values = { ...fields, jobId, createdBy: caller.id, createdAt: now, updatedAt: now };
  const rows = await tx
    .insert<ItemTable>(table)
    .values(values as unknown as ItemTable["$inferInsert"])
    .onConflictDoNothing()
    .returning();
  return insertedRow<RowOf<Table>>(rows);
}

/** In the order in which they arrived. */
export async function listItems<Table extends ItemTable>(
  db: Queryable,
  table: Table,
  jobId: string,
): Promise<RowOf<Table>[]> {
  return db.select().from<ItemTable>(table).where(eq(table.jobId, jobId)).orderBy(table.seq);
}

export async function findItem<Table extends ItemTable>(
  db: Queryable,
  table: Table,
  jobId: string,
  id: string,
): Promise<RowOf<Table>> {
  const [row] = await db
    .select()
    .from<ItemTable>(table)
    .where(and(eq(table.jobId, jobId), eq(table.id, id)));
  return row ?? refuseField(404, "id", "That item is not on this job. Someone may have deleted it.");
}

export async function removeItem({ tx }: WriteContext, table: ItemTable, row: { id: string }): Promise<void> {
  await tx.delete(table).where(eq(table.id, row.id));
}

/** The fields whose value would differ. An undefined one is left as it is. */
export function changedFields<Row extends object>(row: Row, changes: Partial<Row>): (keyof Row & string)[] {
  const fields = Object.keys(changes) as (keyof Row & string)[];
  return fields.filter(
    (field) => changes[field] !== undefined && !isDeepStrictEqual(changes[field], row[field]),
  );
}

/** The fields that differ, each stamped with its editor. Null if none does. */
export function stampedChanges<Row extends RowOf<EditableTable>>(
  { caller, now }: WriteContext,
  row: Row,
  changes: Partial<Row>,
): Partial<Row> | null {
  const fields = changedFields(row, changes);
  if (fields.length === 0) return null;
  // Always later than the version before, even within one millisecond or after the clock steps back.
  const updatedAt = new Date(Math.max(now.getTime(), row.updatedAt.getTime() + 1));
  const fieldEdits: FieldEdits = { ...row.fieldEdits };
  for (const field of fields) {
    fieldEdits[field] = { ...fieldEdits[field], [caller.id]: updatedAt.toISOString() };
  }
  return { ...(pick(changes, fields) as Partial<Row>), updatedAt, fieldEdits };
}

/** Writes the fields that differ, and returns the new row. */
export async function saveChanges<Table extends EditableTable>(
  context: WriteContext,
  table: Table,
  row: RowOf<Table>,
  changes: Partial<RowOf<Table>>,
): Promise<RowOf<Table>> {
  const values = stampedChanges(context, row, changes);
  if (!values) return row;
  await context.tx.update<EditableTable>(table).set(values).where(eq(table.id, row.id));
  return { ...row, ...values };
}

/** Writes values to many locked rows in one statement. A field that only some of them change is kept in the rest. */
export function saveValues<Table extends EditableTable>(
  { tx }: WriteContext,
  table: Table,
  edits: [row: RowOf<Table>, values: Partial<RowOf<Table>> | null][],
): Promise<void> {
  const changed = edits.filter(([, values]) => values);
  const fields = [...new Set(changed.flatMap(([, values]) => Object.keys(values ?? {})))];
  const rows = changed.map(([row, values]) => ({ id: row.id, ...pick(row, fields), ...values }));
  return updateMany<EditableTable>(tx, table, rows);
}

/** Every user's last edit of each of these fields, newest first. */
export function editsOf(row: { fieldEdits: FieldEdits }, fields: string[]): { by: string; atMs: number }[] {
  return fields
    .flatMap((field) => Object.entries(row.fieldEdits[field] ?? {}))
    .map(([by, at]) => ({ by, atMs: epochMs(at) }))
    .sort((a, b) => b.atMs - a.atMs);
}
