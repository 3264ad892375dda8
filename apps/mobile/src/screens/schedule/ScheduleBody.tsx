import type { Day } from "@concrete/domain";
import { memo, type ReactElement, useCallback } from "react";
import { StyleSheet, View } from "react-native";

import { CardList, LoadState, Panel } from "../../components";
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
/** The least height of an entry under Needs attention. */
const SHORTEST_ENTRY = 85;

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
  const { isTablet, height, contentWidth, gutter, gap } = useLayout();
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

  const today = <TodayGroup key="today" onOpenJob={actions.openJob} />;
  const news = nothingBooked ? (
    <NothingBooked key="news" alone={week.data?.rows.length === 1} />
  ) : attention.data ? (
    <AttentionGroup
      key="news"
      attention={attention.data}
      initiallyOpen={hasSidePanel}
      nameOf={nameOf}
      actions={actions}
    />
  ) : (
    <Panel key="news">
      <LoadState what="what needs attention" error={attention.error} onRetry={attention.refresh} />
    </Panel>
  );
  const above = (
    <>
      {online && staleError && <RefreshFailure error={staleError} onRetry={data.refresh} />}
      {!hasSidePanel && [news, today]}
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
  const followUps = [
    week.data !== undefined && <ConcretePanel key="concrete" week={week.data} actions={actions} />,
    <DraftsPanel key="drafts" drafts={drafts} actions={actions} />,
  ];
  const newsFillsPanel = (attention.data?.items.length ?? 0) * SHORTEST_ENTRY > height;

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
          <CardList
            cards={[today, news, ...followUps]}
            inView={newsFillsPanel ? 2 : 4}
            contentContainerStyle={styles.cards}
          />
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
