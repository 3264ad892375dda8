import { type ReactElement, useState } from "react";

import { type ShownSheet, useJobSheet } from "../../hooks/useJobs";
import { JobLoadState } from "./JobLoadState";

interface WithSheetProps {
  jobId: string;
  children: (sheet: ShownSheet) => ReactElement;
}

/** Waits for a form's job. If the job is then taken away, the form stays, and so does what was typed. */
export function WithSheet({ jobId, children }: WithSheetProps): ReactElement {
  const sheet = useJobSheet(jobId);
  const { data } = sheet;
  const [lastSeen, setLastSeen] = useState(data);
  if (data && data !== lastSeen) setLastSeen(data);
  return lastSeen ? children(lastSeen) : <JobLoadState sheet={sheet} />;
}
