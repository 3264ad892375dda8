/** The ways in which a job's days change, and where its deliveries and due dates go with each. */
import { addBusinessDays, businessDaysAfter, type WorkCalendar, type ZonedCalendar } from "./calendar.js";
import { type Carry, carryByDay, carryToDays, STAY } from "./carrying.js";
import type { TimedJob } from "./clashes.js";
import { addDays, DAY_MS, daysBetween, earlierDay, eachDay } from "../time/days.js";
import { type DaySpan, plannedSpan } from "../jobs/job-figures.js";
import type { Day, Instant } from "../records.js";
import type { JobStatus } from "../vocabulary.js";
import {
  layOutDays,
  NO_OWN_DAYS,
  type OwnDays,
  ownDaysFor,
  USUAL_END_MS,
  USUAL_START_MS,
  type WorkedSpan,
  workingDays,
} from "./working-days.js";
import { epochMs, instantAt, toInstant, wallTime, type When } from "../time/zone.js";

interface Times extends DaySpan {
  startAt: Instant;
  endAt: Instant;
}

export interface Retiming extends Times, OwnDays {
  carry: Carry;
}

type StatusJob = TimedJob & { status: JobStatus };

/** An end at midnight is 24:00 on the last day. */
function clocksOf(job: TimedJob, zone: string): { startMs: number; endMs: number } {
  const end = wallTime(job.endAt, zone);
  return {
    startMs: wallTime(job.startAt, zone).clockMs,
    endMs: end.day > job.lastDay ? DAY_MS : end.clockMs,
  };
}

/** The job's clock times on other days. Where they cannot both hold, as for a night job cut to one day, it ends at midnight. */
function timesOn(job: TimedJob, { firstDay, lastDay }: DaySpan, zone: string): Times {
  const { startMs, endMs } = clocksOf(job, zone);
  const fits = firstDay === lastDay ? endMs > startMs || job.firstDay === job.lastDay : endMs > 0;
  const startAt = firstDay === job.firstDay ? toInstant(job.startAt) : instantAt(firstDay, startMs, zone);
  const end = instantAt(lastDay, fits ? endMs : DAY_MS, zone);
  // A start inside the hour that a clock change skips can be pushed past the end.
  const endAt = firstDay === lastDay ? toInstant(Math.max(epochMs(startAt), epochMs(end))) : end;
  return { startAt, endAt, ...plannedSpan(startAt, endAt, zone) };
}

function spanOf(days: readonly Day[], fallback: Day): DaySpan {
  return { firstDay: days[0] ?? fallback, lastDay: days.at(-1) ?? fallback };
}

function layOut(job: TimedJob, from: Day[], to: Day[], calendar: ZonedCalendar): Retiming {
  const times = timesOn(job, spanOf(to, job.firstDay), calendar.timeZone);
  return { ...times, ...NO_OWN_DAYS, carry: carryToDays(from, to, calendar) };
}

/** Keeps the clock times and the number of working days; a job of 24 hours or less keeps its gap in days. */
export function moveJob(job: TimedJob, firstDay: Day, calendar: ZonedCalendar): Retiming {
  const { skippedDays, extraDays, lastDay } = job;
  if (firstDay === job.firstDay) {
    const [startAt, endAt] = [toInstant(job.startAt), toInstant(job.endAt)];
    return { startAt, endAt, firstDay, lastDay, skippedDays, extraDays, carry: STAY };
  }
  const { startMs, endMs } = clocksOf(job, calendar.timeZone);
  const isShort = daysBetween(job.firstDay, lastDay) * DAY_MS + endMs - startMs <= DAY_MS;
  const days = workingDays(job, calendar);
  const newDays = isShort
    ? eachDay(firstDay, addDays(firstDay, days.length - 1))
    : layOutDays(firstDay, days.length, calendar);
  return layOut(job, days, newDays, calendar);
}

/** Lays a draft out on this many working days, by default as many as it has. One without dates works the usual hours. */
export function placeJob(
  draft: TimedJob | null,
  { firstDay, dayCount }: { firstDay: Day; dayCount?: number },
  calendar: ZonedCalendar,
): Retiming {
  const days = draft ? workingDays(draft, calendar) : [];
  if (draft && (dayCount ?? days.length) === days.length) return moveJob(draft, firstDay, calendar);
  const at = (clockMs: number): Instant => instantAt(firstDay, clockMs, calendar.timeZone);
  const usual = { startAt: at(USUAL_START_MS), endAt: at(USUAL_END_MS), firstDay, lastDay: firstDay };
  const newDays = layOutDays(firstDay, dayCount ?? 1, calendar);
  return layOut(draft ?? { ...usual, ...NO_OWN_DAYS }, days, newDays, calendar);
}

