/** The device store on SQLite. */
import type { OutboxItem } from "../../offline/outbox/outbox-item";
import type { ResponseInfo, StoredResponse } from "../../offline/cache/cache-storage";
import type { DeviceStore } from "../../offline/device-store";

/** The part of expo-sqlite's database that is used. */
export interface SqlDatabase {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: string[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, params: string[]): Promise<Row[]>;
}

/** With `synchronous = FULL`, a commit survives a flat battery as well as a crash. */
const SCHEMA = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  CREATE TABLE IF NOT EXISTS settings (name TEXT PRIMARY KEY, json TEXT NOT NULL);
  CREATE TABLE IF NOT EXISTS unsent (
    position INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    owner TEXT NOT NULL,
    json TEXT NOT NULL
  );
  CREATE TABLE IF NOT EXISTS answers (
    owner TEXT NOT NULL,
    path TEXT NOT NULL,
    json TEXT NOT NULL,
    fetchedAt TEXT NOT NULL,
    PRIMARY KEY (owner, path)
  );
`;

/** Release 0.1.0 put the server's address after the user's id. */
function dropAddress(table: string, column: string): string {
  const addressAt = `instr(${column}, ' http')`;
  return `UPDATE OR REPLACE ${table} SET ${column} = substr(${column}, 1, ${addressAt} - 1) WHERE ${addressAt} > 0;`;
}

const UPGRADE =
  dropAddress("unsent", "owner") + dropAddress("answers", "owner") + dropAddress("settings", "name");

function placeholders(values: readonly string[]): string {
  return values.map(() => "?").join();
}

export async function createSqlStore(db: SqlDatabase): Promise<DeviceStore> {
  await db.execAsync(SCHEMA + UPGRADE);

  async function run(sql: string, ...params: string[]): Promise<void> {
    await db.runAsync(sql, params);
  }

  async function values<T>(sql: string, ...params: string[]): Promise<T[]> {
    const rows = await db.getAllAsync<{ json: string }>(sql, params);
    return rows.map(({ json }) => JSON.parse(json) as T);
  }

  return {
    readSetting: async <T>(name: string) =>
      (await values<T>("SELECT json FROM settings WHERE name = ?", name))[0] ?? null,
    writeSetting: (name, value) =>
      run("REPLACE INTO settings (name, json) VALUES (?, ?)", name, JSON.stringify(value)),
    async allUnsent() {
      const sql = "SELECT owner, json FROM unsent ORDER BY position";
      const rows = await db.getAllAsync<{ owner: string; json: string }>(sql, []);
      return rows.map(({ owner, json }) => ({ owner, item: JSON.parse(json) as OutboxItem }));
    },
    outboxOf: (owner) => ({
      list: () => values<OutboxItem>("SELECT json FROM unsent WHERE owner = ? ORDER BY position", owner),
      append: (item) =>
        run("INSERT INTO unsent (id, owner, json) VALUES (?, ?, ?)", item.id, owner, JSON.stringify(item)),
      replace: (item) => run("UPDATE unsent SET json = ? WHERE id = ?", JSON.stringify(item), item.id),
      remove: (ids) => run(`DELETE FROM unsent WHERE id IN (${placeholders(ids)})`, ...ids),
    }),
    cacheOf: (owner) => ({
      get: (paths) =>
        db.getAllAsync<StoredResponse>(
          `SELECT path, json, fetchedAt FROM answers WHERE owner = ? AND path IN (${placeholders(paths)})`,
          [owner, ...paths],
        ),
      list: () =>
        db.getAllAsync<ResponseInfo>(
          "SELECT path, length(json) AS size, fetchedAt FROM answers WHERE owner = ?",
          [owner],
        ),
      put: ({ path, json, fetchedAt }) =>
        run(
          "REPLACE INTO answers (owner, path, json, fetchedAt) VALUES (?, ?, ?, ?)",
          owner,
          path,
          json,
          fetchedAt,
        ),
      remove: (path) => run("DELETE FROM answers WHERE owner = ? AND path = ?", owner, path),
      clear: () => run("DELETE FROM answers WHERE owner = ?", owner),
    }),
  };
}
