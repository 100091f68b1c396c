import { memo, type ReactElement } from "react";
import { useTheme } from "styled-components/native";
import { Column } from "../../components/Box";
import { CoverTile } from "../../components/Tile";
import { Touchable } from "../../components/Touchable";
import { RADIUS, SPACE } from "../../constants/theme";
import { AssetCardLines, useAssetCardTouches, type AssetCardProps } from "./AssetCardParts";

export const TILE_MARGIN = SPACE.medium / 2;
const FACE = { flex: 1, margin: TILE_MARGIN, borderRadius: RADIUS.card, overflow: "hidden" } as const;
const COVER = { height: 120, borderRadius: 0 };

/** An asset in the grid, led by its photo. */
export const AssetTile = memo(function AssetTile(props: AssetCardProps): ReactElement {
  const { card } = props.row;
  return (
    <Touchable style={[FACE, { backgroundColor: useTheme().card }]} {...useAssetCardTouches(props.row)}>
      <CoverTile type={card.type} cover={card.cover} style={COVER} />
      <Column gap="hair" pad="medium">
        <AssetCardLines {...props} isNarrow />
      </Column>
    </Touchable>
  );
});
