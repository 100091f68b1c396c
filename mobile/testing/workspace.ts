// A phone's background work, driven by the test.
import { onTestFinished } from "vitest";
import { Workspace } from "../data/workspace";
import { MemoryScheduler } from "../services/reminders/memoryScheduler";

export async function startWorkspace({ db, api, files }, options = {}) {
  const errors = [];
  const workspace = new Workspace({
    db,
    api,
    files,
    scheduler: new MemoryScheduler(),
    wordNotification: () => ({ title: "Due", body: "" }),
    isOnline: () => true,
    onError: (error) => errors.push(error),
    ...options,
  });
  onTestFinished(async () => {
    await stopWork(workspace);
    if (errors.length) throw errors[0];
  });
  workspace.start();
  await syncAndTransfer(workspace);
  return workspace;
}

export async function syncAndTransfer({ sync, transfers }) {
  await sync.run();
  await transfers.run();
}

/** Unlike closing, it leaves the database open for a restart. */
export const stopWork = ({ sync, transfers, reminders }) =>
  Promise.all([sync, transfers, reminders].map((repeater) => repeater.stop()));
