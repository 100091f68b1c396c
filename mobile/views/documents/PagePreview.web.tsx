// The page is laid out at paper width, and scaled down to the screen.
import { useState, type ReactElement } from "react";
import { View } from "react-native";

const PAPER_WIDTH = 680;

export function PagePreview({ html, label }: { html: string; label: string }): ReactElement {
  const [{ width, height }, setSize] = useState({ width: PAPER_WIDTH, height: 0 });
  const scale = width / PAPER_WIDTH || 1;
  return (
    <View style={{ flex: 1, overflow: "hidden" }} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <iframe
        title={label}
        srcDoc={html}
        sandbox="allow-same-origin"
        style={{
          position: "absolute",
          border: 0,
          width: PAPER_WIDTH,
          height: height / scale,
          transform: `scale(${scale})`,
          transformOrigin: "0 0",
        }}
      />
    </View>
  );
}
