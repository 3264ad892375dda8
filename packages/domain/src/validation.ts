/**
 * The limits on each record, for forms and services alike. A field that is undefined is not
 * checked, so these serve for whole records, for patches and for a single input.
 */
import { addYears } from "./days.js";
import { showCount } from "./format.js";
import { plannedSpan } from "./job-figures.js";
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
import { decimalsError, readEmail, readMoney } from "./typed-input.js";
import { SIGN_OFF_STAGES } from "./vocabulary.js";
import { dayOf, epochMs, findZone, type When } from "./zone.js";

type SendResult = string | null | undefined | false;
type Maybe<T> = T | null | undefined;

function collect(verdicts: Record<string, SendResult>): Problem[] {
  return Object.entries(verdicts).flatMap(([field, message]) => (message ? [{ field, message }] : []));
}

function optionalText(name: string, text: Maybe<string>, most: number = LIMITS.textLength): SendResult {
  return (text ?? "").trim().length > most && `${name} can have at most ${showCount(most, "character")}.`;
}

function neededText(name: string, text: string | undefined): SendResult {
  return text?.trim() === "" ? `${name} is needed.` : optionalText(name, text);
}

function size(name: string, value: number | undefined, most: number, unit: string): SendResult {
  if (value === undefined) return null;
  if (!(value > 0 && value <= most)) return `${name} must be more than 0 and at most ${most}${unit}.`;
  return decimalsError(value, 3);
}

function within(
  name: string,
  value: Maybe<number>,
  least: number,
  most: number,
  decimals?: number,
): SendResult {
  if (value === null || value === undefined) return null;
  if (!(value >= least && value <= most)) return `${name} must be from ${least} to ${most}.`;
  return decimals !== undefined && decimalsError(value, decimals);
}

function dateError(name: string, when: Maybe<When>, zone = "UTC"): SendResult {
  if (when === null || when === undefined) return null;
  if (Number.isNaN(epochMs(when))) return `${name} is not a date and time.`;
  const day = dayOf(when, zone);
  return (day < LIMITS.firstDay || day > LIMITS.lastDay) && `${name} must be in the years 2000 to 2100.`;
}

export function placeProblems({ lat, lng }: Partial<Place>): Problem[] {
  const both = "Give both latitude and longitude, or neither.";
  return collect({
    lat: typeof lng === "number" && typeof lat !== "number" ? both : within("Latitude", lat, -90, 90),
    lng: typeof lat === "number" && typeof lng !== "number" ? both : within("Longitude", lng, -180, 180),
  });
}

function spanError(startAt: Maybe<When>, endAt: Maybe<When>, zone: string): SendResult {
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
      jobType: neededText("A job type", job.jobType),
      client: neededText("A client", job.client),
      clientRef: optionalText("The client ref", job.clientRef),
      address: neededText("An address", job.address),
      suburb: optionalText("The suburb", job.suburb),
      startAt: startError,
      endAt:
        dateError("The end", job.endAt, zone) || (!startError && spanError(job.startAt, job.endAt, zone)),
      quotedPrice: job.quotedPrice !== undefined && readMoney(job.quotedPrice).error,
      notes: optionalText("Notes", job.notes, LIMITS.notesLength),
    }),
    ...placeProblems(job),
  ];
}

export function wasteProblems(wastePct: number | undefined, field = "defaultWastePct"): Problem[] {
  return collect({ [field]: within("Waste", wastePct, 0, LIMITS.wastePct, 1) });
}

export function measurementProblems(part: Partial<MeasurementFields>): Problem[] {
  const isConcrete = part.shape !== undefined && part.shape !== "excavation";
  return [
    ...collect({
      label: neededText("A label", part.label),
      lengthM: size("Length", part.lengthM, LIMITS.sideM, " m"),
      widthM: size("Width", part.widthM, LIMITS.sideM, " m"),
      depthM: size("Depth", part.depthM, LIMITS.depthM, " m"),
      bulking:
        isConcrete && typeof part.bulking === "number"
          ? "Bulking applies to excavation only."
          : within("Bulking", part.bulking, LIMITS.minBulking, LIMITS.maxBulking, 2),
    }),
    ...wasteProblems(part.wastePct, "wastePct"),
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
    supplier: neededText("A supplier", order.supplier),
    material: neededText("A material", order.material),
    quantity: size("Quantity", order.quantity, LIMITS.orderQuantity, ""),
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
    title: neededText("A title", task.title),
    assigneeId: isOutsider && "Choose someone from this job's crew.",
    dueAt: dateError("The due date", task.dueAt),
  });
}

export function photoProblems(photo: Partial<Pick<PhotoFields, "caption" | "lat" | "lng">>): Problem[] {
  return [...collect({ caption: optionalText("The caption", photo.caption) }), ...placeProblems(photo)];
}

export function passwordProblems(password: string | undefined, field = "password"): Problem[] {
  if (password === undefined) return [];
  return collect({
    [field]:
      password.length < LIMITS.passwordLength
        ? `A password needs at least ${LIMITS.passwordLength} characters.`
        : optionalText("A password", password),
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
      companyName: neededText("A company name", account.companyName),
      name: neededText("A name", account.name),
      email: account.email !== undefined && readEmail(account.email).error,
    }),
    ...passwordProblems(account.password),
  ];
}

export function companyProblems({
  name,
  timeZone,
  financialYearStartMonth,
  qaStages,
}: Partial<CompanySettings>): Problem[] {
  return collect({
    name: neededText("A company name", name),
    timeZone:
      timeZone !== undefined && !findZone(timeZone) && "Choose a time zone, such as Australia/Sydney.",
    financialYearStartMonth: within("The month", financialYearStartMonth, 1, 12, 0),
    qaStages:
      qaStages &&
      !SIGN_OFF_STAGES.every((stage) => qaStages.includes(stage)) &&
      "Before and finish photos are always required.",
  });
}
