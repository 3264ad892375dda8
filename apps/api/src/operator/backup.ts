import { companies, type Db, requireRoom, schemaVersionOf, type Tx } from "@concrete/database";
import { existsSync, statSync } from "node:fs";
import { dirname } from "node:path";
import type { PhotoStore } from "../infra/storage/photo-store.js";
import { type AddEntry, writeArchive } from "./archive-file.js";
import { ARCHIVE_FORMAT, keysOf, MANIFEST, type Manifest, OperatorError } from "./archive-format.js";
import { listPhotoPaths, readRows } from "./table-rows.js";

export interface BackupResult {
  photoCount: number;
  /** Files that rows name but the store no longer has. */
  lostKeys: string[];
}

const ONE_MOMENT = { isolationLevel: "repeatable read", accessMode: "read only" } as const;

async function addManifest(db: Db, add: AddEntry): Promise<void> {
  const manifest: Manifest = {
    format: ARCHIVE_FORMAT,
    madeAt: new Date().toISOString(),
    schemaVersion: await schemaVersionOf(db),
  };
  await add(MANIFEST, JSON.stringify(manifest));
}

async function addTables(tx: Tx, add: AddEntry): Promise<void> {
  let page = 0;
  for await (const { table, json } of readRows(tx)) await add(`tables/${table}/${page++}.json`, json);
}

/**
 * Photos are copied first, while the server works on. The tables follow as of one moment, with the few photos
 * that came meanwhile, so a photo that is deleted during the backup is either whole in it or not named by it.
 */
async function addPhotosAndTables(db: Db, store: PhotoStore, add: AddEntry): Promise<BackupResult> {
  const tried = new Set<string>();
  const absent = new Set<string>();
  async function addNewFiles(paths: string[]): Promise<void> {
    for (const key of paths.filter((path) => !tried.has(path)).flatMap(keysOf)) {
      const bytes = await store.get(key);
      if (bytes) await add(`photos/${key}`, bytes);
      else absent.add(key);
    }
    for (const path of paths) tried.add(path);
  }

  await addNewFiles(await db.transaction(listPhotoPaths));
  for (;;) {
    // Catching up here leaves little for the transaction, which keeps requests waiting.
    await addNewFiles(await db.transaction(listPhotoPaths));
    const result = await db.transaction(async (tx) => {
      const absentBefore = absent.size;
      const paths = await listPhotoPaths(tx);
      await addNewFiles(paths);
      // It was either lost or deleted just now. A later moment tells which.
      if (absent.size > absentBefore) return null;
      await addTables(tx, add);
      return { photoCount: paths.length, lostKeys: paths.flatMap(keysOf).filter((key) => absent.has(key)) };
    }, ONE_MOMENT);
    if (result) return result;
  }
}

/** An archive on the data's own disk must not take the room that the server needs. */
function writeSparing<T>(dataDir: string, path: string, fill: (add: AddEntry) => Promise<T>): Promise<T> {
  const sharesDisk = statSync(dirname(path)).dev === statSync(dataDir, { throwIfNoEntry: false })?.dev;
  return writeArchive(path, (add) =>
    fill((name, content) => {
      if (sharesDisk) requireRoom(dataDir);
      return add(name, content);
    }),
  );
}

export async function backUp(
  db: Db,
  store: PhotoStore,
  dataDir: string,
  path: string,
): Promise<BackupResult> {
  if (existsSync(path)) throw new OperatorError(`${path} already exists. Choose another name.`);
  if (!existsSync(dirname(path))) throw new OperatorError(`There is no folder ${dirname(path)}.`);
  if ((await db.$count(companies)) === 0) {
    throw new OperatorError(
      "This database has no records to back up. Use the same DATA_DIR and DATABASE_URL as the server.",
    );
  }
  return writeSparing(dataDir, path, async (add) => {
    await addManifest(db, add);
    return addPhotosAndTables(db, store, add);
  });
}

/** An archive without photos. */
export function backUpRecords(db: Db, dataDir: string, path: string): Promise<void> {
  return writeSparing(dataDir, path, async (add) => {
    await addManifest(db, add);
    await db.transaction((tx) => addTables(tx, add), ONE_MOMENT);
  });
}
