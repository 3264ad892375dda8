/**
 * Keeps a device's list of open jobs whole while sending only the parts that differ. The server holds
 * no cursor, so a late commit or a job that left the list cannot be missed.
 */
import type { Job } from "./records.js";

export const OPEN_JOB_PARTS = 16;

/** GET /jobs/open?held=TAG.TAG… */
export interface OpenJobsUpdate {
  /** One for each part. It changes when anything in that part does. */
  tags: string[];
  /** Every job of the parts whose tag is not the one held, newest first. */
  items: Job[];
}

/** The last hex digit, which is random in every kind of UUID. */
export function openJobPart(job: Pick<Job, "id">): number {
  return Number.parseInt(job.id.slice(-1), OPEN_JOB_PARTS);
}

/** `held` is the whole list whose tags were sent. Answers with the whole list now, newest first. */
export function applyOpenJobsUpdate(
  held: OpenJobsUpdate | null,
  { tags, items }: OpenJobsUpdate,
): OpenJobsUpdate {
  const kept = held?.items.filter((job) => held.tags[openJobPart(job)] === tags[openJobPart(job)]) ?? [];
  const numberOf = (job: Job): number => Number(job.ref.replace(/\D/g, ""));
  return { tags, items: [...kept, ...items].sort((a, b) => numberOf(b) - numberOf(a)) };
}
