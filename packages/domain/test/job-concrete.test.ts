import { expect, it } from "vitest";

import { jobConcrete, overrunPct, QA_STAGES, qaGaps } from "../src/index.js";

const SLAB = { shape: "slab", lengthM: 10, widthM: 3, depthM: 0.1, wastePct: 10, bulking: null };
const DIG = { ...SLAB, shape: "excavation", bulking: 1.25 };
const order = (quantity, rest?) => ({ isConcrete: true, unit: "m3", status: "ordered", quantity, ...rest });

it.each([
  [3.2, 0, 0],
  [3.4, 0, 0],
  [5, 1600, 47],
])("a slab that needs 3.4 m³ and books %d is %i litres over, %i per cent", (m3, litres, pct) => {
  const concrete = jobConcrete([SLAB], [order(m3)]);
  expect([concrete.overrunLitres, overrunPct(concrete)]).toEqual([litres, pct]);
});

it.each([
  ["nothing", [], [], true, false],
  ["only a booking", [], [order(5)], true, false],
  ["a dig", [DIG], [], false, true],
  ["a dig and concrete booked", [DIG], [order(5)], true, false],
  ["a dig and a cancelled booking", [DIG], [order(5, { status: "cancelled" })], false, true],
  ["a dig and sand", [DIG], [order(5, { isConcrete: false })], false, true],
  ["a dig and a slab", [DIG, SLAB], [order(3.4)], false, false],
])(
  "tells whether a job with %s is unmeasured or excavation only",
  (_, parts, orders, unmeasured, excavationOnly) => {
    expect(jobConcrete(parts, orders)).toMatchObject({ unmeasured, excavationOnly, overrunLitres: 0 });
  },
);

it("misses no finish photo until sign-off", () => {
  expect(qaGaps(QA_STAGES, ["boxing"], false)).toEqual(["before", "pour"]);
  expect(qaGaps(QA_STAGES, ["boxing"], true)).toEqual(["before", "pour", "finish"]);
});
