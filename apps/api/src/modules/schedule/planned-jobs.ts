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
import { and, arrayOverlaps, eq, gte, inArray, lte, type SQL, sql } from "drizzle-orm";

import { selectJobs } from "../jobs/core/select-jobs.js";
import { SUMMARY_COLUMNS, toJobSummary } from "../jobs/core/mappers.js";

export const SCHEDULE_ORDER = [jobs.firstDay, jobs.startAt, jobs.number];

/** What a job's working days are worked out from. */
export const DAY_COLUMNS = ["firstDay", "lastDay", "skippedDays", "extraDays"] as const;

export function isDated<Row extends Record<keyof DaySpan, Day | null>>(row: Row): row is Row & DaySpan {
  return row.firstDay !== null && row.lastDay !== null;
}

/** The company's jobs with these statuses, and with a day in the range if one is given. */
export function onSchedule(
  companyId: string,
  statuses: readonly JobStatus[],
  range?: DayRange,
): SQL | undefined {
  return and(
    eq(jobs.companyId, companyId),
    inArray(jobs.status, statuses),
    range && and(gte(jobs.lastDay, range.from), lte(jobs.firstDay, range.to)),
  );
}

const readPlans = selectJobs([
  ...SUMMARY_COLUMNS,
  ...DAY_COLUMNS,
  ...(["startAt", "endAt", "assigneeIds"] as const),
  ...(["needLitres", "bookedLitres", "toOrderLitres", "unmeasured"] as const),
]);

/** A draft without dates is left out. */
export async function readPlannedJobs(db: Queryable, where: SQL | undefined): Promise<PlannedJob[]> {
  const rows = await readPlans(db, { where, orderBy: SCHEDULE_ORDER });
  return rows.flatMap((row) =>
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
  );
}

/** The first condition is that of the index. */
export function hasLostOneOf(days: Day[]): SQL | undefined {
  return and(sql`${jobs.lostDays} <> '{}'`, arrayOverlaps(jobs.lostDays, days));
}

const readLosses = selectJobs([...SUMMARY_COLUMNS, "lostDays", "assigneeIds"]);

/** Each live job's lost days among these days. */
export async function readLostDays(db: Queryable, companyId: string, days: Day[]): Promise<LostDay[]> {
  const where = and(onSchedule(companyId, LIVE_STATUSES), hasLostOneOf(days));
  return (await readLosses(db, { where, orderBy: SCHEDULE_ORDER })).flatMap((row) =>
    row.lostDays
      .filter((day) => days.includes(day))
      .map((day) => toJobSummary(row, { day, assigneeIds: row.assigneeIds })),
  );
}

/** The ordered and confirmed concrete of these jobs from this time on, earliest first. */
export async function readAwaitedConcrete(
  db: Queryable,
  which: SQL | undefined,
  from: Date,
): Promise<AwaitedDelivery[]> {
  const { id, jobId, supplier, material, quantity, unit, deliveryAt, status, isConcrete } = materialOrders;
  const rows = await db
    .select({ id, jobId, supplier, material, quantity, unit, deliveryAt })
    .from(materialOrders)
    .innerJoin(jobs, eq(jobs.id, jobId))
    .where(
      and(
        which,
        gte(deliveryAt, from),
        inArray(status, AWAITED_ORDER_STATUSES),
        eq(isConcrete, true),
        eq(unit, "m3"),
      ),
    )
    .orderBy(deliveryAt, materialOrders.seq);
  return rows.map((row) => ({ ...row, deliveryAt: toInstant(row.deliveryAt) }));
}
