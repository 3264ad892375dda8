/** Decides which of the server's alerts are news to this device. */
import { type Alert, DAY_MS, epochMs, type Instant } from "@concrete/domain";

import type { Reminder } from "./reminders";

export interface SeenAlerts {
  /** The alerts of the last poll. Null before the first, whose alerts are history and not news. */
  alertIds: string[] | null;
  /** By order id, when the device's own reminder fires. */
  remindedAt: Record<string, Instant>;
}

export const NO_SEEN_ALERTS: SeenAlerts = { alertIds: null, remindedAt: {} };

/** The device's clock and the server's may differ a little, and the server looks once a minute. */
const SAME_REMINDER_MS = 10 * 60_000;
const MAX_AT_ONCE = 5;

export function unseenAlerts(alerts: readonly Alert[], { alertIds }: SeenAlerts): Alert[] {
  return alertIds ? alerts.filter(({ id }) => !alertIds.includes(id)) : [];
}

/** The newest few, oldest first, without the delivery reminders that the device has shown by itself. */
export function alertsToRaise(unseen: readonly Alert[], { remindedAt }: SeenAlerts): Alert[] {
  const isRepeat = ({ reminderForOrderId, sentAt }: Alert): boolean => {
    const ownAt = reminderForOrderId ? remindedAt[reminderForOrderId] : undefined;
    return ownAt !== undefined && Math.abs(epochMs(ownAt) - epochMs(sentAt)) < SAME_REMINDER_MS;
  };
  return unseen
    .filter((alert) => !alert.read && !isRepeat(alert))
    .slice(0, MAX_AT_ONCE)
    .reverse();
}

/** Notes the reminders now scheduled, and keeps those that fired within the last week. */
export function withReminders(seen: SeenAlerts, reminders: readonly Reminder[], nowMs: number): SeenAlerts {
  const fired = Object.entries(seen.remindedAt).filter(([, at]) => {
    const ageMs = nowMs - epochMs(at);
    return ageMs >= 0 && ageMs < 7 * DAY_MS;
  });
  const coming = reminders.map(({ orderId, sentAt }): [string, Instant] => [orderId, sentAt]);
  return { ...seen, remindedAt: Object.fromEntries([...fired, ...coming]) };
}
