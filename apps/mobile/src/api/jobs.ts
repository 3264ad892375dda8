import type { PhotoRequestResult } from "@concrete/domain";

import { ask } from "./client";
import { withQuery } from "./http";

export type PhotoSize = "thumb" | "full";

/** Drafts, scheduled jobs and jobs in progress. The cache holds this list whole. */
export const OPEN_JOBS_PATH = "/jobs?status=open";
export const SUGGESTIONS_PATH = "/suggestions";

const CLOSED_PAGE_SIZE = 50;

export function closedJobsPath(q = ""): string {
  return withQuery("/jobs", { status: "closed", limit: CLOSED_PAGE_SIZE, q });
}

export function jobPath(jobId: string): string {
  return `/jobs/${jobId}`;
}

export function photoFilePath(photo: { id: string; jobId: string }, size: PhotoSize): string {
  return withQuery(`${jobPath(photo.jobId)}/photos/${photo.id}/file`, { size: size === "thumb" && size });
}

export function askForPhotos(jobId: string): Promise<PhotoRequestResult> {
  return ask({ method: "POST", path: `${jobPath(jobId)}/photo-request` });
}
