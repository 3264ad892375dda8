/** The responses to GET requests, by path, in memory and on disk. It knows nothing of React or the device. */
import { type Instant, toInstant } from "@concrete/domain";
import { createStore, type StoreApi } from "zustand/vanilla";

import { untagged } from "../../api/client";
import { errorMessage, hasStatus } from "../../api/http";
import { shareEqualValues } from "./structural-sharing";

export interface StoredResponse {
  path: string;
  json: string;
  fetchedAt: Instant;
}

export interface CacheStorage {
  list(): Promise<StoredResponse[]>;
  put(response: StoredResponse): Promise<void>;
  remove(path: string): Promise<void>;
  clear(): Promise<void>;
}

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
  entries: Record<string, CacheEntry>;
  /** Goes up whenever what is on screen may be out of date. */
  revision: number;
}

export interface CacheDependencies {
  storage: CacheStorage;
  read(path: string): Promise<unknown>;
  /** The paths that must open with no signal, which are never evicted. */
  keptPaths(): string[];
  onError(error: unknown): void;
  bounds?: { entries: number; size: number };
}

export interface ReadCache {
  store: StoreApi<CacheState>;
  load(): Promise<void>;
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

const DEFAULT_BOUNDS = { entries: 300, size: 8_000_000 };
const IDLE: CacheEntry = { loading: false, error: null };

export function createReadCache(dependencies: CacheDependencies): ReadCache {
  const { storage, onError, bounds = DEFAULT_BOUNDS } = dependencies;
  const store = createStore<CacheState>(() => ({ entries: {}, revision: 0 }));
  const entries = (): CacheState["entries"] => store.getState().entries;
  const pendingRequests = new Map<string, { requestId: number; revision: number; done: Promise<void> }>();
  /** The request that gave each path its data. A response to an earlier request is late, and is ignored. */
  const storedRequestIds = new Map<string, number>();
  const pendingWrites = new Map<string, Promise<void>>();
  /** The length of each path's JSON on disk. */
  const sizes = new Map<string, number>();
  const watched: string[] = [];
  let lastRequestId = 0;
  let clearedAt = 0;

  function patch(path: string, change: Partial<CacheEntry>): void {
    store.setState({ entries: { ...entries(), [path]: { ...IDLE, ...entries()[path], ...change } } });
  }

  function isLate(path: string, requestId: number): boolean {
    return requestId < Math.max(clearedAt, storedRequestIds.get(path) ?? 0);
  }

  async function evict(): Promise<void> {
    const all = Object.entries(entries());
    let count = all.length;
    let size = all.reduce((sum, [path]) => sum + (sizes.get(path) ?? 0), 0);
    const fits = (): boolean => count <= bounds.entries && size <= bounds.size;
    if (fits()) return;
    const spared = new Set([...dependencies.keptPaths(), ...watched, ...pendingRequests.keys()]);
    const gone = new Set<string>();
    all.sort(([, a], [, b]) => (a.fetchedAt ?? "").localeCompare(b.fetchedAt ?? ""));
    for (const [path] of all) {
      if (fits() || spared.has(path)) continue;
      gone.add(path);
      storedRequestIds.delete(path);
      count -= 1;
      size -= sizes.get(path) ?? 0;
      sizes.delete(path);
    }
    store.setState({ entries: Object.fromEntries(all.filter(([path]) => !gone.has(path))) });
    await Promise.all([...gone].map((path) => storage.remove(path).catch(onError)));
  }

  async function writeEntry(path: string): Promise<void> {
    pendingWrites.delete(path);
    const { data, fetchedAt } = entries()[path] ?? IDLE;
    if (!fetchedAt) return;
    const json = JSON.stringify(data);
    sizes.set(path, json.length);
    await storage.put({ path, json, fetchedAt }).catch(onError);
    await evict();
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
    sizes.delete(path);
    await storage.remove(path).catch(onError);
  }

  async function fetchEntry(path: string, requestId: number, revision: number): Promise<void> {
    let saved: Promise<void> | undefined;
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
    async load() {
      const stored = (await storage.list()).map(({ path, json, fetchedAt }): [string, CacheEntry] => {
        sizes.set(path, json.length);
        return [path, { ...IDLE, data: JSON.parse(json) as unknown, fetchedAt }];
      });
      store.setState({ entries: { ...Object.fromEntries(stored), ...entries() } });
    },
    refresh(path) {
      const { revision } = store.getState();
      const pending = pendingRequests.get(path);
      if (pending?.revision === revision && !isLate(path, pending.requestId)) return pending.done;
      const requestId = ++lastRequestId;
      const done = Promise.resolve().then(() => fetchEntry(path, requestId, revision));
      pendingRequests.set(path, { requestId, revision, done });
      patch(path, { loading: true });
      return done;
    },
    async edit<T>(path: string, change: (cached: T | undefined) => T | undefined) {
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
      sizes.clear();
      store.setState(({ revision }) => ({ entries: {}, revision: revision + 1 }));
      await storage.clear().catch(onError);
    },
  };
}
