/** Every write to a job or its items, as data that can wait in the Outbox, and how each is sent. */
import {
  type Instant,
  JOB_ITEM_KINDS,
  type JobCommand,
  type JobFields,
  type MeasurementFields,
  type OrderFields,
  type PhotoFields,
  type SignOffFields,
  type TaskFields,
} from "@concrete/domain";

import {
  type Call,
  type Connection,
  headersFor,
  NetworkError,
  type RawResponse,
  parseResponse,
  request,
  withQuery,
} from "./http";
import { jobPath } from "./jobs";

interface Update<Fields> {
  op: "update";
  /** Only the fields that changed. */
  changes: Partial<Fields>;
  /** The record's `updatedAt` when the form opened. */
  updatedAt?: Instant;
  /** For a job's new start: the orders that stay where they are. */
  leaveOrderIds?: string[];
}

/** A delete that says what it saw is refused if a colleague has since edited the record, or added to a draft. */
export interface SeenVersion {
  updatedAt?: Instant;
  itemsSeenTo?: Instant;
}

type Edit<Fields> = Update<Fields> | ({ op: "delete" } & SeenVersion);

export type JobChange = { entity: "job"; jobId: string } & (
  | { op: "create"; fields: JobFields }
  | { op: "command"; command: Exclude<JobCommand, "sign-off"> }
  | Edit<JobFields>
);

export type ItemChange = { jobId: string; id: string } & (
  | ({ entity: "task" } & ({ op: "create"; fields: Omit<TaskFields, "done"> } | Edit<TaskFields>))
  | ({ entity: "measurement" } & ({ op: "create"; fields: MeasurementFields } | Edit<MeasurementFields>))
  | ({ entity: "material" } & ({ op: "create"; fields: OrderFields } | Edit<OrderFields>))
  | ({ entity: "photo" } & (
      { op: "create"; fields: PhotoFields } | Edit<Pick<PhotoFields, "stage" | "caption">>
    ))
);

export interface SignOffChange {
  entity: "signOff";
  op: "create";
  jobId: string;
  id: string;
  fields: SignOffFields;
}

export type Change = JobChange | ItemChange | SignOffChange;
export type NewPhoto = Extract<Change, { entity: "photo"; op: "create" }>;

export interface SavedChange {
  /** Also the idempotency key. */
  id: string;
  change: Change;
  savedAt: Instant;
}

/** The record as the server now has it, or null after a delete. */
export type SavedRecord = { id: string; editedBy?: string | null } | null;

export interface Upload {
  url: string;
  headers: Record<string, string>;
  fields: Record<string, string>;
  /** A path within the app's own storage. */
  file: string;
  onProgress(fraction: number): void;
}

export type Uploader = (upload: Upload) => Promise<RawResponse>;

export function recordId(change: Change): string {
  return change.entity === "job" ? change.jobId : change.id;
}

export function isNewPhoto(change: Change): change is NewPhoto {
  return change.entity === "photo" && change.op === "create";
}

/** The server takes these even after the job has closed, if they were saved before it did. */
export function isEvidence({ entity, op }: Change): boolean {
  return op === "create" && entity !== "job" && entity !== "signOff" && JOB_ITEM_KINDS[entity].isEvidence;
}

/** Where a new photo waits. It is relative, because iOS moves an app's folder on every update. */
export function photoFileOf(photoId: string): string {
  return `unsent-photos/${photoId}.jpg`;
}

function listPath(change: Change): string {
  if (change.entity === "job") return "/jobs";
  return `${jobPath(change.jobId)}/${change.entity === "signOff" ? "sign-off" : JOB_ITEM_KINDS[change.entity].list}`;
}

function callFor({ change, savedAt }: SavedChange): Call {
  const id = recordId(change);
  const path = `${listPath(change)}/${id}`;
  switch (change.op) {
    case "create":
      return {
        method: "POST",
        path: listPath(change),
        body: { ...change.fields, id, ...(isEvidence(change) && { savedAt }) },
      };
    case "update": {
      const { changes, updatedAt, leaveOrderIds } = change;
      return { method: "PATCH", path, body: { changes, updatedAt, leaveOrderIds } };
    }
    case "delete":
      return {
        method: "DELETE",
        path: withQuery(path, { updatedAt: change.updatedAt, itemsSeenTo: change.itemsSeenTo }),
      };
    case "command":
      return {
        method: "POST",
        path: `${path}/${change.command}`,
        body: change.command === "start" ? { startedAt: savedAt } : undefined,
      };
  }
}

function formFields({ id, fields }: NewPhoto, savedAt: Instant): Record<string, string> {
  const given = Object.entries({ ...fields, id, savedAt }).filter(([, value]) => value !== null);
  return Object.fromEntries(given.map(([name, value]) => [name, String(value)]));
}

export type Transport = (item: SavedChange, onProgress: Upload["onProgress"]) => Promise<SavedRecord>;

/** Sends changes as one user. Only a response that names the record counts, as a Wi-Fi portal also says 200. */
export function createTransport(connection: Connection, upload: Uploader): Transport {
  return async (item, onProgress) => {
    const { id: key, change } = item;
    const response = isNewPhoto(change)
      ? parseResponse(
          await upload({
            url: connection.serverUrl + listPath(change),
            headers: headersFor(connection, key),
            fields: formFields(change, item.savedAt),
            file: photoFileOf(change.id),
            onProgress,
          }),
        )
      : await request<SavedRecord>(connection, { ...callFor(item), idempotencyKey: key });
    const isOurs = change.op === "delete" ? response === null : response?.id === recordId(change);
    if (!isOurs) throw new NetworkError();
    return response as SavedRecord;
  };
}
