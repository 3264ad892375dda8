/** The work that an open app repeats: hear alerts, learn of a new role, fetch sheets ahead, keep reminders. */
import { type AlertPage, type JobSheet, toInstant } from "@concrete/domain";

import { ALERTS_PATH } from "../api/alerts";
import { jobPath } from "../api/jobs";
import { reportCrash } from "../platform/crash-reports";
import { pushService } from "../platform/push";
import { openDeviceStore } from "../platform/storage/device-store";
import { alertsToRaise, type Heard, NO_SEEN_ALERTS, unseenAlerts, withReminders } from "./announcer";
import { createFetchAhead, ownJobIds } from "./fetch-ahead";
import { overlaySheet } from "../offline/outbox/overlay";
import { keepReminders, remindersFor } from "./reminders";
import { refreshIdentity } from "./session";
import { networkStore, requireAccount, signedInAccount, type Workspace } from "./state";

/** Skips a call while an earlier one is still going. */
function oneAtATime(work: () => Promise<void>): () => Promise<void> {
  let running: Promise<void> | null = null;
  return () =>
    (running ??= work()
      .catch(reportCrash)
      .finally(() => {
        running = null;
      }));
}

/** Gives the function that makes one round. It never rejects. */
export async function createPoller(workspace: Workspace, userId: string): Promise<() => Promise<void>> {
  const { cache, outbox } = workspace;
  const device = await openDeviceStore();
  const setting = `heard ${workspace.owner}`;
  let heard = (await device.readSetting<Heard>(setting)) ?? NO_SEEN_ALERTS;

  const isCurrent = (): boolean => signedInAccount()?.workspace === workspace;
  const canAsk = (): boolean => isCurrent() && networkStore.getState().online;
  const fetchAhead = createFetchAhead(cache, canAsk);

  async function remember(next: Heard): Promise<void> {
    if (JSON.stringify(next) === JSON.stringify(heard)) return;
    heard = next;
    await device.writeSetting(setting, next);
  }

  const hearAlerts = oneAtATime(async () => {
    await cache.refresh(ALERTS_PATH);
    const alerts = cache.peek<AlertPage>(ALERTS_PATH)?.items;
    if (!alerts || !isCurrent()) return;
    const unheard = unseenAlerts(alerts, heard);
    await remember({ ...heard, alertIds: alerts.map(({ id }) => id) });
    if (unheard.length > 0) cache.invalidate();
    for (const alert of alertsToRaise(unheard, heard)) {
      await pushService.schedule({ ...alert, sentAt: toInstant(Date.now()) });
    }
  });

  async function remind(): Promise<void> {
    const { items } = outbox.store.getState();
    const sheets = ownJobIds(cache, userId).flatMap((jobId) => {
      const unsent = items.filter(({ change, flag }) => change.jobId === jobId && !flag);
      return overlaySheet(cache.peek<JobSheet>(jobPath(jobId)), unsent, userId) ?? [];
    });
    const reminders = remindersFor(sheets, requireAccount().company.timeZone, Date.now());
    await keepReminders(pushService, reminders);
    await remember(withReminders(heard, reminders, Date.now()));
  }

  const prepareForSite = oneAtATime(async () => {
    if (canAsk()) await fetchAhead(requireAccount());
    if (isCurrent()) await remind();
  });

  return async () => {
    if (canAsk()) await Promise.all([hearAlerts(), refreshIdentity().catch(() => undefined)]);
    await prepareForSite();
  };
}
