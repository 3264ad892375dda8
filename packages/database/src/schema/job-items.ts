import { ORDER_STATUSES, PHOTO_STAGES, SHAPES, UNITS } from "@concrete/domain";
import { boolean, doublePrecision, index, json, pgEnum, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { userLink } from "./accounts.js";
import { arrival, editHistory, instant, place, recordId } from "./columns.js";
import { jobs } from "./jobs.js";

export const shapeEnum = pgEnum("shape", SHAPES);
export const photoStageEnum = pgEnum("photo_stage", PHOTO_STAGES);
export const unitEnum = pgEnum("unit", UNITS);
export const orderStatusEnum = pgEnum("order_status", ORDER_STATUSES);

const jobLink = () =>
  uuid("job_id")
    .notNull()
    .references(() => jobs.id, { onDelete: "cascade" });

const jobItem = () => ({
  id: recordId(),
  seq: arrival(),
  jobId: jobLink(),
  createdBy: userLink("created_by"),
  ...editHistory(),
});

const late = () => boolean("late").notNull().default(false);

export const tasks = pgTable(
  "tasks",
  {
    ...jobItem(),
    title: text("title").notNull(),
    assigneeId: userLink("assignee_id"),
    dueAt: instant("due_at"),
    done: boolean("done").notNull(),
    doneAt: instant("done_at"),
  },
  (table) => [index("tasks_by_job").on(table.jobId)],
);

/** Volumes are not stored: `measure` gives them exactly from these. */
export const measurements = pgTable(
  "measurements",
  {
    ...jobItem(),
    label: text("label").notNull(),
    shape: shapeEnum("shape").notNull(),
    lengthM: doublePrecision("length_m").notNull(),
    widthM: doublePrecision("width_m").notNull(),
    depthM: doublePrecision("depth_m").notNull(),
    wastePct: doublePrecision("waste_pct").notNull(),
    bulking: doublePrecision("bulking"),
    late: late(),
    uncounted: boolean("uncounted").notNull().default(false),
  },
  (table) => [index("measurements_by_job").on(table.jobId)],
);

export const photos = pgTable(
  "photos",
  {
    ...jobItem(),
    stage: photoStageEnum("stage").notNull(),
    caption: text("caption"),
    storagePath: text("storage_path").notNull(),
    takenAt: instant("taken_at").notNull(),
    late: late(),
    defectAlerted: boolean("defect_alerted").notNull().default(false),
    ...place(),
  },
  (table) => [index("photos_by_job").on(table.jobId), index("photos_by_time").on(table.takenAt)],
);

export const materialOrders = pgTable(
  "material_orders",
  {
    ...jobItem(),
    supplier: text("supplier").notNull(),
    material: text("material").notNull(),
    quantity: doublePrecision("quantity").notNull(),
    unit: unitEnum("unit").notNull(),
    deliveryAt: instant("delivery_at").notNull(),
    status: orderStatusEnum("status").notNull(),
    isConcrete: boolean("is_concrete").notNull(),
  },
  (table) => [
    index("material_orders_by_job").on(table.jobId),
    index("material_orders_by_delivery").on(table.deliveryAt),
  ],
);

export const signOffs = pgTable("sign_offs", {
  id: recordId(),
  jobId: jobLink().unique(),
  checklist: json("checklist").$type<Record<string, boolean>>().notNull(),
  signedBy: userLink("signed_by"),
  signedAt: instant("signed_at").notNull(),
  receivedAt: instant("received_at").notNull(),
  ...place(),
});

export type TaskRow = typeof tasks.$inferSelect;
export type MeasurementRow = typeof measurements.$inferSelect;
export type PhotoRow = typeof photos.$inferSelect;
export type OrderRow = typeof materialOrders.$inferSelect;
export type SignOffRow = typeof signOffs.$inferSelect;
