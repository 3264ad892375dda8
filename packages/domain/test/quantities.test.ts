import fc from "fast-check";
import { expect, it } from "vitest";

import {
  jobQuantities,
  measurementAmounts,
  SHAPES,
  showArea,
  showLength,
  toQuantities,
} from "../src/index.js";

function part(shape, lengthM, widthM = 0.3, more = {}) {
  return { shape, lengthM, widthM, depthM: 0.1, wastePct: 10, bulking: null, ...more };
}

const quantitiesOf = (...parts) => toQuantities(jobQuantities(parts));

it.each([
  [90, 1.5, 135],
  [1.005, 1, 1.01],
  [1.004, 1, 1],
  [1.15, 0.7, 0.81],
  [1000, 1000, 1_000_000],
])("a %s × %s slab is %s m², rounded half up", (lengthM, widthM, slabM2) => {
  expect(quantitiesOf(part("slab", lengthM, widthM))).toEqual({ slabM2, kerbM: 0, footingM: 0 });
});

it("rounds each slab before adding, and keeps kerb and footing apart", () => {
  const slabs = [part("slab", 1.005, 1), part("slab", 1.005, 1)];
  const lines = [part("kerb", 0.1), part("kerb", 0.2), part("footing", 6), part("excavation", 5)];
  expect(quantitiesOf(...slabs, ...lines)).toEqual({ slabM2: 2.02, kerbM: 0.3, footingM: 6 });
});

it("leaves out a measurement that arrived after the job closed", () => {
  expect(quantitiesOf(part("kerb", 4), part("kerb", 9, 0.3, { uncounted: true })).kerbM).toBe(4);
});

it("gives a measurement only the amounts of its shape", () => {
  const none = { slabM2: null, kerbM: null, footingM: null, pouredM3: null, spoilM3: null };
  expect(measurementAmounts(part("slab", 10, 3))).toEqual({ ...none, slabM2: 30, pouredM3: 3 });
  expect(measurementAmounts(part("excavation", 5, 1, { depthM: 0.5, bulking: 1.25 }))).toEqual({
    ...none,
    spoilM3: 3.125,
  });
});

it("a job's measurements add up to its quantities", () => {
  const metres = fc.integer({ min: 1, max: 1_000_000 }).map((mm) => mm / 1000);
  const anyPart = fc.tuple(fc.constantFrom(...SHAPES), metres, metres).map((size) => part(...size));
  fc.assert(
    fc.property(fc.array(anyPart), (parts) => {
      for (const [name, whole] of Object.entries(quantitiesOf(...parts))) {
        const sum = parts.reduce((total, one) => total + Math.round(measurementAmounts(one)[name] * 1000), 0);
        expect(sum).toBe(Math.round(whole * 1000));
      }
    }),
    { seed: 2027 },
  );
});

it("shows only the decimals that there are", () => {
  expect([showArea(135), showArea(1200.5), showLength(100), showLength(0.125), showLength(0)]).toEqual([
    "135 m²",
    "1,200.5 m²",
    "100 m",
    "0.125 m",
    "0 m",
  ]);
});
