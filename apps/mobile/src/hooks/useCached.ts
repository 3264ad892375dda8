import type { Instant, Page } from "@concrete/domain";
import { useCallback, useEffect, useMemo, useState } from "react";

import { get } from "../api/client";
import { errorMessage, withQuery } from "../api/http";
import { signedInAccount } from "../session/state";
import { useScreenFocus, useStoreInView } from "./useInView";
import { useWorkspace } from "./useSession";

export interface LoadStatus {
  /** When the server gave the data that is shown. */
  fetchedAt: Instant | undefined;
  /** Also true while older data is shown. */
  loading: boolean;
  /** Why the last load failed. Older data may still be there. */
  error: string | null;
  refresh: () => Promise<void>;
}

export interface Cached<T> extends LoadStatus {
  /** The same object for as long as the responses are equal. */
  data: T | undefined;
  /** Differs for each response. */
  requestId: number | undefined;
  /** There is no such thing, or not for this user, so trying again will not help. */
  denied: boolean;
}

/** What the body of a screen draws. It stays equal while a refresh only comes and goes. */
export type LoadResult<T> = Pick<Cached<T>, "data" | "error" | "refresh">;

export function toLoadResult<T>({ data, error, refresh }: Cached<T>): LoadResult<T> {
  return { data, error, refresh };
}

export interface Paged<T, P> extends Cached<P> {
  /** From every page so far; `data` is the first page. */
  items: T[];
  hasMore: boolean;
  loadingMore: boolean;
  loadMore: () => void;
}

/** Fetches a path ahead of its screen, unless that was done since the last thing that could outdate it. */
export function prefetch(path: string): void {
  const cache = signedInAccount()?.workspace.cache;
  if (!cache) return;
  const { entries, revision } = cache.store.getState();
  if (entries[path]?.revision !== revision) void cache.refresh(path);
}

/** A GET through the read cache. It refreshes on focus, on reconnection and after any write. */
export function useCached<T>(path: string | null): Cached<T> {
  const { cache } = useWorkspace();
  const entry = useStoreInView(cache.store, (state) => (path ? state.entries[path] : undefined));
  const { isInView, onReturn } = useScreenFocus();
  const revision = useStoreInView(cache.store, (state) => state.revision);
  const refresh = useCallback(async () => {
    if (path) await cache.refresh(path);
  }, [cache, path]);

  useEffect(() => (path ? cache.watch(path) : undefined), [cache, path]);
  useEffect(() => {
    if (isInView()) void refresh();
    return onReturn(() => void refresh());
  }, [refresh, revision, isInView, onReturn]);

  return {
    data: entry?.data as T | undefined,
    requestId: entry?.requestId,
    denied: entry?.denied ?? false,
    fetchedAt: entry?.fetchedAt,
    loading: entry?.loading ?? path !== null,
    error: entry?.error ?? null,
    refresh,
  };
}

interface LaterPages<T> {
  path: string;
  /** The first page that these follow on from. */
  first: Page<T>;
  pages: Page<T>[];
  error: string | null;
}

/** Fetches pages until there are `count` after the first, keeping those that follow the same first page. */
async function extend<T>(
  path: string,
  first: Page<T>,
  count: number,
  previous: LaterPages<T> | null,
): Promise<LaterPages<T>> {
  const pages = previous?.first === first ? [...previous.pages] : [];
  try {
    let cursor = (pages.at(-1) ?? first).nextCursor;
    while (cursor && pages.length < count) {
      const page: Page<T> = await get(withQuery(path, { cursor }));
      pages.push(page);
      cursor = page.nextCursor;
    }
    return { path, first, pages, error: null };
  } catch (error) {
    return { path, first, pages, error: errorMessage(error) };
  }
}

/** A list by pages. The first is cached; the later ones are fetched again whenever it is. */
export function usePaged<T extends { id: string }, P extends Page<T> = Page<T>>(
  path: string | null,
): Paged<T, P> {
  const cached = useCached<P>(path);
  const { data, requestId } = cached;
  // An equal first page says nothing of the later ones, so each fetch of it counts as a new one.
  const first = useMemo(() => data && { ...data, requestId }, [data, requestId]);
  const [wanted, setWanted] = useState({ path, count: 0 });
  const [fetched, setFetched] = useState<LaterPages<T> | null>(null);
  const later = fetched?.path === path ? fetched : null;
  const count = wanted.path === path ? wanted.count : 0;
  const fetchedCount = later?.pages.length ?? 0;
  const hasMore = Boolean((later?.pages.at(-1) ?? first)?.nextCursor);
  const isOutdated = later !== null && later.first !== first;
  const loadingMore = isOutdated || (hasMore && fetchedCount < count && !later?.error);

  useEffect(() => {
    if (!path || !first || !loadingMore) return undefined;
    let isCurrent = true;
    void extend(path, first, count, later).then((next) => isCurrent && setFetched(next));
    return () => {
      isCurrent = false;
    };
  }, [path, first, count, later, loadingMore]);

  const items = useMemo(() => {
    const all = data ? [data, ...(later?.pages ?? [])].flatMap((page) => page.items) : [];
    const seen = new Set<string>();
    return all.filter(({ id }) => !seen.has(id) && seen.add(id));
  }, [data, later]);

  const loadMore = useCallback(() => {
    if (!hasMore || loadingMore) return;
    setFetched((previous) => (previous?.error ? { ...previous, error: null } : previous));
    setWanted({ path, count: fetchedCount + 1 });
  }, [hasMore, loadingMore, path, fetchedCount]);

  return { ...cached, error: cached.error ?? later?.error ?? null, items, hasMore, loadingMore, loadMore };
}
