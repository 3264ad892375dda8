import {
  addDays,
  type Day,
  showCount,
  showDayRange,
  showM3,
  showMoney,
  type WeekShare,
  type WeekShares,
} from "@concrete/domain";
import type { ReactElement } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { weekSharesPath } from "../../../api/schedule";
import { AppText, EmptyState, LoadState, Sheet, Tappable } from "../../../components";
import { useCachedData } from "../../../hooks/useCached";
import { useToday } from "../../../hooks/useSession";
import { colors, space } from "../../../theme";
import { dotted, jobTitle } from "../wording";

interface WeekSharesSheetProps {
  weekStart: Day;
  onOpenJob: (jobId: string) => void;
  onClose: () => void;
}

function Figures({ value, volume, tone }: { value: string; volume: string; tone?: "warning" }): ReactElement {
  return (
    <View style={styles.figures}>
      <AppText variant="section">{showMoney(value)}</AppText>
      <AppText variant="supporting" tone={tone}>
        {volume}
      </AppText>
    </View>
  );
}

function ShareRow({ share, onPress }: { share: WeekShare; onPress: () => void }): ReactElement {
  const days =
    share.daysInWeek === share.daysInAll
      ? "Whole job"
      : `${share.daysInWeek} of ${share.daysInAll} days of ${showMoney(share.quotedPrice)}`;
  return (
    <Tappable onPress={onPress} style={[styles.line, styles.row]}>
      <View style={styles.words}>
        <AppText variant="row" numberOfLines={2}>
          {jobTitle(share)}
        </AppText>
        <AppText variant="supporting" numberOfLines={1}>
          {dotted(share.place, share.client)}
        </AppText>
        <AppText variant="supporting">{dotted(days, share.status === "completed" && "done")}</AppText>
      </View>
      <Figures
        value={share.value}
        volume={share.unmeasured ? "Unmeasured" : showM3(share.concreteM3)}
        tone={share.unmeasured ? "warning" : undefined}
      />
    </Tappable>
  );
}

/** Each job's part of a week's booked work, above the total that they add up to. */
export function WeekSharesSheet({ weekStart, onOpenJob, onClose }: WeekSharesSheetProps): ReactElement {
  const today = useToday();
  const { data, error, refresh } = useCachedData<WeekShares>(weekSharesPath(weekStart));
  const total = data && data.items.length > 0 && (
    <View style={styles.line}>
      <AppText variant="section" style={styles.words}>
        Total of {showCount(data.week.jobCount, "job")}
      </AppText>
      <Figures value={data.week.quotedValue} volume={showM3(data.week.concreteM3)} />
    </View>
  );
  return (
    <Sheet
      title={`Booked work, ${showDayRange(weekStart, addDays(weekStart, 6), today)}`}
      subtitle="Each job's share of the week, ex. tax"
      scroll={false}
      footer={total}
      onClose={onClose}
    >
      {data ? (
        <FlatList
          data={data.items}
          keyExtractor={(share) => share.id}
          renderItem={({ item }) => <ShareRow share={item} onPress={() => onOpenJob(item.id)} />}
          ListEmptyComponent={
            <EmptyState
              icon="calendar"
              title="No work booked"
              message="Tap a free day in the week to add a job."
            />
          }
        />
      ) : (
        <LoadState what="this week's jobs" error={error} onRetry={refresh} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: 10 },
  row: {
    paddingHorizontal: space.phone.gutter,
    paddingVertical: 8,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  words: { flex: 1, gap: 2 },
  figures: { alignItems: "flex-end", gap: 2 },
});
