// What the app needs of a phone's local notifications.
export type Permission = "granted" | "denied" | "undetermined";

/** The single job that a notification is about, as it stood when the notification was planned. */
export interface NotificationJob {
  id: string;
  assetId: string;
  due: string;
  canMarkDone: boolean;
}

export interface NotificationDetails {
  body: string;
  /** Null when it sums up a day. */
  job: NotificationJob | null;
}

export interface PlannedNotification extends NotificationDetails {
  id: string;
  fireAt: number;
  title: string;
}

export interface NotificationTap {
  job: NotificationJob | null;
  action: "open" | "markDone";
}

export interface ReminderScheduler {
  /** Replaces any pending notification with the same id. A time that has passed fires at once. */
  schedule(id: string, fireAt: number, title: string, details: NotificationDetails): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Cancels all that are pending, and takes back those that the phone still shows. */
  removeAll(): Promise<void>;
  pending(): Promise<PlannedNotification[]>;
  permissionState(): Promise<Permission>;
  requestPermission(): Promise<void>;
  /** Also reports the tap that started the app. Returns the way to stop listening. */
  onResponse(listener: (response: NotificationTap) => void): () => void;
}
