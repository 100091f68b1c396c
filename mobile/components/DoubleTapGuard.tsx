// Keeps the second tap of a double tap from every control inside, a library's and a modal's too.
import { useState, type ReactElement, type ReactNode } from "react";
import { View, type GestureResponderEvent } from "react-native";
import { watchForRepeats } from "../utils/repeatedTaps";

export function DoubleTapGuard({ children }: { children: ReactNode }): ReactElement {
  const [isRepeat] = useState(watchForRepeats);
  const screenTouch = (event: GestureResponderEvent): boolean => {
    const { pageX, pageY, timestamp } = event.nativeEvent;
    if (isRepeat({ x: pageX, y: pageY, time: timestamp })) event.stopPropagation();
    // On Android, claiming the touch would also take it from scrolling and text selection.
    return false;
  };
  return (
    <View style={{ flex: 1 }} onStartShouldSetResponderCapture={screenTouch}>
      {children}
    </View>
  );
}
