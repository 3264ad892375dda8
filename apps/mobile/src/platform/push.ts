/** Local notifications only: no vendor delivers anything to a closed app. */
import { epochMs } from "@concrete/domain";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { ALERT_TITLES, type PushAlert, type PushService } from "./push-types";

const channelId = "alerts";

function alertOf(notification: Notifications.Notification): PushAlert {
  return notification.request.content.data as PushAlert;
}

export const pushService: PushService = {
  async register() {
    Notifications.setNotificationHandler({
      handleNotification: () =>
        Promise.resolve({
          shouldShowBanner: true,
          shouldShowList: true,
          shouldPlaySound: true,
          shouldSetBadge: false,
        }),
    });
    // Android 13 shows its permission prompt only once a channel exists.
    if (Platform.OS === "android")
      await Notifications.setNotificationChannelAsync(channelId, {
        name: "Job alerts",
        importance: Notifications.AndroidImportance.HIGH,
      });
    if (!(await Notifications.requestPermissionsAsync()).granted) return null;
    // Expo Go, and an Android build without Firebase, have no token. Local notifications still work.
    const token = await Notifications.getDevicePushTokenAsync().catch(() => null);
    return typeof token?.data === "string" ? token.data : null;
  },

  onReceive(handler) {
    const subscription = Notifications.addNotificationReceivedListener((shown) => handler(alertOf(shown)));
    return () => subscription.remove();
  },

  async schedule({ id, jobId, kind, text, sentAt }) {
    const date = epochMs(sentAt);
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title: ALERT_TITLES[kind], body: text, data: { id, jobId, kind, text, sentAt } },
      trigger:
        date > Date.now()
          ? { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId }
          : { channelId },
    });
  },

  onOpen(handler) {
    const open = (response: Notifications.NotificationResponse | null): void => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      handler(alertOf(response.notification).jobId ?? null);
    };
    // The tap that started the app came before anyone listened.
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },

  async pendingIds() {
    return (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier);
  },

  withdraw: (id) => Notifications.cancelScheduledNotificationAsync(id),

  async clear() {
    Notifications.clearLastNotificationResponse();
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
};
