// A name that is chosen from a menu, which offers to create what is typed.
import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { usePrompts } from "../../hooks/prompts";
import { SelectFace } from "../Select";
import { Field, type FieldProps } from "./Field";

export function PickOrCreateField({
  name,
  options,
  ...words
}: FieldProps & { options: string[] }): ReactElement {
  const { field, fieldState } = useController({ name });
  const open = (): void =>
    usePrompts.setState({
      prompt: {
        title: words.label,
        actions: [...new Set(options)].map((label) => ({ label, onPress: () => field.onChange(label) })),
        create: (typed) => ({
          label: t`Create “${typed}”`,
          icon: "add",
          onPress: () => field.onChange(typed),
        }),
      },
    });
  return (
    <Field {...words} error={fieldState.error}>
      <SelectFace
        label={words.label}
        chosen={field.value}
        isOpen={false}
        isInvalid={fieldState.invalid}
        onPress={open}
      />
    </Field>
  );
}
