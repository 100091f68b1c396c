// Asks for permission once there is something to remind of, and answers taps on notifications.
import { useNavigation } from "@react-navigation/native";
import { openJobsOf } from "@restoration/core/maintenance/job";
import { useEffect } from "react";
import { useStore } from "zustand";
import { attempt } from "../hooks/prompts";
import { useMarkDone } from "../hooks/useMarkDone";
import { useWorkspace } from "../hooks/useWorkspace";
import { deviceStorage } from "../services/deviceStorage";
import type { NotificationTap } from "../services/reminders/reminderScheduler";

const ASKED_KEY = "askedToNotify";

export function useNotifications(): void {
  const workspace = useWorkspace();
  const navigation = useNavigation();
  const markDone = useMarkDone();

  const shouldAsk = useStore(
    workspace.reminderStatus,
    (status) => !!status?.hasJobs && status.permission === "undetermined",
  );
  useEffect(() => {
    if (!shouldAsk || deviceStorage.get(ASKED_KEY)) return;
    deviceStorage.set(ASKED_KEY, true);
    void attempt(() => workspace.askToNotify());
  }, [shouldAsk, workspace]);

  useEffect(() => {
    const respond = async ({ job, action }: NotificationTap): Promise<void> => {
      if (!job) return navigation.navigate("Home", { screen: "Due" }, { pop: true });
      navigation.navigate("Job", { assetId: job.assetId, jobId: job.id });
      if (action !== "markDone") return;
      const details = await workspace.db.readAsset(job.assetId);
      // If its date has moved since the notification was planned, the job has been dealt with already.
      const current = details && openJobsOf(details).find(({ id, due }) => id === job.id && due === job.due);
      if (current) await markDone([current]);
    };
    return workspace.options.scheduler.onResponse((response) => void attempt(() => respond(response)));
  }, [markDone, navigation, workspace]);
}
