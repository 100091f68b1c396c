// A browser moves the page for its own keyboard.
import { Fragment } from "react";
import { ScrollView } from "react-native";

export const KeyboardProvider = Fragment;
export const AboveKeyboard = Fragment;
export const RidesKeyboard = Fragment;
export const FieldScroll = ScrollView;
export const ShrinkingScroll = ScrollView;
