/** The geometry of a column chart, apart from its drawing. */
import type { DayRange, Report } from "@concrete/domain";

import { colors, tones } from "../../../theme";
import { includesDay, nameColumn, nameRange, nameStart } from "../wording";

export interface Column extends DayRange {
  /** The height of the solid part. */
  value: number;
  /** The height of the outline behind it, on a chart that compares two figures. */
  whole?: number;
  /** Short lines above the column. */
  figure: string;
  note?: string;
  /** Short lines under the column. */
  axis: [string, string];
  /** Stands in for those where only some columns are named. */
  start: string;
  /** The period in full, and its exact figures. */
  name: string;
  reading: string;
  current: boolean;
}

export interface ChartProps {
  title: string;
  columns: readonly Column[];
  /** Words for a value on the scale. */
  tick: (value: number) => string;
  plotHeight: number;
  width: number;
  onOpen: (column: Column) => void;
}

/** The paint of what is quoted but not yet completed. */
export const UNFINISHED = { fill: tones.info.fill, stroke: colors.lightBlue } as const;

/** The part of a column that its dates decide. */
export function periodColumn(
  { from, to }: DayRange,
  { today, groupBy }: Pick<Report, "today" | "groupBy">,
): Omit<Column, "value" | "figure" | "reading"> {
  const period = { from, to };
  return {
    ...period,
    axis: nameColumn(period, groupBy),
    start: nameStart(from, groupBy),
    name: nameRange(period, today),
    current: includesDay(period, today),
  };
}

/** Wide enough for a label such as "of $310k", and for a thumb. */
const LABELLED_WIDTH = 50;
const NARROWEST_WIDTH = 4.5;
const SHORTEST_BAR = 2;

export function fitsLabels(count: number, width: number, fontScale: number): boolean {
  return count * LABELLED_WIDTH * fontScale <= width;
}

export function heightOf(column: Column): number {
  return Math.max(column.value, column.whole ?? 0);
}

export function tallest(columns: readonly Column[]): number {
  return Math.max(0, ...columns.map(heightOf));
}

/** A figure above zero always shows, however small it is beside the others. */
export function barHeight(value: number, scale: (value: number) => number): number {
  return value > 0 ? Math.max(SHORTEST_BAR, scale(value)) : 0;
}

/** The current period if it has work, else the latest that has, else the first. */
export function firstPick(columns: readonly Column[]): number {
  const worked = columns.map((column) => heightOf(column) > 0);
  const current = columns.findIndex((column) => column.current);
  return worked[current] ? current : Math.max(0, worked.lastIndexOf(true));
}

/** The run of columns on show. Too many to draw are split into runs of even length. */
export function runAround(index: number, count: number, width: number): { start: number; size: number } {
  const runs = Math.ceil(count / Math.max(1, Math.floor(width / NARROWEST_WIDTH)));
  const size = Math.ceil(count / runs);
  return { start: Math.floor(index / size) * size, size };
}
