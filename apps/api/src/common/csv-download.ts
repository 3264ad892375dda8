/** The one CSV dialect: RFC 4180, with a byte-order mark and with formulas defused. */
import type { DayRange } from "@concrete/domain";
import type { StreamableFile } from "@nestjs/common";
import { stringify } from "csv-stringify/sync";

import { fileDownload } from "./file-download.js";
import { cellText, type Table } from "./table-cells.js";

const DIALECT = { record_delimiter: "\r\n", quote_record_delimiter: true, escape_formulas: true };

async function* csvText({ headings, pages }: Table): AsyncGenerator<string> {
  yield stringify([headings], { ...DIALECT, bom: true });
  for await (const rows of pages)
    yield stringify(
      rows.map((row) => row.map(cellText)),
      DIALECT,
    );
}

export function csvDownload(name: string, { from, to }: DayRange, table: Table): Promise<StreamableFile> {
  return fileDownload(`${name}-${from}-to-${to}.csv`, "text/csv; charset=utf-8", csvText(table));
}
