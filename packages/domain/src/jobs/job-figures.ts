/** The figures that are stored beside each job, so that SQL only has to filter and sum them. */
import { earlierDay } from "../time/days.js";
import { jobRef } from "./job-ref.js";
import { qaGaps, requiredStages, stagesToBits } from "../quality/qa.js";
import { jobQuantities, type StoredQuantities } from "../measures/quantities.js";
import type { Day, Dimensions } from "../records.js";
import { type ReviewFacts, reviewState, type ReviewState } from "../quality/reviews.js";
import { jobSearchText, nameKey, type SearchedFields } from "../text/search.js";
import { QA_STAGES } from "../vocabulary.js";
import { jobConcrete, type JobConcrete, type OrderAmount } from "../measures/volume.js";
import { dayOf, epochMs, type When } from "../time/zone.js";

export interface DaySpan {
  firstDay: Day;
  lastDay: Day;
}

/** An end at exactly midnight, later than the start, belongs to the day before. */
export function plannedSpan(startAt: When, endAt: When, zone: string): DaySpan {
  return {
    firstDay: dayOf(startAt, zone),
    lastDay: dayOf(Math.max(epochMs(startAt), epochMs(endAt) - 1), zone),
  };
}

export function jobPlace(job: { suburb: string; address: string }): string {
  return job.suburb || job.address;
}

export interface JobMoments {
  startAt: When | null;
  endAt: When | null;
  createdAt: When;
  signedAt: When | null;
}

export interface JobDays {
  /** As scheduled. */
  startDay: Day | null;
  endDay: Day | null;
  /** As scheduled, but cut short by sign-off. */
  firstDay: Day | null;
  lastDay: Day | null;
  reportDay: Day;
}

/** The only stored figures that depend on a company setting. */
export function jobDays(job: JobMoments, zone: string): JobDays {
  const planned =
    job.startAt !== null && job.endAt !== null ? plannedSpan(job.startAt, job.endAt, zone) : null;
  const signedDay = job.signedAt === null ? null : dayOf(job.signedAt, zone);
  const cut = (day: Day): Day => (signedDay ? earlierDay(day, signedDay) : day);
  return {
    startDay: planned && planned.firstDay,
    endDay: planned && planned.lastDay,
    firstDay: planned && cut(planned.firstDay),
    lastDay: planned && cut(planned.lastDay),
    reportDay: signedDay ?? planned?.lastDay ?? dayOf(job.createdAt, zone),
  };
}

export interface JobFacts extends JobMoments, SearchedFields, ReviewFacts {
  number: number;
  measurements: readonly Dimensions[];
  orders: readonly OrderAmount[];
}

export interface JobFigures
  extends JobDays, ReviewState, StoredQuantities, Omit<JobConcrete, "excavationOnly"> {
  clientKey: string;
  searchText: string;
  /** As if the company required every stage. Mask both with `companyStageBits` to read them. */
  requiredStageBits: number;
  missingStageBits: number;
}

/** Raise it whenever `jobFigures` gives other results, and the server recomputes what it has stored. */
export const FIGURES_VERSION = 4;

export function jobFigures(job: JobFacts, zone: string): JobFigures {
  const { excavationOnly, ...concrete } = jobConcrete(job.measurements, job.orders);
  const required = requiredStages(QA_STAGES, excavationOnly);
  return {
    clientKey: nameKey(job.client),
    searchText: jobSearchText(jobRef(job.number), job),
    requiredStageBits: stagesToBits(required),
    missingStageBits: stagesToBits(qaGaps(required, job.photoStages, job.signedAt !== null)),
    ...jobDays(job, zone),
    ...concrete,
    ...reviewState(job),
    ...jobQuantities(job.measurements),
  };
}
