import { isClosed, type JobStatus, STATUS_LABELS } from "@concrete/domain";
import { type ReactElement, useMemo, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import {
  ActionButton,
  GroupHeader,
  LoadState,
  MOUNTED_SCREENS,
  PullToRefresh,
  RefreshButton,
  SearchBox,
  STATUS_ICONS,
  TabHeader,
  ToggleChip,
} from "../../../components";
import { useAlerts } from "../../../hooks/useAlerts";
import { useDebounced } from "../../../hooks/useDebounced";
import { type ShownJob, useIsMine, useJobList } from "../../../hooks/useJobs";
import { useLayout } from "../../../hooks/useLayout";
import { useSession, useToday } from "../../../hooks/useSession";
import { useAppNavigation } from "../../../navigation/routes";
import { radii, space, statusTones } from "../../../theme";
import { layout } from "../layout";
import { StaleNotice } from "../StaleNotice";
import { type ListRow, listRows } from "./job-rows";
import { JobCard } from "./JobCard";
import { NoJobs } from "./NoJobs";
import { ConnectionStrip } from "../../unsent/ConnectionStrip";

/** The least height of a card, and of the header, search box and first heading together. */
const SHORTEST_CARD = 92;
const AROUND_CARDS = 175;

interface JobListProps {
  selectedId: string | null;
  onOpen: (jobId: string) => void;
}

export function JobList({ selectedId, onOpen }: JobListProps): ReactElement {
  const navigation = useAppNavigation();
  const { user, company } = useSession();
  const today = useToday();
  const { height } = useLayout();
  const alerts = useAlerts();
  const [search, setSearch] = useState("");
  const [mine, setMine] = useState(false);
  const [collapsed, setCollapsed] = useState<JobStatus[]>([]);
  const query = useDebounced(search).trim();
  const jobs = useJobList(query);
  const isMine = useIsMine();
  const isManager = user.role === "manager";

  const rows = useMemo(
    () =>
      listRows(
        (jobs.data ?? []).filter((job) => !mine || isMine(job)),
        collapsed,
      ),
    [jobs.data, mine, isMine, collapsed],
  );
  const refresh = (): Promise<unknown> => Promise.all([jobs.refresh(), alerts.refresh()]);

  const renderRow = (row: ListRow<ShownJob>): ReactElement => {
    if (row.kind === "job") {
      const { id } = row.job;
      return (
        <JobCard
          job={row.job}
          zone={company.timeZone}
          today={today}
          unread={alerts.unreadJobIds.includes(id)}
          selected={id === selectedId}
          onOpen={onOpen}
        />
      );
    }
    const { status } = row;
    return (
      <GroupHeader
        title={STATUS_LABELS[status]}
        tone={statusTones[status]}
        icon={STATUS_ICONS[status]}
        count={isClosed(status) && jobs.hasMore ? undefined : row.count}
        open={!row.collapsed}
        onToggle={() =>
          setCollapsed(row.collapsed ? collapsed.filter((other) => other !== status) : [...collapsed, status])
        }
        style={styles.heading}
      />
    );
  };

  return (
    <View style={layout.fill}>
      <TabHeader title="Jobs" busy={jobs.loading && jobs.data !== undefined}>
        {isManager && (
          <ActionButton icon="plus" label="New job" onPress={() => navigation.navigate("JobEditor")} />
        )}
      </TabHeader>
      <ConnectionStrip />
      <View style={styles.filters}>
        <View style={layout.fill}>
          <SearchBox label="Search jobs" value={search} onChange={setSearch} />
        </View>
        {!isManager && (
          <ToggleChip
            role="checkbox"
            label="Mine"
            icon="user"
            checked={mine}
            onPress={() => setMine(!mine)}
          />
        )}
      </View>
      <FlatList
        data={rows}
        renderItem={({ item }) => renderRow(item)}
        initialNumToRender={1 + Math.ceil((height - AROUND_CARDS) / SHORTEST_CARD)}
        windowSize={MOUNTED_SCREENS}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={<PullToRefresh onRefresh={refresh} />}
        contentContainerStyle={styles.rows}
        ListHeaderComponent={<StaleNotice {...jobs} />}
        ListEmptyComponent={
          jobs.data ? (
            <NoJobs searching={query !== ""} mine={mine} />
          ) : (
            <LoadState what="your jobs" error={jobs.error} onRetry={refresh} />
          )
        }
        ListFooterComponent={
          <View style={layout.stack}>
            {jobs.hasMore && !mine && (
              <ActionButton
                variant="outline"
                label="Show older jobs"
                busy={jobs.loadingMore}
                onPress={jobs.loadMore}
              />
            )}
            <RefreshButton onRefresh={refresh} />
          </View>
        }
      />
    </View>
  );
}

const { gutter } = space.phone;
const styles = StyleSheet.create({
  filters: { flexDirection: "row", alignItems: "center", gap: 8, paddingHorizontal: gutter, paddingTop: 10 },
  rows: { flexGrow: 1, paddingHorizontal: gutter, paddingVertical: 4 },
  heading: { marginTop: 8, marginBottom: 8, borderRadius: radii.card },
});
