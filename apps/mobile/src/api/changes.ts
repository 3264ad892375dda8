/** Every write to a job or its items, as data that can wait in the Outbox. */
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
