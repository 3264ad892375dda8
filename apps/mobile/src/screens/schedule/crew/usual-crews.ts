import type { WeekView } from "@concrete/domain";

const MOST_CREWS = 4;

/** The groups of active people who work together most in a week, each as its sorted ids. */
export function usualCrews({ jobs, rows }: WeekView): string[][] {
  const activeIds = new Set(rows.filter(({ active }) => active).map(({ userId }) => userId));
  const crews = new Map<string, { ids: string[]; days: number }>();
  for (const { assigneeIds, workingDays } of jobs) {
    const ids = assigneeIds.filter((id) => activeIds.has(id)).sort();
    const key = ids.join();
    if (ids.length > 1) crews.set(key, { ids, days: (crews.get(key)?.days ?? 0) + workingDays.length });
  }
  return [...crews.values()]
    .sort((a, b) => b.days - a.days)
    .slice(0, MOST_CREWS)
    .map(({ ids }) => ids);
}
