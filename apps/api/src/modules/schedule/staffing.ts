/** Who is there to work, and which jobs hold them. */
import { jobs, type Queryable } from "@concrete/database";
import type { Commitments, Company, Day, DayRange, JobStatus, Leave } from "@concrete/domain";
import { and, lt, or, type SQL } from "drizzle-orm";

import { readLeave } from "../calendar/read-leave.js";
import { readRoster, type RosterEntry } from "../jobs/core/roster.js";
import { onSchedule } from "./planned-jobs.js";

export interface Staffing extends Omit<Commitments, "jobs"> {
  roster: RosterEntry[];
  /** That which touches the range. */
  leave: Leave[];
}

export async function readStaffing(
  db: Queryable,
  company: Company,
  range: DayRange,
  today: Day,
): Promise<Staffing> {
  const [roster, leave] = await Promise.all([readRoster(db, company.id), readLeave(db, company.id, range)]);
  return { roster, leave, today, calendar: company };
}

/** The jobs of the range, and the overdue ones in progress, which still hold their crews. */
export function onScheduleOrLate(
  companyId: string,
  statuses: readonly JobStatus[],
  range: DayRange,
  today: Day,
): SQL | undefined {
  const isLate = and(onSchedule(companyId, ["in_progress"]), lt(jobs.lastDay, today));
  return or(onSchedule(companyId, statuses, range), isLate);
}
