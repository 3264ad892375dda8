import type { Day } from "@concrete/domain";
import { memo, type ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { AppText } from "../../../components";
import { isEqualData } from "../../../offline/cache/structural-sharing";
import { colors, tones } from "../../../theme";
import { cellLabel } from "./cell-wording";
import { CellMark } from "./CellMark";
import { type GridMetrics, gridStyles, spanShare } from "./grid-metrics";
import { WeekBar } from "./WeekBar";
import type { LaidOutRow, WeekCell } from "./week-layout";

interface CrewRowProps {
  row: LaidOutRow;
  metrics: GridMetrics;
  today: Day;
  onPressCell: (row: LaidOutRow, cell: WeekCell) => void;
}

/** Cells and bars are keyed by position, so that another week changes them instead of replacing them. */
export const CrewRow = memo(function CrewRow({
  row,
  metrics,
  today,
  onPressCell,
}: CrewRowProps): ReactElement {
  const namesAbove = metrics.nameWidth === 0;
  const barsHeight = row.laneCount * metrics.laneHeight;
  return (
    <View style={[gridStyles.band, metrics.roomy && gridStyles.sides, !namesAbove && styles.beside]}>
      <View style={namesAbove ? styles.nameAbove : [styles.nameBeside, { width: metrics.nameWidth }]}>
        <AppText
          variant="supporting"
          weight="600"
          color={colors.navy}
          numberOfLines={namesAbove ? 2 : 4}
          style={styles.name}
        >
          {row.name}
        </AppText>
        {row.cells.some((cell) => cell.clash) && (
          <AppText variant="label" tone="error">
            Clash
          </AppText>
        )}
        {!row.active && (
          <AppText variant="caption" numberOfLines={1}>
            Deactivated
          </AppText>
        )}
      </View>
      <View style={[styles.beside, !namesAbove && styles.grow, { minHeight: barsHeight }]}>
        {row.cells.map((cell, column) => (
          <Pressable
            key={column}
            role="button"
            aria-label={cellLabel(row, cell, today)}
            onPress={() => onPressCell(row, cell)}
            style={({ pressed }) => [
              styles.cell,
              { width: spanShare(metrics, column, column + 1) },
              cell.day === today && styles.today,
              !cell.isBusinessDay && styles.dayOff,
              cell.clash && styles.clash,
              pressed && styles.pressed,
            ]}
          >
            <CellMark cell={cell} metrics={metrics} />
            {cell.hiddenCount > 0 && (
              <AppText
                variant="label"
                color={colors.navy}
                align="center"
                style={[styles.more, { marginTop: barsHeight }]}
              >
                +{cell.hiddenCount}
              </AppText>
            )}
          </Pressable>
        ))}
        <View aria-hidden style={styles.bars}>
          {row.bars.map((bar, index) => (
            <WeekBar key={index} bar={bar} metrics={metrics} today={today} />
          ))}
        </View>
      </View>
    </View>
  );
}, isEqualData);

const styles = StyleSheet.create({
  beside: { flexDirection: "row" },
  nameAbove: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 8,
    paddingTop: 4,
    paddingBottom: 2,
  },
  nameBeside: { justifyContent: "center", paddingLeft: 12, paddingRight: 2, paddingVertical: 2 },
  name: { flexShrink: 1 },
  grow: { flex: 1 },
  cell: { borderLeftWidth: 1, borderLeftColor: colors.muted },
  today: { backgroundColor: colors.selected },
  dayOff: { backgroundColor: colors.muted },
  clash: { backgroundColor: tones.error.fill },
  pressed: { backgroundColor: colors.pressed },
  more: {
    marginHorizontal: 2,
    marginBottom: 3,
    paddingVertical: 2,
    backgroundColor: colors.card,
    borderRadius: 6,
  },
  bars: { position: "absolute", top: 0, right: 0, bottom: 0, left: 0, pointerEvents: "none" },
});
