import type { Report, ReportJobsFilter } from "@concrete/domain";

import type { ReportFigure } from "../../../navigation/routes";

export interface CardProps {
  report: Report;
  /** Opens the jobs behind a figure. The filter narrows the range and client on screen. */
  showJobs: (title: string, figure: ReportFigure, filter: Partial<ReportJobsFilter>) => void;
}

export const COMPLETED = { status: "completed" } as const;
