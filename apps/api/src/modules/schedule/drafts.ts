/** The work that is not yet scheduled. A company may have thousands of drafts, so they come by the page. */
import { jobs, type Queryable } from "@concrete/database";
import { centsToMoney, type DraftsPage, type DraftTotal, workingDayNumbers } from "@concrete/domain";
import { and, count, gt, type SQL, sum } from "drizzle-orm";

import type { Caller } from "../../common/caller.js";
import { onlyRow } from "../../common/only-row.js";
import { isCount, readCursor, toPage } from "../../common/paging.js";
import { selectJobs } from "../jobs/core/select-jobs.js";
import { SUMMARY_COLUMNS, toJobSummary } from "../jobs/core/mappers.js";
import { matchesSearch } from "../jobs/job-search.js";
import type { DraftsQuery } from "./dto/schedule.dto.js";
import { DAY_COLUMNS, isDated, onSchedule } from "./planned-jobs.js";

const readDrafts = selectJobs([...SUMMARY_COLUMNS, ...DAY_COLUMNS, "priceCents", "assigneeIds"]);

export async function readDraftTotal(db: Queryable, companyId: string, only?: SQL): Promise<DraftTotal> {
  const rows = await db
    .select({ count: count(), cents: sum(jobs.priceCents) })
    .from(jobs)
    .where(and(onSchedule(companyId, ["draft"]), only));
  const total = onlyRow(rows);
  return { count: total.count, value: centsToMoney(BigInt(total.cents ?? 0)) };
}

export async function readDraftsPage(
  db: Queryable,
  caller: Caller,
  { q, cursor, limit }: DraftsQuery,
): Promise<DraftsPage> {
  const after = readCursor(cursor, isCount);
  const matching = q ? matchesSearch(q) : undefined;
  const where = and(
    onSchedule(caller.companyId, ["draft"]),
    matching,
    after ? gt(jobs.number, after[0]) : undefined,
  );
  const [rows, total] = await Promise.all([
    readDrafts(db, { where, orderBy: [jobs.number], limit: limit + 1 }),
    readDraftTotal(db, caller.companyId, matching),
  ]);
  const page = toPage(
    rows,
    limit,
    (row) => [row.number],
    (row) =>
      toJobSummary(row, {
        quotedPrice: centsToMoney(row.priceCents),
        assigneeIds: row.assigneeIds,
        firstDay: row.firstDay,
        dayCount: isDated(row) ? workingDayNumbers(row, caller.company).length : null,
      }),
  );
  return { ...page, sum: total };
}
