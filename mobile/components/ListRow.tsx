// A row in a card: a label, perhaps a second line, and a value or a control at the right.
import type { ReactElement, ReactNode } from "react";
import type { ViewStyle } from "react-native";
import type { IconName } from "../constants/icons";
import { SPACE, TAP_SIZE, type Colour } from "../constants/theme";
import { Column } from "./Box";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

interface Props extends Omit<TouchableProps, "children"> {
  label: string;
  detail?: string;
  value?: string;
  icon?: IconName;
  colour?: Colour;
  /** The icon at the right. A row that can be tapped has a chevron unless told otherwise. */
  mark?: IconName | null;
  children?: ReactNode;
}

const LAYOUT: ViewStyle = {
  flexDirection: "row",
  alignItems: "center",
  gap: SPACE.medium,
  minHeight: TAP_SIZE + SPACE.tiny,
  paddingHorizontal: SPACE.gutter,
  paddingVertical: SPACE.small,
};

export function ListRow({
  label,
  detail,
  value,
  icon,
  colour,
  mark,
  children,
  ...touch
}: Props): ReactElement {
  const trailing = mark === undefined ? touch.onPress && "chevron-forward" : mark;
  const content = (
    <>
      {icon && <Icon name={icon} colour={colour} />}
      <Column style={{ flexGrow: 1, flexShrink: value ? 0 : 1, maxWidth: value ? "55%" : undefined }}>
        <Text colour={colour}>{label}</Text>
        {!!detail && <Text variant="small">{detail}</Text>}
      </Column>
      {!!value && (
        <Text
          colour={colour === "meta" ? "text" : "meta"}
          align="right"
          style={{ flexGrow: 1, flexShrink: 1 }}
        >
          {value}
        </Text>
      )}
      {children}
      {trailing && <Icon name={trailing} size={16} colour="meta" />}
    </>
  );
  return touch.onPress ? (
    <Touchable style={LAYOUT} {...touch}>
      {content}
    </Touchable>
  ) : (
    <Column style={LAYOUT}>{content}</Column>
  );
}
