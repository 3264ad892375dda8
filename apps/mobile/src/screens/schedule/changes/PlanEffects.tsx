import { LIMITS, type PlanResult, showCount, showDay } from "@concrete/domain";
import type { ReactElement } from "react";

import { Notice } from "../../../components";
import { useToday } from "../../../hooks/useSession";
import { useTeam } from "../../../hooks/useTeam";
import { listOf } from "../wording";
import { MovedDeliveries } from "./MovedDeliveries";
import type { Plan } from "./usePlan";

const MAX_CLASH_LINES = 8;

function Clashes({ clashes }: Pick<PlanResult, "clashes">): ReactElement {
  const today = useToday();
  const { nameOf } = useTeam();
  if (clashes.length === 0) return <Notice tone="good" title="No clashes" />;
  if (clashes.length >= LIMITS.listedClashes) return <Notice tone="error" title="Too many clashes to list" />;
  const newFirst = [...clashes].sort((a, b) => Number(b.isNew) - Number(a.isNew));
  const lines = newFirst.slice(0, MAX_CLASH_LINES).map(({ userIds, jobs, days, isNew }) => {
    const when = listOf(
      days.map((day) => showDay(day, today)),
      2,
    );
    return `${listOf(userIds.map(nameOf))}: ${jobs[0].ref} and ${jobs[1].ref}, ${when} (${isNew ? "new" : "not new"})`;
  });
  if (clashes.length > lines.length) lines.push(`And ${clashes.length - lines.length} more.`);
  const newCount = clashes.filter(({ isNew }) => isNew).length;
  if (newCount === 0) return <Notice tone="warning" title="No new clashes" lines={lines} />;
  return <Notice tone="error" title={showCount(newCount, "new clash", "new clashes")} lines={lines} />;
}

/** What else a change would do: the clashes that it leaves, and the deliveries that go with it. */
export function PlanEffects({ plan }: { plan: Plan }): ReactElement | null {
  if (!plan.preview) return null;
  const { clashes, deliveries } = plan.preview;
  return (
    <>
      <Clashes clashes={clashes} />
      {deliveries.length > 0 && (
        <MovedDeliveries
          deliveries={deliveries}
          leftOrderIds={plan.leftOrderIds}
          setOrderMoves={plan.setOrderMoves}
          disabled={plan.locked}
        />
      )}
    </>
  );
}
