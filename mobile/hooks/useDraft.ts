// A form whose fields are checked by one schema.
import { zodResolver } from "@hookform/resolvers/zod";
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
