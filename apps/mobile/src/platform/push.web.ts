/** In a browser, alerts show while the page is open: in the app, and as a notification where that is allowed. */
import { epochMs } from "@concrete/domain";

import { ALERT_TITLES, type PushAlert, type PushService } from "./push-types";

/** A longer delay overflows, and the timer fires at once. */
const LONGEST_TIMER_MS = 2 ** 31 - 1;

const receivers = new Set<(alert: PushAlert) => void>();
const openers = new Set<(jobId: string | null) => void>();
const timers = new Map<string, ReturnType<typeof setTimeout>>();
const showing = new Set<Notification>();

function listen<T>(handlers: Set<T>, handler: T): () => void {
  handlers.add(handler);
  return () => void handlers.delete(handler);
}

function notify(alert: PushAlert): void {
  if (typeof Notification === "undefined" || Notification.permission !== "granted") return;
  try {
    const notification = new Notification(ALERT_TITLES[alert.kind], { body: alert.text, tag: alert.id });
    showing.add(notification);
    notification.onclose = () => showing.delete(notification);
    notification.onclick = () => {
      window.focus();
      for (const open of openers) open(alert.jobId);
    };
  } catch {
    // Chrome on Android allows notifications only from a service worker. The app has shown the alert.
  }
}

function cancel(id: string): void {
  clearTimeout(timers.get(id));
  timers.delete(id);
}

function showWhenDue(alert: PushAlert): void {
  cancel(alert.id);
  const waitMs = epochMs(alert.sentAt) - Date.now();
  if (waitMs > 0) {
    timers.set(
      alert.id,
      setTimeout(() => showWhenDue(alert), Math.min(waitMs, LONGEST_TIMER_MS)),
    );
    return;
  }
  for (const receive of receivers) receive(alert);
  notify(alert);
}

export const pushService: PushService = {
  async register() {
    if (typeof Notification !== "undefined") await Notification.requestPermission();
    return null;
  },
  onReceive: (handler) => listen(receivers, handler),
  onOpen: (handler) => listen(openers, handler),
  schedule: async (alert) => showWhenDue(alert),
  pendingIds: async () => [...timers.keys()],
  withdraw: async (id) => cancel(id),
  async clear() {
    for (const id of timers.keys()) cancel(id);
    for (const notification of showing) notification.close();
  },
};
