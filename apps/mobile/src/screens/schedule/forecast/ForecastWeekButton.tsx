import { type Day, type ForecastWeek, moneyToCents, showCount, showM3, showMoney } from "@concrete/domain";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, Tappable } from "../../../components";
import { useToday } from "../../../hooks/useSession";
import { colors, radii, space, type Tone } from "../../../theme";
import { dotted, weekDates, weekFromNow } from "../wording";
import { ValueBar } from "./ValueBar";

/** Tiles sit side by side. A row has three columns; a stacked row gives the bar a line of its own. */
export type WeekShape = "tile" | "row" | "stacked";

interface ForecastWeekButtonProps {
  week: ForecastWeek;
  shape: WeekShape;
  mostCents: number;
  /** The same in every row, so that the bars share one scale. */
  valueWidth: number;
  selected: boolean;
  onSelect: (weekStart: Day) => void;
}

function notesOf(week: ForecastWeek): { text: string; tone: Tone }[] {
  const notes: { text: string; tone: Tone }[] = [];
  if (moneyToCents(week.doneValue) > 0)
    notes.push({ text: `${showMoney(week.doneValue)} done`, tone: "good" });
  if (week.unmeasuredCount > 0) notes.push({ text: `${week.unmeasuredCount} unmeasured`, tone: "warning" });
  return notes;
}

export const ForecastWeekButton = memo(function ForecastWeekButton({
  week,
  shape,
  mostCents,
  valueWidth,
  selected,
  onSelect,
}: ForecastWeekButtonProps): ReactElement {
  const today = useToday();
  const dates = weekDates(week.weekStart);
  const when = weekFromNow(week.weekStart, today);
  const value = showMoney(week.quotedValue);
  const volume = showM3(week.concreteM3);
  const jobs = week.jobCount === 0 ? "No jobs" : showCount(week.jobCount, "job");
  const notes = notesOf(week);
  const bar = <ValueBar week={week} mostCents={mostCents} selected={selected} />;
  const button = {
    "aria-current": selected,
    accessibilityState: { selected },
    onPress: () => onSelect(week.weekStart),
  };
  const noteTexts = notes.map(({ text, tone }) => (
    <AppText key={tone} variant="label" weight="600" tone={tone}>
      {text}
    </AppText>
  ));

  if (shape === "tile") {
    return (
      <Tappable {...button} style={[styles.tile, selected && styles.selectedTile]}>
        <AppText variant="label" color={colors.navy}>
          {when === "This week" ? when : dates}
        </AppText>
        <AppText variant="section" weight="800">
          {value}
        </AppText>
        {bar}
        <View>
          <AppText variant="caption">{volume}</AppText>
          <AppText variant="caption">{jobs}</AppText>
          {noteTexts}
        </View>
      </Tappable>
    );
  }

  const rowStyle = [styles.row, selected && styles.selectedRow];
  if (shape === "stacked") {
    return (
      <Tappable {...button} style={rowStyle}>
        <View style={[styles.notes, styles.spread]}>
          <AppText variant="row">{dates}</AppText>
          <AppText variant="section">{value}</AppText>
        </View>
        {bar}
        <View style={styles.notes}>
          <AppText variant="caption">{dotted(when, jobs)}</AppText>
          {noteTexts}
          <AppText variant="caption" style={styles.last}>
            {volume}
          </AppText>
        </View>
      </Tappable>
    );
  }

  return (
    <Tappable {...button} style={[rowStyle, styles.columns]}>
      <View style={styles.dates}>
        <AppText variant="supporting" weight="700" color={colors.navy} style={styles.firstLine}>
          {dates}
        </AppText>
        <AppText variant="caption">{when}</AppText>
      </View>
      <View style={styles.middle}>
        <View style={styles.barLine}>{bar}</View>
        <View style={styles.notes}>
          <AppText variant="caption">{jobs}</AppText>
          {noteTexts}
        </View>
      </View>
      <View style={{ width: valueWidth }}>
        <AppText variant="section" align="right" style={styles.firstLine}>
          {value}
        </AppText>
        <AppText variant="caption" align="right">
          {volume}
        </AppText>
      </View>
    </Tappable>
  );
});

const LINE = 20;

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    gap: 4,
    padding: 7,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.control,
  },
  selectedTile: { backgroundColor: colors.selected, borderColor: colors.navy },
  row: {
    gap: 4,
    paddingVertical: 7,
    paddingLeft: space.card - 4,
    paddingRight: space.card,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    borderLeftWidth: 4,
    borderLeftColor: colors.card,
  },
  selectedRow: { backgroundColor: colors.selected, borderLeftColor: colors.navy },
  columns: { flexDirection: "row", gap: 6 },
  dates: { width: 96 },
  middle: { flex: 1 },
  firstLine: { lineHeight: LINE },
  barLine: { height: LINE, justifyContent: "center" },
  notes: { flexDirection: "row", flexWrap: "wrap", columnGap: 6 },
  spread: { justifyContent: "space-between" },
  last: { marginLeft: "auto" },
});
