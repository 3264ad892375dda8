import { CsvError, parse } from "csv-parse/sync";
import { detectDelimiter } from "hucre/csv";
import { type RowCollector, type Sheet, type SheetRow, UnreadableFile } from "./sheet.js";

/** A first line that names the separator, for Excel. */
const SEPARATOR_LINE = /^sep=(.)[\r\n]/i;

/** Exports write '=x to keep a spreadsheet from running it, and ="007" to keep its zeros. */
function unguarded(cell: string): string {
  return cell.replace(/^'(?=[-=+@＝＋－＠])/, "").replace(/^="(.*)"$/, "$1");
}

export function readCsv(text: string, collector: RowCollector): Sheet {
  // csv-parse's own discovery throws on quotes and on any character beyond ASCII.
  const delimiter = SEPARATOR_LINE.exec(text)?.[1] ?? detectDelimiter(text);
  const rows: SheetRow[] = [];
  try {
    parse(text, {
      delimiter,
      record_delimiter: ["\r\n", "\n", "\r"],
      relax_column_count: true,
      relax_quotes: true,
      skip_empty_lines: true,
      trim: true,
      on_record: (cells, { records, empty_lines }) => {
        collector.add(rows, records + empty_lines, cells.map(unguarded));
        return null;
      },
    });
  } catch (error) {
    throw error instanceof CsvError ? new UnreadableFile("openQuote") : error;
  }
  return { name: "", rows };
}
