/** Booked work by week: each job's price and concrete, shared over its working days. */
import { litresToM3, sumAsMoney } from "../measures/amounts.js";
import { isWithin, type WorkCalendar } from "./calendar.js";
import { addDays, dayNumber, mondayOf } from "../time/days.js";
import type { Day } from "../records.js";
import type { Forecast, ForecastWeek } from "./schedule-views.js";
import type { DayRange } from "../views.js";
import type { JobStatus } from "../vocabulary.js";
import { weekOf, type WorkedSpan, workingDayNumbers } from "./working-days.js";

const FORECAST_WEEKS = 5;

/** A live job, as the forecast sees it. */
export interface BookedJob extends WorkedSpan {
  status: JobStatus;
  priceCents: number;
  needLitres: number;
  unmeasured: boolean;
}

export interface JobShare<Job extends BookedJob = BookedJob> {
  job: Job;
  daysInRange: number;
  daysInAll: number;
  cents: number;
  litres: number;
}

/** This day's week and the next four. */
export function forecastRange(day: Day): DayRange {
  const from = mondayOf(day);
  return { from, to: addDays(from, 7 * FORECAST_WEEKS - 1) };
}

/** Each day gets an even share, rounded down, and the last working day gets the remainder. */
function shareOf<Job extends BookedJob>(
  job: Job,
  days: readonly number[],
  from: number,
  to: number,
): JobShare<Job> {
  const daysInRange = days.reduce((count, day) => count + Number(day >= from && day <= to), 0);
  const endsInRange = days.every((day) => day <= to);
  const part = (total: number): number =>
    Math.floor(total / days.length) * daysInRange + (endsInRange ? total % days.length : 0);
  return {
    job,
    daysInRange,
    daysInAll: days.length,
    cents: part(job.priceCents),
    litres: part(job.needLitres),
  };
}

/** Gives, for any range, the shares of the jobs that have a working day in it. */
export function shareOut<Job extends BookedJob>(
  jobs: readonly Job[],
  calendar: WorkCalendar,
): (range: DayRange) => JobShare<Job>[] {
  const worked = jobs.map((job) => ({ job, days: workingDayNumbers(job, calendar) }));
  return (range) => {
    const [from, to] = [dayNumber(range.from), dayNumber(range.to)];
    return worked
      .filter(({ days }) => days.some((day) => day >= from && day <= to))
      .map(({ job, days }) => shareOf(job, days, from, to));
  };
}

function valueOf(shares: readonly JobShare[]): string {
  return sumAsMoney(shares.map((share) => share.cents));
}

function concreteOf(shares: readonly JobShare[]): number {
  return litresToM3(shares.reduce((sum, share) => sum + share.litres, 0));
}

export function forecastWeek(weekStart: Day, shares: readonly JobShare[], freeDays: number): ForecastWeek {
  return {
    weekStart,
    jobCount: shares.length,
    unmeasuredCount: shares.filter(({ job }) => job.unmeasured).length,
    quotedValue: valueOf(shares),
    doneValue: valueOf(shares.filter(({ job }) => job.status === "completed")),
    concreteM3: concreteOf(shares),
    freeDays,
  };
}

/** `freeDays` has a day for each person who is free on it. */
export function forecastFrom(
  day: Day,
  liveJobs: readonly BookedJob[],
  calendar: WorkCalendar,
  freeDays: readonly Day[],
): Pick<Forecast, "weeks" | "ahead"> {
  const { from, to } = forecastRange(day);
  const sharesIn = shareOut(liveJobs, calendar);
  const ahead = { from: addDays(from, 7), to };
  const aheadShares = sharesIn(ahead);
  return {
    weeks: Array.from({ length: FORECAST_WEEKS }, (_, n) => {
      const week = weekOf(addDays(from, 7 * n));
      return forecastWeek(week.from, sharesIn(week), freeDays.filter((free) => isWithin(free, week)).length);
    }),
    ahead: { ...ahead, quotedValue: valueOf(aheadShares), concreteM3: concreteOf(aheadShares) },
  };
}
