import { isWeekend } from "@concrete/domain";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, Icon, type IconName } from "../../../components";
import { colors } from "../../../theme";
import type { GridMetrics } from "./grid-metrics";
import type { WeekCell } from "./week-layout";

function markOf(cell: WeekCell, roomy: boolean): { word: string; icon?: IconName; dashed?: true } | null {
  if (cell.jobs.length > 0 || cell.leave) return null;
  if (cell.closedFor !== undefined) return isWeekend(cell.day) ? null : { word: "Closed" };
  if (cell.rainedOut) return { word: "Rained out", icon: roomy ? "cloud-rain" : undefined };
  return cell.free ? { word: "Free", dashed: true } : null;
}

/** Names a day that has no bar. */
export function CellMark({ cell, metrics }: { cell: WeekCell; metrics: GridMetrics }): ReactElement | null {
  const mark = markOf(cell, metrics.roomy);
  if (!mark) return null;
  return (
    <View style={[styles.mark, mark.dashed && styles.dashed, { height: metrics.laneHeight - 6 }]}>
      {mark.icon && <Icon name={mark.icon} size={14} color={colors.secondary} />}
      <AppText variant="caption" align="center" numberOfLines={2} maxFontSizeMultiplier={1.1}>
        {mark.word}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: "center", justifyContent: "center", marginVertical: 3 },
  dashed: {
    marginLeft: 1,
    marginRight: 2,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.axis,
    borderRadius: 6,
  },
});
