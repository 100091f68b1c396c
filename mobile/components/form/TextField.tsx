import { useContext, type ReactElement } from "react";
import { useController } from "react-hook-form";
import { View, type ViewStyle } from "react-native";
import { useMaskedInputProps, type Mask } from "react-native-mask-input";
import { TAP_SIZE } from "../../constants/theme";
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
  /** An icon button inside the field's right end. */
  button?: ReactElement;
}

const ROOM_FOR_BUTTON = { paddingRight: TAP_SIZE };
const AT_RIGHT: ViewStyle = { position: "absolute", top: 0, right: 0, bottom: 0, justifyContent: "center" };

export function TextField({
  name,
  label,
  hint,
  fills,
  mask,
  doubt,
  submits,
  button,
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
  const box = (
    <Input
      ref={field.ref}
      aria-label={label}
      isInvalid={fieldState.invalid}
      readOnly={useContext(LockedContext)}
      value={field.value}
      onChangeText={masked.onChangeText}
      onBlur={field.onBlur}
      onSubmitEditing={submits ? submit : undefined}
      style={button && ROOM_FOR_BUTTON}
      {...input}
    />
  );
  return (
    <Field label={label} hint={hint} fills={fills} error={fieldState.error}>
      {button ? (
        <View>
          {box}
          <View style={AT_RIGHT}>{button}</View>
        </View>
      ) : (
        box
      )}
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
