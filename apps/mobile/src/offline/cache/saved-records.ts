/** Writes the server's response to a change into the cache, ahead of the next refresh. */
import {
  isClosed,
  type Job,
  JOB_ITEM_KINDS,
  type JobSheet,
  jobBucket,
  type Page,
  type SignOff,
} from "@concrete/domain";

import { type Change, type SavedRecord, recordId } from "../../api/changes";
import { closedJobsPath, jobPath, UNCLOSED_JOBS_PATH, type UnclosedJobs } from "../../api/jobs";
import { emptySheet } from "../outbox/overlay";
import type { ReadCache } from "./read-cache";

function withRecord<T extends { id: string }>(list: readonly T[], id: string, record: T | null): T[] {
  if (!record) return list.filter((cached) => cached.id !== id);
  return list.some((cached) => cached.id === id)
    ? list.map((cached) => (cached.id === id ? record : cached))
    : [...list, record];
}

function sheetAfter(
  sheet: JobSheet | undefined,
  change: Change,
  savedRecord: SavedRecord,
): JobSheet | undefined {
  if (change.entity === "job") {
    const job = savedRecord as Job;
    return sheet ? { ...sheet, ...job } : change.op === "create" ? emptySheet(job) : undefined;
  }
  if (!sheet) return undefined;
  if (change.entity === "signOff") return { ...sheet, status: "completed", signOff: savedRecord as SignOff };
  const { list } = JOB_ITEM_KINDS[change.entity];
  return { ...sheet, [list]: withRecord<{ id: string }>(sheet[list], recordId(change), savedRecord) };
}

/** The job's bucket of the unclosed list loses its tag, as it is no longer what the server sent under that tag. */
function placeInLists(cache: ReadCache, jobId: string, job: Job | null): Promise<void>[] {
  const [unclosed, closed] = job && isClosed(job.status) ? [null, job] : [job, null];
  const bucket = jobBucket(jobId);
  return [
    cache.edit<Page<Job>>(
      closedJobsPath(),
      (page) => page && { ...page, items: withRecord(page.items, jobId, closed) },
    ),
    cache.edit<UnclosedJobs>(
      UNCLOSED_JOBS_PATH,
      (list) =>
        list && {
          items: withRecord(list.items, jobId, unclosed),
          tags: list.tags?.map((tag, index) => (index === bucket ? "" : tag)),
        },
    ),
  ];
}

/** A repeat of a write whose record has since been deleted gets back its ids alone. */
function hasOnlyIds(savedRecord: SavedRecord): boolean {
  return (
    savedRecord !== null &&
    Object.keys(savedRecord).every((field) => ["id", "jobId", "editedBy"].includes(field))
  );
}

export async function cacheSavedRecord(
  cache: ReadCache,
  change: Change,
  savedRecord: SavedRecord,
): Promise<void> {
  if (hasOnlyIds(savedRecord)) return;
  const { jobId } = change;
  await cache.load([jobPath(jobId), UNCLOSED_JOBS_PATH, closedJobsPath()]);
  const edits = [
    change.entity === "job" && !savedRecord
      ? cache.drop(jobPath(jobId))
      : cache.edit<JobSheet>(jobPath(jobId), (sheet) => sheetAfter(sheet, change, savedRecord)),
  ];
  if (change.entity === "job") edits.push(...placeInLists(cache, jobId, savedRecord as Job | null));
  if (change.entity === "signOff") {
    const job = cache.peek<UnclosedJobs>(UNCLOSED_JOBS_PATH)?.items.find(({ id }) => id === jobId);
    if (job) edits.push(...placeInLists(cache, jobId, { ...job, status: "completed" }));
  }
  await Promise.all(edits);
}
