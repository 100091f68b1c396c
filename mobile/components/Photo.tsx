// A stored photo. It comes from the phone's own files, and is fetched first if it is not there.
import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { FileRef } from "../data/store/summaries";
import { useFileUri } from "../hooks/useFileUri";
import type { FileSize } from "../services/files/localFiles";

const FADE_MS = 120;

interface Props {
  file: FileRef;
  size: FileSize;
  fit?: "cover" | "contain";
  label?: string;
}

/** Fills its parent. */
export function Photo({ file, size, fit = "cover", label = "" }: Props): ReactElement | null {
  const { uri } = useFileUri(file, size);
  if (!uri) return null;
  return (
    <Image
      source={{ uri }}
      recyclingKey={file.id}
      alt={label}
      accessibilityLabel={label}
      contentFit={fit}
      transition={FADE_MS}
      style={StyleSheet.absoluteFill}
    />
  );
}
