/** What the owner is shown of a plan: each job's new days, the clashes left, and what else to know before saving. */
import type { JobRow } from "@concrete/database";
import {
  type ChangedJob,
  clashOf,
  crewOnLeave,
  type Day,
  findClashes,
  type LeaveFields,
  LIMITS,
  type PlanResult,
  type PlanWarning,
  workingDays,
} from "@concrete/domain";

import type { Calendars, JobPlan, PlacedJob } from "./job-plan.js";
import { rangeOfJobs, type SchedulePlan } from "./schedule-plan.js";

type OldDays = Pick<JobRow, "firstDay" | "lastDay" | "skippedDays" | "extraDays">;

export function toChangedJob({ after, cause }: JobPlan, old: OldDays, calendars: Calendars): ChangedJob {
  const { id, ref, status, jobType, client, clientRef, address, place } = after;
  const { startAt, endAt, firstDay, lastDay, skippedDays, extraDays, assigneeIds } = after;
  const span = old.firstDay && old.lastDay ? { firstDay: old.firstDay, lastDay: old.lastDay } : null;
  const oldOwnDays = { skippedDays: old.skippedDays, extraDays: old.extraDays };
  return {
    ...{ id, ref, status, jobType, client, clientRef, address, place, cause },
    ...{ startAt, endAt, firstDay, lastDay, skippedDays, extraDays, assigneeIds },
    dayCount: workingDays(after, calendars.calendar).length,
    was: span && {
      ...span,
      dayCount: workingDays({ ...span, ...oldOwnDays }, calendars.calendarBefore).length,
    },
  };
}

/** The clashes that the changed jobs would have, with each other and with the rest of the schedule, up to the limit. */
export function clashesAfter({ changed, nearby }: SchedulePlan, calendars: Calendars): PlanResult["clashes"] {
  const moved = [...changed.values()].map(({ after }) => after);
  const range = rangeOfJobs(moved);
  if (!range) return [];
  const asItWas = (job: PlacedJob): PlacedJob => changed.get(job.id)?.before ?? job;
  const all = [...moved, ...nearby.filter(({ id }) => !changed.has(id))];
  const clashes: PlanResult["clashes"] = [];
  for (const { jobs, userIds, days } of findClashes(all, calendars.calendar, range, ({ id }) =>
    changed.has(id),
  )) {
    if (clashes.length === LIMITS.listedClashes) break;
    const [a, b] = jobs;
    const known = clashOf(asItWas(a), asItWas(b), calendars.calendarBefore)?.userIds ?? [];
    clashes.push({
      jobs: [
        { id: a.id, ref: a.ref },
        { id: b.id, ref: b.ref },
      ],
      userIds,
      days,
      isNew: userIds.some((id) => !known.includes(id)),
    });
  }
  return clashes;
}

/** A job that keeps a start in the past, and ends today or later, is only being extended. */
function isSentToPast({ before, after, isPinned }: JobPlan, today: Day): boolean {
  const hasNewStart = before.status === "draft" || after.firstDay !== before.firstDay;
  return isPinned && (hasNewStart ? after.firstDay : after.lastDay) < today;
}

export function warningsFor(
  plan: JobPlan,
  { activeIds, leave }: { activeIds: ReadonlySet<string>; leave: readonly LeaveFields[] },
  { calendar, today }: Calendars,
): PlanWarning[] {
  const job = plan.after;
  const about = { jobId: job.id, ref: job.ref };
  const warnings: PlanWarning[] = [];
  if (isSentToPast(plan, today)) {
    const days = workingDays(job, calendar).filter((day) => day < today);
    warnings.push({ kind: "past", ...about, userIds: [], days });
  }
  for (const { userId, days } of crewOnLeave(job, leave, calendar, { from: today, to: job.lastDay })) {
    if (activeIds.has(userId)) warnings.push({ kind: "away", ...about, userIds: [userId], days });
  }
  if (!job.assigneeIds.some((id) => activeIds.has(id))) {
    warnings.push({ kind: "no_crew", ...about, userIds: job.assigneeIds, days: [] });
  }
  return warnings;
}
