import {
  applyUnclosedJobsUpdate,
  type Job,
  type UnclosedJobsUpdate,
  type PhotoRequestResult,
} from "@concrete/domain";

import { get, write } from "./client";
import { withQuery } from "./http";

export type PhotoSize = "thumb" | "full";

/** A copy saved before the list came in buckets has no tags. */
export type UnclosedJobs = { items: Job[] } & Partial<UnclosedJobsUpdate>;

/** Drafts, scheduled jobs and jobs in progress. The cache keeps the whole list under this key. */
export const UNCLOSED_JOBS_PATH = "/jobs?status=open";
export const SUGGESTIONS_PATH = "/suggestions";

const CLOSED_PAGE_SIZE = 50;

/** Fetches only the buckets of the list that differ from the cached ones. */
export async function getUnclosedJobs(cached: UnclosedJobs | undefined): Promise<UnclosedJobs> {
  const tagged = cached?.tags ? { items: cached.items, tags: cached.tags } : null;
  const update = await get<UnclosedJobsUpdate>(withQuery("/jobs/open", { held: tagged?.tags.join(".") }));
  return applyUnclosedJobsUpdate(tagged, update);
}

/** By ref. A tag changes whenever anything on that job's sheet does. */
export function getSheetTags(refs: readonly string[]): Promise<Record<string, string>> {
  return get(withQuery("/jobs/sheet-tags", { refs: refs.join(".") }));
}

export function closedJobsPath(q = ""): string {
  return withQuery("/jobs", { status: "closed", limit: CLOSED_PAGE_SIZE, q });
}

export function jobPath(jobId: string): string {
  return `/jobs/${jobId}`;
}

export function photoFilePath(photo: { id: string; jobId: string }, size: PhotoSize): string {
  return withQuery(`${jobPath(photo.jobId)}/photos/${photo.id}/file`, { size: size === "thumb" && size });
}

export function askForPhotos(jobId: string, idempotencyKey: string): Promise<PhotoRequestResult> {
  return write({ method: "POST", path: `${jobPath(jobId)}/photo-request`, idempotencyKey });
}
