/** Which jobs a report, a list or a file covers. All three use this, so they cannot disagree. */
import { jobs } from "@concrete/database";
import {
  type Company,
  companyStageBits,
  type Day,
  type DayRange,
  defaultGrouping,
  LIVE_STATUSES,
  nameKey,
  OPEN_STATUSES,
  type QaList,
  rangeProblems,
  type ReportFilter,
  type ReportJobsFilter,
  stagesToBits,
} from "@concrete/domain";
import { and, between, eq, gt, inArray, isNotNull, isNull, lte, or, type SQL, sql } from "drizzle-orm";

import { requireValid } from "../../common/errors.js";
import { jobsOf } from "../jobs/core/company-jobs.js";

const QUANTITY_COLUMNS = { slab: jobs.slabDm2, kerb: jobs.kerbMm, footing: jobs.footingMm };

export function readRange({ from, to }: Partial<DayRange>, today: Day): DayRange {
  const range = { from: from ?? today, to: to ?? today };
  requireValid(rangeProblems(range));
  return range;
}

export function readFilter(query: Partial<ReportFilter>, today: Day): Required<ReportFilter> {
  const range = readRange(query, today);
  return { ...range, client: query.client ?? "", groupBy: query.groupBy ?? defaultGrouping(range) };
}

function hasStatus(status: NonNullable<ReportJobsFilter["status"]>): SQL {
  if (status === "open") return inArray(jobs.status, OPEN_STATUSES);
  return status === "live" ? inArray(jobs.status, LIVE_STATUSES) : eq(jobs.status, status);
}

/** A job's stages, less those that its company has turned off. */
export function stageBitsIn(company: Company): Record<"requiredStageBits" | "missingStageBits", SQL<number>> {
  const asked = companyStageBits(company.qaStages);
  return {
    requiredStageBits: sql`(${jobs.requiredStageBits} & ${asked}::smallint)`,
    missingStageBits: sql`(${jobs.missingStageBits} & ${asked}::smallint)`,
  };
}

function isInQaList(list: QaList, missingStageBits: SQL<number>): SQL {
  const conditions: Record<QaList, SQL> = {
    gaps: gt(missingStageBits, 0),
    fixable: gt(missingStageBits, 0),
    covered: eq(missingStageBits, 0),
    concerns: eq(jobs.hasConcern, true),
    reviewed: isNotNull(jobs.reviewOutcome),
    unreviewed: isNull(jobs.reviewOutcome),
  };
  return conditions[list];
}

function inRange({ from, to, qa, underWay }: ReportJobsFilter): SQL | undefined {
  if (qa === "fixable") return hasStatus("in_progress");
  if (!underWay) return between(jobs.reportDay, from, to);
  const signedOffLater = and(hasStatus("completed"), gt(jobs.reportDay, to));
  return and(lte(jobs.firstDay, to), or(hasStatus("in_progress"), signedOffLater));
}

export function matchingJobs(company: Company, filter: ReportJobsFilter): SQL | undefined {
  const { client, status, qa, stage, photo, overrun, unmeasured, shape } = filter;
  const { requiredStageBits, missingStageBits } = stageBitsIn(company);
  const conditions = [jobsOf(company.id), inRange(filter)];
  if (client) conditions.push(eq(jobs.clientKey, nameKey(client)));
  if (status) conditions.push(hasStatus(status));
  if (qa) conditions.push(isInQaList(qa, missingStageBits));
  if (stage) {
    const bit = sql`${stagesToBits([stage])}::smallint`;
    conditions.push(sql`${requiredStageBits} & ${bit} > 0`);
    if (photo) conditions.push(sql`${missingStageBits} & ${bit} = ${photo === "missing" ? bit : 0}`);
  }
  if (unmeasured) conditions.push(eq(jobs.unmeasured, true));
  if (shape) conditions.push(gt(QUANTITY_COLUMNS[shape], 0));
  if (overrun) conditions.push(gt(jobs.overrunLitres, 0));
  if (qa !== "fixable" && (qa || stage || overrun || unmeasured || shape))
    conditions.push(hasStatus("completed"));
  return and(...conditions);
}
