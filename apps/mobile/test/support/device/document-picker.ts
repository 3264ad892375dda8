/** The native side of expo-document-picker, after DocumentPickerModule.swift and DocumentPickerModule.kt. */
import { disk } from "./file-system";
import { isAndroid, nativeModule } from "./native-module";

/** What the user picks next: a document, null to back out, or the error with which it cannot be read. */
export const documents = { next: null as { name: string; bytes: Uint8Array } | Error | null };

async function getDocumentAsync({
  copyToCacheDirectory,
}: {
  copyToCacheDirectory: boolean;
}): Promise<object> {
  const picked = documents.next;
  if (picked instanceof Error) throw picked;
  if (!picked) return { canceled: true, assets: null };
  const { name, bytes } = picked;
  // The original belongs to another app, so it is not on this one's disk.
  const original = isAndroid ? "content://downloads/42" : "file:///provider/42";
  const copy = `file:///cache/DocumentPicker/${disk.size}.${name.split(".").pop() ?? ""}`;
  if (copyToCacheDirectory) disk.set(copy, bytes);
  return {
    canceled: false,
    assets: [{ uri: copyToCacheDirectory ? copy : original, name, size: bytes.length }],
  };
}

export const documentPickerModule = nativeModule({ getDocumentAsync });
