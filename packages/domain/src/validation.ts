/**
 * The limits on each record, for forms and services alike. A field that is undefined is not
 * checked, so these serve for whole records, for patches and for a single input.
 */
import type { ClosedDaysFields } from "./schedule/calendar.js";
import { addYears } from "./time/days.js";
import { showCount } from "./text/format.js";
import { plannedSpan } from "./jobs/job-figures.js";
import { LIMITS } from "./limits.js";
import type {
  CompanySettings,
  JobFields,
  MeasurementFields,
  OrderFields,
  PhotoFields,
  Place,
  Problem,
} from "./records.js";
import { decimalsError, readEmail, readMoney } from "./text/typed-input.js";
import type { DayRange } from "./views.js";
import { SIGN_OFF_STAGES } from "./vocabulary.js";
import { dayOf, epochMs, findZone, type When } from "./time/zone.js";

type FieldError = string | null | undefined | false;
type Maybe<T> = T | null | undefined;

function collect(errors: Record<string, FieldError>): Problem[] {
  return Object.entries(errors).flatMap(([field, message]) => (message ? [{ field, message }] : []));
}

function optionalTextError(name: string, text: Maybe<string>, most: number = LIMITS.textLength): FieldError {
  return (text ?? "").trim().length > most && `${name} can have at most ${showCount(most, "character")}.`;
}

function requiredTextError(name: string, text: string | undefined): FieldError {
  return text?.trim() === "" ? `${name} is needed.` : optionalTextError(name, text);
}

function sizeError(name: string, value: number | undefined, most: number, unit: string): FieldError {
  if (value === undefined) return null;
  if (!(value > 0 && value <= most)) return `${name} must be more than 0 and at most ${most}${unit}.`;
  return decimalsError(value, 3);
}

function rangeError(
  name: string,
  value: Maybe<number>,
  least: number,
  most: number,
  decimals?: number,
): FieldError {
  if (value === null || value === undefined) return null;
  if (!(value >= least && value <= most)) return `${name} must be from ${least} to ${most}.`;
  return decimals !== undefined && decimalsError(value, decimals);
}

function dateError(name: string, when: Maybe<When>, zone = "UTC"): FieldError {
  if (when === null || when === undefined) return null;
  if (Number.isNaN(epochMs(when))) return `${name} is not a date and time.`;
  const day = dayOf(when, zone);
  return (day < LIMITS.firstDay || day > LIMITS.lastDay) && `${name} must be in the years 2000 to 2100.`;
}

export function placeProblems({ lat, lng }: Partial<Place>): Problem[] {
  const both = "Give both latitude and longitude, or neither.";
  return collect({
    lat: typeof lng === "number" && typeof lat !== "number" ? both : rangeError("Latitude", lat, -90, 90),
    lng: typeof lat === "number" && typeof lng !== "number" ? both : rangeError("Longitude", lng, -180, 180),
  });
}

function spanError(startAt: Maybe<When>, endAt: Maybe<When>, zone: string): FieldError {
  if (!endAt) return null;
  if (!startAt) return startAt === null && "Give a start as well as an end.";
  if (epochMs(endAt) < epochMs(startAt)) return "The end cannot be before the start.";
  const { firstDay, lastDay } = plannedSpan(startAt, endAt, zone);
  return lastDay > addYears(firstDay, LIMITS.jobYears) && `A job can last at most ${LIMITS.jobYears} years.`;
}

export function jobProblems(
  job: Partial<Omit<JobFields, "startAt" | "endAt"> & { startAt: When | null; endAt: When | null }>,
  zone = "UTC",
): Problem[] {
  const startError = dateError("The start", job.startAt, zone);
  return [
    ...collect({
      jobType: requiredTextError("A job type", job.jobType),
      client: requiredTextError("A client", job.client),
      clientRef: optionalTextError("The client ref", job.clientRef),
      address: requiredTextError("An address", job.address),
      suburb: optionalTextError("The suburb", job.suburb),
      startAt: startError,
      endAt:
        dateError("The end", job.endAt, zone) || (!startError && spanError(job.startAt, job.endAt, zone)),
      quotedPrice: job.quotedPrice !== undefined && readMoney(job.quotedPrice).error,
      notes: optionalTextError("Notes", job.notes, LIMITS.notesLength),
    }),
    ...placeProblems(job),
  ];
}

export function wasteProblems(wastePct: number | undefined, field = "defaultWastePct"): Problem[] {
  return collect({ [field]: rangeError("Waste", wastePct, 0, LIMITS.wastePct, 1) });
}

