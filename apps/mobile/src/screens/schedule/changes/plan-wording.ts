/** The sentences of a preview, and of the confirmation after it. */
import {
  type Day,
  type PlanResult,
  type PlanWarning,
  showCount,
  showDay,
  showDays,
  suppliersToRing,
} from "@concrete/domain";

import { listOf, type NameOf, whoIs } from "../wording";

const MOST_LINES = 8;

function cut(lines: string[], count: number): string[] {
  return count > lines.length ? [...lines, `And ${count - lines.length} more.`] : lines;
}

export function pastLine({ ref, days }: PlanWarning, today: Day): string {
  return `${ref} is planned for ${showDays(days, today)}, which has passed.`;
}

export function warningLines(warnings: readonly PlanWarning[], today: Day, nameOf: NameOf): string[] {
  const lines = warnings.slice(0, MOST_LINES).map((warning) => {
    const { kind, ref, userIds, days } = warning;
    if (kind === "past") return pastLine(warning, today);
    if (kind === "no_crew") return `Everyone on ${ref} has been deactivated.`;
    return `${whoIs(userIds.map(nameOf))} on leave during ${ref}: ${showDays(days, today)}.`;
  });
  return cut(lines, warnings.length);
}

export function clashLines(clashes: PlanResult["clashes"], today: Day, nameOf: NameOf): string[] {
  const newFirst = [...clashes].sort((a, b) => Number(b.isNew) - Number(a.isNew));
  const lines = newFirst.slice(0, MOST_LINES).map(({ userIds, jobs, days, isNew }) => {
    const when = listOf(
      days.map((day) => showDay(day, today)),
      2,
    );
    return `${listOf(userIds.map(nameOf))}: ${jobs[0].ref} and ${jobs[1].ref}, ${when}${isNew ? "" : " (not new)"}`;
  });
  return cut(lines, clashes.length);
}

/** "No clashes", "No new clashes" or "2 new clashes". */
export function clashVerdict(clashes: PlanResult["clashes"]): { words: string; isBad: boolean } {
  const newCount = clashes.filter(({ isNew }) => isNew).length;
  if (newCount > 0) return { words: showCount(newCount, "new clash", "new clashes"), isBad: true };
  return { words: clashes.length > 0 ? "No new clashes" : "No clashes", isBad: false };
}

/** "2 later jobs pushed.", "5 people told." and whom to ring, where they apply. */
export function followUps({ jobs, alertedUserIds, deliveries }: PlanResult): string[] {
  const pushed = jobs.filter(({ cause }) => cause === "pushed").length;
  const told = alertedUserIds.length;
  const moved = deliveries.filter(({ moves }) => moves).length;
  return [
    pushed > 0 && `${showCount(pushed, "later job")} pushed.`,
    told > 0 && `${showCount(told, "person", "people")} told.`,
    moved > 0 &&
      `Ring ${listOf(suppliersToRing(deliveries))} about ${showCount(moved, "delivery", "deliveries")}.`,
  ].filter((sentence) => sentence !== false);
}
