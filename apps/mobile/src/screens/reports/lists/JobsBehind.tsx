import {
  type Day,
  type ReportJob,
  type ReportJobsFilter,
  type ReportJobsPage,
  showDay,
  showDayRange,
} from "@concrete/domain";
import type { ReactElement } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import {
  ActionButton,
  AppText,
  EmptyState,
  LoadState,
  Notice,
  PullToRefresh,
  RefreshButton,
} from "../../../components";
import type { Paged } from "../../../hooks/usePaged";
import { useOnline } from "../../../hooks/useConnection";
import { useToday } from "../../../hooks/useSession";
import type { ReportFigure } from "../../../navigation/routes";
import { colors, space } from "../../../theme";
import { ALL_CLIENTS } from "../wording";
import { FigureRow } from "./FigureRow";
import { describeSum } from "./figures";
import { QaRow } from "./QaRow";

interface JobsBehindProps {
  list: Paged<ReportJob, ReportJobsPage>;
  filter: ReportJobsFilter;
  figure: ReportFigure;
  selectedId: string | undefined;
  onOpen: (job: ReportJob) => void;
}

function describeDays({ from, to, qa, underWay }: ReportJobsFilter, today: Day): string {
  if (qa === "fixable") return "In progress now";
  return underWay ? `Not signed off by ${showDay(to, today)}` : showDayRange(from, to, today);
}

/** The total, which stays in view, over a virtualised list of the jobs that make it. */
export function JobsBehind({ list, filter, figure, selectedId, onOpen }: JobsBehindProps): ReactElement {
  const today = useToday();
  const { bottom } = useSafeAreaInsets();
  const { data, error, refresh } = list;
  if (!data) return <LoadState what="these jobs" error={error} onRetry={refresh} />;

  const [total, words] = describeSum(figure, data.sum);
  const days = describeDays(filter, today);
  return (
    <>
      <View accessible role="group" aria-label={`Total: ${total} ${words}`.trim()} style={styles.total}>
        <AppText variant="supporting">
          <AppText variant="figure">{total}</AppText> {words}
        </AppText>
        <AppText variant="caption" numberOfLines={2}>
          {days} · {filter.client ?? ALL_CLIENTS}
        </AppText>
      </View>
      <FlatList
        data={list.items}
        extraData={selectedId}
        keyExtractor={({ id }) => id}
        renderItem={({ item: job }) => {
          const row = { job, selected: job.id === selectedId, onPress: () => onOpen(job) };
          return figure === "qa" ? <QaRow {...row} /> : <FigureRow {...row} figure={figure} />;
        }}
        initialNumToRender={14}
        windowSize={9}
        onEndReached={list.loadMore}
        onEndReachedThreshold={3}
        refreshControl={<PullToRefresh onRefresh={refresh} />}
        contentContainerStyle={[styles.rows, { paddingBottom: bottom }]}
        ListEmptyComponent={
          <EmptyState
            icon="clipboard-list"
            title="No jobs make up this figure"
            message="Go back and choose another range or client."
          />
        }
        ListFooterComponent={<ListEnd list={list} />}
      />
    </>
  );
}

function ListEnd({ list }: Pick<JobsBehindProps, "list">): ReactElement {
  const online = useOnline();
  const { error, hasMore, loadingMore, loadMore, refresh } = list;
  if (loadingMore) return <LoadState onRetry={loadMore} />;
  return (
    <View style={styles.end}>
      {error && (online || hasMore) && (
        <Notice
          tone="warning"
          title={hasMore ? "Could not load the rest" : "Could not update this list"}
          lines={[error]}
        />
      )}
      {hasMore ? (
        <ActionButton variant="outline" label="Show more" onPress={loadMore} />
      ) : (
        <RefreshButton onRefresh={refresh} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  total: {
    gap: 2,
    padding: space.card,
    backgroundColor: colors.page,
    borderBottomWidth: 1,
    borderBottomColor: colors.cardBorder,
  },
  rows: { flexGrow: 1, marginTop: -1 },
  end: { gap: 8, padding: space.card, borderTopWidth: 1, borderTopColor: colors.divider },
});
