import { type PlannedJob, showDayRange } from "@concrete/domain";
import type { ReactElement } from "react";

import { AppText } from "../../../components";
import { useToday } from "../../../hooks/useSession";
import { useTeam } from "../../../hooks/useTeam";
import { dotted, jobTitle, listOf } from "../wording";
import { PlanSheet } from "./PlanSheet";
import { usePlan } from "./usePlan";

interface GoAheadSheetProps {
  job: PlannedJob;
  /** Those who come off the job, with nobody in their place. */
  absentIds: string[];
  onClose: () => void;
}

export function GoAheadSheet({ job, absentIds, onClose }: GoAheadSheetProps): ReactElement {
  const today = useToday();
  const { nameOf } = useTeam();
  const absent = listOf(absentIds.map(nameOf));
  const remaining = job.assigneeIds.filter((id) => !absentIds.includes(id)).map(nameOf);
  const plan = usePlan(
    absentIds.map((drop) => ({ jobId: job.id, drop })),
    () => `${job.ref} goes ahead without ${absent}.`,
    onClose,
  );
  return (
    <PlanSheet
      icon="users"
      title={`Go ahead without ${absent}`}
      subtitle={dotted(jobTitle(job), showDayRange(job.firstDay, job.lastDay, today))}
      plan={plan}
      confirmLabel="Go ahead"
      prompt="Nobody takes their place."
      onClose={onClose}
    >
      <AppText>
        The job stays with {listOf(remaining)}. {remaining[0]} takes over any open tasks of {absent}.
      </AppText>
    </PlanSheet>
  );
}
