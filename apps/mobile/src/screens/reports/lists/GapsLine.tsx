import type { ReportJob } from "@concrete/domain";
import type { ReactElement } from "react";

import { AppText } from "../../../components";
import type { Tone } from "../../../theme";
import { nameGaps } from "../wording";

type GapFacts = Pick<ReportJob, "status" | "missingStages" | "hasConcern">;

/** Having every photo does not make a job with a concern good. */
function toneOf({ status, missingStages, hasConcern }: GapFacts): Tone {
  if (missingStages.length === 0) return hasConcern ? "neutral" : "good";
  return status === "in_progress" ? "warning" : "error";
}

export function GapsLine({ job }: { job: GapFacts }): ReactElement {
  return (
    <AppText variant="supporting" weight="600" tone={toneOf(job)}>
      {nameGaps(job.missingStages, job.status)}
    </AppText>
  );
}
