// An album full screen, one photo at a time.
import { t } from "@lingui/core/macro";
import { assetKind } from "@restoration/core/assets/asset";
import type { AlbumItem } from "@restoration/core/attachments/album";
import type { PhotoCategory } from "@restoration/core/attachments/attachment";
import { edit, remove } from "@restoration/core/records/ops";
import { nameWithoutEnding } from "@restoration/core/text/fileName";
import { useState, type ReactElement } from "react";
import { IconButton } from "../../components/Button";
import { FullPhoto } from "../../components/FullPhoto";
import { AboveKeyboard } from "../../components/keyboard";
import { Pager } from "../../components/Pager";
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
import { useShareFile } from "../../hooks/useShareFile";
import { dotted, formatDay } from "../../utils/format";
import { PhotoDetails } from "./PhotoDetails";
import { parentOf, type AlbumParams } from "./albumParams";

interface Props extends AlbumParams {
  itemId: string;
  filter?: PhotoCategory;
}

function Viewer({ album, assetId, projectId, itemId, filter }: Props & { album: AlbumItem[] }): ReactElement {
  const goBack = useGoBack();
  const commit = useCommit();
  const askAndDelete = useDelete();
  const shareFile = useShareFile();
  const project = useProjectDetails(projectId ?? "");
  const { canEdit } = usePermissions(project ?? null);
  // A contributor's phone does not hold the asset.
  const asset = useAssetDetails(assetId)?.asset;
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
  const deletePhoto = (): Promise<boolean> =>
    askAndDelete({
      question: t`Delete this photo?`,
      photo,
      consequence: coverWarning,
      rule: () => [remove(photo.record)],
    });
  const deleteIt = async (): Promise<void> => {
    if (!(await (isLink ? removeLink() : deletePhoto()))) return;
    const next = items[index + 1] ?? items[index - 1];
    if (next) setShownId(next.id);
    else goBack();
  };
  const menu = (): void =>
    showMenu(photo.caption || t`Photo`, [
      {
        label: t`Share`,
        icon: "share-outline",
        onPress: () => shareFile(photo, photo.caption || nameWithoutEnding(photo.name) || t`Photo`),
      },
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
        <Pager
          items={items}
          index={index}
          onShow={({ id }) => setShownId(id)}
          renderItem={({ photo }) => <FullPhoto file={photo} label={photo.caption || t`Photo`} />}
        >
          <Text variant="small" align="center" fills>
            {dotted(photo.takenAt && formatDay(photo.takenAt.slice(0, 10)), photo.storageKey && t`Uploaded`)}
          </Text>
          <UploadBadge id={photo.id} />
        </Pager>
        <PhotoDetails key={item.id} item={item} mayChange={mayChange} />
      </AboveKeyboard>
    </Screen>
  );
}

export function PhotoView(props: Props): ReactElement | null {
  const album = useAlbum(parentOf(props));
  return album ? <Viewer {...props} album={album} /> : null;
}
