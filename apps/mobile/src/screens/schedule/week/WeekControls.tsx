import { addDays, type Day, mondayOf, showDayRange } from "@concrete/domain";
import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { ActionButton, DayPickerSheet, IconAction, PickerButton } from "../../../components";
import { useLayout } from "../../../hooks/useLayout";
import { useToday } from "../../../hooks/useSession";
import { space } from "../../../theme";
import { weekDates } from "../wording";

const ICON_FROM_WIDTH = 360;

interface WeekControlsProps {
  weekStart: Day;
  onSelectWeek: (weekStart: Day) => void;
  /** Sits at the far end, on a tablet. */
  children?: ReactNode;
}

export function WeekControls({ weekStart, onSelectWeek, children }: WeekControlsProps): ReactElement {
  const today = useToday();
  const { isTablet, width, gutter } = useLayout();
  const [picking, setPicking] = useState(false);
  const weekEnd = addDays(weekStart, 6);
  const isThisYear = [weekStart, weekEnd].some((end) => end.slice(0, 4) === today.slice(0, 4));
  const dates = isThisYear ? weekDates(weekStart) : showDayRange(weekStart, weekEnd);
  return (
    <View style={[styles.bar, { paddingHorizontal: isTablet ? space.card : gutter }]}>
      <IconAction
        outlined
        icon="chevron-left"
        label="Previous week"
        onPress={() => onSelectWeek(addDays(weekStart, -7))}
      />
      <PickerButton
        centred
        icon={width >= ICON_FROM_WIDTH ? "calendar" : undefined}
        label={dates}
        aria-label={`${dates}. Go to a date`}
        onPress={() => setPicking(true)}
        style={isTablet ? styles.steady : styles.grow}
      />
      <IconAction
        outlined
        icon="chevron-right"
        label="Next week"
        onPress={() => onSelectWeek(addDays(weekStart, 7))}
      />
      <ActionButton variant="outline" label="Today" onPress={() => onSelectWeek(mondayOf(today))} />
      {children && <View style={styles.end}>{children}</View>}
      {picking && (
        <DayPickerSheet
          title="Go to a date"
          value={weekStart === mondayOf(today) ? today : weekStart}
          onPick={(day) => onSelectWeek(mondayOf(day))}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", gap: 6, paddingTop: 6, paddingBottom: 4 },
  grow: { flex: 1, paddingHorizontal: 4 },
  // Wide enough for any week of this year, so that Next week stays under the finger.
  steady: { minWidth: 172, flexShrink: 1 },
  end: { flexShrink: 1, marginLeft: "auto" },
});
