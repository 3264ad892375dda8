import type { AlertPage } from "@concrete/domain";
import { useMemo } from "react";

import { ALERTS_PATH, type CachedAlerts, type ReadMark } from "../api/alerts";
import type { ReadCache } from "../offline/cache/read-cache";
import { withMark } from "../offline/cache/read-marks";
import { useCachedData } from "./useCached";
import { useWorkspace } from "./useSession";

/** None rejects: with no connection, the server is told later. */
interface Marking {
  markRead: (alertId: string) => Promise<void>;
  markJobRead: (jobId: string) => Promise<void>;
  markAllRead: () => Promise<void>;
}

export interface Alerts extends Omit<AlertPage, "nextCursor">, Marking {
  refresh: () => Promise<void>;
}

function createMarking(cache: ReadCache): Marking {
  let lastJobMark = "";
  async function save(mark: ReadMark): Promise<void> {
    await cache.edit<CachedAlerts>(ALERTS_PATH, (page) => page && withMark(page, mark));
    await cache.refresh(ALERTS_PATH);
  }
  const newestId = (): string | undefined => cache.peek<AlertPage>(ALERTS_PATH)?.items[0]?.id;
  return {
    markRead: (id) => save({ id }),
    async markJobRead(jobId) {
      const throughId = newestId();
      // A job sheet on screen calls this whenever its job shows as unread, so a mark that did not take is not repeated.
      if (!throughId || lastJobMark === throughId + jobId) return;
      lastJobMark = throughId + jobId;
      await save({ throughId, jobId });
    },
    async markAllRead() {
      const throughId = newestId();
      if (throughId) await save({ throughId });
    },
  };
}

/** What is unread, from the newest page of alerts. */
export function useAlerts(): Alerts {
  const { cache } = useWorkspace();
  const { data, refresh } = useCachedData<AlertPage>(ALERTS_PATH);
  const marking = useMemo(() => createMarking(cache), [cache]);
  const { items = [], unreadCount = 0, unreadJobIds = [] } = data ?? {};
  return { ...marking, items, unreadCount, unreadJobIds, refresh };
}
