import type { Day, WeekView } from "@concrete/domain";
import { type ReactElement, type ReactNode, useCallback, useMemo, useState } from "react";
import { SectionList, StyleSheet, useWindowDimensions, View } from "react-native";

import { countInView, LoadState, MOUNTED_SCREENS, PullToRefresh, RefreshButton } from "../../../components";
import type { LoadResult } from "../../../hooks/useCached";
import { useLayout } from "../../../hooks/useLayout";
import { useToday } from "../../../hooks/useSession";
import { colors, space } from "../../../theme";
import type { JobActions } from "../useJobActions";
import { CrewRow } from "./CrewRow";
import { DayHeadings } from "./DayHeadings";
import { RainedOutButton } from "./DaySheet";
import { gridMetrics, gridStyles } from "./grid-metrics";
import { Legend } from "./Legend";
import { type LaidOutRow, layOutWeek, type WeekCell } from "./week-layout";
import { WeekControls } from "./WeekControls";

/** The least height that the header, the cards, the day headings and any tab bar take from the first screen. */
const AROUND_ROWS = { besidePanel: 340, oneColumn: 600 };
/** Few enough that a tap does not have to wait while they are drawn. */
const ROWS_PER_BATCH = 4;

interface WeekListProps {
  week: LoadResult<WeekView>;
  weekStart: Day;
  /** Of the grid. On a phone it runs to the screen's edges. */
  width: number;
  actions: JobActions;
  onSelectWeek: (weekStart: Day) => void;
  onRefresh: () => unknown;
  /** The cards that scroll with the grid. */
  above: ReactNode;
  /** Absent where a side panel has these. */
  below: ReactNode;
}

/** The tab's scrolling column: a row for each person, under headings that stay in view. */
export function WeekList(props: WeekListProps): ReactElement {
  const { weekStart, width, actions, onSelectWeek, onRefresh, above, below } = props;
  const { data: week, error, refresh } = props.week;
  const today = useToday();
  const { isTablet, height, gutter } = useLayout();
  const { fontScale } = useWindowDimensions();
  const sections = useMemo(() => [{ data: week ? layOutWeek(week, today) : [] }] as const, [week, today]);
  const metrics = week && gridMetrics(week, width, isTablet, fontScale);
  const heights = sections[0].data.map(({ laneCount }) => laneCount * (metrics?.laneHeight ?? 0));
  const rowsInView = countInView(heights, height - AROUND_ROWS[below ? "oneColumn" : "besidePanel"]);
  const [hasNearedEnd, setNearedEnd] = useState(false);
  const pressCell = useCallback(
    (row: LaidOutRow, cell: WeekCell) => actions.show({ kind: "cell", row, cell }),
    [actions],
  );
  const band = [gridStyles.band, isTablet && gridStyles.sides];
  const cards = [styles.cards, !isTablet && { paddingHorizontal: gutter }];

  const heading = (
    <View style={styles.opaque}>
      <View style={[band, gridStyles.top, isTablet && gridStyles.topCorners]}>
        <WeekControls weekStart={weekStart} onSelectWeek={onSelectWeek}>
          {isTablet && week && (
            <RainedOutButton week={week} day={today} label="Rained out today" actions={actions} />
          )}
        </WeekControls>
        {week && metrics && (
          <DayHeadings
            week={week}
            metrics={metrics}
            today={today}
            onPressDay={(day) => actions.show({ kind: "day", day })}
          />
        )}
      </View>
    </View>
  );
  const foot = (
    <View
      style={[band, gridStyles.bottom, isTablet && gridStyles.bottomCorners, !week && { height: height / 2 }]}
    >
      {week ? <Legend /> : <LoadState what="this week" error={error} onRetry={refresh} />}
    </View>
  );

  return (
    <SectionList
      sections={sections}
      keyExtractor={(row) => row.userId}
      renderSectionHeader={() => heading}
      renderItem={({ item }) =>
        metrics ? <CrewRow row={item} metrics={metrics} today={today} onPressCell={pressCell} /> : null
      }
      renderSectionFooter={() => foot}
      stickySectionHeadersEnabled
      // The headings and the legend are items too.
      initialNumToRender={rowsInView + (rowsInView === heights.length ? 2 : 1)}
      onEndReached={() => setNearedEnd(true)}
      onEndReachedThreshold={1}
      maxToRenderPerBatch={ROWS_PER_BATCH}
      windowSize={MOUNTED_SCREENS}
      keyboardShouldPersistTaps="handled"
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      ListHeaderComponent={<View style={cards}>{above}</View>}
      ListFooterComponent={
        <View style={cards}>
          {(hasNearedEnd || rowsInView === heights.length) && below}
          <RefreshButton onRefresh={onRefresh} />
        </View>
      }
      ListFooterComponentStyle={[styles.opaque, styles.overHeadings]}
    />
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.phone.gap, paddingVertical: space.phone.gap },
  opaque: { backgroundColor: colors.page },
  // A sticky heading is at 10. What follows the grid slides over it, since it heads nothing there.
  overHeadings: { zIndex: 11 },
});
