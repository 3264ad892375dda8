import {
  clashesByDay,
  type Day,
  type DayRange,
  eachDay,
  freeDaysIn,
  isBusinessDay,
  isRunningLate,
  type PlannedJob,
  type WeekJob,
  type WeekView,
  type WorkCalendar,
  workingDays,
} from "@concrete/domain";

import type { Staffing } from "./staffing.js";

/** For each person, the days on which each of their jobs clashes. */
function clashesByPerson(
  jobs: readonly WeekJob[],
  calendar: WorkCalendar,
  week: DayRange,
): Map<string, Map<string, Set<Day>>> {
  const found = new Map<string, Map<string, Set<Day>>>();
  for (const { job, userId, day } of clashesByDay(jobs, calendar, week)) {
    const byJob = found.get(userId) ?? new Map<string, Set<Day>>();
    found.set(userId, byJob.set(job.id, (byJob.get(job.id) ?? new Set<Day>()).add(day)));
  }
  return found;
}

/** Every active member has a row. A deactivated one has a row only when they have a job in the week. */
export function weekView(
  week: DayRange,
  liveJobs: readonly PlannedJob[],
  staffing: Staffing,
): Omit<WeekView, "lostDays"> {
  const { roster, leave, today, calendar } = staffing;
  const overdue = liveJobs.filter((job) => isRunningLate(job, today));
  const days = eachDay(week.from, week.to);
  const jobs = liveJobs
    .map((job) => ({ workingDays: workingDays(job, calendar, week), ...job }))
    .filter((job) => job.workingDays.length > 0);
  const byPerson = clashesByPerson(jobs, calendar, week);
  const freeDaysOf = freeDaysIn(week, { ...staffing, jobs: liveJobs });
  const rows = roster.map(({ id: userId, name, role, active }) => {
    const idsOfTheirs = (some: readonly PlannedJob[]): string[] =>
      some.filter((job) => job.assigneeIds.includes(userId)).map((job) => job.id);
    const own = [...(byPerson.get(userId)?.values() ?? [])];
    return {
      userId,
      name,
      role,
      active,
      jobIds: idsOfTheirs(jobs),
      clashDays: days.filter((day) => own.some((clashing) => clashing.has(day))),
      leave: leave.filter((entry) => entry.userId === userId),
      freeDays: active ? freeDaysOf(userId) : [],
      overdueJobIds: idsOfTheirs(overdue),
    };
  });
  return {
    today,
    weekStart: week.from,
    days,
    businessDays: days.filter((day) => isBusinessDay(day, calendar)),
    closedDays: calendar.closedDays.filter(({ from, to }) => from <= week.to && to >= week.from),
    overdue,
    jobs,
    clashes: [...byPerson].flatMap(([userId, byJob]) =>
      [...byJob].map(([jobId, clashing]) => ({
        jobId,
        userId,
        days: days.filter((day) => clashing.has(day)),
      })),
    ),
    rows: rows.filter((row) => row.active || row.jobIds.length > 0),
  };
}
