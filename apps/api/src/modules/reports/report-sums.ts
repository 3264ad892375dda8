/** A report's figures, from one query that sums the jobs' stored figures in small groups. */
import { jobs, type Queryable } from "@concrete/database";
import {
  type Company,
  type DayRange,
  isLive,
  JOB_STATUSES,
  type JobStatus,
  litresToM3,
  QA_STAGES,
  type QaStage,
  type Report,
  type ReportFilter,
  type ReportJobsPage,
  stagesToBits,
  sumAsMoney,
  toQuantities,
  type Totals,
} from "@concrete/domain";
import { type Column, count, type SQL, sql } from "drizzle-orm";

import { matchingJobs, stageBitsIn } from "./report-filter.js";

function sumOf(column: Column): SQL<number> {
  return sql`coalesce(sum(${column}), 0)`.mapWith(Number);
}

export const SUM_COLUMNS = {
  count: count(),
  /** Text, because a sum of cents can outgrow a double. */
  cents: sql<string>`coalesce(sum(${jobs.priceCents}), 0)::text`,
  measuredLitres: sumOf(jobs.measuredLitres),
  bookedLitres: sumOf(jobs.bookedLitres),
  spoilLitres: sumOf(jobs.spoilLitres),
  overrunLitres: sumOf(jobs.overrunLitres),
  slabDm2: sumOf(jobs.slabDm2),
  kerbMm: sumOf(jobs.kerbMm),
  footingMm: sumOf(jobs.footingMm),
};

type Sums = Record<Exclude<keyof typeof SUM_COLUMNS, "cents">, number> & { cents: string };

/** Jobs that are alike in everything that a report tells apart. */
export interface JobGroup extends Sums {
  /** An index into the periods, or -1 before the first. */
  period: number;
  status: JobStatus;
  requiredStageBits: number;
  missingStageBits: number;
  unmeasured: boolean;
  overran: boolean;
  hasConcern: boolean;
  isReviewed: boolean;
}

export function readGroups(
  db: Queryable,
  company: Company,
  filter: ReportFilter,
  periods: readonly DayRange[],
): Promise<JobGroup[]> {
  const firstDays = `{${periods.map((period) => period.from).join(",")}}`;
  // As a subquery the list is parsed once. A bare cast would parse it again for every job.
  const starts = sql`(select ${firstDays}::text::date[])`;
  const likeness = {
    period: sql<number>`width_bucket(${jobs.reportDay}, ${starts}) - 1`,
    status: jobs.status,
    unmeasured: jobs.unmeasured,
    overran: sql<boolean>`${jobs.overrunLitres} > 0`,
    hasConcern: jobs.hasConcern,
    isReviewed: sql<boolean>`${jobs.reviewOutcome} is not null`,
    ...stageBitsIn(company),
  };
  const positions = Object.keys(likeness).map((_, index) => sql.raw(String(index + 1)));
  return db
    .select({ ...likeness, ...SUM_COLUMNS })
    .from(jobs)
    .where(matchingJobs(company, filter))
    .groupBy(...positions);
}

type Sum = Omit<ReportJobsPage["sum"], "completedValue">;

function addUp(groups: readonly Sums[]): Sum {
  const total = (key: Exclude<keyof Sums, "cents">): number =>
    groups.reduce((sum, group) => sum + group[key], 0);
  return {
    count: total("count"),
    value: sumAsMoney(groups.map((group) => group.cents)),
    measuredM3: litresToM3(total("measuredLitres")),
    bookedM3: litresToM3(total("bookedLitres")),
    spoilM3: litresToM3(total("spoilLitres")),
    overrunM3: litresToM3(total("overrunLitres")),
    ...toQuantities({ slabDm2: total("slabDm2"), kerbMm: total("kerbMm"), footingMm: total("footingMm") }),
  };
}

type StatusGroup = Sums & Pick<JobGroup, "status">;

function completed<Group extends StatusGroup>(
  groups: readonly Group[],
  only: (group: Group) => boolean = () => true,
): Sum {
  return addUp(groups.filter((group) => group.status === "completed" && only(group)));
}

export function listSum(groups: readonly StatusGroup[]): ReportJobsPage["sum"] {
  return { ...addUp(groups), completedValue: completed(groups).value };
}

function coveredCount(groups: readonly JobGroup[]): number {
  return completed(groups, (group) => group.missingStageBits === 0).count;
}

export function totalsOf(groups: readonly JobGroup[]): Totals {
  const done = completed(groups);
  return {
    completedCount: done.count,
    quotedValue: addUp(groups.filter((group) => isLive(group.status))).value,
    completedValue: done.value,
    pouredM3: done.measuredM3,
    bookedM3: done.bookedM3,
    spoilM3: done.spoilM3,
    slabM2: done.slabM2,
    kerbM: done.kerbM,
    footingM: done.footingM,
  };
}

export function periodTotals(groups: readonly JobGroup[], periods: readonly DayRange[]): Report["periods"] {
  const byPeriod = periods.map((range) => ({ range, own: [] as JobGroup[] }));
  for (const group of groups) byPeriod[group.period]?.own.push(group);
  return byPeriod.map(({ range, own }) => ({ ...range, ...totalsOf(own), coveredCount: coveredCount(own) }));
}

export function statusTotals(groups: readonly JobGroup[]): Report["byStatus"] {
  return JOB_STATUSES.map((status) => {
    const { count, value } = addUp(groups.filter((group) => group.status === status));
    return { status, count, value };
  });
}

export function qaCoverage(
  groups: readonly JobGroup[],
  companyStages: readonly QaStage[],
): Omit<Report["qa"], "fixable"> {
  const stages = QA_STAGES.filter((stage) => companyStages.includes(stage)).map((stage) => {
    const bit = stagesToBits([stage]);
    const required = completed(groups, (group) => (group.requiredStageBits & bit) > 0).count;
    const missing = completed(groups, (group) => (group.missingStageBits & bit) > 0).count;
    return { stage, required, present: required - missing };
  });
  return {
    jobs: completed(groups).count,
    covered: coveredCount(groups),
    concerns: completed(groups, (group) => group.hasConcern).count,
    reviewed: completed(groups, (group) => group.isReviewed).count,
    stages,
  };
}

export function overrunTotals(groups: readonly JobGroup[]): Omit<Report["overruns"], "largest"> {
  const { count, overrunM3 } = completed(groups, (group) => group.overran);
  return { count, totalM3: overrunM3 };
}

export function unmeasuredTotal(groups: readonly JobGroup[]): number {
  return completed(groups, (group) => group.unmeasured).count;
}
