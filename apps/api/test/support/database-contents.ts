import type { Db } from "@concrete/database";
import { sql } from "drizzle-orm";

/** A digest of each table, to show that a refused request changed nothing. */
export async function databaseContents(db: Db): Promise<Record<string, unknown>[]> {
  const tables = await db.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public' order by 1`,
  );
  const digests = tables.rows.map(
    ({ name }) =>
      sql`(select md5(string_agg(t::text, '' order by t::text)) from ${sql.identifier(name)} t) as ${sql.identifier(name)}`,
  );
  return (await db.execute(sql`select ${sql.join(digests, sql`, `)}`)).rows;
}
