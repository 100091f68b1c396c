// A browser sets an inline style one property at a time, on every element. A registered style is one class for all.
import { StyleSheet, type TextStyle, type ViewStyle } from "react-native";

const registered = new Map<string, TextStyle | ViewStyle>();

/** For styles that come from a small set of values, such as the theme's. */
export function sharedStyle<const Style extends TextStyle | ViewStyle>(style: Style): Style {
  const key = JSON.stringify(style);
  if (!registered.has(key)) registered.set(key, StyleSheet.create({ style: style as TextStyle }).style);
  return registered.get(key) as Style;
}
