import type { WeekView } from "@concrete/domain";
import { StyleSheet } from "react-native";

import { colors, radii, space } from "../../../theme";
import { columnWidths } from "./week-layout";

const NAMES_BESIDE_FROM = 390;
/** A longer word would break in the middle in the usual name column. */
const MOST_LETTERS = 9;

export interface GridMetrics {
  /** 0 when each name goes above its row. */
  nameWidth: number;
  columns: number[];
  laneHeight: number;
  /** On a tablet: the grid is a card, and its cells have room for longer words. */
  roomy: boolean;
}

export function gridMetrics(
  week: WeekView,
  width: number,
  isTablet: boolean,
  fontScale: number,
): GridMetrics {
  const hasLongName = week.rows.some(({ name }) =>
    name.split(" ").some((word) => word.length > MOST_LETTERS),
  );
  const needsRoom = hasLongName || fontScale >= 1.15;
  const phoneNameWidth = width >= NAMES_BESIDE_FROM && !needsRoom ? 80 : 0;
  const nameWidth = isTablet ? (needsRoom ? 116 : 88) : phoneNameWidth;
  return {
    nameWidth,
    columns: columnWidths(week, width - nameWidth),
    laneHeight: Math.ceil(space.target * Math.max(1, fontScale)),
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

/** The grid's bands are separate items of a list, so each draws its own part of the card. */
export const gridStyles = StyleSheet.create({
  band: {
    backgroundColor: colors.card,
    borderColor: colors.cardBorder,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  sides: { borderLeftWidth: 1, borderRightWidth: 1 },
  top: { borderTopWidth: 1 },
  bottom: { borderBottomColor: colors.cardBorder },
  topCorners: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  bottomCorners: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});
