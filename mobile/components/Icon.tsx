// Icons are decoration: the control or the words beside one carry its meaning.
import GLYPHS from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json";
import type { AssetType } from "@restoration/core/assets/asset";
import type { ReactElement } from "react";
import { Text } from "react-native";
import { useTheme } from "styled-components/native";
import type { IconName } from "../constants/icons";
import type { Colour } from "../constants/theme";
import { sharedStyle } from "../utils/sharedStyle";

// Seven glyphs of Font Awesome 6, named here to spare the app its 100 KB table of names.
const TYPE_GLYPHS: Record<AssetType, number> = {
  car: 0xf5e4,
  boat: 0xe445,
  motorcycle: 0xf21c,
  airplane: 0xf072,
  tractor: 0xf722,
  bicycle: 0xf206,
  other: 0xf085,
};

export const ICON_FONTS = {
  ionicons: require("@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf"),
  typeIcons: require("@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/FontAwesome6_Solid.ttf"),
};

interface Props<Name> {
  name: Name;
  size?: number;
  colour?: Colour;
}

// The library's own component is three deep and waits for its font, which the app has already done.
function Glyph({
  font,
  code,
  size = 18,
  colour,
}: Omit<Props<never>, "name"> & {
  font: keyof typeof ICON_FONTS;
  code: number;
  colour: Colour;
}): ReactElement {
  const style = sharedStyle({
    fontFamily: font,
    fontSize: size,
    color: useTheme()[colour],
    userSelect: "none",
  });
  return (
    <Text aria-hidden allowFontScaling={false} style={style}>
      {String.fromCodePoint(code)}
    </Text>
  );
}

export const Icon = ({ name, size, colour = "text" }: Props<IconName>): ReactElement => (
  <Glyph font="ionicons" code={GLYPHS[name]} size={size} colour={colour} />
);

export const TypeIcon = ({ name, size, colour = "dueText" }: Props<AssetType>): ReactElement => (
  <Glyph font="typeIcons" code={TYPE_GLYPHS[name]} size={size} colour={colour} />
);