/** Has the job work exactly these days, from `firstDay` on. */
function onDays(
  job: TimedJob,
  { firstDay = job.firstDay, days, off = [] }: { firstDay?: Day; days: Day[]; off?: readonly Day[] },
  calendar: ZonedCalendar,
): Times & OwnDays {
  const times = timesOn(job, { firstDay, lastDay: spanOf(days, firstDay).lastDay }, calendar.timeZone);
  return { ...times, ...ownDaysFor(times, days, calendar, [...job.skippedDays, ...off]) };
}

/** A new last day at the same clock time. The days up to it are kept, and deliveries and due dates stay. */
export function endJobOn(job: TimedJob, lastDay: Day, calendar: ZonedCalendar): Retiming {
  const worked = [...workingDays(job, calendar), ...workingDays({ ...job, lastDay }, calendar)];
  const days = [...worked.filter((day) => day < lastDay), lastDay];
  return { ...onDays(job, { days }, calendar), carry: STAY };
}

/**
 * The job works exactly these days; one that has started keeps its start. With as many days as before, everything
 * keeps its place among them. Otherwise only what was on a dropped day moves, to the next day that is worked.
 */
export function setJobDays(job: StatusJob, chosen: readonly Day[], calendar: ZonedCalendar): Retiming {
  const [before, days] = [workingDays(job, calendar), [...new Set(chosen)].sort()];
  const span = spanOf(days, job.firstDay);
  const firstDay = job.status === "in_progress" ? earlierDay(job.firstDay, span.firstDay) : span.firstDay;
  const nextWorked = (day: Day): Day | undefined => days.find((worked) => worked >= day);
  const carry =
    days.length === before.length
      ? carryToDays(before, days, calendar)
      : carryByDay((day) => (before.includes(day) ? nextWorked(day) : day), span.lastDay, calendar.timeZone);
  return { ...onDays(job, { firstDay, days }, calendar), carry };
}

/**
 * Takes some of a job's working days away, earliest first in `lost`. A scheduled job that loses its first day moves
 * to the next business day; any other ends as many business days later. Nothing before the first lost day moves.
 */
export function loseDays(job: StatusJob, lost: readonly Day[], calendar: ZonedCalendar): Retiming {
  const before = workingDays(job, calendar);
  const [firstLost = job.firstDay] = lost;
  const zone = calendar.timeZone;
  if (job.status === "scheduled" && firstLost === before[0]) {
    const moved = moveJob(job, addBusinessDays(firstLost, 1, calendar), calendar);
    const carry: Carry = (when, item) =>
      (wallTime(when, zone).day < firstLost ? STAY : moved.carry)(when, item);
    return { ...moved, carry };
  }
  const days = [
    ...before.filter((day) => !lost.includes(day)),
    ...businessDaysAfter(job.lastDay, lost.length, calendar),
  ];
  const carryDay = (day: Day): Day =>
    days[before.indexOf(day)] ?? addBusinessDays(day, lost.filter((gone) => gone <= day).length, calendar);
  return { ...onDays(job, { days, off: lost }, calendar), carry: carryByDay(carryDay, job.lastDay, zone) };
}

/** The own days with which a job works the same days on another calendar. */
export function keepWorkingDays(job: WorkedSpan, from: WorkCalendar, to: WorkCalendar): OwnDays {
  return ownDaysFor(job, workingDays(job, from), to, job.skippedDays);
}

interface EditedTimes {
  startAt: When | null;
  endAt: When | null;
}

/**
 * For a start and an end that are set directly. A new first day drops the job's own days and carries its deliveries
 * and due dates. A new end alone moves nothing, and is itself worked.
 */
export function editTimes(
  before: EditedTimes & OwnDays,
  after: EditedTimes,
  calendar: ZonedCalendar,
): OwnDays & { carry: Carry } {
  const spanFor = ({ startAt, endAt }: EditedTimes): DaySpan | null =>
    startAt && endAt ? plannedSpan(startAt, endAt, calendar.timeZone) : null;
  const [from, to] = [spanFor(before), spanFor(after)];
  if (!from || !to) return { ...NO_OWN_DAYS, carry: STAY };
  const { skippedDays, extraDays } = before;
  if (from.firstDay === to.firstDay) {
    const isKept = (day: Day): boolean => day < to.lastDay;
    return { skippedDays: skippedDays.filter(isKept), extraDays: extraDays.filter(isKept), carry: STAY };
  }
  const days = workingDays({ ...from, skippedDays, extraDays }, calendar);
  const newDays = workingDays({ ...to, ...NO_OWN_DAYS }, calendar);
  return { ...NO_OWN_DAYS, carry: carryToDays(days, newDays, calendar) };
}

/** The rest of the crew stays. */
export function swapCrew(assigneeIds: readonly string[], from: string, to: string): string[] {
  return [...new Set(assigneeIds.map((id) => (id === from ? to : id)))];
}
