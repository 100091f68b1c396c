// Moves an expiry on, and logs the renewal. A policy is renewed once for all of its assets.
import { plural, t } from "@lingui/core/macro";
import type { Asset } from "@restoration/core/assets/asset";
import type { Expiry } from "@restoration/core/maintenance/expiry";
import { onSamePolicy, renewPolicy } from "@restoration/core/maintenance/policy";
import { renew } from "@restoration/core/maintenance/renewals";
import { inAsset } from "@restoration/core/records/ops";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { ExpiryField } from "../../components/form/DateField";
import { FormDialog } from "../../components/form/Form";
import { Text } from "../../components/Text";
import { showToast } from "../../hooks/prompts";
import { useFrozenAssets } from "../../hooks/queries/assets";
import { useDefaultCurrency } from "../../hooks/useAccountRecords";
import { attachFiles } from "../../hooks/useAttach";
import { useCommit, useNewId } from "../../hooks/useCommit";
import { isUntouched, useDraft } from "../../hooks/useDraft";
import { useToday } from "../../hooks/useToday";
import { expiryTitle } from "../../utils/expiryWords";
import { formatDay } from "../../utils/format";
import { useFormPapers } from "../papers/useFormPapers";
import { AmountField, ChangedDetails, PolicyAssets } from "./RenewFields";
import { chosenInsured, renewFormSchema, renewFormText, type RenewFormValues } from "./renewForm";
import { withExpiry } from "./withExpiry";

function RenewForm({ expiry, collection }: { expiry: Expiry; collection: Asset[] }): ReactElement {
  const commit = useCommit();
  const newId = useNewId();
  const today = useToday();
  const isPolicy = expiry.renewal === "insurance";
  const onPolicy = isPolicy ? [expiry.asset, ...onSamePolicy(expiry.asset, collection)] : [];
  const draft = useDraft(
    renewFormSchema(expiry, today),
    renewFormText(expiry, onPolicy, today, useDefaultCurrency()),
  );
  const papers = useFormPapers([]);
  const isShared = onPolicy.length > 1;
  const count = useWatch({ control: draft.control, name: "insured" }).filter((each) => each.isRenewed).length;

  const save = async (values: RenewFormValues): Promise<void> => {
    // Other assets may spell the insurer or the number in their own way, which stays unless it is edited here.
    const edited = (name: "number" | "issuer"): string | undefined =>
      isUntouched(draft, name) ? undefined : values[name];
    const { until, cost } = values;
    const details = { until, cost, number: edited("number"), issuer: edited("issuer") };
    const insured = chosenInsured(values, onPolicy);
    // Each asset gets its own copy of a paper, so that deleting one asset takes nothing from the others.
    const copies = (isPolicy ? insured : [expiry]).map(({ asset }) => ({
      files: papers.files.map((file) => ({ ...file, id: newId() })),
      destination: { parent: inAsset(asset.id), fields: { ...expiry.paperFields, date: today } },
    }));
    const { undo } = await commit(
      (context) => [
        ...(isPolicy ? renewPolicy(context, insured, details) : [renew(context, expiry, details)]),
        ...copies.map(({ files, destination }) => attachFiles(context, files, destination)),
      ],
      { files: copies.flatMap(({ files }) => files) },
    );
    const date = formatDay(until);
    const message =
      count > 1
        ? plural(count, { one: `# asset renewed until ${date}`, other: `# assets renewed until ${date}` })
        : t`Renewed until ${date}`;
    showToast(message, [{ label: t`Undo`, onPress: undo }]);
  };

  const oldExpiry = formatDay(expiry.date);
  return (
    <FormDialog
      title={expiryTitle(expiry)}
      draft={draft}
      onSave={save}
      hasMoreToLose={papers.hasUnsaved}
      incompleteBecause={isShared && !count ? t`Check the assets to renew.` : undefined}
    >
      <ExpiryField name="until" label={t`New expiry`} />
      {!!expiry.date && <Text variant="meta">{t`The expiry until now is ${oldExpiry}.`}</Text>}
      <AmountField name="cost" label={t`Cost`} hint={isShared ? t`Of the whole policy` : undefined} />
      {papers.list}
      <ChangedDetails expiry={expiry} onPolicy={onPolicy} />
      {isShared && <PolicyAssets expiry={expiry} onPolicy={onPolicy} />}
    </FormDialog>
  );
}

function Renew({ expiry }: { expiry: Expiry }): ReactElement | null {
  const collection = useFrozenAssets();
  return collection ? <RenewForm expiry={expiry} collection={collection} /> : null;
}

export const RenewView = withExpiry(Renew);
