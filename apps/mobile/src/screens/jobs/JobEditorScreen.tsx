import { isClosed } from "@concrete/domain";
import { type ReactElement, useEffect, useState } from "react";

import type { ShownSheet } from "../../hooks/useJobs";
import { type ScreenProps, useAppNavigation } from "../../navigation/routes";
import { JobForm } from "./forms/JobForm";
import { NotesForm } from "./forms/NotesForm";
import { useScreenTitle } from "./useScreenTitle";
import { WithSheet } from "./WithSheet";

/** The form is chosen once, so that a colleague's sign-off does not take away what is being typed. */
function SavedJobForm({ job, onEnded }: { job: ShownSheet; onEnded: () => void }): ReactElement {
  const [openedClosed] = useState(isClosed(job.status));
  return openedClosed ? <NotesForm job={job} /> : <JobForm job={job} onEnded={onEnded} />;
}

export function JobEditorScreen({ jobId, day, assigneeId }: ScreenProps<"JobEditor">): ReactElement | null {
  const navigation = useAppNavigation();
  const [ended, setEnded] = useState(false);
  useScreenTitle(jobId ? "Edit job" : "New job");
  // The form goes before the screen does, so that it does not ask about edits to a job that has ended.
  useEffect(() => {
    if (ended) navigation.popToTop();
  }, [ended, navigation]);

  const onEnded = (): void => setEnded(true);
  if (ended) return null;
  if (!jobId) return <JobForm day={day} assigneeId={assigneeId} onEnded={onEnded} />;
  return <WithSheet jobId={jobId}>{(job) => <SavedJobForm job={job} onEnded={onEnded} />}</WithSheet>;
}
