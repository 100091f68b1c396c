// Keeps the schedule in memory and fires by whatever clock drives `fireDue`.
import type {
  PlannedNotification,
  NotificationDetails,
  NotificationTap,
  Permission,
  ReminderScheduler,
} from "./reminderScheduler";

export class MemoryScheduler implements ReminderScheduler {
  permission: Permission = "granted";
  private readonly notifications = new Map<string, PlannedNotification>();
  private readonly listeners = new Set<(response: NotificationTap) => void>();

  /** Past `capacity` it drops notifications silently, as iOS does. */
  constructor(private readonly capacity = Infinity) {}

  async schedule(id: string, fireAt: number, title: string, details: NotificationDetails): Promise<void> {
    if (this.notifications.has(id) || this.notifications.size < this.capacity)
      this.notifications.set(id, { id, fireAt, title, ...details });
  }

  async cancel(id: string): Promise<void> {
    this.notifications.delete(id);
  }

  async removeAll(): Promise<void> {
    this.notifications.clear();
  }

  async pending(): Promise<PlannedNotification[]> {
    return [...this.notifications.values()];
  }

  async permissionState(): Promise<Permission> {
    return this.permission;
  }

  async requestPermission(): Promise<void> {
    if (this.permission === "undetermined") this.permission = "granted";
  }

  onResponse(listener: (response: NotificationTap) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  respond(response: NotificationTap): void {
    this.listeners.forEach((listener) => listener(response));
  }

  /** Removes and returns all that has come due by `now`, in order. */
  fireDue(now: number): PlannedNotification[] {
    const due = [...this.notifications.values()]
      .filter(({ fireAt }) => fireAt <= now)
      .sort((a, b) => a.fireAt - b.fireAt);
    for (const { id } of due) this.notifications.delete(id);
    return due;
  }
}
