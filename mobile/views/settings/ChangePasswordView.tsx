import { t } from "@lingui/core/macro";
import { changePasswordRequest } from "@restoration/core/accounts/contract";
import type { ReactElement } from "react";
import { PasswordField } from "../../components/form/AccountFields";
import { FormScreen } from "../../components/form/Form";
import { withFieldRefusals } from "../../components/form/refusals";
import { Text } from "../../components/Text";
import { api } from "../../data/session";
import { showToast } from "../../hooks/prompts";
import { useDraft } from "../../hooks/useDraft";

export function ChangePasswordView(): ReactElement {
  const draft = useDraft(changePasswordRequest, { password: "", newPassword: "" });
  const onSave = withFieldRefusals(draft, async (request) => {
    await api.changePassword(request);
    showToast(t`Your password has been changed.`);
  });
  return (
    <FormScreen title={t`Change password`} draft={draft} onSave={onSave}>
      <Text variant="meta">{t`This phone stays signed in. Your other phones will ask for the new password.`}</Text>
      <PasswordField label={t`Current password`} isNew={false} submits={false} />
      <PasswordField name="newPassword" label={t`New password`} isNew />
    </FormScreen>
  );
}
