import type { Day, WeekView } from "@concrete/domain";
import { memo, type ReactElement, useCallback } from "react";
import { StyleSheet, View } from "react-native";

import { ActionButton, AppText, LoadState, Panel } from "../../../components";
import { useLayout } from "../../../hooks/useLayout";
import { colors } from "../../../theme";
import type { JobActions } from "../useJobActions";
import { longDay, type NameOf, shortDay } from "../wording";
import { DayJobs, type DayJobsProps, daySummary, RainedOutButton } from "./DayJobs";
import type { LaidOutRow, WeekCell } from "./week-layout";
import { WeekControls } from "./WeekControls";
import { type DaySelection, WeekGrid } from "./WeekGrid";

/** Under a longer grid the day's list would be out of sight, so it opens in a sheet. */
const MAX_ROWS_ABOVE_LIST = 8;

interface WeekSectionProps {
  week: WeekView | undefined;
  /** Why the week has not come. */
  error: string | null;
  onRetry: () => unknown;
  /** Of the grid. On a phone it runs to the screen's edges. */
  width: number;
  selection: DaySelection;
  nameOf: NameOf;
  actions: JobActions;
  onSelect: (selection: DaySelection) => void;
  onSelectWeek: (weekStart: Day) => void;
  onGridHeight: (height: number) => void;
  /** Asks for the list under the grid to be brought into view. */
  onListDay: () => void;
}

function DayList({ onEveryone, ...props }: DayJobsProps & { onEveryone: () => void }): ReactElement {
  return (
    <View style={styles.list}>
      <View style={styles.listHeader}>
        <View style={styles.words}>
          <AppText variant="section" heading={2}>
            {longDay(props.day)}
          </AppText>
          <AppText variant="supporting" numberOfLines={2}>
            {daySummary(props)}
          </AppText>
        </View>
        <RainedOutButton week={props.week} day={props.day} actions={props.actions} />
      </View>
      <DayJobs {...props} />
      {props.personId && (
        <ActionButton variant="link" icon="users" label="Show everyone's jobs" onPress={onEveryone} />
      )}
    </View>
  );
}

export const WeekSection = memo(function WeekSection(props: WeekSectionProps): ReactElement {
  const { width, selection, nameOf, actions, onSelect, onSelectWeek, onGridHeight, onListDay } = props;
  const { week, error, onRetry } = props;
  const { isTablet, gutter } = useLayout();
  const listsInline = !isTablet && week !== undefined && week.rows.length <= MAX_ROWS_ABOVE_LIST;

  const pressDay = useCallback(
    (day: Day) => {
      onSelect({ day });
      if (listsInline) onListDay();
      else if (!isTablet) actions.show({ kind: "day", day });
    },
    [actions, isTablet, listsInline, onListDay, onSelect],
  );
  const pressCell = useCallback(
    ({ userId: personId, active }: LaidOutRow, { day, jobs }: WeekCell) => {
      const [job] = jobs;
      if (!job) return active ? actions.newJob({ day, assigneeId: personId }) : pressDay(day);
      onSelect({ day, personId });
      if (listsInline) onListDay();
      else if (jobs.length === 1) actions.act("choose", job, personId);
      else actions.show({ kind: "day", day, personId });
    },
    [actions, listsInline, onListDay, onSelect, pressDay],
  );

  return (
    <>
      <Panel
        flush
        onLayout={({ nativeEvent }) => onGridHeight(nativeEvent.layout.height)}
        style={!isTablet && [styles.edgeToEdge, { marginHorizontal: -gutter }]}
      >
        <WeekControls
          day={selection.day}
          onSelectDay={(day) => onSelect({ day })}
          onSelectWeek={onSelectWeek}
        >
          {isTablet && week && (
            <RainedOutButton
              week={week}
              day={selection.day}
              label={`Rained out ${shortDay(selection.day)}`}
              actions={actions}
            />
          )}
        </WeekControls>
        {week ? (
          <WeekGrid
            week={week}
            width={width}
            selection={selection}
            onPressDay={pressDay}
            onPressCell={pressCell}
          />
        ) : (
          <View style={styles.waiting}>
            <LoadState what="this week" error={error} onRetry={onRetry} />
          </View>
        )}
      </Panel>
      {listsInline && (
        <DayList
          {...selection}
          week={week}
          nameOf={nameOf}
          actions={actions}
          onEveryone={() => onSelect({ day: selection.day })}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  edgeToEdge: { borderRadius: 0, borderLeftWidth: 0, borderRightWidth: 0 },
  waiting: { minHeight: 280, borderTopWidth: 1, borderTopColor: colors.divider },
  list: { gap: 8 },
  listHeader: { minHeight: 44, flexDirection: "row", alignItems: "center", gap: 8 },
  words: { flex: 1, gap: 2 },
});
