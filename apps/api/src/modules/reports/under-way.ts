/** The jobs that stood unfinished at the end of a range, and the part of each that had been worked. */
import type { Queryable } from "@concrete/database";
import {
  centsToMoney,
  type Company,
  type Day,
  earlierDay,
  type JobShare,
  LIMITS,
  type ReportJobsFilter,
  shareOut,
  sumAsMoney,
  type UnderWay,
  type WorkedShare,
} from "@concrete/domain";

import { selectJobs } from "../jobs/core/select-jobs.js";
import { DAY_COLUMNS, isDated } from "../schedule/planned-jobs.js";
import { matchingJobs } from "./report-filter.js";

const readJobs = selectJobs([...DAY_COLUMNS, "id", "status", "priceCents", "needLitres", "unmeasured"]);

export interface WorkUnderWay {
  total: UnderWay;
  /** By job id. */
  shares: Map<string, WorkedShare>;
}

function toWorkedShare({ cents, daysInRange, daysInAll }: JobShare): WorkedShare {
  return { value: centsToMoney(cents), days: daysInRange, daysInAll };
}

/** Days still to come have not been worked, so a range that is not over stops at today. */
export function underWayFilter(filter: ReportJobsFilter, today: Day): ReportJobsFilter {
  return { ...filter, to: earlierDay(filter.to, today), underWay: true };
}

export async function readUnderWay(
  db: Queryable,
  company: Company,
  filter: ReportJobsFilter,
): Promise<WorkUnderWay> {
  const day = filter.to;
  const rows = await readJobs(db, { where: matchingJobs(company, filter) });
  const worked = shareOut(rows.filter(isDated), company)({ from: LIMITS.firstDay, to: day });
  return {
    total: {
      day,
      count: rows.length,
      quotedValue: sumAsMoney(rows.map((job) => job.priceCents)),
      workedValue: sumAsMoney(worked.map((share) => share.cents)),
    },
    shares: new Map(worked.map((share) => [share.job.id, toWorkedShare(share)])),
  };
}
