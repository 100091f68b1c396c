import { t } from "@lingui/core/macro";
import { useState, type ReactElement } from "react";
import { IconButton } from "../Button";
import { TextField } from "./TextField";

export const EmailField = ({ label, submits }: { label?: string; submits?: boolean }): ReactElement => (
  <TextField
    name="email"
    label={label ?? t`E-mail`}
    inputMode="email"
    autoComplete="email"
    autoCapitalize="none"
    autoCorrect={false}
    submits={submits}
  />
);

export const CodeField = ({ submits }: { submits?: boolean }): ReactElement => (
  <TextField
    name="code"
    label={t`Verification code`}
    inputMode="numeric"
    autoComplete="one-time-code"
    submits={submits}
  />
);

interface PasswordProps {
  name?: string;
  label: string;
  isNew: boolean;
  submits?: boolean;
}

export function PasswordField({
  name = "password",
  label,
  isNew,
  submits = true,
}: PasswordProps): ReactElement {
  const [isShown, setShown] = useState(false);
  return (
    <TextField
      name={name}
      label={label}
      hint={isNew ? t`At least 8 characters` : undefined}
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? "new-password" : "current-password"}
      submits={submits}
      button={
        <IconButton
          label={isShown ? t`Hide ${label}` : t`Show ${label}`}
          icon={isShown ? "eye-off-outline" : "eye-outline"}
          colour="meta"
          onPress={() => setShown(!isShown)}
        />
      }
    />
  );
}
