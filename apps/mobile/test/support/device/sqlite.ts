/** Stands in for expo-sqlite with a real SQLite, compiled to JavaScript. */
import type { Database, SqlJsStatic } from "sql.js";

import type { SqlDatabase } from "../../../src/platform/storage/sql-store";

function asExpoDatabase(db: Database): SqlDatabase {
  return {
    execAsync: async (sql) => void db.exec(sql),
    runAsync: async (sql, params) => db.run(sql, params),
    async getAllAsync<Row>(sql: string, params: string[]) {
      const rows: Row[] = [];
      db.each(
        sql,
        params,
        (row) => void rows.push(row as Row),
        () => undefined,
      );
      return rows;
    },
  };
}

export async function openMemoryDatabase(load: () => Promise<SqlJsStatic>): Promise<SqlDatabase> {
  return asExpoDatabase(new (await load()).Database());
}
