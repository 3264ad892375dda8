import type { WeekView } from "@concrete/domain";

import { space } from "../../../theme";
import { columnWidths } from "./week-layout";

const NAMES_BESIDE_FROM = 390;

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
  const namesBeside = isTablet || (width >= NAMES_BESIDE_FROM && fontScale < 1.15);
  const nameWidth = namesBeside ? (isTablet ? 92 : 80) : 0;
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
