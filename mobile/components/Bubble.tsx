// One item of a feed, with its date beneath.
import type { ReactElement, ReactNode } from "react";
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
  onPress?: () => unknown;
  children: ReactNode;
}

export function Bubble({ icon, caption, onPress, children }: Props): ReactElement {
  const content = (
    <Column gap="tiny" style={{ paddingBottom: SPACE.medium }}>
      <Card pad="gutter">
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
