/** Stands in for expo-notifications: one with a date waits in `scheduled`, and any other lands in `shown`. */
import type { NotificationRequestInput } from "expo-notifications";

type Listener = (notification: { request: NotificationRequestInput }) => void;

export const scheduled = new Map<string | undefined, NotificationRequestInput>();
export const shown: NotificationRequestInput[] = [];
const listeners = new Set<Listener>();

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: "date" };
export const setNotificationHandler = jest.fn();
export const setNotificationChannelAsync = jest.fn(async () => null);
export const requestPermissionsAsync = jest.fn(async () => ({ granted: true }));
export const getDevicePushTokenAsync = jest.fn(async (): Promise<{ data: string }> => {
  throw new Error("No push token in Expo Go");
});
export const getLastNotificationResponse = jest.fn((): unknown => null);
export const clearLastNotificationResponse = jest.fn();
export const addNotificationResponseReceivedListener = jest.fn(() => ({ remove: jest.fn() }));

export function addNotificationReceivedListener(listener: Listener): { remove(): void } {
  listeners.add(listener);
  return { remove: () => void listeners.delete(listener) };
}

export async function scheduleNotificationAsync(request: NotificationRequestInput): Promise<void> {
  if (request.trigger && "date" in request.trigger) {
    scheduled.set(request.identifier, request);
    return;
  }
  shown.push(request);
  for (const listener of listeners) listener({ request });
}

export async function getAllScheduledNotificationsAsync(): Promise<NotificationRequestInput[]> {
  return [...scheduled.values()];
}

export async function cancelScheduledNotificationAsync(id: string): Promise<void> {
  scheduled.delete(id);
}
