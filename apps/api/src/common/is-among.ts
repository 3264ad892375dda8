import { type Column, type SQL, sql, type SQLWrapper } from "drizzle-orm";

/** Looks up each of a subquery's values by index. For a join or an IN, the planner may scan the whole table. */
export function isAmong(column: Column, subquery: SQLWrapper): SQL {
  return sql`${column} = any(array${subquery})`;
}
