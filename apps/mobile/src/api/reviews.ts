import type { ReviewRequest, ReviewResult } from "@concrete/domain";

import { write } from "./client";
import { jobPath } from "./jobs";

export function reviewJob(jobId: string, body: ReviewRequest, idempotencyKey: string): Promise<ReviewResult> {
  return write({ method: "POST", path: `${jobPath(jobId)}/review`, body, idempotencyKey });
}
