import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { TextField } from "./TextField";

export const EmailField = ({ submits }: { submits?: boolean }): ReactElement => (
  <TextField
    name="email"
    label={t`E-mail`}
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

export const PasswordField = ({
  label,
  isNew,
  submits = true,
}: {
  label: string;
  isNew: boolean;
  submits?: boolean;
}): ReactElement => (
  <TextField
    name="password"
    label={label}
    hint={isNew ? t`At least 8 characters` : undefined}
    secureTextEntry
    autoCapitalize="none"
    autoComplete={isNew ? "new-password" : "current-password"}
    submits={submits}
  />
);
