/** The jobs of a file, a page at a time. */
import { Readable } from "node:stream";

import { type JobRow, jobs, nextTurn, type Queryable } from "@concrete/database";
import { type Company, type Day, listAt, type ReportJobsFilter } from "@concrete/domain";
import { and, eq, gt, sql } from "drizzle-orm";

import { type JobSelector, selectJobs } from "../jobs/core/select-jobs.js";
import { matchingJobs } from "./report-filter.js";

const ROWS_PER_PAGE = 1000;
const NUMBERS_PER_SCAN = 4000;
const PAGES_AT_ONCE = 3;
const LINE_COLUMNS = [
  ...(["number", "jobType", "client", "clientRef", "address", "suburb", "status"] as const),
  ...(["reportDay", "startDay", "endDay", "signedBy", "assigneeIds"] as const),
  ...(["priceCents", "measuredLitres", "bookedLitres", "spoilLitres"] as const),
  ...(["slabDm2", "kerbMm", "footingMm"] as const),
  ...(["unmeasured", "missingStageBits", "defectCount", "reviewOutcome"] as const),
];

export type JobLine = Pick<JobRow, (typeof LINE_COLUMNS)[number]>;

type Numbered = Pick<JobRow, "number">;

export const readJobLines = selectJobs(LINE_COLUMNS);
const readPlaces = selectJobs(["number", "reportDay"]);

/**
 * The numbers of the file's jobs, by report day and then by number. They are found by number, which never
 * changes, so a job that is re-dated during the export is neither missed nor repeated.
 */
async function chooseJobs(db: Queryable, company: Company, filter: ReportJobsFilter): Promise<number[][]> {
  const byDay = new Map<Day, number[]>();
  for (let after: number | undefined = 0; after !== undefined;) {
    const found: Pick<JobRow, "number" | "reportDay">[] = await readPlaces(db, {
      where: and(matchingJobs(company, filter), gt(jobs.number, after)),
      orderBy: [jobs.number],
      limit: NUMBERS_PER_SCAN,
    });
    for (const { number, reportDay } of found) listAt(byDay, reportDay).push(number);
    after = found[NUMBERS_PER_SCAN - 1]?.number;
    await nextTurn();
  }
  return [...byDay.keys()].sort().map((day) => byDay.get(day) ?? []);
}

/** Made as they are needed, because flattening 100,000 numbers at once would hold other requests up. */
function* inPages(days: number[][]): Generator<number[]> {
  const page: number[] = [];
  for (const day of days)
    for (const number of day) if (page.push(number) === ROWS_PER_PAGE) yield page.splice(0);
  if (page.length > 0) yield page;
}

/** In the order of the numbers. A draft that was deleted meanwhile is left out. */
async function readPage<Row extends Numbered>(
  db: Queryable,
  companyId: string,
  numbers: number[],
  readRows: JobSelector<Row>,
): Promise<Row[]> {
  // The embedded database runs on this thread, so other requests get their turn between pages.
  await nextTurn();
  const where = and(
    eq(jobs.companyId, companyId),
    sql`${jobs.number} = any(${`{${numbers.join()}}`}::int[])`,
  );
  const byNumber = new Map((await readRows(db, { where })).map((row) => [row.number, row]));
  return numbers.map((number) => byNumber.get(number)).filter((row) => row !== undefined);
}

export async function* jobPages<Row extends Numbered>(
  db: Queryable,
  company: Company,
  filter: ReportJobsFilter,
  readRows: JobSelector<Row>,
): AsyncGenerator<Row[]> {
  const pages = inPages(await chooseJobs(db, company, filter));
  // PostgreSQL reads the next pages while this one is being written.
  const read: AsyncIterable<Row[]> = Readable.from(pages).map(
    (page: number[]) => readPage(db, company.id, page, readRows),
    { concurrency: PAGES_AT_ONCE },
  );
  for await (const lines of read) {
    yield lines;
    // Pages that arrive together would otherwise be written back to back, ahead of every other request.
    await nextTurn();
  }
}
