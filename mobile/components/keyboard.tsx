// Keeps the focused field and a form's button above the keyboard.
import type { ReactElement, ReactNode } from "react";
import type { ScrollViewProps } from "react-native";
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CONFIRM_HEIGHT, SPACE } from "../constants/theme";

export { KeyboardProvider } from "react-native-keyboard-controller";

/** Shrinks to the room above the keyboard. */
export const AboveKeyboard = ({ children }: { children: ReactNode }): ReactElement => (
  <KeyboardAvoidingView behavior="padding" automaticOffset style={{ flex: 1 }}>
    {children}
  </KeyboardAvoidingView>
);

export const RidesKeyboard = ({ children }: { children: ReactNode }): ReactElement => (
  <KeyboardStickyView offset={{ opened: useSafeAreaInsets().bottom }}>{children}</KeyboardStickyView>
);

export const FieldScroll = (props: ScrollViewProps): ReactElement => (
  <KeyboardAwareScrollView
    bottomOffset={CONFIRM_HEIGHT + SPACE.huge * 2}
    keyboardShouldPersistTaps="handled"
    {...props}
  />
);
