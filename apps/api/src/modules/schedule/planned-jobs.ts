/** Reads the jobs that are on the schedule. */
import { jobs, materialOrders, type Queryable } from "@concrete/database";
import {
  type AwaitedDelivery,
  AWAITED_ORDER_STATUSES,
  type Day,
  type DayRange,
  type DaySpan,
  type JobStatus,
  litresToM3,
  LIVE_STATUSES,
  type LostDay,
  type PlannedJob,
  toInstant,
} from "@concrete/domain";
import { and, between, eq, gte, inArray, lte, type SQL, sql } from "drizzle-orm";

import { isAmong } from "../../common/is-among.js";
import type { JsonQuery } from "../../common/json-query.js";
import type { Bound, BoundFields } from "../../common/prepared-query.js";
import { queryRows } from "../../common/query-rows.js";
import { jobsOf } from "../jobs/core/company-jobs.js";
import { SUMMARY_COLUMNS, toJobSummary } from "../jobs/core/mappers.js";

export const SCHEDULE_ORDER = [jobs.firstDay, jobs.startAt, jobs.number];

/** What a job's working days are worked out from. */
export const DAY_COLUMNS = ["firstDay", "lastDay", "skippedDays", "extraDays"] as const;

export function isDated<Row extends Record<keyof DaySpan, Day | null>>(row: Row): row is Row & DaySpan {
  return row.firstDay !== null && row.lastDay !== null;
}

/** Every job meets the upper bound. A prepared plan takes a range for a few jobs, but an open end for a third. */
export function endsFrom(day: Bound<Day>): SQL {
  return between(jobs.lastDay, day, sql`(select 'infinity'::date)`);
}

/** The company's jobs with these statuses, and with a day in the range if one is given. */
export function onSchedule(
  companyId: Bound<string>,
  statuses: readonly JobStatus[],
  range?: BoundFields<DayRange>,
): SQL | undefined {
  return and(
    statuses.includes("draft") ? jobsOf(companyId) : eq(jobs.companyId, companyId),
    inArray(jobs.status, statuses),
    range && and(endsFrom(range.from), lte(jobs.firstDay, range.to)),
  );
}

const queryPlans = queryRows(jobs, [
  ...SUMMARY_COLUMNS,
  ...DAY_COLUMNS,
  ...(["startAt", "endAt", "assigneeIds"] as const),
  ...(["needLitres", "bookedLitres", "toOrderLitres", "unmeasured"] as const),
]);

/** A draft without dates is left out. */
export function queryPlannedJobs(where: SQL | undefined): JsonQuery<PlannedJob[]> {
  return queryPlans({ where, orderBy: SCHEDULE_ORDER }).map((rows) =>
    rows.flatMap((row) =>
      row.startAt && row.endAt && row.firstDay && row.lastDay
        ? toJobSummary(row, {
            startAt: row.startAt.toISOString(),
            endAt: row.endAt.toISOString(),
            firstDay: row.firstDay,
            lastDay: row.lastDay,
            skippedDays: row.skippedDays,
            extraDays: row.extraDays,
            assigneeIds: row.assigneeIds,
            needM3: litresToM3(row.needLitres),
            bookedM3: litresToM3(row.bookedLitres),
            toOrderM3: litresToM3(row.toOrderLitres),
            unmeasured: row.unmeasured,
          })
        : [],
    ),
  );
}

export function readPlannedJobs(db: Queryable, where: SQL | undefined): Promise<PlannedJob[]> {
  return queryPlannedJobs(where).run(db);
}

/** The first condition is that of the index. */
export function hasLostDayIn({ from, to }: BoundFields<DayRange>): SQL {
  return sql`${jobs.lostDays} <> '{}' and daterange(${from}::date, ${to}::date, '[]') @> any(${jobs.lostDays})`;
}

const queryLosses = queryRows(jobs, [...SUMMARY_COLUMNS, "lostDays", "assigneeIds"]);

/** Every lost day of the live jobs that lost one in the range. */
export function queryLostDays(companyId: Bound<string>, range: BoundFields<DayRange>): JsonQuery<LostDay[]> {
  const where = and(onSchedule(companyId, LIVE_STATUSES), hasLostDayIn(range));
  return queryLosses({ where, orderBy: SCHEDULE_ORDER }).map((rows) =>
    rows.flatMap((row) =>
      row.lostDays.map((day) => toJobSummary(row, { day, assigneeIds: row.assigneeIds })),
    ),
  );
}

const queryLoads = queryRows(materialOrders, [
  "id",
  "jobId",
  "supplier",
  "material",
  "quantity",
  "unit",
  "deliveryAt",
]);

/** The ordered and confirmed concrete of these jobs from this time on, earliest first. */
export function queryAwaitedConcrete(which: SQL | undefined, from: Date): JsonQuery<AwaitedDelivery[]> {
  const { jobId, unit, deliveryAt, status, isConcrete } = materialOrders;
  return queryLoads({
    where: and(
      isAmong(jobId, sql`(select ${jobs.id} from ${jobs} where ${which})`),
      gte(deliveryAt, from),
      inArray(status, AWAITED_ORDER_STATUSES),
      eq(isConcrete, true),
      eq(unit, "m3"),
    ),
    orderBy: [deliveryAt, materialOrders.seq],
  }).map((rows) => rows.map((row) => ({ ...row, deliveryAt: toInstant(row.deliveryAt) })));
}
