// Picks a photo from another asset or project.
import { plural, t } from "@lingui/core/macro";
import { photoLinkKind, type AlbumItem } from "@restoration/core/attachments/album";
import { create, type Parent } from "@restoration/core/records/ops";
import { useState, type ReactElement } from "react";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { GroupedList } from "../../components/GroupedList";
import { ListRow } from "../../components/ListRow";
import { Screen } from "../../components/Screen";
import type { AlbumSummary } from "../../data/queries/albums";
import { useAlbum, useAlbumSummaries } from "../../hooks/queries/attachments";
import { useCommit } from "../../hooks/useCommit";
import { useGoBack } from "../../hooks/useGoBack";
import { PhotoGrid } from "./PhotoGrid";
import { parentOf, type AlbumParams } from "./albumParams";

function Choices({ parent, source }: { parent: Parent; source: Parent }): ReactElement | null {
  const commit = useCommit();
  const goBack = useGoBack();
  const [here, there] = [useAlbum(parent), useAlbum(source)];
  if (!here || !there) return null;
  const linked = new Set(here.map(({ photo }) => photo.id));
  const link = async ({ photo }: AlbumItem): Promise<void> => {
    await commit(({ newId }) => [create(photoLinkKind, newId(), parent, { photoId: photo.id })]);
    goBack();
  };
  return (
    <PhotoGrid
      items={there.filter(({ isLink, id }) => !isLink && !linked.has(id))}
      onPress={link}
      empty={<EmptyState message={t`All of these are linked already.`} />}
    />
  );
}

export function LinkReferenceView(params: AlbumParams): ReactElement {
  const [source, setSource] = useState<AlbumSummary>();
  const albums = useAlbumSummaries()?.filter(({ id }) => id !== (params.projectId ?? params.assetId));
  return (
    <Screen title={t`Link reference`}>
      {source ? (
        <>
          <Button label={source.name} icon="albums" tone="link" onPress={() => setSource(undefined)} />
          <Choices parent={parentOf(params)} source={source} />
        </>
      ) : (
        <GroupedList
          groups={[{ items: albums ?? [] }]}
          renderRow={(album) => (
            <ListRow
              label={album.name}
              detail={plural(album.photos, { one: "# photo", other: "# photos" })}
              onPress={() => setSource(album)}
            />
          )}
          ListEmptyComponent={
            albums && <EmptyState message={t`None of your other assets or projects has photos yet.`} />
          }
        />
      )}
    </Screen>
  );
}
