/** Files in the app's documents folder, which the system never clears. Paths are relative to it. */
import { File, Paths } from "expo-file-system";

export function keptFile(path: string): File {
  return new File(Paths.document, path);
}

export async function keepFile(sourceUri: string, path: string): Promise<void> {
  const kept = keptFile(path);
  kept.parentDirectory.create({ intermediates: true, idempotent: true });
  await new File(sourceUri).copy(kept, { overwrite: true });
}

export async function removeKeptFile(path: string): Promise<void> {
  const kept = keptFile(path);
  if (kept.exists) kept.delete();
}
