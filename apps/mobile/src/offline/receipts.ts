/** Writes what the server answered to a change into the cache, ahead of the next refresh. */
import { isClosed, type Job, type JobSheet, type Page, type SignOff } from "@concrete/domain";

import { type Change, PART_LISTS, type Receipt, recordId } from "../api/changes";
import { closedJobsPath, jobPath, OPEN_JOBS_PATH } from "../api/jobs";
import { emptySheet } from "./overlay";
import type { ReadCache } from "./read-cache";

function withRecord<T extends { id: string }>(list: readonly T[], id: string, record: T | null): T[] {
  if (!record) return list.filter((held) => held.id !== id);
  return list.some((held) => held.id === id)
    ? list.map((held) => (held.id === id ? record : held))
    : [...list, record];
}

function sheetAfter(sheet: JobSheet | undefined, change: Change, receipt: Receipt): JobSheet | undefined {
  if (change.entity === "job") {
    const job = receipt as Job;
    return sheet ? { ...sheet, ...job } : change.op === "create" ? emptySheet(job) : undefined;
  }
  if (!sheet) return undefined;
  if (change.entity === "signOff") return { ...sheet, status: "completed", signOff: receipt as SignOff };
  const list = PART_LISTS[change.entity];
  return { ...sheet, [list]: withRecord<{ id: string }>(sheet[list], recordId(change), receipt) };
}

function placeInLists(cache: ReadCache, jobId: string, job: Job | null): Promise<void>[] {
  const home = job && isClosed(job.status) ? closedJobsPath() : OPEN_JOBS_PATH;
  return [closedJobsPath(), OPEN_JOBS_PATH].map((path) =>
    cache.edit<Page<Job>>(
      path,
      (page) => page && { ...page, items: withRecord(page.items, jobId, path === home ? job : null) },
    ),
  );
}

export async function fileReceipt(cache: ReadCache, change: Change, receipt: Receipt): Promise<void> {
  const { jobId } = change;
  const edits = [
    change.entity === "job" && !receipt
      ? cache.drop(jobPath(jobId))
      : cache.edit<JobSheet>(jobPath(jobId), (sheet) => sheetAfter(sheet, change, receipt)),
  ];
  if (change.entity === "job") edits.push(...placeInLists(cache, jobId, receipt as Job | null));
  if (change.entity === "signOff") {
    const job = cache.peek<Page<Job>>(OPEN_JOBS_PATH)?.items.find(({ id }) => id === jobId);
    if (job) edits.push(...placeInLists(cache, jobId, { ...job, status: "completed" }));
  }
  await Promise.all(edits);
}
