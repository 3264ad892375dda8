import { getDocumentAsync } from "expo-document-picker";

import type { PickedFile } from "../api/imports";

export async function pickDocument(): Promise<PickedFile | null> {
  const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (!asset?.file) return null;
  // A copy, because a browser stops sending a file once it has been saved again.
  return { name: asset.name, content: new Blob([await asset.file.arrayBuffer()]) };
}
