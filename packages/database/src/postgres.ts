import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import pg from "pg";
import type { OpenDatabase } from "./connection.js";
import { MIGRATIONS, refuseNewerTables } from "./migrations.js";

const MIGRATION_LOCK = 20_270_106;
const CONNECT_TIMEOUT_MS = 5000;

/** Drizzle's migrator takes no lock, and two servers may start together. */
async function migrateUnderLock(pool: pg.Pool): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query("select pg_advisory_lock($1)", [MIGRATION_LOCK]);
    const db = drizzle(client);
    await migrate(db, MIGRATIONS);
    await refuseNewerTables(db);
  } finally {
    // Ending the session gives the lock back, even after a failure.
    client.release(true);
  }
}

/** A lost connection also fails the query that is using it; unheard, the event would end the process. */
function survive(): void {}

export async function openPostgres(url: string): Promise<OpenDatabase> {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
  });
  pool.on("error", survive).on("connect", (client) => client.on("error", survive));
  try {
    await migrateUnderLock(pool);
  } catch (error) {
    await pool.end();
    throw error;
  }
  return { db: drizzle(pool), close: () => pool.end() };
}
