/** The columns of the two report files. */
import { isLive, type Report, type ReportJob } from "@concrete/domain";

import { type CsvColumns, csvVolume } from "../../common/csv-download.js";
import type { JobLine } from "./job-lines.js";

function onceCompleted(read: (job: ReportJob) => string): (line: JobLine) => string | null {
  return ({ job }) => (job.status === "completed" ? read(job) : null);
}

/** A job fills only the amounts that the report counts for it, so that each column sums to its figure. */
export const JOBS_FILE: CsvColumns<JobLine> = {
  Ref: ({ job }) => job.ref,
  "Job type": ({ job }) => job.jobType,
  Client: ({ job }) => job.client,
  "Client ref": ({ row }) => row.clientRef,
  Address: ({ row }) => row.address,
  Suburb: ({ row }) => row.suburb,
  Status: ({ job }) => job.status,
  "Report date": ({ job }) => job.reportDay,
  "Start date": ({ row }) => row.startDay,
  "End date": ({ row }) => row.endDay,
  "Signed off by": (line) => line.signer,
  Crew: (line) => line.crew.join("; "),
  "Quoted value": ({ job }) => (isLive(job.status) ? job.quotedPrice : null),
  "Completed value": onceCompleted((job) => job.quotedPrice),
  "Poured m3": onceCompleted((job) => csvVolume(job.measuredM3)),
  "Booked m3": onceCompleted((job) => csvVolume(job.bookedM3)),
  "Spoil m3": onceCompleted((job) => csvVolume(job.spoilM3)),
  "Missing photos": ({ job }) => job.missingStages.join("; "),
};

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
