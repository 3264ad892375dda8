import { jobConcrete, type JobSheet, litresToM3, type PlannedJob, showM3 } from "@concrete/domain";
import type { ReactElement, ReactNode } from "react";

import { jobPath } from "../../../api/jobs";
import { useUnsentItems } from "../../../hooks/useConnection";
import { useSession, useWorkspace } from "../../../hooks/useSession";
import { overlaySheet } from "../../../offline/outbox/overlay";
import { Flag } from "../Flag";
import { JobLine } from "../JobLine";
import type { JobActions } from "../useJobActions";

/** The concrete that this device has ordered and not yet sent, and what is left to order after it. */
function useUnsentConcrete(job: PlannedJob): { unsentM3: number; toOrderM3: number } {
  const { cache } = useWorkspace();
  const userId = useSession().user.id;
  const items = useUnsentItems().filter(({ change }) => change.jobId === job.id);
  const served = cache.peek<JobSheet>(jobPath(job.id));
  const shown = overlaySheet(served, items, userId);
  const nothing = { unsentM3: 0, toOrderM3: job.toOrderM3 };
  if (!served || !shown) return nothing;
  const { bookedLitres, toOrderLitres } = jobConcrete(shown.measurements, shown.materials);
  const unsentLitres = bookedLitres - jobConcrete([], served.materials).bookedLitres;
  return unsentLitres > 0
    ? { unsentM3: litresToM3(unsentLitres), toOrderM3: litresToM3(toOrderLitres) }
    : nothing;
}

interface OrderLineProps {
  job: PlannedJob;
  actions: JobActions;
  primary?: boolean;
  children: ReactNode;
}

/** The row of a job that is short of concrete. The server's figures do not count an unsent order, so it does. */
export function OrderLine({ job, actions, primary, children }: OrderLineProps): ReactElement {
  const { unsentM3, toOrderM3 } = useUnsentConcrete(job);
  const order = { label: "Order", primary, onPress: () => actions.act("order", { ...job, toOrderM3 }) };
  return (
    <JobLine
      jobRef={job.ref}
      onOpen={() => actions.openJob(job.id)}
      action={toOrderM3 > 0 ? order : undefined}
    >
      {children}
      {unsentM3 > 0 && (
        <Flag icon="cloud-upload" tone="info" label={`${showM3(unsentM3)} order not sent yet`} />
      )}
    </JobLine>
  );
}
