/** Who has room for more work. */
import { daysOnLeave, isBusinessDay, type LeaveFields, type WorkCalendar } from "./calendar.js";
import type { CrewedJob } from "./clashes.js";
import { eachDay, laterDay } from "../time/days.js";
import type { DaySpan } from "../jobs/job-figures.js";
import { listAt } from "../lists.js";
import type { Day } from "../records.js";
import type { Absence } from "./schedule-views.js";
import { isOpen } from "../jobs/status.js";
import type { DayRange } from "../views.js";
import { type WorkedSpan, workingDays } from "./working-days.js";

type Booking = WorkedSpan & Pick<CrewedJob, "status" | "assigneeIds">;

export interface Commitments {
  /** At least the open jobs of the range, and the overdue ones. */
  jobs: readonly Booking[];
  leave: readonly LeaveFields[];
  today: Day;
  calendar: WorkCalendar;
}

/** Its crew is taken to be still on it today. */
export function isRunningLate(job: Pick<Booking, "status" | "lastDay">, today: Day): boolean {
  return job.status === "in_progress" && job.lastDay < today;
}

function businessDaysAhead(range: DayRange, { today, calendar }: Commitments): Day[] {
  return eachDay(laterDay(range.from, today), range.to).filter((day) => isBusinessDay(day, calendar));
}

/** Gives, for any person, the business days of the range, from today on, that no leave or open job takes. */
export function freeDaysIn(range: DayRange, commitments: Commitments): (userId: string) => Day[] {
  const { jobs, leave, today, calendar } = commitments;
  const days = businessDaysAhead(range, commitments);
  const worked = new Map<string, Day[]>();
  for (const job of jobs.filter(({ status }) => isOpen(status))) {
    const taken = isRunningLate(job, today) ? [today] : workingDays(job, calendar, range);
    for (const userId of job.assigneeIds) listAt(worked, userId).push(...taken);
  }
  return (userId) => {
    const taken = new Set([...(worked.get(userId) ?? []), ...daysOnLeave(userId, days, leave)]);
    return days.filter((day) => !taken.has(day));
  };
}

/**
 * The runs of this many business days in a row on which the whole crew is free, earliest first and none overlapping.
 * None takes in one of `lostDays`: rain that stopped one job is likely to stop the next.
 */
export function findOpenings(
  { assigneeIds, dayCount }: { assigneeIds: readonly string[]; dayCount: number },
  range: DayRange,
  commitments: Commitments,
  lostDays: readonly Day[],
): DaySpan[] {
  const freeDaysOf = freeDaysIn(range, commitments);
  const crew = assigneeIds.map((userId) => new Set(freeDaysOf(userId)));
  const openings: DaySpan[] = [];
  let run: Day[] = [];
  for (const day of businessDaysAhead(range, commitments)) {
    run = !lostDays.includes(day) && crew.every((free) => free.has(day)) ? [...run, day] : [];
    if (run.length < dayCount) continue;
    openings.push({ firstDay: run[0] ?? day, lastDay: day });
    run = [];
  }
  return openings;
}

/** Those of a job's crew who have leave on one of its working days in the range. */
export function crewOnLeave(
  job: Omit<Booking, "status">,
  leave: readonly LeaveFields[],
  calendar: WorkCalendar,
  within: DayRange,
): Absence[] {
  const theirs = leave.filter(
    ({ userId, from, to }) => from <= job.lastDay && to >= job.firstDay && job.assigneeIds.includes(userId),
  );
  if (theirs.length === 0) return [];
  const days = workingDays(job, calendar, within);
  return job.assigneeIds
    .map((userId) => ({ userId, days: daysOnLeave(userId, days, theirs) }))
    .filter((absence) => absence.days.length > 0);
}
