// An image that fills its parent, and fades in.
import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

const FADE_MS = 120;

export interface PictureProps {
  uri: string;
  fit: "cover" | "contain";
  label: string;
  /** When this changes, the last picture goes at once instead of staying until the next has loaded. */
  subject: string;
}

export const Picture = ({ uri, fit, label, subject }: PictureProps): ReactElement => (
  <Image
    source={{ uri }}
    recyclingKey={subject}
    alt={label}
    contentFit={fit}
    transition={FADE_MS}
    style={StyleSheet.absoluteFill}
  />
);
