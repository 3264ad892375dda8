/** Moving a job in time, and where its deliveries and due dates go with it. */
import type { TimedJob } from "./clashes.js";
import { addDays, DAY_MS, daysBetween, isWeekend, weekdayIndex } from "./days.js";
import { type DaySpan, plannedSpan } from "./job-figures.js";
import type { Day, Instant } from "./records.js";
import { isOpen } from "./status.js";
import type { JobStatus } from "./vocabulary.js";
import { addWeekdays, nextWeekday, weekdaysBetween, workingDays, worksOn } from "./working-days.js";
import { dayOf, epochMs, instantAt, toInstant, wallTime, type When } from "./zone.js";

const SATURDAY = 5;

/** Where a delivery or a task's due date at this time goes. */
export type Carry = (when: When, item: "delivery" | "task") => Instant;

export const STAY: Carry = (when) => toInstant(when);

export interface Retiming extends DaySpan {
  startAt: Instant;
  endAt: Instant;
  carry: Carry;
}

/** The clock time at which the job ends on its last day. Midnight is 24:00. */
function endClockMs(job: TimedJob, zone: string): number {
  const end = wallTime(job.endAt, zone);
  return end.day > job.lastDay ? DAY_MS : end.clockMs;
}

/** Changes the day, and keeps the clock time. */
export function carryByDay(carryDay: (day: Day) => Day, zone: string): Carry {
  return (when) => {
    const { day, clockMs } = wallTime(when, zone);
    const newDay = carryDay(day);
    return newDay === day ? toInstant(when) : instantAt(newDay, clockMs, zone);
  };
}

/** What falls on one of a job's working days stays on that day of the job. The rest moves by as many weekdays. */
export function carryToDays<NewDay>(
  job: DaySpan,
  firstDay: Day,
  dayAt: (index: number) => NewDay,
): (day: Day) => NewDay | Day {
  const days = workingDays(job.firstDay, job.lastDay);
  const weekdays = weekdaysBetween(job.firstDay, firstDay);
  return (day) => (days.includes(day) ? dayAt(days.indexOf(day)) : addWeekdays(day, weekdays));
}

function retiming(startAt: Instant, endAt: Instant, zone: string, carryDay: (day: Day) => Day): Retiming {
  return { startAt, endAt, ...plannedSpan(startAt, endAt, zone), carry: carryByDay(carryDay, zone) };
}

/** The working day at this place in a job laid out on weekdays, and on the weekend that it starts in. */
function laidOutDay(firstDay: Day, index: number): Day {
  if (weekdayIndex(firstDay) !== SATURDAY || index === 0) return addWeekdays(firstDay, index);
  return addWeekdays(addDays(firstDay, 1), index - 1);
}

/** Keeps the clock times and the number of working days; a job of 24 hours or less keeps its gap in days. */
export function moveJob(job: TimedJob, firstDay: Day, zone: string): Retiming {
  if (firstDay === job.firstDay)
    return retiming(toInstant(job.startAt), toInstant(job.endAt), zone, (day) => day);
  const startClock = wallTime(job.startAt, zone).clockMs;
  const endClock = endClockMs(job, zone);
  const isShort = daysBetween(job.firstDay, job.lastDay) * DAY_MS + endClock - startClock <= DAY_MS;
  const dayAt = (index: number): Day => (isShort ? addDays(firstDay, index) : laidOutDay(firstDay, index));
  const days = workingDays(job.firstDay, job.lastDay);
  const startAt = instantAt(firstDay, startClock, zone);
  // A start inside the hour that a clock change skips can be pushed past the end.
  const endMs = Math.max(epochMs(startAt), epochMs(instantAt(dayAt(days.length - 1), endClock, zone)));
  return retiming(startAt, toInstant(endMs), zone, carryToDays(job, firstDay, dayAt));
}

/** A new last day at the same clock time. Deliveries and due dates stay. */
export function endJobOn(job: TimedJob, lastDay: Day, zone: string): Retiming {
  return retiming(
    toInstant(job.startAt),
    instantAt(lastDay, endClockMs(job, zone), zone),
    zone,
    (day) => day,
  );
}

type StatusSpan = DaySpan & { status: JobStatus };

function wouldStartOn(job: StatusSpan, day: Day): boolean {
  return job.status === "scheduled" && job.firstDay === day;
}

/** False for a job that would have to be extended past a weekend that it works: it needs a Move. */
export function canLoseDay(job: StatusSpan, day: Day): boolean {
  return isOpen(job.status) && worksOn(job, day) && (wouldStartOn(job, day) || !isWeekend(job.lastDay));
}

/** For a job that `canLoseDay`. Only the deliveries and due dates on or after the lost day move. */
export function loseDay(job: TimedJob & StatusSpan, day: Day, zone: string): Retiming {
  const later = wouldStartOn(job, day) ? moveJob(job, nextWeekday(day), zone) : extendByOneDay(job, zone);
  return {
    ...later,
    carry: (when, item) => (dayOf(when, zone) < day ? STAY : later.carry)(when, item),
  };
}

function extendByOneDay(job: TimedJob, zone: string): Retiming {
  const { startAt, endAt } = endJobOn(job, nextWeekday(job.lastDay), zone);
  return retiming(startAt, endAt, zone, nextWeekday);
}

/** The rest of the crew stays. */
export function swapCrew(assigneeIds: readonly string[], from: string, to: string): string[] {
  return [...new Set(assigneeIds.map((id) => (id === from ? to : id)))];
}
