/** What a column's heading says that it holds. */
import { IMPORT_FIELDS, type ImportField, nameKey } from "@concrete/domain";

/**
 * Best first. "ID" and "No" are not refs, because they often only count the rows, and next month's list would
 * then seem to be there already. "Date" and "Due" are not the days of the work.
 */
const USUAL_HEADINGS: Record<ImportField, string> = {
  jobType:
    "job type, work type, works type, type of work, type of works, type, activity, treatment, work item, item, work, works, category, asset type, service",
  client:
    "client, client name, customer, customer name, council, council name, principal, municipality, builder",
  clientRef:
    "client ref, customer ref, council ref, work order, works order, wo, purchase order, po, order, service request, request, ticket, job ref, ref, job no",
  address:
    "address, site address, street address, job address, work address, property address, location, site location, work location, job location, site, street, street name, road, road name",
  suburb: "suburb, locality, town, city, neighbourhood, neighborhood",
  quotedPrice:
    "quoted price, quoted value, price, quote, quoted, quote amount, total price, total cost, cost, order value, contract value, job value, value, amount, total amount, total value, total, estimated cost, est cost, estimate, budget",
  startAt:
    "start, start date, start at, starts, planned start, scheduled start, start date time, commencement, commencement date, scheduled date",
  endAt:
    "end, end date, end at, ends, finish, finish date, planned end, planned finish, scheduled end, end date time, completion date",
  notes: "notes, note, comments, comment, remarks, instructions, description, details, scope, scope of works",
};

const ASIDES =
  /\(.*?\)|\[.*?\]|\b(ex|excl|excluding|inc|incl|including)\W*(gst|tax|vat)\b|\b(aud|nzd|cad|usd)\b/g;
const WITH_TAX = /\b(inc|incl|including)\b/i;
const NUMBERED = /(no|num|number|id)$/;

function bare(heading: string): string {
  return nameKey(heading.slice(0, 100))
    .replace(ASIDES, "")
    .replace("reference", "ref")
    .replace(/[^a-z\d]/g, "");
}

interface Meaning {
  field: ImportField;
  rank: number;
}

const MEANINGS = new Map(
  IMPORT_FIELDS.flatMap((field) =>
    USUAL_HEADINGS[field].split(", ").map((name, rank): [string, Meaning] => [bare(name), { field, rank }]),
  ),
);

export function meaningOf(heading: string): Meaning | undefined {
  const name = bare(heading.replace("#", " no"));
  const numbered = MEANINGS.get(name.replace(NUMBERED, ""));
  return MEANINGS.get(name) ?? (numbered?.field === "clientRef" ? numbered : undefined);
}

/** Prices are kept without tax, so a column that includes it comes last. */
export function bestHeading(field: ImportField, headings: readonly string[]): string | undefined {
  const rank = (heading: string): number =>
    (meaningOf(heading)?.rank ?? 0) + (WITH_TAX.test(heading) ? 100 : 0);
  return headings
    .filter((heading) => meaningOf(heading)?.field === field)
    .sort((a, b) => rank(a) - rank(b))[0];
}

const MONEY_WORDS =
  /price|cost|value|amount|total|budget|quote|estimate|invoice|margin|profit|deposit|charge|claim|[$£€]|\b(rates?|fees?|gst|tax|vat|paid|sum|aud|nzd|cad|usd)\b/i;
const OTHER_FIGURES =
  /\b(no|number|id|ref|code|centre|center|date|qty|quantity|area|length|width|depth|volume|hours|days|m|mm|m2|m3|lat|lng|latitude|longitude|chainage)\b/;
const PER_UNIT = /price|rate|\bper\b|[$£€/]/i;
const AMOUNT = /[$£€] ?\d|\d ?[$£€]|\b(AUD|NZD|CAD|USD) ?\d|\d ?(AUD|NZD|CAD|USD)\b/;
const WITH_CENTS = /^-?[\d,. ]+[.,]\d\d$/;

/** Crew read notes and never prices, so this errs towards yes. `values` has no empty ones. */
export function holdsMoney(heading: string, values: readonly string[]): boolean {
  if (values.some((value) => AMOUNT.test(value))) return true;
  if (!values.some((value) => /\d/.test(value))) return false;
  const words = heading.normalize("NFKC").toLowerCase().replaceAll("_", " ");
  if (OTHER_FIGURES.test(words) && !PER_UNIT.test(words)) return false;
  return MONEY_WORDS.test(words) || values.every((value) => WITH_CENTS.test(value));
}
