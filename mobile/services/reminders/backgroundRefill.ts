// Tops up the notifications when the system allows. It is a help only: opening the app does the same.
import * as BackgroundTask from "expo-background-task";
import * as TaskManager from "expo-task-manager";

const TASK = "refillReminders";
const MINUTES_BETWEEN_RUNS = 12 * 60;

/** Must be called as the app loads, because the system starts the task without any screen. */
export function refillInBackground(refill: () => Promise<void>): void {
  const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
  TaskManager.defineTask(TASK, () =>
    refill().then(
      () => Success,
      () => Failed,
    ),
  );
  // Refused where the user has switched background work off.
  BackgroundTask.registerTaskAsync(TASK, { minimumInterval: MINUTES_BETWEEN_RUNS }).catch(() => undefined);
}
