/**
 * Keeps a device's list of open jobs whole while sending only the parts that differ. The server holds
 * no cursor, so a late commit or a job that left the list cannot be missed.
 */
import type { Job } from "./records.js";

export const JOB_BUCKETS = 16;

/** GET /jobs/open?held=TAG.TAG… */
export interface UnclosedJobsUpdate {
  /** One for each part. It changes when anything in that part does. */
  tags: string[];
  /** Every job of the parts whose tag is not the one held, newest first. */
  items: Job[];
}

/** The last hex digit, which is random in every kind of UUID. */
export function jobBucket(job: Pick<Job, "id">): number {
  return Number.parseInt(job.id.slice(-1), JOB_BUCKETS);
}

/** `held` is the whole list whose tags were sent. Answers with the whole list now, newest first. */
export function applyUnclosedJobsUpdate(
  held: UnclosedJobsUpdate | null,
  { tags, items }: UnclosedJobsUpdate,
): UnclosedJobsUpdate {
  const kept = held?.items.filter((job) => held.tags[jobBucket(job)] === tags[jobBucket(job)]) ?? [];
  const numberOf = (job: Job): number => Number(job.ref.replace(/\D/g, ""));
  return { tags, items: [...kept, ...items].sort((a, b) => numberOf(b) - numberOf(a)) };
}
