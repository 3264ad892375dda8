/** The Outbox's one door: every write to a job or what it holds goes through here. */
import { type Job, jobPlace, type Page } from "@concrete/domain";

import { type Change, isNewPhoto, type NewPhoto, photoFileOf, recordId } from "../api/changes";
import { ApiError } from "../api/http";
import { jobPath, OPEN_JOBS_PATH } from "../api/jobs";
import { shareKeptPhoto } from "../services/sharing";
import { shrinkPhoto } from "../services/shrink";
import { keepFile } from "../storage/files";
import type { Verdict } from "./outbox";
import type { OutboxItem } from "./outbox-item";
import { requireAccount, type Workspace } from "./state";

export type { Change } from "../api/changes";
/** Any change but a new photo, which comes with a file and goes through `savePhoto`. */
export type PlainChange = Exclude<Change, NewPhoto>;

const VERDICT_WAIT_MS = 5000;

function jobName({ cache, outbox }: Workspace, change: Change): string {
  const { jobId } = change;
  if (change.entity === "job" && change.op === "create") return jobPlace(change.fields);
  const job =
    cache.peek<Job>(jobPath(jobId)) ??
    cache.peek<Page<Job>>(OPEN_JOBS_PATH)?.items.find(({ id }) => id === jobId);
  if (job) return `${job.ref} · ${jobPlace(job)}`;
  return outbox.store.getState().items.find((item) => item.change.jobId === jobId)?.jobName ?? "Job";
}

/** The refused create of this record. The server never had it, so deleting the record is a local matter. */
function refusedCreate({ outbox }: Workspace, id: string): OutboxItem | undefined {
  return outbox.store
    .getState()
    .items.find(
      ({ change, flag }) => flag?.kind === "refused" && change.op === "create" && recordId(change) === id,
    );
}

async function enqueue(
  workspace: Workspace,
  change: Change,
  waitMs: number,
): Promise<{ id: string; verdict: Verdict }> {
  const refused = change.op === "delete" && refusedCreate(workspace, recordId(change));
  if (refused) {
    await workspace.outbox.discard(refused.id);
    return { id: refused.id, verdict: { outcome: "sent", receipt: null } };
  }
  const { id } = await workspace.outbox.add(change, jobName(workspace, change));
  if (waitMs > 0) return { id, verdict: await workspace.sender.verdict(id, waitMs) };
  void workspace.sender.send();
  return { id, verdict: { outcome: "queued" } };
}

function changesNothing(change: Change): boolean {
  return change.op === "update" && Object.keys(change.changes).length === 0;
}

/** Resolves once the change is on disk. If the server refuses it later, it stays in the Outbox, flagged. */
export async function saveChange(change: PlainChange): Promise<void> {
  if (!changesNothing(change)) await enqueue(requireAccount().workspace, change, 0);
}

/**
 * Saves, and waits a few seconds for the server when there is a connection. A refusal in that time is
 * thrown as an ApiError and leaves the Outbox, because the open form still holds what was typed.
 */
export async function submitChange(change: PlainChange): Promise<"sent" | "queued"> {
  if (changesNothing(change)) return "sent";
  const { workspace } = requireAccount();
  const { id, verdict } = await enqueue(workspace, change, VERDICT_WAIT_MS);
  if (verdict.outcome !== "refused") return verdict.outcome;
  await workspace.outbox.discard(id);
  const { status = 400, message, problems } = verdict.flag;
  throw new ApiError({ statusCode: status, message, problems });
}

/** Shrinks the picked picture to a JPEG in the app's own storage, and then queues it. */
export async function savePhoto(
  photo: Pick<NewPhoto, "jobId" | "id" | "fields">,
  pickedUri: string,
): Promise<void> {
  const { workspace } = requireAccount();
  await keepFile(await shrinkPhoto(pickedUri), photoFileOf(photo.id));
  await enqueue(workspace, { ...photo, entity: "photo", op: "create" }, 0);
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

/** Discarding a new record also discards the unsent changes to it. Ask the user first. */
export async function discardItem(id: string): Promise<void> {
  const { outbox, sender } = requireAccount().workspace;
  await outbox.discard(id);
  void sender.send();
}

export async function shareUnsentPhoto({ change }: OutboxItem): Promise<void> {
  if (isNewPhoto(change)) await shareKeptPhoto(photoFileOf(change.id));
}
