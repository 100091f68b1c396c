import type { SearchTerm } from "@restoration/core/search/searchText";
import { memo, type ReactElement } from "react";
import { Column } from "../../components/Box";
import { Card } from "../../components/Card";
import { CoverTile } from "../../components/Tile";
import { Touchable } from "../../components/Touchable";
import { SPACE } from "../../constants/theme";
import { AssetCardLines, useAssetCardTouches, type AssetCardProps } from "./AssetCardParts";
import { SearchHitRows } from "./SearchHitRows";

const FACE = {
  flexDirection: "row",
  alignItems: "center",
  gap: SPACE.medium,
  padding: SPACE.gutter,
} as const;

export const AssetCardRow = memo(function AssetCardRow(
  props: AssetCardProps & { terms: SearchTerm[]; coverSide: number },
): ReactElement {
  const { row, terms, coverSide } = props;
  const { card, hits } = row;
  return (
    <Card style={{ marginBottom: SPACE.medium }}>
      <Touchable style={FACE} {...useAssetCardTouches(row)}>
        <Column fills gap="hair">
          <AssetCardLines {...props} />
        </Column>
        <CoverTile type={card.type} cover={card.cover} style={{ width: coverSide, height: coverSide }} />
      </Touchable>
      {hits && <SearchHitRows assetId={card.id} hits={hits} terms={terms} />}
    </Card>
  );
});
