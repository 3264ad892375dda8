/** Arithmetic on calendar days. No time zone enters here, so a clock change cannot repeat or drop a day. */
import type { Day } from "../records.js";
import type { DayRange } from "../views.js";

export const DAY_MS = 86_400_000;

/** Days since 1970-01-01. */
export function dayNumber(day: Day): number {
  return Date.parse(day) / DAY_MS;
}

/** Built by hand: `toISOString` is several times slower, and the schedule calls this for every job day. */
export function dayFromNumber(number: number): Day {
  const date = new Date(number * DAY_MS);
  const padded = (value: number, digits: number): string => String(value).padStart(digits, "0");
  return `${padded(date.getUTCFullYear(), 4)}-${padded(date.getUTCMonth() + 1, 2)}-${padded(date.getUTCDate(), 2)}`;
}

/** True for a real date written as YYYY-MM-DD. */
export function isDay(value: unknown): value is Day {
  if (typeof value !== "string" || !/^\d{4}-\d{2}-\d{2}$/.test(value)) return false;
  const number = dayNumber(value);
  return Number.isFinite(number) && dayFromNumber(number) === value;
}

export function addDays(day: Day, count: number): Day {
  return dayFromNumber(dayNumber(day) + count);
}

/** Negative when `to` is before `from`. */
export function daysBetween(from: Day, to: Day): number {
  return dayNumber(to) - dayNumber(from);
}

/** Both ends included. */
export function eachDay(from: Day, to: Day): Day[] {
  const first = dayNumber(from);
  return Array.from({ length: Math.max(0, dayNumber(to) - first + 1) }, (_, n) => dayFromNumber(first + n));
}

export function weekdayIndexAt(number: number): number {
  return (((number + 3) % 7) + 7) % 7;
}

/** Monday is 0 and Sunday 6. */
export function weekdayIndex(day: Day): number {
  return weekdayIndexAt(dayNumber(day));
}

export function isWeekend(day: Day): boolean {
  return weekdayIndex(day) > 4;
}

export function mondayOf(day: Day): Day {
  return addDays(day, -weekdayIndex(day));
}

/** The first day of the month that is `offset` months from this day's. */
export function monthStart(day: Day, offset = 0): Day {
  return dayFromNumber(Date.UTC(Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1 + offset, 1) / DAY_MS);
}

export function monthEnd(day: Day, offset = 0): Day {
  return addDays(monthStart(day, offset + 1), -1);
}

/** The same date some years on; 29 February becomes 1 March. */
export function addYears(day: Day, years: number): Day {
  return addDays(monthStart(day, 12 * years), Number(day.slice(8)) - 1);
}

export function earlierDay(a: Day, b: Day): Day {
  return a < b ? a : b;
}

export function laterDay(a: Day, b: Day): Day {
  return a > b ? a : b;
}

/** The shortest range that holds them all, or null for none. */
export function coveringRange(ranges: readonly DayRange[]): DayRange | null {
  if (ranges.length === 0) return null;
  return {
    from: ranges.map(({ from }) => from).reduce(earlierDay),
    to: ranges.map(({ to }) => to).reduce(laterDay),
  };
}
