import { t } from "@lingui/core/macro";
import type { Job } from "@restoration/core/maintenance/job";
import { EMPTY_HISTORY, nextReminders } from "@restoration/core/reminders/history";
import { useMemo } from "react";
import { useStore } from "zustand";
import { formatNearDay } from "../utils/format";
import { useAccountRecords } from "./useAccountRecords";
import { useNotificationPermission } from "./useReminderStatus";
import { useToday } from "./useToday";
import { useWorkspace } from "./useWorkspace";

/** Says when a job will next remind. */
export function useNextReminder(): (job: Job) => string {
  const history = useStore(useWorkspace().reminderStatus, (status) => status?.history ?? EMPTY_HISTORY);
  const { reminderHour } = useAccountRecords().preferences;
  const [permission] = useNotificationPermission();
  const today = useToday();
  return useMemo(() => {
    const nextOf = nextReminders(history, reminderHour, Date.now());
    return (job) => {
      if (job.closed) return "";
      if (permission !== "granted") return t`No reminder, since notifications are off`;
      const day = nextOf(job);
      const date = day && formatNearDay(day, today);
      return date ? t`Reminds ${date}` : t`Reminder sent`;
    };
  }, [history, permission, reminderHour, today]);
}
