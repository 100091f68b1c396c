import type { ReactElement, ReactNode } from "react";
import { Column } from "./Box";
import { Text } from "./Text";

export const EmptyState = ({
  message,
  children,
}: {
  message: string;
  children?: ReactNode;
}): ReactElement => (
  <Column gap="large" pad="huge" align="center" style={{ flexGrow: 1, justifyContent: "center" }}>
    <Text colour="meta" align="center">
      {message}
    </Text>
    {children}
  </Column>
);
