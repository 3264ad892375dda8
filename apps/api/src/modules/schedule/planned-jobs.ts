/** Reads the jobs that are on the schedule. */
import { jobs, type Queryable } from "@concrete/database";
import { type DayRange, type JobStatus, litresToM3, type PlannedJob } from "@concrete/domain";
import { and, eq, gte, inArray, lte, type SQL } from "drizzle-orm";

import { LABEL_COLUMNS, toJobLabel } from "../../common/view-reads.js";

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

/** A draft without dates is left out. */
export async function readPlannedJobs(db: Queryable, where: SQL | undefined): Promise<PlannedJob[]> {
  const {
    startAt,
    endAt,
    firstDay,
    lastDay,
    assigneeIds,
    needLitres,
    bookedLitres,
    toOrderLitres,
    unmeasured,
  } = jobs;
  const rows = await db
    .select({
      ...LABEL_COLUMNS,
      startAt,
      endAt,
      firstDay,
      lastDay,
      assigneeIds,
      needLitres,
      bookedLitres,
      toOrderLitres,
      unmeasured,
    })
    .from(jobs)
    .where(where)
    .orderBy(...SCHEDULE_ORDER);
  return rows.flatMap((row) =>
    row.startAt && row.endAt && row.firstDay && row.lastDay
      ? {
          ...toJobLabel(row),
          startAt: row.startAt.toISOString(),
          endAt: row.endAt.toISOString(),
          firstDay: row.firstDay,
          lastDay: row.lastDay,
          assigneeIds: row.assigneeIds,
          needM3: litresToM3(row.needLitres),
          bookedM3: litresToM3(row.bookedLitres),
          toOrderM3: litresToM3(row.toOrderLitres),
          unmeasured: row.unmeasured,
        }
      : [],
  );
}
