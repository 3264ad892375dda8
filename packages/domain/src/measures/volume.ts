/** Volumes in exact integer arithmetic: binary floats would order 0.8 m³ for a 3 × 2 × 0.1 slab. */
import { litresToM3, m3ToLitres } from "./amounts.js";
import { DEFAULT_BULKING } from "../limits.js";
import type { Dimensions, OrderFields } from "../records.js";

/** Concrete is sold in steps of 0.2 m³. */
const STEP_LITRES = 200;
/** Cubic millimetres, times bulking in hundredths. */
const RAW_PER_LITRE = 100_000_000n;
/** The same, times the waste factor in thousandths. */
const WASTED_PER_STEP = RAW_PER_LITRE * 1000n * BigInt(STEP_LITRES);

function scaled(value: number, by: number): bigint {
  return BigInt(Math.round(value * by));
}

function rawVolume({ shape, lengthM, widthM, depthM, bulking }: Dimensions): bigint {
  const factor = shape === "excavation" ? (bulking ?? DEFAULT_BULKING) : 1;
  return scaled(lengthM, 1000) * scaled(widthM, 1000) * scaled(depthM, 1000) * scaled(factor, 100);
}

function volumeLitres(size: Dimensions): number {
  return Number((rawVolume(size) + RAW_PER_LITRE / 2n) / RAW_PER_LITRE);
}

/** The measurements with their waste, rounded up to a step once for them all. */
function orderLitres(measurements: readonly Dimensions[]): number {
  const wasted = measurements.reduce(
    (sum, measurement) => sum + rawVolume(measurement) * (1000n + scaled(measurement.wastePct, 10)),
    0n,
  );
  return Number((wasted + WASTED_PER_STEP - 1n) / WASTED_PER_STEP) * STEP_LITRES;
}

export function measure(size: Dimensions): { volumeM3: number; orderM3: number } {
  return { volumeM3: litresToM3(volumeLitres(size)), orderM3: litresToM3(orderLitres([size])) };
}

export type OrderAmount = Pick<OrderFields, "isConcrete" | "unit" | "status" | "quantity">;

export interface JobConcrete {
  measuredLitres: number;
  needLitres: number;
  spoilLitres: number;
  bookedLitres: number;
  toOrderLitres: number;
  /** Booked less need on a job that has measured concrete, never below 0. */
  overrunLitres: number;
  /** It has no measurement, or has concrete booked and none measured. */
  unmeasured: boolean;
  /** It is measured, all as excavation, and has no concrete booked. */
  excavationOnly: boolean;
}

export function jobConcrete(
  recorded: readonly (Dimensions & { uncounted?: boolean })[],
  orders: readonly OrderAmount[],
): JobConcrete {
  const measurements = recorded.filter((measurement) => !measurement.uncounted);
  const total = (items: Dimensions[]): number =>
    items.reduce((sum, measurement) => sum + volumeLitres(measurement), 0);
  const concrete = measurements.filter((measurement) => measurement.shape !== "excavation");
  const needLitres = orderLitres(concrete);
  const bookedLitres = orders
    .filter((order) => order.isConcrete && order.unit === "m3" && order.status !== "cancelled")
    .reduce((sum, order) => sum + m3ToLitres(order.quantity), 0);
  const hasConcrete = concrete.length > 0;
  const excavationOnly = measurements.length > 0 && !hasConcrete && bookedLitres === 0;
  return {
    measuredLitres: total(concrete),
    needLitres,
    spoilLitres: total(measurements.filter((measurement) => measurement.shape === "excavation")),
    bookedLitres,
    toOrderLitres: Math.ceil(Math.max(0, needLitres - bookedLitres) / STEP_LITRES) * STEP_LITRES,
    overrunLitres: hasConcrete ? Math.max(0, bookedLitres - needLitres) : 0,
    unmeasured: !hasConcrete && !excavationOnly,
    excavationOnly,
  };
}

/** An unmeasured job may still have its dig measured, and then its spoil is known. */
export function hasNoMeasurement(unmeasured: boolean, spoil: number): boolean {
  return unmeasured && spoil === 0;
}

/** The overrun as a percentage of the need, to the nearest whole one. */
export function overrunPct({
  overrunLitres,
  needLitres,
}: Pick<JobConcrete, "overrunLitres" | "needLitres">): number {
  return overrunLitres > 0 ? Math.round((overrunLitres * 100) / needLitres) : 0;
}
