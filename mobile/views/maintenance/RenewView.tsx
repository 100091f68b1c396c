// Moves an expiry on, and logs the renewal.
import { t } from "@lingui/core/macro";
import { insuranceOf, isNotRenewing, type Expiry } from "@restoration/core/maintenance/expiry";
import { isRenewedWith, onSamePolicy } from "@restoration/core/maintenance/policy";
import { proposedExpiry, renew } from "@restoration/core/maintenance/renewals";
import { useState, type ReactElement } from "react";
import * as z from "zod";
import { Rows, Section } from "../../components/Card";
import { CheckRow } from "../../components/CheckRow";
import { MoneyField } from "../../components/form/ChoiceFields";
import { ExpiryField } from "../../components/form/DateField";
import { FormDialog } from "../../components/form/Form";
import { Text } from "../../components/Text";
import { showToast } from "../../hooks/prompts";
import { useAssets } from "../../hooks/queries/assets";
import { useDefaultCurrency } from "../../hooks/useAccountRecords";
import { useCommit } from "../../hooks/useCommit";
import { useDraft } from "../../hooks/useDraft";
import { useToday } from "../../hooks/useToday";
import { dotted, formatDay } from "../../utils/format";
import { amountInput, dayText, laterThan, moneyOf } from "../../utils/inputs";
import { expiryTitle } from "../../utils/expiryWords";
import { withExpiry } from "./withExpiry";

function Renew({ expiry }: { expiry: Expiry }): ReactElement {
  const { asset, renewal } = expiry;
  const commit = useCommit();
  const today = useToday();
  const defaultCurrency = useDefaultCurrency();
  const before = expiry.date ?? today;
  const collection = useAssets() ?? [];
  const others = renewal === "insurance" ? onSamePolicy(asset, collection) : [];
  const [choices, setChoices] = useState<Record<string, boolean>>({});
  const isChosen = (other: typeof asset): boolean => choices[other.id] ?? isRenewedWith(asset, other);

  const schema = z.object({ until: laterThan(before), cost: amountInput, currency: z.string() });
  const draft = useDraft(schema, {
    until: dayText(proposedExpiry(expiry, today)),
    cost: "",
    currency: asset.premium?.currency ?? defaultCurrency,
  });
  const save = async ({ until, cost, currency }: z.output<typeof schema>): Promise<void> => {
    const { undo } = await commit((context) => [
      renew(context, expiry, { until, cost: moneyOf(cost, currency) }),
      ...others.filter(isChosen).map((other) => renew(context, insuranceOf(other), { until })),
    ]);
    const date = formatDay(until);
    showToast(t`Renewed until ${date}`, [{ label: t`Undo`, onPress: undo }]);
  };

  const { policyNo } = asset;
  const oldExpiry = formatDay(before);
  return (
    <FormDialog title={expiryTitle(expiry)} draft={draft} onSave={save}>
      <ExpiryField name="until" label={t`New expiry`} />
      <Text variant="meta">{t`The expiry until now is ${oldExpiry}.`}</Text>
      <MoneyField name="cost" label={t`Cost`} currencyName="currency" />
      {others.length > 0 && (
        <Section title={t`Also on policy ${policyNo}`}>
          <Rows>
            {others.map((other) => {
              const date = formatDay(other.insuranceExpiry);
              return (
                <CheckRow
                  key={other.id}
                  label={other.name}
                  detail={dotted(
                    other.insuranceExpiry ? t`Expires ${date}` : t`No expiry yet`,
                    isNotRenewing(insuranceOf(other)) && t`not renewing`,
                  )}
                  isChecked={isChosen(other)}
                  onChange={(isChecked) => setChoices({ ...choices, [other.id]: isChecked })}
                />
              );
            })}
          </Rows>
        </Section>
      )}
    </FormDialog>
  );
}

export const RenewView = withExpiry(Renew);
