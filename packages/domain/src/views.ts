/** What the owner's Schedule and Reports routes take and return. */
import type { ConcreteShape, Quantities } from "./quantities.js";
import type { Day, Instant, Money, Page } from "./records.js";
import type { ReviewState } from "./reviews.js";
import type { AttentionKind, Grouping, JobStatus, QaStage, Unit } from "./vocabulary.js";

/** Enough of a job to name it in a row. */
export interface JobSummary {
  id: string;
  ref: string;
  status: JobStatus;
  jobType: string;
  client: string;
  /** The suburb, or the address when there is none. */
  place: string;
}

export interface PlannedJob extends JobSummary {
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
  active: boolean;
  jobIds: string[];
  clashDays: Day[];
}

/** GET /schedule?week=DAY */
export interface WeekView {
  today: Day;
  weekStart: Day;
  days: Day[];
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
}

/** GET /forecast?from=DAY */
export interface Forecast {
  today: Day;
  weeks: ForecastWeek[];
  /** The total of the four weeks after the first. */
  ahead: { from: Day; to: Day; quotedValue: Money; concreteM3: number };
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
  /** For delivery_astray: the earliest such delivery. */
  delivery?: AwaitedDelivery;
}

/** GET /attention: one item per job and kind, by the job's first day. */
export interface Attention {
  today: Day;
  items: AttentionItem[];
}

/** GET /schedule/availability?jobId=ID: each active member's other open jobs that would clash with this one. */
export interface Availability {
  items: { userId: string; name: string; busyRefs: string[] }[];
}

export type PlanChange = { jobId: string } & (
  | { moveTo: Day }
  | { loseDay: Day }
  /** A new last day, at the same clock time: the fix for an overdue job in progress. */
  | { endOn: Day }
  | { swap: { from: string; to: string } }
  /** This person comes off the job, with nobody in their place. */
  | { drop: string }
);

/** POST /schedule/changes */
export interface PlanRequest {
  dryRun?: boolean;
  leaveOrderIds?: string[];
  changes: PlanChange[];
}

export interface ShiftedDelivery extends AwaitedDelivery {
  ref: string;
  wasAt: Instant;
  /** Where it goes if it moves. */
  deliveryAt: Instant;
  /** False for the orders in `leaveOrderIds`, and for one whose new time would already be past. */
  moves: boolean;
}

export interface PlanResult {
  jobs: Pick<PlannedJob, "id" | "ref" | "startAt" | "endAt" | "firstDay" | "lastDay" | "assigneeIds">[];
  /** Clashes of the changed jobs afterwards. `isNew` is false when that pair clashed for those people before. */
  clashes: (Clash & { isNew: boolean })[];
  deliveries: ShiftedDelivery[];
  /** The people who get an alert. */
  alertedUserIds: string[];
}

export interface DayRange {
  from: Day;
  to: Day;
}

export interface ReportFilter extends DayRange {
  client?: string;
  groupBy?: Grouping;
}

export interface Totals extends Quantities {
  completedCount: number;
  quotedValue: Money;
  completedValue: Money;
  pouredM3: number;
  bookedM3: number;
  spoilM3: number;
}

export interface ReportJob extends JobSummary, Quantities, ReviewState {
  reportDay: Day;
  quotedPrice: Money;
  measuredM3: number;
  bookedM3: number;
  spoilM3: number;
  /** Booked less need on a job with measured concrete, when that is above 0; otherwise 0. */
  overrunM3: number;
  unmeasured: boolean;
  /** Filled for completed and in-progress jobs. */
  missingStages: QaStage[];
}

/** GET /reports */
export interface Report extends DayRange {
  today: Day;
  groupBy: Grouping;
  totals: Totals;
  previous: DayRange & Totals;
  byStatus: { status: JobStatus; count: number; value: Money }[];
  periods: (DayRange & Totals & { coveredCount: number })[];
  qa: {
    jobs: number;
    covered: number;
    fixable: number;
    /** Completed jobs with a concern, reviewed or not. */
    concerns: number;
    reviewed: number;
    stages: { stage: QaStage; required: number; present: number }[];
  };
  /** Completed jobs with an overrun: how many, by how much in all, and the three largest. */
  overruns: { count: number; totalM3: number; largest: ReportJob[] };
  /** Completed jobs in the range that are unmeasured, so add nothing to concrete poured. */
  unmeasuredCount: number;
}

/** The lists behind the QA figures. All but "fixable" are of completed jobs. */
export const QA_LISTS = ["gaps", "fixable", "covered", "concerns", "reviewed", "unreviewed"] as const;
export type QaList = (typeof QA_LISTS)[number];

/** GET /reports/jobs takes these, with `cursor` and `limit`. */
export interface ReportJobsFilter extends DayRange {
  client?: string;
  /** One status, or "open" or "live" for those groups. */
  status?: JobStatus | "open" | "live";
  qa?: QaList;
  /** Completed jobs that require this stage. */
  stage?: QaStage;
  /** Of those, the ones that have its photo, or the ones that lack it. */
  photo?: "present" | "missing";
  /** Completed jobs with an overrun, largest first. */
  overrun?: boolean;
  /** Completed jobs that are unmeasured. */
  unmeasured?: boolean;
  /** Completed jobs with some of that shape's quantity. */
  shape?: ConcreteShape;
}

export interface ReportJobsPage extends Page<ReportJob> {
  /** Over every page, so that a list can show that it adds up to its figure. */
  sum: Quantities & {
    count: number;
    value: Money;
    /** How much of `value` comes from completed jobs. */
    completedValue: Money;
    measuredM3: number;
    bookedM3: number;
    spoilM3: number;
    overrunM3: number;
  };
}

/** POST /jobs/:id/photo-request */
export interface PhotoRequestResult {
  id: string;
  missingStages: QaStage[];
  alertedUserIds: string[];
}
