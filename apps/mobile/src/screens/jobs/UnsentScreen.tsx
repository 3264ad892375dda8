import { memo, type ReactElement } from "react";
import { FlatList, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { isNewPhoto } from "../../api/changes";
import { ActionButton, AppText, confirm, EmptyState, pageStyles, Panel } from "../../components";
import { useUnsentItems } from "../../hooks/useConnection";
import { useLayout } from "../../hooks/useLayout";
import { usePaced } from "../../hooks/usePaced";
import { useWorkspace } from "../../hooks/useSession";
import { describeChange, describeHolder } from "../../offline/describe";
import { holdersOf, type OutboxItem } from "../../offline/outbox-item";
import { discardItem, retryItem, shareUnsentPhoto } from "../../offline/writes";
import { attempt } from "./feedback";
import { layout, MOUNTED_SCREENS } from "./layout";
import { SyncBadge } from "./SyncBadge";
import { UnsentHeader } from "./unsent/UnsentHeader";
import { useShowWhen } from "./wording";

const SHORTEST_CARD = 120;
/** Redrawing the list for each item that leaves would take longer than sending it. */
const REDRAW_MS = 500;

async function confirmAndDiscard({ id, change, jobName }: OutboxItem): Promise<void> {
  const agreed = await confirm({
    title: "Discard for good?",
    message: `${describeChange(change)} (${jobName}) is only on this device.${change.op === "create" ? " Unsent changes to it go too." : ""}`,
    confirmLabel: "Discard",
    cancelLabel: "Keep",
    destructive: true,
  });
  if (agreed) await attempt(() => discardItem(id));
}

const UnsentCard = memo(function UnsentCard({
  item,
  holder,
}: {
  item: OutboxItem;
  holder: OutboxItem | undefined;
}): ReactElement {
  const showWhen = useShowWhen();
  const { id, change, flag } = item;
  const name = describeChange(change);
  const reasons = flag ? new Set([flag.message, ...flag.problems.map(({ message }) => message)]) : [];
  return (
    <Panel role="group" aria-label={name}>
      <View style={layout.line}>
        <View style={layout.fill}>
          <AppText variant="row">{name}</AppText>
          <AppText variant="supporting">
            {item.jobName} · saved {showWhen(item.savedAt)}
          </AppText>
        </View>
        <SyncBadge sync={flag || holder ? "flagged" : "queued"} />
      </View>
      {[...reasons].map((reason) => (
        <AppText key={reason} variant="supporting" tone="error">
          {reason}
        </AppText>
      ))}
      {holder && <AppText variant="supporting">{describeHolder(holder)}</AppText>}
      <View style={layout.wrap}>
        {flag && (
          <ActionButton icon="refresh-cw" label="Retry" onPress={() => attempt(() => retryItem(id))} />
        )}
        {isNewPhoto(change) && (
          <ActionButton
            variant="outline"
            icon="share"
            label="Share"
            onPress={() => attempt(() => shareUnsentPhoto(item))}
          />
        )}
        <ActionButton
          variant="danger"
          icon="trash-2"
          label="Discard"
          onPress={() => confirmAndDiscard(item)}
        />
      </View>
    </Panel>
  );
});

const UnsentList = memo(function UnsentList({ items }: { items: OutboxItem[] }): ReactElement {
  const { height, gutter, gap } = useLayout();
  const { bottom } = useSafeAreaInsets();
  const holders = holdersOf(items);
  const isShared = useWorkspace().keptForOthers.length > 0;
  return (
    <FlatList
      data={items}
      initialNumToRender={Math.ceil(height / SHORTEST_CARD)}
      windowSize={MOUNTED_SCREENS}
      keyExtractor={({ id }) => id}
      contentContainerStyle={[
        pageStyles.column,
        { flexGrow: 1, padding: gutter, paddingBottom: gutter + bottom, gap },
      ]}
      ListHeaderComponent={<UnsentHeader hasItems={items.length > 0} />}
      ListEmptyComponent={
        <EmptyState
          icon="circle-check"
          title={isShared ? "Your own work is sent" : "Everything is sent"}
          message="What you save without signal waits here."
        />
      }
      renderItem={({ item }) => <UnsentCard item={item} holder={holders.get(item)} />}
    />
  );
});

export function UnsentScreen(): ReactElement {
  return <UnsentList items={usePaced(useUnsentItems(), REDRAW_MS)} />;
}
