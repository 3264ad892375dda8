/** Reads and writes a gzipped tar file, one entry at a time. */
import { syncFolder } from "@concrete/database";
import { randomUUID } from "node:crypto";
import { createReadStream, createWriteStream } from "node:fs";
import { open, rename, rm } from "node:fs/promises";
import { dirname } from "node:path";
import { buffer } from "node:stream/consumers";
import { pipeline } from "node:stream/promises";
import { createGunzip, createGzip } from "node:zlib";
import tar from "tar-stream";
import { OperatorError } from "./archive-format.js";

export type AddEntry = (name: string, content: string | Buffer) => Promise<void>;

export interface Entry {
  name: string;
  content: Buffer;
}

/** For a failure that is also reported another way. Unheard, it would end the process. */
function ignore(): void {}

async function packInto<T>(path: string, fill: (add: AddEntry) => Promise<T>): Promise<T> {
  const pack = tar.pack();
  const add: AddEntry = (name, content) =>
    new Promise((resolve, reject) => {
      pack.entry({ name }, content, (error) => (error ? reject(error) : resolve())).on("error", ignore);
    });
  const writing = pipeline(pack, createGzip({ level: 1 }), createWriteStream(path, { mode: 0o600 }));
  const filling = fill(add);
  // Either side's failure stops the other, and neither outlives this call.
  await Promise.allSettled([
    writing,
    filling.then(
      () => pack.finalize(),
      (error: Error) => pack.destroy(error),
    ),
  ]);
  await writing;
  const file = await open(path, "r+");
  await file.sync().finally(() => file.close());
  return filling;
}

/** The file appears only once it is whole and on disk. */
export async function writeArchive<T>(path: string, fill: (add: AddEntry) => Promise<T>): Promise<T> {
  const unfinished = `${path}.${randomUUID()}.part`;
  try {
    const result = await packInto(unfinished, fill);
    await rename(unfinished, path);
    syncFolder(dirname(path));
    return result;
  } catch (error) {
    await rm(unfinished, { force: true }).catch(ignore);
    throw error;
  }
}

/** Ends only after gzip's checksum has passed, so a damaged or shortened file always throws. */
export async function* readArchive(path: string): AsyncGenerator<Entry> {
  const extract = tar.extract();
  // A failure anywhere in the pipeline destroys `extract`, which throws in the loop.
  pipeline(createReadStream(path), createGunzip(), extract).catch(ignore);
  try {
    for await (const entry of extract) yield { name: entry.header.name, content: await buffer(entry) };
  } catch (cause) {
    throw new OperatorError(`${path} cannot be read as a whole backup: ${(cause as Error).message}`, {
      cause,
    });
  }
}
