/** For each figure: what a job adds to it, and what a list of jobs comes to. */
import {
  hasNoMeasurement,
  litresToM3,
  m3ToLitres,
  overrunPct,
  type ReportJob,
  type ReportJobsPage,
  showCount,
  showM3,
  showMoney,
  showVolume,
} from "@concrete/domain";

import type { ReportFigure } from "../../../navigation/routes";
import { showQuantityOf } from "../../measurements/quantities";

type Sum = ReportJobsPage["sum"];

export const NOT_MEASURED = "Not measured";

export const JOB_FIGURES: Record<Exclude<ReportFigure, "qa">, (job: ReportJob) => string> = {
  count: (job) => showMoney(job.quotedPrice),
  value: (job) => showMoney(job.quotedPrice),
  quoted: (job) => showMoney(job.quotedPrice),
  poured: (job) => (job.unmeasured ? NOT_MEASURED : showM3(job.measuredM3)),
  booked: (job) => showM3(job.bookedM3),
  spoil: (job) => (hasNoMeasurement(job.unmeasured, job.spoilM3) ? NOT_MEASURED : showM3(job.spoilM3)),
  unmeasured: (job) => (job.bookedM3 > 0 ? `${showM3(job.bookedM3)} booked` : NOT_MEASURED),
  slab: (job) => showQuantityOf("slab", job),
  kerb: (job) => showQuantityOf("kerb", job),
  footing: (job) => showQuantityOf("footing", job),
  underWay: (job) => showMoney(job.worked?.value ?? "0.00"),
  overrun: (job) => `+${showM3(job.overrunM3)}`,
};

/** "5.0 m³ booked, 3.4 needed, 47% over" */
export function describeOverrun({ bookedM3, overrunM3 }: ReportJob): string {
  const overrunLitres = m3ToLitres(overrunM3);
  const needLitres = m3ToLitres(bookedM3) - overrunLitres;
  const pct = overrunPct({ overrunLitres, needLitres });
  return `${showM3(bookedM3)} booked, ${showVolume(litresToM3(needLitres))} needed, ${pct || "under 1"}% over`;
}

/** "19 of 30 working days · quoted $90,000" */
export function describeWorked({ worked, quotedPrice }: ReportJob): string {
  const days = worked
    ? `${worked.days} of ${showCount(worked.daysInAll, "working day")}`
    : "No working day yet";
  return `${days} · quoted ${showMoney(quotedPrice)}`;
}

/** The total, and the words that follow it. */
export function describeSum(figure: ReportFigure, sum: Sum): [string, string] {
  const jobs = showCount(sum.count, "job");
  switch (figure) {
    case "count":
      return [jobs, `worth ${showMoney(sum.value)} ex. tax`];
    case "value":
      return [showMoney(sum.value), `ex. tax, from ${jobs}`];
    case "quoted":
      return [
        showMoney(sum.completedValue),
        `completed, of ${showMoney(sum.value)} quoted for ${jobs}, ex. tax`,
      ];
    case "poured":
      return [showM3(sum.measuredM3), `poured on ${jobs}`];
    case "booked":
      return [showM3(sum.bookedM3), `booked for ${jobs}`];
    case "spoil":
      return [showM3(sum.spoilM3), `dug out on ${jobs}`];
    case "slab":
    case "kerb":
    case "footing":
      return [showQuantityOf(figure, sum), `of ${figure} on ${jobs}`];
    case "underWay":
      return [
        showMoney(sum.workedValue ?? "0.00"),
        `worked, of ${showMoney(sum.value)} quoted for ${jobs}, ex. tax`,
      ];
    case "unmeasured":
      return [jobs, "with no concrete measured"];
    case "overrun":
      return [showM3(sum.overrunM3), `over, on ${jobs}`];
    case "qa":
      return [jobs, ""];
  }
}
