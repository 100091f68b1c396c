// What the app needs of a phone's local notifications.
export type Permission = "granted" | "denied" | "undetermined";

/** The single job that a notification is about, as it stood when the notification was planned. */
export interface NoticeJob {
  id: string;
  assetId: string;
  due: string;
  canMarkDone: boolean;
}

export interface NoticeDetails {
  body: string;
  /** Null when it sums up a day. */
  job: NoticeJob | null;
}

export interface Notice extends NoticeDetails {
  id: string;
  fireAt: number;
  title: string;
}

export interface NoticeResponse {
  job: NoticeJob | null;
  action: "open" | "markDone";
}

export interface ReminderScheduler {
  /** Replaces any pending notification with the same id. A time that has passed fires at once. */
  schedule(id: string, fireAt: number, title: string, details: NoticeDetails): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Cancels all that are pending, and takes back those that the phone still shows. */
  removeAll(): Promise<void>;
  pending(): Promise<Notice[]>;
  permissionState(): Promise<Permission>;
  requestPermission(): Promise<void>;
  /** Also reports the tap that started the app. Returns the way to stop listening. */
  onResponse(listener: (response: NoticeResponse) => void): () => void;
}
