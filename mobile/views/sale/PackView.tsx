// One asset's record as a zip, for a buyer or an heir.
import { plural, t } from "@lingui/core/macro";
import { PACK_READERS, type Disclosure } from "@restoration/core/handover/disclosure";
import { papersOf } from "@restoration/core/papers/paper";
import { fileNameFrom } from "@restoration/core/text/fileName";
import { useMemo, useState, type ReactElement } from "react";
import { Banner } from "../../components/Banner";
import { Text } from "../../components/Text";
import { withWholeAsset } from "../../components/withDetails";
import { withWholeCollection } from "../../components/withWholeCollection";
import type { MissingFile } from "../../data/zips/writeZip";
import type { WholeAsset } from "../../hooks/queries/assets";
import { useMakePack } from "../../hooks/useMakeZip";
import { useToday } from "../../hooks/useToday";
import { failureWords } from "../../utils/failureWords";
import { DocumentScreen } from "../documents/DocumentScreen";
import { DossierChoices } from "../documents/DossierChoices";
import { dossierOf } from "../documents/DossierView";
import { useDisclosure } from "../documents/useDisclosure";
import { MakeZipFooter } from "../zips/MakeZipFooter";
import { zipPages } from "../zips/zipPages";

function ResultBanner({ missing }: { missing: MissingFile[] }): ReactElement {
  if (!missing[0]) return <Banner icon="checkmark-circle" message={t`The pack was made.`} />;
  const lacks = plural(missing.length, {
    one: "The pack was made, but it lacks # photo or paper.",
    other: "The pack was made, but it lacks # photos or papers.",
  });
  return <Banner tone="warning" icon="warning" message={`${lacks} ${failureWords(missing[0].error)}`} />;
}

function Pack({ details: { asset, records } }: { details: WholeAsset }): ReactElement {
  const today = useToday();
  const makePack = useMakePack();
  const choice = useDisclosure(records);
  const { disclosed, disclosure } = choice;
  const document = useMemo(() => dossierOf(disclosed, today), [disclosed, today]);
  const paperCount = useMemo(() => papersOf(disclosed).length, [disclosed]);
  const [made, setMade] = useState<{ of: Disclosure; missing: MissingFile[] }>();
  const { name } = asset;
  const fileName = fileNameFrom(t`${name} pack`, "pack");

  const make = async (onProgress: (share: number) => void): Promise<void> => {
    setMade(undefined);
    const index = {
      kicker: t`History file`,
      title: name,
      introduction: t`Its record, with the photos and papers that go with it. Start with the dossier.`,
    };
    const missing = await makePack(disclosed, {
      fileName: `${fileName}.zip`,
      pagesOf: zipPages(index, today),
      onProgress,
    });
    setMade({ of: disclosure, missing });
  };

  const footer = (
    <MakeZipFooter label={t`Make the pack`} make={make}>
      {made?.of === disclosure ? (
        <ResultBanner missing={made.missing} />
      ) : (
        <Text variant="small">
          {plural(paperCount, {
            0: "One zip, with this dossier, its photos and no papers. The next owner can import it and carry on.",
            one: "One zip, with this dossier, its photos and # paper. The next owner can import it and carry on.",
            other:
              "One zip, with this dossier, its photos and # papers. The next owner can import it and carry on.",
          })}
        </Text>
      )}
    </MakeZipFooter>
  );
  return (
    <DocumentScreen title={t`Pack`} fileName={fileName} document={document} footer={footer}>
      <DossierChoices assetId={asset.id} choice={choice} readers={PACK_READERS} />
    </DocumentScreen>
  );
}

export const PackView = withWholeCollection(withWholeAsset(Pack));
