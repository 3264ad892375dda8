/** Tables as the sheets of one Excel workbook, with typed cells. No cell is ever a formula. */
import { type DayRange, LIMITS, showCount } from "@concrete/domain";
import type { StreamableFile } from "@nestjs/common";
import type { Cell as ExcelCell } from "write-excel-file/node";

import { refuse } from "./errors.js";
import { fileDownload } from "./file-download.js";
import { type Cell, cellText, type Table } from "./table-cells.js";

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
function widthOf(heading: string, column: number, rows: Cell[][]): number {
  const lengthIn = (row: Cell[]): number => String(cellText(row[column] ?? null) ?? "").length;
  const longest = rows.reduce((most, row) => Math.max(most, lengthIn(row)), heading.length);
  return Math.min(WIDEST_COLUMN, Math.ceil(longest * 1.2) + 2);
}

/** The library writes a whole workbook in one step, during which the server answers nobody, so its rows are limited. */
export async function workbookDownload(
  name: string,
  { from, to }: DayRange,
  tables: Record<string, Table>,
): Promise<StreamableFile> {
  const sheets = [];
  let rowCount = 0;
  for (const [sheet, { headings, pages }] of Object.entries(tables)) {
    const rows: Cell[][] = [];
    for await (const page of pages) {
      rowCount += page.length;
      if (rowCount > LIMITS.workbookRows) {
        const most = showCount(LIMITS.workbookRows, "row");
        refuse(
          400,
          `A workbook holds up to ${most}. Choose a shorter range or one client, or share the CSV files.`,
        );
      }
      for (const row of page) rows.push(row);
    }
    sheets.push({
      sheet,
      stickyRowsCount: 1,
      columns: headings.map((heading, column) => ({ width: widthOf(heading, column, rows) })),
      data: [headings.map((value) => ({ value, ...HEADING_STYLE })), ...rows.map((row) => row.map(toExcel))],
    });
  }
  const { default: writeExcelFile } = await import("write-excel-file/node");
  return fileDownload(`${name}-${from}-to-${to}.xlsx`, XLSX, await writeExcelFile(sheets).toStream());
}
