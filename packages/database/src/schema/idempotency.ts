import { json, pgTable, primaryKey, text } from "drizzle-orm/pg-core";

import { userLink } from "./accounts.js";
import { instant } from "./columns.js";

/** The answer to each write that carried an Idempotency-Key. A phone may resend weeks later, so none expires. */
export const idempotencyKeys = pgTable(
  "idempotency_keys",
  {
    userId: userLink("user_id"),
    key: text("key").notNull(),
    /** The method and path that first used the key. */
    request: text("request").notNull(),
    answer: json("answer").$type<{ value: unknown }>(),
    createdAt: instant("created_at").notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.key] })],
);
