import { File, Paths } from "expo-file-system";
import { isAvailableAsync, shareAsync, type SharingOptions } from "expo-sharing";

import { getBytes } from "../api/client";
import { keptFile } from "../storage/files";
import { safeFileName } from "./file-names";

async function openShareSheet(file: File, options: SharingOptions): Promise<void> {
  if (!(await isAvailableAsync())) throw new Error("This device cannot share files.");
  await shareAsync(file.uri, options);
}

/** Fetches a CSV file and opens the share sheet on it. */
export async function shareCsv(path: string, fileName: string): Promise<void> {
  const bytes = await getBytes(path);
  const file = new File(Paths.cache, safeFileName(fileName));
  file.create({ overwrite: true });
  file.write(bytes);
  await openShareSheet(file, {
    mimeType: "text/csv",
    UTI: "public.comma-separated-values-text",
    dialogTitle: fileName,
  });
}

export function shareKeptPhoto(path: string): Promise<void> {
  return openShareSheet(keptFile(path), { mimeType: "image/jpeg", UTI: "public.jpeg" });
}
