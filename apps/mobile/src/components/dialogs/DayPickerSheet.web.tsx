import {
  addDays,
  dayOfMonth,
  eachDay,
  mondayOf,
  monthName,
  monthStart,
  showDay,
  WEEKDAY_NAMES,
} from "@concrete/domain";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useToday } from "../../hooks/useSession";
import { colors, radii } from "../../theme";
import { AppText } from "../display/AppText";
import type { DayPickerSheetProps } from "./DayPickerSheet";
import { IconAction } from "../buttons/IconAction";
import { Sheet } from "./Sheet";
import { Tappable } from "../buttons/Tappable";

const DAYS_SHOWN = 42;

export function DayPickerSheet({ title, value, onPick, onClose }: DayPickerSheetProps): ReactElement {
  const pick = (day: string): void => {
    onClose();
    void onPick(day);
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <MonthGrid key={title} value={value} onPick={pick} />
    </Sheet>
  );
}

function MonthGrid({ value, onPick }: Pick<DayPickerSheetProps, "value" | "onPick">): ReactElement {
  const today = useToday();
  const [month, setMonth] = useState(monthStart(value));
  const first = mondayOf(month);
  return (
    <View>
      <View style={styles.bar}>
        <IconAction
          icon="chevrons-left"
          label="Previous year"
          onPress={() => setMonth(monthStart(month, -12))}
        />
        <IconAction
          icon="chevron-left"
          label="Previous month"
          onPress={() => setMonth(monthStart(month, -1))}
        />
        <AppText variant="section" align="center" aria-live="polite" style={styles.month}>
          {monthName(month, "long")} {month.slice(0, 4)}
        </AppText>
        <IconAction icon="chevron-right" label="Next month" onPress={() => setMonth(monthStart(month, 1))} />
        <IconAction icon="chevrons-right" label="Next year" onPress={() => setMonth(monthStart(month, 12))} />
      </View>
      <View style={styles.grid}>
        {WEEKDAY_NAMES.map((name) => (
          <AppText key={name} variant="label" align="center" style={styles.weekday}>
            {name.slice(0, 3)}
          </AppText>
        ))}
        {eachDay(first, addDays(first, DAYS_SHOWN - 1)).map((day) => {
          const inMonth = monthStart(day) === month;
          const usual = inMonth ? colors.navy : colors.placeholder;
          return (
            <Tappable
              key={day}
              aria-label={showDay(day)}
              aria-pressed={day === value}
              onPress={() => onPick(day)}
              style={[styles.day, day === today && styles.today, day === value && styles.chosen]}
            >
              <AppText variant={inMonth ? "row" : "body"} color={day === value ? colors.onNavy : usual}>
                {dayOfMonth(day)}
              </AppText>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center" },
  month: { flex: 1 },
  grid: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -10 },
  weekday: { width: "14.28%", paddingVertical: 6 },
  day: { width: "14.28%", alignItems: "center", justifyContent: "center", borderRadius: radii.control },
  today: { borderWidth: 1, borderColor: colors.navy },
  chosen: { backgroundColor: colors.navy },
});
