/** What the owner's views share, and what the Reports routes take and return. */
import type { ConcreteShape, Quantities } from "./measures/quantities.js";
import type { Day, Money, Page } from "./records.js";
import type { ReviewState } from "./quality/reviews.js";
import type { Grouping, JobStatus, QaStage } from "./vocabulary.js";

/** Enough of a job to name it in a row. */
export interface JobSummary {
  id: string;
  ref: string;
  status: JobStatus;
  jobType: string;
  client: string;
  clientRef: string;
  address: string;
  /** The suburb, or the address when there is none. */
  place: string;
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

/** The jobs that stood unfinished at the end of a range. They are added to no other figure. */
export interface UnderWay {
  /** The range's last day, or today if that is earlier. */
  day: Day;
  count: number;
  quotedValue: Money;
  /** The shares of their working days up to `day`. */
  workedValue: Money;
}

export interface WorkedShare {
  value: Money;
  days: number;
  daysInAll: number;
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
  /** In the list of work under way, unless none of its working days had come. */
  worked?: WorkedShare;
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
  underWay: UnderWay;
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
  /** The jobs under way at the end of the range, whatever their report day. */
  underWay?: boolean;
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
    /** In the list of work under way. */
    workedValue?: Money;
  };
}

/** POST /jobs/:id/photo-request */
export interface PhotoRequestResult {
  id: string;
  missingStages: QaStage[];
  alertedUserIds: string[];
}
