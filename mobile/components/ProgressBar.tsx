import type { ReactElement } from "react";
import { View } from "react-native";
import { useTheme } from "styled-components/native";
import type { Colour } from "../constants/theme";

const HEIGHT = 8;

export function ProgressBar({
  label,
  share,
  colour = "accent",
}: {
  label: string;
  share: number;
  colour?: Colour;
}): ReactElement {
  const theme = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, share)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={{ height: HEIGHT, borderRadius: HEIGHT, overflow: "hidden", backgroundColor: theme.idle }}
    >
      <View
        style={{ width: `${percent}%`, height: HEIGHT, borderRadius: HEIGHT, backgroundColor: theme[colour] }}
      />
    </View>
  );
}
