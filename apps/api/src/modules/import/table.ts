/** Finds the list of jobs in a file's sheets: its headings, its rows, and which column fills which field. */
import {
  IMPORT_FIELDS,
  type ImportChoices,
  type ImportField,
  type ImportPreview,
  nameKey,
  type RowPlace,
} from "@concrete/domain";
import { refuseField } from "../../common/errors.js";
import { bestHeading, meaningOf } from "./headings.js";
import { type Cell, type Sheet, type SheetRow, textOf } from "./reader/sheet.js";

export interface TableRow {
  place: RowPlace;
  /** In the order of the table's headings. */
  cells: Cell[];
  /** It has more cells than there are headings, so some may stand under the wrong one. */
  overflows: boolean;
}

export interface Table {
  headings: string[];
  /** Each field's place among the headings. */
  fields: Partial<Record<ImportField, number>>;
  /** Titles and the like. */
  above: TableRow[];
  rows: TableRow[];
  sheets: ImportPreview["sheets"];
}

interface HeadedSheet extends Sheet {
  headerAt: number;
  headings: string[];
  score: number;
}

const HEADER_WITHIN = 50;

function columnLetters(at: number): string {
  return (at < 26 ? "" : columnLetters(Math.floor(at / 26) - 1)) + String.fromCharCode(65 + (at % 26));
}

/** Every column gets a name of its own, so that a heading can stand for it. */
function nameColumns({ cells }: SheetRow): string[] {
  const taken = new Set<string>();
  return cells.map((cell, at) => {
    const text = textOf(cell).replace(/\s+/g, " ").slice(0, 100);
    const column = `Column ${columnLetters(at)}`;
    const name = taken.has(nameKey(text)) ? `${text} (${column})` : text || column;
    taken.add(nameKey(name));
    return name;
  });
}

function best<T>(items: readonly T[], score: (item: T) => number): T | undefined {
  const scores = items.map(score);
  return items[scores.indexOf(Math.max(...scores))];
}

/** The header is the row with the most headings that we know, among those that are too wide to be titles. */
function findHeader(sheet: Sheet, named: ReadonlySet<string>): HeadedSheet[] {
  const filled = ({ cells }: SheetRow): string[] => cells.map((cell) => textOf(cell)).filter(Boolean);
  const known = (row: SheetRow): number =>
    filled(row).filter((text) => meaningOf(text) ?? named.has(nameKey(text))).length;
  const top = sheet.rows.slice(0, HEADER_WITHIN);
  const widest = Math.max(...top.map((row) => filled(row).length));
  const header = best(
    top.filter((row) => filled(row).length > widest / 2 || known(row) > 1),
    known,
  );
  if (!header) return [];
  const headerAt = top.indexOf(header);
  const score = headerAt === sheet.rows.length - 1 ? -1 : known(header);
  return [{ ...sheet, headerAt, headings: nameColumns(header), score }];
}

function placeOf(heading: string, headings: readonly string[]): number {
  return headings.findIndex((other) => nameKey(other) === nameKey(heading));
}

/** Unless the owner chooses: the likeliest sheet, and every other that has the same known headings. */
function chooseSheets(sheets: HeadedSheet[], chosen: string[] | undefined): HeadedSheet[] {
  if (chosen) {
    const used = sheets.filter(({ name }) => chosen.includes(name));
    return used.length > 0 ? used : refuseField(400, "sheets", "Choose at least one of the file's sheets.");
  }
  const main = best(sheets, ({ score }) => score);
  const known = main?.headings.filter(meaningOf) ?? [];
  const isAlike = ({ headings }: HeadedSheet): boolean =>
    known.length > 0 && known.every((heading) => placeOf(heading, headings) >= 0);
  return sheets.filter((sheet) => sheet === main || isAlike(sheet));
}

function matchFields(headings: string[], chosen: ImportChoices["columns"] = {}): Table["fields"] {
  const fields: Table["fields"] = {};
  for (const field of IMPORT_FIELDS) {
    const heading = chosen[field];
    if (!heading) continue;
    fields[field] = placeOf(heading, headings);
    if (fields[field] < 0) refuseField(400, "columns", `The file has no column headed "${heading}".`);
  }
  const free = headings.filter((_, at) => !Object.values(fields).includes(at));
  for (const field of IMPORT_FIELDS) {
    // A job cannot have an end alone, so such a column is better kept in the notes.
    if (chosen[field] !== undefined || (field === "endAt" && fields.startAt === undefined)) continue;
    const heading = bestHeading(field, free);
    if (heading) fields[field] = headings.indexOf(heading);
  }
  return fields;
}

function rowsOf(sheet: HeadedSheet, headings: string[], sheetName: string | undefined): TableRow[] {
  const width = sheet.headings.length;
  const sources = headings.map((heading) => placeOf(heading, sheet.headings));
  const body = sheet.rows.slice(sheet.headerAt + 1);
  // Some exports end every row but the header with a separator.
  const usualWidth = Math.max(width, Math.min(...body.map(({ cells }) => cells.length)));
  return body.map(({ number, cells }) => ({
    place: { row: number, sheet: sheetName },
    cells: sources.map((at) => cells[at] ?? ""),
    overflows: cells.length > usualWidth || cells.slice(width).some(Boolean),
  }));
}

export function findTable(sheets: Sheet[], choices: ImportChoices): Table {
  const named = new Set(Object.values(choices.columns ?? {}).map((heading) => nameKey(heading ?? "")));
  const headed = sheets.flatMap((sheet) => findHeader(sheet, named));
  const used = chooseSheets(headed, choices.sheets);
  const nameOf = ({ name }: Sheet): string | undefined => (headed.length > 1 ? name : undefined);
  const headings = [...new Map(used.flatMap((sheet) => sheet.headings).map((h) => [nameKey(h), h])).values()];
  return {
    headings,
    fields: matchFields(headings, choices.columns),
    above: used.flatMap((sheet) =>
      sheet.rows.slice(0, sheet.headerAt).map(({ number, cells }) => ({
        place: { row: number, sheet: nameOf(sheet) },
        cells,
        overflows: false,
      })),
    ),
    rows: used.flatMap((sheet) => rowsOf(sheet, headings, nameOf(sheet))),
    sheets:
      headed.length > 1 ? headed.map((sheet) => ({ name: sheet.name, used: used.includes(sheet) })) : [],
  };
}

export function cellOf({ fields }: Table, { cells }: TableRow, field: ImportField): Cell {
  return cells[fields[field] ?? -1] ?? "";
}
