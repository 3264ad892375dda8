import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { jobConcrete, measure, showVolume } from "../src/index.js";

const part = (shape, lengthM, widthM, depthM, wastePct, bulking = null) => ({
  shape,
  lengthM,
  widthM,
  depthM,
  wastePct,
  bulking,
});
const order = (quantity, rest = {}) => ({
  quantity,
  unit: "m3",
  isConcrete: true,
  status: "ordered",
  ...rest,
});

describe("a measurement", () => {
  it.each([
    [part("slab", 10, 3, 0.1, 10), 3, 3.4],
    [part("slab", 3, 2, 0.1, 0), 0.6, 0.6],
    [part("slab", 5, 4, 0.1, 10), 2, 2.2],
    [part("footing", 6, 0.3, 0.5, 5), 0.9, 1],
    [part("excavation", 5, 1, 0.5, 10, 1.25), 3.125, 3.6],
    [part("excavation", 5, 1, 0.5, 10), 3.125, 3.6],
    [part("kerb", 0.05, 0.1, 0.1, 0), 0.001, 0.2],
    [part("slab", 2.001, 1, 0.1, 0), 0.2, 0.4],
    [part("excavation", 1000, 1000, 5, 30, 1.6), 8_000_000, 10_400_000],
  ])("%j is %d m³, order %d", (size, volumeM3, orderM3) => {
    expect(measure(size)).toEqual({ volumeM3, orderM3 });
  });

  it("orders enough, and never a whole step too much", () => {
    const mm = (max) => fc.integer({ min: 1, max });
    fc.assert(
      fc.property(mm(30_000), mm(10_000), mm(1000), fc.integer({ min: 0, max: 300 }), (l, w, d, waste) => {
        const { orderM3 } = measure(part("slab", l / 1000, w / 1000, d / 1000, waste / 10));
        const spare = Math.round(orderM3 * 1000) * 1e9 - l * w * d * (1000 + waste);
        expect(spare).toBeGreaterThanOrEqual(0);
        expect(spare).toBeLessThan(200e9);
      }),
      { seed: 7 },
    );
  });

  it("shows one to three decimals", () => {
    expect([3, 3.4, 3.125, 3.12, 0, 1200].map(showVolume)).toEqual([
      "3.0",
      "3.4",
      "3.125",
      "3.12",
      "0.0",
      "1,200.0",
    ]);
  });
});

describe("a job's concrete", () => {
  it("rounds the need up once for the job", () => {
    expect(jobConcrete(Array(20).fill(part("slab", 1.5, 1.5, 0.1, 10)), []).needLitres).toBe(5000);
  });

  it("keeps spoil apart", () => {
    expect(
      jobConcrete([part("slab", 10, 3, 0.1, 10), part("excavation", 5, 1, 0.5, 10, 1.25)], []),
    ).toMatchObject({
      measuredLitres: 3000,
      needLitres: 3400,
      spoilLitres: 3125,
      excavationOnly: false,
    });
  });

  it("books only concrete in m³ that is not cancelled", () => {
    const orders = [
      order(1.1),
      order(5, { isConcrete: false }),
      order(5, { unit: "bags" }),
      order(5, { status: "cancelled" }),
    ];
    expect(jobConcrete([part("slab", 10, 3, 0.1, 10)], orders)).toMatchObject({
      bookedLitres: 1100,
      toOrderLitres: 2400,
    });
  });

  it("has an overrun only when it is both measured and booked", () => {
    expect(jobConcrete([part("slab", 10, 3, 0.1, 10)], [order(4)])).toMatchObject({
      overrunLitres: 600,
      toOrderLitres: 0,
    });
    expect(jobConcrete([], [order(4)])).toMatchObject({ overrunLitres: 0, unmeasured: true });
  });
});
