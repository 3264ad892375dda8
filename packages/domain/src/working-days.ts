/** Which days a job is worked, and steps that count weekdays only. */
import { addDays, dayFromNumber, dayNumber, isWeekendAt, mondayOf } from "./days.js";
import type { DaySpan } from "./job-figures.js";
import type { Day, Instant } from "./records.js";
import type { DayRange } from "./views.js";
import { dayOf, epochMs, HOUR_MS, instantAt, toInstant, type When } from "./zone.js";

const MORNING_MS = 7 * HOUR_MS;

/** A weekend in the middle of a job is skipped. One that it starts or ends in is worked. */
export function workingDayNumbers(span: DaySpan, within?: DayRange): number[] {
  const first = dayNumber(span.firstDay);
  const last = dayNumber(span.lastDay);
  const sharesWeekend = (day: number, end: number): boolean => isWeekendAt(end) && Math.abs(day - end) <= 1;
  const to = within ? Math.min(last, dayNumber(within.to)) : last;
  const worked: number[] = [];
  for (let day = within ? Math.max(first, dayNumber(within.from)) : first; day <= to; day += 1) {
    if (!isWeekendAt(day) || sharesWeekend(day, first) || sharesWeekend(day, last)) worked.push(day);
  }
  return worked;
}

export function worksOn(span: DaySpan, day: Day): boolean {
  return workingDayNumbers(span, { from: day, to: day }).length > 0;
}

export function workingDaysWithin(span: DaySpan, range: DayRange): Day[] {
  return workingDayNumbers(span, range).map(dayFromNumber);
}

export function workingDays(firstDay: Day, lastDay: Day): Day[] {
  return workingDayNumbers({ firstDay, lastDay }).map(dayFromNumber);
}

/** Weekdays since Monday 1969-12-29. A weekend counts as the Friday before it or as the Monday after. */
function weekdayNumber(day: Day, weekendAs: "friday" | "monday"): number {
  const sinceMonday = dayNumber(day) + 3;
  return Math.floor(sinceMonday / 7) * 5 + Math.min(sinceMonday % 7, weekendAs === "friday" ? 4 : 5);
}

/** One weekday on from a weekend is its Monday, and one back is its Friday. */
export function addWeekdays(day: Day, count: number): Day {
  if (count === 0) return day;
  const number = weekdayNumber(day, count > 0 ? "friday" : "monday") + count;
  return dayFromNumber(Math.floor(number / 5) * 7 + (number % 5) - 3);
}

/** The weekdays stepped on, going from one day to the other. Negative when `to` is earlier. */
export function weekdaysBetween(from: Day, to: Day): number {
  const weekendAs = to > from ? "friday" : "monday";
  return weekdayNumber(to, weekendAs) - weekdayNumber(from, weekendAs);
}

export function nextWeekday(day: Day): Day {
  return addWeekdays(day, 1);
}

export function weekOf(day: Day): DayRange {
  const from = mondayOf(day);
  return { from, to: addDays(from, 6) };
}

/**
 * When to suggest a delivery: 7 am on the job's next working day, but not before the job starts.
 * Once the job's days have run out, it is 7 am on the next weekday.
 */
export function nextWorkingMorning(job: DaySpan & { startAt: When }, now: When, zone: string): Instant {
  const today = dayOf(now, zone);
  const morning = workingDaysWithin(job, { from: today, to: job.lastDay })
    .map((day) => Math.max(epochMs(instantAt(day, MORNING_MS, zone)), epochMs(job.startAt)))
    .find((time) => time > epochMs(now));
  return morning === undefined ? instantAt(nextWeekday(today), MORNING_MS, zone) : toInstant(morning);
}
