// The server's refusals of an address, a password or a code are shown beside that field.
import { t } from "@lingui/core/macro";
import type { FieldValues, Path } from "react-hook-form";
import type { Draft } from "../../hooks/useDraft";
import { ApiFailure } from "../../services/api/client";
import { failureWords } from "../../utils/failureWords";
import { KEEP_EDITING, type FormProps } from "./Form";

const FIELD_AT_FAULT: Record<string, string> = {
  wrong_password: "password",
  email_taken: "email",
  email_in_use: "email",
  own_email: "email",
  address_refused: "email",
  wrong_code: "code",
  code_expired: "code",
};

/** A user who is signed in gave no address with the password, so that cannot be what is wrong. */
const signedInWords = (failure: ApiFailure): string =>
  failure.code === "wrong_password" ? t`That password is not right.` : failureWords(failure);

export function withFieldRefusals<Typed extends FieldValues, Checked>(
  draft: Draft<Typed, Checked>,
  onSave: FormProps<Typed, Checked>["onSave"],
  wordsFor = signedInWords,
): FormProps<Typed, Checked>["onSave"] {
  return (values) =>
    onSave(values).catch((error: unknown) => {
      const field = error instanceof ApiFailure && FIELD_AT_FAULT[error.code];
      if (!field) throw error;
      draft.setError(field as Path<Typed>, { type: "server", message: wordsFor(error) });
      return KEEP_EDITING;
    });
}
