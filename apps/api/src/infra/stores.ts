import {
  causeChain,
  DatabaseDamaged,
  type Db,
  FolderInUse,
  openDatabase,
  type OpenDatabase,
} from "@concrete/database";
import { chmod, mkdir } from "node:fs/promises";
import { BadSetting, type BucketSettings, type Settings } from "../settings.js";
import { databaseFolder, photoFolder, recoverySteps, refuseRootIn } from "./data-folder.js";
import { FolderPhotoStore } from "./storage/folder-photo-store.js";
import type { PhotoStore } from "./storage/photo-store.js";

export interface Stores {
  database: OpenDatabase;
  photos: PhotoStore;
}

/** Turns a failure to open into a message that names the setting to look at. */
function asSettingError(what: string): (error: unknown) => never {
  return (error) => {
    const root = causeChain(error).at(-1);
    const reason =
      error instanceof FolderInUse
        ? `${error.message} Stop it, or choose another folder.`
        : root?.message || root?.code || String(error);
    throw new BadSetting(`${what} cannot be used. ${reason}`, { cause: error });
  };
}

async function makePrivateFolder(path: string): Promise<void> {
  await mkdir(path, { recursive: true });
  await chmod(path, 0o700);
}

/** The S3 client is loaded only where it is used, which saves memory and start-up time elsewhere. */
async function openBucket(settings: BucketSettings): Promise<PhotoStore> {
  const { BucketPhotoStore } = await import("./storage/bucket-photo-store.js");
  return BucketPhotoStore.open(settings);
}

type BeforeMigration = (db: Db, dataDir: string) => Promise<void>;

function openEmbedded(dataDir: string, beforeMigration: BeforeMigration): Promise<OpenDatabase> {
  const place = {
    folder: databaseFolder(dataDir),
    beforeMigration: (db: Db) => beforeMigration(db, dataDir),
  };
  return openDatabase(place).catch((error: unknown) => {
    if (error instanceof DatabaseDamaged) throw new BadSetting(`${error.message}\n${recoverySteps(dataDir)}`);
    return asSettingError("DATA_DIR")(error);
  });
}

/** `beforeMigration` runs only on the embedded database. */
export async function openStores(
  { dataDir, databaseUrl, s3 }: Settings,
  beforeMigration: BeforeMigration,
): Promise<Stores> {
  const asFolderError = asSettingError("DATA_DIR");
  if (!databaseUrl) refuseRootIn(databaseFolder(dataDir));
  if (!databaseUrl || !s3) await makePrivateFolder(dataDir).catch(asFolderError);
  const photos = s3
    ? await openBucket(s3).catch(asSettingError("The store in S3_ENDPOINT, S3_BUCKET and their keys"))
    : await FolderPhotoStore.open(photoFolder(dataDir)).catch(asFolderError);
  const database = databaseUrl
    ? await openDatabase({ url: databaseUrl }).catch(asSettingError("DATABASE_URL"))
    : await openEmbedded(dataDir, beforeMigration);
  return { database, photos };
}
