/** Works out where a job's changes leave it, before anything is saved. */
import type { JobRow } from "@concrete/database";
import {
  canLoseDay,
  type Carry,
  type CrewedJob,
  type Day,
  endJobOn,
  isOpen,
  jobProblems,
  jobRef,
  loseDay,
  moveJob,
  type PlanChange,
  type PlanResult,
  type Replacements,
  type Retiming,
  showDay,
  STATUS_LABELS,
  swapCrew,
  toInstant,
  worksOn,
} from "@concrete/domain";

import { refuse, requireValid } from "../../common/errors.js";

export type PlacedJob = PlanResult["jobs"][number] & Pick<CrewedJob, "status">;

export interface JobPlan {
  row: JobRow;
  before: PlacedJob;
  after: PlacedJob;
  carry: Carry;
  replacements: Replacements;
}

function placeOf({ id, number, status, startAt, endAt, firstDay, lastDay, assigneeIds }: JobRow): PlacedJob {
  const ref = jobRef(number);
  if (!isOpen(status) || !startAt || !endAt || !firstDay || !lastDay) {
    const state = status === "draft" ? "still a draft" : STATUS_LABELS[status].toLowerCase();
    refuse(409, `${ref} is ${state}, so it cannot be changed on the schedule.`);
  }
  return {
    id,
    ref,
    status,
    startAt: toInstant(startAt),
    endAt: toInstant(endAt),
    firstDay,
    lastDay,
    assigneeIds,
  };
}

function withoutDay(job: PlacedJob, day: Day, zone: string): Retiming {
  if (!worksOn(job, day)) refuse(409, `${job.ref} does not work on ${showDay(day)}.`);
  if (!canLoseDay(job, day))
    refuse(409, `${job.ref} ends on a weekend, so it cannot be extended. Move it instead.`);
  return loseDay(job, day, zone);
}

type CrewChange = Extract<PlanChange, { swap: object } | { drop: string }>;

function recrew({ ref, assigneeIds }: PlacedJob, change: CrewChange): string[] {
  const leaving = "swap" in change ? change.swap.from : change.drop;
  if (!assigneeIds.includes(leaving)) refuse(409, `That person is no longer on ${ref}.`);
  if ("swap" in change) return swapCrew(assigneeIds, leaving, change.swap.to);
  if (assigneeIds.length === 1) refuse(409, `${ref} would have no crew. Put someone in their place.`);
  return assigneeIds.filter((id) => id !== leaving);
}

/** If A gave way to B and B now gives way to C, then C replaces them both. */
function withSwap(replacements: Replacements, { from, to }: { from: string; to: string }): Replacements {
  return new Map([...replacements].map(([left, by]) => [left, by === from ? to : by])).set(from, to);
}

function retime(job: PlacedJob, change: Exclude<PlanChange, CrewChange>, zone: string): Retiming {
  if ("moveTo" in change) return moveJob(job, change.moveTo, zone);
  return "endOn" in change ? endJobOn(job, change.endOn, zone) : withoutDay(job, change.loseDay, zone);
}

/** The changes apply in the order given, each to the outcome of the one before. */
export function planJob(row: JobRow, changes: readonly PlanChange[], zone: string): JobPlan {
  const before = placeOf(row);
  const carries: Carry[] = [];
  let replacements: Replacements = new Map();
  let after = before;
  for (const change of changes) {
    if ("swap" in change || "drop" in change) {
      after = { ...after, assigneeIds: recrew(after, change) };
      if ("swap" in change) replacements = withSwap(replacements, change.swap);
    } else {
      const { carry, ...times } = retime(after, change, zone);
      requireValid(
        jobProblems(times, zone).map(({ field, message }) => ({
          field,
          message: `${before.ref}: ${message}`,
        })),
      );
      after = { ...after, ...times };
      carries.push(carry);
    }
  }
  const carry: Carry = (when, item) => carries.reduce((time, step) => step(time, item), toInstant(when));
  return { row, before, after, carry, replacements };
}
