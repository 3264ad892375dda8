import type { WeekView } from "@concrete/domain";

import { space } from "../../../theme";
import { columnWidths } from "./week-layout";

const NAMES_BESIDE_FROM = 390;
/** A longer word would break in the middle in the usual name column. */
const MAX_LETTERS = 9;

export interface GridMetrics {
  /** 0 when each name goes above its row. */
  nameWidth: number;
  columns: number[];
  laneHeight: number;
  /** Bars have room for the job's type and place. */
  roomy: boolean;
}

export function gridMetrics(
  week: WeekView,
  width: number,
  isTablet: boolean,
  fontScale: number,
): GridMetrics {
  const hasLongName = week.rows.some(({ name }) => name.split(" ").some((word) => word.length > MAX_LETTERS));
  const needsRoom = hasLongName || fontScale >= 1.15;
  const phoneNameWidth = width >= NAMES_BESIDE_FROM && !needsRoom ? 80 : 0;
  const nameWidth = isTablet ? (needsRoom ? 116 : 88) : phoneNameWidth;
  return {
    nameWidth,
    columns: columnWidths(week, width - nameWidth),
    laneHeight: Math.ceil((isTablet ? 54 : space.target) * Math.max(1, fontScale)),
    roomy: isTablet,
  };
}

/** The width of the columns from `from` up to, but not including, `to`. */
export function spanWidth({ columns }: GridMetrics, from: number, to: number): number {
  return columns.slice(from, to).reduce((sum, width) => sum + width, 0);
}

/** The same as a share of the row, so that the grid still fits when a scrollbar narrows it. */
export function spanShare(metrics: GridMetrics, from: number, to: number): `${number}%` {
  return `${(100 * spanWidth(metrics, from, to)) / spanWidth(metrics, 0, 7)}%`;
}
