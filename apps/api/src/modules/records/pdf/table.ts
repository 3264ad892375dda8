/** Tables whose rows never split, and whose headings repeat on each page. */
import { setImmediate as nextTurn } from "node:timers/promises";

import { type Block, type Box, COLORS, PAGE, text } from "./layout.js";
import type { RecordDocument } from "./record-document.js";

export interface Column {
  heading: string;
  unit?: string;
  /** A column of figures is as wide as its widest. The others share what is left, in these proportions. */
  share?: number;
}

export interface Row {
  cells: Block[];
  /** A totals row. It stays with the row above it. */
  tinted?: boolean;
}

/** Where a row's last cell was drawn. */
export interface CellPlace extends Box {
  pageNumber: number;
}

/** The headings and a couple of short rows. */
export const LEAST_TABLE_HEIGHT = 90;
const PAD_X = 4;
const PAD_Y = 4;
/** However large the figures are, the words keep this much. */
const LEAST_TEXT_WIDTH = 110;

function headingOf({ heading, unit = "" }: Column): Block {
  return [text(heading, "columnHeading"), text(unit, "columnHeading")];
}

function widthsOf(document: RecordDocument, columns: readonly Column[], rows: readonly Row[]): number[] {
  const fitted = columns.map((column, index) => {
    if (column.share) return 0;
    const paragraphs = [...headingOf(column), ...rows.flatMap(({ cells }) => cells[index] ?? [])];
    return (
      paragraphs.reduce((most, paragraph) => Math.max(most, document.widthOf(paragraph)), 22) + 2 * PAD_X + 3
    );
  });
  const wanted = fitted.reduce((sum, width) => sum + width, 0);
  const spare = Math.max(LEAST_TEXT_WIDTH, PAGE.width - wanted);
  const shares = columns.reduce((sum, { share = 0 }) => sum + share, 0);
  return columns.map(({ share }, index) =>
    share ? (spare * share) / shares : ((fitted[index] ?? 0) * (PAGE.width - spare)) / wanted,
  );
}

/** With no headings it is a form of labels and values. */
export async function addTable(
  document: RecordDocument,
  columns: readonly Column[],
  rows: readonly Row[],
): Promise<CellPlace[]> {
  let left: number = PAGE.left;
  const boxes = widthsOf(document, columns, rows).map((width, index): Omit<Box, "y"> => {
    const x = left + PAD_X;
    left += width;
    return { x, width: width - 2 * PAD_X, align: columns[index]?.share ? "left" : "right" };
  });
  const heightOf = (cells: Block[]): number =>
    Math.max(...boxes.map(({ width }, index) => document.heightOf(cells[index] ?? [], width))) +
    2 * PAD_Y -
    1;
  const drawRow = (cells: Block[], height: number, fill?: string): void => {
    const top = document.y;
    if (fill) document.pdf.rect(PAGE.left, top, PAGE.width, height).fill(fill);
    boxes.forEach((box, index) => document.draw(cells[index] ?? [], { ...box, y: top + PAD_Y }));
    document.y = top + height;
    document.rule(document.y, COLORS.border);
  };

  const headings = columns.map(headingOf);
  const headingsHeight = columns.some(({ heading }) => heading) ? heightOf(headings) : 0;
  const places: CellPlace[] = [];
  for (const [index, { cells, tinted }] of rows.entries()) {
    const height = heightOf(cells);
    const next = rows[index + 1];
    const needed = height + (index === 0 ? headingsHeight : 0) + (next?.tinted ? heightOf(next.cells) : 0);
    if (document.makeRoom(needed) || index === 0) {
      if (headingsHeight > 0) drawRow(headings, headingsHeight, COLORS.navy);
      else document.rule(document.y, COLORS.border);
    }
    places.push({ x: 0, width: 0, ...boxes.at(-1), y: document.y + PAD_Y, pageNumber: document.pageNumber });
    drawRow(cells, height, tinted ? COLORS.tint : undefined);
    await nextTurn();
  }
  return places;
}

/** Labels beside their values. A field with no value is left out. */
export async function addFields(document: RecordDocument, fields: [string, Block][]): Promise<void> {
  const filled = fields.filter(([, value]) => value.some((paragraph) => paragraph.text));
  await addTable(
    document,
    [1, 4.5].map((share) => ({ heading: "", share })),
    filled.map(([label, value]) => ({ cells: [[text(label, "label")], value] })),
  );
}
