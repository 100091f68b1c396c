// Stands in for expo-notifications, and holds callers to the limits of iOS and Android.
import { Platform } from "react-native";

export const system = {
  reset: () =>
    Object.assign(system, {
      /** The library's list. On Android it is kept apart from the alarms that fire it. */
      scheduled: new Map(),
      alarms: new Set(),
      /** What has fired, and is still in the tray. */
      shown: new Map(),
      channels: new Set(),
      categories: new Map(),
      userAllows: true,
      granted: false,
      canAskAgain: true,
      launch: null,
      handler: null,
    }),

  forceStop() {
    if (Platform.OS === "android") system.alarms.clear();
  },

  /** Fires and returns each notification whose alarm is due by `time`. */
  deliverUntil(time) {
    const due = [...system.scheduled.values()]
      .filter(({ identifier, trigger }) => system.alarms.has(identifier) && trigger.date <= time)
      .sort((a, b) => a.trigger.date - b.trigger.date);
    for (const request of due) {
      void cancelScheduledNotificationAsync(request.identifier);
      system.shown.set(request.identifier, request);
    }
    return due;
  },

  /** A tap while the app is not running, on the notification or on its button with this title. */
  tap(request, buttonTitle?) {
    const buttons = system.categories.get(request.content.categoryIdentifier);
    const actionIdentifier = buttonTitle
      ? buttons.find((button) => button.buttonTitle === buttonTitle).identifier
      : "expo.modules.notifications.actions.DEFAULT";
    system.launch = { actionIdentifier, notification: { request } };
  },
};
export const SchedulableTriggerInputTypes = { DATE: "date" };
export const AndroidImportance = { HIGH: 6 };

export const setNotificationHandler = (handler) => (system.handler = handler);
export const setNotificationChannelAsync = async (id) => system.channels.add(id);
export const getPermissionsAsync = async () => ({ granted: system.granted, canAskAgain: system.canAskAgain });
export const getAllScheduledNotificationsAsync = async () => [...system.scheduled.values()];
export const dismissNotificationAsync = async (id) => system.shown.delete(id);
export const dismissAllNotificationsAsync = async () => system.shown.clear();
export const getLastNotificationResponse = () => system.launch;
export const clearLastNotificationResponse = () => (system.launch = null);
export const addNotificationResponseReceivedListener = () => ({ remove: () => undefined });

export async function cancelScheduledNotificationAsync(id) {
  system.scheduled.delete(id);
  system.alarms.delete(id);
}

export async function cancelAllScheduledNotificationsAsync() {
  system.scheduled.clear();
  system.alarms.clear();
}

export async function requestPermissionsAsync() {
  const showsPrompt = system.canAskAgain && (Platform.OS === "ios" || system.channels.size > 0);
  if (showsPrompt) Object.assign(system, { granted: system.userAllows, canAskAgain: system.userAllows });
}

export async function setNotificationCategoryAsync(id, buttons) {
  if (/[:-]/.test(id)) throw new Error("A category id must hold no : or -");
  system.categories.set(id, buttons);
}

export async function scheduleNotificationAsync(request) {
  const { type, date, channelId } = request.trigger;
  if (type !== "date" || date.getTime() <= Date.now()) throw new Error("The trigger must be a date to come");
  if (Platform.OS === "android" && (!system.channels.has(channelId) || system.scheduled.size >= 500))
    throw new Error("Android refuses it");
  if (Platform.OS === "ios" && system.scheduled.size >= 64 && !system.scheduled.has(request.identifier))
    return;
  system.scheduled.set(request.identifier, request);
  system.alarms.add(request.identifier);
}
