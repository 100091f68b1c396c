import type { TextStyle, ViewStyle } from "react-native";

/** Marks a style that comes from a small set of values. Only a browser gains by sharing it. */
export const sharedStyle = <const Style extends TextStyle | ViewStyle>(style: Style): Style => style;
