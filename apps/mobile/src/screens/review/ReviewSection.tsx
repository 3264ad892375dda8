import type { ReactElement } from "react";

import { Panel } from "../../components";
import type { ShownSheet } from "../../hooks/useJobs";
import { useSession } from "../../hooks/useSession";
import { ConcernLine } from "./ConcernLine";
import { reviewStateOf } from "./review-state";
import { ReviewButtons } from "./ReviewButtons";
import { ReviewHistory } from "./ReviewHistory";

/** A manager's part of a job whose sign-off has reached the server. */
export function ReviewSection({ job }: { job: ShownSheet }): ReactElement | null {
  const isManager = useSession().user.role === "manager";
  if (!isManager || !job.signOff || job.signOff.sync) return null;
  return (
    <Panel role="region" aria-label="Review" title="Review">
      <ConcernLine state={reviewStateOf(job)} />
      <ReviewHistory job={job} />
      <ReviewButtons job={job} />
    </Panel>
  );
}
