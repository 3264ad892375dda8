/** What POST /schedule/changes takes and returns. */
import type { ClosedDaysFields } from "./calendar.js";
import type { DaySpan } from "../jobs/job-figures.js";
import type { Day, Instant } from "../records.js";
import type { AwaitedDelivery, Clash } from "./schedule-views.js";
import type { JobSummary } from "../views.js";
import type { OwnDays } from "./working-days.js";

/** What is left out stays as the draft has it. */
export interface Placing {
  firstDay?: Day;
  dayCount?: number;
  assigneeIds?: string[];
}

export type PlanChange = { jobId: string } & (
  | { moveTo: Day }
  | { loseDay: Day }
  /** A new last day, at the same clock time: the fix for an overdue job in progress. */
  | { endOn: Day }
  /** All of the days that the job works. */
  | { days: Day[] }
  /** Schedules a draft. */
  | { place: Placing }
  | { swap: { from: string; to: string } }
  /** This person comes off the job, with nobody in their place. */
  | { drop: string }
);

export interface PlanRequest {
  dryRun?: boolean;
  changes?: PlanChange[];
  /** Every open job that works this day loses it. */
  rainedOut?: Day;
  /** These days close, and every open job loses those that it worked. */
  close?: ClosedDaysFields[];
  pushLater?: boolean;
  /** Jobs that are not pushed, and that `rainedOut` and `close` pass over. */
  leaveJobIds?: string[];
  leaveOrderIds?: string[];
  /** The `tag` of the preview that was shown. Nothing is saved if the outcome would now differ from it. */
  previewTag?: string;
}

export interface ChangedJob extends JobSummary, DaySpan, OwnDays {
  /** Named in `changes`, found by `rainedOut` or `close`, or in the way of one of those. */
  cause: "asked" | "lost_day" | "pushed";
  startAt: Instant;
  endAt: Instant;
  assigneeIds: string[];
  dayCount: number;
  /** Null for a draft without dates. */
  was: (DaySpan & { dayCount: number }) | null;
}

export interface ShiftedDelivery extends AwaitedDelivery {
  ref: string;
  wasAt: Instant;
  /** Where it goes if it moves. */
  deliveryAt: Instant;
  /** False for the orders in `leaveOrderIds`, and for one whose new time would already be past. */
  moves: boolean;
}

/** A job that is sent to `days` before today, whose `userIds` are on leave on `days`, or whose whole crew is deactivated. */
export interface PlanWarning {
  kind: "past" | "away" | "no_crew";
  jobId: string;
  ref: string;
  userIds: string[];
  days: Day[];
}

export interface PlanResult {
  /** Those asked for, then the rest by their old start. */
  jobs: ChangedJob[];
  /** Those of `leaveJobIds` that would have changed, as they stay. */
  stayed: ChangedJob[];
  /** Clashes of the changed jobs afterwards. `isNew` is false when that pair clashed for those people before. */
  clashes: (Clash & { isNew: boolean })[];
  deliveries: ShiftedDelivery[];
  warnings: PlanWarning[];
  /** The people who get an alert. */
  alertedUserIds: string[];
  /** Stands for this outcome. */
  tag: string;
}
