// One row of a card, for lists that draw their rows separately.
import type { ReactElement, ReactNode } from "react";

import { useTheme } from "styled-components/native";
import { RADIUS, SPACE } from "../constants/theme";
import { Column } from "./Box";
import { Hairline } from "./Card";

export function CardSlice({
  isFirst,
  isLast,
  children,
}: {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}): ReactElement {
  const [top, bottom] = [isFirst ? RADIUS.card : 0, isLast ? RADIUS.card : 0];
  return (
    <Column
      style={{
        backgroundColor: useTheme().card,
        borderTopLeftRadius: top,
        borderTopRightRadius: top,
        borderBottomLeftRadius: bottom,
        borderBottomRightRadius: bottom,
        marginTop: isFirst ? SPACE.small : 0,
        marginBottom: isLast ? SPACE.small : 0,
      }}
    >
      {!isFirst && <Hairline />}
      {children}
    </Column>
  );
}
