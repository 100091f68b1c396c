// Pills that fill a date field with a likely date.
import type { Day } from "@restoration/core/dates/day";
import type { ReactElement } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { dayText } from "../../utils/inputs";
import { Pills, type Choice } from "../Pills";

export function QuickDates({
  name,
  label,
  choices,
}: {
  name: string;
  label: string;
  choices: Choice<Day>[];
}): ReactElement {
  const { setValue } = useFormContext();
  return (
    <Pills
      label={label}
      choices={choices.map((choice) => ({ ...choice, value: dayText(choice.value) }))}
      value={useWatch({ name })}
      onChange={(text) => setValue(name, text, { shouldDirty: true, shouldValidate: true })}
    />
  );
}
