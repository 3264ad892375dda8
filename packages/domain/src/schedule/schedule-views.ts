/** What the Schedule tab reads. */
import type { ClosedDays, Leave } from "./calendar.js";
import type { DaySpan } from "../jobs/job-figures.js";
import type { Day, Instant, Money, Page } from "../records.js";
import type { Concerns } from "../quality/reviews.js";
import type { JobSummary } from "../views.js";
import type { AttentionKind, Role, Unit } from "../vocabulary.js";
import type { OwnDays } from "./working-days.js";

export interface PlannedJob extends JobSummary, OwnDays {
  startAt: Instant;
  endAt: Instant;
  firstDay: Day;
  lastDay: Day;
  assigneeIds: string[];
  needM3: number;
  bookedM3: number;
  toOrderM3: number;
  unmeasured: boolean;
}

export interface WeekJob extends PlannedJob {
  /** Its working days in this week. */
  workingDays: Day[];
}

/** Two open jobs that overlap for the people who are on both. */
export interface Clash {
  jobs: [{ id: string; ref: string }, { id: string; ref: string }];
  userIds: string[];
  days: Day[];
}

export interface WeekRow {
  userId: string;
  name: string;
  role: Role;
  active: boolean;
  jobIds: string[];
  clashDays: Day[];
  /** Their leave that touches this week. */
  leave: Leave[];
  /** The days of this week, from today on, on which they are free. */
  freeDays: Day[];
  /** Those of the week's `overdue` jobs that they are on. */
  overdueJobIds: string[];
}

/** A day that a job lost to rain. The job may since have left the week. */
export interface LostDay extends JobSummary {
  day: Day;
  assigneeIds: string[];
}

/** GET /schedule?week=DAY */
export interface WeekView {
  today: Day;
  weekStart: Day;
  days: Day[];
  businessDays: Day[];
  /** Those that touch this week. */
  closedDays: ClosedDays[];
  lostDays: LostDay[];
  /** The jobs in progress whose last day is before today, in any week. */
  overdue: PlannedJob[];
  jobs: WeekJob[];
  rows: WeekRow[];
  /** Each job's clashes within this week, by person. */
  clashes: { jobId: string; userId: string; days: Day[] }[];
}

export interface ForecastWeek {
  weekStart: Day;
  jobCount: number;
  unmeasuredCount: number;
  quotedValue: Money;
  doneValue: Money;
  concreteM3: number;
  /** Free person-days from today on, over the active members with the Crew role. */
  freeDays: number;
}

/** GET /forecast?from=DAY */
export interface Forecast {
  today: Day;
  weeks: ForecastWeek[];
  /** The total of the four weeks after the first. */
  ahead: { from: Day; to: Day; quotedValue: Money; concreteM3: number };
  /** Not yet scheduled. */
  drafts: DraftTotal;
  /** The open jobs that run on, or start, after the last of the weeks. */
  laterCount: number;
}

/** One job's share of a forecast week. */
export interface WeekShare extends JobSummary {
  daysInWeek: number;
  daysInAll: number;
  quotedPrice: Money;
  value: Money;
  concreteM3: number;
  unmeasured: boolean;
}

/** GET /forecast/jobs?week=DAY, not paged. The items add up to the week. */
export interface WeekShares {
  week: ForecastWeek;
  items: WeekShare[];
}

/** An order that is still to come. */
export interface AwaitedDelivery {
  id: string;
  jobId: string;
  supplier: string;
  material: string;
  quantity: number;
  unit: Unit;
  deliveryAt: Instant;
}

/** The working days of a job on which one of its crew has leave. */
export interface Absence {
  userId: string;
  days: Day[];
}

export interface AttentionItem {
  kind: AttentionKind;
  jobId: string;
  ref: string;
  job: PlannedJob;
  /** For concrete_short. */
  toOrderM3?: number;
  /** For clash: the job's earliest clash from today on. */
  clash?: { day: Day; userIds: string[]; otherJobId: string; otherRef: string };
  /** For short_crew: those of its crew who will not be there. */
  absentIds?: string[];
  /** For short_crew: those of them who are on leave. The others are deactivated. */
  away?: Absence[];
  /** For delivery_astray: the earliest such delivery. */
  delivery?: AwaitedDelivery;
  /** For to_review. */
  concerns?: Concerns;
  signedDay?: Day;
}

/** GET /attention: one item per job and kind, by the job's first day, with to_review last. */
export interface Attention {
  today: Day;
  items: AttentionItem[];
}

export interface MemberAvailability {
  userId: string;
  name: string;
  role: Role;
  state: "free" | "busy" | "away";
  /** Their other open jobs that would clash. */
  busyRefs: string[];
  /** Those of the days, from today on, on which they have leave. */
  awayDays: Day[];
  /** Their overdue jobs in progress, which may run into any day. */
  overdueRefs: string[];
}

/** GET /schedule/availability: each active member, for the working days asked about. */
export interface Availability {
  days: Day[];
  items: MemberAvailability[];
}

/** GET /schedule/openings: the earliest runs of business days on which a whole crew is free. */
export interface Openings {
  items: DaySpan[];
}

export interface DraftJob extends JobSummary {
  quotedPrice: Money;
  assigneeIds: string[];
  /** Both are null when it has no dates. */
  firstDay: Day | null;
  dayCount: number | null;
}

export interface DraftTotal {
  count: number;
  value: Money;
}

/** GET /schedule/drafts, oldest first. */
export interface DraftsPage extends Page<DraftJob> {
  /** Over every page. */
  sum: DraftTotal;
}
