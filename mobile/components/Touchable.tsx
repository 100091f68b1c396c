// Everything that can be tapped. It shows the press, ignores a second tap while the first works, and shows a failure.
import * as Haptics from "expo-haptics";
import { useRef, type ReactElement } from "react";
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { attempt } from "../hooks/prompts";
import { sharedStyle } from "../utils/sharedStyle";

export interface TouchableProps extends Omit<PressableProps, "onPress" | "onLongPress" | "style"> {
  onPress?: () => unknown;
  /** Opens a menu. */
  onHold?: () => unknown;
  style?: StyleProp<ViewStyle>;
}

export function Touchable({ onPress, onHold, disabled, style, ...rest }: TouchableProps): ReactElement {
  const isWorking = useRef(false);
  const press = async (): Promise<void> => {
    if (isWorking.current || !onPress) return;
    isWorking.current = true;
    await attempt(onPress);
    isWorking.current = false;
  };
  const hold = (): void => {
    Haptics.selectionAsync().catch(() => undefined);
    if (onHold) void attempt(onHold);
  };
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={press}
      onLongPress={onHold && hold}
      style={({ pressed }) =>
        sharedStyle({ ...StyleSheet.flatten(style), opacity: pressed || disabled ? 0.5 : 1 })
      }
      {...rest}
    />
  );
}
