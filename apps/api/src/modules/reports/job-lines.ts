/** The rows of the jobs file, a page at a time. */
import { Readable } from "node:stream";
import { setImmediate as nextTurn } from "node:timers/promises";

import { type JobRow, jobs, type Queryable } from "@concrete/database";
import type { ReportFilter, ReportJob } from "@concrete/domain";
import { and, eq, sql } from "drizzle-orm";

import { jobReader } from "../../common/job-reader.js";
import { readRoster } from "../../common/view-reads.js";
import { matchingJobs } from "./report-filter.js";
import { REPORT_JOB_COLUMNS, REPORT_ORDER, toReportJob } from "./report-jobs.js";

const ROWS_PER_PAGE = 500;
const PAGES_AT_ONCE = 3;
const LINE_COLUMNS = [
  ...REPORT_JOB_COLUMNS,
  ...(["clientRef", "startDay", "endDay", "signedBy", "assigneeIds"] as const),
];

type LineRow = Pick<JobRow, (typeof LINE_COLUMNS)[number]>;

export interface JobLine {
  job: ReportJob;
  row: LineRow;
  signer: string | null;
  crew: string[];
}

const readRows = jobReader(LINE_COLUMNS);
const readNumbers = jobReader(["number"]);

/** In the order of the numbers. A draft that was deleted meanwhile is left out. */
async function readPage(db: Queryable, companyId: string, numbers: number[]): Promise<LineRow[]> {
  // The embedded database runs on this thread, so other requests get their turn between pages.
  await nextTurn();
  const where = and(
    eq(jobs.companyId, companyId),
    sql`${jobs.number} = any(${`{${numbers.join()}}`}::int[])`,
  );
  const byNumber = new Map((await readRows(db, { where })).map((row) => [row.number, row]));
  return numbers.flatMap((number) => byNumber.get(number) ?? []);
}

/** The jobs and their order are fixed first, so one that is re-dated meanwhile is neither missed nor repeated. */
export async function* jobLinePages(
  db: Queryable,
  companyId: string,
  filter: ReportFilter,
): AsyncGenerator<JobLine[]> {
  const chosen = await readNumbers(db, { where: matchingJobs(companyId, filter), orderBy: REPORT_ORDER });
  const numbers = chosen.map((row) => row.number);
  const names = new Map((await readRoster(db, companyId)).map(({ id, name }) => [id, name]));
  const nameOf = (id: string): string => names.get(id) ?? "";
  const pages = Array.from({ length: Math.ceil(numbers.length / ROWS_PER_PAGE) }, (_, n) =>
    numbers.slice(n * ROWS_PER_PAGE, (n + 1) * ROWS_PER_PAGE),
  );
  // PostgreSQL reads the next pages while this one is being written.
  const read: AsyncIterable<LineRow[]> = Readable.from(pages).map(
    (page: number[]) => readPage(db, companyId, page),
    { concurrency: PAGES_AT_ONCE },
  );
  for await (const rows of read) {
    yield rows.map((row) => ({
      job: toReportJob(row),
      row,
      signer: row.signedBy && nameOf(row.signedBy),
      crew: row.assigneeIds.map(nameOf),
    }));
  }
}
