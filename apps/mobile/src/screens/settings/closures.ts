import {
  type Company,
  type Day,
  type DayRange,
  isOpen,
  type Job,
  plannedSpan,
  showDay,
  showDayRange,
  workingDays,
} from "@concrete/domain";

export function showClosure({ from, to }: DayRange, today: Day): string {
  return from === to ? showDay(from, today) : showDayRange(from, to, today);
}

/** The open jobs that work on any of these days. */
export function refsWorkingIn(range: DayRange, jobs: readonly Job[], company: Company): string[] {
  return jobs.flatMap(({ ref, status, startAt, endAt, skippedDays = [], extraDays = [] }) => {
    if (!isOpen(status) || !startAt || !endAt) return [];
    const span = { skippedDays, extraDays, ...plannedSpan(startAt, endAt, company.timeZone) };
    return workingDays(span, company, range).length > 0 ? ref : [];
  });
}
