import type { ReactElement, ReactNode } from "react";
import styled from "styled-components/native";
import type { IconName } from "../constants/icons";
import { RADIUS, type Colour } from "../constants/theme";
import { Column, Row } from "./Box";
import { Icon } from "./Icon";
import { Text } from "./Text";

const TONES = {
  info: { fill: "button", text: "text" },
  warning: { fill: "due", text: "dueText" },
  danger: { fill: "danger", text: "dangerText" },
} as const;

const Panel = styled(Column)<{ $fill: Colour }>`
  border-radius: ${RADIUS.card}px;
  background-color: ${({ theme, $fill }) => theme[$fill]};
`;

interface Props {
  message: string;
  icon?: IconName;
  tone?: keyof typeof TONES;
  /** Its buttons. */
  children?: ReactNode;
}

export function Banner({
  message,
  icon = "information-circle",
  tone = "info",
  children,
}: Props): ReactElement {
  const { fill, text } = TONES[tone];
  return (
    <Panel $fill={fill} pad="gutter" role={tone === "danger" ? "alert" : undefined}>
      <Row align="flex-start">
        <Icon name={icon} colour={text} />
        <Text variant="meta" colour={text} fills>
          {message}
        </Text>
      </Row>
      {!!children && (
        <Row gap="hair" wraps style={{ justifyContent: "flex-end", marginBottom: -10 }}>
          {children}
        </Row>
      )}
    </Panel>
  );
}
