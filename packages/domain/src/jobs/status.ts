/** What may happen to a job next, and what stands in the way. */
import { missingStages } from "../quality/qa.js";
import type { Problem } from "../records.js";
import {
  CLOSED_STATUSES,
  isOneOf,
  type JobStatus,
  LIVE_STATUSES,
  OPEN_STATUSES,
  type PhotoStage,
  type Role,
  SIGN_OFF_STAGES,
  STATUS_LABELS,
} from "../vocabulary.js";

export type JobCommand = "schedule" | "start" | "sign-off" | "cancel";

export const JOB_COMMANDS: Record<
  JobCommand,
  { from: readonly JobStatus[]; to: JobStatus; managerOnly: boolean; done: string }
> = {
  schedule: { from: ["draft"], to: "scheduled", managerOnly: true, done: "scheduled" },
  start: { from: ["scheduled"], to: "in_progress", managerOnly: false, done: "started" },
  "sign-off": { from: ["in_progress"], to: "completed", managerOnly: false, done: "signed off" },
  cancel: { from: ["draft", ...OPEN_STATUSES], to: "cancelled", managerOnly: true, done: "cancelled" },
};

export function isOpen(status: JobStatus): boolean {
  return isOneOf(OPEN_STATUSES, status);
}

export function isLive(status: JobStatus): boolean {
  return isOneOf(LIVE_STATUSES, status);
}

/** Closed jobs are read-only, except for a manager's notes. */
export function isClosed(status: JobStatus): boolean {
  return isOneOf(CLOSED_STATUSES, status);
}

/** Why a job with this status cannot take the command, or null if it can. */
export function commandRefusal(command: JobCommand, status: JobStatus): string | null {
  const { from, done } = JOB_COMMANDS[command];
  if (from.includes(status)) return null;
  if (command === "sign-off" && status === "scheduled") return "Start this job before you sign it off.";
  const state = status === "draft" ? "a draft" : STATUS_LABELS[status].toLowerCase();
  return `This job is ${state}, so it cannot be ${done}.`;
}

/** The step that takes the job forward, if this role may take it. */
export function nextCommand(status: JobStatus, role: Role): Exclude<JobCommand, "cancel"> | null {
  const command = (["schedule", "start", "sign-off"] as const).find((name) =>
    JOB_COMMANDS[name].from.includes(status),
  );
  return command && (role === "manager" || !JOB_COMMANDS[command].managerOnly) ? command : null;
}

/** What a job lacks to be on the schedule. It applies to edits of open jobs too. */
export function schedulingProblems(job: { startAt: unknown; assigneeIds: readonly string[] }): Problem[] {
  const problems: Problem[] = [];
  if (!job.startAt)
    problems.push({ field: "startAt", message: "A start date is needed to schedule this job." });
  if (job.assigneeIds.length === 0) {
    problems.push({ field: "assigneeIds", message: "A crew member is needed to schedule this job." });
  }
  return problems;
}

export function signOffProblems(job: {
  tasks: readonly { title: string; done: boolean }[];
  photos: readonly { stage: PhotoStage }[];
}): Problem[] {
  const present = job.photos.map((photo) => photo.stage);
  return [
    ...job.tasks
      .filter((task) => !task.done)
      .map((task) => ({ field: "tasks", message: `Task not done: ${task.title}` })),
    ...missingStages(SIGN_OFF_STAGES, present).map((stage) => ({
      field: "photos",
      message: `A ${stage} photo is needed.`,
    })),
  ];
}
