import { type Day, dayOfMonth, monthName, weekdayName } from "@concrete/domain";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, Tappable } from "../../../components";
import { isEqualData } from "../../../offline/cache/structural-sharing";
import { colors, radii } from "../../../theme";
import { type GridMetrics, spanShare } from "./grid-metrics";

interface DayHeadingsProps {
  days: Day[];
  metrics: GridMetrics;
  today: Day;
  selectedDay: Day;
  onPressDay: (day: Day) => void;
}

export const DayHeadings = memo(function DayHeadings({
  days,
  metrics,
  today,
  selectedDay,
  onPressDay,
}: DayHeadingsProps): ReactElement {
  return (
    <View style={[styles.row, { marginLeft: metrics.nameWidth }]}>
      {days.map((day, column) => {
        const selected = day === selectedDay;
        const isToday = day === today;
        const name = isToday ? "Today" : weekdayName(day);
        const color = selected ? colors.onNavy : colors.navy;
        return (
          <Tappable
            key={column}
            aria-label={`${name} ${dayOfMonth(day)} ${monthName(day, "long")}`}
            aria-current={selected}
            accessibilityState={{ selected }}
            onPress={() => onPressDay(day)}
            style={[
              styles.day,
              { width: spanShare(metrics, column, column + 1) },
              isToday && styles.today,
              selected && styles.selected,
            ]}
          >
            <AppText
              variant={isToday ? "label" : "caption"}
              color={selected || isToday ? color : undefined}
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
  );
}, isEqualData);

const styles = StyleSheet.create({
  row: { flexDirection: "row", paddingVertical: 2 },
  day: { alignItems: "center", justifyContent: "center", borderRadius: radii.control },
  today: { borderWidth: 1, borderColor: colors.navy },
  selected: { backgroundColor: colors.navy },
});
