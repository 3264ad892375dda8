import { type SQL, sql } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";

/** Some columns of a row, under their field names. An instant arrives as text. */
export function jsonObject<Name extends string>(table: Record<Name, PgColumn>, names: readonly Name[]): SQL {
  const pairs = names.map((name) => sql`${sql.raw(`'${name}'`)}, ${table[name]}`);
  return sql`json_build_object(${sql.join(pairs, sql`, `)})`;
}
