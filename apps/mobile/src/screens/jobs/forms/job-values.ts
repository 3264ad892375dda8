import {
  dayOf,
  type Day,
  endOfDay,
  HOUR_MS,
  type Instant,
  instantAt,
  isOpen,
  type Job,
  type JobFields,
  jobProblems,
  type JobStatus,
  readMoney,
  schedulingProblems,
} from "@concrete/domain";

import { DraftReader, type FormReading, typedNumber } from "./draft-reader";

const DAY_START_MS = 7 * HOUR_MS;
/** Maps apps copy coordinates with as many decimals as a double holds. */
const COORDINATE_DECIMALS = 20;
const COORDINATE_PAIR = /^\s*(-?\d+\.\d+)\s*,\s*(-?\d+\.\d+)\s*$/;

export interface TypedJob extends Omit<JobFields, "lat" | "lng"> {
  lat: string;
  lng: string;
}

function usualEnd(startAt: Instant | null, zone: string): Instant | null {
  return startAt && endOfDay(dayOf(startAt, zone), zone);
}

/** A job that ends with its first day shows no end, so that the end follows when the start is changed. */
export function typedJob(job: Job, zone: string): TypedJob {
  return {
    jobType: job.jobType,
    client: job.client,
    clientRef: job.clientRef,
    address: job.address,
    suburb: job.suburb,
    lat: typedNumber(job.lat),
    lng: typedNumber(job.lng),
    startAt: job.startAt,
    endAt: job.endAt === usualEnd(job.startAt, zone) ? null : job.endAt,
    quotedPrice: job.quotedPrice ?? "",
    notes: job.notes,
    assigneeIds: job.assigneeIds,
  };
}

export function blankJob(zone: string, day?: Day, assigneeId?: string): TypedJob {
  return {
    jobType: "",
    client: "",
    clientRef: "",
    address: "",
    suburb: "",
    lat: "",
    lng: "",
    startAt: day ? instantAt(day, DAY_START_MS, zone) : null,
    endAt: null,
    quotedPrice: "",
    notes: "",
    assigneeIds: assigneeId ? [assigneeId] : [],
  };
}

/** Maps apps copy both coordinates at once, so a pair pasted into the latitude is understood. */
function coordinates({ lat, lng }: TypedJob): string[] {
  return (lng.trim() === "" && COORDINATE_PAIR.exec(lat)?.slice(1)) || [lat, lng];
}

/** A job that is already on the schedule has to keep a start and a crew. */
export function readJob(typed: TypedJob, zone: string, status: JobStatus): FormReading<JobFields> {
  const reader = new DraftReader();
  const [lat = "", lng = ""] = coordinates(typed);
  const fields: JobFields = {
    jobType: typed.jobType.trim(),
    client: typed.client.trim(),
    clientRef: typed.clientRef.trim(),
    address: typed.address.trim(),
    suburb: typed.suburb.trim(),
    lat: reader.optionalNumber("lat", lat, COORDINATE_DECIMALS),
    lng: reader.optionalNumber("lng", lng, COORDINATE_DECIMALS),
    startAt: typed.startAt,
    endAt: typed.endAt ?? usualEnd(typed.startAt, zone),
    quotedPrice: reader.take("quotedPrice", readMoney(typed.quotedPrice.trim() || "0"), "0.00"),
    notes: typed.notes.trim(),
    assigneeIds: typed.assigneeIds,
  };
  return reader.finish(fields, [
    ...jobProblems(fields, zone),
    ...(isOpen(status) ? schedulingProblems(fields) : []),
  ]);
}
