import { type DraftsPage, showCount } from "@concrete/domain";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ActionButton, AppText, LoadState, Panel } from "../../../components";
import type { LoadResult } from "../../../hooks/useCached";
import { useAppNavigation } from "../../../navigation/routes";
import { colors, space } from "../../../theme";
import type { JobActions } from "../useJobActions";
import { DraftLine } from "./DraftLine";

interface DraftsPanelProps {
  /** The few that have waited longest. */
  drafts: LoadResult<DraftsPage>;
  actions: JobActions;
}

export const DraftsPanel = memo(function DraftsPanel({ drafts, actions }: DraftsPanelProps): ReactElement {
  const { data, error, refresh } = drafts;
  const navigation = useAppNavigation();
  const importButton = (
    <ActionButton
      variant="link"
      icon="cloud-upload"
      label="Import"
      onPress={() => navigation.navigate("Import")}
    />
  );
  return (
    <Panel flush title="Not yet scheduled" aside={importButton}>
      {!data && <LoadState what="the drafts" error={error} onRetry={refresh} />}
      {data?.items.map((draft) => (
        <DraftLine key={draft.id} draft={draft} actions={actions} />
      ))}
      {data?.sum.count === 0 && (
        <AppText variant="supporting" style={styles.empty}>
          No drafts are waiting. Jobs that you import, or save as drafts, wait here until you place them.
        </AppText>
      )}
      {data?.nextCursor && (
        <View style={styles.footer}>
          <ActionButton
            variant="link"
            icon="search"
            label={`Search all ${showCount(data.sum.count, "draft")}`}
            onPress={() => actions.show({ kind: "drafts" })}
          />
        </View>
      )}
    </Panel>
  );
});

const styles = StyleSheet.create({
  empty: { paddingHorizontal: space.card, paddingBottom: space.card },
  footer: { borderTopWidth: 1, borderTopColor: colors.divider },
});
