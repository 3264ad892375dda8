/** The five columns of figures that a job's table and a pack's table share. */
import type { JobRow } from "@concrete/database";
import { type ClaimAmounts, litresToM3, showDecimal, toQuantities } from "@concrete/domain";

import { type Block, type Paragraph, text } from "./layout.js";
import type { RecordDocument } from "./record-document.js";
import type { Column } from "./table.js";

export const AMOUNT_COLUMNS: (Column & { name: keyof ClaimAmounts; decimals: number })[] = [
  { heading: "Slab", unit: "m²", name: "slabM2", decimals: 2 },
  { heading: "Kerb", unit: "m", name: "kerbM", decimals: 3 },
  { heading: "Footing", unit: "m", name: "footingM", decimals: 3 },
  { heading: "Poured", unit: "m³", name: "pouredM3", decimals: 3 },
  { heading: "Spoil", unit: "m³", name: "spoilM3", decimals: 3 },
];

const NOTE =
  "Poured is the measured volume of concrete, without waste. Spoil is the volume dug out, with bulking.";

/** Goes above its table, where it cannot be left alone on a page. */
export function addAmountsNote(document: RecordDocument): void {
  document.add([text(NOTE, "note")]);
  document.y += 3;
}

/** A dash where there is none. */
export function amountCells(amounts: ClaimAmounts | null, style?: Paragraph["style"]): Block[] {
  return AMOUNT_COLUMNS.map(({ name, decimals }) => {
    const amount = amounts?.[name];
    return [text(amount ? showDecimal(amount, decimals) : "–", style)];
  });
}

type Figures = Pick<JobRow, "slabDm2" | "kerbMm" | "footingMm" | "measuredLitres" | "spoilLitres">;

/** From the stored figures that the report sums. */
export function amountsOf(jobs: readonly Figures[]): ClaimAmounts {
  const sum = (name: keyof Figures): number => jobs.reduce((total, job) => total + job[name], 0);
  return {
    ...toQuantities({ slabDm2: sum("slabDm2"), kerbMm: sum("kerbMm"), footingMm: sum("footingMm") }),
    pouredM3: litresToM3(sum("measuredLitres")),
    spoilM3: litresToM3(sum("spoilLitres")),
  };
}

/** Always with cents, so that a column lines up. */
export function showCents(cents: number): string {
  return `$${showDecimal(cents / 100, 2)}`;
}
