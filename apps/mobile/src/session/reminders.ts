/** Delivery reminders that are scheduled on the device, so that they fire when the app is closed. */
import {
  compareText,
  AWAITED_ORDER_STATUSES,
  DAY_MS,
  epochMs,
  isOneOf,
  isOpen,
  jobPlace,
  type JobSheet,
  showDayAndTime,
  showQuantity,
  toInstant,
} from "@concrete/domain";

import type { PushAlert, PushService } from "../platform/push-types";

export interface Reminder extends PushAlert {
  orderId: string;
}

const ID_PREFIX = "reminder ";
/** iOS keeps at most 64 scheduled notifications. */
const MAX_REMINDERS = 50;

/** One for each awaited delivery that is more than 24 hours away, soonest first. */
export function remindersFor(sheets: readonly JobSheet[], zone: string, nowMs: number): Reminder[] {
  return sheets
    .filter((sheet) => isOpen(sheet.status))
    .flatMap((sheet) =>
      sheet.materials
        .filter((order) => isOneOf(AWAITED_ORDER_STATUSES, order.status))
        .map((order): Reminder => {
          const load = `${showQuantity(order.quantity, order.unit)} ${order.material} from ${order.supplier}`;
          const text = `${sheet.ref}, ${jobPlace(sheet)}: ${load} is due ${showDayAndTime(order.deliveryAt, zone)}.`;
          const sentAt = toInstant(epochMs(order.deliveryAt) - DAY_MS);
          // The id holds the time and the words, so any change replaces the reminder.
          const id = `${ID_PREFIX}${order.id} ${sentAt} ${text}`;
          return { id, orderId: order.id, jobId: sheet.id, kind: "material", text, sentAt };
        }),
    )
    .filter(({ sentAt }) => epochMs(sentAt) > nowMs)
    .sort((a, b) => compareText(a.sentAt, b.sentAt))
    .slice(0, MAX_REMINDERS);
}

/** Makes the device's scheduled reminders exactly these. */
export async function syncReminders(push: PushService, wanted: readonly Reminder[]): Promise<void> {
  const pending = (await push.pendingIds()).filter((id) => id.startsWith(ID_PREFIX));
  for (const id of pending) if (!wanted.some((reminder) => reminder.id === id)) await push.withdraw(id);
  for (const reminder of wanted) if (!pending.includes(reminder.id)) await push.schedule(reminder);
}
