// Whether a fact or a paper stays out of what is handed over. It is the form's `isPrivate`.
import { t } from "@lingui/core/macro";
import { useRef, type ReactElement } from "react";
import { useController, useFormContext } from "react-hook-form";
import { Rows } from "../Card";
import { CheckRow } from "../CheckRow";

export function PrivateField({ onChoose }: { onChoose: () => void }): ReactElement {
  const { field } = useController({ name: "isPrivate" });
  const choose = (isPrivate: boolean): void => {
    field.onChange(isPrivate);
    onChoose();
  };
  return (
    <Rows>
      <CheckRow
        label={t`Private`}
        detail={field.value ? t`Left out of what you hand to a buyer` : t`Shown in what you hand to a buyer`}
        isChecked={field.value}
        onChange={choose}
      />
    </Rows>
  );
}

/** A new record's privacy follows what it is, until the owner sets it. */
export function useFollowingPrivacy(isNew: boolean): {
  follow: (isKnownSafe: boolean) => void;
  stopFollowing: () => void;
} {
  const { setValue } = useFormContext();
  const follows = useRef(isNew);
  return {
    follow: (isKnownSafe) => follows.current && setValue("isPrivate", !isKnownSafe, { shouldDirty: true }),
    stopFollowing: () => (follows.current = false),
  };
}
