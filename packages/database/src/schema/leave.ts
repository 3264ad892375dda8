import { index, pgTable, uniqueIndex } from "drizzle-orm/pg-core";

import { companyLink, userLink } from "./accounts.js";
import { day, recordId } from "./columns.js";

export const leave = pgTable(
  "leave",
  {
    id: recordId(),
    companyId: companyLink(),
    userId: userLink("user_id"),
    from: day("from_day").notNull(),
    to: day("to_day").notNull(),
  },
  (table) => [
    uniqueIndex("leave_by_user").on(table.userId, table.from, table.to),
    index("leave_by_days").on(table.companyId, table.to),
  ],
);
