/** Finds the record that an edit or a delete is about, as the user sees it. */
import {
  type Instant,
  JOB_ITEM_KINDS,
  JOB_ITEM_LISTS,
  type JobItemKind,
  type JobItemOf,
  type JobSheet,
} from "@concrete/domain";

import { type Change, recordId, type SeenVersion } from "../../api/changes";
import { jobPath, UNCLOSED_JOBS_PATH, type UnclosedJobs } from "../../api/jobs";
import type { ReadCache } from "../cache/read-cache";
import type { Outbox } from "./outbox";
import type { RecordFields } from "./outbox-item";
import { emptySheet, overlaySheet } from "./overlay";

/** What it takes to make each kind of record again, or for a photo, to name it. */
const KEPT_FIELDS = {
  job: [
    ...["jobType", "client", "clientRef", "address", "suburb", "lat", "lng"],
    ...["startAt", "endAt", "quotedPrice", "notes", "assigneeIds"],
  ],
  task: ["title", "assigneeId", "dueAt", "done"],
  measurement: ["label", "shape", "lengthM", "widthM", "depthM", "wastePct", "bulking"],
  material: ["supplier", "material", "quantity", "unit", "isConcrete", "deliveryAt", "status"],
  photo: ["stage", "caption"],
};

/** Colleagues' items arrive only with a whole sheet, so the user has seen all that are older than this. */
function lastAddedByOthers(sheet: JobSheet, userId: string): Instant {
  return JOB_ITEM_LISTS.flatMap<JobItemOf<JobItemKind>>((list) => sheet[list])
    .filter(({ createdBy }) => createdBy !== userId)
    .reduce((last, { createdAt }) => (createdAt > last ? createdAt : last), sheet.createdAt);
}

export function editedRecord(
  { cache, outbox, owner }: { cache: ReadCache; outbox: Outbox; owner: string },
  change: Change,
): { fields: RecordFields; version: SeenVersion } | undefined {
  if (change.op !== "update" && change.op !== "delete") return undefined;
  const { entity, jobId } = change;
  const listed = cache.peek<UnclosedJobs>(UNCLOSED_JOBS_PATH)?.items.find(({ id }) => id === jobId);
  const served = cache.peek<JobSheet>(jobPath(jobId)) ?? (listed && emptySheet(listed));
  const unsent = outbox.store.getState().items.filter((item) => item.change.jobId === jobId);
  const sheet = overlaySheet(served, unsent, owner);
  const record =
    entity === "job" ? sheet : sheet?.[JOB_ITEM_KINDS[entity].list].find(({ id }) => id === recordId(change));
  if (!record) return undefined;
  const fields = Object.entries(record).filter(([field]) => KEPT_FIELDS[entity].includes(field));
  const itemsSeenTo = entity === "job" && served ? lastAddedByOthers(served, owner) : undefined;
  return { fields: Object.fromEntries(fields), version: { updatedAt: record.updatedAt, itemsSeenTo } };
}
