/** Applies the changes that name a job. */
import type { JobRow } from "@concrete/database";
import {
  type Day,
  endJobOn,
  isOpen,
  jobRef,
  moveJob,
  placeJob,
  type Placing,
  type PlanChange,
  type Replacements,
  replacementsBetween,
  type Retiming,
  schedulingProblems,
  setJobDays,
  showDay,
  STATUS_LABELS,
  swapCrew,
  toInstant,
  worksOn,
  type ZonedCalendar,
} from "@concrete/domain";

import { refuse, requireValid } from "../../common/errors.js";
import { refuseUnseenJob } from "../jobs/core/access.js";
import { toJobSummary } from "../jobs/core/mappers.js";
import { type Calendars, type JobPlan, type PlacedJob, rainedOut, retimed, unchanged } from "./job-plan.js";

type CrewChange = Extract<PlanChange, { swap: object } | { drop: string }>;
type DaysChange = Extract<PlanChange, { moveTo: Day } | { endOn: Day } | { days: Day[] }>;

/** Null for a draft without dates. */
function toPlacedJob(row: JobRow): PlacedJob | null {
  const { startAt, endAt, firstDay, lastDay, skippedDays, extraDays, assigneeIds } = row;
  if (!startAt || !endAt || !firstDay || !lastDay) return null;
  const times = { startAt: toInstant(startAt), endAt: toInstant(endAt), firstDay, lastDay };
  return toJobSummary(row, { ...times, skippedDays, extraDays, assigneeIds });
}

function refuseStatus({ number, status }: JobRow): never {
  const state = status === "draft" ? "still a draft" : STATUS_LABELS[status].toLowerCase();
  return refuse(409, `${jobRef(number)} is ${state}, so it cannot be changed on the schedule.`);
}

function placeDraft(row: JobRow, placing: Placing, calendar: ZonedCalendar): JobPlan {
  const { firstDay = row.firstDay, dayCount, assigneeIds = row.assigneeIds } = placing;
  requireValid(schedulingProblems({ startAt: firstDay, assigneeIds }), 409);
  const draft = toPlacedJob(row);
  const { carry, ...times } = placeJob(
    draft,
    { firstDay: firstDay ?? refuseStatus(row), dayCount },
    calendar,
  );
  // It was not on the schedule, so it has no earlier place among the other jobs.
  const before = toJobSummary(row, { ...times, assigneeIds });
  const plan = retimed(unchanged(before, "asked"), { carry, ...times }, calendar.timeZone);
  const replacements = replacementsBetween(row.assigneeIds, assigneeIds);
  return { ...plan, after: { ...plan.after, status: "scheduled" }, isPinned: true, replacements };
}

/** If A gave way to B and B now gives way to C, then C replaces them both. */
function withSwap(replacements: Replacements, { from, to }: { from: string; to: string }): Replacements {
  return new Map([...replacements].map(([left, by]) => [left, by === from ? to : by])).set(from, to);
}

function recrew(plan: JobPlan, change: CrewChange): JobPlan {
  const { ref, assigneeIds } = plan.after;
  const withCrew = (crew: string[]): JobPlan => ({ ...plan, after: { ...plan.after, assigneeIds: crew } });
  const leaving = "swap" in change ? change.swap.from : change.drop;
  if (!assigneeIds.includes(leaving)) refuse(409, `That person is no longer on ${ref}.`);
  if ("swap" in change) {
    const swapped = withCrew(swapCrew(assigneeIds, leaving, change.swap.to));
    return { ...swapped, replacements: withSwap(plan.replacements, change.swap) };
  }
  if (assigneeIds.length === 1) refuse(409, `${ref} would have no crew. Put someone in their place.`);
  return withCrew(assigneeIds.filter((id) => id !== leaving));
}

function chosenDays(job: PlacedJob, change: DaysChange, calendar: ZonedCalendar): Retiming {
  if ("moveTo" in change) return moveJob(job, change.moveTo, calendar);
  return "endOn" in change ? endJobOn(job, change.endOn, calendar) : setJobDays(job, change.days, calendar);
}

function loseDay(plan: JobPlan, row: JobRow, day: Day, calendars: Calendars): JobPlan {
  if (worksOn(plan.after, day, calendars.calendar)) return rainedOut(plan, day, calendars);
  const isLost = [...row.lostDays, ...plan.lostDays].includes(day);
  return refuse(
    409,
    `${plan.after.ref} ${isLost ? "has already lost" : "does not work on"} ${showDay(day)}.`,
  );
}

function applyChange(
  earlier: JobPlan | undefined,
  row: JobRow,
  change: PlanChange,
  calendars: Calendars,
): JobPlan {
  const { calendar } = calendars;
  if ("place" in change) {
    if (row.status === "draft" && !earlier) return placeDraft(row, change.place, calendar);
    refuse(409, `${jobRef(row.number)} is no longer a draft.`);
  }
  const plan = earlier ?? unchanged((isOpen(row.status) && toPlacedJob(row)) || refuseStatus(row), "asked");
  if ("swap" in change || "drop" in change) return recrew(plan, change);
  if ("loseDay" in change) return loseDay(plan, row, change.loseDay, calendars);
  return { ...retimed(plan, chosenDays(plan.after, change, calendar), calendar.timeZone), isPinned: true };
}

/** The changes apply in the order given, each to the outcome of the one before. `plans` gains or replaces each job's. */
export function applyAskedChanges(
  plans: Map<string, JobPlan>,
  rows: readonly JobRow[],
  changes: readonly PlanChange[],
  calendars: Calendars,
): void {
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  for (const change of changes) {
    const row = rowsById.get(change.jobId) ?? refuseUnseenJob();
    plans.set(row.id, { ...applyChange(plans.get(row.id), row, change, calendars), cause: "asked" });
  }
}
