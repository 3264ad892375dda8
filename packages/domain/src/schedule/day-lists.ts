/** Words for the days that a job works or loses. */
import { dayTestsOf, type WorkCalendar } from "./calendar.js";
import { addDays, dayNumber, eachDay } from "../time/days.js";
import { dayOfMonth, showCount, showDay, weekdayName } from "../text/format.js";
import type { Day } from "../records.js";
import { type WorkedSpan, workingDays } from "./working-days.js";

const MOST_RUNS = 8;

function showRun([from = "", ...rest]: Day[], today?: Day): string {
  const to = rest.at(-1);
  if (!to) return showDay(from, today);
  const isOneMonth = from.slice(0, 7) === to.slice(0, 7);
  return `${isOneMonth ? `${weekdayName(from)} ${dayOfMonth(from)}` : showDay(from, today)} – ${showDay(to, today)}`;
}

/** "Mon 11 – Wed 13 Jan, Mon 18 Jan", for days in order. */
export function showDays(days: readonly Day[], today?: Day): string {
  const runs: Day[][] = [];
  for (const day of days) {
    const run = runs.at(-1);
    if (run?.at(-1) === addDays(day, -1)) run.push(day);
    else runs.push([day]);
  }
  const unlisted = runs.slice(MOST_RUNS).flat().length;
  const shown = runs.slice(0, MOST_RUNS).map((run) => showRun(run, today));
  return [...shown, ...(unlisted > 0 ? [`and ${showCount(unlisted, "more day")}`] : [])].join(", ");
}

/** A job's working days, or null when its dates and the work week already tell them. */
export function showUnevenDays(job: WorkedSpan, calendar: WorkCalendar, today?: Day): string | null {
  const { isInWorkWeek } = dayTestsOf(calendar);
  const days = workingDays(job, calendar);
  const hasDayOff = eachDay(job.firstDay, job.lastDay).some(
    (day) => isInWorkWeek(dayNumber(day)) && !days.includes(day),
  );
  return hasDayOff || job.skippedDays.length + job.extraDays.length > 0 ? showDays(days, today) : null;
}
