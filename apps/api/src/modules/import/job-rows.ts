/** Tells jobs from the other rows under a header. A row in doubt is a job, so that it shows as a problem. */
import { moneyToCents, nameKey } from "@concrete/domain";
import { readPrice } from "./cell-values.js";
import { textOf } from "./reader/sheet.js";
import { cellOf, type Table, type TableRow } from "./table.js";

const NAMES_A_TOTAL = /\b(sub)?totals?\b|^(sum|gst|tax|vat)\b/i;
const ONLY_TOTAL =
  /^(grand |sub[- ]?)?totals?( (cost|price|value|amount))?( ?\(.*\)| (ex|inc)\w*\.? \w+)?:?$/i;
const FIGURE = /^[^\p{L}]*([A-Z]{1,3}[^\p{L}]*)?$/u;
/** Such as $, (m), AUD or dd/mm/yyyy. */
const UNIT = /^[^\p{L}\d]{0,3}(\p{L}{1,3}[23²³]?|[dmy/.-]{6,10})?[^\p{L}\d]{0,3}$/iu;

export function splitRows(table: Table): { jobs: TableRow[]; others: TableRow[] } {
  const jobs: TableRow[] = [];
  const others: TableRow[] = [];
  const firstHeading = table.headings[table.fields.address ?? 0] ?? "";
  let centsAbove = 0;
  for (const row of table.rows) {
    const address = textOf(cellOf(table, row, "address"));
    const cents = moneyToCents(readPrice(cellOf(table, row, "quotedPrice"), false).value ?? "0");
    const texts = row.cells.map((cell) => textOf(cell)).filter(Boolean);
    const isTotal = (): boolean => {
      if (address) return ONLY_TOTAL.test(address);
      const words = texts.filter((text) => !FIGURE.test(text) || NAMES_A_TOTAL.test(text));
      if (words.length === 0) return cents > 0 && cents === centsAbove && !cellOf(table, row, "clientRef");
      return words.some((text) => ONLY_TOTAL.test(text)) || words.every((text) => NAMES_A_TOTAL.test(text));
    };
    const isUnits = jobs.length === 0 && !address && texts.every((text) => UNIT.test(text));
    const isHeaderAgain =
      address.length === firstHeading.length && nameKey(address) === nameKey(firstHeading);
    const isRuledLine = !texts.some((text) => /[\p{L}\d]/u.test(text));
    if (isUnits || isRuledLine || isHeaderAgain || isTotal()) {
      others.push(row);
    } else {
      jobs.push(row);
      centsAbove += cents;
    }
  }
  return { jobs, others };
}
