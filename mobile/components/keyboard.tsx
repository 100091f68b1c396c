// Keeps the focused field and a form's button above the keyboard.
import { useRef, type ReactElement, type ReactNode, type RefObject } from "react";
import { ScrollView, TextInput, type LayoutChangeEvent, type ScrollViewProps, type View } from "react-native";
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

/** For use inside `AboveKeyboard`. When it shrinks, iOS would leave the focused field below its lower edge. */
export function ShrinkingScroll(props: ScrollViewProps): ReactElement {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null) as RefObject<View>;
  const showFocusedField = ({ nativeEvent: { layout } }: LayoutChangeEvent): void =>
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_left, top, _width, height) =>
      scroll.current?.scrollTo({
        y: Math.max(0, top + height + SPACE.gutter - layout.height),
        animated: false,
      }),
    );
  return <ScrollView ref={scroll} innerViewRef={content} onLayout={showFocusedField} {...props} />;
}
