/** Moves rows in and out as JSON. It names no column, so it works on the tables of any schema version. */
import type { Tx } from "@concrete/database";
import { sql } from "drizzle-orm";
import { ARCHIVED_TABLES } from "./archive-format.js";

export interface RowPage {
  table: string;
  /** An array of objects, keyed by column. */
  json: string;
}

export async function* readRows(tx: Tx): AsyncGenerator<RowPage> {
  const present = await tx.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = current_schema()`,
  );
  for (const table of ARCHIVED_TABLES.filter((table) => present.rows.some(({ name }) => name === table))) {
    await tx.execute(
      sql`declare dump cursor for select to_json(t)::text as row from ${sql.identifier(table)} t`,
    );
    for (;;) {
      const { rows } = await tx.execute<{ row: string }>(sql`fetch 1000 from dump`);
      if (rows.length === 0) break;
      yield { table, json: `[${rows.map(({ row }) => row).join(",\n")}]` };
    }
    await tx.execute(sql`close dump`);
  }
}

/** A column that the page lacks takes its default, and a generated one is computed again. */
async function insertPage(tx: Tx, { table, json }: RowPage): Promise<void> {
  const [first = {}] = JSON.parse(json) as object[];
  const generated = await tx.execute<{ name: string }>(sql`
    select column_name as name from information_schema.columns
    where table_schema = current_schema() and table_name = ${table} and is_generated = 'ALWAYS'`);
  const columns = sql.join(
    Object.keys(first)
      .filter((column) => !generated.rows.some(({ name }) => name === column))
      .map((column) => sql.identifier(column)),
    sql`, `,
  );
  const target = sql.identifier(table);
  await tx.execute(sql`insert into ${target} (${columns}) overriding system value
    select ${columns} from json_populate_recordset(null::${target}, ${json}::text::json)`);
}

async function resumeSequences(tx: Tx): Promise<void> {
  const { rows } = await tx.execute<{ name: string; field: string }>(sql`
    select table_name as name, column_name as field from information_schema.columns
    where table_schema = current_schema() and is_identity = 'YES'`);
  for (const { name, field } of rows) {
    await tx.execute(sql`select setval(pg_get_serial_sequence(${name}, ${field}), max(${sql.identifier(field)}))
      from ${sql.identifier(name)}`);
  }
}

export async function insertRows(tx: Tx, pages: AsyncIterable<RowPage>): Promise<void> {
  for await (const page of pages) await insertPage(tx, page);
  await resumeSequences(tx);
}

export async function listPhotoPaths(tx: Tx): Promise<string[]> {
  const { rows } = await tx.execute<{ path: string }>(sql`select storage_path as path from photos`);
  return rows.map(({ path }) => path);
}
