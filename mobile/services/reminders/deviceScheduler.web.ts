// A browser can notify only while the page is open.
import { MemoryScheduler } from "./memoryScheduler";
import type { Permission, ReminderScheduler } from "./reminderScheduler";

const CHECK_EVERY_MS = 1000;

class BrowserScheduler extends MemoryScheduler {
  constructor() {
    super();
    setInterval(() => this.showDue(), CHECK_EVERY_MS);
  }

  override async permissionState(): Promise<Permission> {
    if (!("Notification" in window)) return "denied";
    return Notification.permission === "default" ? "undetermined" : Notification.permission;
  }

  override async requestPermission(): Promise<void> {
    await window.Notification?.requestPermission();
  }

  private showDue(): void {
    for (const { id, title, body, job } of this.fireDue(Date.now())) {
      new Notification(title, { body, tag: id }).onclick = () => {
        window.focus();
        this.respond({ job, action: "open" });
      };
    }
  }
}

export const deviceScheduler: ReminderScheduler = new BrowserScheduler();
