/** Works out every job that a request changes: those that lose days, those that it names, and those that are pushed. */
import type { JobRow, Queryable } from "@concrete/database";
import {
  coveringRange,
  type DayRange,
  LIMITS,
  OPEN_STATUSES,
  type PlanRequest,
  pushLater,
  worksOn,
} from "@concrete/domain";

import { applyAskedChanges } from "./asked-changes.js";
import { requireFewJobs } from "./dto/plan.dto.js";
import {
  type Calendars,
  closedOut,
  type JobPlan,
  type PlacedJob,
  rainedOut,
  retimed,
  unchanged,
} from "./job-plan.js";
import { onSchedule, readPlannedJobs } from "./planned-jobs.js";

export interface SchedulePlan {
  /** By job id. */
  changed: Map<string, JobPlan>;
  /** The unticked jobs that would have changed. */
  stayed: Map<string, JobPlan>;
  /** Open jobs as they were: at least all that a changed one could meet. */
  nearby: PlacedJob[];
}

export function rangeOfJobs(jobs: readonly PlacedJob[]): DayRange | null {
  return coveringRange(jobs.map(({ firstDay, lastDay }) => ({ from: firstDay, to: lastDay })));
}

/** Null for a job that works none of the days. */
function withoutLostDays(job: PlacedJob, request: PlanRequest, calendars: Calendars): JobPlan | null {
  const { rainedOut: wetDay, close = [] } = request;
  const whole = unchanged(job, "lost_day");
  const closed = closedOut(whole, close, calendars);
  const plan = closed ?? whole;
  return wetDay && worksOn(plan.after, wetDay, calendars.calendar)
    ? rainedOut(plan, wetDay, calendars)
    : closed;
}

function pushLaterJobs(
  { changed, stayed, nearby }: SchedulePlan,
  request: PlanRequest,
  calendars: Calendars,
): void {
  const { calendar, calendarBefore } = calendars;
  const isWet = [...changed.values()].some(({ lostDays }) => lostDays.length > 0);
  const reason = isWet ? "Pushed back after rain." : "Pushed back to make room for another job.";
  const untouched = nearby.filter(({ id }) => !changed.has(id)).map((job) => unchanged(job, "pushed"));
  const candidates = [...changed.values(), ...untouched].map((plan) => {
    const { before, after, isPinned } = plan;
    return { before, after, mustStay: isPinned || request.leaveJobIds?.includes(before.id) === true, plan };
  });
  for (const [{ plan }, move] of pushLater(candidates, calendar, calendarBefore)) {
    const { id } = plan.before;
    if (move)
      changed.set(id, retimed(plan, move, calendar.timeZone, plan.cause === "pushed" ? reason : undefined));
    else if (!changed.has(id) && !stayed.has(id)) stayed.set(id, plan);
    requireFewJobs(changed.size);
  }
}

export async function planSchedule(
  { db, companyId }: { db: Queryable; companyId: string },
  request: PlanRequest,
  askedRows: readonly JobRow[],
  calendars: Calendars,
): Promise<SchedulePlan> {
  const { changes = [], close = [], rainedOut: wetDay, leaveJobIds = [] } = request;
  const readOpenJobs = async (range: DayRange | null): Promise<PlacedJob[]> =>
    range ? readPlannedJobs(db, onSchedule(companyId, OPEN_STATUSES, range)) : [];
  const [changed, stayed] = [new Map<string, JobPlan>(), new Map<string, JobPlan>()];

  for (const job of await readOpenJobs(
    coveringRange(wetDay ? [...close, { from: wetDay, to: wetDay }] : close),
  )) {
    const plan = withoutLostDays(job, request, calendars);
    if (plan && leaveJobIds.includes(job.id)) stayed.set(job.id, unchanged(job, "lost_day"));
    else if (plan) changed.set(job.id, plan);
    requireFewJobs(changed.size);
  }
  applyAskedChanges(changed, askedRows, changes, calendars);
  requireFewJobs(changed.size);

  const range = rangeOfJobs([...changed.values()].map(({ after }) => after));
  const nearby = await readOpenJobs(
    range && request.pushLater ? { from: range.from, to: LIMITS.lastDay } : range,
  );
  const plan = { changed, stayed, nearby };
  if (request.pushLater) pushLaterJobs(plan, request, calendars);
  return plan;
}
