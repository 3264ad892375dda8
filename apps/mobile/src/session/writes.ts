/** Every write to a job or its items enters the Outbox here. */
import { type Job, jobPlace } from "@concrete/domain";

import { type Change, isNewPhoto, type NewPhoto, photoFileOf, recordId } from "../api/changes";
import { ApiError } from "../api/http";
import { jobPath, UNCLOSED_JOBS_PATH, type UnclosedJobs } from "../api/jobs";
import { shareKeptPhoto } from "../platform/sharing";
import { shrinkPhoto } from "../platform/shrink";
import { keepFile } from "../platform/storage/files";
import {
  correctCreate,
  corrects,
  dropReplaced,
  recreateRecord,
  refusedCreate,
} from "../offline/outbox/corrections";
import { editedRecord } from "../offline/outbox/edited-record";
import { blockersOf, type OutboxItem } from "../offline/outbox/outbox-item";
import { requireAccount, type Workspace } from "./state";

export type { Change } from "../api/changes";
/** Any change but a new photo, which comes with a file and goes through `savePhoto`. */
export type PlainChange = Exclude<Change, NewPhoto>;

/** "queued" waits only for the server. A blocked item waits for the user to deal with another. */
export type SaveOutcome = "sent" | "queued" | { blockedBy: OutboxItem };

const SEND_WAIT_MS = 5000;

function jobName({ cache, outbox }: Workspace, change: Change): string {
  const { jobId } = change;
  if (change.entity === "job" && change.op === "create") return jobPlace(change.fields);
  const job =
    cache.peek<Job>(jobPath(jobId)) ??
    cache.peek<UnclosedJobs>(UNCLOSED_JOBS_PATH)?.items.find(({ id }) => id === jobId);
  if (job) return `${job.ref} · ${jobPlace(job)}`;
  return outbox.store.getState().items.find((item) => item.change.jobId === jobId)?.jobName ?? "Job";
}

interface Saved {
  id: string;
  /** Takes the change back out of the Outbox. */
  undo(): Promise<void>;
}

/** Gives null if the change leaves nothing to send. */
async function storeChange(workspace: Workspace, change: Change): Promise<Saved | null> {
  const { outbox, cache } = workspace;
  await cache.load([jobPath(change.jobId), UNCLOSED_JOBS_PATH]);
  const refused = refusedCreate(outbox, recordId(change));
  if (refused && change.op === "delete") {
    await outbox.discard(refused.id);
    return null;
  }
  if (refused && corrects(change, refused.change)) {
    const before = await correctCreate(outbox, refused, change);
    return { id: refused.id, undo: () => outbox.amend(refused.id, { change: before }) };
  }
  if (change.op === "update" && Object.keys(change.changes).length === 0) return null;
  const seen = editedRecord(workspace, change);
  const guarded = change.op === "delete" ? { ...change, ...seen?.version } : change;
  const { id } = await outbox.add(guarded, jobName(workspace, change), seen?.fields);
  await dropReplaced(outbox);
  return { id, undo: () => outbox.discard(id) };
}

async function enqueue(workspace: Workspace, change: Change): Promise<void> {
  if (await storeChange(workspace, change)) void workspace.sender.send();
}

/** Resolves once the change is on disk. If the server refuses it later, it stays in the Outbox, flagged. */
export async function saveChange(change: PlainChange): Promise<void> {
  await enqueue(requireAccount().workspace, change);
}

/**
 * Saves, and waits a few seconds for the server when there is a connection. A refusal in that time is
 * thrown as an ApiError and leaves the Outbox, because the open form still holds what was typed.
 */
export async function submitChange(change: PlainChange): Promise<SaveOutcome> {
  const { workspace } = requireAccount();
  const saved = await storeChange(workspace, change);
  if (!saved) return "sent";
  const result = await workspace.sender.sendAndWait(saved.id, SEND_WAIT_MS);
  if (result.outcome === "sent") return "sent";
  if (result.outcome === "queued") {
    const blockers = blockersOf(workspace.outbox.store.getState().items);
    const [, blockedBy] = [...blockers].find(([{ id }]) => id === saved.id) ?? [];
    return blockedBy ? { blockedBy } : "queued";
  }
  await saved.undo();
  const { status = 400, message, problems } = result.flag;
  throw new ApiError({ statusCode: status, message, problems });
}

/** Shrinks the picked picture to a JPEG in the app's own storage, and then queues it. */
export async function savePhoto(
  photo: Pick<NewPhoto, "jobId" | "id" | "fields">,
  pickedUri: string,
): Promise<void> {
  const { workspace } = requireAccount();
  await keepFile(await shrinkPhoto(pickedUri), photoFileOf(photo.id));
  await enqueue(workspace, { ...photo, entity: "photo", op: "create" });
}

/** The fields of `edited` that differ from `original`, so that an edit overwrites nothing else. */
export function changedFields<T extends object>(original: Partial<T>, edited: T): Partial<T> {
  const differs = ([field, value]: [string, unknown]): boolean =>
    JSON.stringify(value) !== JSON.stringify(original[field as keyof T]);
  return Object.fromEntries(Object.entries(edited).filter(differs)) as Partial<T>;
}

export function retryItem(id: string): Promise<void> {
  return requireAccount().workspace.sender.retry(id);
}

/** For an edit of a record that someone has deleted. */
export async function saveAsNew({ change }: OutboxItem): Promise<void> {
  const { outbox, sender } = requireAccount().workspace;
  await recreateRecord(outbox, recordId(change));
  await sender.send();
}

/** For a delete that met a colleague's later edit. */
export async function deleteAnyway({ id, change }: OutboxItem): Promise<void> {
  if (change.op !== "delete") return;
  await requireAccount().workspace.outbox.amend(id, {
    change: { ...change, updatedAt: undefined, itemsSeenTo: undefined },
  });
  await retryItem(id);
}

/** Discarding a new record also discards the unsent changes to it. Ask the user first. */
export async function discardItem(id: string): Promise<void> {
  const { outbox, sender } = requireAccount().workspace;
  await outbox.discard(id);
  void sender.send();
}

export async function shareUnsentPhoto({ change }: OutboxItem): Promise<void> {
  if (isNewPhoto(change)) await shareKeptPhoto(photoFileOf(change.id));
}
