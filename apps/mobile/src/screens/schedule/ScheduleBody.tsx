import { type Day, mondayOf } from "@concrete/domain";
import { memo, type ReactElement, useCallback } from "react";
import { StyleSheet, View } from "react-native";

import { LoadState, Page, Panel } from "../../components";
import { useOnline } from "../../hooks/useConnection";
import { useLayout } from "../../hooks/useLayout";
import { useToday } from "../../hooks/useSession";
import { isEqualData } from "../../offline/cache/structural-sharing";
import { AttentionGroup } from "./attention/AttentionGroup";
import { ConcretePanel } from "./concrete/ConcretePanel";
import { DraftsGroup } from "./DraftsGroup";
import { ForecastPanel } from "./forecast/ForecastPanel";
import { NothingBooked, RefreshFailure } from "./ScheduleNotices";
import type { JobActions } from "./useJobActions";
import { useRevealDayList } from "./useRevealDayList";
import type { ScheduleData } from "./useScheduleData";
import { openingDay } from "./week/week-layout";
import type { DaySelection } from "./week/WeekGrid";
import { WeekSection } from "./week/WeekSection";

const SIDE_PANEL_FROM = 880;
const SIDE_PANEL_WIDTH = 300;

interface ScheduleBodyProps {
  data: ScheduleData;
  selection: DaySelection;
  onSelect: (selection: DaySelection) => void;
  actions: JobActions;
}

export const ScheduleBody = memo(function ScheduleBody({
  data,
  selection,
  onSelect,
  actions,
}: ScheduleBodyProps): ReactElement {
  const { attention, forecast, week, nameOf } = data;
  const today = useToday();
  const online = useOnline();
  const { isTablet, contentWidth, gutter, gap } = useLayout();
  const { pageRef, setHeight, reveal } = useRevealDayList(gap);
  const hasSidePanel = isTablet && contentWidth >= SIDE_PANEL_FROM;
  const mainWidth = contentWidth - 2 * gutter - (hasSidePanel ? SIDE_PANEL_WIDTH + gap : 0);
  const selectWeek = useCallback(
    (monday: Day) => onSelect({ day: openingDay(monday, today) }),
    [onSelect, today],
  );
  const seeJobs = useCallback((weekStart: Day) => actions.show({ kind: "shares", weekStart }), [actions]);
  const setGridHeight = useCallback((height: number) => setHeight("grid", height), [setHeight]);

  const staleError = [attention, forecast, week].find((result) => result.data && result.error)?.error;
  const nothingBooked =
    attention.data?.items.length === 0 && forecast.data?.weeks.every(({ jobCount }) => jobCount === 0);

  const needs = nothingBooked ? (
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
  );
  const followUps = (
    <>
      {week.data && <ConcretePanel week={week.data} actions={actions} />}
      <DraftsGroup drafts={data.drafts} nameOf={nameOf} />
    </>
  );

  return (
    <Page
      ref={pageRef}
      onRefresh={data.refresh}
      onLayout={({ nativeEvent }) => setHeight("page", nativeEvent.layout.height)}
    >
      <View style={[styles.columns, { gap }]}>
        <View style={[styles.main, { gap }]}>
          <View
            style={{ gap }}
            onLayout={({ nativeEvent }) => setHeight("aboveGrid", nativeEvent.layout.height)}
          >
            {online && staleError && <RefreshFailure error={staleError} onRetry={data.refresh} />}
            {!hasSidePanel && needs}
            {forecast.data ? (
              <ForecastPanel
                forecast={forecast.data}
                width={mainWidth}
                weekStart={mondayOf(selection.day)}
                onSelectWeek={selectWeek}
                onSeeJobs={seeJobs}
              />
            ) : (
              <Panel>
                <LoadState what="the forecast" error={forecast.error} onRetry={forecast.refresh} />
              </Panel>
            )}
          </View>
          <WeekSection
            week={week.data}
            error={week.error}
            onRetry={week.refresh}
            width={isTablet ? mainWidth : contentWidth}
            selection={selection}
            nameOf={nameOf}
            actions={actions}
            onSelect={onSelect}
            onSelectWeek={selectWeek}
            onGridHeight={setGridHeight}
            onListDay={reveal}
          />
          {!hasSidePanel && followUps}
        </View>
        {hasSidePanel && (
          <View style={[styles.side, { gap }]}>
            {needs}
            {followUps}
          </View>
        )}
      </View>
    </Page>
  );
}, isEqualData);

const styles = StyleSheet.create({
  columns: { flexDirection: "row" },
  main: { flex: 1 },
  side: { width: SIDE_PANEL_WIDTH },
});
