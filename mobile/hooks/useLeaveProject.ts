import { plural, t } from "@lingui/core/macro";
import type { Project } from "@restoration/core/projects/project";
import { dropIfPaused } from "../data/sync/scopeStatus";
import { ask, showToast } from "./prompts";
import { useWorkspace } from "./useWorkspace";

const askToLeaveUnsent = (count: number): Promise<boolean> =>
  ask({
    title: plural(count, { one: "# photo has not been uploaded", other: "# photos have not been uploaded" }),
    message: t`The owner gets only the photos that are uploaded before you leave.`,
    action: t`Leave anyway`,
  });

/** Asks, and answers whether the user has left. */
export function useLeaveProject(): (project: Project) => Promise<boolean> {
  const workspace = useWorkspace();
  return async ({ id, name }) => {
    const message = t`It goes from your phones. Your time, notes and photos stay with its owner.`;
    if (!(await ask({ title: t`Leave ${name}?`, message, action: t`Leave` }))) return false;
    // Afterwards the server would refuse whatever is still unsent.
    await workspace.syncOrFail();
    await workspace.transfers.run();
    const unsent = workspace.attachmentFiles.uploads
      .getState()
      .filter(({ scope, isDeleted }) => scope === id && !isDeleted);
    if (unsent.length && !(await askToLeaveUnsent(unsent.length))) return false;
    await workspace.options.api.leaveProject(id);
    await workspace.sync.run();
    await dropIfPaused(workspace.db, id);
    showToast(t`You have left ${name}.`);
    return true;
  };
}
