import { drizzle } from "drizzle-orm/node-postgres";
import pg from "pg";
import type { Db, OpenDatabase } from "./connection.js";
import { isDatabaseDown, isReadOnly } from "./failures.js";
import { migrateToLatest } from "./migrations.js";
import { preparedOnPostgres } from "./prepared.js";
import { stepsOnPostgres } from "./steps.js";

const MIGRATION_LOCK = 20_270_106;
const CONNECT_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 60_000;

/** A lost connection also fails the query that is using it; unheard, the event would end the process. */
function survive(): void {}

/** Drizzle's migrator takes no lock, and two servers may start together. */
async function migrateUnderLock(config: pg.ClientConfig): Promise<void> {
  const client = new pg.Client(config).on("error", survive);
  await client.connect();
  try {
    await client.query("select pg_advisory_lock($1)", [MIGRATION_LOCK]);
    await migrateToLatest(drizzle(client));
  } finally {
    // Ending the session gives the lock back, even after a failure.
    await client.end();
  }
}

/** Drizzle's own never returns a connection on which BEGIN failed, so an outage would drain the pool for good. */
function transactionsOn(pool: pg.Pool): Db["transaction"] {
  return async (work, config) => {
    const client = await pool.connect();
    const db: Db = drizzle(client);
    let isBroken = false;
    try {
      return await db.transaction(work, config);
    } catch (error) {
      // After a failover, only a new connection reaches the server that takes writes.
      isBroken = isDatabaseDown(error) || isReadOnly(error);
      throw error;
    } finally {
      client.release(isBroken);
    }
  };
}

export async function openPostgres(url: string): Promise<OpenDatabase> {
  const config = { connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS, keepAlive: true };
  await migrateUnderLock(config);
  const pool = new pg.Pool({ ...config, query_timeout: QUERY_TIMEOUT_MS });
  pool.on("error", survive).on("connect", (client) => client.on("error", survive));
  const db: Db = drizzle(pool);
  db.transaction = transactionsOn(pool);
  return {
    db,
    readPrepared: preparedOnPostgres(pool),
    inSteps: stepsOnPostgres(db),
    close: () => pool.end(),
  };
}
