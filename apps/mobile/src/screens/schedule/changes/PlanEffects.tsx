import { LIMITS, type PlanResult } from "@concrete/domain";
import type { ReactElement } from "react";

import { Notice } from "../../../components";
import { useToday } from "../../../hooks/useSession";
import { useTeam } from "../../../hooks/useTeam";
import { ChangedJobs } from "./ChangedJobs";
import { MovedDeliveries } from "./MovedDeliveries";
import { clashLines, clashVerdict, warningLines } from "./plan-wording";
import type { Plan } from "./usePlan";

function Troubles({ clashes, warnings }: Pick<PlanResult, "clashes" | "warnings">): ReactElement {
  const today = useToday();
  const { nameOf } = useTeam();
  const { words, isBad } = clashVerdict(clashes);
  return (
    <>
      {clashes.length >= LIMITS.listedClashes ? (
        <Notice tone="error" title="Too many clashes to list" />
      ) : (
        clashes.length > 0 && (
          <Notice
            tone={isBad ? "error" : "warning"}
            title={words}
            lines={clashLines(clashes, today, nameOf)}
          />
        )
      )}
      {warnings.length > 0 && (
        <Notice tone="warning" title="Check before saving" lines={warningLines(warnings, today, nameOf)} />
      )}
    </>
  );
}

/** All that a change would do: the jobs that follow from it, the trouble that it leaves, and its deliveries. */
export function PlanEffects({ plan }: { plan: Plan }): ReactElement | null {
  if (!plan.preview) return null;
  const { clashes, warnings, deliveries } = plan.preview;
  return (
    <>
      <ChangedJobs plan={plan} cause="lost_day" />
      <ChangedJobs plan={plan} cause="pushed" />
      <Troubles clashes={clashes} warnings={warnings} />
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
