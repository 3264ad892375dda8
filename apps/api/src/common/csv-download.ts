/** The one CSV dialect: RFC 4180, with a byte-order mark and with formulas defused. */
import type { DayRange } from "@concrete/domain";
import type { StreamableFile } from "@nestjs/common";
import { writeCsv } from "hucre/csv";

import { fileDownload } from "./file-download.js";
import { type Cell, cellText, type Table } from "./table-cells.js";

const BYTE_ORDER_MARK = "\uFEFF";
const LINE_END = "\r\n";
/** Some spreadsheets take the full-width signs for the plain ones, which hucre's own rule leaves out. */
const FORMULA_START = /^[-=+@\t\r＝＋－＠]/;

function defused(cell: Cell): string | number | null {
  return typeof cell === "string" && FORMULA_START.test(cell) ? `'${cell}` : cellText(cell);
}

function linesOf(rows: Cell[][]): string {
  const values = rows.map((row) => row.map(defused));
  return rows.length === 0 ? "" : writeCsv(values, { lineSeparator: LINE_END }) + LINE_END;
}

async function* csvText({ headings, pages }: Table): AsyncGenerator<string> {
  yield BYTE_ORDER_MARK + linesOf([headings]);
  for await (const rows of pages) yield linesOf(rows);
}

export function csvDownload(name: string, { from, to }: DayRange, table: Table): Promise<StreamableFile> {
  return fileDownload(`${name}-${from}-to-${to}.csv`, "text/csv; charset=utf-8", csvText(table));
}
