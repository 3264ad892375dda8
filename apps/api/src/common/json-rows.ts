import { type JobRow, jobs, type Queryable } from "@concrete/database";
import { type SQL, sql } from "drizzle-orm";

/** The columns that read the same from JSON as from the driver: all but the instants. */
type PlainColumn = { [Name in keyof JobRow]: Date extends JobRow[Name] ? never : Name }[keyof JobRow];

/** Jobs in no order, as one JSON value. For many rows, that is far quicker than decoding each cell. */
export async function readJobsAsJson<Name extends PlainColumn>(
  db: Queryable,
  names: readonly Name[],
  where: SQL | undefined,
): Promise<Pick<JobRow, Name>[]> {
  const columns = names.map((name) => sql`${jobs[name]} as ${sql.identifier(name)}`);
  const { rows } = await db.execute<{ found: Pick<JobRow, Name>[] | null }>(
    sql`select json_agg(job) as found from (select ${sql.join(columns, sql`, `)} from ${jobs} where ${where}) job`,
  );
  return rows[0]?.found ?? [];
}
