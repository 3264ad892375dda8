import { type Day, dayOf, type Instant, mondayOf, showDay, showDayAndTime, showTime } from "@concrete/domain";
import { type ReactElement, useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";

import { ActionButton, LoadState, TabHeader } from "../../components";
import { useSession, useToday } from "../../hooks/useSession";
import { colors } from "../../theme";
import { ScheduleBody } from "./ScheduleBody";
import { ScheduleSheets } from "./ScheduleSheets";
import { useJobActions } from "./useJobActions";
import { useScheduleData } from "./useScheduleData";
import { dotted } from "./wording";
import { ConnectionStrip } from "../unsent/ConnectionStrip";

function updatedText(fetchedAt: Instant, zone: string, today: Day): string {
  return `updated ${dayOf(fetchedAt, zone) === today ? showTime(fetchedAt, zone) : showDayAndTime(fetchedAt, zone, today)}`;
}

export function ScheduleScreen(): ReactElement {
  const today = useToday();
  const zone = useSession().company.timeZone;
  const thisWeek = mondayOf(today);
  const [chosen, setChosen] = useState<Day | null>(null);
  const weekStart = chosen ?? thisWeek;
  // Choosing this week clears the choice, so that a tab left open over the weekend moves on with the date.
  const selectWeek = useCallback((monday: Day) => setChosen(monday === thisWeek ? null : monday), [thisWeek]);
  const { fetchedAt, loading, error, ...data } = useScheduleData(weekStart);
  const [sheet, actions] = useJobActions();

  return (
    <View style={styles.screen}>
      <TabHeader
        title="Schedule"
        subtitle={dotted(showDay(today, today), fetchedAt && updatedText(fetchedAt, zone, today))}
        busy={loading && fetchedAt !== undefined}
      >
        <ActionButton variant="outline" icon="plus" label="New job" onPress={() => actions.newJob()} />
      </TabHeader>
      <ConnectionStrip fetchedAt={fetchedAt} offlineNote="Changing the plan and sharing need a connection." />
      {fetchedAt ? (
        <ScheduleBody data={data} weekStart={weekStart} onSelectWeek={selectWeek} actions={actions} />
      ) : (
        <LoadState what="the schedule" error={loading ? null : error} onRetry={data.refresh} />
      )}
      {sheet && <ScheduleSheets sheet={sheet} week={data.week.data} actions={actions} />}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: colors.page } });
