/** The work that is not yet scheduled. A company may have thousands of drafts, so they come by the page. */
import { jobs, type Queryable } from "@concrete/database";
import { centsToMoney, type DraftsPage, type DraftTotal, workingDayNumbers } from "@concrete/domain";
import { and, gt, type SQL, sql } from "drizzle-orm";

import type { Caller } from "../../common/caller.js";
import { JsonQuery } from "../../common/json-query.js";
import { isCount, readCursor, toPage } from "../../common/paging.js";
import type { Bound } from "../../common/prepared-query.js";
import { queryRows } from "../../common/query-rows.js";
import { SUMMARY_COLUMNS, toJobSummary } from "../jobs/core/mappers.js";
import { matchesSearch } from "../jobs/job-search.js";
import type { DraftsQuery } from "./dto/schedule.dto.js";
import { DAY_COLUMNS, isDated, onSchedule } from "./planned-jobs.js";

const queryDrafts = queryRows(jobs, [...SUMMARY_COLUMNS, ...DAY_COLUMNS, "priceCents", "assigneeIds"]);

export function queryDraftTotal(companyId: Bound<string>, only?: SQL): JsonQuery<DraftTotal> {
  return JsonQuery.of<[count: number, cents: string]>(
    sql`
    select json_build_array(count(*), coalesce(sum(${jobs.priceCents}), 0)::text)
    from ${jobs} where ${and(onSchedule(companyId, ["draft"]), only)}`,
  ).map(([count, cents]) => ({ count, value: centsToMoney(cents) }));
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
  const { rows, total } = await JsonQuery.all({
    rows: queryDrafts({ where, orderBy: [jobs.number], limit: limit + 1 }),
    total: queryDraftTotal(caller.companyId, matching),
  }).run(db);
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
