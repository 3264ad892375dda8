/** What was deleted must not live on in the responses that are saved for repeats, or in backups of them. */
import { isDeepStrictEqual } from "node:util";
import { idempotencyKeys, jobs, responseJobId, type Tx } from "@concrete/database";
import { and, eq, inArray, sql } from "drizzle-orm";
import { ITEM_TABLES } from "./items.js";

const { response, userId, key } = idempotencyKeys;

/** Ids, times and words from a closed set. Nobody typed them. */
const UNTYPED_FIELD = /^(id|ref|status|stage|shape|unit|uploadState|createdBy|\w+(Id|Ids|At))$/;
const BLANKS: Record<string, unknown> = { lat: null, lng: null, quotedPrice: "0.00" };

function blank(field: string, value: unknown): unknown {
  if (UNTYPED_FIELD.test(field)) return value;
  if (field in BLANKS) return BLANKS[field];
  if (typeof value === "object") return Array.isArray(value) ? [] : null;
  return typeof value === "string" ? "" : value;
}

const record = sql<Record<string, unknown>>`${response} -> 'value'`;
const isDeletedRecord = and(
  sql`${record} ->> 'createdBy' is not null`,
  ...[jobs, ...Object.values(ITEM_TABLES)].map(
    (table) => sql`not exists (select from ${table} where ${table.id} = (${record} ->> 'id')::uuid)`,
  ),
);

/**
 * Blanks the text of deleted records, on these jobs or on all. The key stays, so a repeat still changes nothing,
 * and the response keeps its shape, because a phone files it as a record.
 */
export async function blankDeletedResponses(tx: Tx, jobIds?: string[]): Promise<void> {
  const rows = await tx
    .select({ userId, key, record })
    .from(idempotencyKeys)
    .where(and(jobIds && inArray(responseJobId(response), jobIds), isDeletedRecord));
  for (const row of rows) {
    const value = Object.fromEntries(
      Object.entries(row.record).map(([field, stored]) => [field, blank(field, stored)]),
    );
    if (isDeepStrictEqual(value, row.record)) continue;
    await tx
      .update(idempotencyKeys)
      .set({ response: { value } })
      .where(and(eq(userId, row.userId), eq(key, row.key)));
  }
}
