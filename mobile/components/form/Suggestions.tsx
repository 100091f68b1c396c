// Pills under a text field that fill it with a likely value.
import { fold } from "@restoration/core/text/fold";
import type { ReactElement } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { Pill, PillRow } from "../Pills";

const MOST_SHOWN = 6;

export function Suggestions({ name, options }: { name: string; options: string[] }): ReactElement | null {
  const { setValue } = useFormContext();
  const typed: string = useWatch({ name });
  const matches = options.filter((option) => fold(option).includes(fold(typed))).slice(0, MOST_SHOWN);
  if (!matches.length || options.includes(typed)) return null;
  return (
    <PillRow>
      {matches.map((option) => (
        <Pill
          key={option}
          label={option}
          onPress={() => setValue(name, option, { shouldDirty: true, shouldValidate: true })}
        />
      ))}
    </PillRow>
  );
}
