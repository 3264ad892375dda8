/** Reads dates as people and spreadsheets write them. */
import { DAY_MS, dayFromNumber, dayNumber, isDay } from "../time/days.js";
import { MONTH_NAMES } from "./format.js";
import type { Day } from "../records.js";
import type { Reading } from "./typed-input.js";
import { HOUR_MS } from "../time/zone.js";

export const DATE_ORDERS = ["dmy", "mdy"] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export interface TypedDate {
  /** The day that it means in each order. Null where that order gives no real date. */
  days: Record<DateOrder, Day | null>;
  clockMs: number | null;
  /** Ahead of UTC, if it says. */
  offsetMs: number | null;
}

const MINUTE_MS = 60_000;
const LONGEST = 60;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,]* /;
const TIME =
  /(?:,? (?:at )?|(?<=\d)t)(?<hour>\d\d?)(?=:| ?[ap]\.?m)(?::(?<minute>[0-5]\d)(?::[0-5]\d(?:\.\d+)?)?)? ?(?:(?<half>[ap])\.?m\.?)?(?<offset>z|[+-]\d\d:?\d\d)?$/;
const YEAR = String.raw`(?<year>\d{4}|\d\d)`;
const DAY = String.raw`(?<day>\d\d?)(?:st|nd|rd|th)?`;
const MONTH_NAME = String.raw`(?<month>[a-z]{3,})`;
const GAP = "[-/., ]+";
const ONE_MEANING = [
  /^(?<year>\d{4})[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)$/,
  /^(?<year>20\d\d)(?<month>\d\d)(?<day>\d\d)$/,
  new RegExp(`^${DAY}${GAP}${MONTH_NAME}${GAP}${YEAR}$`),
  new RegExp(`^${MONTH_NAME}${GAP}${DAY}${GAP}${YEAR}$`),
];
const EITHER_ORDER = new RegExp(String.raw`^(?<day>\d\d?)[-/.](?<month>\d\d?)[-/.]${YEAR}$`);
/** A spreadsheet's date that has lost its format: days since 30 December 1899. */
const SERIAL = /^\d{5}(\.\d+)?$/;
const SERIAL_ZERO = dayNumber("1899-12-30");

function toDay({ year = "", month = "", day = "" }: Partial<Record<string, string>>): Day | null {
  const number = Number(month) || MONTH_NAMES.findIndex((name) => name.toLowerCase().startsWith(month)) + 1;
  const text = `${year.padStart(4, "20")}-${String(number).padStart(2, "0")}-${day.padStart(2, "0")}`;
  return isDay(text) ? text : null;
}

function readDays(text: string): TypedDate["days"] {
  const parts = EITHER_ORDER.exec(text)?.groups;
  if (parts)
    return { dmy: toDay(parts), mdy: toDay({ year: parts.year, month: parts.day, day: parts.month }) };
  const day = toDay(ONE_MEANING.find((form) => form.test(text))?.exec(text)?.groups ?? {});
  return { dmy: day, mdy: day };
}

function readClock({ hour, minute = "0", half }: Partial<Record<string, string>>): number {
  if (Number(hour) > (half ? 12 : 23)) return NaN;
  const hours = half ? (Number(hour) % 12) + (half === "p" ? 12 : 0) : Number(hour);
  return hours * HOUR_MS + Number(minute) * MINUTE_MS;
}

function readOffset(offset: string): number {
  if (offset === "z") return 0;
  const size = Number(offset.slice(1, 3)) * HOUR_MS + Number(offset.slice(-2)) * MINUTE_MS;
  return offset.startsWith("-") ? -size : size;
}

function fromSerial(serial: number): TypedDate {
  const ms = Math.round((serial * DAY_MS) / MINUTE_MS) * MINUTE_MS;
  const day = dayFromNumber(SERIAL_ZERO + Math.floor(ms / DAY_MS));
  return { days: { dmy: day, mdy: day }, clockMs: ms % DAY_MS || null, offsetMs: null };
}

/** "2027-03-04", "4/3/27 2:30 pm", "Thu 4 March 2027". Times are read to the minute. */
export function readDate(typed: string): Reading<TypedDate> {
  const unread = { error: "Write a date with its year, such as 4 March 2027." };
  if (typed.length > LONGEST) return unread;
  const text = typed.trim().toLowerCase().replace(/\s+/g, " ").replace(WEEKDAY, "");
  if (SERIAL.test(text)) return { value: fromSerial(Number(text)) };
  const time = TIME.exec(text);
  const days = readDays(text.slice(0, time?.index));
  const clockMs = time?.groups ? readClock(time.groups) : null;
  if ((!days.dmy && !days.mdy) || Number.isNaN(clockMs)) return unread;
  const offset = time?.groups?.offset;
  return { value: { days, clockMs, offsetMs: offset ? readOffset(offset) : null } };
}

export function hasTwoMeanings({ days }: TypedDate): boolean {
  return days.dmy !== null && days.mdy !== null && days.dmy !== days.mdy;
}

/** The one order in which these can all be read, or null if both or neither fit. */
export function settledDateOrder(dates: readonly TypedDate[]): DateOrder | null {
  const [order = null, other] = DATE_ORDERS.filter((each) => dates.every(({ days }) => days[each]));
  return other ? null : order;
}
