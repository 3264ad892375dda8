/**
 * Keeps a device's list of drafts and open jobs whole while sending only the buckets that differ. The server has
 * no cursor, so a late commit or a job that left the list cannot be missed.
 */
import type { Job } from "../records.js";
import { jobNumber } from "./job-ref.js";

export const JOB_BUCKETS = 16;

/** GET /jobs/open?held=TAG.TAG… */
export interface UnclosedJobsUpdate {
  /** One for each bucket. It changes when anything in that bucket does. */
  tags: string[];
  /** Every job of the buckets whose tag differs from the one sent, newest first. */
  items: Job[];
}

/** The last hex digit, which is random in every kind of UUID. */
export function jobBucket(job: Pick<Job, "id">): number {
  return Number.parseInt(job.id.slice(-1), JOB_BUCKETS);
}

/** `cached` is the whole list whose tags were sent. Returns the whole list now, newest first. */
export function applyUnclosedJobsUpdate(
  cached: UnclosedJobsUpdate | null,
  { tags, items }: UnclosedJobsUpdate,
): UnclosedJobsUpdate {
  const kept = cached?.items.filter((job) => cached.tags[jobBucket(job)] === tags[jobBucket(job)]) ?? [];
  return { tags, items: [...kept, ...items].sort((a, b) => jobNumber(b.ref) - jobNumber(a.ref)) };
}
