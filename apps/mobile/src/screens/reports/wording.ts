/** How the Reports tab puts ranges, changes and large figures into words. */
import {
  addDays,
  type Day,
  dayOfMonth,
  type DayRange,
  type Grouping,
  type JobSummary,
  type JobStatus,
  type Money,
  moneyToCents,
  monthEnd,
  monthName,
  monthStart,
  type QaStage,
  type Report,
  showCount,
  showDayRange,
} from "@concrete/domain";

export const ALL_CLIENTS = "All clients";

function isWholeMonths({ from, to }: DayRange): boolean {
  return dayOfMonth(from) === 1 && dayOfMonth(addDays(to, 1)) === 1;
}

export function includesDay({ from, to }: DayRange, day: Day): boolean {
  return from <= day && day <= to;
}

/** "February", "December 2026", "Oct–Dec 2026" or "8–14 Mar". */
export function nameRange(range: DayRange, today: Day): string {
  const { from, to } = range;
  if (!isWholeMonths(range)) return showDayRange(from, to, today);
  const [firstYear, lastYear] = [from.slice(0, 4), to.slice(0, 4)];
  if (firstYear !== lastYear) return `${monthName(from)} ${firstYear}–${monthName(to)} ${lastYear}`;
  const year = lastYear === today.slice(0, 4) ? "" : ` ${lastYear}`;
  if (monthStart(to) === from) return monthName(from, "long") + year;
  return `${monthName(from)}–${monthName(to)}${year}`;
}

/** The two short lines under a column. */
export function nameColumn({ from, to }: DayRange, grouping: Grouping): [string, string] {
  if (grouping === "month") return [monthName(from), from.slice(0, 4)];
  const days = from === to ? `${dayOfMonth(from)}` : `${dayOfMonth(from)}–${dayOfMonth(to)}`;
  return [days, to <= monthEnd(from) ? monthName(from) : `${monthName(from)}–${monthName(to)}`];
}

/** Where a period starts, for an axis that names only some of them. */
export function nameStart(from: Day, grouping: Grouping): string {
  return `${grouping === "week" ? `${dayOfMonth(from)} ` : ""}${monthName(from)}\n${from.slice(0, 4)}`;
}

export function nameJob(job: Pick<JobSummary, "ref" | "jobType">): string {
  return `${job.ref} ${job.jobType}`;
}

/** "Missing boxing, pour", or that nothing is. */
export function nameGaps(stages: readonly QaStage[], status: JobStatus): string {
  if (stages.length > 0) return `Missing ${stages.join(", ")}`;
  return status === "completed" ? "Fully photographed" : "Nothing missing so far";
}

/** Rounded down, so that 100% is never shown while a job has a gap. */
export function showCoverage(covered: number, jobs: number): string {
  return jobs === 0 ? "–" : `${Math.floor((covered * 100) / jobs)}%`;
}

const THOUSANDS = ["", "k", "M", "B", "T"] as const;

/** Three significant digits, for a chart's labels: "950", "31.3k", "1B". */
export function abbreviate(amount: number): string {
  const rounded = Number(amount.toPrecision(3));
  const power = Math.min(Math.floor(Math.log10(Math.max(rounded, 1)) / 3), THOUSANDS.length - 1);
  return `${Number((rounded / 1000 ** power).toPrecision(3))}${THOUSANDS[power] ?? ""}`;
}

export function abbreviateDollars(dollars: number): string {
  return `$${abbreviate(dollars)}`;
}

/** For the length of a bar only. Figures that people read keep their exact cents. */
export function toDollars(money: Money): number {
  return moneyToCents(money) / 100;
}

export function isOver(report: Pick<Report, "to" | "today">): boolean {
  return report.to < report.today;
}

export type Trend = "up" | "down";

/** There is no trend until the range is over: half a month is not down on a whole one. */
export function trendOf(report: Pick<Report, "to" | "today">, now: number, before: number): Trend | null {
  if (!isOver(report) || now === before) return null;
  return now > before ? "up" : "down";
}

/** A count without its noun: "2,000". */
export function showWhole(count: number): string {
  return showCount(count, "", "").trim();
}

/** "7 of 10" */
export function showFraction(part: number, whole: number): string {
  return `${showWhole(part)} of ${showWhole(whole)}`;
}
