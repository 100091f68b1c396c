import { t } from "@lingui/core/macro";
import { findVendor, mergeVendors } from "@restoration/core/projects/purchaseCorrections";
import { vendorKind } from "@restoration/core/projects/purchases";
import { IN_ACCOUNT, remove, save } from "@restoration/core/records/ops";
import { useState, type ReactElement } from "react";
import * as z from "zod";
import { Button } from "../../components/Button";
import { DeleteButton } from "../../components/form/DeleteButton";
import { FormDialog, KEEP_EDITING } from "../../components/form/Form";
import { TextField } from "../../components/form/TextField";
import { Text } from "../../components/Text";
import type { Committed } from "../../data/commit";
import { ask } from "../../hooks/prompts";
import { useVendorUses } from "../../hooks/queries/projects";
import { useAccountRecords } from "../../hooks/useAccountRecords";
import { useCommit } from "../../hooks/useCommit";
import { useDraft } from "../../hooks/useDraft";
import { useGoBack } from "../../hooks/useGoBack";
import { textInput } from "../../utils/inputs";
import { vendorInput } from "./purchaseFields";

const schema = z.object({ name: vendorInput, contactNote: textInput(vendorKind.shape.contactNote) });

const askToMerge = (name: string): Promise<boolean> =>
  ask({
    title: t`There is already a vendor called ${name}`,
    message: t`Merging leaves one vendor, with the parts, invoices and contact notes of both.`,
    action: t`Merge them`,
    tone: "confirm",
    cancelLabel: t`Keep editing`,
  });

export function VendorEditView({ vendorId = "" }: { vendorId?: string }): ReactElement {
  const commit = useCommit();
  const goBack = useGoBack();
  const { vendors } = useAccountRecords();
  const [vendor] = useState(vendors.find(({ id }) => id === vendorId));
  const uses = useVendorUses(vendorId);
  const isInUse = uses && uses.length > 0;
  const others = vendors.filter(({ id }) => id !== vendorId);
  const onSave = async (fields: z.output<typeof schema>): Promise<Committed | typeof KEEP_EDITING> => {
    const namesake = fields.name !== vendor?.name.trim() && findVendor(others, fields.name);
    if (!namesake) return commit((context) => save(context, vendorKind, vendor, IN_ACCOUNT, fields));
    if (!uses || !(await askToMerge(namesake.name))) return KEEP_EDITING;
    return commit(() => mergeVendors(namesake, { ...vendor, ...fields }, uses));
  };
  const twin = vendor && findVendor(others, vendor.name);
  const mergeIntoTwin = async (): Promise<void> => {
    if (!twin || !uses || !(await askToMerge(twin.name))) return;
    await commit(() => mergeVendors(twin, vendor, uses));
    goBack();
  };
  return (
    <FormDialog
      title={vendor ? t`Edit vendor` : t`New vendor`}
      draft={useDraft(schema, { name: vendor?.name ?? "", contactNote: vendor?.contactNote ?? "" })}
      onSave={onSave}
    >
      <TextField name="name" label={t`Name`} autoCapitalize="words" />
      <TextField
        name="contactNote"
        label={t`Contact note`}
        hint={t`Contributors do not see this`}
        multiline
      />
      {twin && (
        <Button label={t`Merge with the other of this name`} icon="git-merge" onPress={mergeIntoTwin} />
      )}
      {isInUse && (
        <Text variant="meta">{t`To delete it, first give its parts and invoices to another vendor.`}</Text>
      )}
      {vendor && isInUse === false && (
        <DeleteButton question={t`Delete this vendor?`} rule={() => [remove(vendor.record)]} />
      )}
    </FormDialog>
  );
}
