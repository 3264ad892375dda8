import type { AlertPage } from "@concrete/domain";

import { callApi, getIfChanged, type Tagged } from "./client";
import { hasStatus } from "./http";

export const ALERTS_PATH = "/alerts";

/** One alert; or one and all before it, which may be narrowed to a job's. */
export type ReadMark = { id: string } | { throughId: string; jobId?: string };

/** The first page as the device has cached it, with what was read since the server sent it. */
export type CachedAlerts = AlertPage & Tagged & { unsentMarks?: ReadMark[] };

async function postMark(mark: ReadMark): Promise<void> {
  try {
    if ("id" in mark) await callApi({ method: "POST", path: `${ALERTS_PATH}/${mark.id}/read` });
    else await callApi({ method: "POST", path: `${ALERTS_PATH}/read`, body: mark });
  } catch (error) {
    // An alert that the server no longer has must not hold up the rest.
    if (!hasStatus(error, 404)) throw error;
  }
}

/** Sends the marks first, so that no response can show as unread what was read with no signal. */
export async function syncAlerts(cached: CachedAlerts | undefined): Promise<Tagged> {
  for (const mark of cached?.unsentMarks ?? []) await postMark(mark);
  return getIfChanged(ALERTS_PATH, cached);
}
