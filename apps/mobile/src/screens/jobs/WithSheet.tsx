import { type ReactElement, useState } from "react";

import { LoadState } from "../../components";
import { type ShownSheet, useJobSheet } from "../../hooks/useJobs";

interface WithSheetProps {
  jobId: string;
  children: (sheet: ShownSheet) => ReactElement;
}

/** Waits for a form's job. If the job is then taken away, the form stays, and so does what was typed. */
export function WithSheet({ jobId, children }: WithSheetProps): ReactElement {
  const { data, error, refresh } = useJobSheet(jobId);
  const [lastSeen, setLastSeen] = useState(data);
  if (data && data !== lastSeen) setLastSeen(data);
  return lastSeen ? children(lastSeen) : <LoadState what="this job" error={error} onRetry={refresh} />;
}
