import {
  companies,
  type Db,
  latestSchemaVersion,
  migrateToLatest,
  type Tx,
  withScratchDatabase,
} from "@concrete/database";
import { isOneOf } from "@concrete/domain";
import { sql } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import { refreshOutdatedFigures } from "../modules/jobs/core/company-figures.js";
import type { PhotoStore } from "../infra/storage/photo-store.js";
import { type Entry, readArchive } from "./archive-file.js";
import {
  ARCHIVE_FORMAT,
  ARCHIVED_TABLES,
  FIRST_RELEASE_SCHEMA_VERSION,
  keysOf,
  MANIFEST,
  type Manifest,
  OperatorError,
} from "./archive-format.js";
import { insertRows, listPhotoPaths, readRows, type RowPage } from "./table-rows.js";

export interface RestoreResult {
  /** Files that rows name, but that neither the archive nor the store has. */
  lostKeys: string[];
  /** Where the store's differing files were put aside. */
  keptKeys: string[];
}

/** Reads to the end, where the checksum is, so that nothing is taken from a damaged file. */
async function checkArchive(path: string): Promise<{ schemaVersion: number }> {
  let first: Entry | undefined;
  for await (const entry of readArchive(path)) first ??= entry;
  if (first?.name !== MANIFEST) throw new OperatorError("That file is not a backup made by this program.");
  const manifest = JSON.parse(first.content.toString()) as Manifest;
  const { format, schemaVersion = FIRST_RELEASE_SCHEMA_VERSION } = manifest;
  if (format > ARCHIVE_FORMAT || schemaVersion > latestSchemaVersion()) {
    throw new OperatorError("A newer version made that backup. Upgrade, then restore it.");
  }
  return { schemaVersion };
}

async function* archivedRows(path: string): AsyncGenerator<RowPage> {
  for await (const { name, content } of readArchive(path)) {
    const [folder, table] = name.split("/");
    if (name === MANIFEST || folder === "photos") continue;
    if (!isOneOf(ARCHIVED_TABLES, table)) {
      throw new OperatorError(`The backup holds ${name}, which this version does not know. Upgrade first.`);
    }
    yield { table, json: content.toString() };
  }
}

/** Older rows go by way of a database of their own version, so that the migrations change them as they would live ones. */
async function restoreRows(tx: Tx, path: string, schemaVersion: number): Promise<void> {
  if (schemaVersion === latestSchemaVersion()) return insertRows(tx, archivedRows(path));
  await withScratchDatabase(schemaVersion, async (scratch) => {
    await scratch.transaction((old) => insertRows(old, archivedRows(path)));
    await migrateToLatest(scratch);
    await scratch.transaction((migrated) => insertRows(tx, readRows(migrated)));
  });
}

/** A key is never used twice, so a file that differs from the archive's is a damaged copy. It is kept all the same. */
async function restorePhotos(tx: Tx, store: PhotoStore, path: string): Promise<RestoreResult> {
  const wanted = new Set((await listPhotoPaths(tx)).flatMap(keysOf));
  const result: RestoreResult = { lostKeys: [], keptKeys: [] };
  for await (const { name, content } of readArchive(path)) {
    const key = name.replace(/^photos\//, "");
    if (!wanted.delete(key)) continue;
    const there = await store.get(key);
    if (there?.equals(content)) continue;
    if (there) {
      const aside = `${key}.replaced-${randomUUID()}`;
      await store.put(aside, there);
      result.keptKeys.push(aside);
    }
    await store.put(key, content);
  }
  for (const key of wanted) if (!(await store.get(key))) result.lostKeys.push(key);
  return result;
}

/** The rows commit together, and only after every photo is stored. */
export async function restore(db: Db, store: PhotoStore, path: string): Promise<RestoreResult> {
  const { schemaVersion } = await checkArchive(path);
  const result = await db.transaction(async (tx) => {
    await tx.execute(sql`lock table ${companies}`);
    if (await tx.$count(companies)) {
      throw new OperatorError("This database already has records. Restore only into an empty one.");
    }
    await restoreRows(tx, path, schemaVersion);
    await refreshOutdatedFigures(tx);
    return restorePhotos(tx, store, path);
  });
  await db.execute(sql`analyze`);
  return result;
}
