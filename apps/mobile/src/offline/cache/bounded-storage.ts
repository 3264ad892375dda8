/** Keeps what the cache has on the disk within bounds, by removing the oldest responses. */
import { compareText } from "@concrete/domain";

import type { CacheStorage, ResponseInfo, StoredResponse } from "./cache-storage";

export interface Bounds {
  entries: number;
  /** In characters of JSON. */
  size: number;
}

export interface BoundedStorage extends Omit<CacheStorage, "list"> {
  isFull(): boolean;
  /** The paths to remove so that the rest fit, oldest first. */
  excess(spared: ReadonlySet<string>): string[];
}

const DEFAULT_BOUNDS: Bounds = { entries: 300, size: 8_000_000 };

export function withBounds(storage: CacheStorage, bounds = DEFAULT_BOUNDS): BoundedStorage {
  const stored = new Map<string, ResponseInfo>();
  let listing: Promise<void> | undefined;

  const fits = (entries: number, size: number): boolean => entries <= bounds.entries && size <= bounds.size;
  const totalSize = (): number => [...stored.values()].reduce((sum, { size }) => sum + size, 0);

  async function list(): Promise<void> {
    for (const info of await storage.list()) stored.set(info.path, info);
  }

  return {
    get: (paths) => storage.get(paths),
    async put(response: StoredResponse) {
      const { path, json, fetchedAt } = response;
      await storage.put(response);
      // A launch has no need of the list, so it waits for the first write.
      await (listing ??= list());
      stored.set(path, { path, size: json.length, fetchedAt });
    },
    async remove(path) {
      await storage.remove(path);
      stored.delete(path);
    },
    async clear() {
      await storage.clear();
      stored.clear();
    },
    isFull: () => !fits(stored.size, totalSize()),
    excess(spared) {
      const paths: string[] = [];
      let size = totalSize();
      for (const info of [...stored.values()].sort((a, b) => compareText(a.fetchedAt, b.fetchedAt))) {
        if (fits(stored.size - paths.length, size)) break;
        if (spared.has(info.path)) continue;
        paths.push(info.path);
        size -= info.size;
      }
      return paths;
    },
  };
}
