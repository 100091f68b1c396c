// A drop-down picker. The library's own control has no role or name, so a labelled one lies over it.
import { t } from "@lingui/core/macro";
import { useContext, useRef, useState, type ReactElement } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { Dropdown, type IDropdownRef } from "react-native-element-dropdown";
import { useTheme } from "styled-components/native";
import { FONT, RADIUS, SPACE, TAP_SIZE } from "../constants/theme";
import { LockedContext } from "./form/contexts";
import { Icon } from "./Icon";
import type { Choice } from "./Pills";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const SEARCH_FROM = 30;

export interface SelectProps<T> {
  label: string;
  choices: Choice<T>[];
  value: T | undefined;
  onChange: (value: T) => unknown;
  isInvalid?: boolean;
}

interface FaceProps {
  label: string;
  chosen?: string;
  isOpen: boolean;
  isInvalid?: boolean;
  onPress: () => void;
}

/** What any picker looks like while it is closed. */
export function SelectFace({ label, chosen, isOpen, isInvalid, onPress }: FaceProps): ReactElement {
  const { card, dangerText, hairline } = useTheme();
  const isLocked = useContext(LockedContext);
  return (
    <Touchable
      role="combobox"
      aria-label={label}
      aria-expanded={isOpen}
      accessibilityValue={{ text: chosen }}
      disabled={isLocked}
      onPress={onPress}
      style={[styles.face, { backgroundColor: card, borderColor: isInvalid ? dangerText : hairline }]}
    >
      <Text fills numberOfLines={2} colour={chosen ? "text" : "meta"} style={{ fontSize: 16 }}>
        {chosen || t`Choose`}
      </Text>
      <Icon name="chevron-down" size={16} colour="meta" />
    </Touchable>
  );
}

export function Select<T>({ label, choices, value, onChange, isInvalid }: SelectProps<T>): ReactElement {
  const theme = useTheme();
  const dropdown = useRef<IDropdownRef>(null);
  const [isOpen, setOpen] = useState(false);
  const chosen = choices.find((choice) => choice.value === value);
  const surface = { backgroundColor: theme.card, borderRadius: RADIUS.control, borderWidth: 1 };
  const letters = { color: theme.text, fontFamily: FONT.medium, fontSize: 16 };
  return (
    <View>
      <View aria-hidden {...{ inert: true }} style={StyleSheet.absoluteFill}>
        <Dropdown
          ref={dropdown}
          data={choices.map((choice, index) => ({ label: choice.label, index }))}
          labelField="label"
          valueField="index"
          placeholder=""
          search={choices.length >= SEARCH_FROM}
          searchPlaceholder={t`Search`}
          searchPlaceholderTextColor={theme.meta}
          inputSearchStyle={{ ...letters, borderRadius: RADIUS.control, borderColor: theme.hairline }}
          accessibilityLabel={label}
          maxHeight={340}
          autoScroll={false}
          inverted={false}
          activeColor={theme.confirm}
          flatListProps={{ role: "listbox" as never, "aria-label": label, initialNumToRender: 24 }}
          style={{ height: TAP_SIZE, opacity: 0 }}
          containerStyle={{ ...surface, borderColor: theme.hairline, overflow: "hidden" }}
          onFocus={() => setOpen(true)}
          onBlur={() => setOpen(false)}
          onChange={({ index }: { index: number }) => choices[index] && onChange(choices[index].value)}
          renderItem={(item: { label: string; index: number }) => {
            const isChosen = choices[item.index] === chosen;
            return (
              <View
                role="option"
                aria-selected={isChosen}
                style={{ padding: SPACE.gutter, backgroundColor: isChosen ? theme.confirm : undefined }}
              >
                <Text>{item.label}</Text>
              </View>
            );
          }}
        />
      </View>
      <SelectFace
        {...{ label, isOpen, isInvalid }}
        chosen={chosen?.label}
        onPress={() => {
          Keyboard.dismiss();
          dropdown.current?.open();
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: TAP_SIZE + SPACE.hair,
    paddingHorizontal: SPACE.gutter,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
});
