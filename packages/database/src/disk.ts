import fs from "node:fs";

const MB = 1024 ** 2;

/** Room for work already under way: a photo, and the embedded engine's next 16 MB log files. */
const RESERVE_MB = 64;

export class DiskFull extends Error {
  override readonly name = "DiskFull";

  constructor(path: string) {
    super(`The disk of ${path} is full: less than ${RESERVE_MB} MB is free. Free some space.`);
  }
}

export function hasRoom(path: string): boolean {
  const { bavail, bsize } = fs.statfsSync(path);
  return bavail * bsize >= RESERVE_MB * MB;
}

export function requireRoom(path: string): void {
  if (!hasRoom(path)) throw new DiskFull(path);
}

/** Makes a new or renamed entry of the folder last through a power cut. */
export function syncFolder(path: string): void {
  // Windows cannot sync a folder, and has no need to.
  if (process.platform === "win32") return;
  const descriptor = fs.openSync(path, "r");
  try {
    fs.fsyncSync(descriptor);
  } finally {
    fs.closeSync(descriptor);
  }
}
