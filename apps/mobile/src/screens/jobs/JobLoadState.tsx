import type { ReactElement } from "react";

import { EmptyState, LoadState } from "../../components";
import type { Cached } from "../../hooks/useCached";
import { useSession } from "../../hooks/useSession";

const NO_ACCESS = {
  crew: {
    title: "You are not on this job",
    message: "Only its crew can open it. Ask your manager if you think that you should be on it.",
  },
  manager: { title: "This job is gone", message: "It was a draft, and has been deleted." },
};

/** Stands where a job's sheet has not arrived. Trying again is offered only where it could help. */
export function JobLoadState({ sheet }: { sheet: Cached<unknown> }): ReactElement {
  const { role } = useSession().user;
  if (sheet.denied) return <EmptyState icon="info" {...NO_ACCESS[role]} />;
  return <LoadState what="this job" error={sheet.error} onRetry={sheet.refresh} />;
}
