// Dates are typed in the locale's order, which the field shows, and are read back in words.
import { t } from "@lingui/core/macro";
import { firstDayOf, type Day, type LooseDay } from "@restoration/core/dates/day";
import { finestPartOf, partsDownTo, type DayPart } from "@restoration/core/dates/typedDay";
import { useContext, useState, type ReactElement } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { dayMask } from "../../utils/dayMask";
import { formatDay } from "../../utils/format";
import { dayInput, dayText, looseDayInput } from "../../utils/inputs";
import { DAY_LAYOUT } from "../../utils/locale";
import { Column } from "../Box";
import { Pills } from "../Pills";
import { CalendarButton } from "./CalendarButton";
import { LockedContext } from "./contexts";
import { doubtBeforeBuilt, doubtFarOffExpiry } from "./doubts";
import { TextField, type TextFieldProps } from "./TextField";

interface Props extends Omit<TextFieldProps, "hint"> {
  /** Shown until there is a date to read back. */
  hint?: string;
}

function MaskedDateField({
  reading,
  finest,
  hint,
  ...field
}: Props & { reading?: LooseDay | null; finest: DayPart }): ReactElement {
  const { setValue, formState } = useFormContext();
  const isLocked = useContext(LockedContext);
  const choose = (day: Day): void => {
    setValue(field.name, dayText(day), { shouldDirty: true, shouldValidate: formState.isSubmitted });
    field.onChangeText?.(dayText(day));
  };
  const letters = { year: t`YYYY`, month: t`MM`, day: t`DD` };
  const pattern = partsDownTo(finest, DAY_LAYOUT.order)
    .map((part) => letters[part])
    .join(DAY_LAYOUT.separator);
  return (
    <TextField
      inputMode="numeric"
      placeholder={pattern}
      mask={(text = "") => dayMask(text, DAY_LAYOUT)}
      hint={reading ? formatDay(reading) : hint}
      button={
        isLocked ? undefined : (
          <CalendarButton
            label={field.label}
            typed={reading ? firstDayOf(reading) : null}
            onChoose={choose}
          />
        )
      }
      {...field}
    />
  );
}

export function DateField(field: Props): ReactElement {
  const day = dayInput.safeParse(useWatch({ name: field.name })).data;
  return <MaskedDateField {...field} reading={day} finest="day" />;
}

export const ExpiryField = (field: Props): ReactElement => <DateField {...field} doubt={doubtFarOffExpiry} />;

const LENGTHS: Record<DayPart, number> = { year: 4, month: 7, day: 10 };

/** For a past event, of which only the month or the year may be known. One before `builtIn` is asked about. */
export function LooseDateField({
  builtIn = null,
  isBrief,
  ...field
}: Omit<Props, "onChangeText"> & { builtIn?: number | null; isBrief?: boolean }): ReactElement {
  const { setValue } = useFormContext();
  const day = looseDayInput.safeParse(useWatch({ name: field.name })).data;
  const [chosenPart, setChosenPart] = useState<DayPart>("day");
  // Kept so that a tap on the wrong pill can be taken back.
  const [dayAsTyped, setDayAsTyped] = useState<LooseDay | null>(null);
  const finest = day ? finestPartOf(day) : chosenPart;

  const choose = (part: DayPart): void => {
    const known = dayAsTyped ?? day ?? "";
    const text = known.length < LENGTHS[part] ? "" : dayText(known.slice(0, LENGTHS[part]));
    setValue(field.name, text, { shouldDirty: true });
    setDayAsTyped(known);
    setChosenPart(part);
  };
  const choices = [
    { value: "day", label: t`Exact day` },
    { value: "month", label: t`Month only` },
    { value: "year", label: t`Year only` },
  ] as const;
  return (
    <Column>
      <MaskedDateField
        {...field}
        reading={day}
        finest={finest}
        doubt={doubtBeforeBuilt(builtIn)}
        onChangeText={() => setDayAsTyped(null)}
      />
      {!isBrief && (
        <Pills label={t`How exactly it is known`} choices={[...choices]} value={finest} onChange={choose} />
      )}
    </Column>
  );
}
