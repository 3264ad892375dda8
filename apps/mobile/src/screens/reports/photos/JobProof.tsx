import type { JobSheet } from "@concrete/domain";
import type { ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { jobPath } from "../../../api/jobs";
import { LoadState, Page } from "../../../components";
import { useCachedData } from "../../../hooks/useCached";
import { ReviewSection } from "../../review/ReviewSection";
import { ReworkLinks } from "../../review/ReworkLinks";
import { SignOffSection } from "../../sign-off/SignOffSection";
import { ProofSummary } from "./ProofSummary";
import { StagePanels } from "./StagePanels";

/** A job's proof of work by stage. Like the report, it shows only photos that have reached the server. */
export function JobProof({ jobId }: { jobId: string }): ReactElement {
  const { data: job, error, refresh } = useCachedData<JobSheet>(jobPath(jobId));
  const { bottom } = useSafeAreaInsets();
  return (
    <Page onRefresh={refresh} style={{ marginBottom: bottom }}>
      {job ? (
        <>
          <ProofSummary job={job} />
          <ReworkLinks job={job} />
          <StagePanels job={job} />
          {job.signOff && <SignOffSection job={job} />}
          <ReviewSection job={job} />
        </>
      ) : (
        <LoadState what="the photos" error={error} onRetry={refresh} />
      )}
    </Page>
  );
}
