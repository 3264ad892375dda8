import { type SQL, sql, type SQLWrapper } from "drizzle-orm";
import { index, json, pgTable, primaryKey, text } from "drizzle-orm/pg-core";

import { userLink } from "./accounts.js";
import { instant } from "./columns.js";

/** The id of the job that a saved response is, or belongs to. A query must spell it as the index does. */
export function responseJobId(response: SQLWrapper): SQL {
  return sql`coalesce(${response} -> 'value' ->> 'jobId', ${response} -> 'value' ->> 'id')`;
}

/** The response to each write that carried an Idempotency-Key. A phone may resend weeks later, so none expires. */
export const idempotencyKeys = pgTable(
  "idempotency_keys",
  {
    userId: userLink("user_id"),
    key: text("key").notNull(),
    /** The method and path that first used the key. */
    request: text("request").notNull(),
    /** A digest of that request's body. Null where it is not known, and then any body counts as a repeat. */
    bodyHash: text("body_hash"),
    response: json("answer").$type<{ value: unknown }>(),
    createdAt: instant("created_at").notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.key] }),
    index("idempotency_keys_by_job").on(responseJobId(table.response)),
  ],
);
