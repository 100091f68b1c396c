// Corrects an expiry, and logs nothing.
import { t } from "@lingui/core/macro";
import { assetKind } from "@restoration/core/assets/asset";
import type { AssetFile } from "@restoration/core/assets/assetFile";
import type { Renewal } from "@restoration/core/logbook/entry";
import { leadDays } from "@restoration/core/records/fields";
import { edit } from "@restoration/core/records/ops";
import { type ReactElement } from "react";
import * as z from "zod";
import { ExpiryField } from "../../components/form/DateField";
import { FormSheet } from "../../components/form/Form";
import { WholeNumberField } from "../../components/form/TextField";
import { withAssetFile } from "../../components/withFile";
import { useCommit } from "../../hooks/useCommit";
import { useDraft } from "../../hooks/useDraft";
import { fieldLabels } from "../../utils/fieldWords";
import { dayInput, dayText, numberInput, numberText, required } from "../../utils/inputs";
import { renewalTitle } from "../../utils/jobWords";

const expirySchema = z.object({ expiry: required(dayInput), lead: required(numberInput(leadDays)) });

function ExpiryEdit({ file: { asset }, renewal }: { file: AssetFile; renewal: Renewal }): ReactElement {
  const commit = useCommit();
  const [expiryField, leadField] = [`${renewal}Expiry`, `${renewal}Lead`] as const;
  return (
    <FormSheet
      title={renewalTitle(renewal)}
      draft={useDraft(expirySchema, {
        expiry: dayText(asset[expiryField]),
        lead: numberText(asset[leadField]),
      })}
      onSave={({ expiry, lead }) =>
        commit(() => edit(assetKind, asset, { [expiryField]: expiry, [leadField]: lead }))
      }
    >
      <ExpiryField name="expiry" label={fieldLabels()[expiryField]} />
      <WholeNumberField name="lead" label={t`Days of notice`} hint={t`0 to 60`} />
    </FormSheet>
  );
}

export const ExpiryEditView = withAssetFile(ExpiryEdit, { frozen: true });
