// Moves an expiry on, and logs the renewal.
import { t } from "@lingui/core/macro";
import type { AssetDetails } from "@restoration/core/assets/assetDetails";
import type { Renewal } from "@restoration/core/logbook/entry";
import {
  isNotRenewing,
  isRenewedWith,
  onSamePolicy,
  proposedExpiry,
  renew,
} from "@restoration/core/maintenance/renewals";
import { useState, type ReactElement } from "react";
import * as z from "zod";
import { Rows, Section } from "../../components/Card";
import { CheckRow } from "../../components/CheckRow";
import { MoneyField } from "../../components/form/ChoiceFields";
import { ExpiryField } from "../../components/form/DateField";
import { FormDialog } from "../../components/form/Form";
import { Text } from "../../components/Text";
import { withAssetDetails } from "../../components/withDetails";
import { showToast } from "../../hooks/prompts";
import { useAssets } from "../../hooks/queries/assets";
import { useDefaultCurrency } from "../../hooks/useAccountRecords";
import { useCommit } from "../../hooks/useCommit";
import { useDraft } from "../../hooks/useDraft";
import { useToday } from "../../hooks/useToday";
import { dotted, formatDay } from "../../utils/format";
import { amountInput, dayText, laterThan, moneyOf } from "../../utils/inputs";
import { renewalTitle } from "../../utils/jobWords";

interface Props {
  details: AssetDetails;
  renewal: Renewal;
}

function Renew({ details: { asset }, renewal }: Props): ReactElement {
  const commit = useCommit();
  const today = useToday();
  const defaultCurrency = useDefaultCurrency();
  const expiry = asset[`${renewal}Expiry`] ?? today;
  const collection = useAssets() ?? [];
  const others = renewal === "insurance" ? onSamePolicy(asset, collection) : [];
  const [choices, setChoices] = useState<Record<string, boolean>>({});
  const isChosen = (other: typeof asset): boolean => choices[other.id] ?? isRenewedWith(asset, other);

  const schema = z.object({ until: laterThan(expiry), cost: amountInput, currency: z.string() });
  const draft = useDraft(schema, {
    until: dayText(proposedExpiry(expiry, today)),
    cost: "",
    currency: asset.premium?.currency ?? defaultCurrency,
  });
  const save = async ({ until, cost, currency }: z.output<typeof schema>): Promise<void> => {
    const { undo } = await commit((context) => [
      renew(context, asset, renewal, until, moneyOf(cost, currency)),
      ...others.filter(isChosen).map((other) => renew(context, other, renewal, until)),
    ]);
    const date = formatDay(until);
    showToast(t`Renewed until ${date}`, [{ label: t`Undo`, onPress: undo }]);
  };

  const { policyNo } = asset;
  const oldExpiry = formatDay(expiry);
  return (
    <FormDialog title={renewalTitle(renewal)} draft={draft} onSave={save}>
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
                    isNotRenewing(other, renewal) && t`not renewing`,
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

export const RenewView = withAssetDetails(Renew, { frozen: true });
