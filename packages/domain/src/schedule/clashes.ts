/** Who is wanted in two places at once. A clash warns; it never blocks. */
import type { WorkCalendar } from "./calendar.js";
import { eachDay } from "../time/days.js";
import { listAt } from "../lists.js";
import type { Day } from "../records.js";
import { isOpen } from "../jobs/status.js";
import type { DayRange } from "../views.js";
import type { JobStatus } from "../vocabulary.js";
import { type WorkedSpan, workingDays } from "./working-days.js";
import { epochMs, type When } from "../time/zone.js";

export interface TimedJob extends WorkedSpan {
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
export interface Slot<Job> {
  job: Job;
  start: number;
  end: number;
  days: Set<Day>;
}

export function slotOf<Job extends TimedJob>(job: Job, calendar: WorkCalendar, within?: DayRange): Slot<Job> {
  return {
    job,
    start: epochMs(job.startAt),
    end: epochMs(job.endAt),
    days: new Set(workingDays(job, calendar, within)),
  };
}

/** The working days of both jobs that the overlap of their times touches. */
export function overlapDays(a: Slot<TimedJob>, b: Slot<TimedJob>): Day[] {
  if (Math.max(a.start, b.start) >= Math.min(a.end, b.end)) return [];
  return [...a.days].filter((day) => b.days.has(day));
}

function clashBetween<Job extends CrewedJob>(a: Slot<Job>, b: Slot<Job>): JobClash<Job> | null {
  const userIds = a.job.assigneeIds.filter((id) => b.job.assigneeIds.includes(id));
  const days = userIds.length > 0 ? overlapDays(a, b) : [];
  return days.length > 0 ? { jobs: [a.job, b.job], userIds, days } : null;
}

/** The clash between two jobs, or null. */
export function clashOf<Job extends CrewedJob>(a: Job, b: Job, calendar: WorkCalendar): JobClash<Job> | null {
  return isOpen(a.status) && isOpen(b.status) ? clashBetween(slotOf(a, calendar), slotOf(b, calendar)) : null;
}

/** The open jobs that take any time and have a day in the range. */
function slotsByStart<Job extends CrewedJob>(
  jobs: readonly Job[],
  calendar: WorkCalendar,
  within: DayRange,
): Slot<Job>[] {
  return jobs
    .filter((job) => isOpen(job.status) && job.lastDay >= within.from && job.firstDay <= within.to)
    .map((job) => slotOf(job, calendar, within))
    .filter(({ start, end }) => start < end)
    .sort((a, b) => a.start - b.start);
}

/**
 * Every clashing pair that has a job of interest, once. Pairs grow with the square of the jobs, so they are
 * found only as they are asked for, and other pairs are never looked at.
 */
export function* findClashes<Job extends CrewedJob>(
  jobs: readonly Job[],
  calendar: WorkCalendar,
  within: DayRange,
  isOfInterest: (job: Job) => boolean,
): Generator<JobClash<Job>> {
  const running = { all: new Map<string, Slot<Job>[]>(), ofInterest: new Map<string, Slot<Job>[]>() };
  for (const next of slotsByStart(jobs, calendar, within)) {
    const wanted = isOfInterest(next.job);
    const candidates = wanted ? running.all : running.ofInterest;
    const rivals = new Set<Slot<Job>>();
    for (const userId of next.job.assigneeIds) {
      const unfinished = listAt(candidates, userId).filter(({ end }) => end > next.start);
      for (const slot of unfinished) rivals.add(slot);
      candidates.set(userId, unfinished);
      listAt(running.all, userId).push(next);
      if (wanted) listAt(running.ofInterest, userId).push(next);
    }
    for (const rival of rivals) {
      const clash = clashBetween(rival, next);
      if (clash) yield clash;
    }
  }
}

export interface DayClash<Job> {
  job: Job;
  userId: string;
  day: Day;
  /** Of the jobs that it clashes with then, the one that starts first. */
  other: Job;
}

/** For each of one person's jobs on one day, by start: the first that overlaps it. */
function* firstOverlaps<Job>(slots: Slot<Job>[]): Generator<[Slot<Job>, Slot<Job>]> {
  let front = 0;
  for (const [at, slot] of slots.entries()) {
    while ((slots[front]?.end ?? Infinity) <= slot.start) front += 1;
    const other = slots[front < at ? front : at + 1];
    if (other && other.start < slot.end) yield [slot, other];
  }
}

/** Each job's clashes by person and day, earliest day first. It lists no pairs, so it grows in step with the jobs. */
export function* clashesByDay<Job extends CrewedJob>(
  jobs: readonly Job[],
  calendar: WorkCalendar,
  within: DayRange,
): Generator<DayClash<Job>> {
  const slots = slotsByStart(jobs, calendar, within);
  for (const day of eachDay(within.from, within.to)) {
    const byPerson = new Map<string, Slot<Job>[]>();
    for (const slot of slots.filter(({ days }) => days.has(day))) {
      for (const userId of slot.job.assigneeIds) listAt(byPerson, userId).push(slot);
    }
    for (const [userId, own] of byPerson) {
      for (const [{ job }, other] of firstOverlaps(own)) yield { job, userId, day, other: other.job };
    }
  }
}
