import { type Attention, ATTENTION_KINDS, type AttentionKind } from "@concrete/domain";
import { memo, type ReactElement, useMemo } from "react";

import { AppText, Group, type IconName, Notice } from "../../../components";
import { useSession, useToday } from "../../../hooks/useSession";
import type { Tone } from "../../../theme";
import { Capped } from "../Capped";
import { OrderLine } from "../concrete/OrderLine";
import { Flag } from "../Flag";
import { JobLine, type LineAction } from "../JobLine";
import type { JobActions } from "../useJobActions";
import { jobSite, type NameOf } from "../wording";
import {
  attentionEntry,
  type AttentionEntry,
  attentionSummary,
  type Fix,
  withoutMirroredClashes,
} from "./attention-entries";

const FIRST_OF_EACH_KIND = 4;

const KINDS: Record<AttentionKind, { label: string; icon: IconName; tone: Tone; many: string }> = {
  overdue: { label: "Overdue", icon: "alarm-clock", tone: "error", many: "overdue" },
  not_started: { label: "Not started", icon: "clock", tone: "error", many: "not started" },
  clash: { label: "Clash", icon: "triangle-alert", tone: "error", many: "clashes" },
  concrete_short: { label: "Needs concrete", icon: "truck", tone: "warning", many: "to order" },
  unmeasured: { label: "Unmeasured", icon: "ruler", tone: "warning", many: "unmeasured" },
  no_crew: { label: "No crew", icon: "user-x", tone: "error", many: "without crew" },
  short_crew: { label: "Short of crew", icon: "user-x", tone: "warning", many: "short of crew" },
  delivery_astray: {
    label: "Wrong-day delivery",
    icon: "truck",
    tone: "error",
    many: "wrong-day deliveries",
  },
  to_review: { label: "To review", icon: "list-checks", tone: "warning", many: "to review" },
};

const FIX_LABELS: Record<Fix, string> = {
  move: "Move",
  newEnd: "New end",
  changeCrew: "Change crew",
  order: "Order",
  measure: "Measure",
  review: "Review",
};

function fixesOf(
  { job, fix, otherFix, personId, absentIds, delivery }: AttentionEntry,
  actions: JobActions,
): { action?: LineAction; otherAction?: LineAction } {
  if (delivery)
    return { action: { label: "Move delivery", onPress: () => actions.moveDelivery(job, delivery) } };
  const lineAction = (which?: Fix): LineAction | undefined =>
    which && { label: FIX_LABELS[which], onPress: () => actions.act(which, job, personId) };
  return {
    action: lineAction(fix),
    otherAction: absentIds
      ? { label: "Go ahead without", onPress: () => actions.show({ kind: "goAhead", job, absentIds }) }
      : lineAction(otherFix),
  };
}

function EntryLine({ entry, actions }: { entry: AttentionEntry; actions: JobActions }): ReactElement {
  const { job, kind, fix, title, detail } = entry;
  const { icon, label, tone } = KINDS[kind];
  const words = (
    <>
      <Flag icon={icon} label={label} tone={tone} />
      <AppText variant="row" numberOfLines={2}>
        {title}
      </AppText>
      <AppText variant="caption" numberOfLines={1}>
        {jobSite(job)}
      </AppText>
      <AppText variant="supporting" numberOfLines={3}>
        {detail}
      </AppText>
    </>
  );
  return fix === "order" ? (
    <OrderLine job={job} actions={actions}>
      {words}
    </OrderLine>
  ) : (
    <JobLine jobRef={job.ref} onOpen={() => actions.openJob(job.id)} {...fixesOf(entry, actions)}>
      {words}
    </JobLine>
  );
}

interface AttentionGroupProps {
  attention: Attention;
  initiallyOpen: boolean;
  nameOf: NameOf;
  actions: JobActions;
}

export const AttentionGroup = memo(function AttentionGroup({
  attention,
  initiallyOpen,
  nameOf,
  actions,
}: AttentionGroupProps): ReactElement {
  const today = useToday();
  const zone = useSession().company.timeZone;
  const items = useMemo(() => withoutMirroredClashes(attention.items), [attention]);
  if (items.length === 0) return <Notice tone="good" title="Nothing needs your attention" />;
  return (
    <Group
      title="Needs attention"
      tone="warning"
      icon="triangle-alert"
      count={items.length}
      summary={attentionSummary(items)}
      initiallyOpen={initiallyOpen}
    >
      {ATTENTION_KINDS.map((kind) => {
        const ofKind = items.filter((item) => item.kind === kind);
        if (ofKind.length === 0) return null;
        return (
          <Capped key={kind} items={ofKind} first={FIRST_OF_EACH_KIND} what={KINDS[kind].many}>
            {(item) => (
              <EntryLine
                key={item.jobId}
                entry={attentionEntry(item, today, nameOf, zone)}
                actions={actions}
              />
            )}
          </Capped>
        );
      })}
    </Group>
  );
});
