/** What a client pays by: slab area, and kerb and footing length. Kept in whole units, so that sums are exact. */
import { litresToM3 } from "./amounts.js";
import type { Dimensions } from "../records.js";
import type { Shape } from "../vocabulary.js";
import { jobConcrete } from "./volume.js";

export const CONCRETE_SHAPES = ["slab", "kerb", "footing"] as const;
export type ConcreteShape = (typeof CONCRETE_SHAPES)[number];

export interface StoredQuantities {
  /** Square decimetres, which are hundredths of a square metre. */
  slabDm2: number;
  kerbMm: number;
  footingMm: number;
}

export interface Quantities {
  slabM2: number;
  kerbM: number;
  footingM: number;
}

const MM2_PER_DM2 = 10_000;

function toMm(metres: number): number {
  return Math.round(metres * 1000);
}

function areaDm2({ lengthM, widthM }: Dimensions): number {
  return Math.floor((toMm(lengthM) * toMm(widthM) + MM2_PER_DM2 / 2) / MM2_PER_DM2);
}

export function jobQuantities(recorded: readonly (Dimensions & { uncounted?: boolean })[]): StoredQuantities {
  const total = (shape: Shape, amount: (size: Dimensions) => number): number =>
    recorded.reduce((sum, size) => sum + (size.shape === shape && !size.uncounted ? amount(size) : 0), 0);
  const length = (size: Dimensions): number => toMm(size.lengthM);
  return {
    slabDm2: total("slab", areaDm2),
    kerbMm: total("kerb", length),
    footingMm: total("footing", length),
  };
}

export function toQuantities({ slabDm2, kerbMm, footingMm }: StoredQuantities): Quantities {
  return { slabM2: slabDm2 / 100, kerbM: kerbMm / 1000, footingM: footingMm / 1000 };
}

/** The five columns of a claim. Null where a row has nothing to say. */
export type ClaimAmounts = Record<keyof Quantities | "pouredM3" | "spoilM3", number | null>;

/** What one measurement adds to its job's figures. */
export function measurementAmounts(size: Dimensions): ClaimAmounts {
  const { slabM2, kerbM, footingM } = toQuantities(jobQuantities([size]));
  const { measuredLitres, spoilLitres } = jobConcrete([size], []);
  const isDig = size.shape === "excavation";
  return {
    slabM2: size.shape === "slab" ? slabM2 : null,
    kerbM: size.shape === "kerb" ? kerbM : null,
    footingM: size.shape === "footing" ? footingM : null,
    pouredM3: isDig ? null : litresToM3(measuredLitres),
    spoilM3: isDig ? litresToM3(spoilLitres) : null,
  };
}
