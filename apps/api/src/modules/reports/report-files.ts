/** The columns of the two report files, and the rows of the jobs file. */
import { setImmediate as nextTurn } from "node:timers/promises";

import { jobs, type Queryable } from "@concrete/database";
import { type Day, isLive, type Report, type ReportFilter, type ReportJob } from "@concrete/domain";
import { and, eq, sql } from "drizzle-orm";

import { type CsvColumns, csvVolume } from "../../common/csv-download.js";
import { readJobsAsJson } from "../../common/json-rows.js";
import { readRoster } from "../../common/view-reads.js";
import { matchingJobs } from "./report-filter.js";
import { REPORT_JOB_COLUMNS, REPORT_ORDER, toReportJob } from "./report-jobs.js";

const ROWS_PER_PAGE = 500;
const LINE_COLUMNS = [
  ...(Object.keys(REPORT_JOB_COLUMNS) as (keyof typeof REPORT_JOB_COLUMNS)[]),
  ...(["clientRef", "startDay", "endDay", "signedBy", "assigneeIds"] as const),
];

interface JobLine {
  job: ReportJob;
  clientRef: string;
  address: string;
  suburb: string;
  startDay: Day | null;
  endDay: Day | null;
  signer: string | null;
  crew: string[];
}

function onceCompleted(read: (job: ReportJob) => string): (line: JobLine) => string | null {
  return ({ job }) => (job.status === "completed" ? read(job) : null);
}

/** A job fills only the amounts that the report counts for it, so that each column sums to its figure. */
export const JOBS_FILE: CsvColumns<JobLine> = {
  Ref: ({ job }) => job.ref,
  "Job type": ({ job }) => job.jobType,
  Client: ({ job }) => job.client,
  "Client ref": (line) => line.clientRef,
  Address: (line) => line.address,
  Suburb: (line) => line.suburb,
  Status: ({ job }) => job.status,
  "Report date": ({ job }) => job.reportDay,
  "Start date": (line) => line.startDay,
  "End date": (line) => line.endDay,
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

/** The jobs and their order are fixed first, so one that is re-dated meanwhile is neither missed nor repeated. */
export async function* jobLinePages(
  db: Queryable,
  companyId: string,
  filter: ReportFilter,
): AsyncGenerator<JobLine[]> {
  const [chosen] = await db
    .select({
      numbers: sql<number[] | null>`json_agg(${jobs.number} order by ${sql.join(REPORT_ORDER, sql`, `)})`,
    })
    .from(jobs)
    .where(matchingJobs(companyId, filter));
  const numbers = chosen?.numbers ?? [];
  const names = new Map((await readRoster(db, companyId)).map(({ id, name }) => [id, name]));
  const nameOf = (id: string): string => names.get(id) ?? "";
  for (let done = 0; done < numbers.length; done += ROWS_PER_PAGE) {
    const page = numbers.slice(done, done + ROWS_PER_PAGE);
    const onPage = and(eq(jobs.companyId, companyId), sql`${jobs.number} = any(${sql.param(page)})`);
    const rows = await readJobsAsJson(db, LINE_COLUMNS, onPage);
    const byNumber = new Map(rows.map((row) => [row.number, row]));
    yield page
      .flatMap((number) => byNumber.get(number) ?? [])
      .map((row) => ({
        job: toReportJob(row),
        clientRef: row.clientRef,
        address: row.address,
        suburb: row.suburb,
        startDay: row.startDay,
        endDay: row.endDay,
        signer: row.signedBy && nameOf(row.signedBy),
        crew: row.assigneeIds.map(nameOf),
      }));
    // The embedded database runs on this thread, so other requests get their turn between pages.
    await nextTurn();
  }
}
