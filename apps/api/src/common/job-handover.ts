import { tasks } from "@concrete/database";
import { listItems, saveChanges } from "./job-rows.js";
import type { JobWrite } from "./job-writes.js";

/** Whoever replaces someone on a job takes over their undone tasks. */
export async function handOverTasks(write: JobWrite, jobId: string, from: string, to: string): Promise<void> {
  for (const task of await listItems(write.tx, tasks, jobId)) {
    if (!task.done && task.assigneeId === from) await saveChanges(write, tasks, task, { assigneeId: to });
  }
}
