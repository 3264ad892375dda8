/** One job's pages: its details, measurements, sign-off and photos. */
import type { MeasurementRow } from "@concrete/database";
import {
  capitalise,
  jobRef,
  measurementAmounts,
  showDayAndTime,
  showJobTimes,
  showPlace,
  showSite,
  STATUS_LABELS,
} from "@concrete/domain";

import type { JobRecord, RecordedJob, RecordOptions } from "../job-record.js";
import { addAmountsNote, AMOUNT_COLUMNS, amountCells, amountsOf, showCents } from "./amounts.js";
import { type Block, text } from "./layout.js";
import { addPhotoGrid, type PrintedPhoto } from "./photo-grid.js";
import type { RecordDocument } from "./record-document.js";
import { addFields, addTable, LEAST_TABLE_HEIGHT, type Row } from "./table.js";

const MEASUREMENT_COLUMNS = [
  { heading: "Item", share: 1.25 },
  { heading: "Length × width × depth", share: 1 },
  ...AMOUNT_COLUMNS,
];

function addNothing(document: RecordDocument, heading: string, words: string): void {
  document.addHeading(heading, 12);
  document.add([text(words)]);
}

function addDetails(document: RecordDocument, job: RecordedJob, options: RecordOptions): Promise<void> {
  const { startAt, endAt } = job;
  return addFields(document, [
    ["Client", [text(job.client)]],
    ["Client ref", [text(job.clientRef)]],
    ["Scheduled", [text(startAt && endAt && showJobTimes({ startAt, endAt }, options.timeZone))]],
    ["Status", [text(STATUS_LABELS[job.status])]],
    ["Price", [text(options.prices && `${showCents(job.priceCents)} ex. tax`)]],
  ]);
}

function measurementRow(measurement: MeasurementRow): Row {
  const { label, shape, lengthM, widthM, depthM, bulking, late, uncounted } = measurement;
  const lateness = uncounted ? "Late: received after the job closed, and not counted" : "Late";
  return {
    cells: [
      [text(label), text(late && lateness, "warning")],
      [
        text(`${lengthM} × ${widthM} × ${depthM} m`),
        text(capitalise(shape) + (bulking === null ? "" : `, bulking ${bulking}`), "note"),
      ],
      ...amountCells(uncounted ? null : measurementAmounts(measurement)),
    ],
  };
}

async function addMeasurements(document: RecordDocument, { job, measurements }: JobRecord): Promise<void> {
  if (measurements.length === 0) return addNothing(document, "Measurements", "Not measured.");
  document.addHeading("Measurements", LEAST_TABLE_HEIGHT);
  addAmountsNote(document);
  const total = {
    tinted: true,
    cells: [[text("Total", "label")], [], ...amountCells(amountsOf([job]), "label")],
  };
  await addTable(document, MEASUREMENT_COLUMNS, [...measurements.map(measurementRow), total]);
}

async function addSignOff(
  document: RecordDocument,
  { signOff }: JobRecord,
  { nameOf, timeZone }: RecordOptions,
): Promise<void> {
  if (!signOff) return addNothing(document, "Sign-off", "Not signed off.");
  document.addHeading("Sign-off", LEAST_TABLE_HEIGHT);
  const checks = Object.entries(signOff.checklist).map(([item, ticked], index): [string, Block] => [
    index === 0 ? "Checklist" : "",
    [ticked ? text(`✓ ${item}`) : text(`✗ ${item} (not ticked)`, "warning")],
  ]);
  await addFields(document, [
    ["Signed off by", [text(nameOf(signOff.signedBy))]],
    ["Time", [text(showDayAndTime(signOff.signedAt, timeZone))]],
    ["Place", [text(showPlace(signOff))]],
    ...checks,
  ]);
}

/** Starts on a new page. */
export async function addJobPages(
  document: RecordDocument,
  record: JobRecord,
  printed: readonly PrintedPhoto[],
  options: RecordOptions,
): Promise<void> {
  const { job } = record;
  const ref = jobRef(job.number);
  const subject = [`Job record ${ref}`, job.clientRef].filter(Boolean).join(" · ");
  document.startPart(subject, `${ref} ${job.jobType}`, showSite(job));
  await addDetails(document, job, options);
  await addMeasurements(document, record);
  await addSignOff(document, record, options);
  if (printed.length === 0) addNothing(document, "Photos", "No photos.");
  else await addPhotoGrid(document, printed, options);
}
