import { type Day, type Forecast, moneyToCents, showCount, showDayRange } from "@concrete/domain";
import { memo, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { ActionButton, AppText, Panel, ShareProgress } from "../../../components";
import { useFileShare } from "../../../hooks/useFileShare";
import { useToday } from "../../../hooks/useSession";
import { colors, space } from "../../../theme";
import { Flag } from "../Flag";
import { dotted, weekDates, weekFromNow } from "../wording";
import { beyondLine, forecastTitle, showConcrete, showDollars } from "./forecast-wording";
import { ForecastWeekButton, type WeekShape } from "./ForecastWeekButton";
import { ShareForecast } from "./ShareForecast";

const EXPLANATION = [
  "The large figures add up the last 4 of the weeks shown. They are the value of the work booked in those weeks, not when you are paid.",
  "Each scheduled, in-progress or completed job counts once. Its price and the concrete it needs are spread evenly over its working days. Drafts and cancelled jobs are left out.",
  "Free counts the days on which a crew member has no job and no leave, from today on. Two people with nothing on Friday make 2. Managers and closed days are left out.",
  "Green is work that is signed off. An unmeasured job adds its price but no concrete, so a + marks a week that needs more than it shows.",
];

const WEEKS_INSET = 4;
/** The least width of a week, and what each character of its value needs. */
const TILE = { least: 108, character: 8.6, around: 22 };
const COLUMN = { least: 62, character: 7.4, around: 2 };

function shapeFor({ weeks }: Forecast, width: number, fontScale: number): WeekShape {
  const room = (width - 2 * WEEKS_INSET) / weeks.length / fontScale;
  const longest = Math.max(...weeks.map((week) => showDollars(week.quotedValue).length));
  const fits = ({ least, character, around }: typeof TILE): boolean =>
    room >= Math.max(least, around + character * longest);
  if (fits(TILE)) return "tile";
  return fits(COLUMN) ? "column" : "row";
}

interface ForecastPanelProps {
  forecast: Forecast;
  width: number;
  /** The week in the grid, which may lie outside the forecast. */
  weekStart: Day;
  onSelectWeek: (weekStart: Day) => void;
  onSeeJobs: (weekStart: Day) => void;
}

export const ForecastPanel = memo(function ForecastPanel({
  forecast,
  width,
  weekStart,
  onSelectWeek,
  onSeeJobs,
}: ForecastPanelProps): ReactElement {
  const { weeks, ahead } = forecast;
  const today = useToday();
  const share = useFileShare();
  const shape = shapeFor(forecast, width, useWindowDimensions().fontScale);
  const isWide = shape === "tile";

  const mostCents = Math.max(...weeks.map((week) => moneyToCents(week.quotedValue)));
  const sumAhead = (figure: "freeDays" | "unmeasuredCount"): number =>
    weeks.slice(1).reduce((sum, week) => sum + week[figure], 0);
  const done = weeks.filter((week) => moneyToCents(week.doneValue) > 0);

  const links = (
    <View style={[styles.links, !isWide && styles.footer]}>
      <ActionButton
        variant="link"
        label={isWide ? "See jobs" : `See jobs, ${weekDates(weekStart)}`}
        trailingIcon="chevron-right"
        onPress={() => onSeeJobs(weekStart)}
      />
      <ShareForecast share={share} />
    </View>
  );

  return (
    <Panel flush title={forecastTitle(forecast, today)} explanation={EXPLANATION} aside={isWide && links}>
      <View style={styles.headline}>
        <AppText variant="figure">{showDollars(ahead.quotedValue)}</AppText>
        <AppText variant="figure">{showConcrete(ahead.concreteM3, sumAhead("unmeasuredCount"))}</AppText>
        <AppText variant="caption">
          {dotted(
            showDayRange(ahead.from, ahead.to, today),
            "ex. tax",
            showCount(sumAhead("freeDays"), "free crew day"),
          )}
        </AppText>
      </View>
      <View style={[styles.weeks, shape !== "row" && styles.across]}>
        {weeks.map((week) => (
          <ForecastWeekButton
            key={week.weekStart}
            week={week}
            shape={shape}
            mostCents={mostCents}
            selected={week.weekStart === weekStart}
            onSelect={onSelectWeek}
          />
        ))}
      </View>
      <View style={styles.notes}>
        {done.map((week) => (
          <Flag
            key={week.weekStart}
            icon="check"
            tone="good"
            label={`${showDollars(week.doneValue)} done ${weekFromNow(week.weekStart, today).toLowerCase()}`}
          />
        ))}
        {weeks.some((week) => week.unmeasuredCount > 0) && (
          <Flag icon="plus" tone="warning" label="Unmeasured jobs" />
        )}
        <AppText variant="caption" color={colors.text}>
          {beyondLine(forecast)}
        </AppText>
      </View>
      {!isWide && links}
      <ShareProgress share={share} style={styles.progress} />
    </Panel>
  );
});

const styles = StyleSheet.create({
  headline: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: 16,
    marginTop: -8,
    paddingHorizontal: space.card,
    pointerEvents: "none",
  },
  weeks: { padding: WEEKS_INSET },
  across: { flexDirection: "row" },
  notes: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: 12,
    rowGap: 2,
    paddingHorizontal: space.card,
    paddingBottom: 6,
  },
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: 16 },
  footer: { paddingHorizontal: space.card, borderTopWidth: 1, borderTopColor: colors.divider },
  progress: { padding: space.card, paddingTop: 0 },
});
