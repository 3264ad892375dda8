import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ActionButton, AppText, IconAction, Panel } from "../../../components";
import type { SyncMark } from "../../../hooks/useJobs";
import { colors } from "../../../theme";
import { layout } from "../layout";
import { SyncBadge } from "../SyncBadge";

interface SheetSectionProps {
  title: string;
  /** Shown when there are no rows. */
  empty: string;
  /** Left out when the reader may not add. */
  add?: false | { label: string; onPress: () => void };
  children: ReactNode;
}

export function SheetSection({ title, empty, add, children }: SheetSectionProps): ReactElement {
  const hasRows = Children.toArray(children).length > 0;
  return (
    <Panel
      role="region"
      aria-label={title}
      title={title}
      aside={add && <ActionButton variant="link" icon="plus" {...add} />}
    >
      {hasRows ? children : <AppText variant="supporting">{empty}</AppText>}
    </Panel>
  );
}

interface ItemRowProps {
  /** Names the record in its buttons' labels. */
  name: string;
  mark: SyncMark;
  /** Left out when the reader may not change the record. */
  actions: false | { onEdit: () => void; onDelete?: () => unknown };
  children: ReactNode;
}

export function ItemRow({ name, mark, actions, children }: ItemRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        {children}
        {mark.sync && (
          <View style={layout.wrap}>
            <SyncBadge sync={mark.sync} />
          </View>
        )}
        {mark.syncMessage ? (
          <AppText variant="supporting" tone="error">
            {mark.syncMessage}
          </AppText>
        ) : null}
      </View>
      {actions && <IconAction icon="pencil" label={`Edit ${name}`} onPress={actions.onEdit} />}
      {actions && actions.onDelete && (
        <IconAction icon="trash-2" label={`Delete ${name}`} onPress={actions.onDelete} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingTop: 8,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  words: { flex: 1, gap: 2 },
});
