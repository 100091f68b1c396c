// An album full screen, one photo at a time.
import { t } from "@lingui/core/macro";
import { assetKind } from "@restoration/core/assets/asset";
import type { AlbumItem } from "@restoration/core/attachments/album";
import type { PhotoCategory } from "@restoration/core/attachments/attachment";
import { edit, remove } from "@restoration/core/records/ops";
import { useRef, useState, type ReactElement } from "react";
import { View } from "react-native";
import type { CarouselRef } from "react-native-reanimated-carousel";
import { Row } from "../../components/Box";
import { IconButton } from "../../components/Button";
import { FullPhoto } from "../../components/FullPhoto";
import { useGestureKit } from "../../components/useGestureKit";
import { AboveKeyboard } from "../../components/keyboard";
import { Screen } from "../../components/Screen";
import { Text } from "../../components/Text";
import { UploadBadge } from "../../components/UploadBadge";
import { Gone } from "../../components/withDetails";
import { showMenu, showToast } from "../../hooks/prompts";
import { useAssetDetails } from "../../hooks/queries/assets";
import { useAlbum } from "../../hooks/queries/attachments";
import { useProjectDetails } from "../../hooks/queries/projects";
import { useCommit } from "../../hooks/useCommit";
import { useDelete } from "../../hooks/useDelete";
import { useGoBack } from "../../hooks/useGoBack";
import { usePermissions } from "../../hooks/usePermissions";
import { dotted, formatDay } from "../../utils/format";
import { usePaperActions } from "../papers/usePaperActions";
import { PhotoDetails } from "./PhotoDetails";
import { parentOf, type AlbumParams } from "./albumParams";

interface Props extends AlbumParams {
  itemId: string;
  filter?: PhotoCategory;
}

function Viewer({ album, assetId, projectId, itemId, filter }: Props & { album: AlbumItem[] }): ReactElement {
  const kit = useGestureKit();
  const goBack = useGoBack();
  const commit = useCommit();
  const askAndDelete = useDelete();
  const papers = usePaperActions();
  const project = useProjectDetails(projectId ?? "");
  const { canEdit } = usePermissions(project ?? null);
  // A contributor's phone does not hold the asset.
  const asset = useAssetDetails(assetId)?.asset;
  const carousel = useRef<CarouselRef>(null);
  // A photo that is given another category stays in the row until the viewer is closed.
  const [opened] = useState(
    new Set(album.filter(({ category }) => !filter || category === filter).map(({ id }) => id)),
  );
  const items = album.filter(({ id }) => opened.has(id));
  const [shownId, setShownId] = useState(itemId);
  const index = Math.max(
    0,
    items.findIndex(({ id }) => id === shownId),
  );
  const item = items[index];
  if (!item) return <Gone />;

  const { photo, isLink } = item;
  const mayChange = project !== undefined && canEdit(item);
  const removeLink = (): Promise<boolean> =>
    askAndDelete({
      question: t`Remove this link?`,
      photo,
      consequence: t`The photo stays in its own album.`,
      words: { action: t`Remove`, done: t`Link removed.` },
      rule: () => [remove(item.record)],
    });
  const coverWarning = asset?.coverPhotoId === photo.id ? t`It is the cover photo.` : undefined;
  const deleteIt = async (): Promise<void> => {
    if (!(await (isLink ? removeLink() : papers.delete(photo, coverWarning)))) return;
    const next = items[index + 1] ?? items[index - 1];
    if (next) setShownId(next.id);
    else goBack();
  };
  const menu = (): void =>
    showMenu(photo.caption || t`Photo`, [
      { label: t`Share`, icon: "share-outline", onPress: () => papers.share(photo) },
      asset &&
        !projectId &&
        !isLink && {
          label: t`Set as cover`,
          icon: "star",
          onPress: () =>
            commit(() => edit(assetKind, asset, { coverPhotoId: photo.id })).then(() =>
              showToast(t`It is the cover now.`),
            ),
        },
      mayChange && {
        label: isLink ? t`Remove link` : t`Delete`,
        icon: "trash",
        tone: "danger",
        onPress: deleteIt,
      },
    ]);
  const [position, count] = [index + 1, items.length];
  return (
    <Screen
      title={t`${position} of ${count}`}
      right={<IconButton label={t`Photo menu`} icon="ellipsis-horizontal" onPress={menu} />}
    >
      <AboveKeyboard>
        <View style={{ flex: 1 }}>
          {kit && (
            <kit.GestureHandlerRootView style={{ flex: 1 }}>
              <kit.Carousel
                key={count}
                ref={carousel}
                data={items}
                defaultIndex={index}
                loop={false}
                renderWindowSize={3}
                style={{ flex: 1 }}
                keyExtractor={({ id }) => id}
                // Not on the snap, which comes long after the next photo fills the screen.
                onProgressChange={(progress) => setShownId(items[Math.round(progress)]?.id ?? shownId)}
                renderItem={({ item: { photo } }) => (
                  <FullPhoto file={photo} label={photo.caption || t`Photo`} />
                )}
              />
            </kit.GestureHandlerRootView>
          )}
        </View>
        <Row gap="small">
          <IconButton
            label={t`Previous`}
            icon="chevron-back"
            disabled={index === 0}
            onPress={() => carousel.current?.prev()}
          />
          <Text variant="small" align="center" fills>
            {dotted(photo.takenAt && formatDay(photo.takenAt.slice(0, 10)), photo.storageKey && t`Uploaded`)}
          </Text>
          <UploadBadge id={photo.id} />
          <IconButton
            label={t`Next`}
            icon="chevron-forward"
            disabled={position === count}
            onPress={() => carousel.current?.next()}
          />
        </Row>
        <PhotoDetails key={item.id} item={item} mayChange={mayChange} />
      </AboveKeyboard>
    </Screen>
  );
}

export function PhotoView(props: Props): ReactElement | null {
  const album = useAlbum(parentOf(props));
  return album ? <Viewer {...props} album={album} /> : null;
}
