/** Who is wanted in two places at once. A clash warns; it never blocks. */
import type { DaySpan } from "./job-figures.js";
import type { Day } from "./records.js";
import { isOpen } from "./status.js";
import type { DayRange } from "./views.js";
import type { JobStatus } from "./vocabulary.js";
import { workingDaysWithin } from "./working-days.js";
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

/** A job's times and days, worked out once however many jobs it is compared with. */
interface Slot<Job> {
  job: Job;
  start: number;
  end: number;
  days: Set<Day>;
}

function slotOf<Job extends TimedJob>(
  job: Job,
  within: DayRange = { from: job.firstDay, to: job.lastDay },
): Slot<Job> {
  return {
    job,
    start: epochMs(job.startAt),
    end: epochMs(job.endAt),
    days: new Set(workingDaysWithin(job, within)),
  };
}

function sharedDays(a: Slot<TimedJob>, b: Slot<TimedJob>): Day[] {
  if (Math.max(a.start, b.start) >= Math.min(a.end, b.end)) return [];
  return [...a.days].filter((day) => b.days.has(day));
}

function clashBetween<Job extends CrewedJob>(a: Slot<Job>, b: Slot<Job>): JobClash<Job> | null {
  const userIds = a.job.assigneeIds.filter((id) => b.job.assigneeIds.includes(id));
  const days = userIds.length > 0 ? sharedDays(a, b) : [];
  return days.length > 0 ? { jobs: [a.job, b.job], userIds, days } : null;
}

/** The working days of both jobs that the overlap of their times touches. */
export function overlapDays(a: TimedJob, b: TimedJob): Day[] {
  return sharedDays(slotOf(a), slotOf(b));
}

/** The clash between two jobs, or null. */
export function clashOf<Job extends CrewedJob>(a: Job, b: Job): JobClash<Job> | null {
  return isOpen(a.status) && isOpen(b.status) ? clashBetween(slotOf(a), slotOf(b)) : null;
}

/** Every clashing pair, once. Each job is compared only with those that its own crew are on when it starts. */
export function findClashes<Job extends CrewedJob>(jobs: readonly Job[], within: DayRange): JobClash<Job>[] {
  const byStart = jobs
    .filter((job) => isOpen(job.status) && job.lastDay >= within.from && job.firstDay <= within.to)
    .map((job) => slotOf(job, within))
    .sort((a, b) => a.start - b.start);
  const clashes: JobClash<Job>[] = [];
  const runningByPerson = new Map<string, Slot<Job>[]>();
  for (const next of byStart) {
    const rivals = new Set<Slot<Job>>();
    for (const userId of next.job.assigneeIds) {
      const running = (runningByPerson.get(userId) ?? []).filter(({ end }) => end > next.start);
      for (const slot of running) rivals.add(slot);
      runningByPerson.set(userId, [...running, next]);
    }
    for (const rival of rivals) {
      const clash = clashBetween(rival, next);
      if (clash) clashes.push(clash);
    }
  }
  return clashes;
}
