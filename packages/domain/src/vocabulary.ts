/** The closed sets of values that records use, and the words that people read for them. */

export const ROLES = ["manager", "crew"] as const;
export type Role = (typeof ROLES)[number];

export const JOB_STATUSES = ["draft", "scheduled", "in_progress", "completed", "cancelled"] as const;
export type JobStatus = (typeof JOB_STATUSES)[number];
export const OPEN_STATUSES = ["scheduled", "in_progress"] as const;
export const LIVE_STATUSES = [...OPEN_STATUSES, "completed"] as const;
export const CLOSED_STATUSES = ["completed", "cancelled"] as const;

export const STATUS_LABELS: Record<JobStatus, string> = {
  draft: "Draft",
  scheduled: "Scheduled",
  in_progress: "In progress",
  completed: "Completed",
  cancelled: "Cancelled",
};

export const SHAPES = ["slab", "footing", "kerb", "excavation"] as const;
export type Shape = (typeof SHAPES)[number];

/** In the order of the work, which is also the order in which missing ones are listed. */
export const QA_STAGES = ["before", "boxing", "pour", "finish"] as const;
export type QaStage = (typeof QA_STAGES)[number];
/** The stages that sign-off demands, and that a company cannot turn off. */
export const SIGN_OFF_STAGES = ["before", "finish"] as const;
export const PHOTO_STAGES = [...QA_STAGES, "defect"] as const;
export type PhotoStage = (typeof PHOTO_STAGES)[number];

export const UPLOAD_STATES = ["queued", "uploading", "done", "failed"] as const;
export type UploadState = (typeof UPLOAD_STATES)[number];

export const UNITS = ["m3", "t", "bags", "each"] as const;
export type Unit = (typeof UNITS)[number];
export const UNIT_LABELS: Record<Unit, string> = { m3: "m³", t: "t", bags: "bags", each: "each" };

export const ORDER_STATUSES = ["ordered", "confirmed", "delivered", "cancelled"] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];
/** Orders whose truck is still to come. */
export const AWAITED_ORDER_STATUSES = ["ordered", "confirmed"] as const;

export const ALERT_KINDS = ["material", "task", "assignment"] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

/** The troubles that an open job can have. */
export const OPEN_ATTENTION_KINDS = [
  "overdue",
  "not_started",
  "clash",
  "concrete_short",
  "unmeasured",
  "no_crew",
  "short_crew",
  "delivery_astray",
] as const;
export const ATTENTION_KINDS = [...OPEN_ATTENTION_KINDS, "to_review"] as const;
export type AttentionKind = (typeof ATTENTION_KINDS)[number];

export const GROUPINGS = ["week", "month"] as const;
export type Grouping = (typeof GROUPINGS)[number];

export const JOB_TYPES = [
  "Footpath",
  "Shared path",
  "Vehicle crossing",
  "Kerb and channel",
  "Kerb ramp",
  "Stormwater pit",
  "Bus shelter slab",
  "Median island",
  "Culvert headwall",
  "Driveway",
  "House slab",
  "Footing",
  "Excavation",
] as const;

export const SIGN_OFF_CHECKLIST = ["Matches measurements", "Joints done", "Site clean and safe"] as const;

/** Narrows a value to one of a closed set. */
export function isOneOf<T extends string>(values: readonly T[], value: unknown): value is T {
  return values.some((known) => known === value);
}
