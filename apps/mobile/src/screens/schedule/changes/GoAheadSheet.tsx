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
    { changes: absentIds.map((drop) => ({ jobId: job.id, drop })) },
    { describe: () => `${job.ref} goes ahead without ${absent}.`, onSaved: onClose },
  );
  return (
    <PlanSheet
      tall={false}
      icon="users"
      title={`Go ahead without ${absent}`}
      subtitle={dotted(jobTitle(job), showDayRange(job.firstDay, job.lastDay, today))}
      plan={plan}
      confirmLabel="Go ahead"
      prompt="Nobody takes their place."
      onClose={onClose}
    >
      <AppText>
        This takes {absent} off all of the job’s days. It stays with {listOf(remaining)}, and {remaining[0]}{" "}
        takes over their open tasks.
      </AppText>
    </PlanSheet>
  );
}
