/** The work that an open app repeats: poll for alerts, learn of a new role, fetch sheets ahead, keep reminders. */
import { type AlertPage, type JobSheet, toInstant } from "@concrete/domain";

import { ALERTS_PATH } from "../api/alerts";
import { jobPath, UNCLOSED_JOBS_PATH } from "../api/jobs";
import { reportCrash } from "../platform/crash-reports";
import { pushService } from "../platform/push";
import { openDeviceStore } from "../platform/storage/device-store";
import { alertsToRaise, type SeenAlerts, NO_SEEN_ALERTS, unseenAlerts, withReminders } from "./seen-alerts";
import { ownJobs } from "./needed-paths";
import { createPrefetcher } from "./prefetch";
import { overlaySheet } from "../offline/outbox/overlay";
import { syncReminders, remindersFor } from "./reminders";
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

/** Gives the function that polls once. It never rejects. */
export async function createPoller(workspace: Workspace, userId: string): Promise<() => Promise<void>> {
  const { cache, outbox } = workspace;
  const device = await openDeviceStore();
  // The key is stored on devices, so it keeps this name.
  const setting = `heard ${workspace.owner}`;
  let seen = (await device.readSetting<SeenAlerts>(setting)) ?? NO_SEEN_ALERTS;

  const isCurrent = (): boolean => signedInAccount()?.workspace === workspace;
  const canFetch = (): boolean => isCurrent() && networkStore.getState().online;
  const tagsSetting = `sheet tags ${workspace.owner}`;
  const prefetch = createPrefetcher(cache, canFetch, {
    tags: (await device.readSetting(tagsSetting)) ?? {},
    save: (tags) => device.writeSetting(tagsSetting, tags),
  });

  async function remember(next: SeenAlerts): Promise<void> {
    if (JSON.stringify(next) === JSON.stringify(seen)) return;
    seen = next;
    await device.writeSetting(setting, next);
  }

  const pollAlerts = oneAtATime(async () => {
    await cache.refresh(ALERTS_PATH);
    const alerts = cache.peek<AlertPage>(ALERTS_PATH)?.items;
    if (!alerts || !isCurrent()) return;
    const unseen = unseenAlerts(alerts, seen);
    await remember({ ...seen, alertIds: alerts.map(({ id }) => id) });
    if (unseen.length > 0) cache.invalidate();
    for (const alert of alertsToRaise(unseen, seen)) {
      await pushService.schedule({ ...alert, sentAt: toInstant(Date.now()) });
    }
  });

  async function scheduleReminders(): Promise<void> {
    await cache.load([UNCLOSED_JOBS_PATH]);
    const jobIds = ownJobs(cache, userId).map(({ id }) => id);
    await cache.load(jobIds.map(jobPath));
    if (!isCurrent()) return;
    const { items } = outbox.store.getState();
    const sheets = jobIds.flatMap((jobId) => {
      const unsent = items.filter(({ change, flag }) => change.jobId === jobId && !flag);
      return overlaySheet(cache.peek<JobSheet>(jobPath(jobId)), unsent, userId) ?? [];
    });
    const reminders = remindersFor(sheets, requireAccount().company.timeZone, Date.now());
    await syncReminders(pushService, reminders);
    await remember(withReminders(seen, reminders, Date.now()));
  }

  const prefetchAndRemind = oneAtATime(async () => {
    if (canFetch()) await prefetch(requireAccount());
    if (isCurrent()) await scheduleReminders();
  });

  return async () => {
    if (canFetch()) await Promise.all([pollAlerts(), refreshIdentity().catch(() => undefined)]);
    await prefetchAndRemind();
  };
}
