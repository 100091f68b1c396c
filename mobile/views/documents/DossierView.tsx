import { t } from "@lingui/core/macro";
import { coverOf } from "@restoration/core/assets/assetDetails";
import { PHOTO_EDGE } from "@restoration/core/attachments/attachment";
import type { Day } from "@restoration/core/dates/day";
import { albumPhotosIn } from "@restoration/core/handover/disclosure";
import { dossierContentsOf } from "@restoration/core/handover/dossierContents";
import type { StoredRecord } from "@restoration/core/records/record";
import { useMemo, type ReactElement } from "react";
import { withWholeAsset } from "../../components/withDetails";
import { withWholeCollection } from "../../components/withWholeCollection";
import type { WholeAsset } from "../../hooks/queries/assets";
import { useToday } from "../../hooks/useToday";
import { DocumentScreen, type PrintedDocument } from "./DocumentScreen";
import { dossierHtml } from "./dossier";
import { DossierChoices } from "./DossierChoices";
import { PLATE_EDGE } from "./page";
import { useDisclosure } from "./useDisclosure";

export function dossierOf(disclosed: StoredRecord[], today: Day): PrintedDocument | undefined {
  const contents = dossierContentsOf(disclosed);
  if (!contents) return undefined;
  const photos = albumPhotosIn(disclosed);
  const cover = coverOf(contents.details);
  return {
    photos,
    enlarged: [
      [photos.filter(({ id }) => id !== cover?.id), PLATE_EDGE],
      [cover ? [cover] : [], PHOTO_EDGE],
    ],
    htmlWith: (embedded) => dossierHtml(contents, { today, photoUri: ({ id }) => embedded.get(id) }),
  };
}

function Dossier({ details: { asset, records } }: { details: WholeAsset }): ReactElement {
  const today = useToday();
  const choice = useDisclosure(records);
  const document = useMemo(() => dossierOf(choice.disclosed, today), [choice.disclosed, today]);
  const { name } = asset;
  return (
    <DocumentScreen title={t`Dossier`} fileName={t`${name} dossier`} document={document}>
      <DossierChoices assetId={asset.id} choice={choice} />
    </DocumentScreen>
  );
}

export const DossierView = withWholeCollection(withWholeAsset(Dossier));
