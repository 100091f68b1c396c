// Dates are typed in the locale's order, which the field shows, and are read back in words.
import { t } from "@lingui/core/macro";
import { firstDayOf } from "@restoration/core/dates/day";
import { finestPartOf, partsDownTo, type DayPart } from "@restoration/core/dates/typedDay";
import { useState, type ReactElement } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { dayMask } from "../../utils/dayMask";
import { formatDay } from "../../utils/format";
import { dayText, looseDayInput } from "../../utils/inputs";
import { DAY_LAYOUT } from "../../utils/locale";
import { Column } from "../Box";
import { Pills } from "../Pills";
import { TextField, type TextFieldProps } from "./TextField";

const useTypedDay = (name: string): string | null => looseDayInput.safeParse(useWatch({ name })).data ?? null;

export function DateField({
  finest = "day",
  hint,
  ...field
}: TextFieldProps & { finest?: DayPart }): ReactElement {
  const day = useTypedDay(field.name);
  const letters = { year: t`YYYY`, month: t`MM`, day: t`DD` };
  const pattern = partsDownTo(finest, DAY_LAYOUT.order)
    .map((part) => letters[part])
    .join(DAY_LAYOUT.separator);
  return (
    <TextField
      inputMode="numeric"
      placeholder={pattern}
      mask={(text = "") => dayMask(text, DAY_LAYOUT, finest)}
      hint={hint ?? (day && finestPartOf(day) === finest && finest !== "year" ? formatDay(day) : undefined)}
      {...field}
    />
  );
}

const LENGTHS: Record<DayPart, number> = { year: 4, month: 7, day: 10 };

/** For an old event, of which only the month or the year may be known. */
export function LooseDateField(field: TextFieldProps): ReactElement {
  const { setValue } = useFormContext();
  const day = useTypedDay(field.name);
  const [finest, setFinest] = useState<DayPart>(day ? finestPartOf(day) : "day");
  const choose = (part: DayPart): void => {
    const isKnown = day && day.length >= LENGTHS[part];
    setValue(field.name, isKnown ? dayText(firstDayOf(day).slice(0, LENGTHS[part])) : "", {
      shouldDirty: true,
    });
    setFinest(part);
  };
  const choices = [
    { value: "day", label: t`Exact day` },
    { value: "month", label: t`Month only` },
    { value: "year", label: t`Year only` },
  ] as const;
  return (
    <Column>
      <DateField {...field} finest={finest} />
      <Pills label={t`How exactly it is known`} choices={[...choices]} value={finest} onChange={choose} />
    </Column>
  );
}
