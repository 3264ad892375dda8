/** What is where in DATA_DIR. */
import { existsSync, readdirSync, statSync } from "node:fs";
import { join } from "node:path";
import { BadSetting } from "../settings.js";

/** A UTC time and a reason, as in 2027-03-17T000412Z-daily.tar.gz. An unfinished one has more after that. */
export const SNAPSHOT_NAME = /^\d{4}-\d\d-\d\dT\d{6}Z-[\w-]+\.tar\.gz/;

export const databaseFolder = (dataDir: string): string => join(dataDir, "database");
export const photoFolder = (dataDir: string): string => join(dataDir, "photos");
export const snapshotFolder = (dataDir: string): string => join(dataDir, "snapshots");

/** File names, newest first. */
export function listSnapshots(dataDir: string): string[] {
  const folder = snapshotFolder(dataDir);
  const names = existsSync(folder) ? readdirSync(folder) : [];
  return names
    .filter((name) => SNAPSHOT_NAME.test(name) && name.endsWith(".tar.gz"))
    .sort()
    .reverse();
}

export function recoverySteps(dataDir: string): string {
  const folder = databaseFolder(dataDir);
  const [newest] = listSnapshots(dataDir);
  return [
    "Your photos are untouched. Keep the damaged folder, and restore the records beside it:",
    `  mv "${folder}" "${folder}-damaged-${Date.now()}"`,
    `  concrete-jobs restore "${newest ? join(snapshotFolder(dataDir), newest) : "YOUR-LATEST-BACKUP"}"`,
    "Use the server's user and settings. Changes made after that file was written will be missing.",
  ].join("\n");
}

/** Root can write anywhere, and would leave files there that the folder's owner cannot use. */
export function refuseRootIn(folder: string): void {
  const owner = statSync(folder, { throwIfNoEntry: false })?.uid;
  if (process.geteuid?.() !== 0 || !owner) return;
  throw new BadSetting(
    `${folder} belongs to user ${owner}, who could not use files that root made there. ` +
      `Run this as that user, for example with sudo -E -u '#${owner}'.`,
  );
}
