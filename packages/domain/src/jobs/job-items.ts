/** The kinds of item that a job has. The server's routes and the app's Outbox both work from this table. */
import type { JobSheet, TaskFields } from "../records.js";

export const JOB_ITEM_KINDS = {
  task: { list: "tasks", managerOnly: false, isEvidence: false },
  measurement: { list: "measurements", managerOnly: false, isEvidence: true },
  photo: { list: "photos", managerOnly: false, isEvidence: true },
  material: { list: "materials", managerOnly: true, isEvidence: false },
} as const satisfies Record<
  string,
  {
    /** Its field in a job sheet, and its path: /jobs/:jobId/LIST. */
    list: keyof JobSheet;
    /** Crew may read it, but not change it. */
    managerOnly: boolean;
    /** A new one that was saved in time is accepted after the job has closed. */
    isEvidence: boolean;
  }
>;

export type JobItemKind = keyof typeof JOB_ITEM_KINDS;
export type JobItemList = (typeof JOB_ITEM_KINDS)[JobItemKind]["list"];
export type JobItemOf<Kind extends JobItemKind> = JobSheet[(typeof JOB_ITEM_KINDS)[Kind]["list"]][number];

export const JOB_ITEM_LISTS: JobItemList[] = Object.values(JOB_ITEM_KINDS).map(({ list }) => list);

/** Who has a task still to do: each person once, in id order. */
export function undoneTaskAssignees(tasks: readonly Pick<TaskFields, "assigneeId" | "done">[]): string[] {
  return [...new Set(tasks.filter((task) => !task.done).map((task) => task.assigneeId))].sort();
}
