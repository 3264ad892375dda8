import { leave, type Queryable } from "@concrete/database";
import type { DayRange, Leave } from "@concrete/domain";
import { and, eq, gte, lte } from "drizzle-orm";

export const LEAVE_COLUMNS = { id: leave.id, userId: leave.userId, from: leave.from, to: leave.to };

/** The leave that touches the range, earliest first. */
export function readLeave(db: Queryable, companyId: string, { from, to }: DayRange): Promise<Leave[]> {
  return db
    .select(LEAVE_COLUMNS)
    .from(leave)
    .where(and(eq(leave.companyId, companyId), gte(leave.to, from), lte(leave.from, to)))
    .orderBy(leave.from, leave.to, leave.id);
}
