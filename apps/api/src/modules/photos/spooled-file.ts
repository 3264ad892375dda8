import { createHash } from "node:crypto";
import type { FileHandle } from "node:fs/promises";
import { refuse } from "../../common/errors.js";
import { openScratchFile } from "../../common/scratch-file.js";
import { orStoreDown } from "../../infra/storage/photo-store.js";

const MOST_SPOOLED_BYTES = 2 ** 30;

/** An upload that waits on disk, so that any number of them take no memory. */
export class SpooledFile {
  private static spooledBytes = 0;
  private readonly hash = createHash("sha256");
  private size = 0;

  private constructor(private readonly handle: FileHandle) {}

  static async create(): Promise<SpooledFile> {
    return new SpooledFile(await orStoreDown(openScratchFile));
  }

  async append(chunk: Buffer): Promise<void> {
    if (SpooledFile.spooledBytes > MOST_SPOOLED_BYTES) {
      refuse(503, "The server is busy with other photos. Try again shortly.");
    }
    SpooledFile.spooledBytes += chunk.length;
    this.size += chunk.length;
    this.hash.update(chunk);
    await orStoreDown(() => this.handle.appendFile(chunk));
  }

  digest(): string {
    return this.hash.copy().digest("base64url");
  }

  async read(): Promise<Buffer> {
    const { buffer } = await this.handle.read(Buffer.alloc(this.size), 0, this.size, 0);
    return buffer;
  }

  close(): Promise<void> {
    SpooledFile.spooledBytes -= this.size;
    return this.handle.close();
  }
}
