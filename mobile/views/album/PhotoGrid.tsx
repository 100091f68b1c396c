// Three square columns. Only the tiles in view are drawn, so only their thumbnails are fetched.
import { t } from "@lingui/core/macro";
import type { AlbumItem } from "@restoration/core/attachments/album";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useTheme } from "styled-components/native";
import { Chip } from "../../components/Chip";
import { Icon } from "../../components/Icon";
import { LongList } from "../../components/LongList";
import { Photo } from "../../components/Photo";
import { Tile } from "../../components/Tile";
import { Touchable } from "../../components/Touchable";
import { UploadBadge } from "../../components/UploadBadge";
import { RADIUS, SPACE } from "../../constants/theme";
import { dotted } from "../../utils/format";
import { categoryLabel } from "../../utils/projectWords";

const PADDING = { paddingHorizontal: SPACE.gutter - SPACE.hair, paddingBottom: SPACE.huge };

interface Props {
  items: AlbumItem[];
  onPress: (item: AlbumItem) => unknown;
  empty: ReactElement;
}

export function PhotoGrid({ items, onPress, empty }: Props): ReactElement {
  const { idle } = useTheme();
  return (
    <LongList
      data={items}
      numColumns={3}
      drawDistance={100}
      keyExtractor={({ id }) => id}
      contentContainerStyle={PADDING}
      ListEmptyComponent={empty}
      renderItem={({ item }) => (
        <View style={{ padding: SPACE.hair }}>
          <Touchable
            aria-label={dotted(
              item.isLink ? t`Linked photo` : t`Photo`,
              categoryLabel(item.category),
              item.photo.caption,
            )}
            onPress={() => onPress(item)}
          >
            <Tile style={{ aspectRatio: 1, borderRadius: RADIUS.photo, backgroundColor: idle }}>
              <Icon name="image" size={24} colour="meta" />
              <Photo file={item.photo} size="thumbnail" />
              {item.isLink && (
                <View style={{ position: "absolute", left: SPACE.tiny, top: SPACE.tiny }}>
                  <Chip label={t`Linked`} />
                </View>
              )}
            </Tile>
          </Touchable>
          <View style={{ position: "absolute", left: SPACE.small, bottom: SPACE.small }}>
            <UploadBadge id={item.photo.id} />
          </View>
        </View>
      )}
    />
  );
}
