import { type Db, photos } from "@concrete/database";
import { eq, sql } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import { createWriteStream, existsSync } from "node:fs";
import { open, rename, rm } from "node:fs/promises";
import { pipeline } from "node:stream/promises";
import { createGzip } from "node:zlib";
import tar from "tar-stream";
import type { PhotoStore } from "../infra/storage/photo-store.js";
import { PHOTO_SIZES } from "../modules/photos/dto/photo.dto.js";
import { keyOf } from "../modules/photos/photo-files.js";
import { ARCHIVE_FORMAT, ARCHIVED_TABLES, MANIFEST, OperatorError } from "./archive-format.js";

type AddEntry = (name: string, content: string | Buffer) => Promise<void>;

export interface BackupResult {
  photoCount: number;
  /** Files that rows name but the store no longer has. */
  lostKeys: string[];
}

const TRIES = 3;

class PhotoDeletedMeanwhile extends OperatorError {}

/** Every table as of one moment. Answers with the photos that those rows name. */
function addTables(db: Db, add: AddEntry): Promise<string[]> {
  return db.transaction(
    async (tx) => {
      for (const table of ARCHIVED_TABLES) {
        await tx.execute(
          sql`declare dump cursor for select to_json(t)::text as row from ${sql.identifier(table)} t`,
        );
        for (let page = 0; ; page += 1) {
          const { rows } = await tx.execute<{ row: string }>(sql`fetch 1000 from dump`);
          if (rows.length === 0) break;
          await add(`tables/${table}/${page}.json`, `[${rows.map(({ row }) => row).join(",\n")}]`);
        }
        await tx.execute(sql`close dump`);
      }
      return (await tx.select({ path: photos.storagePath }).from(photos)).map(({ path }) => path);
    },
    { isolationLevel: "repeatable read", accessMode: "read only" },
  );
}

async function addEverything(db: Db, store: PhotoStore, add: AddEntry): Promise<BackupResult> {
  await add(MANIFEST, JSON.stringify({ format: ARCHIVE_FORMAT, madeAt: new Date() }));
  const paths = await addTables(db, add);
  const lostKeys: string[] = [];
  for (const path of paths) {
    for (const key of PHOTO_SIZES.map((size) => keyOf(path, size))) {
      const bytes = await store.get(key);
      if (bytes) await add(`photos/${key}`, bytes);
      else if (await db.$count(photos, eq(photos.storagePath, path))) lostKeys.push(key);
      else throw new PhotoDeletedMeanwhile("Photos kept being deleted during the backup. Run it again.");
    }
  }
  return { photoCount: paths.length, lostKeys };
}

async function writeArchive(db: Db, store: PhotoStore, path: string): Promise<BackupResult> {
  const pack = tar.pack();
  const add: AddEntry = (name, content) =>
    new Promise((resolve, reject) =>
      pack.entry({ name }, content, (error) => (error ? reject(error) : resolve())),
    );
  const filling = addEverything(db, store, add);
  filling.then(
    () => pack.finalize(),
    (error: Error) => pack.destroy(error),
  );
  await pipeline(pack, createGzip({ level: 1 }), createWriteStream(path, { mode: 0o600 }));
  const file = await open(path, "r+");
  await file.sync().finally(() => file.close());
  return filling;
}

/** The file appears only once it is whole and on disk. */
export async function backUp(db: Db, store: PhotoStore, path: string): Promise<BackupResult> {
  if (existsSync(path)) throw new OperatorError(`${path} already exists. Choose another name.`);
  const unfinished = `${path}.${randomUUID()}.part`;
  for (let attempt = 1; ; attempt += 1) {
    try {
      const result = await writeArchive(db, store, unfinished);
      await rename(unfinished, path);
      return result;
    } catch (error) {
      await rm(unfinished, { force: true });
      if (!(error instanceof PhotoDeletedMeanwhile) || attempt === TRIES) throw error;
    }
  }
}
