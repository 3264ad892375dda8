/**
 * Reads many rows at once. Each column comes back as one JSON array. On both engines that is quicker than
 * decoding cell by cell, and on the embedded one five times quicker.
 */
import { getTableColumns, type SQL, sql, type SQLWrapper } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";

import { JsonQuery } from "./json-query.js";

export interface RowChoice {
  where: SQL | undefined;
  orderBy?: SQLWrapper[];
  limit?: number;
  /** Locks the rows, in their order. */
  lock?: "no key update";
}

export type RowsQuery<Row> = (choice: RowChoice) => JsonQuery<Row[]>;

export function instantsOf(table: PgTable): string[] {
  return Object.entries(getTableColumns(table)).flatMap(([name, { dataType }]) =>
    dataType === "date" ? name : [],
  );
}

/** For any SELECT whose columns are these fields, in this order. Those in `instants` become dates. */
export function querySelected<Row>(
  names: readonly (keyof Row & string)[],
  instants: readonly string[] = [],
): (select: SQLWrapper) => JsonQuery<Row[]> {
  const arrays = sql.raw(names.map((name) => `json_agg("${name}")`).join());
  const aliases = sql.raw(names.map((name) => `"${name}"`).join());
  const blank = Object.fromEntries(names.map((name) => [name, null]));

  function toRows(columns: (unknown[] | null)[]): Row[] {
    const rows: Record<string, unknown>[] = [];
    names.forEach((name, column) => {
      const isInstant = instants.includes(name);
      columns[column]?.forEach((cell, at) => {
        (rows[at] ??= { ...blank })[name] = isInstant && typeof cell === "string" ? new Date(cell) : cell;
      });
    });
    return rows as Row[];
  }

  return (select) =>
    JsonQuery.of<(unknown[] | null)[]>(
      sql`select json_build_array(${arrays}) from (${select.getSQL()}) chosen (${aliases})`,
    ).map(toRows);
}

/** Some columns of a table. */
export function queryRows<Table extends PgTable, Name extends keyof Table["$inferSelect"] & string>(
  table: Table,
  names: readonly Name[],
): RowsQuery<Pick<Table["$inferSelect"], Name>> {
  const columns = getTableColumns(table);
  const cells = sql.raw(names.map((name) => `"${columns[name]?.name}"`).join());
  const query = querySelected<Pick<Table["$inferSelect"], Name>>(names, instantsOf(table));

  return ({ where, orderBy, limit, lock }) => {
    const order = orderBy && sql`order by ${sql.join(orderBy, sql`, `)}`;
    return query(
      sql`select ${cells} from ${table} where ${where} ${order} limit ${limit ?? null} ${lock && sql.raw(`for ${lock}`)}`,
    );
  };
}
