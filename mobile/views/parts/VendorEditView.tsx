import { t } from "@lingui/core/macro";
import { vendorKind } from "@restoration/core/projects/purchases";
import { IN_ACCOUNT, remove, save } from "@restoration/core/records/ops";
import { useState, type ReactElement } from "react";
import * as z from "zod";
import { DeleteButton } from "../../components/form/DeleteButton";
import { FormDialog } from "../../components/form/Form";
import { TextField } from "../../components/form/TextField";
import { Text } from "../../components/Text";
import { useIsVendorInUse } from "../../hooks/queries/projects";
import { useAccountRecords } from "../../hooks/useAccountRecords";
import { useCommit } from "../../hooks/useCommit";
import { useDraft } from "../../hooks/useDraft";
import { textInput } from "../../utils/inputs";
import { vendorInput } from "./purchaseFields";

const schema = z.object({ name: vendorInput, contactNote: textInput(vendorKind.shape.contactNote) });

export function VendorEditView({ vendorId = "" }: { vendorId?: string }): ReactElement {
  const commit = useCommit();
  const { vendors } = useAccountRecords();
  const [vendor] = useState(vendors.find(({ id }) => id === vendorId));
  const isInUse = useIsVendorInUse(vendorId);
  return (
    <FormDialog
      title={vendor ? t`Edit vendor` : t`New vendor`}
      draft={useDraft(schema, { name: vendor?.name ?? "", contactNote: vendor?.contactNote ?? "" })}
      onSave={(fields) => commit((context) => save(context, vendorKind, vendor, IN_ACCOUNT, fields))}
    >
      <TextField name="name" label={t`Name`} autoCapitalize="words" />
      <TextField
        name="contactNote"
        label={t`Contact note`}
        hint={t`Contributors do not see this`}
        multiline
      />
      {isInUse && (
        <Text variant="meta">{t`To delete it, first give its parts and invoices to another vendor.`}</Text>
      )}
      {vendor && isInUse === false && (
        <DeleteButton question={t`Delete this vendor?`} rule={() => [remove(vendor.record)]} />
      )}
    </FormDialog>
  );
}
