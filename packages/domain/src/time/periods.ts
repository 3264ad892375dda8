/** The ranges that reports cover, and the weeks and months that they divide into. */
import { addDays, addYears, daysBetween, earlierDay, isDay, monthEnd, monthStart } from "./days.js";
import { LIMITS } from "../limits.js";
import type { Day, Problem } from "../records.js";
import type { DayRange } from "../views.js";
import type { Grouping } from "../vocabulary.js";
import { weekOf } from "../schedule/working-days.js";

const WEEKLY_UP_TO_DAYS = 92;

export const RANGE_PRESETS = [
  "this_week",
  "last_week",
  "this_month",
  "last_month",
  "this_quarter",
  "this_financial_year",
  "last_financial_year",
] as const;
export type RangePreset = (typeof RANGE_PRESETS)[number];

export const RANGE_PRESET_LABELS: Record<RangePreset, string> = {
  this_week: "This week",
  last_week: "Last week",
  this_month: "This month",
  last_month: "Last month",
  this_quarter: "This quarter",
  this_financial_year: "This financial year",
  last_financial_year: "Last financial year",
};

function monthNumber(day: Day): number {
  return Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7)) - 1;
}

/** `count` whole months, the first of them `offset` months from this day's. */
function wholeMonths(day: Day, offset: number, count: number): DayRange {
  return { from: monthStart(day, offset), to: monthEnd(day, offset + count - 1) };
}

/** Quarters are those of the financial year. */
export function presetRange(preset: RangePreset, today: Day, financialYearStartMonth: number): DayRange {
  const monthsIntoYear = (monthNumber(today) - (financialYearStartMonth - 1)) % 12;
  switch (preset) {
    case "this_week":
      return weekOf(today);
    case "last_week":
      return weekOf(addDays(today, -7));
    case "this_month":
      return wholeMonths(today, 0, 1);
    case "last_month":
      return wholeMonths(today, -1, 1);
    case "this_quarter":
      return wholeMonths(today, -(monthsIntoYear % 3), 3);
    case "this_financial_year":
      return wholeMonths(today, -monthsIntoYear, 12);
    case "last_financial_year":
      return wholeMonths(today, -monthsIntoYear - 12, 12);
  }
}

function dayProblems(field: string, day: unknown): Problem[] {
  if (!isDay(day)) return [{ field, message: "Give a real date, written as YYYY-MM-DD." }];
  if (day >= LIMITS.firstDay && day <= LIMITS.lastDay) return [];
  const years = `${LIMITS.firstDay.slice(0, 4)} to ${LIMITS.lastDay.slice(0, 4)}`;
  return [{ field, message: `Choose a date in the years ${years}.` }];
}

export function rangeProblems({ from, to }: DayRange): Problem[] {
  const problems = [...dayProblems("from", from), ...dayProblems("to", to)];
  if (problems.length > 0) return problems;
  if (to < from) return [{ field: "to", message: "The last day cannot be before the first day." }];
  if (to > addYears(from, LIMITS.reportYears)) {
    return [{ field: "to", message: `A report can cover up to ${LIMITS.reportYears} years.` }];
  }
  return [];
}

function dayCount({ from, to }: DayRange): number {
  return daysBetween(from, to) + 1;
}

export function defaultGrouping(range: DayRange): Grouping {
  return dayCount(range) <= WEEKLY_UP_TO_DAYS ? "week" : "month";
}

/** The range's weeks or months, with the first and last cut to it. */
export function periodsOf(range: DayRange, grouping: Grouping): DayRange[] {
  const periods: DayRange[] = [];
  for (let from = range.from; from <= range.to;) {
    const to = earlierDay(grouping === "week" ? weekOf(from).to : monthEnd(from), range.to);
    periods.push({ from, to });
    from = addDays(to, 1);
  }
  return periods;
}

/** The range just before: as many whole months if this one is whole months, otherwise as many days. */
export function previousRange(range: DayRange): DayRange {
  const { from, to } = range;
  if (from === monthStart(from) && to === monthEnd(to)) {
    const months = monthNumber(to) - monthNumber(from) + 1;
    return wholeMonths(from, -months, months);
  }
  return { from: addDays(from, -dayCount(range)), to: addDays(from, -1) };
}
