import { File, Paths } from "expo-file-system";
import { isAvailableAsync, shareAsync, type SharingOptions } from "expo-sharing";

import { download } from "../api/client";
import type { DownloadOptions } from "../api/download";
import { keptFile } from "./storage/files";
import { safeFileName } from "./file-names";
import { type FileType, JPEG } from "./file-types";

async function openShareSheet(file: File, options: SharingOptions): Promise<void> {
  if (!(await isAvailableAsync())) throw new Error("This device cannot share files.");
  await shareAsync(file.uri, options);
}

/** Downloads a file and opens the share sheet on it. Nothing is left of one that failed or was cancelled. */
export async function shareDownload(
  path: string,
  fileName: string,
  type: FileType,
  options?: DownloadOptions,
): Promise<void> {
  const file = new File(Paths.cache, safeFileName(fileName));
  file.create({ overwrite: true });
  try {
    await download(path, (chunk) => file.write(chunk, { append: true }), options);
  } catch (error) {
    file.delete();
    throw error;
  }
  await openShareSheet(file, { ...type, dialogTitle: fileName });
}

export function shareKeptPhoto(path: string): Promise<void> {
  return openShareSheet(keptFile(path), JPEG);
}
