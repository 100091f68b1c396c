// Records a sale and archives the asset, in one step.
import { t } from "@lingui/core/macro";
import type { AssetDetails } from "@restoration/core/assets/assetDetails";
import { sell, type Sale } from "@restoration/core/assets/sale";
import type { Day } from "@restoration/core/dates/day";
import { entryKind } from "@restoration/core/logbook/entry";
import { newestValuation } from "@restoration/core/logbook/timeline";
import type { ReactElement } from "react";
import * as z from "zod";
import { LooseDateField } from "../../components/form/DateField";
import { FormDialog } from "../../components/form/Form";
import { MoneyField } from "../../components/form/ChoiceFields";
import { TextField } from "../../components/form/TextField";
import { Text } from "../../components/Text";
import { withAssetDetails } from "../../components/withDetails";
import { useDefaultCurrency } from "../../hooks/useAccountRecords";
import { useCommit } from "../../hooks/useCommit";
import { useDraft } from "../../hooks/useDraft";
import { useToday } from "../../hooks/useToday";
import {
  amountInput,
  dayText,
  keeping,
  looseDayInput,
  moneyOf,
  required,
  textInput,
} from "../../utils/inputs";
import { useAfterSale } from "./useAfterSale";

const saleForm = (today: Day) =>
  z
    .object({
      owner: textInput(entryKind.shape.owner),
      date: required(keeping(looseDayInput, (date) => date > today && { code: "future_date" })),
      amount: amountInput,
      currency: z.string(),
    })
    .transform(({ amount, currency, ...sale }): Sale => ({ ...sale, amount: moneyOf(amount, currency) }));

function Sold({ details: { asset, entries } }: { details: AssetDetails }): ReactElement {
  const commit = useCommit();
  const today = useToday();
  const { offerPack } = useAfterSale();
  const defaultCurrency = useDefaultCurrency();
  const currency = newestValuation(entries)?.amount.currency ?? defaultCurrency;
  const draft = useDraft(saleForm(today), { owner: "", date: dayText(today), amount: "", currency });
  const save = async (sale: Sale): Promise<() => void> => {
    const { undo } = await commit((context) => sell(context, asset, sale));
    return offerPack(asset, undo);
  };
  const { name } = asset;
  return (
    <FormDialog title={t`Sold`} draft={draft} onSave={save} saveLabel={t`Record the sale`}>
      <Text variant="meta">{t`${name} moves to the archive. Its record is kept, it leaves your total, and all its reminders stop, renewals too.`}</Text>
      <TextField name="owner" label={t`Buyer`} autoCapitalize="words" />
      <LooseDateField name="date" label={t`Date`} builtIn={asset.year} />
      <MoneyField name="amount" label={t`Price`} currencyName="currency" />
    </FormDialog>
  );
}

export const SoldView = withAssetDetails(Sold, { frozen: true });
