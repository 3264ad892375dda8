import type { WeekRow } from "@concrete/domain";

function sharedCount(a: WeekRow, b: WeekRow): number {
  return a.jobIds.filter((id) => b.jobIds.includes(id)).length;
}

/** Who shares most jobs with the latest of `placed` who shares any. */
function closestMate(placed: readonly WeekRow[], waiting: readonly WeekRow[]): WeekRow | undefined {
  for (const row of [...placed].reverse()) {
    const counts = waiting.map((other) => sharedCount(row, other));
    const most = Math.max(0, ...counts);
    if (most > 0) return waiting[counts.indexOf(most)];
  }
  return undefined;
}

/** Puts people who share jobs side by side, and managers with no job last. The rest keep their order. */
export function crewsTogether(rows: readonly WeekRow[]): WeekRow[] {
  const isInOffice = (row: WeekRow): boolean => row.role === "manager" && row.jobIds.length === 0;
  const waiting = rows.filter((row) => !isInOffice(row));
  const ordered: WeekRow[] = [];
  while (waiting.length > 0) {
    const crew: WeekRow[] = [];
    for (let next = waiting[0]; next; next = closestMate(crew, waiting))
      crew.push(...waiting.splice(waiting.indexOf(next), 1));
    ordered.push(...crew);
  }
  return [...ordered, ...rows.filter(isInOffice)];
}
