/**
 * Keeps a device's long lists whole while sending only the buckets that differ. The server has no cursor, so a
 * late commit or a job that left a list cannot be missed.
 */
import type { Job } from "../records.js";
import type { Attention, AttentionItem } from "../schedule/schedule-views.js";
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
export function jobBucket(jobId: string): number {
  return Number.parseInt(jobId.slice(-1), JOB_BUCKETS);
}

/** `cached` is the whole list whose tags were sent. Returns the whole list now, newest first. */
export function applyUnclosedJobsUpdate(
  cached: UnclosedJobsUpdate | null,
  { tags, items }: UnclosedJobsUpdate,
): UnclosedJobsUpdate {
  const kept =
    cached?.items.filter((job) => cached.tags[jobBucket(job.id)] === tags[jobBucket(job.id)]) ?? [];
  return { tags, items: [...kept, ...items].sort((a, b) => jobNumber(b.ref) - jobNumber(a.ref)) };
}

/** GET /attention?held=TAG.TAG…, whose `items` are those of the buckets that differ. */
export interface AttentionUpdate extends Attention, Pick<UnclosedJobsUpdate, "tags"> {
  /** The bucket of each item of the whole list, as a hex digit. */
  order: string;
}

export function bucketOrder(items: readonly AttentionItem[]): string {
  return items.map(({ jobId }) => jobBucket(jobId).toString(JOB_BUCKETS)).join("");
}

/** `cached` is the whole list whose tags were sent. Returns the whole list now. */
export function applyAttentionUpdate(cached: AttentionUpdate, update: AttentionUpdate): AttentionUpdate {
  const buckets = update.tags.map((tag, bucket) =>
    (tag === cached.tags[bucket] ? cached : update).items.filter(({ jobId }) => jobBucket(jobId) === bucket),
  );
  return { ...update, items: [...update.order].flatMap((digit) => buckets[jobBucket(digit)]?.shift() ?? []) };
}
