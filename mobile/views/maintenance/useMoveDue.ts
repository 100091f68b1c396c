import { t } from "@lingui/core/macro";
import type { Activity } from "@restoration/core/maintenance/activity";
import { undoOf, type Op, type RuleContext } from "@restoration/core/records/ops";
import { commit, ruleContextOf } from "../../data/store/changes";
import { showToast } from "../../hooks/prompts";
import { useWorkspace } from "../../hooks/useWorkspace";

/** Changes an activity's date by `rule`, says so, and offers to take it back. */
export function useMoveDue(): (
  activity: Activity,
  rule: (context: RuleContext) => Op[],
  message: string,
) => Promise<void> {
  const { store } = useWorkspace();
  return async (activity, rule, message) => {
    const ops = rule(ruleContextOf(store));
    await commit(store, [ops]);
    showToast(message, [{ label: t`Undo`, onPress: () => commit(store, [undoOf(ops, activity)]) }]);
  };
}