export function measurementProblems(measurement: Partial<MeasurementFields>): Problem[] {
  const isConcrete = measurement.shape !== undefined && measurement.shape !== "excavation";
  return [
    ...collect({
      label: requiredTextError("A label", measurement.label),
      lengthM: sizeError("Length", measurement.lengthM, LIMITS.sideM, " m"),
      widthM: sizeError("Width", measurement.widthM, LIMITS.sideM, " m"),
      depthM: sizeError("Depth", measurement.depthM, LIMITS.depthM, " m"),
      bulking:
        isConcrete && typeof measurement.bulking === "number"
          ? "Bulking applies to excavation only."
          : rangeError("Bulking", measurement.bulking, LIMITS.minBulking, LIMITS.maxBulking, 2),
    }),
    ...wasteProblems(measurement.wastePct, "wastePct"),
  ];
}

/** Pass `now` only when the delivery time is being set, so that yesterday's truck can be marked delivered. */
export function orderProblems(
  order: Partial<Omit<OrderFields, "deliveryAt"> & { deliveryAt: When }>,
  now?: When,
): Problem[] {
  const isPast =
    order.deliveryAt !== undefined && now !== undefined && epochMs(order.deliveryAt) < epochMs(now);
  return collect({
    supplier: requiredTextError("A supplier", order.supplier),
    material: requiredTextError("A material", order.material),
    quantity: sizeError("Quantity", order.quantity, LIMITS.orderQuantity, ""),
    deliveryAt: isPast
      ? "That delivery time is already in the past."
      : dateError("The delivery", order.deliveryAt),
  });
}

/** Pass the job's crew to check that the assignee is one of them. */
export function taskProblems(
  task: { title?: string; assigneeId?: string; dueAt?: When | null },
  crewIds?: readonly string[],
): Problem[] {
  const { assigneeId } = task;
  const isOutsider =
    assigneeId === "" || (assigneeId !== undefined && crewIds?.includes(assigneeId) === false);
  return collect({
    title: requiredTextError("A title", task.title),
    assigneeId: isOutsider && "Choose someone from this job's crew.",
    dueAt: dateError("The due date", task.dueAt),
  });
}

export function photoProblems(photo: Partial<Pick<PhotoFields, "caption" | "lat" | "lng">>): Problem[] {
  return [...collect({ caption: optionalTextError("The caption", photo.caption) }), ...placeProblems(photo)];
}

export function reviewProblems({ note }: { note?: string | null }): Problem[] {
  return collect({ note: optionalTextError("The note", note) });
}

export function passwordProblems(password: string | undefined, field = "password"): Problem[] {
  if (password === undefined) return [];
  return collect({
    [field]:
      password.length < LIMITS.passwordLength
        ? `A password needs at least ${LIMITS.passwordLength} characters.`
        : optionalTextError("A password", password),
  });
}

export function accountProblems(account: {
  companyName?: string;
  name?: string;
  email?: string;
  password?: string;
}): Problem[] {
  return [
    ...collect({
      companyName: requiredTextError("A company name", account.companyName),
      name: requiredTextError("A name", account.name),
      email: account.email !== undefined && readEmail(account.email).error,
    }),
    ...passwordProblems(account.password),
  ];
}

export function workWeekProblems(workWeek: readonly number[] | undefined): Problem[] {
  const isWeekday = (day: number): boolean => Number.isInteger(day) && day >= 1 && day <= 7;
  return collect({
    workWeek:
      workWeek?.length === 0
        ? "The work week needs at least one day."
        : workWeek?.every(isWeekday) === false &&
          "The days of the work week go from 1 (Monday) to 7 (Sunday).",
  });
}

function daysError(name: string, { from, to }: Partial<DayRange>): FieldError {
  if (!from || !to) return null;
  if (to < from) return `${name} cannot end before it starts.`;
  return to > addYears(from, LIMITS.jobYears) && `${name} can last at most ${LIMITS.jobYears} years.`;
}

export function closedDaysProblems(closed: Partial<ClosedDaysFields>): Problem[] {
  return collect({ name: requiredTextError("A name", closed.name), to: daysError("A closure", closed) });
}

export function leaveProblems(leave: Partial<DayRange>): Problem[] {
  return collect({ to: daysError("Leave", leave) });
}

export function dayCountProblems(dayCount: number | undefined): Problem[] {
  return collect({ dayCount: rangeError("The number of working days", dayCount, 1, LIMITS.placedDays, 0) });
}

export function companyProblems({
  name,
  timeZone,
  financialYearStartMonth,
  qaStages,
  workWeek,
}: Partial<CompanySettings>): Problem[] {
  const settings = collect({
    name: requiredTextError("A company name", name),
    timeZone:
      timeZone !== undefined && !findZone(timeZone) && "Choose a time zone, such as Australia/Sydney.",
    financialYearStartMonth: rangeError("The month", financialYearStartMonth, 1, 12, 0),
    qaStages:
      qaStages &&
      !SIGN_OFF_STAGES.every((stage) => qaStages.includes(stage)) &&
      "Before and finish photos are always required.",
  });
  return [...settings, ...workWeekProblems(workWeek)];
}
