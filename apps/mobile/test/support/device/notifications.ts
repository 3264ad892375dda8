/** The native side of expo-notifications. One with a date waits in `scheduled`; any other lands in the tray. */
import { isAndroid, nativeModule, permission } from "./native-module";

interface NotificationRequest {
  identifier: string;
  content: { title: string; body: string; data: object };
  trigger: { timestamp?: number } | null;
}

export const scheduled = new Map<string, NotificationRequest>();
/** Every one that was shown, whether or not it is still in the tray. */
export const shown: NotificationRequest[] = [];
export const tray = new Map<string, NotificationRequest>();
let lastResponse: object | null = null;

export const requestPermissionsAsync = jest.fn(async () => permission(true));
export const getDevicePushTokenAsync = jest.fn((): Promise<string> =>
  Promise.reject(new Error("No push token")),
);

const emitter = nativeModule({
  getLastNotificationResponse: () => lastResponse,
  clearLastNotificationResponse: () => void (lastResponse = null),
});

/** Android hands the data back as text. */
function delivered({ content: { data, ...content }, ...request }: NotificationRequest): object {
  return {
    request: {
      ...request,
      content: { ...content, ...(isAndroid ? { dataString: JSON.stringify(data) } : { data }) },
    },
  };
}

export function tapNotification(identifier: string): void {
  const request = tray.get(identifier);
  if (!request) throw new Error(`${identifier} is not in the tray`);
  tray.delete(identifier);
  lastResponse = { notification: delivered(request) };
  emitter.emit("onDidReceiveNotificationResponse", lastResponse);
}

export const notificationModules = {
  ExpoNotificationsEmitter: emitter,
  ExpoNotificationsHandlerModule: nativeModule({}),
  ExpoNotificationChannelGroupManager: nativeModule({}),
  ExpoNotificationChannelManager: nativeModule({ setNotificationChannelAsync: async () => null }),
  ExpoNotificationPermissionsModule: nativeModule({ requestPermissionsAsync }),
  ExpoPushTokenManager: nativeModule({ getDevicePushTokenAsync }),
  NotificationsServerRegistrationModule: nativeModule({ getRegistrationInfoAsync: async () => null }),
  ExpoNotificationPresenter: nativeModule({ dismissAllNotificationsAsync: async () => tray.clear() }),
  ExpoNotificationScheduler: nativeModule({
    async scheduleNotificationAsync(
      identifier: string,
      content: NotificationRequest["content"],
      trigger: NotificationRequest["trigger"],
    ) {
      const request = { identifier, content, trigger };
      (trigger?.timestamp ? scheduled : tray).set(identifier, request);
      if (!trigger?.timestamp) {
        shown.push(request);
        emitter.emit("onDidReceiveNotification", delivered(request));
      }
      return identifier;
    },
    getAllScheduledNotificationsAsync: async () => [...scheduled.values()],
    cancelScheduledNotificationAsync: async (identifier: string) => void scheduled.delete(identifier),
    cancelAllScheduledNotificationsAsync: async () => scheduled.clear(),
  }),
};
