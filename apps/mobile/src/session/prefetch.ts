/** Fetches, while there is a signal, what must open with none. */
import type { Tagged } from "../api/client";
import { getSheetTags, jobPath, UNCLOSED_JOBS_PATH } from "../api/jobs";
import { TEAM_PATH } from "../api/team";
import type { ReadCache } from "../offline/cache/read-cache";
import { isEqualData } from "../offline/cache/structural-sharing";
import { prefetchJobs, prefetchViewPaths } from "./needed-paths";
import type { Account } from "./state";

const PREFETCH_INTERVAL_MS = 5 * 60_000;

/** By job id, the tag that its cached sheet was fetched under. Without these, each launch would fetch every sheet. */
export interface KeptSheetTags {
  tags: Record<string, string>;
  save(tags: Record<string, string>): Promise<void>;
}

/** Gives the function that brings it all up to date. A sheet is fetched only when its tag has changed. */
export function createPrefetcher(
  cache: ReadCache,
  canFetch: () => boolean,
  kept: KeptSheetTags,
): (account: Account) => Promise<void> {
  let cachedTags = kept.tags;
  let last = { at: 0, revision: -1 };

  const isRecent = (at: number): boolean => Date.now() - at < PREFETCH_INTERVAL_MS;
  const entryOf = (path: string): { error?: string | null; fetchedAt?: string } =>
    cache.store.getState().entries[path] ?? {};

  async function fetched(path: string): Promise<boolean> {
    if (!canFetch()) return false;
    await cache.refresh(path);
    return entryOf(path).error === null;
  }

  async function fetchSheets(account: Account): Promise<boolean[]> {
    const jobs = prefetchJobs(account);
    if (jobs.length === 0 || !canFetch()) return [jobs.length === 0];
    const tags = await getSheetTags(jobs.map(({ ref }) => ref)).catch(() => null);
    await cache.load(jobs.map(({ id }) => jobPath(id)));
    const outcomes = [];
    const current: Record<string, string> = {};
    for (const { id, ref } of jobs) {
      const path = jobPath(id);
      // The ETag ties the tag to one copy, in case the disk kept an older one.
      const tagOfCopy = (): string => `${tags?.[ref]} ${cache.peek<Tagged>(path)?.etag}`;
      const isUnchanged = tags?.[ref] && tagOfCopy() === cachedTags[id] && cache.peek(path);
      const isCurrent = Boolean(isUnchanged) || (await fetched(path));
      if (isCurrent) current[id] = tagOfCopy();
      outcomes.push(isCurrent);
    }
    if (tags && !isEqualData(cachedTags, current)) {
      cachedTags = current;
      await kept.save(current);
    }
    return outcomes;
  }

  return async (account) => {
    const { revision } = cache.store.getState();
    if (revision === last.revision && isRecent(last.at)) return;
    const views = prefetchViewPaths(account);
    await cache.load(views);
    const staleViews = views.filter((path) => !isRecent(Date.parse(entryOf(path).fetchedAt ?? "")));
    const lists = await Promise.all([UNCLOSED_JOBS_PATH, TEAM_PATH].map(fetched));
    const rest = await Promise.all([fetchSheets(account), ...staleViews.map(fetched)]);
    if ([...lists, ...rest.flat()].every(Boolean)) last = { at: Date.now(), revision };
  };
}
