import { sql } from "drizzle-orm";
import { readMigrationFiles, type MigrationConfig } from "drizzle-orm/migrator";
import { PgDialect, type PgSession } from "drizzle-orm/pg-core";
import { fileURLToPath } from "node:url";
import type { Db, Queryable } from "./connection.js";

const MIGRATIONS: MigrationConfig = {
  migrationsFolder: fileURLToPath(new URL("../migrations", import.meta.url)),
};

/** A schema's version is the number of migrations that made it. */
export function latestSchemaVersion(): number {
  return readMigrationFiles(MIGRATIONS).length;
}

export async function schemaVersionOf(db: Queryable): Promise<number> {
  const journal = await db.execute(
    sql`select 1 where to_regclass('drizzle.__drizzle_migrations') is not null`,
  );
  return journal.rows.length === 0 ? 0 : db.$count(sql`drizzle.__drizzle_migrations`);
}

/** What each engine's own `migrate` calls, except that this can stop short of the latest. */
export async function migrateTo(db: Db, version: number): Promise<void> {
  const session = db._.session as unknown as PgSession;
  await new PgDialect().migrate(readMigrationFiles(MIGRATIONS).slice(0, version), session, MIGRATIONS);
}

/** Writes nothing when the tables are up to date. `beforeChange` sees an existing database as it was. */
export async function migrateToLatest(db: Db, beforeChange?: (db: Db) => Promise<void>): Promise<void> {
  const [version, latest] = [await schemaVersionOf(db), latestSchemaVersion()];
  if (version === latest) return;
  // Older code writing to newer tables could lose data without a sign.
  if (version > latest) {
    throw new Error(
      "A newer version of this app has upgraded the database. Run that version, or restore a backup.",
    );
  }
  if (version > 0) await beforeChange?.(db);
  await migrateTo(db, latest);
}
