// Pinch to zoom, drag while zoomed, and tap twice to go back.
import { useState, type ReactElement, type ReactNode } from "react";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const MOST_ZOOM = 6;

export function Zoomable({ children }: { children: ReactNode }): ReactElement {
  const [isZoomed, setZoomed] = useState(false);
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const settle = (to: number): void => {
    "worklet";
    scale.value = withSpring(to);
    if (to === 1) {
      x.value = withSpring(0);
      y.value = withSpring(0);
    }
    scheduleOnRN(setZoomed, to > 1);
  };
  const gestures = Gesture.Simultaneous(
    Gesture.Pinch()
      .onChange(({ scaleChange }) => (scale.value *= scaleChange))
      .onEnd(() => settle(Math.min(MOST_ZOOM, Math.max(1, scale.value)))),
    // Until it is zoomed, a drag belongs to the carousel around it.
    Gesture.Pan()
      .enabled(isZoomed)
      .onChange(({ changeX, changeY }) => {
        x.value += changeX;
        y.value += changeY;
      }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => settle(scale.value > 1 ? 1 : 2.5)),
  );
  const moved = useAnimatedStyle(() => ({
    transform: [{ translateX: x.value }, { translateY: y.value }, { scale: scale.value }],
  }));
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <GestureDetector gesture={gestures}>
        <Animated.View style={[{ flex: 1 }, moved]}>{children}</Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
