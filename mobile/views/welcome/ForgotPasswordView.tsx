import { t } from "@lingui/core/macro";
import { forgotRequest, resetRequest } from "@restoration/core/accounts/contract";
import { useState, type ReactElement } from "react";
import { Button } from "../../components/Button";
import { CodeField, EmailField, PasswordField } from "../../components/form/AccountFields";
import { api, resetPassword } from "../../data/session";
import { showToast } from "../../hooks/prompts";
import { useDraft } from "../../hooks/useDraft";
import { useGoBack } from "../../hooks/useGoBack";
import { WelcomeForm } from "./WelcomeForm";

const BackToSignIn = (): ReactElement => <Button label={t`Back`} tone="link" onPress={useGoBack()} />;

function NewPassword({ email }: { email: string }): ReactElement {
  const resend = (): Promise<void> =>
    api.forgot(email).then(() => showToast(t`Asked again. Codes are sent at most every 30 seconds.`));
  return (
    <WelcomeForm
      title={t`Choose a new password`}
      intro={t`If ${email} has an account, a 6-digit code is on its way.`}
      progress={2 / 3}
      draft={useDraft(resetRequest, { email, code: "", password: "" })}
      saveLabel={t`Reset password`}
      onSubmit={resetPassword}
      links={
        <>
          <Button label={t`Resend code`} tone="link" onPress={resend} />
          <BackToSignIn />
        </>
      }
    >
      <CodeField />
      <PasswordField label={t`New password`} isNew />
    </WelcomeForm>
  );
}

export function ForgotPasswordView({ email = "" }: { email?: string }): ReactElement {
  const [sentTo, setSentTo] = useState<string>();
  const draft = useDraft(forgotRequest, { email });
  if (sentTo) return <NewPassword email={sentTo} />;
  return (
    <WelcomeForm
      title={t`Forgot password`}
      intro={t`We will e-mail you a code to set a new one.`}
      progress={1 / 3}
      draft={draft}
      saveLabel={t`Send code`}
      onSubmit={(values) => api.forgot(values.email).then(() => setSentTo(values.email))}
      links={<BackToSignIn />}
    >
      <EmailField />
    </WelcomeForm>
  );
}
