/** The program that `readSheets` starts for each file. */
import iconv from "iconv-lite";
import { chardet } from "jschardet";
import { type ReadRequest, type ReadResponse, RowCollector, type Sheet, UnreadableFile } from "./sheet.js";

/** Among every known encoding, one accent in a short file is often taken for Greek or Hebrew. */
const ENCODINGS = ["utf-8", "utf-8-sig", "utf-16", "utf-16-le", "utf-16-be", "cp1252"];
const WORKBOOK = /spreadsheetml|application\/zip/;

async function read({ bytes, limits }: ReadRequest): Promise<Sheet[]> {
  const collector = new RowCollector(limits);
  const found = chardet.detect(bytes, { includeEncodings: ENCODINGS, maxBytes: bytes.length });
  const kind = found.mimeType ?? "";
  if (WORKBOOK.test(kind)) {
    const { readWorkbook } = await import("./workbook.js");
    return readWorkbook({ bytes, limits }, collector);
  }
  if (kind.startsWith("image/")) throw new UnreadableFile("picture");
  if (kind === "application/pdf") throw new UnreadableFile("pdf");
  if (!found.encoding || kind !== "text/plain") throw new UnreadableFile("otherKind");
  const { readCsv } = await import("./csv.js");
  return [readCsv(iconv.decode(bytes, found.encoding.replace(/-sig$/i, "")), collector)];
}

async function respond(request: ReadRequest): Promise<ReadResponse> {
  try {
    return { sheets: await read(request) };
  } catch (error) {
    return { fault: error instanceof UnreadableFile ? error.fault : "damaged" };
  }
}

process.once("message", (request: ReadRequest) => {
  void respond(request).then((response) => process.send?.(response, () => process.exit()));
});
