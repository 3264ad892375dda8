/** write-excel-file works in one step of up to several seconds, so it runs in a thread of its own. */
import { once } from "node:events";
import { createRequire } from "node:module";
import { serialize } from "node:v8";
import { Worker } from "node:worker_threads";

import pLimit from "p-limit";
import type { Row, SheetOptions } from "write-excel-file/node";

export interface PackedSheet extends SheetOptions<never> {
  packed: Buffer[];
}

/** Text, and not a file of its own, because the installed server is one bundle. */
const WRITER = `
  const { deserialize } = require("node:v8");
  const { parentPort, workerData: { library, sheets } } = require("node:worker_threads");
  const unpack = ({ packed, ...sheet }) => ({ ...sheet, data: packed.flatMap((rows) => deserialize(rows)) });
  require(library)(sheets.map(unpack)).toBuffer().then((file) => parentPort.postMessage(file));
`;

/** So the memory that workbooks take is that of one. */
const oneAtATime = pLimit(1);

/** Rows are packed a page at a time. Copying them all to the thread at once would itself be a long step. */
export function packRows(rows: Row[]): Buffer {
  return serialize(rows);
}

export function writeWorkbook(sheets: PackedSheet[]): Promise<Buffer> {
  const library = createRequire(import.meta.url).resolve("write-excel-file/node");
  return oneAtATime(async () => {
    const worker = new Worker(WRITER, { eval: true, execArgv: [], workerData: { library, sheets } });
    const [file] = (await once(worker, "message")) as [Uint8Array];
    return Buffer.from(file);
  });
}
