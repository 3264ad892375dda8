/** The record's two typefaces, and what becomes of text that they cannot print. */
import { createRequire } from "node:module";

import type { Font } from "fontkit";

export type Fonts = Record<"regular" | "bold", Font>;

/** Stands in for each character that the font lacks. The page's foot then says so. */
export const UNPRINTABLE = "\uFFFD";

const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;
const SPACE_BETWEEN_RIGHT_TO_LEFT = /(?<=[\p{sc=Arabic}\p{sc=Hebrew}]) (?=[\p{sc=Arabic}\p{sc=Hebrew}])/gu;

/** Opened for each document, because embedding a font spoils the characters that it remembers for its glyphs. */
export async function openFonts(): Promise<Fonts> {
  const { open } = await import("fontkit");
  const { resolve } = createRequire(import.meta.url);
  const face = async (name: string): Promise<Font> => {
    const font = (await open(resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`))) as Font;
    // A font's first layout parses its tables. Done one by one, that holds other requests up for less.
    font.layout("a");
    return font;
  };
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
