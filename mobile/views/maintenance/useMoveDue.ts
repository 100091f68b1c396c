import { t } from "@lingui/core/macro";
import type { Op, RuleContext } from "@restoration/core/records/ops";
import { showToast } from "../../hooks/prompts";
import { useCommit } from "../../hooks/useCommit";

/** Changes due dates by `rule`, says so, and offers to take it back. */
export function useMoveDue(): (
  rule: (context: RuleContext) => Op[] | Op[][],
  message: string,
) => Promise<void> {
  const commit = useCommit();
  return async (rule, message) => {
    const { undo } = await commit(rule);
    showToast(message, [{ label: t`Undo`, onPress: undo }]);
  };
}
