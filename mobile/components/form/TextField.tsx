import { useContext, type ReactElement } from "react";
import { useController } from "react-hook-form";
import { useMaskedInputProps, type Mask } from "react-native-mask-input";
import { Input, type InputProps } from "../Input";
import { LockedContext, SubmitContext } from "./contexts";
import { doubtThousands } from "./doubts";
import { Field, type FieldProps } from "./Field";
import { useFieldDoubt, type Doubt } from "./useDoubts";

export interface TextFieldProps extends FieldProps, Omit<InputProps, "ref"> {
  mask?: Mask;
  doubt?: Doubt;
  /** The keyboard's return key submits the form. */
  submits?: boolean;
}

export function TextField({
  name,
  label,
  hint,
  fills,
  mask,
  doubt,
  submits,
  onChangeText,
  ...input
}: TextFieldProps): ReactElement {
  const { field, fieldState } = useController({ name });
  const submit = useContext(SubmitContext);
  useFieldDoubt(name, label, doubt);
  const masked = useMaskedInputProps({
    mask,
    value: field.value,
    onChangeText: (text) => {
      field.onChange(text);
      onChangeText?.(text);
    },
  });
  return (
    <Field label={label} hint={hint} fills={fills} error={fieldState.error}>
      <Input
        ref={field.ref}
        aria-label={label}
        isInvalid={fieldState.invalid}
        readOnly={useContext(LockedContext)}
        value={field.value}
        onChangeText={masked.onChangeText}
        onBlur={field.onBlur}
        onSubmitEditing={submits ? submit : undefined}
        {...input}
      />
    </Field>
  );
}

/** For numbers and codes, which the keyboard must not "correct". */
export const IDENTIFIER: Partial<TextFieldProps> = {
  autoCapitalize: "characters",
  autoCorrect: false,
  autoComplete: "off",
};

// Only a currency's sign is dropped, so that "0:20" or "12k" gets a message and is not silently changed.
const decimalMask = (text = ""): RegExp[] => Array<RegExp>(text.length).fill(/[^$£€¥]/);

export const DecimalField = (props: TextFieldProps): ReactElement => (
  <TextField inputMode="decimal" mask={decimalMask} doubt={doubtThousands} {...props} />
);
export const WholeNumberField = (props: TextFieldProps): ReactElement => (
  <TextField inputMode="numeric" {...props} />
);
