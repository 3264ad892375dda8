/** For each figure: what a job adds to it, and what a list of jobs comes to. */
import { type ReportJob, type ReportJobsPage, showCount, showM3, showMoney } from "@concrete/domain";

import type { ReportFigure } from "../../../navigation/routes";

type Sum = ReportJobsPage["sum"];

export const NOT_MEASURED = "Not measured";

export const JOB_FIGURES: Record<Exclude<ReportFigure, "qa">, (job: ReportJob) => string> = {
  count: (job) => showMoney(job.quotedPrice),
  value: (job) => showMoney(job.quotedPrice),
  poured: (job) => (job.unmeasured ? NOT_MEASURED : showM3(job.measuredM3)),
  booked: (job) => showM3(job.bookedM3),
  spoil: (job) => (job.unmeasured ? NOT_MEASURED : showM3(job.spoilM3)),
  overrun: (job) => `+${showM3(job.overrunM3)}`,
};

/** The total, and the words that follow it. */
export function describeSum(figure: ReportFigure, sum: Sum): [string, string] {
  const jobs = showCount(sum.count, "job");
  switch (figure) {
    case "count":
      return [jobs, `worth ${showMoney(sum.value)} ex. tax`];
    case "value":
      return [showMoney(sum.value), `ex. tax, from ${jobs}`];
    case "poured":
      return [showM3(sum.measuredM3), `poured on ${jobs}`];
    case "booked":
      return [showM3(sum.bookedM3), `booked for ${jobs}`];
    case "spoil":
      return [showM3(sum.spoilM3), `dug out on ${jobs}`];
    case "overrun":
      return [showM3(sum.overrunM3), `over, on ${jobs}`];
    case "qa":
      return [jobs, ""];
  }
}
