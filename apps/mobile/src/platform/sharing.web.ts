import { download } from "../api/client";
import type { DownloadOptions } from "../api/download";
import { keptBlob } from "./storage/files.web";
import { safeFileName } from "./file-names";
import type { FileType } from "./file-types";

const DOWNLOAD_START_MS = 60_000;

function saveAs(blob: Blob, fileName: string): void {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(blob);
  link.download = safeFileName(fileName);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
}

export async function shareDownload(
  path: string,
  fileName: string,
  { mimeType }: FileType,
  options?: DownloadOptions,
): Promise<void> {
  const chunks: BlobPart[] = [];
  await download(path, (chunk) => chunks.push(chunk), options);
  saveAs(new Blob(chunks, { type: mimeType }), fileName);
}

export async function shareKeptPhoto(path: string): Promise<void> {
  saveAs(await keptBlob(path), path.slice(path.lastIndexOf("/") + 1));
}
