/** The answers to GETs, by path, in memory and on disk. It knows nothing of React or the device. */
import { type Instant, toInstant } from "@concrete/domain";
import { createStore, type StoreApi } from "zustand/vanilla";

import { untagged } from "../../api/client";
import { errorMessage, hasStatus } from "../../api/http";
import { reuseEqualParts } from "./structural-sharing";

export interface StoredResponse {
  path: string;
  json: string;
  fetchedAt: Instant;
}

export interface CacheStorage {
  list(): Promise<StoredResponse[]>;
  put(answer: StoredResponse): Promise<void>;
  remove(path: string): Promise<void>;
  clear(): Promise<void>;
}

export interface CacheEntry {
  data?: unknown;
  fetchedAt?: Instant;
  /** The length of its JSON. */
  size?: number;
  /** The cache's revision when it was asked for. One read from the disk has none. */
  revision?: number;
  /** Differs for each answer, even an equal one. */
  ticket?: number;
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
  onFault(error: unknown): void;
  bounds?: { entries: number; size: number };
}

export interface ReadCache {
  store: StoreApi<CacheState>;
  load(): Promise<void>;
  peek<T>(path: string): T | undefined;
  /** Never rejects: a failure is kept in the entry, beside the older answer. */
  refresh(path: string): Promise<void>;
  /** Changes the copy held, and outdates any answer still on its way. Returning undefined leaves it alone. */
  edit<T>(path: string, change: (held: T | undefined) => T | undefined): Promise<void>;
  drop(path: string): Promise<void>;
  /** Shields a path from eviction until the returned function is called. */
  watch(path: string): () => void;
  invalidate(): void;
  clear(): Promise<void>;
}

type Age = Pick<StoredResponse, "fetchedAt"> & Pick<CacheEntry, "revision">;

const DEFAULT_BOUNDS = { entries: 300, size: 8_000_000 };
const IDLE: CacheEntry = { loading: false, error: null };

export function createReadCache(parts: CacheDependencies): ReadCache {
  const { storage, onFault, bounds = DEFAULT_BOUNDS } = parts;
  const store = createStore<CacheState>(() => ({ entries: {}, revision: 0 }));
  const entries = (): CacheState["entries"] => store.getState().entries;
  const flights = new Map<string, { ticket: number; revision: number; done: Promise<void> }>();
  /** The ticket of what each path holds. An answer with an earlier ticket is late, and is ignored. */
  const heldTickets = new Map<string, number>();
  const watched: string[] = [];
  let lastTicket = 0;
  let clearedAt = 0;

  function patch(path: string, change: Partial<CacheEntry>): void {
    store.setState({ entries: { ...entries(), [path]: { ...IDLE, ...entries()[path], ...change } } });
  }

  function isLate(path: string, ticket: number): boolean {
    return ticket < Math.max(clearedAt, heldTickets.get(path) ?? 0);
  }

  async function evict(): Promise<void> {
    const all = Object.entries(entries());
    let count = all.length;
    let size = all.reduce((sum, [, entry]) => sum + (entry.size ?? 0), 0);
    const fits = (): boolean => count <= bounds.entries && size <= bounds.size;
    if (fits()) return;
    const spared = new Set([...parts.keptPaths(), ...watched, ...flights.keys()]);
    const gone = new Set<string>();
    all.sort(([, a], [, b]) => (a.fetchedAt ?? "").localeCompare(b.fetchedAt ?? ""));
    for (const [path, entry] of all) {
      if (fits() || spared.has(path)) continue;
      gone.add(path);
      heldTickets.delete(path);
      count -= 1;
      size -= entry.size ?? 0;
    }
    store.setState({ entries: Object.fromEntries(all.filter(([path]) => !gone.has(path))) });
    await Promise.all([...gone].map((path) => storage.remove(path).catch(onFault)));
  }

  async function hold(path: string, answer: unknown, age: Age, ticket: number): Promise<void> {
    const json = JSON.stringify(answer);
    const data = reuseEqualParts(entries()[path]?.data, answer);
    heldTickets.set(path, ticket);
    patch(path, { data, ...age, ticket, size: json.length, error: null, denied: undefined });
    await storage.put({ path, json, fetchedAt: age.fetchedAt }).catch(onFault);
    await evict();
  }

  async function drop(path: string, ticket: number): Promise<void> {
    heldTickets.set(path, ticket);
    patch(path, { data: undefined, fetchedAt: undefined, revision: undefined, size: 0 });
    await storage.remove(path).catch(onFault);
  }

  async function fly(path: string, ticket: number, revision: number): Promise<void> {
    let saved: Promise<void> | undefined;
    try {
      const data = await parts.read(path);
      if (!isLate(path, ticket))
        saved = hold(path, data, { fetchedAt: toInstant(Date.now()), revision }, ticket);
    } catch (error) {
      if (!isLate(path, ticket)) {
        const denied = hasStatus(error, 403, 404);
        if (denied) saved = drop(path, ticket);
        patch(path, { error: errorMessage(error), ...(denied && { denied }) });
      }
    }
    if (flights.get(path)?.ticket === ticket) {
      flights.delete(path);
      patch(path, { loading: false });
    }
    await saved;
  }

  return {
    store,
    peek: <T>(path: string) => entries()[path]?.data as T | undefined,
    async load() {
      const stored = (await storage.list()).map(({ path, json, fetchedAt }): [string, CacheEntry] => [
        path,
        { ...IDLE, data: JSON.parse(json) as unknown, fetchedAt, size: json.length },
      ]);
      store.setState({ entries: { ...Object.fromEntries(stored), ...entries() } });
    },
    refresh(path) {
      const { revision } = store.getState();
      const flight = flights.get(path);
      if (flight?.revision === revision && !isLate(path, flight.ticket)) return flight.done;
      const ticket = ++lastTicket;
      const done = Promise.resolve().then(() => fly(path, ticket, revision));
      flights.set(path, { ticket, revision, done });
      patch(path, { loading: true });
      return done;
    },
    async edit<T>(path: string, change: (held: T | undefined) => T | undefined) {
      const entry = entries()[path];
      const data = untagged(change(entry?.data as T | undefined));
      if (data !== undefined)
        await hold(path, data, { fetchedAt: entry?.fetchedAt ?? toInstant(Date.now()) }, ++lastTicket);
    },
    drop: (path) => drop(path, ++lastTicket),
    watch(path) {
      watched.push(path);
      return () => void watched.splice(watched.indexOf(path), 1);
    },
    invalidate: () => store.setState(({ revision }) => ({ revision: revision + 1 })),
    async clear() {
      clearedAt = ++lastTicket;
      flights.clear();
      heldTickets.clear();
      store.setState(({ revision }) => ({ entries: {}, revision: revision + 1 }));
      await storage.clear().catch(onFault);
    },
  };
}
