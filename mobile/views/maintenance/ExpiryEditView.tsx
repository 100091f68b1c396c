// Corrects an expiry, and logs nothing.
import { t } from "@lingui/core/macro";
import type { Expiry } from "@restoration/core/maintenance/expiry";
import { leadDays } from "@restoration/core/records/fields";
import { type ReactElement } from "react";
import * as z from "zod";
import { ExpiryField } from "../../components/form/DateField";
import { FormDialog } from "../../components/form/Form";
import { WholeNumberField } from "../../components/form/TextField";
import { useCommit } from "../../hooks/useCommit";
import { useDraft } from "../../hooks/useDraft";
import { expiryLabels, expiryTitle } from "../../utils/expiryWords";
import { dayInput, dayText, numberInput, numberText, required } from "../../utils/inputs";
import { withExpiry } from "./withExpiry";

const expirySchema = z.object({ date: required(dayInput), lead: required(numberInput(leadDays)) });

function ExpiryEdit({ expiry }: { expiry: Expiry }): ReactElement {
  const commit = useCommit();
  return (
    <FormDialog
      title={expiryTitle(expiry)}
      draft={useDraft(expirySchema, { date: dayText(expiry.date), lead: numberText(expiry.lead) })}
      onSave={(fields) => commit(() => expiry.edit(fields))}
    >
      <ExpiryField name="date" label={expiryLabels(expiry).date} />
      <WholeNumberField name="lead" label={t`Days of notice`} hint={t`0 to 60`} />
    </FormDialog>
  );
}

export const ExpiryEditView = withExpiry(ExpiryEdit);
