/** Writes what the server answered to a change into the cache, ahead of the next refresh. */
import { isClosed, type Job, type JobSheet, jobBucket, type Page, type SignOff } from "@concrete/domain";

import { type Change, PART_LISTS, type SavedRecord, recordId } from "../../api/changes";
import { closedJobsPath, jobPath, OPEN_JOBS_PATH, type OpenJobs } from "../../api/jobs";
import { emptySheet } from "../outbox/overlay";
import type { ReadCache } from "./read-cache";

function withRecord<T extends { id: string }>(list: readonly T[], id: string, record: T | null): T[] {
  if (!record) return list.filter((held) => held.id !== id);
  return list.some((held) => held.id === id)
    ? list.map((held) => (held.id === id ? record : held))
    : [...list, record];
}

function sheetAfter(sheet: JobSheet | undefined, change: Change, receipt: SavedRecord): JobSheet | undefined {
  if (change.entity === "job") {
    const job = receipt as Job;
    return sheet ? { ...sheet, ...job } : change.op === "create" ? emptySheet(job) : undefined;
  }
  if (!sheet) return undefined;
  if (change.entity === "signOff") return { ...sheet, status: "completed", signOff: receipt as SignOff };
  const list = PART_LISTS[change.entity];
  return { ...sheet, [list]: withRecord<{ id: string }>(sheet[list], recordId(change), receipt) };
}

/** The job's part of the open list loses its tag, as it is no longer what the server sent under that tag. */
function placeInLists(cache: ReadCache, jobId: string, job: Job | null): Promise<void>[] {
  const [open, closed] = job && isClosed(job.status) ? [null, job] : [job, null];
  const part = jobBucket({ id: jobId });
  return [
    cache.edit<Page<Job>>(
      closedJobsPath(),
      (page) => page && { ...page, items: withRecord(page.items, jobId, closed) },
    ),
    cache.edit<OpenJobs>(
      OPEN_JOBS_PATH,
      (list) =>
        list && {
          items: withRecord(list.items, jobId, open),
          tags: list.tags?.map((tag, index) => (index === part ? "" : tag)),
        },
    ),
  ];
}

/** A repeat of a write whose record has since been deleted is answered with its ids alone. */
function isBare(receipt: SavedRecord): boolean {
  return (
    receipt !== null && Object.keys(receipt).every((field) => ["id", "jobId", "editedBy"].includes(field))
  );
}

export async function cacheSavedRecord(
  cache: ReadCache,
  change: Change,
  receipt: SavedRecord,
): Promise<void> {
  if (isBare(receipt)) return;
  const { jobId } = change;
  const edits = [
    change.entity === "job" && !receipt
      ? cache.drop(jobPath(jobId))
      : cache.edit<JobSheet>(jobPath(jobId), (sheet) => sheetAfter(sheet, change, receipt)),
  ];
  if (change.entity === "job") edits.push(...placeInLists(cache, jobId, receipt as Job | null));
  if (change.entity === "signOff") {
    const job = cache.peek<OpenJobs>(OPEN_JOBS_PATH)?.items.find(({ id }) => id === jobId);
    if (job) edits.push(...placeInLists(cache, jobId, { ...job, status: "completed" }));
  }
  await Promise.all(edits);
}
