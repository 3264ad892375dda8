import type { Day } from "@concrete/domain";
import { memo, type ReactElement, useCallback } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { LoadState, Panel } from "../../components";
import { useOnline } from "../../hooks/useConnection";
import { useLayout } from "../../hooks/useLayout";
import { isEqualData } from "../../offline/cache/structural-sharing";
import { space } from "../../theme";
import { AttentionGroup } from "./attention/AttentionGroup";
import { ConcretePanel } from "./concrete/ConcretePanel";
import { DraftsPanel } from "./drafts/DraftsPanel";
import { ForecastPanel } from "./forecast/ForecastPanel";
import { NothingBooked, RefreshFailure } from "./ScheduleNotices";
import { TodayGroup } from "./today/TodayGroup";
import type { JobActions } from "./useJobActions";
import type { ScheduleData } from "./useScheduleData";
import { WeekList } from "./week/WeekList";

const SIDE_PANEL_FROM = 880;
const SIDE_PANEL_WIDTH = 300;

interface ScheduleBodyProps {
  data: ScheduleData;
  weekStart: Day;
  onSelectWeek: (weekStart: Day) => void;
  actions: JobActions;
}

/** One column, or on a wide tablet the forecast and the week beside a panel of the rest. */
export const ScheduleBody = memo(function ScheduleBody({
  data,
  weekStart,
  onSelectWeek,
  actions,
}: ScheduleBodyProps): ReactElement {
  const { attention, forecast, week, drafts, nameOf } = data;
  const online = useOnline();
  const { isTablet, contentWidth, gutter, gap } = useLayout();
  const hasSidePanel = isTablet && contentWidth >= SIDE_PANEL_FROM;
  const mainWidth = contentWidth - 2 * gutter - (hasSidePanel ? SIDE_PANEL_WIDTH + gap : 0);
  const seeJobs = useCallback(
    (monday: Day) => actions.show({ kind: "shares", weekStart: monday }),
    [actions],
  );

  const staleError = [attention, forecast, week].find((part) => part.data && part.error)?.error;
  const nothingBooked =
    attention.data?.items.length === 0 &&
    forecast.data?.laterCount === 0 &&
    forecast.data.weeks.every(({ jobCount }) => jobCount === 0);

  const today = <TodayGroup onOpenJob={actions.openJob} />;
  const news = (
    <>
      {hasSidePanel && today}
      {nothingBooked ? (
        <NothingBooked alone={week.data?.rows.length === 1} />
      ) : attention.data ? (
        <AttentionGroup
          attention={attention.data}
          initiallyOpen={hasSidePanel}
          nameOf={nameOf}
          actions={actions}
        />
      ) : (
        <Panel>
          <LoadState what="what needs attention" error={attention.error} onRetry={attention.refresh} />
        </Panel>
      )}
      {!hasSidePanel && today}
    </>
  );
  const above = (
    <>
      {online && staleError && <RefreshFailure error={staleError} onRetry={data.refresh} />}
      {!hasSidePanel && news}
      {forecast.data ? (
        <ForecastPanel
          forecast={forecast.data}
          width={mainWidth}
          weekStart={weekStart}
          onSelectWeek={onSelectWeek}
          onSeeJobs={seeJobs}
        />
      ) : (
        <Panel>
          <LoadState what="the forecast" error={forecast.error} onRetry={forecast.refresh} />
        </Panel>
      )}
    </>
  );
  const followUps = (
    <>
      {week.data && <ConcretePanel week={week.data} actions={actions} />}
      <DraftsPanel drafts={drafts} actions={actions} />
    </>
  );

  return (
    <View style={[styles.columns, isTablet && { gap, paddingHorizontal: gutter }]}>
      <View style={styles.main}>
        <WeekList
          week={week}
          weekStart={weekStart}
          width={isTablet ? mainWidth : contentWidth}
          actions={actions}
          onSelectWeek={onSelectWeek}
          onRefresh={data.refresh}
          above={above}
          below={!hasSidePanel && followUps}
        />
      </View>
      {hasSidePanel && (
        <View style={styles.side}>
          <ScrollView contentContainerStyle={styles.cards}>
            {news}
            {followUps}
          </ScrollView>
        </View>
      )}
    </View>
  );
}, isEqualData);

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: "row" },
  main: { flex: 1 },
  side: { width: SIDE_PANEL_WIDTH },
  cards: { gap: space.phone.gap, paddingVertical: space.phone.gap },
});
