import { t } from "@lingui/core/macro";
import { StackActions, useNavigation } from "@react-navigation/native";
import { signInRequest, signUpRequest } from "@restoration/core/accounts/contract";
import type { ReactElement } from "react";
import { Button } from "../../components/Button";
import { EmailField, PasswordField } from "../../components/form/AccountFields";
import { LegalLinks } from "../../components/LegalLinks";
import { signIn, signUp, useSession, type Session } from "../../data/session";
import { useDraft } from "../../hooks/useDraft";
import { WelcomeForm } from "./WelcomeForm";

export function SignUpView(): ReactElement {
  const navigation = useNavigation();
  return (
    <WelcomeForm
      title={t`Restoration Tracker`}
      intro={t`The whole record of everything you collect, and a reminder before anything lapses.`}
      progress={1 / 3}
      draft={useDraft(signUpRequest, { email: "", password: "" })}
      saveLabel={t`Sign up`}
      onSubmit={signUp}
      links={
        <>
          <Button
            label={t`Sign in`}
            tone="link"
            onPress={() => navigation.dispatch(StackActions.replace("SignIn"))}
          />
          <LegalLinks />
        </>
      }
    >
      <EmailField />
      <PasswordField label={t`Password`} isNew />
    </WelcomeForm>
  );
}

function signInWords(session: Session): { title: string; intro: string } {
  const isSignedOut = session.phase === "signedOut";
  if (isSignedOut && session.wasDeleted)
    return { title: t`Account deleted`, intro: t`Nothing of that account is left on this phone.` };
  return {
    title: t`Welcome back`,
    intro:
      isSignedOut && session.endedFor
        ? t`Your session has ended. Any work that has not synced is kept for you.`
        : t`Your collection is where you left it.`,
  };
}

export function SignInView(): ReactElement {
  const navigation = useNavigation();
  const session = useSession();
  const endedFor = session.phase === "signedOut" ? session.endedFor : undefined;
  const draft = useDraft(signInRequest, { email: endedFor ?? "", password: "" });
  return (
    <WelcomeForm
      {...signInWords(session)}
      progress={2 / 3}
      draft={draft}
      saveLabel={t`Sign in`}
      onSubmit={signIn}
      links={
        <>
          <Button
            label={t`Forgot password`}
            tone="link"
            onPress={() => navigation.navigate("ForgotPassword", { email: draft.getValues("email") })}
          />
          <Button
            label={t`Sign up`}
            tone="link"
            onPress={() => navigation.dispatch(StackActions.replace("SignUp"))}
          />
        </>
      }
    >
      <EmailField />
      <PasswordField label={t`Password`} isNew={false} />
    </WelcomeForm>
  );
}
