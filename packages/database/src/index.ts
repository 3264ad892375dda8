export type { Db, OpenDatabase, Queryable, Tx } from "./connection.js";
export { DiskFull, requireRoom, syncFolder } from "./disk.js";
export { DatabaseDamaged } from "./embedded.js";
export * from "./failures.js";
export { FolderInUse } from "./folder-lock.js";
export { latestSchemaVersion, migrateToLatest, schemaVersionOf } from "./migrations.js";
export * from "./open-database.js";
export * from "./schema.js";
export { withScratchDatabase } from "./scratch-database.js";
