// Three square columns. Only the tiles in view are drawn, so only their thumbnails are fetched.
import { t } from "@lingui/core/macro";
import type { AlbumItem } from "@restoration/core/attachments/album";
import { memo, type ReactElement } from "react";
import type { ViewStyle } from "react-native";
import { useTheme } from "styled-components/native";
import { Column } from "../../components/Box";
import { Icon } from "../../components/Icon";
import { LongList } from "../../components/LongList";
import { Photo } from "../../components/Photo";
import { Touchable } from "../../components/Touchable";
import { UploadBadge } from "../../components/UploadBadge";
import { RADIUS, SPACE } from "../../constants/theme";
import { dotted } from "../../utils/format";
import { categoryLabel } from "../../utils/projectWords";

const PADDING = { paddingHorizontal: SPACE.gutter - SPACE.hair, paddingBottom: SPACE.huge };

const SQUARE: ViewStyle = {
  aspectRatio: 1,
  alignItems: "center",
  justifyContent: "center",
  overflow: "hidden",
  borderRadius: RADIUS.photo,
};

interface Props {
  items: AlbumItem[];
  onPress: (item: AlbumItem) => unknown;
  empty: ReactElement;
}

const Square = memo(function Square({
  item,
  onPress,
}: { item: AlbumItem } & Pick<Props, "onPress">): ReactElement {
  const { photo, category, isLink } = item;
  return (
    <Column pad="hair">
      <Touchable
        aria-label={dotted(isLink ? t`Linked photo` : t`Photo`, categoryLabel(category), photo.caption)}
        onPress={() => onPress(item)}
        style={{ ...SQUARE, backgroundColor: useTheme().idle }}
      >
        <Icon name="image" size={24} colour="meta" />
        <Photo file={photo} size="thumbnail" />
      </Touchable>
      <Column style={{ position: "absolute", left: SPACE.small, bottom: SPACE.small }}>
        <UploadBadge id={photo.id} />
      </Column>
    </Column>
  );
});

export const PhotoGrid = ({ items, onPress, empty }: Props): ReactElement => (
  <LongList
    data={items}
    numColumns={3}
    drawDistance={100}
    keyExtractor={({ id }) => id}
    contentContainerStyle={PADDING}
    ListEmptyComponent={empty}
    renderItem={({ item }) => <Square item={item} onPress={onPress} />}
  />
);
