/** Where a job's changes leave it, before anything is saved. Each step returns a new plan. */
import {
  type Carry,
  type ChangedJob,
  type ClosedDaysFields,
  type Day,
  isWithin,
  jobProblems,
  keepWorkingDays,
  loseDays,
  type Replacements,
  type Retiming,
  showDay,
  showDays,
  STAY,
  type WorkCalendar,
  workingDays,
  type ZonedCalendar,
} from "@concrete/domain";

import { requireValid } from "../../common/errors.js";

export type PlacedJob = Omit<ChangedJob, "cause" | "dayCount" | "was">;

/** The calendar as the changes leave it, and as it was. */
export interface Calendars {
  calendar: ZonedCalendar;
  calendarBefore: WorkCalendar;
  today: Day;
}

export interface JobPlan {
  before: PlacedJob;
  after: PlacedJob;
  cause: ChangedJob["cause"];
  /** The owner chose its days, so nothing pushes it. */
  isPinned: boolean;
  carry: Carry;
  replacements: Replacements;
  /** The days that it loses to rain. */
  lostDays: Day[];
  /** Sentences that tell the crew why. */
  reasons: string[];
}

export function unchanged(job: PlacedJob, cause: JobPlan["cause"]): JobPlan {
  const nothing = { isPinned: false, carry: STAY, replacements: new Map(), lostDays: [], reasons: [] };
  return { before: job, after: job, cause, ...nothing };
}

export function retimed(
  plan: JobPlan,
  { carry, ...times }: Retiming,
  zone: string,
  reason?: string,
): JobPlan {
  const problems = jobProblems(times, zone);
  requireValid(problems.map(({ field, message }) => ({ field, message: `${plan.after.ref}: ${message}` })));
  return {
    ...plan,
    after: { ...plan.after, ...times },
    carry: (when, item) => carry(plan.carry(when, item), item),
    reasons: reason ? [...plan.reasons, reason] : plan.reasons,
  };
}

export function rainedOut(plan: JobPlan, day: Day, { calendar, today }: Calendars): JobPlan {
  const reason = `Rained out: no work on ${showDay(day, today)}.`;
  const later = retimed(plan, loseDays(plan.after, [day], calendar), calendar.timeZone, reason);
  return { ...later, lostDays: [...plan.lostDays, day] };
}

/** The job loses those of its working days that these closures take. Null if there are none. */
export function closedOut(
  plan: JobPlan,
  closedDays: readonly ClosedDaysFields[],
  calendars: Calendars,
): JobPlan | null {
  const { calendar, calendarBefore, today } = calendars;
  const lost = workingDays(plan.after, calendarBefore).filter((day) =>
    closedDays.some((closed) => isWithin(day, closed)),
  );
  if (lost.length === 0) return null;
  const names = closedDays
    .filter((closed) => lost.some((day) => isWithin(day, closed)))
    .map(({ name }) => name);
  const whole = { ...plan.after, ...keepWorkingDays(plan.after, calendarBefore, calendar) };
  const reason = `${[...new Set(names)].join(", ")}: no work on ${showDays(lost, today)}.`;
  return retimed(plan, loseDays(whole, lost, calendar), calendar.timeZone, reason);
}
