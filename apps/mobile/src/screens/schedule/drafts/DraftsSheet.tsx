import { type DraftJob, type DraftsPage, showCount, showDay, showMoney } from "@concrete/domain";
import { type ReactElement, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { draftsPath } from "../../../api/schedule";
import { EmptyState, LoadState, MOUNTED_SCREENS, SearchBox, Sheet } from "../../../components";
import { usePaged } from "../../../hooks/usePaged";
import { useToday } from "../../../hooks/useSession";
import { useDebounced } from "../../../hooks/useDebounced";
import { useTeam } from "../../../hooks/useTeam";
import { space } from "../../../theme";
import type { JobActions, JobStart } from "../useJobActions";
import { dotted } from "../wording";
import { DraftLine } from "./DraftLine";

interface DraftsSheetProps {
  /** The person and day that the chosen draft is for. */
  start?: JobStart;
  actions: JobActions;
  onClose: () => void;
}

/** Every draft, oldest first. The server searches them, and sends a page at a time. */
export function DraftsSheet({ start, actions, onClose }: DraftsSheetProps): ReactElement {
  const today = useToday();
  const { nameOf } = useTeam();
  const [search, setSearch] = useState("");
  const q = useDebounced(search).trim();
  const drafts = usePaged<DraftJob, DraftsPage>(draftsPath({ q }));
  const { data, error } = drafts;
  const nothing = q ? (
    <EmptyState icon="search" title="No draft matches" message="Try its street, client or client ref." />
  ) : (
    <EmptyState icon="file-text" title="No drafts are waiting" message="Add one with New job." />
  );

  return (
    <Sheet
      title="Not yet scheduled"
      subtitle={dotted(
        start && `For ${nameOf(start.assigneeId)}, ${showDay(start.day, today)}`,
        data ? `${showCount(data.sum.count, "draft")}, ${showMoney(data.sum.value)} ex. tax` : "Drafts",
      )}
      scroll={false}
      tall
      onClose={onClose}
    >
      <View style={styles.search}>
        <SearchBox
          label="Search drafts"
          placeholder="Street, client or ref"
          value={search}
          onChange={setSearch}
        />
      </View>
      <FlatList
        data={drafts.items}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <DraftLine draft={item} start={start} actions={actions} />}
        windowSize={MOUNTED_SCREENS}
        onEndReached={drafts.loadMore}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListEmptyComponent={
          data ? nothing : <LoadState what="the drafts" error={error} onRetry={drafts.refresh} />
        }
        ListFooterComponent={
          drafts.hasMore ? <LoadState what="more drafts" error={error} onRetry={drafts.loadMore} /> : null
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: space.card, paddingBottom: 10 } });
