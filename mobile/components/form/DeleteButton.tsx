// The last thing in a form for an existing record.
import { t } from "@lingui/core/macro";
import type { Op, RuleContext } from "@restoration/core/records/ops";
import type { ReactElement } from "react";
import { useFormContext } from "react-hook-form";
import { askToDelete } from "../../hooks/prompts";
import { useGoBack } from "../../hooks/useGoBack";
import { useChange } from "../../hooks/useWorkspace";
import { Button } from "../Button";

interface Props {
  question: string;
  consequence?: string;
  rule: (context: RuleContext) => Op[];
  /** Runs once the form has closed. */
  onDeleted?: () => Promise<void>;
}

export function DeleteButton({ question, consequence, rule, onDeleted }: Props): ReactElement {
  const { reset } = useFormContext();
  const change = useChange();
  const goBack = useGoBack();
  const deleteIt = async (): Promise<void> => {
    if (!(await askToDelete(question, consequence))) return;
    // Nothing typed is worth a second question now.
    reset();
    await change(rule);
    goBack();
    await onDeleted?.();
  };
  return <Button label={t`Delete`} icon="trash" tone="danger" onPress={deleteIt} />;
}
