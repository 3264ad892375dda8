import {
  dayOf,
  type Day,
  endOfDay,
  epochMs,
  HOUR_MS,
  USUAL_START_HOUR,
  type Instant,
  instantAt,
  isOpen,
  type Job,
  type JobFields,
  jobProblems,
  plannedSpan,
  readMoney,
  schedulingProblems,
  toInstant,
} from "@concrete/domain";

import { FormReader, type FormReading, typedNumber } from "./form-reader";

const DAY_START_MS = USUAL_START_HOUR * HOUR_MS;
const MINUTE_MS = 60_000;
/** Maps apps copy coordinates with as many decimals as a double holds. */
const COORDINATE_DECIMALS = 20;
const COORDINATE_PAIR = /^\s*(-?\d+\.\d+)\s*,\s*(-?\d+\.\d+)\s*$/;

export interface TypedJob extends Omit<JobFields, "lat" | "lng"> {
  lat: string;
  lng: string;
  /** The answer to what a new address means for the pin. */
  pin: "keep" | "remove" | null;
  /** The deliveries that do not follow a new start. */
  leaveOrderIds: string[];
}

function usualEnd(startAt: Instant | null, zone: string): Instant | null {
  return startAt && endOfDay(dayOf(startAt, zone), zone);
}

/**
 * A job that ends with its first day shows no end, so that the end follows when the start is changed.
 * One that ends with a later day shows that day's last minute, since midnight would name the day after.
 */
function typedEnd({ startAt, endAt }: Job, zone: string): Instant | null {
  if (!startAt || !endAt || endAt === usualEnd(startAt, zone)) return null;
  const isMidnight = endAt === endOfDay(plannedSpan(startAt, endAt, zone).lastDay, zone);
  return isMidnight ? toInstant(epochMs(endAt) - MINUTE_MS) : endAt;
}

/** The start and the end that would be saved. An end that was not touched stays exactly as it was. */
export function readTimes(
  { startAt, endAt }: Pick<TypedJob, "startAt" | "endAt">,
  zone: string,
  opened?: Job,
): Pick<JobFields, "startAt" | "endAt"> {
  if (!endAt) return { startAt, endAt: usualEnd(startAt, zone) };
  return { startAt, endAt: opened && endAt === typedEnd(opened, zone) ? opened.endAt : endAt };
}

/** True when the address has changed and the pin has not, so that maps could lead the crew to the old site. */
export function isPinInDoubt(
  typed: Pick<TypedJob, "address" | "suburb" | "lat" | "lng">,
  opened?: Job,
): boolean {
  if (!opened || opened.lat === null) return false;
  const isSamePin = typed.lat === typedNumber(opened.lat) && typed.lng === typedNumber(opened.lng);
  return isSamePin && (typed.address.trim() !== opened.address || typed.suburb.trim() !== opened.suburb);
}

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
    endAt: typedEnd(job, zone),
    quotedPrice: job.quotedPrice && Number(job.quotedPrice) > 0 ? job.quotedPrice : "",
    notes: job.notes,
    assigneeIds: job.assigneeIds,
    pin: null,
    leaveOrderIds: [],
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
    pin: null,
    leaveOrderIds: [],
  };
}

/** Maps apps copy both coordinates at once, so a pair pasted into the latitude is understood. */
function coordinates({ lat, lng }: TypedJob): string[] {
  return (lng.trim() === "" && COORDINATE_PAIR.exec(lat)?.slice(1)) || [lat, lng];
}

/** A job that is already on the schedule has to keep a start and a crew. */
export function readJob(typed: TypedJob, zone: string, opened?: Job): FormReading<JobFields> {
  const reader = new FormReader();
  const pin = isPinInDoubt(typed, opened) ? typed.pin : "keep";
  const [lat = "", lng = ""] = pin === "remove" ? [] : coordinates(typed);
  const fields: JobFields = {
    jobType: typed.jobType.trim(),
    client: typed.client.trim(),
    clientRef: typed.clientRef.trim(),
    address: typed.address.trim(),
    suburb: typed.suburb.trim(),
    lat: reader.optionalNumber("lat", lat, COORDINATE_DECIMALS),
    lng: reader.optionalNumber("lng", lng, COORDINATE_DECIMALS),
    ...readTimes(typed, zone, opened),
    quotedPrice: reader.take("quotedPrice", readMoney(typed.quotedPrice.trim() || "0"), "0.00"),
    notes: typed.notes.trim(),
    assigneeIds: typed.assigneeIds,
  };
  return reader.finish(fields, [
    ...jobProblems(fields, zone),
    ...(pin
      ? []
      : [{ field: "pin", message: "The address has changed. Choose whether the pin is still right." }]),
    ...(opened && isOpen(opened.status) ? schedulingProblems(fields) : []),
  ]);
}
