/** Who is there to work: the team, its leave, and the overdue jobs that still hold some of it. */
import { jobs, type Queryable } from "@concrete/database";
import type { Commitments, Company, Day, DayRange, Leave, PlannedJob } from "@concrete/domain";
import { and, lt } from "drizzle-orm";

import { readLeave } from "../calendar/read-leave.js";
import { readRoster, type RosterEntry } from "../jobs/core/roster.js";
import { onSchedule, readPlannedJobs } from "./planned-jobs.js";

export interface Staffing extends Omit<Commitments, "jobs"> {
  roster: RosterEntry[];
  /** That which touches the range. */
  leave: Leave[];
  /** In progress, with a last day before today. */
  overdue: PlannedJob[];
}

export async function readStaffing(
  db: Queryable,
  company: Company,
  range: DayRange,
  today: Day,
): Promise<Staffing> {
  const [roster, leave, overdue] = await Promise.all([
    readRoster(db, company.id),
    readLeave(db, company.id, range),
    readPlannedJobs(db, and(onSchedule(company.id, ["in_progress"]), lt(jobs.lastDay, today))),
  ]);
  return { roster, leave, overdue, today, calendar: company };
}

export function commitmentsOf(staffing: Staffing, jobsInRange: Commitments["jobs"]): Commitments {
  return { ...staffing, jobs: [...jobsInRange, ...staffing.overdue] };
}
