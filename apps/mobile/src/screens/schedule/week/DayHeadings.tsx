import { type Day, dayOfMonth, monthName, showDayRange, weekdayName, type WeekView } from "@concrete/domain";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, Icon, Tappable } from "../../../components";
import { colors, radii, space } from "../../../theme";
import { dotted } from "../wording";
import { type GridMetrics, spanShare } from "./grid-metrics";

interface DayHeadingsProps {
  week: WeekView;
  metrics: GridMetrics;
  today: Day;
  onPressDay: (day: Day) => void;
}

/** The days, and under them the names of those that are closed, which a column is too narrow for. */
export function DayHeadings({ week, metrics, today, onPressDay }: DayHeadingsProps): ReactElement {
  const closures = week.closedDays.map(({ from, to, name }) => `${showDayRange(from, to, today)}: ${name}`);
  return (
    <>
      <View style={[styles.row, { marginLeft: metrics.nameWidth }]}>
        {week.days.map((day, column) => {
          const isToday = day === today;
          const name = isToday ? "Today" : weekdayName(day);
          const color = isToday ? colors.onNavy : undefined;
          return (
            <Tappable
              key={column}
              aria-label={`${name} ${dayOfMonth(day)} ${monthName(day, "long")}`}
              accessibilityHint="Lists the day's jobs, with Rained out and Close this day"
              onPress={() => onPressDay(day)}
              style={[styles.day, { width: spanShare(metrics, column, column + 1) }, isToday && styles.today]}
            >
              <AppText
                variant={isToday ? "label" : "caption"}
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}
              >
                {name}
              </AppText>
              <AppText variant="section" color={color}>
                {dayOfMonth(day)}
              </AppText>
            </Tappable>
          );
        })}
      </View>
      {closures.length > 0 && (
        <View style={styles.closures}>
          <Icon name="lock" size={12} color={colors.secondary} />
          <AppText variant="label" numberOfLines={2} style={styles.names}>
            {dotted(...closures)}
          </AppText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", paddingBottom: 2 },
  day: { alignItems: "center", justifyContent: "center", borderRadius: radii.control },
  today: { backgroundColor: colors.navy },
  closures: {
    flexDirection: "row",
    alignItems: "center",
    gap: 5,
    paddingHorizontal: space.card,
    paddingVertical: 3,
    backgroundColor: colors.muted,
  },
  names: { flexShrink: 1 },
});
