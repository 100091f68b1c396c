// The one album, as an asset's tab and as a project's.
import { plural, t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import type { AssetDetails } from "@restoration/core/assets/assetDetails";
import { photoLinkKind } from "@restoration/core/attachments/album";
import { ALBUM_LIMIT, PHOTO_CATEGORIES, type PhotoCategory } from "@restoration/core/attachments/attachment";
import type { ProjectDetails } from "@restoration/core/projects/projectDetails";
import type { Parent } from "@restoration/core/records/ops";
import { useState, type ReactElement } from "react";
import { Column, Row } from "../../components/Box";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { Pills } from "../../components/Pills";
import { Footer, Screen } from "../../components/Screen";
import { SyncLine } from "../../components/SyncLine";
import { Text } from "../../components/Text";
import { withAssetDetails, withProjectDetails } from "../../components/withDetails";
import { showMenu } from "../../hooks/prompts";
import { useAlbum } from "../../hooks/queries/attachments";
import { sourceActions, useAddFile } from "../../hooks/useAttach";
import { usePermissions } from "../../hooks/usePermissions";
import { hasFailed, useUploads } from "../../hooks/useUploads";
import { dotted } from "../../utils/format";
import { categoryLabel } from "../../utils/projectWords";
import { ProjectScreen } from "../projects/ProjectScreen";
import { PhotoGrid } from "./PhotoGrid";
import { paramsOf } from "./albumParams";

function Album({ parent, mayLink }: { parent: Parent; mayLink: boolean }): ReactElement {
  const navigation = useNavigation();
  const addFile = useAddFile();
  const uploads = useUploads();
  const [filter, setFilter] = useState<PhotoCategory>();
  const album = useAlbum(parent);
  const own = album?.filter(({ isLink }) => !isLink) ?? [];
  const links = (album?.length ?? 0) - own.length;
  const unsent = own.filter(({ photo }) => !photo.storageKey);
  const failedIds = new Set(uploads.filter(hasFailed).map(({ id }) => id));
  const failed = unsent.filter(({ id }) => failedIds.has(id)).length;
  const pending = unsent.length - failed;

  const add = (): void => {
    const category = filter ?? (parent.projectId ? "before" : "final");
    const label = categoryLabel(category);
    const sources = sourceActions((file) => addFile(file, { parent, fields: { place: "album", category } }), {
      most: Math.max(1, ALBUM_LIMIT - own.length),
    });
    showMenu(t`Add to ${label}`, [
      ...sources,
      mayLink && {
        label: t`Link reference`,
        icon: "link",
        onPress: () => navigation.navigate("LinkReference", paramsOf(parent)),
      },
    ]);
  };
  const filters = [
    { value: undefined, label: t`All` },
    ...PHOTO_CATEGORIES.map((value) => ({ value, label: categoryLabel(value) })),
  ];
  return (
    <>
      <Pills scrolls label={t`Show`} choices={filters} value={filter} onChange={setFilter} />
      <Column fills>
        {album && (
          <PhotoGrid
            items={album.filter(({ category }) => !filter || category === filter)}
            onPress={({ id }) =>
              navigation.navigate("Photo", { ...paramsOf(parent), itemId: id, ...(filter && { filter }) })
            }
            empty={<EmptyState message={t`No photos here yet.`} />}
          />
        )}
      </Column>
      <Footer>
        <Row>
          <Text variant="meta" role="status" fills>
            {dotted(
              own.length && plural(own.length, { one: "# photo", other: "# photos" }),
              pending && t`${pending} pending`,
              failed && t`${failed} failed`,
              own.length && !unsent.length && t`all uploaded`,
              links && t`${links} linked`,
            )}
          </Text>
          <Button label={t`Add photos`} icon="add" onPress={add} />
        </Row>
      </Footer>
    </>
  );
}

export const AssetAlbumView = withAssetDetails(({ details: { asset } }: { details: AssetDetails }) => (
  <Screen title={asset.name}>
    <Album parent={asset.record} mayLink />
    <SyncLine />
  </Screen>
));

const ProjectAlbum = ({ details }: { details: ProjectDetails }): ReactElement => (
  <ProjectScreen details={details}>
    <Album parent={details.project.record} mayLink={usePermissions(details).canCreate(photoLinkKind)} />
  </ProjectScreen>
);

export const ProjectAlbumView = withProjectDetails(ProjectAlbum);
