import type { ReportJob, ReportJobsPage } from "@concrete/domain";
import { useEffect, useState } from "react";

import { jobPath } from "../../api/jobs";
import { reportJobsPath } from "../../api/reports";
import { useCachedData } from "../../hooks/useCached";
import { type Paged, usePaged } from "../../hooks/usePaged";
import type { ScreenProps } from "../../navigation/routes";

const PAGE_SIZE = 50;

export interface ReviewQueue {
  list: Paged<ReportJob, ReportJobsPage>;
  /** No refresh ever changes it: only `moveOn` does. */
  jobId: string | undefined;
  /** The unreviewed jobs that come after it. */
  laterCount: number;
  skippedCount: number;
  moveOn: (how: "reviewed" | "skipped") => void;
  returnToSkipped: () => void;
}

/** Steps through the unreviewed jobs in the server's order, which puts concerns first. */
export function useReviewQueue({ scope, firstJobId }: ScreenProps<"Review">): ReviewQueue {
  const list = usePaged<ReportJob, ReportJobsPage>(
    reportJobsPath({ ...scope, qa: "unreviewed", limit: PAGE_SIZE }),
  );
  const [jobId, setJobId] = useState(firstJobId);
  // The list lags behind each decision, so what has been dealt with is remembered here.
  const [left, setLeft] = useState<Record<string, "reviewed" | "skipped">>({});
  const later = list.items.filter(({ id }) => id !== jobId && !left[id]);
  const nextId = later[0]?.id;
  if (!jobId && nextId) setJobId(nextId);

  // The next sheet is fetched while this one is read.
  useCachedData(nextId ? jobPath(nextId) : null);
  const { loadMore, error } = list;
  useEffect(() => {
    if (!nextId && !error) loadMore();
  }, [nextId, error, loadMore]);

  return {
    list,
    jobId,
    laterCount: Math.max(0, (list.data?.sum.count ?? 0) - list.items.length) + later.length,
    skippedCount: list.items.filter(({ id }) => left[id] === "skipped").length,
    moveOn(how) {
      if (!jobId) return;
      setLeft((held) => ({ ...held, [jobId]: how }));
      // A slow reply may come after the reviewer has skipped on.
      setJobId((current) => (current === jobId ? undefined : current));
    },
    returnToSkipped: () =>
      setLeft((held) => Object.fromEntries(Object.entries(held).filter(([, how]) => how === "reviewed"))),
  };
}
