import type { ReportFilter, ReportJobsFilter } from "@concrete/domain";

import { withQuery } from "./http";

export function reportPath(filter: ReportFilter): string {
  return withQuery("/reports", filter);
}

export function reportJobsPath(filter: ReportJobsFilter & { limit?: number }): string {
  return withQuery("/reports/jobs", filter);
}

export function jobsCsvPath(filter: ReportFilter): string {
  return withQuery("/reports/jobs.csv", filter);
}

export function summaryCsvPath(filter: ReportFilter): string {
  return withQuery("/reports/summary.csv", filter);
}
