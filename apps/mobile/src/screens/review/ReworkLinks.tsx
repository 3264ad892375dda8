import { type JobLink, type SheetReviews, STATUS_LABELS } from "@concrete/domain";
import type { ReactElement } from "react";

import { ListRow, Panel } from "../../components";
import { useAppNavigation } from "../../navigation/routes";

/** Leads from a job to its rework, and back. */
export function ReworkLinks({ job: { rework, reworkOf } }: { job: SheetReviews }): ReactElement | null {
  const navigation = useAppNavigation();
  if (!rework && !reworkOf) return null;
  const row = (words: string, { id, ref, status }: JobLink): ReactElement => (
    <ListRow
      icon="hammer"
      title={`${words} ${ref}`}
      detail={STATUS_LABELS[status]}
      onPress={() => navigation.push("JobSheet", { jobId: id })}
    />
  );
  return (
    <Panel flush>
      {reworkOf && row("This is rework of", reworkOf)}
      {rework && row("Its rework is", rework)}
    </Panel>
  );
}
