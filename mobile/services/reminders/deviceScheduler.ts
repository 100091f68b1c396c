// Local notifications on iOS and Android.
import { t } from "@lingui/core/macro";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import type { PlannedNotification, NotificationTap, ReminderScheduler } from "./reminderScheduler";

const CHANNEL = "reminders";
// Category ids must hold no ":" or "-".
const SINGLE_JOB = "singleJob";
const MARK_DONE = "markDone";

let preparation: Promise<void> | undefined;

/** Android offers its permission prompt only once a channel exists. */
function prepare(): Promise<void> {
  preparation ??= (async () => {
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    if (Platform.OS === "android") {
      const importance = Notifications.AndroidImportance.HIGH;
      await Notifications.setNotificationChannelAsync(CHANNEL, { name: t`Reminders`, importance });
    }
    // A button that did not open the app would be lost whenever the app is not running.
    await Notifications.setNotificationCategoryAsync(SINGLE_JOB, [
      { identifier: MARK_DONE, buttonTitle: t`Mark done`, options: { opensAppToForeground: true } },
    ]);
  })();
  return preparation;
}

function notificationOf({ content }: Notifications.NotificationRequest): PlannedNotification[] {
  const planned = content.data?.planned;
  return typeof planned === "string" ? [JSON.parse(planned) as PlannedNotification] : [];
}

export const deviceScheduler: ReminderScheduler = {
  async schedule(id, fireAt, title, details) {
    await prepare();
    const planned: PlannedNotification = { id, fireAt, title, ...details };
    // The system rejects a date that has passed, and a plan takes a moment to hand over.
    const date = new Date(Math.max(fireAt, Date.now() + 2000));
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body: details.body,
        sound: true,
        data: { planned: JSON.stringify(planned) },
        ...(details.job?.canMarkDone && { categoryIdentifier: SINGLE_JOB }),
      },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL },
    });
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  async removeAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  pending: async () => (await Notifications.getAllScheduledNotificationsAsync()).flatMap(notificationOf),

  async permissionState() {
    await prepare();
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    return granted ? "granted" : canAskAgain ? "undetermined" : "denied";
  },

  async requestPermission() {
    await prepare();
    await Notifications.requestPermissionsAsync();
  },

  onResponse(listener) {
    const report = ({ notification, actionIdentifier }: Notifications.NotificationResponse): void => {
      Notifications.clearLastNotificationResponse();
      void Notifications.dismissNotificationAsync(notification.request.identifier);
      const action: NotificationTap["action"] = actionIdentifier === MARK_DONE ? "markDone" : "open";
      listener({ job: notificationOf(notification.request)[0]?.job ?? null, action });
    };
    const launch = Notifications.getLastNotificationResponse();
    if (launch) report(launch);
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },
};
