// Stands in for expo-notifications, and holds callers to the limits of iOS and Android.
import { Platform } from "react-native";

export const system = {
  scheduled: new Map(),
  channels: new Set(),
  categories: new Map(),
  granted: false,
  launch: null,
  handler: null,
};
export const SchedulableTriggerInputTypes = { DATE: "date" };
export const AndroidImportance = { HIGH: 6 };

export const setNotificationHandler = (handler) => (system.handler = handler);
export const setNotificationChannelAsync = async (id) => system.channels.add(id);
export const getPermissionsAsync = async () => ({ granted: system.granted, canAskAgain: true });
export const getAllScheduledNotificationsAsync = async () => [...system.scheduled.values()];
export const cancelScheduledNotificationAsync = async (id) => system.scheduled.delete(id);
export const dismissNotificationAsync = async () => undefined;
export const getLastNotificationResponse = () => system.launch;
export const clearLastNotificationResponse = () => (system.launch = null);
export const addNotificationResponseReceivedListener = () => ({ remove: () => undefined });

export async function requestPermissionsAsync() {
  system.granted = Platform.OS === "ios" || system.channels.size > 0;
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
  if (Platform.OS === "android" || system.scheduled.size < 64)
    system.scheduled.set(request.identifier, request);
}
