/** Two processes on one database folder corrupt it. */
import { tryLock } from "fs-native-extensions";
import { once } from "node:events";
import { closeSync, openSync, statSync } from "node:fs";
import { rmdir } from "node:fs/promises";
import { connect } from "node:net";
import { dirname, join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

/** Version 0.1.0 locks with a directory, which it touches every second and gives up after this long. */
const DIRECTORY_LOCK_LAPSES_MS = 10_000;

export class FolderInUse extends Error {
  override readonly name = "FolderInUse";

  constructor(folder: string) {
    super(`Another server is using the database in ${folder}. It may be suspended (Ctrl-Z).`);
  }
}

/** The system accepts the connection for a suspended process, and refuses it for a killed one. */
async function isListening(socketPath: string): Promise<boolean> {
  const socket = connect(socketPath);
  return once(socket, "connect").then(
    () => Boolean(socket.destroy()),
    () => false,
  );
}

/** Removes the lock of version 0.1.0, unless that server is still alive, as it may be during an upgrade. */
async function clearDirectoryLock(folder: string, path: string): Promise<void> {
  const touchedAt = (): number | null => {
    const found = statSync(path, { throwIfNoEntry: false });
    return found?.isDirectory() ? found.mtimeMs : null;
  };
  const first = touchedAt();
  if (first === null) return;
  if (await isListening(join(dirname(folder), "operator.sock"))) throw new FolderInUse(folder);
  const age = Math.max(0, Date.now() - first);
  await sleep(Math.max(0, DIRECTORY_LOCK_LAPSES_MS - age));
  const latest = touchedAt();
  if (latest === first) await rmdir(path);
  else if (latest !== null) throw new FolderInUse(folder);
}

/**
 * The operating system holds this lock while the process lives, even suspended, and frees it when the process ends.
 * Its file stays, and takes the place of version 0.1.0's directory, which keeps that version out too.
 * Returns the function that unlocks.
 */
export async function lockFolder(folder: string): Promise<() => void> {
  const path = `${folder}.lock`;
  await clearDirectoryLock(folder, path);
  const descriptor = openSync(path, "a", 0o600);
  if (tryLock(descriptor)) return () => closeSync(descriptor);
  closeSync(descriptor);
  throw new FolderInUse(folder);
}
