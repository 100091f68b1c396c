// Lifts the toast by the height of what it holds, while its screen is in front.
import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { usePrompts } from "../hooks/prompts";

const liftToastBy = (height: number): void =>
  usePrompts.setState(({ toastLift }) => ({ toastLift: toastLift + height }));

export function BelowToast({ children }: { children: ReactNode }): ReactElement {
  const [height, setHeight] = useState(0);
  useFocusEffect(
    useCallback(() => {
      liftToastBy(height);
      return () => liftToastBy(-height);
    }, [height]),
  );
  return <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>{children}</View>;
}
