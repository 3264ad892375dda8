import { ALERT_KINDS } from "@concrete/domain";
import { sql } from "drizzle-orm";
import { boolean, index, pgEnum, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";

import { userLink } from "./accounts.js";
import { arrival, instant, recordId } from "./columns.js";
import { jobs } from "./jobs.js";

export const alertKindEnum = pgEnum("alert_kind", ALERT_KINDS);

export const alerts = pgTable(
  "alerts",
  {
    id: recordId(),
    seq: arrival(),
    userId: userLink("user_id"),
    jobId: uuid("job_id").references(() => jobs.id, { onDelete: "set null" }),
    kind: alertKindEnum("kind").notNull(),
    text: text("text").notNull(),
    sentAt: instant("sent_at").notNull(),
    read: boolean("read").notNull().default(false),
    isEditNotice: boolean("is_edit_notice").notNull().default(false),
    reminderForOrderId: uuid("reminder_for_order_id"),
    reminderForDeliveryAt: instant("reminder_for_delivery_at"),
  },
  (table) => [
    index("alerts_by_user").on(table.userId, table.seq),
    index("alerts_unread")
      .on(table.userId, table.jobId)
      .where(sql`not ${table.read}`),
    index("alerts_by_job").on(table.jobId),
    uniqueIndex("alerts_one_reminder").on(
      table.reminderForOrderId,
      table.reminderForDeliveryAt,
      table.userId,
    ),
  ],
);

export type AlertRow = typeof alerts.$inferSelect;
