/** What was deleted must not live on in the answers that are kept for repeats, or in backups of them. */
import { isDeepStrictEqual } from "node:util";
import {
  answeredJobId,
  idempotencyKeys,
  jobs,
  materialOrders,
  measurements,
  photos,
  tasks,
  type Tx,
} from "@concrete/database";
import { and, eq, inArray, sql } from "drizzle-orm";

const { answer, userId, key } = idempotencyKeys;

/** Ids, times and words from a closed set. Nobody typed them. */
const UNTYPED_FIELD = /^(id|ref|status|stage|shape|unit|uploadState|createdBy|\w+(Id|Ids|At))$/;
const BLANKS: Record<string, unknown> = { lat: null, lng: null, quotedPrice: "0.00" };

function blank(field: string, value: unknown): unknown {
  if (UNTYPED_FIELD.test(field)) return value;
  if (field in BLANKS) return BLANKS[field];
  if (typeof value === "object") return Array.isArray(value) ? [] : null;
  return typeof value === "string" ? "" : value;
}

const record = sql<Record<string, unknown>>`${answer} -> 'value'`;
const isDeletedRecord = and(
  sql`${record} ->> 'createdBy' is not null`,
  ...[jobs, tasks, measurements, photos, materialOrders].map(
    (table) => sql`not exists (select from ${table} where ${table.id} = (${record} ->> 'id')::uuid)`,
  ),
);

/**
 * Blanks the text of deleted records, on these jobs or on all. The key stays, so a repeat still changes nothing,
 * and the answer keeps its shape, because a phone files it as a record.
 */
export async function blankDeletedResponses(tx: Tx, jobIds?: string[]): Promise<void> {
  const rows = await tx
    .select({ userId, key, record })
    .from(idempotencyKeys)
    .where(and(jobIds && inArray(answeredJobId(answer), jobIds), isDeletedRecord));
  for (const row of rows) {
    const value = Object.fromEntries(
      Object.entries(row.record).map(([field, held]) => [field, blank(field, held)]),
    );
    if (isDeepStrictEqual(value, row.record)) continue;
    await tx
      .update(idempotencyKeys)
      .set({ answer: { value } })
      .where(and(eq(userId, row.userId), eq(key, row.key)));
  }
}
