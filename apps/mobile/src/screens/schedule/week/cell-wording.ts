import { type Day, type PlannedJob, showCount, showDay, STATUS_LABELS } from "@concrete/domain";

import { jobTitle } from "../wording";
import { isOverdue, type LaidOutRow, MOST_LANES, type WeekCell } from "./week-layout";

export function jobState(job: PlannedJob, today: Day): string {
  return isOverdue(job, today) ? "Overdue" : STATUS_LABELS[job.status];
}

/** What holds for a person's day, apart from its jobs. */
export function cellStates({ jobs, leave, closedFor, rainedOut, free }: WeekCell): string[] {
  return [
    leave !== undefined && "On leave",
    closedFor !== undefined && `Closed: ${closedFor}`,
    rainedOut && closedFor === undefined && "Rained out",
    free && !rainedOut && jobs.length === 0 && "Free",
  ].filter((state) => state !== false);
}

/** What a screen reader says of a cell. */
export function cellLabel(row: LaidOutRow, cell: WeekCell, today: Day): string {
  const { day, jobs, clash, hiddenCount } = cell;
  const work =
    jobs.length > MOST_LANES
      ? [showCount(jobs.length, "job")]
      : jobs.map((job) => `${jobTitle(job)}, ${jobState(job, today)}`);
  if (hiddenCount > 0) work.push(`+${hiddenCount} without a bar`);
  const idle = row.active ? "No jobs" : "Deactivated";
  const words = [...work, ...cellStates(cell)].join("; ") || idle;
  return `${row.name}, ${showDay(day, today)}: ${words}${clash ? ". Clash" : ""}`;
}
