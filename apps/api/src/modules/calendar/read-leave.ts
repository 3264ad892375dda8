import { leave, type Queryable } from "@concrete/database";
import type { DayRange, Leave } from "@concrete/domain";
import { and, eq, gte, lte } from "drizzle-orm";

import type { JsonQuery } from "../../common/json-query.js";
import type { Bound, BoundFields } from "../../common/prepared-query.js";
import { queryRows } from "../../common/query-rows.js";

export const LEAVE_COLUMNS = { id: leave.id, userId: leave.userId, from: leave.from, to: leave.to };

const queryEntries = queryRows(leave, ["id", "userId", "from", "to"]);

/** The leave that touches the range, earliest first. */
export function queryLeave(
  companyId: Bound<string>,
  { from, to }: BoundFields<DayRange>,
): JsonQuery<Leave[]> {
  return queryEntries({
    where: and(eq(leave.companyId, companyId), gte(leave.to, from), lte(leave.from, to)),
    orderBy: [leave.from, leave.to, leave.id],
  });
}

export function readLeave(db: Queryable, companyId: string, range: DayRange): Promise<Leave[]> {
  return queryLeave(companyId, range).run(db);
}
