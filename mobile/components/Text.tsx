import type { ReactElement } from "react";
import type { TextProps } from "react-native";
import styled from "styled-components/native";
import { TYPE, type Colour } from "../constants/theme";

type Variant = keyof typeof TYPE;
const QUIET: Variant[] = ["meta", "small", "label"];

interface Props extends TextProps {
  variant?: Variant;
  colour?: Colour;
  align?: "center" | "right";
  /** Takes the room that is left in a row. */
  fills?: boolean;
}

const Words = styled.Text<{ $colour: Colour }>`
  color: ${({ theme, $colour }) => theme[$colour]};
`;

export function Text({ variant = "body", colour, align, fills, style, ...rest }: Props): ReactElement {
  return (
    <Words
      $colour={colour ?? (QUIET.includes(variant) ? "meta" : "text")}
      style={[TYPE[variant], align && { textAlign: align }, fills && { flex: 1 }, style]}
      {...rest}
    />
  );
}
