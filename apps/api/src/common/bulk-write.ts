/** Writes many rows in one statement. They travel as one JSON value, which is many times quicker than a parameter for each cell. */
import type { Queryable } from "@concrete/database";
import { getTableColumns, type SQL, sql } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";

interface Records {
  /** The table's columns that the rows have, by field. */
  columns: [field: string, column: PgColumn][];
  /** For a FROM: the rows as the table `fresh`, with their fields for its columns. */
  source: SQL;
}

function recordsOf(table: PgTable, rows: readonly object[]): Records {
  const columns = Object.entries(getTableColumns(table)).filter(([field]) => field in (rows[0] ?? {}));
  const shape = sql.raw(columns.map(([field, column]) => `"${field}" ${column.getSQLType()}`).join());
  return { columns, source: sql`json_to_recordset(${JSON.stringify(rows)}::text::json) as fresh (${shape})` };
}

/** In order. Every row has the same fields. */
export async function insertMany<Table extends PgTable>(
  db: Queryable,
  table: Table,
  rows: readonly Table["$inferInsert"][],
): Promise<void> {
  if (rows.length === 0) return;
  const { columns, source } = recordsOf(table, rows);
  const names = sql.raw(columns.map(([, { name }]) => `"${name}"`).join());
  await db.execute(sql`insert into ${table} (${names}) select * from ${source}`);
}

/** Every row has the same fields. */
export async function updateMany<Table extends PgTable & { id: PgColumn }>(
  db: Queryable,
  table: Table,
  rows: readonly ({ id: string } & Partial<Table["$inferSelect"]>)[],
): Promise<void> {
  if (rows.length === 0) return;
  const { columns, source } = recordsOf(table, rows);
  const changed = columns.filter(([field]) => field !== "id");
  const settings = sql.raw(changed.map(([field, { name }]) => `"${name}" = fresh."${field}"`).join());
  // The join alone would not keep the planner from scanning the whole table.
  const ids = sql`any(${`{${rows.map(({ id }) => id).join()}}`}::uuid[])`;
  await db.execute(
    sql`update ${table} set ${settings} from ${source} where ${table.id} = fresh.id and ${table.id} = ${ids}`,
  );
}
