import { createHash } from "node:crypto";
import type { ReadPrepared } from "@concrete/database";
import { fillPlaceholders, type Placeholder, sql } from "drizzle-orm";
import { PgDialect } from "drizzle-orm/pg-core";

import type { JsonQuery } from "./json-query.js";

/** A value, or its place in a prepared query. */
export type Bound<Value> = Value | Placeholder;

export type BoundFields<Fields> = { [Name in keyof Fields]: Bound<Fields[Name]> };

export type PreparedQuery<Name extends string, Result> = (
  database: { readPrepared: ReadPrepared },
  values: Record<Name, string>,
) => Promise<Result>;

/**
 * For the reads that run most often: the SQL is built once, and the database keeps its plan. That plan is made
 * without the values, so check with EXPLAIN (GENERIC_PLAN) that it uses an index.
 */
export function prepareQuery<Name extends string, Result>(
  names: readonly Name[],
  build: (placeholders: Record<Name, Placeholder>) => JsonQuery<Result>,
): PreparedQuery<Name, Result> {
  const placeholders = Object.fromEntries<Placeholder>(names.map((name) => [name, sql.placeholder(name)]));
  const { select, decode } = build(placeholders as Record<Name, Placeholder>);
  // Constants go into the text, so that the plan can take account of them.
  const { sql: text, params } = new PgDialect().sqlToQuery(sql`select (${select})`.inlineParams());
  const statement = { name: createHash("sha256").update(text).digest("base64url"), text };
  return async (database, values) =>
    decode(await database.readPrepared(statement, fillPlaceholders(params, values).map(String)));
}
