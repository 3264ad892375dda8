import { createHash } from "node:crypto";
import { type Job, JOB_BUCKETS, jobBucket, type UnclosedJobsUpdate } from "@concrete/domain";

const TAG_LENGTH = 12;

function tagOf(bucket: Job[]): string {
  return createHash("sha256").update(JSON.stringify(bucket)).digest("base64url").slice(0, TAG_LENGTH);
}

/** A cached tag that is missing or garbled matches nothing, so its bucket is sent. */
export function unclosedJobsUpdate(jobs: Job[], cachedTags: string[]): UnclosedJobsUpdate {
  const buckets = Array.from({ length: JOB_BUCKETS }, (): Job[] => []);
  for (const job of jobs) buckets[jobBucket(job)]?.push(job);
  const tags = buckets.map(tagOf);
  return { tags, items: jobs.filter((job) => tags[jobBucket(job)] !== cachedTags[jobBucket(job)]) };
}
