import {
  isClosed,
  type Job,
  jobSearchText,
  type JobSheet,
  NO_OWN_DAYS,
  searchMatcher,
} from "@concrete/domain";
import { useCallback, useMemo } from "react";

import { isNewPhoto } from "../api/changes";
import { closedJobsPath, jobPath, UNCLOSED_JOBS_PATH, type UnclosedJobs } from "../api/jobs";
import {
  overlayTaskAssignees,
  overlayJobs,
  overlaySheet,
  type ShownJob,
  type ShownSheet,
} from "../offline/outbox/overlay";
import { type Cached, type LoadStatus, useCached } from "./useCached";
import { usePaged } from "./usePaged";
import { useUnsentItems } from "./useConnection";
import { useStoreInView } from "./useInView";
import { useSession, useWorkspace } from "./useSession";

export type { Shown, ShownJob, ShownPhoto, ShownSheet, SyncMark } from "../offline/outbox/overlay";

export interface JobList extends LoadStatus {
  /** Every unclosed job and the closed ones fetched so far; undefined until there is something to show. */
  data: ShownJob[] | undefined;
  hasMore: boolean;
  loadingMore: boolean;
  loadMore: () => void;
}

/** Kept for as long as the cache keeps a job's object, so that each new search only compares. */
const searchTexts = new WeakMap<Job, string>();

function searchTextOf(job: Job): string {
  const text = searchTexts.get(job) ?? jobSearchText(job.ref, job);
  searchTexts.set(job, text);
  return text;
}

/** Drafts, scheduled jobs and jobs in progress as the server has them, with the Outbox laid over. */
export function useUnclosedJobs(): Cached<ShownJob[]> {
  const { user } = useSession();
  const items = useUnsentItems();
  const unclosed = useCached<UnclosedJobs>(UNCLOSED_JOBS_PATH);
  const data = useMemo(
    () => unclosed.data && overlayJobs(unclosed.data.items, items, user.id),
    [unclosed.data, items, user.id],
  );
  return { ...unclosed, data };
}

/** Unclosed jobs are searched on the device. Closed ones are searched by the server, or in the cached page offline. */
export function useJobList(query = ""): JobList {
  const { user } = useSession();
  const search = query.trim();
  const items = useUnsentItems();
  const unclosed = useCached<UnclosedJobs>(UNCLOSED_JOBS_PATH);
  const recent = usePaged<Job>(closedJobsPath());
  const found = usePaged<Job>(search ? closedJobsPath(search) : null);
  const closed = found.data ? found : recent;

  const data = useMemo(() => {
    const jobs = overlayJobs([...(unclosed.data?.items ?? []), ...closed.items], items, user.id);
    if (!unclosed.data && jobs.length === 0) return undefined;
    const isFound = searchMatcher(search);
    return search ? jobs.filter((job) => isFound(searchTextOf(job))) : jobs;
  }, [unclosed.data, closed.items, items, user.id, search]);

  const { refresh: refreshUnclosed } = unclosed;
  const { refresh: refreshClosed } = search ? found : recent;
  const refresh = useCallback(async () => {
    await Promise.all([refreshUnclosed(), refreshClosed()]);
  }, [refreshUnclosed, refreshClosed]);

  return {
    data,
    fetchedAt: unclosed.fetchedAt,
    loading: unclosed.loading || recent.loading || found.loading,
    error: unclosed.error ?? found.error ?? recent.error,
    refresh,
    hasMore: closed.hasMore,
    loadingMore: closed.loadingMore,
    loadMore: closed.loadMore,
  };
}

/** Tells whether an unclosed job has a task that this user has still to do, sent or not. */
export function useIsMine(): (job: Job) => boolean {
  const userId = useSession().user.id;
  const { cache } = useWorkspace();
  const items = useUnsentItems();
  return useCallback(
    (job) =>
      !isClosed(job.status) &&
      overlayTaskAssignees(job, cache.peek(jobPath(job.id)), items, userId).includes(userId),
    [cache, items, userId],
  );
}

/** A job with all its items, with the Outbox laid over it. */
export function useJobSheet(jobId: string | null | undefined): Cached<ShownSheet> {
  const { user } = useSession();
  const { outbox } = useWorkspace();
  const allItems = useUnsentItems();
  const items = useMemo(() => allItems.filter(({ change }) => change.jobId === jobId), [allItems, jobId]);
  const isUnsentJob = items.some(({ change }) => change.entity === "job" && change.op === "create");
  const served = useCached<JobSheet>(jobId && !isUnsentJob ? jobPath(jobId) : null);
  const sending = useStoreInView(outbox.store, (state) =>
    items.some(({ id }) => id === state.sending?.id) ? state.sending : null,
  );

  const data = useMemo(() => {
    // A sheet that an earlier release cached has no days of its own.
    const sheet = overlaySheet(served.data && { ...NO_OWN_DAYS, ...served.data }, items, user.id);
    const change = items.find(({ id }) => id === sending?.id)?.change;
    if (!sheet || !change || !isNewPhoto(change)) return sheet;
    const uploading = { uploadState: "uploading", progress: sending?.progress } as const;
    const photos = sheet.photos.map((photo) => (photo.id === change.id ? { ...photo, ...uploading } : photo));
    return { ...sheet, photos };
  }, [served.data, items, user.id, sending]);

  return { ...served, data };
}
