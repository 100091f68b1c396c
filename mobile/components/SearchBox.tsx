import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useTheme } from "styled-components/native";
import { SPACE, TAP_SIZE } from "../constants/theme";
import { IconButton } from "./Button";
import { Icon } from "./Icon";
import { Input } from "./Input";

interface Props {
  placeholder: string;
  value: string;
  autoFocus?: boolean;
  onChange: (text: string) => void;
}

export function SearchBox({ placeholder, value, autoFocus, onChange }: Props): ReactElement {
  const { idle } = useTheme();
  return (
    <View style={{ justifyContent: "center" }}>
      <Input
        role="searchbox"
        aria-label={t`Search`}
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        style={{
          backgroundColor: idle,
          borderColor: idle,
          paddingLeft: SPACE.huge + SPACE.tiny,
          paddingRight: TAP_SIZE,
        }}
      />
      <View pointerEvents="none" style={{ position: "absolute", left: SPACE.medium }}>
        <Icon name="search" colour="meta" />
      </View>
      {!!value && (
        <View style={{ position: "absolute", right: 0 }}>
          <IconButton label={t`Clear`} icon="close-circle" colour="meta" onPress={() => onChange("")} />
        </View>
      )}
    </View>
  );
}
