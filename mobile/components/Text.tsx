import type { ReactElement } from "react";
import { StyleSheet, Text as Words, type TextProps } from "react-native";
import { useTheme } from "styled-components/native";
import { TYPE, type Colour } from "../constants/theme";
import { sharedStyle } from "../utils/sharedStyle";

type Variant = keyof typeof TYPE;
const QUIET: Variant[] = ["meta", "small", "label"];

interface Props extends TextProps {
  variant?: Variant;
  colour?: Colour;
  align?: "center" | "right";
  /** Takes the room that is left in a row. */
  fills?: boolean;
}

export function Text({ variant = "body", colour, align, fills, style, ...rest }: Props): ReactElement {
  const color = useTheme()[colour ?? (QUIET.includes(variant) ? "meta" : "text")];
  const look = {
    ...TYPE[variant],
    color,
    // Without this, a browser lets a long word push its row apart.
    minWidth: 0,
    textAlign: align,
    flex: fills ? 1 : undefined,
    ...StyleSheet.flatten(style),
  };
  return <Words style={sharedStyle(look)} {...rest} />;
}
