import { jobs, type Queryable } from "@concrete/database";
import { type AttentionItem, type Day, reviewReminderRange } from "@concrete/domain";
import { and, eq, gte, isNull } from "drizzle-orm";

import { selectJobs } from "../jobs/core/select-jobs.js";
import { readPlannedJobs } from "./planned-jobs.js";

const readConcerns = selectJobs(["id", "reportDay", "defectCount", "untickedCount"]);

/** The `to_review` items: jobs that were signed off lately, with a concern and no review. */
export async function readReviewAttention(
  db: Queryable,
  companyId: string,
  today: Day,
): Promise<AttentionItem[]> {
  const where = and(
    eq(jobs.companyId, companyId),
    gte(jobs.reportDay, reviewReminderRange(today).from),
    eq(jobs.hasConcern, true),
    isNull(jobs.reviewOutcome),
  );
  const [planned, rows] = await Promise.all([readPlannedJobs(db, where), readConcerns(db, { where })]);
  const byId = new Map(rows.map((row) => [row.id, row]));
  return planned.flatMap((job) => {
    const row = byId.get(job.id);
    if (!row) return [];
    const concerns = { defectCount: row.defectCount, untickedCount: row.untickedCount };
    return { kind: "to_review", jobId: job.id, ref: job.ref, job, concerns, signedDay: row.reportDay };
  });
}
