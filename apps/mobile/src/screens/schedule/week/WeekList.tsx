import type { Day, WeekView } from "@concrete/domain";
import { type ReactElement, type ReactNode, useCallback, useMemo } from "react";
import { SectionList, StyleSheet, useWindowDimensions, View } from "react-native";

import { LoadState, PullToRefresh, RefreshButton } from "../../../components";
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

/** The headings and a screen of rows. */
const FIRST_ITEMS = 15;
const MOUNTED_SCREENS = 3;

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
  below: ReactNode;
}

/** The tab's scrolling column: a row for each person, under headings that stay in view. */
export function WeekList(props: WeekListProps): ReactElement {
  const { weekStart, width, actions, onSelectWeek, onRefresh, above, below } = props;
  const { data: week, error, refresh } = props.week;
  const today = useToday();
  const { isTablet, height, gutter } = useLayout();
  const { fontScale } = useWindowDimensions();
  const sections = useMemo(() => [{ data: week ? layOutWeek(week, today) : [] }], [week, today]);
  const metrics = week && gridMetrics(week, width, isTablet, fontScale);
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
      initialNumToRender={FIRST_ITEMS}
      windowSize={MOUNTED_SCREENS}
      keyboardShouldPersistTaps="handled"
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      ListHeaderComponent={<View style={cards}>{above}</View>}
      ListFooterComponent={
        <View style={cards}>
          {below}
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
