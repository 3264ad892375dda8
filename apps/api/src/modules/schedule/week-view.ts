import {
  clashesByDay,
  type Day,
  type DayRange,
  eachDay,
  type PlannedJob,
  type WeekJob,
  type WeekView,
  workingDaysWithin,
} from "@concrete/domain";

import type { RosterEntry } from "../jobs/core/roster.js";

/** For each person, the days on which each of their jobs clashes. */
function clashesByPerson(jobs: readonly WeekJob[], week: DayRange): Map<string, Map<string, Set<Day>>> {
  const found = new Map<string, Map<string, Set<Day>>>();
  for (const { job, userId, day } of clashesByDay(jobs, week)) {
    const byJob = found.get(userId) ?? new Map<string, Set<Day>>();
    found.set(userId, byJob.set(job.id, (byJob.get(job.id) ?? new Set<Day>()).add(day)));
  }
  return found;
}

/** Every active member has a row. A deactivated one has a row only when they have a job in the week. */
export function weekView(
  week: DayRange,
  liveJobs: readonly PlannedJob[],
  roster: readonly RosterEntry[],
): Omit<WeekView, "today"> {
  const days = eachDay(week.from, week.to);
  const jobs = liveJobs
    .map((job) => ({ workingDays: workingDaysWithin(job, week), ...job }))
    .filter((job) => job.workingDays.length > 0);
  const byPerson = clashesByPerson(jobs, week);
  const rows = roster.map(({ id: userId, name, active }) => {
    const own = [...(byPerson.get(userId)?.values() ?? [])];
    return {
      userId,
      name,
      active,
      jobIds: jobs.filter((job) => job.assigneeIds.includes(userId)).map((job) => job.id),
      clashDays: days.filter((day) => own.some((clashing) => clashing.has(day))),
    };
  });
  return {
    weekStart: week.from,
    days,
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
