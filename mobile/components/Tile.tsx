import type { AssetType } from "@restoration/core/assets/asset";
import type { ReactElement } from "react";
import { type ViewStyle } from "react-native";
import styled from "styled-components/native";
import { RADIUS } from "../constants/theme";
import type { FileRef } from "../services/files/localFiles";
import { Column } from "./Box";
import { TypeIcon } from "./Icon";
import { Photo } from "./Photo";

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
