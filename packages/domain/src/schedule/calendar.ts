/** A company's work week, closed days and leave, and steps that count business days only. */
import { dayFromNumber, dayNumber, weekdayIndexAt } from "../time/days.js";
import type { Day } from "../records.js";
import type { DayRange } from "../views.js";

export interface ClosedDaysFields extends DayRange {
  name: string;
}

export interface ClosedDays extends ClosedDaysFields {
  id: string;
}

export interface WorkCalendar {
  /** Monday is 1 and Sunday 7. Never empty. */
  workWeek: number[];
  /** Earliest first. */
  closedDays: ClosedDays[];
}

export interface ZonedCalendar extends WorkCalendar {
  timeZone: string;
}

export interface LeaveFields extends DayRange {
  userId: string;
}

export interface Leave extends LeaveFields {
  id: string;
}

/** POST /leave */
export interface BookedLeave extends Leave {
  /** The person's open jobs that work during it. */
  jobRefs: string[];
}

export interface Region {
  code: string;
  name: string;
}

/** GET /holidays?country=&state= */
export interface Holidays {
  country: string;
  state: string | null;
  countries: Region[];
  states: Region[];
  /** Whole-day public holidays, from today to the end of next year, that are not closed yet. */
  items: ClosedDaysFields[];
}

export const DEFAULT_CALENDAR: WorkCalendar = { workWeek: [1, 2, 3, 4, 5], closedDays: [] };

export function isWithin(day: Day, { from, to }: DayRange): boolean {
  return day >= from && day <= to;
}

export function closedOn(day: Day, { closedDays }: Pick<WorkCalendar, "closedDays">): ClosedDays | undefined {
  return closedDays.find((closed) => isWithin(day, closed));
}

/** Those of the days on which this person has leave. */
export function daysOnLeave(userId: string, days: readonly Day[], leave: readonly LeaveFields[]): Day[] {
  const own = leave.filter((entry) => entry.userId === userId);
  return own.length === 0 ? [] : days.filter((day) => own.some((entry) => isWithin(day, entry)));
}

/** A calendar's tests by day number. */
interface DayTests {
  isInWorkWeek: (day: number) => boolean;
  isClosed: (day: number) => boolean;
}

const testsByCalendar = new WeakMap<WorkCalendar, DayTests>();

/** Worked out once for each calendar, because a view asks about every day of every job. */
export function dayTestsOf(calendar: WorkCalendar): DayTests {
  const known = testsByCalendar.get(calendar);
  if (known) return known;
  const closed = new Set<number>();
  for (const { from, to } of calendar.closedDays) {
    for (let day = dayNumber(from), last = dayNumber(to); day <= last; day += 1) closed.add(day);
  }
  const tests: DayTests = {
    isInWorkWeek: (day) => calendar.workWeek.includes(weekdayIndexAt(day) + 1),
    isClosed: (day) => closed.has(day),
  };
  testsByCalendar.set(calendar, tests);
  return tests;
}

function businessTest(calendar: WorkCalendar): (day: number) => boolean {
  const { isInWorkWeek, isClosed } = dayTestsOf(calendar);
  return (day) => isInWorkWeek(day) && !isClosed(day);
}

export function isBusinessDay(day: Day, calendar: WorkCalendar): boolean {
  return businessTest(calendar)(dayNumber(day));
}

/** One business day on from a weekend is its Monday, and one back is its Friday. */
export function addBusinessDays(day: Day, count: number, calendar: WorkCalendar): Day {
  const isBusiness = businessTest(calendar);
  let number = dayNumber(day);
  for (let left = Math.abs(count); left > 0; left -= Number(isBusiness(number))) number += Math.sign(count);
  return dayFromNumber(number);
}

/** The business days stepped on, going from one day to the other. Negative when `to` is earlier. */
export function businessDaysBetween(from: Day, to: Day, calendar: WorkCalendar): number {
  const isBusiness = businessTest(calendar);
  const [start, end] = [dayNumber(from), dayNumber(to)];
  const step = Math.sign(end - start);
  let count = 0;
  for (let day = start; day !== end; day += step) if (isBusiness(day + step)) count += step;
  return count;
}

/** The next `count` business days after this day. */
export function businessDaysAfter(day: Day, count: number, calendar: WorkCalendar): Day[] {
  let last = day;
  return Array.from({ length: count }, () => (last = addBusinessDays(last, 1, calendar)));
}
