// Icons are decoration: the control or the words beside one carry its meaning.
import type { AssetType } from "@restoration/core/assets/asset";
import type { ReactElement } from "react";
import { Text } from "react-native";
import { useTheme } from "styled-components/native";
import { GLYPHS, TYPE_GLYPHS } from "../assets/icons/glyphs";
import Icons from "../assets/icons/Icons.ttf";
import TypeIcons from "../assets/icons/TypeIcons.ttf";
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

export const ICON_FONTS = { Icons, TypeIcons };

interface Props<Name> {
  name: Name;
  size?: number;
  colour?: Colour;
}

interface GlyphProps {
  font: keyof typeof ICON_FONTS;
  character?: string;
  size?: number;
  colour: Colour;
}

function Glyph({ font, character, size = 18, colour }: GlyphProps): ReactElement {
  const style = sharedStyle({
    fontFamily: font,
    fontSize: size,
    color: useTheme()[colour],
    userSelect: "none",
  });
  return (
    <Text aria-hidden allowFontScaling={false} style={style}>
      {character}
    </Text>
  );
}

export const Icon = ({ name, size, colour = "text" }: Props<IconName>): ReactElement => (
  <Glyph font="Icons" character={GLYPHS[name]} size={size} colour={colour} />
);

export const TypeIcon = ({ name, size, colour = "dueText" }: Props<AssetType>): ReactElement => (
  <Glyph font="TypeIcons" character={TYPE_GLYPHS[TYPE_ICONS[name]]} size={size} colour={colour} />
);
