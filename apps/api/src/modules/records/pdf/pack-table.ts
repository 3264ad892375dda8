/** The table of jobs that opens a client's pack. */
import { type DayRange, jobRef, showCount, showDayRange, showSite } from "@concrete/domain";

import type { RecordedJob, RecordOptions } from "../job-record.js";
import { addAmountsNote, AMOUNT_COLUMNS, amountCells, amountsOf, showCents } from "./amounts.js";
import { type Block, type Paragraph, text } from "./layout.js";
import type { RecordDocument } from "./record-document.js";
import { addTable, type CellPlace, type Row } from "./table.js";

export interface Pack {
  client: string;
  range: DayRange;
  jobs: RecordedJob[];
}

const LONGEST_TEXT = 120;

/** The job's own page has it in full. */
function shortened(words: string): string {
  const letters = Array.from(words);
  return letters.length > LONGEST_TEXT ? `${letters.slice(0, LONGEST_TEXT).join("")}…` : words;
}

/** Returns the place left in each job's row for the number of its page. */
export async function addPackTable(
  document: RecordDocument,
  { client, range, jobs }: Pack,
  { prices }: RecordOptions,
): Promise<CellPlace[]> {
  const figures = (some: RecordedJob[], style?: Paragraph["style"]): Block[] => {
    const cents = some.reduce((sum, job) => sum + job.priceCents, 0);
    return [...amountCells(amountsOf(some), style), ...(prices ? [[text(showCents(cents), style)]] : [])];
  };
  const jobRow = (job: RecordedJob): Row => ({
    cells: [
      [
        text(`${jobRef(job.number)} ${shortened(job.jobType)}`, "label"),
        text(shortened(showSite(job))),
        text(job.clientRef && `Client ref ${shortened(job.clientRef)}`, "note"),
        text(job.unmeasured && "Concrete not measured", "warning"),
      ],
      [text(showDayRange(job.reportDay, job.reportDay))],
      ...figures([job]),
    ],
  });
  const total = { tinted: true, cells: [[text("Total", "label")], [], ...figures(jobs, "label")] };

  const days = showDayRange(range.from, range.to);
  document.startPart(`Job records · ${days}`, client, `${showCount(jobs.length, "job")} completed, ${days}`);
  const columns = [
    { heading: "Job", share: 1 },
    { heading: "Signed off" },
    ...AMOUNT_COLUMNS,
    ...(prices ? [{ heading: "Price", unit: "ex. tax" }] : []),
    { heading: "Page" },
  ];
  addAmountsNote(document);
  return addTable(document, columns, [...jobs.map(jobRow), total]);
}
