import {
  type Day,
  type DayRange,
  eachDay,
  findClashes,
  type PlannedJob,
  type WeekJob,
  type WeekView,
  workingDaysWithin,
} from "@concrete/domain";

import type { RosterEntry } from "../../common/view-reads.js";

function clashesByPerson(jobs: readonly WeekJob[], week: DayRange): WeekView["clashes"] {
  const found = new Map<string, { jobId: string; userId: string; days: Set<Day> }>();
  for (const clash of findClashes(jobs, week)) {
    for (const { id: jobId } of clash.jobs) {
      for (const userId of clash.userIds) {
        const entry = found.get(jobId + userId) ?? { jobId, userId, days: new Set() };
        for (const day of clash.days) entry.days.add(day);
        found.set(jobId + userId, entry);
      }
    }
  }
  return [...found.values()].map((entry) => ({ ...entry, days: [...entry.days].sort() }));
}

/** Every active member has a row. A deactivated one has a row only when they have a job in the week. */
export function weekView(
  week: DayRange,
  liveJobs: readonly PlannedJob[],
  roster: readonly RosterEntry[],
): Omit<WeekView, "today"> {
  const days = eachDay(week.from, week.to);
  const jobs = liveJobs
    .map((job) => ({ ...job, workingDays: workingDaysWithin(job, week) }))
    .filter((job) => job.workingDays.length > 0);
  const clashes = clashesByPerson(jobs, week);
  const rows = roster.map(({ id: userId, name, active }) => {
    const own = clashes.filter((clash) => clash.userId === userId);
    return {
      userId,
      name,
      active,
      jobIds: jobs.filter((job) => job.assigneeIds.includes(userId)).map((job) => job.id),
      clashDays: days.filter((day) => own.some((clash) => clash.days.includes(day))),
    };
  });
  return {
    weekStart: week.from,
    days,
    jobs,
    clashes,
    rows: rows.filter((row) => row.active || row.jobIds.length > 0),
  };
}
