import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import styled, { useTheme } from "styled-components/native";
import type { IconName } from "../constants/icons";
import { CONFIRM_HEIGHT, RADIUS, SPACE, TAP_SIZE, type Colour } from "../constants/theme";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

const TONES = {
  default: { fill: "button", text: "text" },
  confirm: { fill: "confirm", text: "text" },
  danger: { fill: "danger", text: "dangerText" },
  quiet: { fill: "idle", text: "text" },
  link: { fill: undefined, text: "link" },
} as const;

interface Props extends TouchableProps {
  label: string;
  icon?: IconName;
  tone?: keyof typeof TONES;
  /** A form's pinned confirm button. */
  isTall?: boolean;
  isBusy?: boolean;
}

const Face = styled(Touchable)<{ $fill?: Colour; $height: number }>`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${SPACE.small}px;
  min-width: ${TAP_SIZE}px;
  min-height: ${({ $height }) => $height}px;
  padding: ${SPACE.tiny}px ${SPACE.gutter}px;
  border-radius: ${RADIUS.control}px;
  background-color: ${({ theme, $fill }) => ($fill ? theme[$fill] : "transparent")};
`;

export function Button({
  label,
  icon,
  tone = "default",
  isTall,
  isBusy,
  disabled,
  ...rest
}: Props): ReactElement {
  const { fill, text } = TONES[tone];
  const { accent } = useTheme();
  return (
    <Face $fill={fill} $height={isTall ? CONFIRM_HEIGHT : TAP_SIZE} disabled={disabled || isBusy} {...rest}>
      {isBusy ? <ActivityIndicator color={accent} aria-hidden /> : icon && <Icon name={icon} colour={text} />}
      <Text variant={isTall ? "strong" : "body"} colour={text} align="center" style={{ flexShrink: 1 }}>
        {label}
      </Text>
    </Face>
  );
}

export function IconButton({
  label,
  icon,
  colour,
  size = 24,
  ...rest
}: TouchableProps & { label: string; icon: IconName; colour?: Colour; size?: number }): ReactElement {
  return (
    <Touchable
      aria-label={label}
      style={{ width: TAP_SIZE, height: TAP_SIZE, alignItems: "center", justifyContent: "center" }}
      {...rest}
    >
      <Icon name={icon} size={size} colour={colour} />
    </Touchable>
  );
}
