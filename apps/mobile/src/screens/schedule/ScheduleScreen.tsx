import { type Day, dayOf, type Instant, mondayOf, showDay, showDayAndTime, showTime } from "@concrete/domain";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { ActionButton, ConnectionStrip, LoadState, Page, Panel, TabHeader } from "../../components";
import { useConnection } from "../../hooks/useConnection";
import { useLayout } from "../../hooks/useLayout";
import { useSession, useToday } from "../../hooks/useSession";
import { colors } from "../../theme";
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
  const selection = chosen ?? { day: today };
  // Choosing today clears the choice, so that a tab left open overnight moves on with the date.
  const select = (next: DaySelection): void => setChosen(next.day === today && !next.personId ? null : next);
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
  const { online } = useConnection();
  const { isTablet, contentWidth, gutter, gap } = useLayout();
  const { pageRef, setHeight, reveal } = useRevealDayList(gap);
  const hasSidePanel = isTablet && contentWidth >= SIDE_PANEL_FROM;
  const mainWidth = contentWidth - 2 * gutter - (hasSidePanel ? SIDE_PANEL_WIDTH + gap : 0);
  const selectWeek = (monday: Day): void => onSelect({ day: monday === mondayOf(today) ? today : monday });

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
                onSeeJobs={(weekStart) => actions.show({ kind: "shares", weekStart })}
              />
            ) : (
              <Panel>
                <LoadState what="the forecast" error={forecast.error} onRetry={forecast.refresh} />
              </Panel>
            )}
          </View>
          <WeekSection
            week={week}
            width={isTablet ? mainWidth : contentWidth}
            selection={selection}
            nameOf={nameOf}
            actions={actions}
            onSelect={onSelect}
            onSelectWeek={selectWeek}
            onGridHeight={(height) => setHeight("grid", height)}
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
