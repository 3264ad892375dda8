import { randomUUID } from "node:crypto";
import { Injectable, Logger } from "@nestjs/common";
import { PhotoStore } from "../../infra/storage/photo-store.js";
import { PHOTO_SIZES, type PhotoSize } from "./dto/photo.dto.js";
import type { Picture } from "./picture.js";

export function keyOf(storagePath: string, size: PhotoSize): string {
  return size === "full" ? storagePath : storagePath.replace(/\.jpg$/, `-${size}.jpg`);
}

/** A photo's two files in the store: the picture and its thumbnail. */
@Injectable()
export class PhotoFiles {
  private readonly logger = new Logger(PhotoFiles.name);

  constructor(private readonly store: PhotoStore) {}

  /** Returns the storage path. It is new each time, so an upload can never replace another's file. */
  async save(companyId: string, picture: Picture): Promise<string> {
    const storagePath = `${companyId}/${randomUUID()}.jpg`;
    await Promise.all(PHOTO_SIZES.map((size) => this.store.put(keyOf(storagePath, size), picture[size])));
    return storagePath;
  }

  read(storagePath: string, size: PhotoSize): Promise<Buffer | null> {
    return this.store.get(keyOf(storagePath, size));
  }

  /** For files that no row points to. One that is left behind only takes space, so this never fails. */
  async discard(storagePath: string): Promise<void> {
    try {
      await Promise.all(PHOTO_SIZES.map((size) => this.store.remove(keyOf(storagePath, size))));
    } catch {
      this.logger.warn(`The unused file ${storagePath} could not be removed.`);
    }
  }
}
