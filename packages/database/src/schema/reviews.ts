import { index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { userLink } from "./accounts.js";
import { arrival, instant, recordId } from "./columns.js";
import { jobs, reviewOutcomeEnum } from "./jobs.js";

/** Reviews are only ever added, so a job keeps its history. The last one counts. */
export const reviews = pgTable(
  "reviews",
  {
    id: recordId(),
    seq: arrival(),
    jobId: uuid("job_id")
      .notNull()
      .references(() => jobs.id),
    outcome: reviewOutcomeEnum("outcome").notNull(),
    note: text("note").notNull(),
    defectCount: integer("defect_count").notNull(),
    /** The draft that this review made, unless that has been deleted. */
    reworkJobId: uuid("rework_job_id")
      .unique()
      .references(() => jobs.id, { onDelete: "set null" }),
    reviewedBy: userLink("reviewed_by"),
    reviewedAt: instant("reviewed_at").notNull(),
  },
  (table) => [index("reviews_by_job").on(table.jobId, table.seq)],
);

export type ReviewRow = typeof reviews.$inferSelect;
