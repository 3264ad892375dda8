/** The rows of a shared file, defined once for CSV and for Excel. */
import type { Day, Money } from "@concrete/domain";

/** A CSV file holds its text, and a workbook the date or number that the text spells. */
export interface TypedCell {
  type: "day" | "decimal";
  text: string;
}

/** A string is always text, even "004512". A number is a count. Null leaves the cell empty. */
export type Cell = string | number | TypedCell | null;

/** Each column's heading, and how to read its cell from a row. */
export type Columns<Row> = Record<string, (row: Row) => Cell>;

type Pages<Row> = Iterable<readonly Row[]> | AsyncIterable<readonly Row[]>;

export interface Table {
  headings: string[];
  /** Read once, a page of rows at a time. */
  pages: AsyncIterable<Cell[][]>;
}

export function dayCell(day: Day | null): Cell {
  return day === null ? null : { type: "day", text: day };
}

export function moneyCell(money: Money): Cell {
  return { type: "decimal", text: money };
}

/** Lengths and volumes have three decimals, and areas two. */
export function decimalCell(amount: number | null, decimals = 3): Cell {
  return amount === null ? null : { type: "decimal", text: amount.toFixed(decimals) };
}

export function cellText(cell: Cell): string | number | null {
  return typeof cell === "object" && cell !== null ? cell.text : cell;
}

export function tableOf<Row>(columns: Columns<Row>, rowPages: Pages<Row>): Table {
  const readers = Object.values(columns);
  async function* pages(): AsyncGenerator<Cell[][]> {
    for await (const rows of rowPages) yield rows.map((row) => readers.map((read) => read(row)));
  }
  return { headings: Object.keys(columns), pages: pages() };
}
