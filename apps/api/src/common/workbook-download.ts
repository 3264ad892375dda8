/** Tables as the sheets of one Excel workbook, with typed cells. No cell is ever a formula. */
import { type DayRange, LIMITS, showCount } from "@concrete/domain";
import type { StreamableFile } from "@nestjs/common";
import type { Cell as ExcelCell } from "write-excel-file/node";

import { refuse } from "./errors.js";
import { fileDownload } from "./file-download.js";
import { type Cell, cellText, type Table } from "./table-cells.js";
import { type PackedSheet, packRows, writeWorkbook } from "./workbook-thread.js";

const XLSX = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";
const HEADING_STYLE = { fontWeight: "bold", textColor: "#ffffff", backgroundColor: "#1e3a8a" } as const;
/** In characters. */
const WIDEST_COLUMN = 44;

function toExcel(cell: Cell): ExcelCell {
  // The text format keeps it text even when someone edits the cell.
  if (typeof cell === "string") return cell ? { value: cell, format: "@" } : null;
  if (cell === null || typeof cell === "number") return cell;
  if (cell.type === "day") return { value: new Date(cell.text), format: "yyyy-mm-dd" };
  const decimals = cell.text.length - cell.text.indexOf(".") - 1;
  return { value: Number(cell.text), format: `#,##0.${"0".repeat(decimals)}` };
}

/** Wide enough that no number or date shows as ####. */
function widthFor(cell: Cell): number {
  return Math.min(WIDEST_COLUMN, Math.ceil(String(cellText(cell) ?? "").length * 1.2) + 2);
}

function refuseTooLong(): never {
  const most = showCount(LIMITS.workbookRows, "row");
  refuse(
    400,
    `A workbook holds up to ${most}. Choose a shorter range or one client, or share the CSV files.`,
  );
}

/** The library holds every cell in memory, so the rows are limited. */
export async function workbookDownload(
  name: string,
  { from, to }: DayRange,
  tables: Record<string, Table>,
): Promise<StreamableFile> {
  const sheets: PackedSheet[] = [];
  let rowCount = 0;
  for (const [sheet, { headings, pages }] of Object.entries(tables)) {
    let widths = headings.map(widthFor);
    const packed = [packRows([headings.map((value) => ({ value, ...HEADING_STYLE }))])];
    for await (const rows of pages) {
      rowCount += rows.length;
      if (rowCount > LIMITS.workbookRows) refuseTooLong();
      for (const row of rows)
        widths = row.map((cell, column) => Math.max(widths[column] ?? 0, widthFor(cell)));
      packed.push(packRows(rows.map((row) => row.map(toExcel))));
    }
    sheets.push({ sheet, stickyRowsCount: 1, columns: widths.map((width) => ({ width })), packed });
  }
  return fileDownload(`${name}-${from}-to-${to}.xlsx`, XLSX, [await writeWorkbook(sheets)]);
}
