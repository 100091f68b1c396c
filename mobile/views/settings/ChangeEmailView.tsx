// Two steps: the new address with the password, and then the code that was sent there.
import { t } from "@lingui/core/macro";
import {
  changeEmailRequest,
  confirmEmailRequest,
  type ChangeEmailRequest,
} from "@restoration/core/accounts/contract";
import { useState, type ReactElement } from "react";
import { Button } from "../../components/Button";
import { CodeField, EmailField, PasswordField } from "../../components/form/AccountFields";
import { FormScreen } from "../../components/form/Form";
import { withFieldRefusals } from "../../components/form/refusals";
import { Text } from "../../components/Text";
import { api, confirmEmail, useUser } from "../../data/session";
import { showToast } from "../../hooks/prompts";
import { useDraft } from "../../hooks/useDraft";
import { useSyncNow } from "../../hooks/useSync";

function ConfirmEmail({ asked, onBack }: { asked: ChangeEmailRequest; onBack: () => void }): ReactElement {
  const { email } = asked;
  const syncNow = useSyncNow();
  const draft = useDraft(confirmEmailRequest, { email, code: "" });
  const onSave = withFieldRefusals(draft, async (request) => {
    await confirmEmail(request);
    showToast(t`Your e-mail is now ${email}.`);
    // The new address may have been invited to a project.
    void syncNow();
  });
  const resend = (): Promise<void> =>
    api.changeEmail(asked).then(() => showToast(t`A new code is on its way.`));
  return (
    <FormScreen title={t`Change e-mail`} draft={draft} onSave={onSave} saveLabel={t`Verify`}>
      <Text variant="meta">{t`We sent a 6-digit code to ${email}. It works for 15 minutes.`}</Text>
      <CodeField submits />
      <Button label={t`Resend code`} tone="link" onPress={resend} />
      <Button label={t`Use another address`} tone="link" onPress={onBack} />
    </FormScreen>
  );
}

export function ChangeEmailView(): ReactElement {
  const { email } = useUser();
  const [asked, setAsked] = useState<ChangeEmailRequest>();
  const draft = useDraft(changeEmailRequest, { email: "", password: "" });
  const onSave = withFieldRefusals(draft, async (request) => {
    await api.changeEmail(request);
    return () => setAsked(request);
  });
  if (asked) return <ConfirmEmail asked={asked} onBack={() => setAsked(undefined)} />;
  return (
    <FormScreen title={t`Change e-mail`} draft={draft} onSave={onSave} saveLabel={t`Send code`}>
      <Text variant="meta">{t`Your e-mail stays ${email} until you enter the code that we send to the new one. People you have shared a project with will see the new address.`}</Text>
      <EmailField label={t`New e-mail`} />
      <PasswordField label={t`Password`} isNew={false} />
    </FormScreen>
  );
}
