import { requireRoom, syncFolder } from "@concrete/database";
import { randomUUID } from "node:crypto";
import { access, constants, mkdir, open, readFile, rename, rm } from "node:fs/promises";
import { dirname, join, resolve, sep } from "node:path";
import { orStoreDown, PhotoStore } from "./photo-store.js";

/** Files are written here, then renamed into place, so that no key ever names half a photo. */
const INCOMING = ".incoming";

async function writeSynced(path: string, bytes: Buffer): Promise<void> {
  const file = await open(path, "wx", 0o600);
  try {
    await file.writeFile(bytes);
    await file.sync();
  } finally {
    await file.close();
  }
}

export class FolderPhotoStore extends PhotoStore {
  private constructor(private readonly root: string) {
    super();
  }

  static async open(root: string): Promise<FolderPhotoStore> {
    await mkdir(join(root, INCOMING), { recursive: true, mode: 0o700 });
    return new FolderPhotoStore(resolve(root));
  }

  async put(key: string, bytes: Buffer): Promise<void> {
    const path = this.pathOf(key);
    const unfinished = join(this.root, INCOMING, randomUUID());
    await orStoreDown(async () => {
      requireRoom(this.root);
      try {
        await writeSynced(unfinished, bytes);
        await mkdir(dirname(path), { recursive: true, mode: 0o700 });
        await rename(unfinished, path);
      } catch (error) {
        await rm(unfinished, { force: true });
        throw error;
      }
      for (let folder = dirname(path); folder.startsWith(this.root); folder = dirname(folder)) {
        syncFolder(folder);
      }
    });
  }

  async get(key: string): Promise<Buffer | null> {
    const path = this.pathOf(key);
    return orStoreDown(() =>
      readFile(path).catch(async (error: NodeJS.ErrnoException) => {
        if (error.code !== "ENOENT") throw error;
        // A disk that is not mounted must not pass for a deleted photo.
        await access(join(this.root, INCOMING));
        return null;
      }),
    );
  }

  async remove(key: string): Promise<void> {
    const path = this.pathOf(key);
    await orStoreDown(() => rm(path, { force: true }));
  }

  check(): Promise<void> {
    return orStoreDown(async () => {
      await access(join(this.root, INCOMING), constants.W_OK);
      requireRoom(this.root);
    });
  }

  private pathOf(key: string): string {
    const path = resolve(this.root, key);
    if (!path.startsWith(this.root + sep)) throw new Error("A photo key must stay inside the photo folder.");
    return path;
  }
}
