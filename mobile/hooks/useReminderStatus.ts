import { useStore } from "zustand";
import type { ReminderStatus } from "../data/reminders/reconcile";
import type { Permission, ReminderScheduler } from "../services/reminders/reminderScheduler";
import { useWorkspace } from "./useWorkspace";

export const useReminderStatus = (): ReminderStatus | null => useStore(useWorkspace().reminderStatus);

export const useScheduler = (): ReminderScheduler => useWorkspace().options.scheduler;

export function useNotificationPermission(): [Permission, request: () => Promise<void>] {
  const workspace = useWorkspace();
  const permission = useStore(workspace.reminderStatus, (status) => status?.permission ?? "granted");
  return [permission, () => workspace.askToNotify()];
}
