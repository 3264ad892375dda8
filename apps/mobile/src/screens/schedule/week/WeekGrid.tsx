import { type Day, LIVE_STATUSES, STATUS_LABELS, type WeekView } from "@concrete/domain";
import { memo, type ReactElement, useMemo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText, Icon, type IconName, InViewFirst, STATUS_ICONS, tints } from "../../../components";
import { useLayout } from "../../../hooks/useLayout";
import { useToday } from "../../../hooks/useSession";
import { colors, space, statusTones, type Tone, tones } from "../../../theme";
import { CrewRow } from "./CrewRow";
import { DayHeadings } from "./DayHeadings";
import { gridMetrics } from "./grid-metrics";
import { type LaidOutRow, layOutWeek, type WeekCell } from "./week-layout";

/** A long grid repeats its days this often, so that they are never a screen away. */
const ROWS_PER_HEADING = 10;
/** The rows that are drawn or put off together. It divides the number above. */
const ROWS_PER_BAND = 2;

const LEGEND: { label: string; icon: IconName; tone: Tone }[] = [
  ...LIVE_STATUSES.map((status) => ({
    label: STATUS_LABELS[status],
    icon: STATUS_ICONS[status],
    tone: statusTones[status],
  })),
  { label: "Clash", icon: "triangle-alert", tone: "error" },
];

export interface DaySelection {
  day: Day;
  personId?: string;
}

interface WeekGridProps {
  week: WeekView;
  width: number;
  selection: DaySelection;
  onPressDay: (day: Day) => void;
  onPressCell: (row: LaidOutRow, cell: WeekCell) => void;
}

const Legend = memo(function Legend(): ReactElement {
  return (
    <View aria-hidden style={[styles.legend, styles.divided]}>
      {LEGEND.map(({ label, icon, tone }) => (
        <View key={label} style={styles.key}>
          <View style={[styles.swatch, tints[tone]]}>
            <Icon name={icon} size={12} color={tones[tone].text} strokeWidth={2.4} />
          </View>
          <AppText variant="caption">{label}</AppText>
        </View>
      ))}
    </View>
  );
});

function bandsOf(rows: LaidOutRow[]): { start: number; band: LaidOutRow[] }[] {
  return rows.flatMap((_, start) =>
    start % ROWS_PER_BAND === 0 ? { start, band: rows.slice(start, start + ROWS_PER_BAND) } : [],
  );
}

export function WeekGrid({ week, width, selection, onPressDay, onPressCell }: WeekGridProps): ReactElement {
  const today = useToday();
  const { isTablet } = useLayout();
  const { fontScale } = useWindowDimensions();
  const rows = useMemo(() => layOutWeek(week, today), [week, today]);
  const shared = {
    metrics: gridMetrics(week, width, isTablet, fontScale),
    today,
    selectedDay: selection.day,
  };
  return (
    <View>
      {bandsOf(rows).map(({ start, band }) => (
        <InViewFirst
          key={start}
          subject={week.weekStart}
          leastHeight={band.reduce((height, row) => height + row.laneCount * shared.metrics.laneHeight, 0)}
        >
          {start % ROWS_PER_HEADING === 0 && (
            <View style={start > 0 && styles.divided}>
              <DayHeadings {...shared} days={week.days} onPressDay={onPressDay} />
            </View>
          )}
          {band.map((row) => (
            <CrewRow
              key={row.userId}
              {...shared}
              row={row}
              selected={row.userId === selection.personId}
              onPressCell={onPressCell}
            />
          ))}
        </InViewFirst>
      ))}
      <InViewFirst leastHeight={0}>
        <Legend />
      </InViewFirst>
    </View>
  );
}

const styles = StyleSheet.create({
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
  legend: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: 12,
    rowGap: 4,
    paddingHorizontal: space.card,
    paddingVertical: 7,
  },
  key: { flexDirection: "row", alignItems: "center", gap: 5 },
  swatch: { padding: 2, borderWidth: 1, borderRadius: 4 },
});
