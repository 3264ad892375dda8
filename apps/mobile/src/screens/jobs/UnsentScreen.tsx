import { memo, type ReactElement } from "react";
import { FlatList, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { isNewPhoto } from "../../api/changes";
import { ActionButton, AppText, confirm, EmptyState, pageStyles, Panel } from "../../components";
import { useUnsentItems } from "../../hooks/useConnection";
import { useLayout } from "../../hooks/useLayout";
import { usePaced } from "../../hooks/usePaced";
import { describeChange } from "../../offline/describe";
import { type OutboxItem, sendableItems } from "../../offline/outbox-item";
import { discardItem, retryItem, shareUnsentPhoto } from "../../offline/writes";
import { attempt } from "./feedback";
import { layout, MOUNTED_SCREENS } from "./layout";
import { SyncBadge } from "./SyncBadge";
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
  isHeldBack,
}: {
  item: OutboxItem;
  isHeldBack: boolean;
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
        <SyncBadge sync={flag ? "flagged" : "queued"} />
      </View>
      {[...reasons].map((reason) => (
        <AppText key={reason} variant="supporting" tone="error">
          {reason}
        </AppText>
      ))}
      {isHeldBack && (
        <AppText variant="supporting">This waits for an earlier item that was not sent.</AppText>
      )}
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
  const sendable = new Set(sendableItems(items));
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
      ListHeaderComponent={
        items.length > 0 ? (
          <AppText variant="supporting">
            These are kept on this device. Queued items are sent in order when the server is in reach.
          </AppText>
        ) : null
      }
      ListEmptyComponent={
        <EmptyState
          icon="circle-check"
          title="Everything is sent"
          message="What you save without signal waits here."
        />
      }
      renderItem={({ item }) => <UnsentCard item={item} isHeldBack={!item.flag && !sendable.has(item)} />}
    />
  );
});

export function UnsentScreen(): ReactElement {
  return <UnsentList items={usePaced(useUnsentItems(), REDRAW_MS)} />;
}
