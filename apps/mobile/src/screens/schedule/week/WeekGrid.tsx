import { type Day, LIVE_STATUSES, STATUS_LABELS, type WeekView } from "@concrete/domain";
import { Fragment, memo, type ReactElement, useMemo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText, Icon, type IconName, STATUS_ICONS, tints } from "../../../components";
import { useLayout } from "../../../hooks/useLayout";
import { useToday } from "../../../hooks/useSession";
import { colors, space, statusTones, type Tone, tones } from "../../../theme";
import { CrewRow } from "./CrewRow";
import { DayHeadings } from "./DayHeadings";
import { gridMetrics } from "./grid-metrics";
import { type LaidOutRow, layOutWeek, type WeekCell } from "./week-layout";

/** A long grid repeats its days this often, so that they are never a screen away. */
const ROWS_PER_HEADING = 10;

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

export function WeekGrid({ week, width, selection, onPressDay, onPressCell }: WeekGridProps): ReactElement {
  const today = useToday();
  const { isTablet } = useLayout();
  const { fontScale } = useWindowDimensions();
  const rows = useMemo(() => layOutWeek(week, today), [week, today]);
  const metrics = useMemo(
    () => gridMetrics(week, width, isTablet, fontScale),
    [week, width, isTablet, fontScale],
  );
  const shared = { metrics, today, selectedDay: selection.day };
  return (
    <View>
      {rows.map((row, index) => (
        <Fragment key={row.userId}>
          {index % ROWS_PER_HEADING === 0 && (
            <View style={index > 0 && styles.divided}>
              <DayHeadings {...shared} days={week.days} onPressDay={onPressDay} />
            </View>
          )}
          <CrewRow
            {...shared}
            row={row}
            selected={row.userId === selection.personId}
            onPressCell={onPressCell}
          />
        </Fragment>
      ))}
      <Legend />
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
