/** An A4 document that is filled from the top down, with a running head and numbered pages. */
import { setImmediate as nextTurn } from "node:timers/promises";

import { type Fonts, openFonts, printable, UNPRINTABLE } from "./fonts.js";
import { type Block, type Box, COLORS, PAGE, type Paragraph, text, TEXT_STYLES } from "./layout.js";

export interface Letterhead {
  companyName: string;
  title: string;
  /** At the foot of every page. */
  footnote: string;
  madeAt: Date;
}

const PARAGRAPH_GAP = 1.5;
const SECTION_GAP = 16;
const HEAD_Y = 34;
const FOOT_Y = PAGE.bottom + 16;
const UNPRINTABLE_NOTE = `${UNPRINTABLE} stands for a character that this document cannot print. The original text is kept with the job.`;

export class RecordDocument {
  /** Where the next thing goes. */
  y: number = PAGE.top;
  /** Of the page being filled, from 1. */
  pageNumber = 0;
  private subject = "";
  private readonly pagesWithUnprintable = new Set<number>();

  private constructor(
    readonly pdf: PDFKit.PDFDocument,
    private readonly fonts: Fonts,
    private readonly letterhead: Letterhead,
  ) {}

  /** The libraries are loaded here, so a server that makes no PDF never pays for them. */
  static async open(letterhead: Letterhead): Promise<RecordDocument> {
    const fonts = await openFonts();
    const { default: PDFDocument } = await import("pdfkit");
    const { title, companyName, madeAt } = letterhead;
    const pdf = new PDFDocument({
      size: "A4",
      margin: 0,
      autoFirstPage: false,
      bufferPages: true,
      lang: "en",
      displayTitle: true,
      info: { Title: title, Author: companyName, CreationDate: madeAt },
    });
    for (const [name, font] of Object.entries(fonts)) pdf.registerFont(name, font as unknown as Buffer);
    return new RecordDocument(pdf, fonts, letterhead);
  }

  /** Starts a page under a bookmark. `subject` heads it and those that follow. */
  startPart(subject: string, title: string, subtitle: string): void {
    this.subject = subject;
    this.addPage();
    this.pdf.outline.addItem(title);
    this.add([text(title, "title"), text(subtitle, "subtitle")]);
    this.y += 10;
  }

  /** `keepWith` is the height of what must follow it on the same page. */
  addHeading(heading: string, keepWith: number): void {
    const block = [text(heading, "section")];
    this.y += SECTION_GAP;
    this.makeRoom(this.heightOf(block, PAGE.width) + 4 + keepWith);
    this.add(block);
    this.y += 4;
  }

  add(block: Block): void {
    for (const paragraph of block) {
      this.makeRoom(this.heightOf([paragraph], PAGE.width));
      this.y = this.draw([paragraph], { x: PAGE.left, y: this.y, width: PAGE.width });
    }
  }

  /** Turns the page unless this much is left on it, and says whether it did. */
  makeRoom(height: number): boolean {
    const isFull = this.y + height > PAGE.bottom && this.y > PAGE.top;
    if (isFull) this.addPage();
    return isFull;
  }

  heightOf(block: Block, width: number): number {
    return block.reduce(
      (sum, paragraph) =>
        sum + (paragraph.text ? this.pdf.heightOfString(this.set(paragraph), { width }) + PARAGRAPH_GAP : 0),
      0,
    );
  }

  widthOf(paragraph: Paragraph): number {
    return this.pdf.widthOfString(this.set(paragraph));
  }

  /** Returns where the block ends. */
  draw(block: Block, { x, y, width, align }: Box): number {
    return block.reduce((top, paragraph) => {
      if (!paragraph.text) return top;
      this.pdf.text(this.ink(paragraph), x, top, { width, align, height: Infinity });
      return this.pdf.y + PARAGRAPH_GAP;
    }, y);
  }

  /** Cut with an ellipsis, for text that stands in full elsewhere. */
  drawLine(paragraph: Paragraph, { x, y, width, align }: Box): void {
    this.pdf.text(this.ink(paragraph), x, y, { width, align, lineBreak: false, ellipsis: true });
  }

  rule(y: number, color: string, thickness = 0.5): void {
    this.pdf.rect(PAGE.left, y - thickness / 2, PAGE.width, thickness).fill(color);
  }

  /** Draws on a page that is already written. */
  amend(pageNumber: number, draw: () => void): void {
    this.pdf.switchToPage(pageNumber - 1);
    draw();
    this.pdf.switchToPage(this.pageNumber - 1);
  }

  async finish(): Promise<void> {
    const foot = { x: PAGE.left, y: FOOT_Y, width: PAGE.width };
    for (let page = 1; page <= this.pageNumber; page += 1) {
      this.amend(page, () => {
        this.rule(FOOT_Y - 6, COLORS.divider);
        this.draw([text(`Page ${page} of ${this.pageNumber}`, "note")], { ...foot, align: "right" });
        const notes = [this.letterhead.footnote, this.pagesWithUnprintable.has(page) && UNPRINTABLE_NOTE];
        this.draw(
          notes.map((note) => text(note, "note")),
          foot,
        );
      });
      await nextTurn();
    }
    this.pdf.flushPages();
    await nextTurn();
    this.pdf.end();
  }

  private addPage(): void {
    this.pdf.addPage();
    this.pageNumber += 1;
    this.y = PAGE.top;
    const width = PAGE.width / 2 - 6;
    this.drawLine(text(this.letterhead.companyName, "section"), { x: PAGE.left, y: HEAD_Y, width });
    const right = { x: PAGE.left + PAGE.width - width, y: HEAD_Y + 3, width };
    this.drawLine(text(this.subject, "note"), { ...right, align: "right" });
    this.rule(HEAD_Y + 19, COLORS.navy, 1.5);
  }

  /** Chooses the paragraph's type, and returns its text as that can print it. */
  private set({ text: words, style }: Paragraph): string {
    const { font, size } = TEXT_STYLES[style];
    this.pdf.font(font).fontSize(size);
    return printable(words, this.fonts[font]);
  }

  private ink(paragraph: Paragraph): string {
    const words = this.set(paragraph);
    if (words.includes(UNPRINTABLE)) this.pagesWithUnprintable.add(this.pageNumber);
    this.pdf.fillColor(TEXT_STYLES[paragraph.style].color);
    return words;
  }
}
