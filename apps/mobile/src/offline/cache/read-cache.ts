/** The responses to GET requests, by path, in memory and on disk. It knows nothing of React or the device. */
import { type Instant, toInstant } from "@concrete/domain";
import { createStore, type StoreApi } from "zustand/vanilla";

import { untagged } from "../../api/client";
import { errorMessage, hasStatus } from "../../api/http";
import { type Bounds, withBounds } from "./bounded-storage";
import type { CacheStorage, StoredResponse } from "./cache-storage";
import { shareEqualValues } from "./structural-sharing";

export interface CacheEntry {
  data?: unknown;
  fetchedAt?: Instant;
  /** The cache's revision when it was requested. One read from the disk has none. */
  revision?: number;
  /** Differs for each response, even an equal one. */
  requestId?: number;
  loading: boolean;
  error: string | null;
  /** The server last said that there is no such thing, or not for this user. */
  denied?: boolean;
}

export interface CacheState {
  /** A path has none until the disk has been asked for it. */
  entries: Record<string, CacheEntry>;
  /** Goes up whenever what is on screen may be out of date. */
  revision: number;
}

export interface CacheDependencies {
  storage: CacheStorage;
  read(path: string): Promise<unknown>;
  /** The paths that must open with no signal, which are never evicted. */
  keptPaths(): Promise<string[]>;
  onError(error: unknown): void;
  bounds?: Bounds;
}

export interface ReadCache {
  store: StoreApi<CacheState>;
  /** Reads these paths from the disk, unless that has been done. Never rejects. */
  load(paths: readonly string[]): Promise<void>;
  /** Knows only the paths that have been loaded, which `refresh` and `edit` also do. */
  peek<T>(path: string): T | undefined;
  /** Never rejects: a failure is kept in the entry, beside the older response. */
  refresh(path: string): Promise<void>;
  /** Changes the cached copy, and outdates any response still on its way. Returning undefined leaves it alone. */
  edit<T>(path: string, change: (cached: T | undefined) => T | undefined): Promise<void>;
  drop(path: string): Promise<void>;
  /** Shields a path from eviction until the returned function is called. */
  watch(path: string): () => void;
  invalidate(): void;
  clear(): Promise<void>;
}

type Age = Pick<StoredResponse, "fetchedAt"> & Pick<CacheEntry, "revision">;

const IDLE: CacheEntry = { loading: false, error: null };

