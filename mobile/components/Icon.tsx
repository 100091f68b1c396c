// Icons are decoration: the control or the words beside one carry its meaning.
import FontAwesome6 from "@expo/vector-icons/FontAwesome6";
import Ionicons from "@expo/vector-icons/Ionicons";
import type { AssetType } from "@restoration/core/assets/asset";
import type { ReactElement } from "react";
import { Text } from "react-native";
import { useTheme } from "styled-components/native";
import type { IconName } from "../constants/icons";
import type { Colour } from "../constants/theme";
import { sharedStyle } from "../utils/sharedStyle";

const TYPE_ICONS: Record<AssetType, string> = {
  car: "car-side",
  boat: "sailboat",
  motorcycle: "motorcycle",
  airplane: "plane",
  tractor: "tractor",
  bicycle: "bicycle",
  other: "gears",
};
const SOLID: string = FontAwesome6.getFontFamily("solid");

export const ICON_FONTS = { ...Ionicons.font, [SOLID]: FontAwesome6.font[SOLID] };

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
  font: string;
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
  <Glyph font={Ionicons.getFontFamily()} code={Number(Ionicons.glyphMap[name])} size={size} colour={colour} />
);

export const TypeIcon = ({ name, size, colour = "dueText" }: Props<AssetType>): ReactElement => (
  <Glyph
    font={SOLID}
    code={FontAwesome6.getRawGlyphMap("solid")[TYPE_ICONS[name]]}
    size={size}
    colour={colour}
  />
);
