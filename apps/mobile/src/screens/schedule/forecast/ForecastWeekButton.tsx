import { type Day, dayOfMonth, type ForecastWeek, monthName } from "@concrete/domain";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, Tappable } from "../../../components";
import { useToday } from "../../../hooks/useSession";
import { colors, radii } from "../../../theme";
import { dotted } from "../wording";
import { weekWords } from "./forecast-wording";
import { ValueBar } from "./ValueBar";

/** Side by side, a tile has its bar beside its words and a column has it above. Rows are for when neither fits. */
export type WeekShape = "tile" | "column" | "row";

const BAR_SIZES = { tile: { width: 10, height: 62 }, column: { width: 34, height: 30 }, row: { height: 6 } };

interface ForecastWeekButtonProps {
  week: ForecastWeek;
  shape: WeekShape;
  mostCents: number;
  selected: boolean;
  onSelect: (weekStart: Day) => void;
}

export const ForecastWeekButton = memo(function ForecastWeekButton({
  week,
  shape,
  mostCents,
  selected,
  onSelect,
}: ForecastWeekButtonProps): ReactElement {
  const { weekStart } = week;
  const words = weekWords(week, useToday());
  const dates = shape === "column" ? `${dayOfMonth(weekStart)} ${monthName(weekStart)}` : words.dates;

  const heading = (
    <AppText variant="label" color={colors.navy}>
      {words.when === "This week" ? words.when : dates}
    </AppText>
  );
  const bar = <ValueBar week={week} mostCents={mostCents} selected={selected} size={BAR_SIZES[shape]} />;
  const value = (
    <AppText variant={shape === "column" ? "label" : "section"} weight="800" color={colors.navy}>
      {words.value}
    </AppText>
  );
  const concrete = (
    <AppText variant="caption" tone={week.unmeasuredCount > 0 ? "warning" : undefined}>
      {words.concrete}
    </AppText>
  );
  const counts = <AppText variant="caption">{dotted(words.jobs, words.free)}</AppText>;

  return (
    <Tappable
      accessibilityHint={words.hint}
      aria-current={selected}
      accessibilityState={{ selected }}
      onPress={() => onSelect(weekStart)}
      style={[styles.button, styles[shape], selected && styles.selected]}
    >
      {shape === "tile" && (
        <>
          {bar}
          <View style={styles.words}>
            {heading}
            {value}
            {concrete}
            {counts}
          </View>
        </>
      )}
      {shape === "column" && (
        <>
          {heading}
          {bar}
          {value}
          {concrete}
          <AppText variant="caption">{words.jobs}</AppText>
          <AppText variant="caption">{words.free}</AppText>
        </>
      )}
      {shape === "row" && (
        <>
          <View style={styles.line}>
            {heading}
            {value}
          </View>
          {bar}
          <View style={styles.line}>
            {counts}
            {concrete}
          </View>
        </>
      )}
    </Tappable>
  );
});

const styles = StyleSheet.create({
  button: { paddingVertical: 4, borderWidth: 1, borderColor: colors.card, borderRadius: radii.control },
  selected: { backgroundColor: colors.selected, borderColor: colors.navy },
  tile: { flex: 1, flexDirection: "row", alignItems: "flex-end", gap: 6, paddingLeft: 5 },
  column: { flex: 1, alignItems: "center", gap: 1 },
  row: { gap: 2, paddingHorizontal: 7 },
  words: { flex: 1 },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: 6,
  },
});
