import type { ReportFilter, ReportJobsFilter } from "@concrete/domain";

import { withQuery } from "./http";

const FIRST_JOBS = 5;

export function reportPath(filter: ReportFilter): string {
  return withQuery("/reports", filter);
}

export function reportJobsPath(filter: ReportJobsFilter & { limit?: number }): string {
  return withQuery("/reports/jobs", filter);
}

/** The first few jobs of a group, which the Photo QA card shows in place. */
export function firstJobsPath(scope: ReportJobsFilter, qa: "fixable" | "gaps"): string {
  return reportJobsPath({ ...scope, qa, limit: FIRST_JOBS });
}

export function jobsCsvPath(filter: ReportFilter): string {
  return withQuery("/reports/jobs.csv", filter);
}

export function summaryCsvPath(filter: ReportFilter): string {
  return withQuery("/reports/summary.csv", filter);
}
