import type { Db, InSteps, OpenDatabase, ReadPrepared, Tx } from "@concrete/database";

export class DatabaseService {
  readonly db: Db;
  readonly readPrepared: ReadPrepared;
  readonly inSteps: InSteps;

  constructor(opened: OpenDatabase) {
    this.db = opened.db;
    this.readPrepared = opened.readPrepared;
    this.inSteps = opened.inSteps;
  }

  /** Inside `work`, use only `tx`: the embedded database has one connection, so `db` would wait for ever. */
  transaction<T>(work: (tx: Tx) => Promise<T>): Promise<T> {
    return this.db.transaction(work);
  }
}
