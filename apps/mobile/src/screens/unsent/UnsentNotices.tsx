import type { ReactElement } from "react";

import { ActionButton, Notice } from "../../components";
import { useUnsentItems } from "../../hooks/useConnection";
import { useWorkspace } from "../../hooks/useSession";
import { useAppNavigation } from "../../navigation/routes";
import { describeChange, describeBlocker } from "../../offline/outbox/describe";
import { describeKeptWork } from "../../session/kept-work";
import { blockersOf, type OutboxItem } from "../../offline/outbox/outbox-item";

const MAX_LINES = 3;

function NotSentNotice({ title, lines }: { title: string; lines: string[] }): ReactElement | null {
  const navigation = useAppNavigation();
  if (lines.length === 0) return null;
  const more = lines.length > MAX_LINES ? [`And ${lines.length - MAX_LINES} more.`] : [];
  return (
    <Notice tone="error" title={title} lines={[...lines.slice(0, MAX_LINES), ...more]}>
      <ActionButton variant="link" label="Open unsent items" onPress={() => navigation.navigate("Unsent")} />
    </Notice>
  );
}

function withReason(item: OutboxItem, reason = ""): string {
  return `${describeChange(item)}. ${reason}`;
}

export function FlaggedNotice({ title, items }: { title: string; items: OutboxItem[] }): ReactElement {
  return <NotSentNotice title={title} lines={items.map((item) => withReason(item, item.flag?.message))} />;
}

/** Explains changes to the job itself, its sign-off included, which have no row of their own to be marked. */
export function BlockedNotice({ jobId }: { jobId: string }): ReactElement {
  const items = useUnsentItems().filter(({ change }) => change.jobId === jobId);
  const blockers = blockersOf(items);
  const lines = items.flatMap((item) => {
    const blocker = blockers.get(item);
    const reason = blocker ? describeBlocker(blocker) : item.flag?.message;
    return reason && ["job", "signOff"].includes(item.change.entity) ? withReason(item, reason) : [];
  });
  return <NotSentNotice title="The server does not have this yet" lines={lines} />;
}

/** Says that a shared device holds someone else's work: for one job, or for all. */
export function KeptWorkNotice({ jobId }: { jobId?: string }): ReactElement | null {
  const words = describeKeptWork(useWorkspace().keptForOthers, jobId);
  return words ? <Notice tone="warning" title={words} /> : null;
}
