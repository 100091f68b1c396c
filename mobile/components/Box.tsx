// Layout: a column or a row with a gap.
import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps, type ViewStyle } from "react-native";
import { SPACE, type Space } from "../constants/theme";
import { sharedStyle } from "../utils/sharedStyle";

interface Props extends ViewProps {
  gap?: Space;
  pad?: Space;
  fills?: boolean;
  wraps?: boolean;
  align?: ViewStyle["alignItems"];
}

export function Column({ gap, pad, fills, wraps, align, style, ...rest }: Props): ReactElement {
  const layout: ViewStyle = {
    gap: gap && SPACE[gap],
    padding: pad && SPACE[pad],
    flex: fills ? 1 : undefined,
    flexWrap: wraps ? "wrap" : undefined,
    alignItems: align,
  };
  return <View style={sharedStyle({ ...layout, ...StyleSheet.flatten(style) })} {...rest} />;
}

export const Row = ({ gap = "medium", align = "center", style, ...rest }: Props): ReactElement => (
  <Column gap={gap} align={align} style={[{ flexDirection: "row" }, style]} {...rest} />
);
