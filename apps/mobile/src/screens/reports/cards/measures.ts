import { showM3, showMoney, type Totals } from "@concrete/domain";

import { abbreviate, abbreviateDollars, showWhole, toDollars } from "../wording";

export interface Measure {
  title: string;
  /** Its name on the chart's switch. */
  short: string;
  amount: (totals: Totals) => number;
  show: (totals: Totals) => string;
  abbreviate: (amount: number) => string;
}

/** The three ways to measure completed work, which the tiles and the chart share. */
export const MEASURE_NAMES = ["count", "value", "poured"] as const;
export type MeasureName = (typeof MEASURE_NAMES)[number];

export const MEASURES: Record<MeasureName, Measure> = {
  count: {
    title: "Completed jobs",
    short: "Jobs",
    amount: (totals) => totals.completedCount,
    show: (totals) => showWhole(totals.completedCount),
    abbreviate,
  },
  value: {
    title: "Completed value",
    short: "Value",
    amount: (totals) => toDollars(totals.completedValue),
    show: (totals) => showMoney(totals.completedValue),
    abbreviate: abbreviateDollars,
  },
  poured: {
    title: "Concrete poured",
    short: "m³",
    amount: (totals) => totals.pouredM3,
    show: (totals) => showM3(totals.pouredM3),
    abbreviate: (m3) => `${abbreviate(m3)} m³`,
  },
};
