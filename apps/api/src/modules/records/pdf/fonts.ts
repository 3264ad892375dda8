/** The record's two typefaces, and what becomes of text that they cannot print. */
import { createRequire } from "node:module";

import type { Font } from "fontkit";

export type Fonts = Record<"regular" | "bold", Font>;

/** Stands in for each character that the font lacks. The page's foot then says so. */
export const UNPRINTABLE = "\uFFFD";

const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;
const SPACE_BETWEEN_RIGHT_TO_LEFT = /(?<=[\p{sc=Arabic}\p{sc=Hebrew}]) (?=[\p{sc=Arabic}\p{sc=Hebrew}])/gu;

/** Opened for each document: a font remembers its glyphs' characters, and one user's must not reach another's file. */
export async function openFonts(): Promise<Fonts> {
  const { open } = await import("fontkit");
  const { resolve } = createRequire(import.meta.url);
  const face = (name: string): Promise<Font> =>
    open(resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`)) as Promise<Font>;
  return { regular: await face("DejaVuSansCondensed"), bold: await face("DejaVuSansCondensed-Bold") };
}

/** As one paragraph. PDFKit sets words from left to right, so a right-to-left phrase is joined into one. */
export function printable(text: string, font: Font): string {
  return text
    .normalize("NFC")
    .replace(INVISIBLE, "")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .replace(SPACE_BETWEEN_RIGHT_TO_LEFT, "\u00A0")
    .replace(/[^ -~]/gu, (letter) =>
      font.hasGlyphForCodePoint(letter.codePointAt(0) ?? 0) ? letter : UNPRINTABLE,
    );
}
