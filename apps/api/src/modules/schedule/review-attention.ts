import { jobs } from "@concrete/database";
import { type AttentionItem, type Day, reviewReminderRange } from "@concrete/domain";
import { and, eq, gte, isNull } from "drizzle-orm";

import { JsonQuery } from "../../common/json-query.js";
import { queryRows } from "../../common/query-rows.js";
import { queryPlannedJobs } from "./planned-jobs.js";

const queryConcerns = queryRows(jobs, ["id", "reportDay", "defectCount", "untickedCount"]);

/** The `to_review` items: jobs that were signed off lately, with a concern and no review. */
export function queryReviewAttention(companyId: string, today: Day): JsonQuery<AttentionItem[]> {
  const where = and(
    eq(jobs.companyId, companyId),
    gte(jobs.reportDay, reviewReminderRange(today).from),
    eq(jobs.hasConcern, true),
    isNull(jobs.reviewOutcome),
  );
  return JsonQuery.all({ planned: queryPlannedJobs(where), rows: queryConcerns({ where }) }).map(
    ({ planned, rows }) => {
      const byId = new Map(rows.map((row) => [row.id, row]));
      return planned.flatMap((job) => {
        const row = byId.get(job.id);
        if (!row) return [];
        const concerns = { defectCount: row.defectCount, untickedCount: row.untickedCount };
        return { kind: "to_review", jobId: job.id, ref: job.ref, job, concerns, signedDay: row.reportDay };
      });
    },
  );
}
