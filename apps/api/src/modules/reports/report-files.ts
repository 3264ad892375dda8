/** The columns of the two report files. */
import {
  centsToMoney,
  type Company,
  hasNoMeasurement,
  isLive,
  jobRef,
  litresToM3,
  type Report,
} from "@concrete/domain";

import { type CsvColumns, csvVolume } from "../../common/csv-download.js";
import type { RosterEntry } from "../jobs/core/roster.js";
import type { JobLine } from "./job-lines.js";
import { missingPhotosIn } from "./report-jobs.js";

function onceCompleted(read: (job: JobLine) => string | null): (job: JobLine) => string | null {
  return (job) => (job.status === "completed" ? read(job) : null);
}

/** A job fills only the amounts that the report counts for it, so that each column sums to its figure. */
export function jobsFileColumns(company: Company, roster: readonly RosterEntry[]): CsvColumns<JobLine> {
  const names = new Map(roster.map(({ id, name }) => [id, name]));
  const nameOf = (id: string): string => names.get(id) ?? "";
  const missingPhotos = missingPhotosIn(company);
  return {
    Ref: (job) => jobRef(job.number),
    "Job type": (job) => job.jobType,
    Client: (job) => job.client,
    "Client ref": (job) => job.clientRef,
    Address: (job) => job.address,
    Suburb: (job) => job.suburb,
    Status: (job) => job.status,
    "Report date": (job) => job.reportDay,
    "Start date": (job) => job.startDay,
    "End date": (job) => job.endDay,
    "Signed off by": (job) => job.signedBy && nameOf(job.signedBy),
    Crew: (job) => job.assigneeIds.map(nameOf).join("; "),
    "Quoted value": (job) => (isLive(job.status) ? centsToMoney(job.priceCents) : null),
    "Completed value": onceCompleted((job) => centsToMoney(job.priceCents)),
    "Poured m3": onceCompleted((job) => (job.unmeasured ? null : csvVolume(litresToM3(job.measuredLitres)))),
    "Booked m3": onceCompleted((job) => csvVolume(litresToM3(job.bookedLitres))),
    "Spoil m3": onceCompleted((job) =>
      hasNoMeasurement(job.unmeasured, job.spoilLitres) ? null : csvVolume(litresToM3(job.spoilLitres)),
    ),
    "Missing photos": (job) => missingPhotos(job).join("; "),
  };
}

export const SUMMARY_FILE: CsvColumns<Report["periods"][number]> = {
  From: (period) => period.from,
  To: (period) => period.to,
  "Completed jobs": (period) => period.completedCount,
  "Quoted value": (period) => period.quotedValue,
  "Completed value": (period) => period.completedValue,
  "Poured m3": (period) => csvVolume(period.pouredM3),
  "Booked m3": (period) => csvVolume(period.bookedM3),
  "Spoil m3": (period) => csvVolume(period.spoilM3),
  "Fully photographed jobs": (period) => period.coveredCount,
};
