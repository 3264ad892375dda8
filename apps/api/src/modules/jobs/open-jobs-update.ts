import { createHash } from "node:crypto";
import { type Job, JOB_BUCKETS, jobBucket, type UnclosedJobsUpdate } from "@concrete/domain";

const TAG_LENGTH = 12;

function tagOf(part: Job[]): string {
  return createHash("sha256").update(JSON.stringify(part)).digest("base64url").slice(0, TAG_LENGTH);
}

/** A held tag that is missing or garbled matches nothing, so its part is sent. */
export function openJobsUpdate(openJobs: Job[], heldTags: string[]): UnclosedJobsUpdate {
  const parts = Array.from({ length: JOB_BUCKETS }, (): Job[] => []);
  for (const job of openJobs) parts[jobBucket(job)]?.push(job);
  const tags = parts.map(tagOf);
  return { tags, items: openJobs.filter((job) => tags[jobBucket(job)] !== heldTags[jobBucket(job)]) };
}
