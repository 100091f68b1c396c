// What a renewal may change besides the date, and which assets of a policy it covers.
import { t } from "@lingui/core/macro";
import type { Asset } from "@restoration/core/assets/asset";
import { insuranceOf, isNotRenewing, type Expiry } from "@restoration/core/maintenance/expiry";
import { hasOnePremium } from "@restoration/core/maintenance/policy";
import { Fragment, type ReactElement } from "react";
import { useFormContext, useFormState, useWatch } from "react-hook-form";
import { Rows, Section } from "../../components/Card";
import { CheckRow } from "../../components/CheckRow";
import { Fold } from "../../components/Fold";
import { MoneyField } from "../../components/form/ChoiceFields";
import type { FieldProps } from "../../components/form/Field";
import { IDENTIFIER, TextField } from "../../components/form/TextField";
import { expiryLabels } from "../../utils/expiryWords";
import { fieldLabels } from "../../utils/fieldWords";
import { dotted, formatDay } from "../../utils/format";
import type { RenewFormText } from "./renewForm";

export interface RenewProps {
  expiry: Expiry;
  /** The expiry's own asset, and then the others on its policy. Empty unless it is insurance. */
  onPolicy: Asset[];
}

export const AmountField = ({ name, ...words }: FieldProps): ReactElement => (
  <MoneyField {...words} name={`${name}.amount`} currencyName={`${name}.currency`} />
);

function PolicyFigures({ onPolicy }: Pick<RenewProps, "onPolicy">): ReactElement {
  const insured = useWatch<RenewFormText, "insured">({ name: "insured" });
  const { errors } = useFormState<RenewFormText>();
  const labels = fieldLabels();
  const isPremiumShared = hasOnePremium(onPolicy);
  return (
    <>
      {isPremiumShared && <AmountField name="premium" label={labels.premium} />}
      {onPolicy.map((asset, index) => {
        if (!insured[index]?.isRenewed && !errors.insured?.[index]) return null;
        const whose = onPolicy.length > 1 && asset.name;
        return (
          <Fragment key={asset.id}>
            <AmountField name={`insured.${index}.agreedValue`} label={dotted(labels.agreedValue, whose)} />
            {!isPremiumShared && (
              <AmountField name={`insured.${index}.premium`} label={dotted(labels.premium, whose)} />
            )}
          </Fragment>
        );
      })}
    </>
  );
}

export function ChangedDetails({ expiry, onPolicy }: RenewProps): ReactElement {
  const { number, issuer, premium, insured } = useFormState<RenewFormText>().errors;
  const labels = expiryLabels(expiry);
  return (
    <Fold label={labels.changes} mustShow={!!(number ?? issuer ?? premium ?? insured)}>
      {!!labels.issuer && <TextField name="issuer" label={labels.issuer} autoCapitalize="words" />}
      <TextField name="number" label={labels.number} {...IDENTIFIER} />
      {onPolicy.length > 0 && <PolicyFigures onPolicy={onPolicy} />}
    </Fold>
  );
}

export function PolicyAssets({ expiry, onPolicy }: RenewProps): ReactElement {
  const { setValue } = useFormContext<RenewFormText>();
  const insured = useWatch<RenewFormText, "insured">({ name: "insured" });
  const policyNo = expiry.number;
  const differenceOf = (other: Expiry): string => {
    const date = formatDay(other.date);
    return dotted(
      other.date !== expiry.date && (other.date ? t`Expires ${date}` : t`No expiry yet`),
      isNotRenewing(other) && t`Not renewing`,
    );
  };
  return (
    <Section title={t`On policy ${policyNo}`}>
      <Rows>
        {onPolicy.map((asset, index) => (
          <CheckRow
            key={asset.id}
            label={asset.name}
            detail={differenceOf(insuranceOf(asset))}
            isChecked={!!insured[index]?.isRenewed}
            onChange={(isChecked) => setValue(`insured.${index}.isRenewed`, isChecked, { shouldDirty: true })}
          />
        ))}
      </Rows>
    </Section>
  );
}
