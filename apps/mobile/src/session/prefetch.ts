/** What must open with no signal, and the fetching of it while there is one. */
import { addDays, type Day, dayOf, endOfDay, type Job, mondayOf, presetRange } from "@concrete/domain";

import type { Tagged } from "../api/client";
import { getSheetTags, jobPath, UNCLOSED_JOBS_PATH, type UnclosedJobs, SUGGESTIONS_PATH } from "../api/jobs";
import { reportPath } from "../api/reports";
import { ATTENTION_PATH, FIRST_DRAFTS_PATH, forecastPath, siteDayPath, weekPath } from "../api/schedule";
import { TEAM_PATH } from "../api/team";
import type { ReadCache } from "../offline/cache/read-cache";
import { isEqualData } from "../offline/cache/structural-sharing";
import type { Account } from "./state";

const MAX_OWN_SHEETS = 60;
const MAX_PLANNED_SHEETS = 150;
const PREFETCH_INTERVAL_MS = 5 * 60_000;

function soonestFirst(cache: ReadCache, isWanted: (job: Job) => boolean): Job[] {
  const jobs = cache.peek<UnclosedJobs>(UNCLOSED_JOBS_PATH)?.items ?? [];
  return jobs.filter(isWanted).sort((a, b) => (a.startAt ?? "").localeCompare(b.startAt ?? ""));
}

function todayOf({ company }: Account): Day {
  return dayOf(Date.now(), company.timeZone);
}

function endOfNextWeek(account: Account): Day {
  return addDays(mondayOf(todayOf(account)), 13);
}

/** The scheduled and in-progress jobs that this user is on, soonest first. */
export function ownJobIds(cache: ReadCache, userId: string): string[] {
  return soonestFirst(cache, (job) => job.status !== "draft" && job.assigneeIds.includes(userId))
    .slice(0, MAX_OWN_SHEETS)
    .map(({ id }) => id);
}

/** A manager also needs every job that has started by the end of next week. Past the limit, drafts go, then the oldest. */
function prefetchJobIds(account: Account): string[] {
  const { user, company, workspace } = account;
  const own = ownJobIds(workspace.cache, user.id);
  if (user.role !== "manager") return own;
  const end = endOfDay(endOfNextWeek(account), company.timeZone);
  const planned = soonestFirst(workspace.cache, ({ startAt }) => startAt !== null && startAt < end);
  planned.sort((a, b) => Number(b.status === "draft") - Number(a.status === "draft"));
  return [...new Set([...own, ...planned.slice(-MAX_PLANNED_SHEETS).map(({ id }) => id)])];
}

/** What Schedule and Reports open on. */
function tabPaths(account: Account): string[] {
  if (account.user.role !== "manager") return [];
  const today = todayOf(account);
  const weeks = [0, 7].map((days) => weekPath(addDays(mondayOf(today), days)));
  const { from, to } = presetRange("this_month", today, account.company.financialYearStartMonth);
  return [
    ATTENTION_PATH,
    siteDayPath(today),
    forecastPath(),
    ...weeks,
    FIRST_DRAFTS_PATH,
    reportPath({ from, to }),
    SUGGESTIONS_PATH,
  ];
}

export function prefetchPaths(account: Account): string[] {
  return [...prefetchJobIds(account).map(jobPath), ...tabPaths(account)];
}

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
    const jobIds = prefetchJobIds(account);
    if (jobIds.length === 0 || !canFetch()) return [jobIds.length === 0];
    const tags = await getSheetTags(endOfNextWeek(account)).catch(() => null);
    // The ETag ties the tag to one copy, in case the disk kept an older one.
    const tagOf = (id: string): string => `${tags?.[id]} ${cache.peek<Tagged>(jobPath(id))?.etag}`;
    const outcomes = [];
    const current: Record<string, string> = {};
    for (const id of jobIds) {
      const isUnchanged = tags?.[id] && tagOf(id) === cachedTags[id] && cache.peek(jobPath(id));
      const isCurrent = Boolean(isUnchanged) || (await fetched(jobPath(id)));
      if (isCurrent) current[id] = tagOf(id);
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
    const staleTabs = tabPaths(account).filter(
      (path) => !isRecent(Date.parse(entryOf(path).fetchedAt ?? "")),
    );
    const lists = await Promise.all([UNCLOSED_JOBS_PATH, TEAM_PATH].map(fetched));
    const rest = await Promise.all([fetchSheets(account), ...staleTabs.map(fetched)]);
    if ([...lists, ...rest.flat()].every(Boolean)) last = { at: Date.now(), revision };
  };
}
