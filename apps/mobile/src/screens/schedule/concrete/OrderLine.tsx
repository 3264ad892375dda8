import {
  jobConcrete,
  type JobSheet,
  litresToM3,
  m3ToLitres,
  type PlannedJob,
  showM3,
} from "@concrete/domain";
import type { ReactElement, ReactNode } from "react";

import { jobPath } from "../../../api/jobs";
import { useCachedData, useCachedCopy } from "../../../hooks/useCached";
import { useUnsentItems } from "../../../hooks/useConnection";
import { useSession } from "../../../hooks/useSession";
import { overlaySheet } from "../../../offline/outbox/overlay";
import { Flag, type FlagProps } from "../Flag";
import { JobLine } from "../JobLine";
import type { JobActions } from "../useJobActions";

/** What is left to order, counting the orders that this device knows of and the schedule's figures do not. */
function useShortfall(job: PlannedJob): { toOrderM3: number; note?: Omit<FlagProps, "tone"> } {
  const userId = useSession().user.id;
  const items = useUnsentItems().filter(({ change }) => change.jobId === job.id);
  const path = jobPath(job.id);
  const served = useCachedCopy<JobSheet>(path);
  const sentLitres = jobConcrete([], served?.materials ?? []).bookedLitres;
  const hasMoreOnSheet = sentLitres > m3ToLitres(job.bookedM3);
  // The sheet may be the one that is out of date, so it is fetched again while the two disagree.
  useCachedData(hasMoreOnSheet ? path : null);

  const shown = served && overlaySheet(served, items, userId);
  if (!shown) return { toOrderM3: job.toOrderM3 };
  const { bookedLitres, toOrderLitres } = jobConcrete(shown.measurements, shown.materials);
  const toOrderM3 = litresToM3(toOrderLitres);
  if (bookedLitres > sentLitres) {
    const label = `${showM3(litresToM3(bookedLitres - sentLitres))} order not sent yet`;
    return { toOrderM3, note: { icon: "cloud-upload", label } };
  }
  if (!hasMoreOnSheet) return { toOrderM3: job.toOrderM3 };
  const label = `Its job sheet has ${showM3(litresToM3(bookedLitres))} booked`;
  return { toOrderM3, note: { icon: "truck", label } };
}

interface OrderLineProps {
  job: PlannedJob;
  actions: JobActions;
  primary?: boolean;
  children: ReactNode;
}

/** The row of a job that is short of concrete. */
export function OrderLine({ job, actions, primary, children }: OrderLineProps): ReactElement {
  const { toOrderM3, note } = useShortfall(job);
  const order = { label: "Order", primary, onPress: () => actions.act("order", { ...job, toOrderM3 }) };
  return (
    <JobLine
      jobRef={job.ref}
      onOpen={() => actions.openJob(job.id)}
      action={toOrderM3 > 0 ? order : undefined}
    >
      {children}
      {note && <Flag tone="info" {...note} />}
    </JobLine>
  );
}
