import { unzipSync } from "fflate";
import { type CellValue, formatValue, readXlsx, type SheetFilterInfo, streamXlsxRows } from "hucre";
import {
  type Cell,
  type ReadRequest,
  type RowCollector,
  type Sheet,
  type SheetRow,
  UnreadableFile,
} from "./sheet.js";

const MINUTE_MS = 60_000;
const MOST_DEFLATE_RATIO = 1032;
/** Unzipped. A workbook of this size takes seconds to load, so its rows are counted first. */
const LARGE_BYTES = 16 * 2 ** 20;

/** By the zip's own directory. The workbook reader holds each part to its stated size, unless that is zero. */
function unzippedBytes(bytes: Uint8Array): number {
  let total = 0;
  unzipSync(bytes, {
    filter: ({ originalSize, size }) => {
      total += originalSize || size * MOST_DEFLATE_RATIO;
      return false;
    },
  });
  return total;
}

/** A workbook's dates have no zone, and the reader hands them over as if in UTC. */
function dateText(date: Date, format: string): string {
  const minute = new Date(Math.round(date.getTime() / MINUTE_MS) * MINUTE_MS);
  const [day = "", time = ""] = minute.toISOString().slice(0, -8).split("T");
  if (day < "1905") return time;
  return time === "00:00" && !/h/i.test(format) ? day : `${day} ${time}`;
}

function toCell(value: CellValue, format = "General"): Cell {
  if (value instanceof Date) return dateText(value, format);
  if (typeof value !== "number") return String(value ?? "");
  // A spreadsheet keeps 15 digits. Those after them are left over from binary arithmetic.
  const number = Number(value.toPrecision(15));
  return { number, text: format === "General" ? String(number) : formatValue(number, format).trim() };
}

function isShown({ hidden, veryHidden }: SheetFilterInfo): boolean {
  return !hidden && !veryHidden;
}

async function hasMoreRows(bytes: Uint8Array, most: number): Promise<boolean> {
  const sheets: SheetFilterInfo[] = [];
  const listOnly = (sheet: SheetFilterInfo): boolean => {
    sheets.push(sheet);
    return false;
  };
  await readXlsx(bytes, { sheets: listOnly });
  for (const { name } of sheets.filter(isShown)) {
    let count = 0;
    for await (const { values } of streamXlsxRows(bytes, { sheet: name })) {
      if (values.some(Boolean) && ++count > most) return true;
    }
  }
  return false;
}

export async function readWorkbook(
  { bytes, limits }: ReadRequest,
  collector: RowCollector,
): Promise<Sheet[]> {
  const size = unzippedBytes(bytes);
  if (size > limits.unzippedBytes || (size > LARGE_BYTES && (await hasMoreRows(bytes, limits.rows))))
    throw new UnreadableFile("tooLarge");
  const { sheets } = await readXlsx(bytes, { readStyles: true, sheets: isShown });
  return sheets.map((sheet) => {
    const rows: SheetRow[] = [];
    sheet.rows.forEach((values, row) => {
      const cells = values.map((value, at) => toCell(value, sheet.cells?.get(`${row},${at}`)?.style?.numFmt));
      collector.add(rows, row + 1, cells);
    });
    return { name: sheet.name, rows };
  });
}
