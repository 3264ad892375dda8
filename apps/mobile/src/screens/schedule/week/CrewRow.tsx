import { type Day, isWeekend, showCount, showDay, STATUS_LABELS } from "@concrete/domain";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, Icon, Tappable } from "../../../components";
import { isEqualData } from "../../../offline/cache/structural-sharing";
import { colors, tones } from "../../../theme";
import { jobTitle } from "../wording";
import { type GridMetrics, spanShare } from "./grid-metrics";
import { JobBar } from "./JobBar";
import { isOverdue, type LaidOutRow, MOST_LANES, type WeekCell } from "./week-layout";

interface CrewRowProps {
  row: LaidOutRow;
  metrics: GridMetrics;
  today: Day;
  selectedDay: Day;
  /** This row's person is the selected one. */
  selected: boolean;
  onPressCell: (row: LaidOutRow, cell: WeekCell) => void;
}

function cellLabel(row: LaidOutRow, { day, jobs, clash, hiddenCount }: WeekCell, today: Day): string {
  const work =
    jobs.length > MOST_LANES
      ? [showCount(jobs.length, "job")]
      : jobs.map(
          (job) => `${jobTitle(job)}, ${isOverdue(job, today) ? "Overdue" : STATUS_LABELS[job.status]}`,
        );
  if (hiddenCount > 0) work.push(`+${hiddenCount} without a bar`);
  const idle = row.active ? "Free. Add a job" : "Deactivated";
  return `${row.name}, ${showDay(day, today)}: ${work.join("; ") || idle}${clash ? ". Clash" : ""}`;
}

/** Cells and bars are keyed by position, so that another week changes them instead of replacing them. */
export const CrewRow = memo(function CrewRow({
  row,
  metrics,
  today,
  selectedDay,
  selected,
  onPressCell,
}: CrewRowProps): ReactElement {
  const namesAbove = metrics.nameWidth === 0;
  const selectedColumn = selected ? row.cells.findIndex((cell) => cell.day === selectedDay) : -1;
  const barsHeight = row.laneCount * metrics.laneHeight;
  return (
    <View style={[styles.row, !namesAbove && styles.beside]}>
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
      <View style={[styles.cells, !namesAbove && styles.grow, { minHeight: barsHeight }]}>
        {row.cells.map((cell, column) => (
          <Tappable
            key={column}
            aria-label={cellLabel(row, cell, today)}
            onPress={() => onPressCell(row, cell)}
            style={[
              styles.cell,
              { width: spanShare(metrics, column, column + 1) },
              isWeekend(cell.day) && styles.weekend,
              cell.day === selectedDay && styles.selectedDay,
              cell.clash && styles.clash,
            ]}
          >
            {row.active && cell.jobs.length === 0 && cell.day >= today && !isWeekend(cell.day) && (
              <View style={[styles.free, { height: metrics.laneHeight - 6 }]}>
                {metrics.roomy && <Icon name="plus" size={12} color={colors.secondary} />}
                <AppText variant="caption" numberOfLines={1}>
                  Free
                </AppText>
              </View>
            )}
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
          </Tappable>
        ))}
        <View aria-hidden style={styles.bars}>
          {row.bars.map((bar, index) => (
            <JobBar key={index} bar={bar} metrics={metrics} />
          ))}
          {selectedColumn >= 0 && (
            <View
              style={[
                styles.selectedCell,
                {
                  left: spanShare(metrics, 0, selectedColumn),
                  width: spanShare(metrics, selectedColumn, selectedColumn + 1),
                },
              ]}
            />
          )}
        </View>
      </View>
    </View>
  );
}, isEqualData);

const styles = StyleSheet.create({
  row: { borderTopWidth: 1, borderTopColor: colors.divider },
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
  cells: { flexDirection: "row" },
  grow: { flex: 1 },
  cell: { borderLeftWidth: 1, borderLeftColor: colors.muted },
  weekend: { backgroundColor: colors.muted },
  selectedDay: { backgroundColor: colors.selected },
  clash: { backgroundColor: tones.error.fill },
  selectedCell: {
    position: "absolute",
    top: 0,
    bottom: 0,
    borderTopWidth: 3,
    borderBottomWidth: 3,
    borderColor: colors.navy,
  },
  free: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    marginVertical: 3,
    marginLeft: 1,
    marginRight: 2,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.axis,
    borderRadius: 6,
  },
  more: {
    marginHorizontal: 2,
    marginBottom: 3,
    paddingVertical: 2,
    backgroundColor: colors.card,
    borderRadius: 6,
  },
  bars: { position: "absolute", top: 0, right: 0, bottom: 0, left: 0, pointerEvents: "none" },
});
