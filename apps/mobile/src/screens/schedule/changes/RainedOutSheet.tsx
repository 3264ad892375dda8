import { type Day, showCount, showDay } from "@concrete/domain";
import type { ReactElement } from "react";

import { useToday } from "../../../hooks/useSession";
import { PlanSheet } from "./PlanSheet";
import { usePlan } from "./usePlan";

/** The server finds the day's jobs, so one that was added since the week was fetched is listed too. */
export function RainedOutSheet({ day, onClose }: { day: Day; onClose: () => void }): ReactElement {
  const shownDay = showDay(day, useToday());
  const plan = usePlan(
    { rainedOut: day, pushLater: true },
    {
      describe: ({ jobs }) =>
        `${showCount(jobs.filter(({ cause }) => cause === "lost_day").length, "job")} lost ${shownDay}.`,
      onSaved: onClose,
    },
  );
  const count = plan.preview?.jobs.length;
  return (
    <PlanSheet
      icon="cloud-rain"
      title={`Rained out: ${shownDay}`}
      subtitle="Untick anything that can still go ahead."
      plan={plan}
      confirmLabel={count ? `Move ${showCount(count, "job")} and tell crew` : "Move and tell crew"}
      prompt={
        plan.preview?.stayed.length ? "Tick the jobs that lose the day." : "No open job works that day."
      }
      onClose={onClose}
    />
  );
}
