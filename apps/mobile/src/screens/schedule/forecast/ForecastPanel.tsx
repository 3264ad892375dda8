import {
  type Day,
  type DayRange,
  type Forecast,
  moneyToCents,
  mondayOf,
  showDayRange,
  showM3,
  showMoney,
} from "@concrete/domain";
import { memo, type ReactElement, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { forecastCsvPath } from "../../../api/schedule";
import { ActionButton, AppText, errorText, Panel, toast } from "../../../components";
import { useOnline } from "../../../hooks/useConnection";
import { useLayout } from "../../../hooks/useLayout";
import { useToday } from "../../../hooks/useSession";
import { CSV } from "../../../platform/file-types";
import { shareDownload } from "../../../platform/sharing";
import { colors, space } from "../../../theme";
import { dotted, weekDates } from "../wording";
import { ForecastWeekButton, type WeekShape } from "./ForecastWeekButton";

const EXPLANATION = [
  "The large figures add up the 4 weeks after this one. They are the value of the work booked in those weeks, not when you are paid.",
  "Each scheduled, in-progress or completed job counts once. Its price and the concrete it needs are spread evenly over its working days. Drafts and cancelled jobs are left out.",
  "Green is work that is signed off. An unmeasured job adds its price but no concrete, so that week needs more than it shows.",
];

const DIGIT_WIDTH = 9.4;
/** What a row needs for its dates and its bar, beside the value. */
const ROW_WIDTH = 230;
const TILE_PADDING = 14;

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
  const { isTablet } = useLayout();
  const { fontScale } = useWindowDimensions();

  const mostCents = Math.max(...weeks.map((week) => moneyToCents(week.quotedValue)));
  const valueWidth =
    DIGIT_WIDTH * fontScale * Math.max(7, ...weeks.map((week) => showMoney(week.quotedValue).length));
  const room = width - 2 * space.card;
  const rowShape = room >= ROW_WIDTH * fontScale + valueWidth && fontScale < 1.15 ? "row" : "stacked";
  const shape: WeekShape = isTablet && room >= weeks.length * (valueWidth + TILE_PADDING) ? "tile" : rowShape;

  const links = (
    <View style={[styles.links, shape !== "tile" && styles.footer]}>
      <ActionButton
        variant="link"
        label={shape === "tile" ? "See jobs" : `See jobs, ${weekDates(weekStart)}`}
        trailingIcon="chevron-right"
        onPress={() => onSeeJobs(weekStart)}
      />
      <ShareForecastButton from={mondayOf(forecast.today)} to={ahead.to} />
    </View>
  );
  const unmeasured = weeks.slice(1).some((week) => week.unmeasuredCount > 0);

  return (
    <Panel
      flush
      title="Booked work, next 4 weeks"
      explanation={EXPLANATION}
      aside={shape === "tile" && links}
    >
      <View style={styles.headline}>
        <AppText variant="figure">{showMoney(ahead.quotedValue)}</AppText>
        <AppText variant="figure">{showM3(ahead.concreteM3)}</AppText>
        <AppText variant="supporting" style={shape !== "tile" && styles.ownLine}>
          {dotted(showDayRange(ahead.from, ahead.to, today), "ex. tax", unmeasured && "some unmeasured")}
        </AppText>
      </View>
      <View style={shape === "tile" && styles.tiles}>
        {weeks.map((week) => (
          <ForecastWeekButton
            key={week.weekStart}
            week={week}
            shape={shape}
            mostCents={mostCents}
            valueWidth={valueWidth}
            selected={week.weekStart === weekStart}
            onSelect={onSelectWeek}
          />
        ))}
      </View>
      {shape !== "tile" && links}
    </Panel>
  );
});

const ShareForecastButton = memo(function ShareForecastButton({ from, to }: DayRange): ReactElement {
  const online = useOnline();
  const [busy, setBusy] = useState(false);
  const share = async (): Promise<void> => {
    if (!online) return toast("Sharing needs a connection.");
    setBusy(true);
    await shareDownload(forecastCsvPath(from), `forecast-${from}-to-${to}.csv`, CSV).catch((error: unknown) =>
      toast(errorText(error)),
    );
    setBusy(false);
  };
  return <ActionButton variant="link" icon="share" label="Share CSV" busy={busy} onPress={share} />;
});

const styles = StyleSheet.create({
  headline: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: 20,
    rowGap: 2,
    marginTop: -6,
    paddingHorizontal: space.card,
    paddingBottom: 10,
    pointerEvents: "none",
  },
  ownLine: { width: "100%" },
  tiles: { flexDirection: "row", gap: 6, paddingHorizontal: space.card, paddingBottom: space.card },
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: 16 },
  footer: { paddingHorizontal: space.card, borderTopWidth: 1, borderTopColor: colors.divider },
});
