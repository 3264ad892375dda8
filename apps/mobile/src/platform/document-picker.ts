import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

import type { PickedFile } from "../api/imports";

/**
 * Null if the user backs out. Any type may be picked, because mail and storage apps label a CSV file in many
 * ways, and the server judges by content. The picker copies the file, so it stays as it was previewed.
 */
export async function pickDocument(): Promise<PickedFile | null> {
  const [asset] = (await getDocumentAsync({ copyToCacheDirectory: true })).assets ?? [];
  return asset ? { name: asset.name, content: new File(asset.uri) } : null;
}
