/** From cells to a job's values, through the readers that the editor uses. */
import {
  centsToMoney,
  type DateOrder,
  type Day,
  DAY_MS,
  dayNumber,
  hasTwoMeanings,
  HOUR_MS,
  type Instant,
  instantAt,
  type Money,
  readDate,
  type Reading,
  readMoney,
  showDay,
  toInstant,
  type TypedDate,
  USUAL_START_HOUR,
} from "@concrete/domain";
import type { Cell } from "./reader/sheet.js";

const SPREADSHEET_ERROR = /^#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!|SPILL!|#+)$/;
const EXPONENT = /^\d(\.\d+)?E[+-]\d\d?$/i;
/** The tail of 1317.9199999999998, as programs write a calculated price. Nobody types so many. */
const UNROUNDED = /(?<=[.,]\d\d)\d{7,}/;
/** Accounting formats show zero as a dash. */
const NOTHING = /^[$£€ ]*[-–—]?$/;

export function readText(text: string): Reading<string> {
  if (SPREADSHEET_ERROR.test(text)) return { error: "The spreadsheet has an error in this cell." };
  return { value: text.replace(/\n\s*/g, " ") };
}

export function readRef(text: string): Reading<string> {
  return EXPONENT.test(text)
    ? { error: "The spreadsheet has shortened this ref. Format its column as text, and enter it again." }
    : readText(text);
}

export function hasDecimalComma(cell: Cell): boolean {
  return typeof cell === "string" && /\d,\d\d?\D*$/.test(cell);
}

/** A calculated price can have fractions of a cent, which a spreadsheet shows rounded. */
function readCalculated(amount: number): Reading<Money> {
  return readMoney(centsToMoney(Math.round(Number((amount * 100).toPrecision(15)))));
}

/** Where the file's prices have decimal commas, "1.200" is twelve hundred. */
export function readPrice(cell: Cell, decimalCommas: boolean): Reading<Money> {
  if (typeof cell !== "string") return readCalculated(cell.number);
  if (NOTHING.test(cell)) return { value: "0.00" };
  if (EXPONENT.test(cell)) return readMoney(String(Number(cell)));
  const [beyondCents] = UNROUNDED.exec(cell) ?? [];
  const text = decimalCommas ? cell.replace(/(?<=^\D*\d{1,3})\.(?=\d{3}\D*$)/, "") : cell;
  const price = readMoney(text.replace(UNROUNDED, ""));
  return price.value && beyondCents ? readCalculated(Number(price.value + beyondCents)) : price;
}

/** A workbook's number in a date column is a date that has lost its format. */
export function readDateCell(cell: Cell): Reading<TypedDate | null> {
  if (typeof cell !== "string") return readDate(String(cell.number));
  return NOTHING.test(cell) ? { value: null } : readDate(cell);
}

function dayIn(date: TypedDate, order: DateOrder | null): Reading<Day> {
  const { dmy, mdy } = date.days;
  if (!order && dmy && mdy && hasTwoMeanings(date))
    return {
      error: `This could be ${showDay(dmy)} or ${showDay(mdy)}. Say whether the day or the month comes first.`,
    };
  const day = order ? date.days[order] : (dmy ?? mdy);
  return day
    ? { value: day }
    : { error: `This is no date with the ${order === "dmy" ? "day" : "month"} first.` };
}

interface Times {
  startAt: Reading<Instant | null>;
  endAt: Reading<Instant | null>;
}

/** A start with no time is the usual start of work, and an end with none is the midnight that ends its day. */
export function readTimes(startCell: Cell, endCell: Cell, order: DateOrder | null, zone: string): Times {
  const [start, end] = [readDateCell(startCell), readDateCell(endCell)];
  // Databases export a plain date as 0:00, so that is a time only beside another.
  const isTimed = Boolean(start.value?.clockMs) || Boolean(end.value?.clockMs);
  const instantOf = (
    { value: date, error }: Reading<TypedDate | null>,
    usualMs: number,
  ): Reading<Instant | null> => {
    if (error !== undefined) return { error };
    if (!date) return { value: null };
    const day = dayIn(date, order);
    if (day.error !== undefined) return day;
    if (date.offsetMs !== null)
      return { value: toInstant(dayNumber(day.value) * DAY_MS + (date.clockMs ?? 0) - date.offsetMs) };
    return { value: instantAt(day.value, (isTimed ? date.clockMs : null) ?? usualMs, zone) };
  };
  return { startAt: instantOf(start, USUAL_START_HOUR * HOUR_MS), endAt: instantOf(end, DAY_MS) };
}
