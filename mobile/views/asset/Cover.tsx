import { t } from "@lingui/core/macro";
import { assetKind } from "@restoration/core/assets/asset";
import { coverOf, type AssetDetails } from "@restoration/core/assets/assetDetails";
import { edit, inAsset } from "@restoration/core/records/ops";
import type { ReactElement } from "react";
import { View } from "react-native";
import { TypeIcon } from "../../components/Icon";
import { Photo } from "../../components/Photo";
import { Text } from "../../components/Text";
import { Tile } from "../../components/Tile";
import { Touchable } from "../../components/Touchable";
import { UploadBadge } from "../../components/UploadBadge";
import { RADIUS, SPACE } from "../../constants/theme";
import { useAttach } from "../../hooks/useAttach";

export function Cover({ details }: { details: AssetDetails }): ReactElement {
  const attach = useAttach();
  const { asset } = details;
  const cover = coverOf(details);
  const label = cover ? t`Change cover photo` : t`Add a cover photo`;
  const choose = (): void =>
    attach(label, {
      parent: inAsset(asset.id),
      fields: { place: "album" },
      alongWith: (coverPhotoId) => edit(assetKind, asset, { coverPhotoId }),
    });
  return (
    <View>
      <Touchable aria-label={label} onPress={choose}>
        <Tile
          style={{
            borderRadius: RADIUS.card,
            gap: SPACE.small,
            ...(cover ? { aspectRatio: 3 / 2 } : { minHeight: 140 }),
          }}
        >
          <TypeIcon name={asset.type} size={56} />
          {cover ? <Photo file={cover} size="full" /> : <Text variant="meta">{label}</Text>}
        </Tile>
      </Touchable>
      <View style={{ position: "absolute", left: SPACE.medium, bottom: SPACE.medium }}>
        {cover && <UploadBadge id={cover.id} />}
      </View>
    </View>
  );
}
