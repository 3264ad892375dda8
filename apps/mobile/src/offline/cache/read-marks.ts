/** Shows alerts as read at once, and keeps the mark beside them until the server has it. */
import type { Alert } from "@concrete/domain";

import type { CachedAlerts, ReadMark } from "../../api/alerts";

function covers(mark: ReadMark, alert: Alert): boolean {
  return "id" in mark
    ? alert.id === mark.id
    : !mark.jobId || (alert.jobId === mark.jobId && !alert.isEditNotice);
}

/** A `throughId` is the page's newest alert. The server corrects the count for alerts on later pages. */
export function withMark(page: CachedAlerts, mark: ReadMark): CachedAlerts {
  const items = page.items.map((alert) => (covers(mark, alert) ? { ...alert, read: true } : alert));
  const marked = { ...page, items, unsentMarks: [...(page.unsentMarks ?? []), mark] };
  if (!("id" in mark) && !mark.jobId) return { ...marked, unreadCount: 0, unreadJobIds: [] };
  const newlyRead = page.items.filter((alert) => !alert.read && covers(mark, alert));
  return {
    ...marked,
    unreadCount: page.unreadCount - newlyRead.length,
    unreadJobIds: page.unreadJobIds.filter((jobId) => "id" in mark || jobId !== mark.jobId),
  };
}
