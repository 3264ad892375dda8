/** A report's figures, from the jobs' stored figures, summed in small groups. */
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
  type ReportJobsFilter,
  type ReportJobsPage,
  stagesToBits,
  sumAsMoney,
  toQuantities,
  type Totals,
} from "@concrete/domain";
import { count, type SQL, sql, type SQLWrapper, sum } from "drizzle-orm";

import { querySelected } from "../../common/query-rows.js";
import { matchingJobs, stageBitsIn } from "./report-filter.js";

const SUM_COLUMNS = {
  count: count(),
  /** Text, because a sum of cents can outgrow a double. */
  cents: sql`sum(${jobs.priceCents})::text`,
  measuredLitres: sum(jobs.measuredLitres),
  bookedLitres: sum(jobs.bookedLitres),
  spoilLitres: sum(jobs.spoilLitres),
  overrunLitres: sum(jobs.overrunLitres),
  slabDm2: sum(jobs.slabDm2),
  kerbMm: sum(jobs.kerbMm),
  footingMm: sum(jobs.footingMm),
};

type Sums = Record<Exclude<keyof typeof SUM_COLUMNS, "cents">, number> & { cents: string };

export interface StatusGroup extends Sums {
  status: JobStatus;
}

/** Jobs that are alike in everything that a report tells apart. */
export interface JobGroup extends StatusGroup {
  /** An index into the periods. */
  period: number;
  requiredStageBits: number;
  missingStageBits: number;
  unmeasured: boolean;
  overran: boolean;
  hasConcern: boolean;
  isReviewed: boolean;
}

function sumGroups<Group extends Sums>(
  db: Queryable,
  likeness: Record<Exclude<keyof Group, keyof Sums>, SQLWrapper>,
  where: SQL | undefined,
): Promise<Group[]> {
  const columns = { ...likeness, ...SUM_COLUMNS };
  const positions = sql.raw(
    Object.keys(likeness)
      .map((_, index) => index + 1)
      .join(),
  );
  const cells = sql.join(Object.values<SQLWrapper>(columns), sql`, `);
  const query = querySelected<Group>(Object.keys(columns) as (keyof Group & string)[]);
  return query(sql`select ${cells} from ${jobs} where ${where} group by ${positions}`).run(db);
}

export function readStatusGroups(
  db: Queryable,
  company: Company,
  filter: ReportJobsFilter,
): Promise<StatusGroup[]> {
  return sumGroups<StatusGroup>(db, { status: jobs.status }, matchingJobs(company, filter));
}

export function readGroups(
  db: Queryable,
  company: Company,
  filter: ReportFilter,
  periods: readonly DayRange[],
): Promise<JobGroup[]> {
  const starts = sql`${`{${periods.map((period) => period.from).join()}}`}::date[]`;
  const likeness = {
    period: sql`width_bucket(${jobs.reportDay}, ${starts}) - 1`,
    status: jobs.status,
    unmeasured: jobs.unmeasured,
    overran: sql`${jobs.overrunLitres} > 0`,
    hasConcern: jobs.hasConcern,
    isReviewed: sql`${jobs.reviewOutcome} is not null`,
    ...stageBitsIn(company),
  };
  return sumGroups<JobGroup>(db, likeness, matchingJobs(company, filter));
}

type Sum = Omit<ReportJobsPage["sum"], "completedValue">;

function addUp(groups: readonly Sums[]): Sum {
  const total = (key: Exclude<keyof Sums, "cents">): number =>
    groups.reduce((soFar, group) => soFar + group[key], 0);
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

export function totalsOf(groups: readonly StatusGroup[]): Totals {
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
