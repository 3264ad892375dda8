/** Pushes later jobs out of the way of changed ones, so that each person's jobs keep their order. */
import { addBusinessDays, type WorkCalendar, type ZonedCalendar } from "./calendar.js";
import { clashOf, type CrewedJob, overlapDays, type Slot, slotOf } from "./clashes.js";
import { listAt } from "../lists.js";
import { moveJob, type Retiming } from "./moving.js";
import { epochMs, instantAt, wallTime } from "../time/zone.js";

export interface PushCandidate {
  before: CrewedJob;
  /** After the changes. It is `before` itself for a job that they did not touch. */
  after: CrewedJob;
  /** The owner chose its days, or unticked it. */
  mustStay: boolean;
}

/** A changed or pushed job, and the earlier of its old and new starts. */
interface Mover {
  before: CrewedJob;
  slot: Slot<CrewedJob>;
  since: number;
}

function firstClearMove(job: CrewedJob, isInTheWay: InTheWay, calendar: ZonedCalendar): Retiming {
  const { clockMs } = wallTime(job.startAt, calendar.timeZone);
  for (let day = job.firstDay; ;) {
    day = addBusinessDays(day, 1, calendar);
    // Most days fail on the job's first moment, which is far cheaper to try than the whole job.
    const start = epochMs(instantAt(day, clockMs, calendar.timeZone));
    if (isInTheWay({ job, start, end: start + 1, days: new Set([day]) })) continue;
    const move = moveJob(job, day, calendar);
    if (!isInTheWay(slotOf({ ...job, ...move }, calendar))) return move;
  }
}

type InTheWay = (slot: Slot<CrewedJob>) => boolean;

/**
 * Takes the scheduled jobs by their old start. One that now clashes with a changed or pushed job that started no later
 * than it did, and that it did not clash with before, moves by the fewest business days that clear every such clash.
 * Each such job is given with its move, or with null if it must stay.
 */
export function* pushLater<Candidate extends PushCandidate>(
  openJobs: readonly Candidate[],
  calendar: ZonedCalendar,
  calendarBefore: WorkCalendar = calendar,
): Generator<[Candidate, Retiming | null]> {
  const movers = new Map<PushCandidate, Mover>();
  const moversOf = new Map<string, Mover[]>();
  const markMoved = (candidate: PushCandidate, job: CrewedJob): void => {
    const { before } = candidate;
    const slot = slotOf(job, calendar);
    const mover = { before, slot, since: Math.min(epochMs(before.startAt), slot.start) };
    const known = movers.get(candidate);
    if (known) {
      Object.assign(known, mover);
    } else {
      movers.set(candidate, mover);
      for (const userId of job.assigneeIds) listAt(moversOf, userId).push(mover);
    }
  };
  for (const job of openJobs) if (job.after !== job.before) markMoved(job, job.after);

  const scheduled = openJobs
    .filter(({ after }) => after.status === "scheduled")
    .map((candidate) => ({ candidate, oldStart: epochMs(candidate.before.startAt) }))
    .sort((a, b) => a.oldStart - b.oldStart);
  for (const { candidate, oldStart } of scheduled) {
    const { before, after } = candidate;
    const start = epochMs(after.startAt);
    const own = movers.get(candidate);
    const mayBeInTheWay = (other: Mover): boolean =>
      other !== own && other.since <= oldStart && other.slot.end > start;
    const earlier = [
      ...new Set(after.assigneeIds.flatMap((id) => listAt(moversOf, id).filter(mayBeInTheWay))),
    ];
    const isInTheWay: InTheWay = (slot) =>
      earlier.some(
        (mover) => overlapDays(slot, mover.slot).length > 0 && !clashOf(before, mover.before, calendarBefore),
      );
    if (earlier.length === 0 || !isInTheWay(slotOf(after, calendar))) continue;
    const move = candidate.mustStay ? null : firstClearMove(after, isInTheWay, calendar);
    if (move) markMoved(candidate, { ...after, ...move });
    yield [candidate, move];
  }
}
