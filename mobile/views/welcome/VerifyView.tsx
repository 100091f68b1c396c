import { t } from "@lingui/core/macro";
import { verifyRequest } from "@restoration/core/accounts/contract";
import type { ReactElement } from "react";
import { Button } from "../../components/Button";
import { CodeField } from "../../components/form/AccountFields";
import { api, signOut, useUser, verifyEmail } from "../../data/session";
import { showToast } from "../../hooks/prompts";
import { useDraft } from "../../hooks/useDraft";
import { WelcomeForm } from "./WelcomeForm";

export function VerifyView(): ReactElement {
  const { email } = useUser();
  return (
    <WelcomeForm
      title={t`Verify your e-mail`}
      intro={t`We sent a 6-digit code to ${email}. It works for 15 minutes.`}
      progress={2 / 3}
      draft={useDraft(verifyRequest, { code: "" })}
      saveLabel={t`Verify`}
      onSubmit={({ code }) => verifyEmail(code)}
      links={
        <>
          <Button
            label={t`Resend code`}
            tone="link"
            onPress={() => api.resend().then(() => showToast(t`A new code is on its way.`))}
          />
          <Button label={t`Use another address`} tone="link" onPress={signOut} />
        </>
      }
    >
      <CodeField submits />
    </WelcomeForm>
  );
}
