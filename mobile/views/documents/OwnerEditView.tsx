import { t } from "@lingui/core/macro";
import { preferencesKind, setPreferences } from "@restoration/core/accounts/preferences";
import type { ReactElement } from "react";
import * as z from "zod";
import { FormDialog } from "../../components/form/Form";
import { TextField } from "../../components/form/TextField";
import { useAccountRecords } from "../../hooks/useAccountRecords";
import { useCommit } from "../../hooks/useCommit";
import { isUntouched, useDraft } from "../../hooks/useDraft";
import { fieldLabels } from "../../utils/fieldWords";
import { textInput } from "../../utils/inputs";

const { shape } = preferencesKind;
const schema = z.object({
  ownerName: textInput(shape.ownerName),
  ownerAddress: textInput(shape.ownerAddress),
});

export function OwnerEditView(): ReactElement {
  const commit = useCommit();
  const labels = fieldLabels();
  const { ownerName, ownerAddress } = useAccountRecords().preferences;
  const draft = useDraft(schema, { ownerName, ownerAddress });
  const save = async (typed: z.output<typeof schema>): Promise<void> => {
    const changed = schema.keyof().options.filter((field) => !isUntouched(draft, field));
    const patch = Object.fromEntries(changed.map((field) => [field, typed[field]]));
    if (changed.length) await commit(({ userId }) => setPreferences(userId, patch));
  };
  return (
    <FormDialog title={t`Name and address`} draft={draft} onSave={save}>
      <TextField name="ownerName" label={labels.ownerName} autoCapitalize="words" autoComplete="name" />
      <TextField
        name="ownerAddress"
        label={labels.ownerAddress}
        hint={t`They are printed only on the insurance schedule.`}
        autoComplete="street-address"
        multiline
      />
    </FormDialog>
  );
}
