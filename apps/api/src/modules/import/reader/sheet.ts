/** What the reading process is asked, and what it returns. */

/** A workbook's number comes with the text that its format shows, such as 00123 or $1,317.92. */
export type Cell = string | { text: string; number: number };

export interface SheetRow {
  /** From 1, counting empty rows. */
  number: number;
  cells: Cell[];
}

/** It has no empty rows. */
export interface Sheet {
  name: string;
  rows: SheetRow[];
}

export interface ReadRequest {
  bytes: Uint8Array;
  limits: { unzippedBytes: number; rows: number; columns: number; characters: number };
}

export type FileFault = "picture" | "pdf" | "otherKind" | "damaged" | "openQuote" | "tooLarge";

export type ReadResponse = { sheets: Sheet[] } | { fault: FileFault };

export class UnreadableFile extends Error {
  constructor(readonly fault: FileFault) {
    super(fault);
  }
}

export function textOf(cell: Cell | undefined = ""): string {
  return typeof cell === "string" ? cell : cell.text;
}

/** Tidies a file's rows as they are read, and stops at its limits. */
export class RowCollector {
  private characters = 0;

  constructor(private readonly limits: ReadRequest["limits"]) {}

  add(rows: SheetRow[], number: number, raw: Cell[]): void {
    const cells = raw.map((cell) => (typeof cell === "string" ? tidy(cell) : cell));
    if (cells.every((cell) => cell === "")) return;
    const { columns, characters } = this.limits;
    for (const cell of cells) this.characters += textOf(cell).length;
    if (rows.length >= this.limits.rows || this.characters > characters || cells.slice(columns).some(Boolean))
      throw new UnreadableFile("tooLarge");
    rows.push({ number, cells: cells.slice(0, columns) });
  }
}

/** Control characters and halves of a surrogate pair, which cannot be stored or shown. */
const UNPRINTABLE = /[^\P{Cc}\n\t]|\p{Surrogate}/gu;

function tidy(text: string): string {
  return text && text.replace(/\r\n?/g, "\n").replace(UNPRINTABLE, "").normalize().trim();
}
