import { createHash } from "node:crypto";
import { JOB_BUCKETS, jobBucket } from "@concrete/domain";
import { OPTIONAL, TextField } from "../../../common/fields.js";

const TAG_LENGTH = 12;

export class HeldBucketsQuery {
  /** The tags of the caller's copy, joined with dots. */
  @TextField(OPTIONAL) held?: string;
}

function tagOf(bucket: unknown[]): string {
  return createHash("sha256").update(JSON.stringify(bucket)).digest("base64url").slice(0, TAG_LENGTH);
}

/** A held tag that is missing or garbled matches nothing, so its bucket is sent. */
export function changedBuckets<Item>(
  items: Item[],
  jobIdOf: (item: Item) => string,
  { held = "" }: HeldBucketsQuery,
): { tags: string[]; items: Item[] } {
  const buckets = Array.from({ length: JOB_BUCKETS }, (): Item[] => []);
  for (const item of items) buckets[jobBucket(jobIdOf(item))]?.push(item);
  const tags = buckets.map(tagOf);
  const isChanged = held.split(".", JOB_BUCKETS).map((tag, bucket) => tag !== tags[bucket]);
  return { tags, items: items.filter((item) => isChanged[jobBucket(jobIdOf(item))] ?? true) };
}
