import { sql } from "drizzle-orm";
import { readMigrationFiles, type MigrationConfig } from "drizzle-orm/migrator";
import { fileURLToPath } from "node:url";
import type { Db } from "./connection.js";

export const MIGRATIONS: MigrationConfig = {
  migrationsFolder: fileURLToPath(new URL("../migrations", import.meta.url)),
};

/** Call after migrating. Older code writing to newer tables could lose data without a sign. */
export async function refuseNewerTables(db: Db): Promise<void> {
  const ours = Math.max(...readMigrationFiles(MIGRATIONS).map(({ folderMillis }) => folderMillis));
  const newer = await db.execute(sql`select 1 from drizzle.__drizzle_migrations where created_at > ${ours}`);
  if (newer.rows.length > 0) {
    throw new Error(
      "A newer version of this app has upgraded the database. Run that version, or restore a backup.",
    );
  }
}
