import { type Options, stringify } from "csv-stringify/sync";
import writeWorkbook, { type Cell } from "write-excel-file/node";

export function csvOf(rows: string[][], options: Options = {}): Buffer {
  return Buffer.from(stringify(rows, options));
}

/** Takes each sheet's rows by its name. */
export function workbookOf(sheets: Record<string, Cell[][]>): Promise<Buffer> {
  const toCell = (cell: Cell): Cell => (cell instanceof Date ? { value: cell, format: "dd/mm/yyyy" } : cell);
  const all = Object.entries(sheets).map(([sheet, rows]) => ({
    sheet,
    data: rows.map((row) => row.map(toCell)),
  }));
  return writeWorkbook(all).toBuffer();
}

export function importForm(file: Uint8Array | string, fields: object = {}): FormData {
  const form = new FormData();
  form.set("file", new Blob([Buffer.from(file)]), "orders");
  for (const [name, value] of Object.entries(fields))
    form.set(name, typeof value === "string" ? value : JSON.stringify(value));
  return form;
}
