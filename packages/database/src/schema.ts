export * from "./schema/accounts.js";
export * from "./schema/alerts.js";
export type { FieldEdits } from "./schema/columns.js";
export * from "./schema/idempotency.js";
export * from "./schema/job-items.js";
export * from "./schema/jobs.js";
export * from "./schema/reviews.js";
export * from "./schema/leave.js";
