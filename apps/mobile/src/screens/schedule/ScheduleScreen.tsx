import { type Day, dayOf, type Instant, mondayOf, showDay, showDayAndTime, showTime } from "@concrete/domain";
import { type ReactElement, useCallback, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import {
  ActionButton,
  ConnectionStrip,
  InViewFirst,
  LoadState,
  Page,
  Panel,
  TabHeader,
} from "../../components";
import { useOnline } from "../../hooks/useConnection";
import { useLayout } from "../../hooks/useLayout";
import { useSession, useToday } from "../../hooks/useSession";
import { colors, space } from "../../theme";
import { AttentionGroup } from "./attention/AttentionGroup";
import { ConcretePanel } from "./concrete/ConcretePanel";
import { DraftsGroup } from "./DraftsGroup";
import { ForecastPanel } from "./forecast/ForecastPanel";
import { NothingBooked, RefreshFailure } from "./ScheduleNotices";
import { ScheduleSheets } from "./ScheduleSheets";
import { type JobActions, useJobActions } from "./useJobActions";
import { useRevealDayList } from "./useRevealDayList";
import { type ScheduleData, useScheduleData } from "./useScheduleData";
import type { DaySelection } from "./week/WeekGrid";
import { WeekSection } from "./week/WeekSection";
import { dotted } from "./wording";

const SIDE_PANEL_FROM = 880;
const SIDE_PANEL_WIDTH = 300;

function updatedText(fetchedAt: Instant, zone: string, today: Day): string {
  return `updated ${dayOf(fetchedAt, zone) === today ? showTime(fetchedAt, zone) : showDayAndTime(fetchedAt, zone, today)}`;
}

export function ScheduleScreen(): ReactElement {
  const today = useToday();
  const zone = useSession().company.timeZone;
  const [chosen, setChosen] = useState<DaySelection | null>(null);
  const selection = useMemo(() => chosen ?? { day: today }, [chosen, today]);
  // Choosing today clears the choice, so that a tab left open overnight moves on with the date.
  const select = useCallback(
    (next: DaySelection) => setChosen(next.day === today && !next.personId ? null : next),
    [today],
  );
  const data = useScheduleData(mondayOf(selection.day));
  const [sheet, actions] = useJobActions();

  return (
    <View style={styles.screen}>
      <TabHeader
        title="Schedule"
        subtitle={dotted(showDay(today, today), data.fetchedAt && updatedText(data.fetchedAt, zone, today))}
        busy={data.loading && data.fetchedAt !== undefined}
      >
        <ActionButton variant="outline" icon="plus" label="New job" onPress={() => actions.newJob()} />
      </TabHeader>
      <ConnectionStrip fetchedAt={data.fetchedAt} offlineNote="Moving work and sharing need a connection." />
      {data.fetchedAt ? (
        <ScheduleBody data={data} selection={selection} onSelect={select} actions={actions} />
      ) : (
        <LoadState what="the schedule" error={data.loading ? null : data.error} onRetry={data.refresh} />
      )}
      {sheet && <ScheduleSheets sheet={sheet} week={data.week.data} nameOf={data.nameOf} actions={actions} />}
    </View>
  );
}

interface ScheduleBodyProps {
  data: ScheduleData;
  selection: DaySelection;
  onSelect: (selection: DaySelection) => void;
  actions: JobActions;
}

function ScheduleBody({ data, selection, onSelect, actions }: ScheduleBodyProps): ReactElement {
  const { attention, forecast, week, nameOf } = data;
  const today = useToday();
  const online = useOnline();
  const { isTablet, contentWidth, gutter, gap } = useLayout();
  const { pageRef, setHeight, reveal } = useRevealDayList(gap);
  const hasSidePanel = isTablet && contentWidth >= SIDE_PANEL_FROM;
  const mainWidth = contentWidth - 2 * gutter - (hasSidePanel ? SIDE_PANEL_WIDTH + gap : 0);
  const selectWeek = useCallback(
    (monday: Day) => onSelect({ day: monday === mondayOf(today) ? today : monday }),
    [onSelect, today],
  );
  const seeJobs = useCallback((weekStart: Day) => actions.show({ kind: "shares", weekStart }), [actions]);
  const setGridHeight = useCallback((height: number) => setHeight("grid", height), [setHeight]);

  const staleError = [attention, forecast, week].find((part) => part.data && part.error)?.error;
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
    <InViewFirst subject={week.data?.weekStart} leastHeight={space.target} style={{ gap }}>
      {week.data && <ConcretePanel week={week.data} actions={actions} />}
      <DraftsGroup drafts={data.drafts} nameOf={nameOf} />
    </InViewFirst>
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
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  columns: { flexDirection: "row" },
  main: { flex: 1 },
  side: { width: SIDE_PANEL_WIDTH },
});
