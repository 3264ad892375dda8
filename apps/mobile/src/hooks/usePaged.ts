import type { Page } from "@concrete/domain";
import { useCallback, useEffect, useMemo, useState } from "react";

import { get } from "../api/client";
import { errorMessage, withQuery } from "../api/http";
import { type Cached, useCached } from "./useCached";

export interface Paged<T, P> extends Cached<P> {
  /** From every page so far; `data` is the first page. */
  items: T[];
  hasMore: boolean;
  loadingMore: boolean;
  loadMore: () => void;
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
