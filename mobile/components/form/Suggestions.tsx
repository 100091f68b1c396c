// Pills under a text field that fill it with a likely value.
import { fold } from "@restoration/core/text/fold";
import type { ReactElement } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { Pill, PillRow } from "../Pills";

const MOST_SHOWN = 6;

interface Props {
  name: string;
  options: string[];
  onChoose?: (option: string) => void;
}

export function Suggestions({ name, options, onChoose }: Props): ReactElement | null {
  const { setValue } = useFormContext();
  const typed: string = useWatch({ name });
  const matches = options.filter((option) => fold(option).includes(fold(typed))).slice(0, MOST_SHOWN);
  if (!matches.length || options.includes(typed)) return null;
  const choose = (option: string): void => {
    setValue(name, option, { shouldDirty: true, shouldValidate: true });
    onChoose?.(option);
  };
  return (
    <PillRow>
      {matches.map((option) => (
        <Pill key={option} label={option} onPress={() => choose(option)} />
      ))}
    </PillRow>
  );
}
