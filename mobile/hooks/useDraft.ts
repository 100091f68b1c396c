// A form whose fields are checked by one schema.
import { zodResolver } from "@hookform/resolvers/zod";
import { isSameValue } from "@restoration/core/records/ops";
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from "react-hook-form";
import type * as z from "zod";

export type Draft<Typed extends FieldValues, Checked> = UseFormReturn<Typed, unknown, Checked>;

export const useDraft = <Typed extends FieldValues, Checked>(
  schema: z.ZodType<Checked, Typed>,
  initial: NoInfer<Typed>,
): Draft<Typed, Checked> =>
  useForm<Typed, unknown, Checked>({
    resolver: zodResolver(schema),
    defaultValues: initial as DefaultValues<Typed>,
  });

/** For a value that its field cannot show exactly, and that must be kept while the field reads as it was opened. */
export function isUntouched<Typed extends FieldValues, Checked>(
  draft: Draft<Typed, Checked>,
  ...names: (keyof Typed & string)[]
): boolean {
  const typed = draft.getValues();
  const opened: FieldValues = draft.formState.defaultValues ?? {};
  return names.every((name) => isSameValue(typed[name], opened[name]));
}
