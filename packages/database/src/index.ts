export type { Db, OpenDatabase, Queryable, Tx } from "./connection.js";
export { FolderInUse } from "./folder-lock.js";
export * from "./failures.js";
export * from "./open-database.js";
export * from "./schema.js";
