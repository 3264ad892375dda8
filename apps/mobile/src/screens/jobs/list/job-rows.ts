/** The Jobs list as one flat run of headings and jobs, which is what a virtualised list takes. */
import { isClosed, type Job, type JobStatus } from "@concrete/domain";

/** Work in hand comes first. */
const GROUP_ORDER = ["in_progress", "scheduled", "draft", "completed", "cancelled"] as const;

export type ListRow<J extends Job> =
  | { kind: "heading"; key: string; status: JobStatus; count: number; collapsed: boolean }
  | { kind: "job"; key: string; job: J };

function soonestFirst(a: Job, b: Job): number {
  if (a.startAt === b.startAt) return 0;
  return b.startAt === null || (a.startAt !== null && a.startAt < b.startAt) ? -1 : 1;
}

/** Closed jobs keep the server's order, so that a further page adds to the end of its group. */
export function listRows<J extends Job>(jobs: readonly J[], collapsed: readonly JobStatus[]): ListRow<J>[] {
  return GROUP_ORDER.flatMap((status): ListRow<J>[] => {
    const group = jobs.filter((job) => job.status === status);
    if (group.length === 0) return [];
    if (!isClosed(status)) group.sort(soonestFirst);
    const isCollapsed = collapsed.includes(status);
    return [
      { kind: "heading", key: status, status, count: group.length, collapsed: isCollapsed },
      ...(isCollapsed ? [] : group).map((job): ListRow<J> => ({ kind: "job", key: job.id, job })),
    ];
  });
}
