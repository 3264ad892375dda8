/** The jobs behind a figure, a page at a time. */
import { type JobRow, jobs, type Queryable } from "@concrete/database";
import {
  bitsToStages,
  centsToMoney,
  type Company,
  companyStageBits,
  type Day,
  isDay,
  LIMITS,
  litresToM3,
  type Page,
  type QaStage,
  type ReportJob,
  type ReportJobsFilter,
  toQuantities,
} from "@concrete/domain";
import { and, desc, type SQL, sql, type SQLWrapper } from "drizzle-orm";

import { selectJobs } from "../jobs/core/select-jobs.js";
import { isCount, type PageQuery, readCursor, toPage } from "../../common/paging.js";
import { SUMMARY_COLUMNS, toJobSummary } from "../jobs/core/mappers.js";
import { matchingJobs } from "./report-filter.js";

const REPORT_JOB_COLUMNS = [
  ...SUMMARY_COLUMNS,
  ...(["reportDay", "priceCents", "unmeasured", "missingStageBits"] as const),
  ...(["measuredLitres", "bookedLitres", "spoilLitres", "overrunLitres"] as const),
  ...(["defectCount", "untickedCount", "hasConcern", "reviewOutcome"] as const),
  ...(["slabDm2", "kerbMm", "footingMm"] as const),
];

type ReportJobRow = Pick<JobRow, (typeof REPORT_JOB_COLUMNS)[number]>;

const readRows = selectJobs(REPORT_JOB_COLUMNS);

type MissingPhotos = (job: Pick<JobRow, "status" | "missingStageBits">) => QaStage[];

export function hasBegun({ status }: Pick<JobRow, "status">): boolean {
  return status === "completed" || status === "in_progress";
}

/** No photo is missing from a job that has not begun. */
export function missingPhotosIn(company: Company): MissingPhotos {
  const asked = companyStageBits(company.qaStages);
  return (job) => (hasBegun(job) ? bitsToStages(job.missingStageBits & asked) : []);
}

function toReportJob(row: ReportJobRow, missingPhotos: MissingPhotos): ReportJob {
  return toJobSummary(row, {
    reportDay: row.reportDay,
    quotedPrice: centsToMoney(row.priceCents),
    measuredM3: litresToM3(row.measuredLitres),
    bookedM3: litresToM3(row.bookedLitres),
    spoilM3: litresToM3(row.spoilLitres),
    overrunM3: litresToM3(row.overrunLitres),
    unmeasured: row.unmeasured,
    missingStages: missingPhotos(row),
    defectCount: row.defectCount,
    untickedCount: row.untickedCount,
    hasConcern: row.hasConcern,
    reviewOutcome: row.reviewOutcome,
    ...toQuantities(row),
  });
}

function isReportDay(value: unknown): value is Day {
  return isDay(value) && value >= LIMITS.firstDay;
}

interface Ordering {
  by: SQLWrapper[];
  keyOf: (row: ReportJobRow) => (string | number)[];
  past: (cursor: string | undefined) => SQL | undefined;
}

const BY_REPORT_DAY: Ordering = {
  by: [jobs.reportDay, jobs.number],
  keyOf: (row) => [row.reportDay, row.number],
  past: (cursor) => {
    const key = readCursor(cursor, isReportDay, isCount);
    return key ? sql`(${jobs.reportDay}, ${jobs.number}) > (${key[0]}, ${key[1]})` : undefined;
  },
};

const LARGEST_OVERRUN_FIRST: Ordering = {
  by: [desc(jobs.overrunLitres), jobs.number],
  keyOf: (row) => [-row.overrunLitres, row.number],
  past: (cursor) => {
    const key = readCursor(cursor, (value): value is number => Number.isSafeInteger(value), isCount);
    return key ? sql`(-${jobs.overrunLitres}, ${jobs.number}) > (${key[0]}, ${key[1]})` : undefined;
  },
};

const CONCERN_RANK = sql`(not ${jobs.hasConcern})::int`;

const CONCERNS_FIRST: Ordering = {
  by: [CONCERN_RANK, ...BY_REPORT_DAY.by],
  keyOf: (row) => [Number(!row.hasConcern), ...BY_REPORT_DAY.keyOf(row)],
  past: (cursor) => {
    const key = readCursor(cursor, isCount, isReportDay, isCount);
    return key
      ? sql`(${CONCERN_RANK}, ${jobs.reportDay}, ${jobs.number}) > (${key[0]}, ${key[1]}, ${key[2]})`
      : undefined;
  },
};

function orderingOf({ overrun, qa }: ReportJobsFilter): Ordering {
  if (overrun) return LARGEST_OVERRUN_FIRST;
  return qa === "unreviewed" ? CONCERNS_FIRST : BY_REPORT_DAY;
}

export async function readReportJobs(
  db: Queryable,
  company: Company,
  filter: ReportJobsFilter,
  { cursor, limit }: PageQuery,
): Promise<Page<ReportJob>> {
  const ordering = orderingOf(filter);
  const rows = await readRows(db, {
    where: and(matchingJobs(company, filter), ordering.past(cursor)),
    orderBy: ordering.by,
    limit: limit + 1,
  });
  const missingPhotos = missingPhotosIn(company);
  return toPage(rows, limit, ordering.keyOf, (row) => toReportJob(row, missingPhotos));
}
