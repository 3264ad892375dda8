/** Figures and dates as people read them. `Intl` is avoided: its output varies by phone and by locale. */
import { weekdayIndex } from "../time/days.js";
import { plannedSpan } from "../jobs/job-figures.js";
import type { Day, JobFields, Money, OrderFields, Place } from "../records.js";
import { type Unit, UNIT_LABELS } from "../vocabulary.js";
import { dayOf, HOUR_MS, wallTime, type When } from "../time/zone.js";

export const MONTH_NAMES = [
  "January",
  "February",
  "March",
  "April",
  "May",
  "June",
  "July",
  "August",
  "September",
  "October",
  "November",
  "December",
] as const;
export const WEEKDAY_NAMES = [
  "Monday",
  "Tuesday",
  "Wednesday",
  "Thursday",
  "Friday",
  "Saturday",
  "Sunday",
] as const;

type Length = "short" | "long";

function grouped(number: string): string {
  return number.replace(/\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ","));
}

function cutTo(length: Length, name = ""): string {
  return length === "short" ? name.slice(0, 3) : name;
}

/** "$1,200" or "$1,200.50": cents show whenever there are any. */
export function showMoney(money: Money): string {
  return grouped(money.replace(/\.00$/, "")).replace(/^-?/, "$&$$");
}

/** A job's price. One that was left blank is stored as zero. */
export function showPrice(price: Money): string {
  return Number(price) === 0 ? "No price" : showMoney(price);
}

/** One to three decimals: "3.0", "3.4", "3.125". */
export function showVolume(m3: number): string {
  return grouped(m3.toFixed(3).replace(/0{1,2}$/, ""));
}

export function showM3(m3: number): string {
  return `${showVolume(m3)} m³`;
}

/** For a column of figures: "1,200.50". */
export function showDecimal(amount: number, decimals: number): string {
  return grouped(amount.toFixed(decimals));
}

/** "135 m²", "12.35 m²" */
export function showArea(m2: number): string {
  return `${grouped(String(m2))} m²`;
}

export function showLength(metres: number): string {
  return `${grouped(String(metres))} m`;
}

export function showQuantity(quantity: number, unit: Unit): string {
  return unit === "m3" ? showM3(quantity) : `${grouped(String(quantity))} ${UNIT_LABELS[unit]}`;
}

/** "3.4 m³ N25 from Ready Mix" */
export function showLoad(order: Pick<OrderFields, "quantity" | "unit" | "material" | "supplier">): string {
  return `${showQuantity(order.quantity, order.unit)} ${order.material} from ${order.supplier}`;
}

/** "12 King St, Ryde" */
export function showSite({ address, suburb }: Pick<JobFields, "address" | "suburb">): string {
  return [address, suburb].filter(Boolean).join(", ");
}

export function showPlace({ lat, lng }: Place): string {
  return lat === null || lng === null ? "No location recorded" : `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/** "1 job", "2 jobs", "2 people". */
export function showCount(count: number, one: string, many = `${one}s`): string {
  return `${grouped(String(count))} ${count === 1 ? one : many}`;
}

export function capitalise(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}

export function dayOfMonth(day: Day): number {
  return Number(day.slice(8));
}

export function monthName(day: Day, length: Length = "short"): string {
  return cutTo(length, MONTH_NAMES[Number(day.slice(5, 7)) - 1]);
}

export function weekdayName(day: Day, length: Length = "short"): string {
  return cutTo(length, WEEKDAY_NAMES[weekdayIndex(day)]);
}

/** The year is shown unless `today` is given and is in the same one. */
function yearSuffix(day: Day, today?: Day): string {
  return today?.slice(0, 4) === day.slice(0, 4) ? "" : ` ${day.slice(0, 4)}`;
}

/** "Thu 18 Mar 2027", or "Thu 18 Mar" in today's year. */
export function showDay(day: Day, today?: Day): string {
  return `${weekdayName(day)} ${dayOfMonth(day)} ${monthName(day)}${yearSuffix(day, today)}`;
}

/** "15–21 Mar 2027", "29 Mar–4 Apr" in today's year, "28 Dec 2026–3 Jan 2027". */
export function showDayRange(from: Day, to: Day, today?: Day): string {
  const date = (day: Day): string => `${dayOfMonth(day)} ${monthName(day)}`;
  if (from.slice(0, 4) !== to.slice(0, 4))
    return `${date(from)}${yearSuffix(from)}–${date(to)}${yearSuffix(to)}`;
  const end = date(to) + yearSuffix(to, today);
  if (from === to) return end;
  return `${from.slice(0, 7) === to.slice(0, 7) ? dayOfMonth(from) : date(from)}–${end}`;
}

/** "7:30 am" */
export function showClock(clockMs: number): string {
  const hour = Math.floor(clockMs / HOUR_MS);
  const minute = Math.floor((clockMs % HOUR_MS) / 60_000);
  return `${hour % 12 || 12}:${String(minute).padStart(2, "0")} ${hour < 12 ? "am" : "pm"}`;
}

export function showTime(when: When, zone: string): string {
  return showClock(wallTime(when, zone).clockMs);
}

/** "Thu 18 Mar, 7:30 am" */
export function showDayAndTime(when: When, zone: string, today?: Day): string {
  const { day, clockMs } = wallTime(when, zone);
  return `${showDay(day, today)}, ${showClock(clockMs)}`;
}

interface Timed {
  startAt: When;
  endAt: When;
}

/** "Thu 18 Mar, 3:00 pm". An end at midnight belongs to the day before, and is worded as that day alone. */
export function showEnd({ startAt, endAt }: Timed, zone: string, today?: Day): string {
  const { lastDay } = plannedSpan(startAt, endAt, zone);
  return lastDay === dayOf(endAt, zone) ? showDayAndTime(endAt, zone, today) : showDay(lastDay, today);
}

/** "Thu 18 Mar, 7:00 am to Fri 19 Mar, 3:00 pm". A one-day job names its day once. */
export function showJobTimes(job: Timed, zone: string, today?: Day): string {
  const start = showDayAndTime(job.startAt, zone, today);
  const { firstDay, lastDay } = plannedSpan(job.startAt, job.endAt, zone);
  if (firstDay !== lastDay) return `${start} to ${showEnd(job, zone, today)}`;
  return lastDay === dayOf(job.endAt, zone) ? `${start} to ${showTime(job.endAt, zone)}` : start;
}
