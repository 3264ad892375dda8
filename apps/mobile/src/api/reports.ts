import type { ReportFilter, ReportJobsFilter } from "@concrete/domain";

import { withQuery } from "./http";

const FIRST_JOBS = 5;

export function reportPath(filter: ReportFilter): string {
  return withQuery("/reports", filter);
}

export function reportJobsPath(filter: ReportJobsFilter & { limit?: number }): string {
  return withQuery("/reports/jobs", filter);
}

export const QA_GROUPS = ["concerns", "fixable", "gaps"] as const;

/** The first few jobs of a group, which the Photo QA card shows in place. */
export function firstJobsPath(scope: ReportJobsFilter, qa: (typeof QA_GROUPS)[number]): string {
  return reportJobsPath({ ...scope, qa, limit: FIRST_JOBS });
}

export type ReportFileName = "jobs.csv" | "summary.csv" | "quantities.csv" | "workbook.xlsx";

export function reportFilePath(name: ReportFileName, filter: ReportFilter): string {
  return withQuery(`/reports/${name}`, filter);
}

export function packPath({ from, to, client }: ReportFilter, prices: boolean): string {
  return withQuery("/reports/records.pdf", { from, to, client, prices });
}

export function jobRecordPath(jobId: string, prices: boolean): string {
  return withQuery(`/jobs/${jobId}/record.pdf`, { prices });
}
