/**
 * Reads a file in a process of its own. A small workbook can unpack into gigabytes, and a large one takes
 * seconds; this way neither can stop the server or hold up its other requests.
 */
import { fork } from "node:child_process";
import { LIMITS, showCount } from "@concrete/domain";
import pLimit from "p-limit";
import { refuseField } from "../../common/errors.js";
import type { FileFault, ReadRequest, ReadResponse, Sheet } from "./reader/sheet.js";

/** The same path leads there from the source, from the build and from the packaged command. */
const READER = new URL("../../../dist/modules/import/reader/main.js", import.meta.url);
const HEAP_MB = 256;
const TIMEOUT_MS = 60_000;
const MB = 2 ** 20;

const READ_LIMITS: ReadRequest["limits"] = {
  unzippedBytes: LIMITS.importUnzippedBytes,
  // Titles and totals are rows too. The jobs are counted exactly once they are told apart.
  rows: LIMITS.importRows * 1.1,
  columns: LIMITS.importColumns,
  characters: 2 * LIMITS.importBytes,
};

const WANTED = "Choose a CSV file or an Excel workbook (.xlsx).";
const MESSAGES: Record<FileFault, string> = {
  picture: `That is a picture, and jobs cannot be read from one. ${WANTED}`,
  pdf: `That is a PDF, and jobs cannot be read from one. Ask for the spreadsheet. ${WANTED}`,
  otherKind: `That kind of file cannot be read. ${WANTED} Save an older .xls, or one with a password, as a plain .xlsx first.`,
  damaged: `That file is damaged, or is not a spreadsheet. ${WANTED}`,
  openQuote: `A quotation mark (") in that file is out of place, so its cells cannot be told apart. Open it in a spreadsheet, check it, and save it again.`,
  tooLarge: `That file is too large. One import takes up to ${showCount(LIMITS.importRows, "row")}, ${LIMITS.importColumns} columns and ${LIMITS.importBytes / MB} MB (${LIMITS.importUnzippedBytes / MB} MB unzipped). Split it, and import each part.`,
};

export function refuseFile(fault: FileFault): never {
  return refuseField(fault === "tooLarge" ? 413 : 400, "file", MESSAGES[fault]);
}

function runReader(request: ReadRequest): Promise<ReadResponse> {
  return new Promise((resolve, reject) => {
    const reader = fork(READER, {
      execArgv: [`--max-old-space-size=${HEAP_MB}`],
      env: {},
      serialization: "advanced",
      stdio: "ignore",
      timeout: TIMEOUT_MS,
    });
    reader.once("message", (response) => resolve(response as ReadResponse));
    reader.on("error", reject);
    // Only running out of memory or time ends it with a signal.
    reader.once("close", (code, signal) =>
      signal ? resolve({ fault: "tooLarge" }) : reject(new Error(`The file reader ended with code ${code}.`)),
    );
    reader.send(request);
  });
}

const oneAtATime = pLimit(1);

export async function readSheets(bytes: Uint8Array): Promise<Sheet[]> {
  if (bytes.length === 0) return [];
  const response = await oneAtATime(runReader, { bytes, limits: READ_LIMITS });
  return "fault" in response ? refuseFile(response.fault) : response.sheets;
}
