/** Turns rows into the records that the API sends. Each field is named, so no column leaks by accident. */
import type { JobRow, MeasurementRow, OrderRow, PhotoRow, SignOffRow, TaskRow } from "@concrete/database";
import {
  centsToMoney,
  type Instant,
  type Job,
  jobPlace,
  jobRef,
  type JobSummary,
  type MaterialOrder,
  measure,
  type Measurement,
  type Photo,
  type Role,
  plannedSpan,
  type SignOff,
  type Task,
  toInstant,
  type WorkedSpan,
} from "@concrete/domain";

type ItemStamps = "id" | "jobId" | "createdBy" | "createdAt" | "updatedAt";

function instantOrNull(date: Date | null): Instant | null {
  return date && toInstant(date);
}

/** An instant as a column takes it. Null and absent stay as they are. */
export function toDate<Absent extends null | undefined>(instant: Instant | Absent): Date | Absent {
  return typeof instant === "string" ? new Date(instant) : instant;
}

function stampsOf(row: Pick<TaskRow, ItemStamps>): Pick<Task, ItemStamps> {
  const { id, jobId, createdBy } = row;
  return { id, jobId, createdBy, createdAt: toInstant(row.createdAt), updatedAt: toInstant(row.updatedAt) };
}

export const SUMMARY_COLUMNS = [
  "id",
  "number",
  "status",
  "jobType",
  "client",
  "clientRef",
  "suburb",
  "address",
] as const;

/** With more fields. They are assigned, because a spread followed by fields is slow in Node 20. */
export function toJobSummary<More extends object>(
  row: Pick<JobRow, (typeof SUMMARY_COLUMNS)[number]>,
  more: More,
): JobSummary & More {
  const { id, status, jobType, client, clientRef, address } = row;
  return Object.assign(
    { id, ref: jobRef(row.number), status, jobType, client, clientRef, address, place: jobPlace(row) },
    more,
  );
}

export const JOB_RECORD_COLUMNS = [
  ...SUMMARY_COLUMNS,
  ...(["lat", "lng", "startAt", "endAt", "priceCents", "notes", "assigneeIds"] as const),
  ...(["skippedDays", "extraDays", "openTaskAssigneeIds", "createdBy", "createdAt", "updatedAt"] as const),
];

export function toJobRecord(row: Pick<JobRow, (typeof JOB_RECORD_COLUMNS)[number]>, role: Role): Job {
  return {
    id: row.id,
    ref: jobRef(row.number),
    status: row.status,
    jobType: row.jobType,
    client: row.client,
    clientRef: row.clientRef,
    address: row.address,
    suburb: row.suburb,
    lat: row.lat,
    lng: row.lng,
    startAt: instantOrNull(row.startAt),
    endAt: instantOrNull(row.endAt),
    skippedDays: row.skippedDays,
    extraDays: row.extraDays,
    quotedPrice: role === "manager" ? centsToMoney(row.priceCents) : undefined,
    notes: row.notes,
    assigneeIds: row.assigneeIds,
    openTaskAssigneeIds: row.openTaskAssigneeIds,
    createdBy: row.createdBy,
    createdAt: toInstant(row.createdAt),
    updatedAt: toInstant(row.updatedAt),
  };
}

export function toTaskRecord(row: TaskRow): Task {
  const { title, assigneeId, done, dueAt, doneAt } = row;
  return {
    ...stampsOf(row),
    title,
    assigneeId,
    done,
    dueAt: instantOrNull(dueAt),
    doneAt: instantOrNull(doneAt),
  };
}

export function toMeasurementRecord(row: MeasurementRow): Measurement {
  const { label, shape, lengthM, widthM, depthM, wastePct, bulking, late, uncounted } = row;
  const size = { shape, lengthM, widthM, depthM, wastePct, bulking };
  return { ...stampsOf(row), label, ...size, late, uncounted, ...measure(row) };
}

export function toPhotoRecord(row: PhotoRow): Photo {
  const { stage, caption, lat, lng, storagePath, late } = row;
  const times = { takenAt: toInstant(row.takenAt), receivedAt: toInstant(row.createdAt) };
  return { ...stampsOf(row), stage, caption, lat, lng, storagePath, late, uploadState: "done", ...times };
}

export function toOrderRecord(row: OrderRow): MaterialOrder {
  const { supplier, material, quantity, unit, status, isConcrete } = row;
  const deliveryAt = toInstant(row.deliveryAt);
  return { ...stampsOf(row), supplier, material, quantity, unit, status, isConcrete, deliveryAt };
}

export function toSignOffRecord(row: SignOffRow): SignOff {
  const { id, jobId, checklist, signedBy, lat, lng } = row;
  const times = { signedAt: toInstant(row.signedAt), receivedAt: toInstant(row.receivedAt) };
  return { id, jobId, checklist, signedBy, lat, lng, ...times };
}

/** From its times, because the stored days are refreshed only at the end of a write. Null without dates. */
export function toWorkedSpan(
  { startAt, endAt, skippedDays, extraDays }: JobRow,
  zone: string,
): WorkedSpan | null {
  return startAt && endAt && { skippedDays, extraDays, ...plannedSpan(startAt, endAt, zone) };
}
