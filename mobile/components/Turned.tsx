// Fills its parent with its content, turned by quarter turns.
import type { Rotation } from "@restoration/core/attachments/attachment";
import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

export function Turned({ by, children }: { by: Rotation; children: ReactNode }): ReactElement {
  const [room, setRoom] = useState({ width: 0, height: 0 });
  if (!by) return <>{children}</>;
  const size = by === 180 ? room : { width: room.height, height: room.width };
  return (
    <View
      style={[StyleSheet.absoluteFill, { alignItems: "center", justifyContent: "center" }]}
      onLayout={({ nativeEvent: { layout } }) => setRoom({ width: layout.width, height: layout.height })}
    >
      <View style={{ ...size, flexShrink: 0, transform: [{ rotate: `${by}deg` }] }}>{children}</View>
    </View>
  );
}
