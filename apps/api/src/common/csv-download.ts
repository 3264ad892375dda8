/** The one CSV dialect: RFC 4180, with a byte-order mark and with formulas defused. */
import type { DayRange } from "@concrete/domain";
import type { StreamableFile } from "@nestjs/common";
import { stringify } from "csv-stringify/sync";

import { fileDownload } from "./file-download.js";

/** Each column's heading, and how to read its cell from a row. Null leaves the cell empty. */
export type CsvColumns<Row> = Record<string, (row: Row) => string | number | null>;

type Pages<Row> = Iterable<readonly Row[]> | AsyncIterable<readonly Row[]>;

const DIALECT = { record_delimiter: "\r\n", quote_record_delimiter: true, escape_formulas: true };

export function csvVolume(m3: number): string {
  return m3.toFixed(3);
}

async function* csvText<Row>(columns: CsvColumns<Row>, pages: Pages<Row>): AsyncGenerator<string> {
  const readers = Object.values(columns);
  yield stringify([Object.keys(columns)], { ...DIALECT, bom: true });
  for await (const rows of pages) {
    yield stringify(
      rows.map((row) => readers.map((read) => read(row))),
      DIALECT,
    );
  }
}

export async function csvDownload<Row>(
  name: string,
  { from, to }: DayRange,
  columns: CsvColumns<Row>,
  pages: Pages<Row>,
): Promise<StreamableFile> {
  return fileDownload(`${name}-${from}-to-${to}.csv`, "text/csv; charset=utf-8", csvText(columns, pages));
}
