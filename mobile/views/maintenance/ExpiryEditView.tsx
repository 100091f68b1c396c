// Corrects an expiry, and logs nothing.
import { t } from "@lingui/core/macro";
import { assetKind } from "@restoration/core/assets/asset";
import type { AssetDetails } from "@restoration/core/assets/assetDetails";
import type { Renewal } from "@restoration/core/logbook/entry";
import { leadDays } from "@restoration/core/records/fields";
import { edit } from "@restoration/core/records/ops";
import { type ReactElement } from "react";
import * as z from "zod";
import { ExpiryField } from "../../components/form/DateField";
import { FormDialog } from "../../components/form/Form";
import { WholeNumberField } from "../../components/form/TextField";
import { withAssetDetails } from "../../components/withDetails";
import { useCommit } from "../../hooks/useCommit";
import { useDraft } from "../../hooks/useDraft";
import { fieldLabels } from "../../utils/fieldWords";
import { dayInput, dayText, numberInput, numberText, required } from "../../utils/inputs";
import { renewalTitle } from "../../utils/jobWords";

const expirySchema = z.object({ expiry: required(dayInput), lead: required(numberInput(leadDays)) });

function ExpiryEdit({
  details: { asset },
  renewal,
}: {
  details: AssetDetails;
  renewal: Renewal;
}): ReactElement {
  const commit = useCommit();
  const [expiryField, leadField] = [`${renewal}Expiry`, `${renewal}Lead`] as const;
  return (
    <FormDialog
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
    </FormDialog>
  );
}

export const ExpiryEditView = withAssetDetails(ExpiryEdit, { frozen: true });
