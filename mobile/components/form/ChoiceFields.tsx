// Fields that are chosen, not typed.
import { t } from "@lingui/core/macro";
import { CURRENCIES } from "@restoration/core/money/currencies";
import { useContext, useEffect, useState, type ReactElement } from "react";
import { get, useController, useFormContext } from "react-hook-form";
import { Column, Row } from "../Box";
import { CheckRow } from "../CheckRow";
import { Pills, type Choice } from "../Pills";
import { Select } from "../Select";
import { ChosenCurrencyContext } from "./contexts";
import { Field, type FieldProps } from "./Field";
import { DecimalField, type TextFieldProps } from "./TextField";

type Props<T> = FieldProps & { choices: Choice<T>[]; onChoose?: (value: T) => void };

function choiceField(Control: typeof Select) {
  return function ChoiceField<T>({ name, choices, onChoose, ...words }: Props<T>): ReactElement {
    const { field, fieldState } = useController({ name });
    const choose = (value: T): void => {
      field.onChange(value);
      onChoose?.(value);
    };
    return (
      <Field {...words} error={fieldState.error}>
        <Control
          label={words.label}
          choices={choices}
          value={field.value}
          onChange={choose}
          isInvalid={fieldState.invalid}
        />
      </Field>
    );
  };
}

export const SelectField = choiceField(Select);
export const PillField = choiceField(Pills);

export function CheckField({ name, label, hint }: FieldProps): ReactElement {
  const { field } = useController({ name });
  return <CheckRow label={label} detail={hint} isChecked={!!field.value} onChange={field.onChange} />;
}

export const CURRENCY_CHOICES: Choice<string>[] = CURRENCIES.map((code) => ({ value: code, label: code }));

/** A picker follows the currency chosen elsewhere in its form, unless it was chosen too or its amount is stored. */
function useFollowingCurrency(amountName: string, currencyName: string): (currency: string) => void {
  const { formState, setValue } = useFormContext();
  const [chosenInForm, setChosenInForm] = useContext(ChosenCurrencyContext);
  const [follows, setFollows] = useState(!get(formState.defaultValues, amountName));
  useEffect(() => {
    if (follows && chosenInForm) setValue(currencyName, chosenInForm, { shouldDirty: true });
  }, [follows, chosenInForm, currencyName, setValue]);
  return (currency) => {
    setFollows(false);
    setChosenInForm(currency);
  };
}

/** An amount, with its currency in the form's field `currencyName`. */
export function MoneyField({
  currencyName,
  currencyLabel = t`Currency`,
  ...amount
}: TextFieldProps & { currencyName: string; currencyLabel?: string }): ReactElement {
  const onChoose = useFollowingCurrency(amount.name, currencyName);
  return (
    <Row align="flex-start">
      <DecimalField fills {...amount} />
      <Column style={{ width: 124 }}>
        <SelectField
          name={currencyName}
          label={currencyLabel}
          choices={CURRENCY_CHOICES}
          onChoose={onChoose}
        />
      </Column>
    </Row>
  );
}
