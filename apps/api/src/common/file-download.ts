import type { FileHandle } from "node:fs/promises";
import { Readable } from "node:stream";

import { StreamableFile } from "@nestjs/common";

import { openScratchFile } from "./scratch-file.js";

/** A larger file waits on disk. A smaller one can be made even when the disk is full. */
const MAX_HELD_BYTES = 4e6;

/** Makes the whole file first, so that its size can be stated and a failure is an error, not a short file. */
export async function fileDownload(
  fileName: string,
  type: string,
  content: AsyncIterable<string | Buffer> | Buffer[],
): Promise<StreamableFile> {
  const held: Buffer[] = [];
  let spool: FileHandle | undefined;
  let length = 0;
  try {
    for await (const chunk of content) {
      const bytes = typeof chunk === "string" ? Buffer.from(chunk) : chunk;
      held.push(bytes);
      length += bytes.length;
      if (length <= MAX_HELD_BYTES) continue;
      spool ??= await openScratchFile();
      for (const piece of held.splice(0)) await spool.appendFile(piece);
    }
  } catch (error) {
    await spool?.close();
    throw error;
  }
  const stream = spool?.createReadStream({ start: 0 }) ?? Readable.from(held, { objectMode: false });
  return new StreamableFile(stream, { type, length, disposition: `attachment; filename="${fileName}"` });
}
