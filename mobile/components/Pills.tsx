// One choice among a few, all in view.
import type { ReactElement } from "react";
import { ScrollView } from "react-native";
import styled from "styled-components/native";
import type { IconName } from "../constants/icons";
import { SPACE, TAP_SIZE } from "../constants/theme";
import { Column, Row } from "./Box";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

export interface Choice<T> {
  value: T;
  label: string;
}

const Face = styled(Column)<{ $isActive: boolean }>`
  padding: ${SPACE.small}px ${SPACE.gutter}px;
  border-radius: ${TAP_SIZE}px;
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${SPACE.hair}px;
  background-color: ${({ theme, $isActive }) => ($isActive ? theme.active : theme.idle)};
`;

export const Pill = ({
  label,
  icon,
  isActive = false,
  ...touch
}: TouchableProps & { label: string; icon?: IconName; isActive?: boolean }): ReactElement => (
  <Touchable
    style={{ minHeight: TAP_SIZE, minWidth: TAP_SIZE, maxWidth: "100%", justifyContent: "center" }}
    {...touch}
  >
    <Face $isActive={isActive}>
      {icon && <Icon name={icon} size={14} />}
      <Text variant="meta" colour="text" style={{ flexShrink: 1 }}>
        {label}
      </Text>
    </Face>
  </Touchable>
);

export const CheckPill = (props: {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => unknown;
}): ReactElement => (
  <Pill
    label={props.label}
    icon={props.isChecked ? "checkmark" : "add"}
    role="checkbox"
    aria-checked={props.isChecked}
    isActive={props.isChecked}
    onPress={() => props.onChange(!props.isChecked)}
  />
);

export const PillRow = styled(Row).attrs({ wraps: true })`
  row-gap: 0px;
  column-gap: ${SPACE.small}px;
`;

interface Props<T> {
  label: string;
  choices: Choice<T>[];
  value: T | undefined;
  onChange: (value: T) => unknown;
  /** Above a list, pills scroll sideways instead of taking more lines. */
  scrolls?: boolean;
}

export function Pills<T>({ label, choices, value, onChange, scrolls }: Props<T>): ReactElement {
  const pills = (
    <PillRow role="radiogroup" aria-label={label} style={scrolls && { flexWrap: "nowrap" }}>
      {choices.map((choice) => (
        <Pill
          key={choice.label}
          label={choice.label}
          role="radio"
          aria-checked={choice.value === value}
          isActive={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </PillRow>
  );
  if (!scrolls) return pills;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0 }}
      contentContainerStyle={{ paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.tiny }}
    >
      {pills}
    </ScrollView>
  );
}
