import type { Alert, AlertPage, Page } from "@concrete/domain";
import { useCallback } from "react";

import { ALERTS_PATH, postAlertRead } from "../api/alerts";
import { getWhole } from "../api/client";
import { type Paged, usePaged } from "./useCached";
import { useWorkspace } from "./useSession";

export interface Alerts extends Paged<Alert, AlertPage> {
  unreadCount: number;
  unreadJobIds: string[];
  /** Neither rejects: with no connection, the alerts stay unread. */
  markRead: (alertId: string) => Promise<void>;
  markJobRead: (jobId: string) => Promise<void>;
}

const NO_JOBS: string[] = [];

export function useAlerts(): Alerts {
  const { cache } = useWorkspace();
  const alerts = usePaged<Alert, AlertPage>(ALERTS_PATH);

  const markAll = useCallback(
    async (ids: string[]) => {
      if (ids.length === 0) return;
      await Promise.allSettled(ids.map(postAlertRead));
      await cache.edit(ALERTS_PATH, (page) => page);
      await cache.refresh(ALERTS_PATH);
    },
    [cache],
  );
  const markRead = useCallback((alertId: string) => markAll([alertId]), [markAll]);
  const markJobRead = useCallback(
    async (jobId: string) => {
      const unreadIn = (page?: Page<Alert> | null): string[] =>
        (page?.items ?? []).filter((alert) => alert.jobId === jobId && !alert.read).map(({ id }) => id);
      await markAll(unreadIn(cache.peek<AlertPage>(ALERTS_PATH)));
      const first = cache.peek<AlertPage>(ALERTS_PATH);
      const hasOlder = first?.nextCursor && first.unreadJobIds.includes(jobId);
      if (hasOlder) await markAll(unreadIn(await getWhole<Alert>(ALERTS_PATH).catch(() => null)));
    },
    [cache, markAll],
  );

  return {
    ...alerts,
    unreadCount: alerts.data?.unreadCount ?? 0,
    unreadJobIds: alerts.data?.unreadJobIds ?? NO_JOBS,
    markRead,
    markJobRead,
  };
}
