/** A forecast is an estimate, so the panel rounds it. Its job list and its file stay exact. */
import {
  addDays,
  type Day,
  type Forecast,
  type ForecastWeek,
  type Money,
  moneyToCents,
  mondayOf,
  showCount,
  showDayRange,
  showDecimal,
  showMoney,
} from "@concrete/domain";

import { dotted, weekDates, weekFromNow } from "../wording";

export function showDollars(money: Money): string {
  return showMoney(String(Math.round(moneyToCents(money) / 100)));
}

/** A plus says that unmeasured jobs need more. */
export function showConcrete(m3: number, unmeasuredCount: number): string {
  const tenths = Math.round(Math.round(m3 * 1000) / 100);
  return `${showDecimal(tenths / 10, 1)}${unmeasuredCount > 0 ? "+" : ""} m³`;
}

/** A forecast that was cached last week counts this week in its total, so it is named by its dates. */
export function forecastTitle({ ahead }: Forecast, today: Day): string {
  const isCurrent = ahead.from === addDays(mondayOf(today), 7);
  return `Booked work, ${isCurrent ? "next 4 weeks" : showDayRange(ahead.from, ahead.to, today)}`;
}

export function beyondLine({ drafts, laterCount }: Forecast): string {
  return dotted(
    `Not yet scheduled: ${drafts.count === 0 ? "none" : `${showCount(drafts.count, "job")}, ${showMoney(drafts.value)}`}`,
    laterCount > 0 && `${showCount(laterCount, "job")} booked later`,
  );
}

export interface WeekWords {
  dates: string;
  when: string;
  value: string;
  concrete: string;
  jobs: string;
  /** Absent once the week is over. */
  free?: string;
  /** For a screen reader: what the bar and the marks show. */
  hint: string;
}

export function weekWords(week: ForecastWeek, today: Day): WeekWords {
  const { weekStart, jobCount, unmeasuredCount, freeDays } = week;
  const [dates, when] = [weekDates(weekStart), weekFromNow(weekStart, today)];
  const value = showDollars(week.quotedValue);
  const concrete = showConcrete(week.concreteM3, unmeasuredCount);
  const jobs = jobCount === 0 ? "No jobs" : showCount(jobCount, "job");
  const isOver = weekStart < mondayOf(today);
  const hint = dotted(
    when,
    moneyToCents(week.doneValue) > 0 && `${showDollars(week.doneValue)} done`,
    unmeasuredCount > 0 && `${unmeasuredCount} unmeasured`,
    !isOver && showCount(freeDays, "free day"),
  );
  return { dates, when, value, concrete, jobs, free: isOver ? undefined : `${freeDays} free`, hint };
}
