import { type Day, LIVE_STATUSES, STATUS_LABELS } from "@concrete/domain";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, Icon, type IconName, InViewFirst, STATUS_ICONS, tints } from "../../../components";
import { concealed } from "../../../components/layout/concealed";
import { useToday } from "../../../hooks/useSession";
import { colors, space, statusTones, type Tone, tones } from "../../../theme";
import { GridRows, type GridRowsProps } from "./GridRows";
import { useWeeksAround } from "./useWeeksAround";
import { openingDay } from "./week-layout";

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

interface WeekGridProps extends Pick<GridRowsProps, "week" | "width" | "onPressDay" | "onPressCell"> {
  selection: DaySelection;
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

/** The top rows of the weeks on either side are drawn out of sight, so that a change of week only reveals them. */
export function WeekGrid({ week, selection, ...shared }: WeekGridProps): ReactElement {
  const today = useToday();
  const weeks = useWeeksAround(week);
  return (
    <View>
      {weeks.map((each) => {
        const isAside = each !== week;
        const chosen = isAside ? { day: openingDay(each.weekStart, today) } : selection;
        return (
          <View
            key={each.weekStart}
            collapsable={false}
            aria-hidden={isAside}
            style={isAside && [styles.aside, concealed]}
          >
            <GridRows {...shared} {...chosen} week={each} part="top" drawnAhead={isAside} />
          </View>
        );
      })}
      <GridRows {...shared} {...selection} week={week} part="rest" />
      <InViewFirst leastHeight={0}>
        <Legend />
      </InViewFirst>
    </View>
  );
}

const styles = StyleSheet.create({
  aside: { height: 0, overflow: "hidden" },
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
