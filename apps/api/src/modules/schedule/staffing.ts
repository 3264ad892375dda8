/** Who is there to work, and which jobs hold them. */
import { jobs } from "@concrete/database";
import type { Commitments, Day, DayRange, JobStatus, Leave } from "@concrete/domain";
import { and, lt, or, type SQL } from "drizzle-orm";

import { JsonQuery } from "../../common/json-query.js";
import type { Bound, BoundFields } from "../../common/prepared-query.js";
import { queryLeave } from "../calendar/read-leave.js";
import { queryRoster, type RosterEntry } from "../jobs/core/roster.js";
import { onSchedule } from "./planned-jobs.js";

export interface Staffing extends Omit<Commitments, "jobs"> {
  roster: RosterEntry[];
  /** That which touches the range. */
  leave: Leave[];
}

export function queryStaff(
  companyId: Bound<string>,
  range: BoundFields<DayRange>,
): JsonQuery<Pick<Staffing, "roster" | "leave">> {
  return JsonQuery.all({ roster: queryRoster(companyId), leave: queryLeave(companyId, range) });
}

/** The jobs of the range, and the overdue ones in progress, which still hold their crews. */
export function onScheduleOrLate(
  companyId: Bound<string>,
  statuses: readonly JobStatus[],
  range: BoundFields<DayRange>,
  today: Bound<Day>,
): SQL | undefined {
  const isLate = and(onSchedule(companyId, ["in_progress"]), lt(jobs.lastDay, today));
  return or(onSchedule(companyId, statuses, range), isLate);
}
