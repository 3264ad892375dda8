/** Files as Blobs in IndexedDB, because a `blob:` address dies with its page. */
import { browserDatabase, FLUSHED } from "./browser-database";

export async function keepFile(sourceUri: string, path: string): Promise<void> {
  // Asks the browser not to clear the site's data when space runs low. Plain HTTP has no such API.
  if (window.isSecureContext) void navigator.storage.persist();
  const blob = await (await fetch(sourceUri)).blob();
  const { store, done } = (await browserDatabase()).transaction("files", "readwrite", FLUSHED);
  await Promise.all([store.put(blob, path), done]);
}

export async function keptBlob(path: string): Promise<Blob> {
  const blob = await (await browserDatabase()).get("files", path);
  if (!blob) throw new Error("This photo is no longer in the browser's storage.");
  return blob;
}

export async function removeKeptFile(path: string): Promise<void> {
  await (await browserDatabase()).delete("files", path);
}
