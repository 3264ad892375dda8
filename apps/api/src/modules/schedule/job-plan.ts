/** Works out where a job's changes leave it, before anything is saved. */
import type { JobRow } from "@concrete/database";
import {
  canLoseDay,
  type CrewedJob,
  type Day,
  endJobOn,
  type Instant,
  isOpen,
  jobProblems,
  jobRef,
  loseDay,
  moveJob,
  type PlanChange,
  type PlanResult,
  type Retiming,
  showDay,
  STATUS_LABELS,
  swapCrew,
  toInstant,
  type When,
  worksOn,
} from "@concrete/domain";

import { refuse, requireValid } from "../../common/errors.js";

export type PlacedJob = PlanResult["jobs"][number] & Pick<CrewedJob, "status">;

export interface JobPlan {
  row: JobRow;
  before: PlacedJob;
  after: PlacedJob;
  /** Where a delivery or a due date goes. */
  carry: (when: When) => Instant;
  swaps: { from: string; to: string }[];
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

function retime(job: PlacedJob, change: Exclude<PlanChange, { swap: object }>, zone: string): Retiming {
  if ("moveTo" in change) return moveJob(job, change.moveTo, zone);
  return "endOn" in change ? endJobOn(job, change.endOn, zone) : withoutDay(job, change.loseDay, zone);
}

/** The changes apply in the order given, each to the outcome of the one before. */
export function planJob(row: JobRow, changes: readonly PlanChange[], zone: string): JobPlan {
  const before = placeOf(row);
  const swaps: JobPlan["swaps"] = [];
  const carries: JobPlan["carry"][] = [];
  let after = before;
  for (const change of changes) {
    if ("swap" in change) {
      const { from, to } = change.swap;
      if (!after.assigneeIds.includes(from)) refuse(409, `That person is no longer on ${after.ref}.`);
      after = { ...after, assigneeIds: swapCrew(after.assigneeIds, from, to) };
      swaps.push(change.swap);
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
  const carry = (when: When): Instant => carries.reduce((time, step) => step(time), toInstant(when));
  return { row, before, after, carry, swaps };
}
