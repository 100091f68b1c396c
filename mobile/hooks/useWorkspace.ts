import type { Op, RuleContext } from "@restoration/core/records/ops";
import { createContext, useCallback, useContext } from "react";
import { useStore } from "zustand";
import type { Subscription } from "@restoration/core/plans/plan";
import { commit, ruleContextOf } from "../data/store/changes";
import type { Workspace } from "../data/workspace";

export const WorkspaceContext = createContext<Workspace | null>(null);

export function useWorkspace(): Workspace {
  const workspace = useContext(WorkspaceContext);
  if (!workspace) throw new Error("This screen needs a signed-in user.");
  return workspace;
}

/** Commits what a rule of core returns: one change, or with a list of lists, several. */
export type MakeChange = (rule: (context: RuleContext) => Op[] | Op[][]) => Promise<void>;

export function useChange(): MakeChange {
  const { store } = useWorkspace();
  return useCallback(
    (rule) => {
      const made = rule(ruleContextOf(store));
      return commit(store, (Array.isArray(made[0]) ? made : [made]) as Op[][]);
    },
    [store],
  );
}

export const useSubscription = (): Subscription =>
  useStore(useWorkspace().store.state, ({ memory }) => memory.subscription);
