// A stored photo. It comes from the phone's own files, and is fetched first if it is not there.
import type { AssetType } from "@restoration/core/assets/asset";
import { useQuery } from "@tanstack/react-query";
import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, type ViewStyle } from "react-native";
import styled from "styled-components/native";
import { RADIUS } from "../constants/theme";
import type { FileRef } from "../data/store/summaries";
import { useWorkspace } from "../hooks/useWorkspace";
import type { FileSize } from "../services/files/localFiles";
import { useIsOnline } from "../services/network";
import { Column } from "./Box";
import { TypeIcon } from "./Icon";

const FADE_MS = 120;

export function useFileUri(file: FileRef, size: FileSize): { uri?: string; error: unknown } {
  const { cabinet } = useWorkspace();
  const { data, error } = useQuery({
    // A failed fetch is tried again when the file reaches the server or the phone is back online.
    queryKey: ["file", file.id, size, file.storageKey, useIsOnline()],
    queryFn: () => cabinet.fetch(file, size).then(() => cabinet.files.uriOf(file.id, size)),
    placeholderData: (uri, query) => (query?.queryKey[1] === file.id ? uri : undefined),
  });
  return { uri: data, error };
}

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

export const Tile = styled(Column)`
  align-items: center;
  justify-content: center;
  overflow: hidden;
  border-radius: ${RADIUS.tile}px;
  background-color: ${({ theme }) => theme.due};
`;

/** An asset's cover, or its type's sign until there is one. */
export const CoverTile = ({
  type,
  cover,
  style,
}: {
  type: AssetType;
  cover?: FileRef;
  style: ViewStyle & { height: number };
}): ReactElement => (
  <Tile style={style}>
    <TypeIcon name={type} size={style.height * 0.4} />
    {cover && <Photo file={cover} size="thumbnail" />}
  </Tile>
);
