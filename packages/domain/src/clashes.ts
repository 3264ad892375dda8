/** Who is wanted in two places at once. A clash warns; it never blocks. */
import { earlierDay, laterDay } from "./days.js";
import type { DaySpan } from "./job-figures.js";
import type { Day } from "./records.js";
import { isOpen } from "./status.js";
import type { DayRange } from "./views.js";
import type { JobStatus } from "./vocabulary.js";
import { workingDaysWithin, worksOn } from "./working-days.js";
import { epochMs, type When } from "./zone.js";

export interface TimedJob extends DaySpan {
  startAt: When;
  endAt: When;
}

export interface CrewedJob extends TimedJob {
  status: JobStatus;
  assigneeIds: readonly string[];
}

export interface JobClash<Job extends CrewedJob> {
  jobs: [Job, Job];
  userIds: string[];
  days: Day[];
}

/** The working days of both jobs that the overlap of their times touches. */
export function overlapDays(a: TimedJob, b: TimedJob, within?: DayRange): Day[] {
  const start = Math.max(epochMs(a.startAt), epochMs(b.startAt));
  const end = Math.min(epochMs(a.endAt), epochMs(b.endAt));
  if (start >= end) return [];
  const range = {
    from: laterDay(b.firstDay, within?.from ?? b.firstDay),
    to: earlierDay(b.lastDay, within?.to ?? b.lastDay),
  };
  return workingDaysWithin(a, range).filter((day) => worksOn(b, day));
}

/** The clash between two jobs, or null. */
export function clashOf<Job extends CrewedJob>(a: Job, b: Job, within?: DayRange): JobClash<Job> | null {
  if (!isOpen(a.status) || !isOpen(b.status)) return null;
  const userIds = a.assigneeIds.filter((id) => b.assigneeIds.includes(id));
  const days = userIds.length > 0 ? overlapDays(a, b, within) : [];
  return days.length > 0 ? { jobs: [a, b], userIds, days } : null;
}

/** Every clashing pair, once. Each job is compared only with those still running when it starts. */
export function findClashes<Job extends CrewedJob>(jobs: readonly Job[], within: DayRange): JobClash<Job>[] {
  const byStart = jobs
    .filter((job) => isOpen(job.status) && job.lastDay >= within.from && job.firstDay <= within.to)
    .map((job) => ({ job, start: epochMs(job.startAt), end: epochMs(job.endAt) }))
    .sort((a, b) => a.start - b.start);
  const clashes: JobClash<Job>[] = [];
  let running: typeof byStart = [];
  for (const next of byStart) {
    running = running.filter(({ end }) => end > next.start);
    for (const { job } of running) {
      const clash = clashOf(job, next.job, within);
      if (clash) clashes.push(clash);
    }
    running.push(next);
  }
  return clashes;
}
