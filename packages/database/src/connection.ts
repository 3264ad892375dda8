import type { ExtractTablesWithRelations } from "drizzle-orm";
import type { PgDatabase, PgQueryResultHKT, PgTransaction } from "drizzle-orm/pg-core";
import type { ReadPrepared } from "./prepared.js";
import type { InSteps } from "./steps.js";

/** What a raw `execute` gives on both engines. */
interface Rows<Row> {
  rows: Row[];
}

interface RowsResult extends PgQueryResultHKT {
  type: Rows<this["row"]>;
}

type NoRelations = Record<string, never>;

export type Db = PgDatabase<RowsResult, NoRelations>;
export type Tx = PgTransaction<RowsResult, NoRelations, ExtractTablesWithRelations<NoRelations>>;
/** For reads that may run inside or outside a transaction. */
export type Queryable = Db | Tx;

export interface OpenDatabase {
  db: Db;
  readPrepared: ReadPrepared;
  inSteps: InSteps;
  close(): Promise<void>;
}
