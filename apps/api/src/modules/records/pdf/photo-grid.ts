/** A job's photos, two to a row, each whole and over its own facts. */
import { setImmediate as nextTurn } from "node:timers/promises";

import type { PhotoRow } from "@concrete/database";
import { capitalise, showDayAndTime, showPlace } from "@concrete/domain";

import type { RecordOptions } from "../job-record.js";
import type { PrintPicture } from "../print-picture.js";
import { type Block, COLORS, PAGE, text } from "./layout.js";
import type { RecordDocument } from "./record-document.js";

export interface PrintedPhoto {
  photo: PhotoRow;
  /** Null when the store has lost it. */
  picture: PrintPicture | null;
}

interface Tile {
  picture: PrintPicture | null;
  facts: Block;
}

const GAP = 13;
const WIDTH = (PAGE.width - GAP) / 2;
/** Three rows of landscape photos fill a page, as do two with upright ones. */
const LANDSCAPE_HEIGHT = 176;
const UPRIGHT_HEIGHT = 270;
const MISSING = "Picture missing: its file is lost or damaged.";

function factsOf(photo: PhotoRow, all: readonly PhotoRow[], { nameOf, timeZone }: RecordOptions): Block {
  const sameStage = all.filter(({ stage }) => stage === photo.stage);
  const position = sameStage.length > 1 ? `, ${sameStage.indexOf(photo) + 1} of ${sameStage.length}` : "";
  return [
    text(capitalise(photo.stage) + position, "label"),
    text(photo.caption),
    text(`${nameOf(photo.createdBy)} · ${showDayAndTime(photo.takenAt, timeZone)}`, "note"),
    text(showPlace(photo), "note"),
    text(photo.late && `Late: received ${showDayAndTime(photo.createdAt, timeZone)}`, "warning"),
  ];
}

function addRow(document: RecordDocument, tiles: Tile[], heading: string | null): void {
  const hasUpright = tiles.some(({ picture }) => picture && picture.height > picture.width);
  const frame = hasUpright ? UPRIGHT_HEIGHT : LANDSCAPE_HEIGHT;
  const height = frame + 5 + Math.max(...tiles.map(({ facts }) => document.heightOf(facts, WIDTH)));
  if (heading) document.addHeading(heading, height);
  else document.makeRoom(height);
  const { pdf, y } = document;
  tiles.forEach(({ picture, facts }, index) => {
    const x = PAGE.left + index * (WIDTH + GAP);
    if (picture) {
      pdf.image(picture.jpeg, x, y, { fit: [WIDTH, frame], valign: "bottom" });
    } else {
      pdf.rect(x, y, WIDTH, frame).fill(COLORS.tint);
      document.draw([text(MISSING, "warning")], { x, y: y + frame / 2 - 5, width: WIDTH, align: "center" });
    }
    document.draw(facts, { x, y: y + frame + 5, width: WIDTH });
  });
  document.y = y + height + 8;
}

export async function addPhotoGrid(
  document: RecordDocument,
  printed: readonly PrintedPhoto[],
  options: RecordOptions,
): Promise<void> {
  const photos = printed.map(({ photo }) => photo);
  for (let first = 0; first < printed.length; first += 2) {
    const tiles = printed
      .slice(first, first + 2)
      .map(({ photo, picture }) => ({ picture, facts: factsOf(photo, photos, options) }));
    addRow(document, tiles, first === 0 ? `Photos (${photos.length})` : null);
    await nextTurn();
  }
}
