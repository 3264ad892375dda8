/** The embedded database's own backups: archives without photos, which restore beside the photo folder. */
import { causeChain, companies, type Db, schemaVersionOf } from "@concrete/database";
import { mkdir, readdir, rm } from "node:fs/promises";
import { join } from "node:path";
import { listSnapshots, SNAPSHOT_NAME, snapshotFolder } from "../infra/data-folder.js";
import { backUpRecords } from "./backup.js";

const KEPT = 7;
const LOOK_EVERY_MS = 10 * 60_000;

function isFromToday(name: string, reason: string): boolean {
  return name.startsWith(new Date().toISOString().slice(0, 10)) && name.endsWith(`-${reason}.tar.gz`);
}

async function writeSnapshot(db: Db, dataDir: string, reason: string): Promise<void> {
  // Snapshots of an empty database would push out those that its owner is about to restore.
  if ((await db.$count(companies)) === 0) return;
  const folder = snapshotFolder(dataDir);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const name = `${new Date().toISOString().replace(/:|\.\d+/g, "")}-${reason}.tar.gz`;
  await backUpRecords(db, dataDir, join(folder, name));
  // One a day for each reason, so that an upgrade that fails at every restart pushes out no others.
  const earlier = listSnapshots(dataDir).filter((other) => other !== name && !isFromToday(other, reason));
  const kept = [name, ...earlier.slice(0, KEPT - 1)];
  for (const file of await readdir(folder)) {
    if (SNAPSHOT_NAME.test(file) && !kept.includes(file)) await rm(join(folder, file));
  }
}

function describeFailure(error: unknown): string {
  return causeChain(error).at(-1)?.message ?? String(error);
}

export async function snapshotBeforeMigration(db: Db, dataDir: string): Promise<void> {
  await writeSnapshot(db, dataDir, `before-upgrade-${await schemaVersionOf(db)}`).catch((error: unknown) => {
    throw new Error(`It was not upgraded, because its snapshot failed. ${describeFailure(error)}`);
  });
}

/** Returns the function that stops it. */
export function keepDailySnapshots(db: Db, dataDir: string): () => Promise<void> {
  let latest = Promise.resolve();
  function writeIfDue(): void {
    latest = latest
      .then(async () => {
        const isDone = listSnapshots(dataDir).some((name) => isFromToday(name, "daily"));
        if (!isDone) await writeSnapshot(db, dataDir, "daily");
      })
      .catch((error: unknown) => {
        console.error(`Today's snapshot failed, and will be tried again. ${describeFailure(error)}`);
      });
  }
  writeIfDue();
  const timer = setInterval(writeIfDue, LOOK_EVERY_MS).unref();
  return (): Promise<void> => {
    clearInterval(timer);
    return latest;
  };
}