export function createReadCache(dependencies: CacheDependencies): ReadCache {
  const { onError } = dependencies;
  const storage = withBounds(dependencies.storage, dependencies.bounds);
  const store = createStore<CacheState>(() => ({ entries: {}, revision: 0 }));
  const entries = (): CacheState["entries"] => store.getState().entries;
  const pendingRequests = new Map<string, { requestId: number; revision: number; done: Promise<void> }>();
  /** The request that gave each path its data. A response to an earlier request is late, and is ignored. */
  const storedRequestIds = new Map<string, number>();
  const pendingWrites = new Map<string, Promise<void>>();
  const pendingLoads = new Map<string, Promise<void>>();
  const watched: string[] = [];
  let lastRequestId = 0;
  let clearedAt = 0;

  function patch(path: string, change: Partial<CacheEntry>): void {
    store.setState({ entries: { ...entries(), [path]: { ...IDLE, ...entries()[path], ...change } } });
  }

  function isLate(path: string, requestId: number): boolean {
    return requestId < Math.max(clearedAt, storedRequestIds.get(path) ?? 0);
  }

  /** A response that cannot be read counts as absent, so the next one replaces it. */
  function toEntry({ path, json, fetchedAt }: StoredResponse): [string, CacheEntry] {
    try {
      return [path, { ...IDLE, data: JSON.parse(json) as unknown, fetchedAt }];
    } catch (error) {
      onError(error);
      return [path, IDLE];
    }
  }

  async function readFromDisk(paths: string[]): Promise<void> {
    const requestId = ++lastRequestId;
    const stored = await storage.get(paths).catch((error: unknown) => (onError(error), []));
    if (requestId < clearedAt) return;
    const loaded = [...paths.map((path) => [path, IDLE] as const), ...stored.map(toEntry)];
    for (const path of paths) pendingLoads.delete(path);
    store.setState({ entries: { ...Object.fromEntries(loaded), ...entries() } });
  }

  async function load(paths: readonly string[]): Promise<void> {
    const unread = paths.filter((path) => !entries()[path] && !pendingLoads.has(path));
    const reading = unread.length > 0 && readFromDisk(unread);
    if (reading) for (const path of unread) pendingLoads.set(path, reading);
    await Promise.all(paths.flatMap((path) => pendingLoads.get(path) ?? []));
  }

  async function evict(): Promise<void> {
    const kept = await dependencies.keptPaths();
    const gone = storage.excess(new Set([...kept, ...watched, ...pendingRequests.keys()]));
    const left = { ...entries() };
    for (const path of gone) {
      storedRequestIds.delete(path);
      delete left[path];
    }
    store.setState({ entries: left });
    await Promise.all(gone.map((path) => storage.remove(path).catch(onError)));
  }

  async function writeEntry(path: string): Promise<void> {
    pendingWrites.delete(path);
    const { data, fetchedAt } = entries()[path] ?? IDLE;
    if (!fetchedAt) return;
    await storage.put({ path, json: JSON.stringify(data), fetchedAt }).catch(onError);
    if (storage.isFull()) await evict();
  }

  /** Changes that are made to a path in one go share one write to the disk. */
  function storeResponse(path: string, response: unknown, age: Age, requestId: number): Promise<void> {
    const data = shareEqualValues(entries()[path]?.data, response);
    storedRequestIds.set(path, requestId);
    patch(path, { data, ...age, requestId, error: null, denied: undefined });
    const written = pendingWrites.get(path) ?? Promise.resolve(path).then(writeEntry);
    pendingWrites.set(path, written);
    return written;
  }

  async function drop(path: string, requestId: number): Promise<void> {
    storedRequestIds.set(path, requestId);
    patch(path, { data: undefined, fetchedAt: undefined, revision: undefined });
    await storage.remove(path).catch(onError);
  }

  async function fetchEntry(path: string, requestId: number, revision: number): Promise<void> {
    let saved: Promise<void> | undefined;
    await load([path]);
    if (!isLate(path, requestId)) patch(path, { loading: true });
    try {
      const data = await dependencies.read(path);
      if (!isLate(path, requestId))
        saved = storeResponse(path, data, { fetchedAt: toInstant(Date.now()), revision }, requestId);
    } catch (error) {
      if (!isLate(path, requestId)) {
        const denied = hasStatus(error, 403, 404);
        if (denied) saved = drop(path, requestId);
        patch(path, { error: errorMessage(error), ...(denied && { denied }) });
      }
    }
    if (pendingRequests.get(path)?.requestId === requestId) {
      pendingRequests.delete(path);
      patch(path, { loading: false });
    }
    await saved;
  }

  return {
    store,
    peek: <T>(path: string) => entries()[path]?.data as T | undefined,
    load,
    refresh(path) {
      const { revision } = store.getState();
      const pending = pendingRequests.get(path);
      if (pending?.revision === revision && !isLate(path, pending.requestId)) return pending.done;
      const requestId = ++lastRequestId;
      const done = fetchEntry(path, requestId, revision);
      pendingRequests.set(path, { requestId, revision, done });
      return done;
    },
    async edit<T>(path: string, change: (cached: T | undefined) => T | undefined) {
      if (!entries()[path]) await load([path]);
      const entry = entries()[path];
      const data = untagged(change(entry?.data as T | undefined));
      if (data !== undefined)
        await storeResponse(
          path,
          data,
          { fetchedAt: entry?.fetchedAt ?? toInstant(Date.now()) },
          ++lastRequestId,
        );
    },
    drop: (path) => drop(path, ++lastRequestId),
    watch(path) {
      watched.push(path);
      return () => void watched.splice(watched.indexOf(path), 1);
    },
    invalidate: () => store.setState(({ revision }) => ({ revision: revision + 1 })),
    async clear() {
      clearedAt = ++lastRequestId;
      pendingRequests.clear();
      storedRequestIds.clear();
      pendingLoads.clear();
      store.setState(({ revision }) => ({ entries: {}, revision: revision + 1 }));
      await storage.clear().catch(onError);
    },
  };
}
