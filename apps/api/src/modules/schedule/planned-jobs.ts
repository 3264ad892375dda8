/** Reads the jobs that are on the schedule. */
import { jobs, materialOrders, type Queryable } from "@concrete/database";
import {
  type AwaitedDelivery,
  AWAITED_ORDER_STATUSES,
  type DayRange,
  type JobStatus,
  litresToM3,
  type PlannedJob,
  toInstant,
} from "@concrete/domain";
import { and, eq, gte, inArray, lte, type SQL } from "drizzle-orm";

import { selectJobs } from "../jobs/core/select-jobs.js";
import { SUMMARY_COLUMNS, toJobSummary } from "../jobs/core/mappers.js";

export const SCHEDULE_ORDER = [jobs.firstDay, jobs.startAt, jobs.number];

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
  ...(["startAt", "endAt", "firstDay", "lastDay", "assigneeIds"] as const),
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
          assigneeIds: row.assigneeIds,
          needM3: litresToM3(row.needLitres),
          bookedM3: litresToM3(row.bookedLitres),
          toOrderM3: litresToM3(row.toOrderLitres),
          unmeasured: row.unmeasured,
        })
      : [],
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
