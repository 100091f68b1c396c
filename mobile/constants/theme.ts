// Every colour, size and typeface of the app.
const light = {
  page: "#F2F2F2",
  bar: "#FFFFFF",
  hairline: "#D8D8D8",
  card: "#FCFCFC",
  text: "#171717",
  meta: "#636363",
  idle: "#E6E6E6",
  button: "#E1F0FF",
  confirm: "#DDF3E4",
  confirmText: "#18794E",
  danger: "#FFE5E5",
  dangerText: "#B42318",
  due: "#FFE8D7",
  dueText: "#9A3F00",
  active: "#FFCCA7",
  accent: "#F76808",
  link: "#0B6BB8",
  welcome: "#FFDBB2",
  toast: "#171717",
  toastText: "#FFFFFF",
  toastAction: "#FFCCA7",
  scrim: "rgba(0, 0, 0, 0.45)",
};

export type Palette = typeof light;
export type Colour = keyof Palette;

const dark: Palette = {
  ...light,
  page: "#010101",
  bar: "#121212",
  hairline: "#272729",
  card: "#151515",
  text: "#FFFFFF",
  meta: "#A6A6A6",
  idle: "#282828",
  button: "#102A4C",
  confirm: "#113123",
  confirmText: "#4CC38A",
  danger: "#481A1D",
  dangerText: "#FF9592",
  due: "#441F04",
  dueText: "#FFB381",
  active: "#5F2A06",
  link: "#FFFFFF",
  welcome: "#2B1400",
  toast: "#343434",
  scrim: "rgba(60, 60, 60, 0.6)",
};

export const PALETTES = { light, dark };

/** The peach pages before sign-in, where grey and blue need more depth to stay readable. */
export const WELCOME_PALETTES: typeof PALETTES = {
  light: {
    ...light,
    page: light.welcome,
    bar: light.welcome,
    idle: light.card,
    meta: "#5A4630",
    link: "#095794",
  },
  dark: { ...dark, page: dark.welcome, bar: dark.welcome },
};

export const SPACE = { hair: 2, tiny: 4, small: 7, medium: 10, gutter: 13, large: 18, wide: 24, huge: 32 };
export type Space = keyof typeof SPACE;

export const RADIUS = { photo: 5, tile: 8, control: 9, chip: 12, card: 16 };
export const TAP_SIZE = 44;
export const CONFIRM_HEIGHT = 54;
export const COLUMN_WIDTH = 480;

export const FONT = { medium: "Inter_500Medium", bold: "Inter_700Bold" };

export const TYPE = {
  body: { fontFamily: FONT.medium, fontSize: 15, lineHeight: 21 },
  strong: { fontFamily: FONT.bold, fontSize: 15, lineHeight: 21 },
  meta: { fontFamily: FONT.medium, fontSize: 14, lineHeight: 19 },
  small: { fontFamily: FONT.medium, fontSize: 13, lineHeight: 17 },
  label: { fontFamily: FONT.bold, fontSize: 13, lineHeight: 17 },
  title: { fontFamily: FONT.bold, fontSize: 17, lineHeight: 22 },
  heading: { fontFamily: FONT.bold, fontSize: 23, lineHeight: 29 },
  display: { fontFamily: FONT.bold, fontSize: 30, lineHeight: 36 },
};

declare module "styled-components/native" {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- this is how styled-components learns the theme's type
  export interface DefaultTheme extends Palette {}
}
