// Keeps the schedule in memory and fires by whatever clock drives `fireDue`.
import type {
  Notice,
  NoticeDetails,
  NoticeResponse,
  Permission,
  ReminderScheduler,
} from "./reminderScheduler";

export class MemoryScheduler implements ReminderScheduler {
  permission: Permission = "granted";
  private readonly notices = new Map<string, Notice>();
  private readonly listeners = new Set<(response: NoticeResponse) => void>();

  /** Past `capacity` it drops notifications silently, as iOS does. */
  constructor(private readonly capacity = Infinity) {}

  async schedule(id: string, fireAt: number, title: string, details: NoticeDetails): Promise<void> {
    if (this.notices.has(id) || this.notices.size < this.capacity)
      this.notices.set(id, { id, fireAt, title, ...details });
  }

  async cancel(id: string): Promise<void> {
    this.notices.delete(id);
  }

  async removeAll(): Promise<void> {
    this.notices.clear();
  }

  async pending(): Promise<Notice[]> {
    return [...this.notices.values()];
  }

  async permissionState(): Promise<Permission> {
    return this.permission;
  }

  async requestPermission(): Promise<void> {
    if (this.permission === "undetermined") this.permission = "granted";
  }

  onResponse(listener: (response: NoticeResponse) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  respond(response: NoticeResponse): void {
    this.listeners.forEach((listener) => listener(response));
  }

  /** Removes and returns all that has come due by `now`, in order. */
  fireDue(now: number): Notice[] {
    const due = [...this.notices.values()]
      .filter(({ fireAt }) => fireAt <= now)
      .sort((a, b) => a.fireAt - b.fireAt);
    for (const { id } of due) this.notices.delete(id);
    return due;
  }
}
