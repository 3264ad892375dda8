import { getBytes } from "../api/client";
import { keptBlob } from "../storage/files.web";
import { safeFileName } from "./file-names";

const DOWNLOAD_START_MS = 60_000;

function download(blob: Blob, fileName: string): void {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(blob);
  link.download = safeFileName(fileName);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
}

export async function shareCsv(path: string, fileName: string): Promise<void> {
  download(new Blob([await getBytes(path)], { type: "text/csv" }), fileName);
}

export async function shareKeptPhoto(path: string): Promise<void> {
  download(await keptBlob(path), path.slice(path.lastIndexOf("/") + 1));
}
