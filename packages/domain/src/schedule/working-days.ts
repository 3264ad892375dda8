/** Which days a job is worked. */
import {
  addBusinessDays,
  businessDaysAfter,
  dayTestsOf,
  type WorkCalendar,
  type ZonedCalendar,
} from "./calendar.js";
import { addDays, dayFromNumber, dayNumber, mondayOf } from "../time/days.js";
import type { DaySpan } from "../jobs/job-figures.js";
import type { Day, Instant } from "../records.js";
import type { DayRange } from "../views.js";
import { dayOf, epochMs, HOUR_MS, instantAt, toInstant, type When } from "../time/zone.js";

/** The clock times of a job that is given days only. */
export const USUAL_START_MS = 7 * HOUR_MS;
export const USUAL_END_MS = 15 * HOUR_MS;

/** Where a job departs from the calendar. */
export interface OwnDays {
  skippedDays: Day[];
  extraDays: Day[];
}

export type WorkedSpan = DaySpan & OwnDays;

export const NO_OWN_DAYS: OwnDays = { skippedDays: [], extraDays: [] };

/** The far end of the weekend that this day is in, going one way. A day in the work week is its own. */
function weekendEdge(day: number, step: 1 | -1, calendar: WorkCalendar): number {
  const { isInWorkWeek } = dayTestsOf(calendar);
  let edge = day;
  while (!isInWorkWeek(day) && !isInWorkWeek(edge + step)) edge += step;
  return edge;
}

/**
 * A job works its first day, its last day and the business days between, and the rest of a weekend that it starts
 * or ends in, unless closed. Its own days override that. If no day is left, it works its last.
 */
export function workingDayNumbers(job: WorkedSpan, calendar: WorkCalendar, within?: DayRange): number[] {
  const { isInWorkWeek, isClosed } = dayTestsOf(calendar);
  const [first, last] = [dayNumber(job.firstDay), dayNumber(job.lastDay)];
  const [skipped, extra] = [job.skippedDays.map(dayNumber), job.extraDays.map(dayNumber)];
  const [startEdge, endEdge] = [weekendEdge(first, 1, calendar), weekendEdge(last, -1, calendar)];
  const isUsual = (day: number): boolean =>
    day === first ||
    day === last ||
    (!isClosed(day) && (isInWorkWeek(day) || day <= startEdge || day >= endEdge));
  const workedBetween = (from: number, to: number): number[] => {
    const worked: number[] = [];
    for (let day = from; day <= to; day += 1) {
      if (extra.includes(day) || (isUsual(day) && !skipped.includes(day))) worked.push(day);
    }
    return worked;
  };
  const from = within ? Math.max(first, dayNumber(within.from)) : first;
  const to = within ? Math.min(last, dayNumber(within.to)) : last;
  const worked = workedBetween(from, to);
  const hasNone = worked.length === 0 && from <= to && to === last && workedBetween(first, last).length === 0;
  return hasNone ? [last] : worked;
}

export function workingDays(job: WorkedSpan, calendar: WorkCalendar, within?: DayRange): Day[] {
  return workingDayNumbers(job, calendar, within).map(dayFromNumber);
}

export function worksOn(job: WorkedSpan, day: Day, calendar: WorkCalendar): boolean {
  return workingDayNumbers(job, calendar, { from: day, to: day }).length > 0;
}

/** The own days that make a job work exactly `days`. Those in `off` stay skipped even if the calendar changes. */
export function ownDaysFor(
  { firstDay, lastDay }: DaySpan,
  days: readonly Day[],
  calendar: WorkCalendar,
  off: readonly Day[] = [],
): OwnDays {
  const usual = new Set(workingDays({ firstDay, lastDay, ...NO_OWN_DAYS }, calendar));
  const worked = new Set(days);
  const isInSpan = (day: Day): boolean => day >= firstDay && day <= lastDay;
  return {
    skippedDays: [...new Set([...usual, ...off])].filter((day) => isInSpan(day) && !worked.has(day)).sort(),
    extraDays: [...worked].filter((day) => isInSpan(day) && !usual.has(day)).sort(),
  };
}

/** The days of a job that starts on this one: business days, and the closed day or the weekend that it starts in. */
export function layOutDays(firstDay: Day, count: number, calendar: WorkCalendar): Day[] {
  const edge = dayFromNumber(weekendEdge(dayNumber(firstDay), 1, calendar));
  const opening = workingDays({ firstDay, lastDay: addDays(edge, 1), ...NO_OWN_DAYS }, calendar, {
    from: firstDay,
    to: edge,
  }).slice(0, count);
  return [...opening, ...businessDaysAfter(edge, count - opening.length, calendar)];
}

export function weekOf(day: Day): DayRange {
  const from = mondayOf(day);
  return { from, to: addDays(from, 6) };
}

/**
 * When to suggest a delivery: 7 am on the job's next working day, but not before the job starts.
 * Once the job's days have run out, it is 7 am on the next business day.
 */
export function nextWorkingMorning(
  job: WorkedSpan & { startAt: When },
  now: When,
  calendar: ZonedCalendar,
): Instant {
  const today = dayOf(now, calendar.timeZone);
  const morningOf = (day: Day): Instant => instantAt(day, USUAL_START_MS, calendar.timeZone);
  const morning = workingDays(job, calendar, { from: today, to: job.lastDay })
    .map((day) => Math.max(epochMs(morningOf(day)), epochMs(job.startAt)))
    .find((time) => time > epochMs(now));
  return morning === undefined ? morningOf(addBusinessDays(today, 1, calendar)) : toInstant(morning);
}
