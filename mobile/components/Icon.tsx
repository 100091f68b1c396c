// Icons are decoration: the control or the words beside one carry its meaning.
import createIconSet from "@expo/vector-icons/build/createIconSet";
import Ionicons from "@expo/vector-icons/Ionicons";
import type { AssetType } from "@restoration/core/assets/asset";
import type { ReactElement } from "react";
import { useTheme } from "styled-components/native";
import type { IconName } from "../constants/icons";
import type { Colour } from "../constants/theme";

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
const TypeGlyph = createIconSet(
  TYPE_GLYPHS,
  "FontAwesome6Free-Solid",
  require("@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/FontAwesome6_Solid.ttf"),
);

export const ICON_FONTS = { ...Ionicons.font, ...TypeGlyph.font };

interface Props<Name> {
  name: Name;
  size?: number;
  colour?: Colour;
}

export const Icon = ({ name, size = 18, colour = "text" }: Props<IconName>): ReactElement => (
  <Ionicons name={name} size={size} color={useTheme()[colour]} aria-hidden />
);

export const TypeIcon = ({ name, size = 18, colour = "dueText" }: Props<AssetType>): ReactElement => (
  <TypeGlyph name={name} size={size} color={useTheme()[colour]} aria-hidden />
);
