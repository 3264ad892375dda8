import type { Instant } from "@concrete/domain";
import { useCallback, useEffect } from "react";
import { useShallow } from "zustand/react/shallow";

import type { CacheEntry } from "../offline/cache/read-cache";
import { signedInAccount } from "../session/state";
import { useScreenFocus, useStoreInView } from "./useInView";
import { useWorkspace } from "./useSession";

/** What the body of a screen draws. It stays equal while a refresh only comes and goes. */
export interface LoadResult<T> {
  /** The same object for as long as the responses are equal. */
  data: T | undefined;
  /** Why the last load failed. Older data may still be there. */
  error: string | null;
  /** The disk has not yet said whether it has a copy. */
  readingDisk: boolean;
  refresh: () => Promise<void>;
}

export interface LoadStatus extends Pick<LoadResult<unknown>, "error" | "refresh"> {
  /** When the server gave the data that is shown. */
  fetchedAt: Instant | undefined;
  /** Also true while older data is shown. */
  loading: boolean;
}

export interface Cached<T> extends LoadResult<T>, LoadStatus {
  /** Differs for each response. */
  requestId: number | undefined;
  /** There is no such thing, or not for this user, so trying again will not help. */
  denied: boolean;
}

export function toLoadResult<T>({ data, error, readingDisk, refresh }: Cached<T>): LoadResult<T> {
  return { data, error, readingDisk, refresh };
}

/** Fetches a path ahead of its screen, unless that was done since the last thing that could outdate it. */
export function prefetch(path: string): void {
  const cache = signedInAccount()?.workspace.cache;
  if (!cache) return;
  const { entries, revision } = cache.store.getState();
  if (entries[path]?.revision !== revision) void cache.refresh(path);
}

/** The device's copy of a response, if it has one. It asks the server for nothing. */
export function useCachedCopy<T>(path: string): T | undefined {
  const { cache } = useWorkspace();
  useEffect(() => void cache.load([path]), [cache, path]);
  return useStoreInView(cache.store, () => cache.peek<T>(path));
}

/** Keeps a path fresh while its screen is in view, and follows the chosen fields of its entry. */
function useEntry<Fields extends object>(
  path: string | null,
  select: (entry: CacheEntry | undefined) => Fields,
): Fields & Pick<LoadResult<unknown>, "refresh"> {
  const { cache } = useWorkspace();
  const { isInView, onReturn } = useScreenFocus();
  const { revision, ...fields } = useStoreInView(
    cache.store,
    useShallow((state) => ({ ...select(path ? state.entries[path] : undefined), revision: state.revision })),
  );
  const refresh = useCallback(async () => {
    if (path) await cache.refresh(path);
  }, [cache, path]);

  useEffect(() => (path ? cache.watch(path) : undefined), [cache, path]);
  useEffect(() => {
    if (isInView()) void refresh();
    return onReturn(() => void refresh());
  }, [refresh, revision, isInView, onReturn]);

  return { ...(fields as Fields), refresh };
}

function resultOf<T>(path: string | null, entry: CacheEntry | undefined): Omit<LoadResult<T>, "refresh"> {
  return {
    data: entry?.data as T | undefined,
    error: entry?.error ?? null,
    readingDisk: path !== null && !entry,
  };
}

/** A GET through the read cache. It refreshes on focus, on reconnection and after any write. */
export function useCachedData<T>(path: string | null): LoadResult<T> {
  return useEntry(path, (entry) => resultOf<T>(path, entry));
}

/** The same, for a view that shows how the load is going. It is redrawn as each refresh starts and ends. */
export function useCached<T>(path: string | null): Cached<T> {
  return useEntry(path, (entry) => ({
    ...resultOf<T>(path, entry),
    requestId: entry?.requestId,
    denied: entry?.denied ?? false,
    fetchedAt: entry?.fetchedAt,
    loading: path !== null && (entry?.loading === true || !(entry?.fetchedAt ?? entry?.error)),
  }));
}
