// The last thing in a form for an existing record.
import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { useFormContext } from "react-hook-form";
import { useDelete, type DeleteRequest } from "../../hooks/useDelete";
import { useGoBack } from "../../hooks/useGoBack";
import { Button } from "../Button";

interface Props extends DeleteRequest {
  /** Runs once the form has closed. */
  onDeleted?: () => Promise<void>;
}

export function DeleteButton({ onDeleted, ...request }: Props): ReactElement {
  const { reset } = useFormContext();
  const askAndDelete = useDelete();
  const goBack = useGoBack();
  const deleteIt = async (): Promise<void> => {
    if (!(await askAndDelete(request))) return;
    // Nothing typed is worth a second question now.
    reset();
    await new Promise((drawn) => setTimeout(drawn));
    goBack();
    await onDeleted?.();
  };
  return <Button label={t`Delete`} icon="trash" tone="danger" onPress={deleteIt} />;
}
