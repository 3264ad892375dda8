/** What one day of the week holds, across everyone. */
import { type Day, isOpen, type WeekJob, type WeekView } from "@concrete/domain";

import { listOf } from "../wording";
import { byStart, leaveOn, overdueJobsOf } from "./week-layout";

const MOST_NAMES = 12;

export interface DayJob {
  job: WeekJob;
  clash: boolean;
}

/** Clashes come first, and finished work last. */
export function jobsOfDay(week: WeekView, day: Day): DayJob[] {
  const clashing = new Set(week.clashes.filter(({ days }) => days.includes(day)).map(({ jobId }) => jobId));
  const rank = ({ job, clash }: DayJob): number => (clash ? 0 : isOpen(job.status) ? 1 : 2);
  return week.jobs
    .filter((job) => job.workingDays.includes(day))
    .map((job) => ({ job, clash: clashing.has(job.id) }))
    .sort((a, b) => rank(a) - rank(b) || byStart(a.job, b.job));
}

/** "Rained out: J-0001", "On leave: Ana" and "Free: Ben and Cal", where they apply. */
export function dayNotes(week: WeekView, day: Day, today: Day): string[] {
  const isBusinessDay = week.businessDays.includes(day);
  const free = week.rows
    .filter((row) => day >= today && row.freeDays.includes(day))
    .map((row) => {
      const overdue = listOf(overdueJobsOf(row, week).map(({ ref }) => ref));
      return overdue ? `${row.name} (still on ${overdue})` : row.name;
    });
  const notes = {
    "Rained out": week.lostDays.filter((lost) => lost.day === day).map(({ ref }) => ref),
    "On leave": week.rows.filter((row) => isBusinessDay && leaveOn(day, row)).map(({ name }) => name),
    Free: free,
  };
  return Object.entries(notes).flatMap(([label, names]) =>
    names.length > 0 ? `${label}: ${listOf(names, MOST_NAMES)}` : [],
  );
}
