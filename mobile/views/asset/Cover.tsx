import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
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
import { showMenu, showToast } from "../../hooks/prompts";
import { useAttach } from "../../hooks/useAttach";
import { useCommit } from "../../hooks/useCommit";

export function Cover({ details }: { details: AssetDetails }): ReactElement {
  const navigation = useNavigation();
  const attach = useAttach();
  const commit = useCommit();
  const { asset } = details;
  const cover = coverOf(details);
  const label = cover ? t`Cover photo` : t`Add a cover photo`;
  const choose = (): void =>
    attach(cover ? t`Change cover photo` : label, {
      parent: inAsset(asset.id),
      fields: { place: "album" },
      alongWith: (coverPhotoId) => edit(assetKind, asset, { coverPhotoId }),
    });
  const removeCover = async (): Promise<void> => {
    const { undo } = await commit(() => edit(assetKind, asset, { coverPhotoId: null }));
    showToast(t`It is no longer the cover, and stays in Photos.`, [{ label: t`Undo`, onPress: undo }]);
  };
  const menu = (itemId: string): void =>
    showMenu(label, [
      {
        label: t`View`,
        icon: "expand",
        onPress: () => navigation.navigate("Photo", { assetId: asset.id, itemId }),
      },
      { label: t`Change cover photo`, icon: "images", onPress: choose },
      { label: t`Remove`, icon: "close", onPress: removeCover },
    ]);
  return (
    <View>
      <Touchable aria-label={label} onPress={() => (cover ? menu(cover.id) : choose())}>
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
