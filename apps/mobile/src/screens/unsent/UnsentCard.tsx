import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { isNewPhoto } from "../../api/changes";
import { ActionButton, AppText, confirm, Panel } from "../../components";
import { useSession } from "../../hooks/useSession";
import { canSaveAsNew } from "../../offline/outbox/corrections";
import { describeChange, describeEdits, describeBlocker } from "../../offline/outbox/describe";
import { isOvertakenDelete, type OutboxItem } from "../../offline/outbox/outbox-item";
import { deleteAnyway, discardItem, retryItem, saveAsNew, shareUnsentPhoto } from "../../session/writes";
import { attempt } from "../jobs/feedback";
import { layout } from "../jobs/layout";
import { SyncBadge } from "../jobs/SyncBadge";
import { useShowWhen } from "../jobs/wording";

async function confirmAndDiscard(item: OutboxItem): Promise<void> {
  const agreed = await confirm({
    title: "Discard for good?",
    message: `${describeChange(item)} (${item.jobName}) is only on this device.${item.change.op === "create" ? " Unsent changes to it go too." : ""}`,
    confirmLabel: "Discard",
    cancelLabel: "Keep",
    destructive: true,
  });
  if (agreed) await attempt(() => discardItem(item.id));
}

function Actions({ item }: { item: OutboxItem }): ReactElement {
  if (isOvertakenDelete(item))
    return (
      <>
        <ActionButton label="Keep it" onPress={() => attempt(() => discardItem(item.id))} />
        <ActionButton
          variant="danger"
          icon="trash-2"
          label="Delete anyway"
          onPress={() => attempt(() => deleteAnyway(item))}
        />
      </>
    );
  return (
    <>
      {canSaveAsNew(item) ? (
        <ActionButton icon="plus" label="Save as new" onPress={() => attempt(() => saveAsNew(item))} />
      ) : (
        item.flag && (
          <ActionButton icon="refresh-cw" label="Retry" onPress={() => attempt(() => retryItem(item.id))} />
        )
      )}
      {isNewPhoto(item.change) && (
        <ActionButton
          variant="outline"
          icon="share"
          label="Share"
          onPress={() => attempt(() => shareUnsentPhoto(item))}
        />
      )}
      <ActionButton variant="danger" icon="trash-2" label="Discard" onPress={() => confirmAndDiscard(item)} />
    </>
  );
}

interface UnsentCardProps {
  item: OutboxItem;
  /** The flagged item that this one waits for. */
  blocker: OutboxItem | undefined;
  nameOf: (userId: string) => string;
}

export const UnsentCard = memo(function UnsentCard({ item, blocker, nameOf }: UnsentCardProps): ReactElement {
  const showWhen = useShowWhen();
  const zone = useSession().company.timeZone;
  const { flag } = item;
  const name = describeChange(item);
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
        <SyncBadge sync={flag || blocker ? "flagged" : "queued"} />
      </View>
      {describeEdits(item, { zone, nameOf }).map((line) => (
        <AppText key={line} selectable>
          {line}
        </AppText>
      ))}
      {[...reasons].map((reason) => (
        <AppText key={reason} variant="supporting" tone="error">
          {reason}
        </AppText>
      ))}
      {blocker && <AppText variant="supporting">{describeBlocker(blocker)}</AppText>}
      <View style={layout.wrap}>
        <Actions item={item} />
      </View>
    </Panel>
  );
});
