import type { Db, OpenDatabase, Tx } from "@concrete/database";

export class DatabaseService {
  readonly db: Db;

  constructor(opened: OpenDatabase) {
    this.db = opened.db;
  }

  /** Inside `work`, use only `tx`: the embedded database has one connection, so `db` would wait for ever. */
  transaction<T>(work: (tx: Tx) => Promise<T>): Promise<T> {
    return this.db.transaction(work);
  }
}
