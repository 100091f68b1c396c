import type { ReactElement } from "react";
import styled from "styled-components/native";
import type { IconName } from "../constants/icons";
import { RADIUS, SPACE, type Colour } from "../constants/theme";
import { Column, Row } from "./Box";
import { Icon } from "./Icon";
import { Text } from "./Text";

const CHIP_TONES = {
  overdue: { fill: "danger", text: "dangerText", icon: "alert-circle" },
  due: { fill: "due", text: "dueText", icon: "time" },
  upcoming: { fill: "idle", text: "text", icon: "calendar" },
  paused: { fill: "button", text: "text", icon: "snow" },
  good: { fill: "confirm", text: "text", icon: undefined },
  active: { fill: "active", text: "text", icon: undefined },
  plain: { fill: "idle", text: "text", icon: undefined },
} as const satisfies Record<string, { fill: Colour; text: Colour; icon?: IconName }>;

const Body = styled(Column)<{ $fill: Colour }>`
  flex-direction: row;
  align-items: center;
  flex-shrink: 1;
  gap: ${SPACE.tiny}px;
  padding: ${SPACE.tiny}px ${SPACE.medium}px;
  border-radius: ${RADIUS.chip}px;
  background-color: ${({ theme, $fill }) => theme[$fill]};
`;

interface Props {
  label: string;
  /** Follows the label, on a line of its own if need be, and is never cut short. */
  suffix?: string;
  /** For a narrow place: no icon, and the suffix always on its own line. */
  isStacked?: boolean;
  tone?: keyof typeof CHIP_TONES;
}

export function Chip({ label, suffix, isStacked, tone = "plain" }: Props): ReactElement {
  const { fill, text, icon } = CHIP_TONES[tone];
  if (isStacked) {
    return (
      <Body $fill={fill}>
        <Column style={{ flexShrink: 1 }}>
          <Text variant="small" colour={text} numberOfLines={2}>
            {label}
          </Text>
          <Text variant="small" colour={text}>
            {suffix}
          </Text>
        </Column>
      </Body>
    );
  }
  return (
    <Body $fill={fill}>
      {icon && <Icon name={icon} size={13} colour={text} />}
      <Row gap="tiny" wraps style={{ flexShrink: 1, rowGap: 0 }}>
        <Text variant="small" colour={text} numberOfLines={suffix ? 1 : undefined} style={{ flexShrink: 1 }}>
          {suffix ? `${label} ·` : label}
        </Text>
        {!!suffix && (
          <Text variant="small" colour={text}>
            {suffix}
          </Text>
        )}
      </Row>
    </Body>
  );
}
