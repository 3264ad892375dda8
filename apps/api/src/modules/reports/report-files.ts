/** The columns of the three report files, for CSV and the workbook alike. */
import {
  centsToMoney,
  type Company,
  hasNoMeasurement,
  isLive,
  jobRef,
  litresToM3,
  type Report,
  toQuantities,
} from "@concrete/domain";

import { type Cell, type Columns, dayCell, decimalCell, moneyCell } from "../../common/table-cells.js";
import type { RosterEntry } from "../jobs/core/roster.js";
import type { JobLine } from "./job-lines.js";
import type { MeasurementLine } from "./measurement-lines.js";
import { hasBegun, missingPhotosIn } from "./report-jobs.js";

function onceCompleted(read: (job: JobLine) => Cell): (job: JobLine) => Cell {
  return (job) => (job.status === "completed" ? read(job) : null);
}

/** A job fills only the amounts that the report counts for it, so that each column sums to its figure. */
export function jobsFileColumns(company: Company, roster: readonly RosterEntry[]): Columns<JobLine> {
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
    "Report date": (job) => dayCell(job.reportDay),
    "Start date": (job) => dayCell(job.startDay),
    "End date": (job) => dayCell(job.endDay),
    "Signed off by": (job) => job.signedBy && nameOf(job.signedBy),
    Crew: (job) => job.assigneeIds.map(nameOf).join("; "),
    "Quoted value": (job) => (isLive(job.status) ? moneyCell(centsToMoney(job.priceCents)) : null),
    "Completed value": onceCompleted((job) => moneyCell(centsToMoney(job.priceCents))),
    "Poured m3": onceCompleted((job) =>
      job.unmeasured ? null : decimalCell(litresToM3(job.measuredLitres)),
    ),
    "Booked m3": onceCompleted((job) => decimalCell(litresToM3(job.bookedLitres))),
    "Spoil m3": onceCompleted((job) =>
      hasNoMeasurement(job.unmeasured, job.spoilLitres) ? null : decimalCell(litresToM3(job.spoilLitres)),
    ),
    "Missing photos": (job) => missingPhotos(job).join("; "),
    "Slab m2": onceCompleted((job) => decimalCell(toQuantities(job).slabM2, 2)),
    "Kerb m": onceCompleted((job) => decimalCell(toQuantities(job).kerbM)),
    "Footing m": onceCompleted((job) => decimalCell(toQuantities(job).footingM)),
    "Defect photos": (job) => (hasBegun(job) ? job.defectCount : null),
    Review: (job) => job.reviewOutcome,
  };
}

export const SUMMARY_FILE: Columns<Report["periods"][number]> = {
  From: (period) => dayCell(period.from),
  To: (period) => dayCell(period.to),
  "Completed jobs": (period) => period.completedCount,
  "Quoted value": (period) => moneyCell(period.quotedValue),
  "Completed value": (period) => moneyCell(period.completedValue),
  "Poured m3": (period) => decimalCell(period.pouredM3),
  "Booked m3": (period) => decimalCell(period.bookedM3),
  "Spoil m3": (period) => decimalCell(period.spoilM3),
  "Fully photographed jobs": (period) => period.coveredCount,
  "Slab m2": (period) => decimalCell(period.slabM2, 2),
  "Kerb m": (period) => decimalCell(period.kerbM),
  "Footing m": (period) => decimalCell(period.footingM),
};

export const QUANTITIES_FILE: Columns<MeasurementLine> = {
  Ref: ({ job }) => jobRef(job.number),
  Client: ({ job }) => job.client,
  "Client ref": ({ job }) => job.clientRef,
  Address: ({ job }) => job.address,
  "Report date": ({ job }) => dayCell(job.reportDay),
  Label: ({ measurement }) => measurement.label,
  Shape: ({ measurement }) => measurement.shape,
  "Length m": ({ measurement }) => decimalCell(measurement.lengthM),
  "Width m": ({ measurement }) => decimalCell(measurement.widthM),
  "Depth m": ({ measurement }) => decimalCell(measurement.depthM),
  "Slab m2": ({ amounts }) => decimalCell(amounts.slabM2, 2),
  "Kerb m": ({ amounts }) => decimalCell(amounts.kerbM),
  "Footing m": ({ amounts }) => decimalCell(amounts.footingM),
  "Poured m3": ({ amounts }) => decimalCell(amounts.pouredM3),
  "Spoil m3": ({ amounts }) => decimalCell(amounts.spoilM3),
};
