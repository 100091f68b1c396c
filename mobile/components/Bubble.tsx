// One item of a feed, with its date beneath.
import type { ReactElement, ReactNode } from "react";
import { useTheme } from "styled-components/native";
import type { IconName } from "../constants/icons";
import { SPACE } from "../constants/theme";
import { Column, Row } from "./Box";
import { Card } from "./Card";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Props {
  icon: IconName;
  caption: string;
  /** It is the one that the user has just saved. */
  isMarked?: boolean;
  onPress?: () => unknown;
  children: ReactNode;
}

export function Bubble({ icon, caption, isMarked, onPress, children }: Props): ReactElement {
  const { confirm } = useTheme();
  const content = (
    <Column gap="tiny" style={{ paddingBottom: SPACE.medium }}>
      <Card pad="gutter" style={isMarked && { backgroundColor: confirm }}>
        <Row align="flex-start">
          <Icon name={icon} />
          <Column fills>{children}</Column>
        </Row>
      </Card>
      <Text variant="small" align="right" style={{ paddingHorizontal: SPACE.tiny }}>
        {caption}
      </Text>
    </Column>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}
