/** Turns the server's attention items into the words and the fix of each line. */
import {
  ATTENTION_KINDS,
  type AttentionItem,
  type AttentionKind,
  type AwaitedDelivery,
  capitalise,
  type Day,
  dayOf,
  type PlannedJob,
  showCount,
  showDay,
  showDays,
  showDayRange,
  showM3,
} from "@concrete/domain";

import { showConcerns } from "../../review/review-state";
import type { JobAction } from "../useJobActions";
import { dotted, jobTitle, listOf, type NameOf, nearDay, whoIs } from "../wording";

export type Fix = Exclude<JobAction, "open" | "choose" | "days">;

export interface AttentionEntry {
  kind: AttentionKind;
  job: PlannedJob;
  title: string;
  detail: string;
  fix?: Fix;
  /** Another way to settle it. */
  otherFix?: Fix;
  /** The person whom Change crew offers to replace. */
  personId?: string;
  /** Those whom the job can go ahead without. */
  absentIds?: string[];
  /** The delivery to move, which is then the fix. */
  delivery?: AwaitedDelivery;
}

const NO_BREAK_SPACE = "\u00a0";

const COUNTED: Record<AttentionKind, [one: string, many: string]> = {
  overdue: ["overdue", "overdue"],
  not_started: ["not started", "not started"],
  clash: ["clash", "clashes"],
  concrete_short: ["needs concrete", "need concrete"],
  unmeasured: ["unmeasured", "unmeasured"],
  no_crew: ["without crew", "without crew"],
  short_crew: ["short of crew", "short of crew"],
  delivery_astray: ["wrong-day delivery", "wrong-day deliveries"],
  to_review: ["to review", "to review"],
};

function timing(job: PlannedJob, today: Day): string {
  if (job.status === "in_progress") return "under way now";
  return `${job.firstDay < today ? "was due to start" : "starts"} ${nearDay(job.firstDay, today)}`;
}

function troubleOf(
  { kind, job, clash, absentIds = [], away = [], delivery, concerns, signedDay }: AttentionItem,
  today: Day,
  nameOf: NameOf,
  zone: string,
): Omit<AttentionEntry, "kind" | "job" | "title"> {
  const newDays = job.status === "in_progress" ? "newEnd" : "move";
  switch (kind) {
    case "overdue":
      return {
        detail: `Was due to end ${showDay(job.lastDay, today)}`,
        fix: newDays,
      };
    case "not_started":
      return { detail: `Was due to start ${showDay(job.firstDay, today)}`, fix: "move" };
    case "clash":
      return {
        detail: clash
          ? `${whoIs(clash.userIds.map(nameOf))} also on ${clash.otherRef}, ${nearDay(clash.day, today)}`
          : "Its crew is on another job at the same time",
        fix: "move",
        otherFix: "changeCrew",
        personId: clash?.userIds[0],
      };
    case "concrete_short":
      return { detail: `${showM3(job.toOrderM3)} short, ${timing(job, today)}`, fix: "order" };
    case "unmeasured":
      return { detail: capitalise(timing(job, today)), fix: "measure" };
    case "no_crew":
      return { detail: `Nobody on it is active, ${timing(job, today)}`, fix: "changeCrew" };
    case "short_crew": {
      const gone = absentIds.filter((id) => away.every(({ userId }) => userId !== id));
      const reasons = [
        ...away.map(({ userId, days }) => `${nameOf(userId)} is on leave ${showDays(days, today)}`),
        ...(gone.length > 0 ? [`${listOf(gone.map(nameOf))} will not be there`] : []),
      ];
      const isAnyoneLeft = job.assigneeIds.some((id) => !absentIds.includes(id));
      return {
        detail: [...reasons, capitalise(timing(job, today))].join(". "),
        fix: "changeCrew",
        personId: absentIds[0],
        ...(isAnyoneLeft ? { absentIds } : { otherFix: newDays }),
      };
    }
    case "delivery_astray": {
      const comes = delivery ? nearDay(dayOf(delivery.deliveryAt, zone), today) : "on another day";
      const detail = `Concrete comes ${comes}, but the job works ${showDayRange(job.firstDay, job.lastDay, today)}`;
      // An overdue job has no day left to move a delivery to.
      return job.lastDay < today ? { detail, fix: newDays } : { detail, delivery };
    }
    case "to_review":
      return {
        detail: dotted(
          concerns && showConcerns(concerns),
          signedDay && `signed off ${nearDay(signedDay, today)}`,
        ),
        fix: "review",
      };
  }
}

/**
 * The server lists a clash under both jobs, but one fix settles it. Of two jobs that name each other, the
 * entry stays with the one that is easier to hand over: not yet started, or else starting later.
 */
export function withoutMirroredClashes(items: readonly AttentionItem[]): AttentionItem[] {
  const clashing = new Map(items.filter((item) => item.clash).map((item) => [item.jobId, item]));
  const ease = ({ job }: AttentionItem): string =>
    `${Number(job.status === "scheduled")} ${job.startAt} ${job.ref}`;
  return items.filter((item) => {
    const other = item.clash && clashing.get(item.clash.otherJobId);
    return !other || other.clash?.otherJobId !== item.jobId || ease(item) > ease(other);
  });
}

export function attentionEntry(
  item: AttentionItem,
  today: Day,
  nameOf: NameOf,
  zone: string,
): AttentionEntry {
  return {
    kind: item.kind,
    job: item.job,
    title: jobTitle(item.job),
    ...troubleOf(item, today, nameOf, zone),
  };
}

/** "2 overdue · 1 clash · 3 need concrete" */
export function attentionSummary(items: readonly AttentionItem[]): string {
  return dotted(
    ...ATTENTION_KINDS.map((kind) => {
      const count = items.filter((item) => item.kind === kind).length;
      return count > 0 && showCount(count, ...COUNTED[kind]).replaceAll(" ", NO_BREAK_SPACE);
    }),
  );
}
