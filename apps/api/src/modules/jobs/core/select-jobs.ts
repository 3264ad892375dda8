/** Reads many jobs at once. */
import { type JobRow, jobs, type Queryable } from "@concrete/database";
import { type SQL, sql, type SQLWrapper } from "drizzle-orm";

interface Choice {
  where: SQL | undefined;
  orderBy?: SQLWrapper[];
  limit?: number;
}

export type JobSelector<Row> = (db: Queryable, choice: Choice) => Promise<Row[]>;

/**
 * Each column comes back as one JSON array. On both engines that is quicker than decoding cell by cell,
 * and on the embedded one five times quicker.
 */
export function selectJobs<Name extends keyof JobRow>(
  names: readonly Name[],
): JobSelector<Pick<JobRow, Name>> {
  const cells = sql.raw(names.map((name) => `"${jobs[name].name}"`).join());
  const arrays = sql.raw(names.map((name) => `json_agg("${jobs[name].name}") as "${name}"`).join());
  const blank = Object.fromEntries(names.map((name) => [name, null]));

  return async (db, { where, orderBy, limit }) => {
    const order = orderBy && sql`order by ${sql.join(orderBy, sql`, `)}`;
    const { rows } = await db.execute<Record<string, unknown[] | null>>(
      sql`select ${arrays} from (select ${cells} from ${jobs} where ${where} ${order} limit ${limit ?? null}) chosen`,
    );
    const found: Record<string, unknown>[] = [];
    for (const name of names) {
      const isInstant = jobs[name].dataType === "date";
      rows[0]?.[name]?.forEach((cell, at) => {
        (found[at] ??= { ...blank })[name] = isInstant && typeof cell === "string" ? new Date(cell) : cell;
      });
    }
    return found as Pick<JobRow, Name>[];
  };
}
