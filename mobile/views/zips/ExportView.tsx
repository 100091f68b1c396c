import { t } from "@lingui/core/macro";
import { useState, type ReactElement } from "react";
import { Banner } from "../../components/Banner";
import { Screen } from "../../components/Screen";
import { Text } from "../../components/Text";
import type { ExportResult } from "../../data/zips/exportEverything";
import { useExport } from "../../hooks/useMakeZip";
import { useToday } from "../../hooks/useToday";
import { failureWords } from "../../utils/failureWords";
import { refusedWorkText } from "../settings/refusalWords";
import { MakeZipFooter } from "./MakeZipFooter";
import { MissingFilesList } from "./MissingFilesList";
import { zipPages } from "./zipPages";

const notSyncedWords = (): string =>
  t`The phone could not finish syncing before this export. Anything that was added or changed on another phone since its last sync may be missing.`;

function ResultBanner({ missing, syncFailure }: ExportResult): ReactElement | null {
  if (syncFailure)
    return (
      <Banner tone="warning" icon="warning" message={`${notSyncedWords()}\n\n${failureWords(syncFailure)}`} />
    );
  return missing.length ? null : <Banner icon="checkmark-circle" message={t`Everything was exported.`} />;
}

export function ExportView(): ReactElement {
  const exportEverything = useExport();
  const today = useToday();
  const [result, setResult] = useState<ExportResult>();

  const make = async (onProgress: (share: number) => void): Promise<void> => {
    setResult(undefined);
    const index = {
      kicker: t`Backup`,
      title: t`The collection`,
      introduction: t`The owner's whole record, with prices, private notes and private papers. It is not meant for a buyer.`,
    };
    setResult(
      await exportEverything({
        fileName: `restoration-tracker-${today}.zip`,
        pagesOf: zipPages(index, today),
        words: { notSynced: notSyncedWords(), refusedWork: refusedWorkText },
        onProgress,
      }),
    );
  };

  return (
    <Screen title={t`Export everything`}>
      <MissingFilesList missing={result?.missing}>
        <Text>{t`One zip holds every record, photo and paper, with a dossier for each asset. Anyone can read it without the app, and importing it brings everything back.`}</Text>
        <Text variant="meta">{t`It includes prices, all that is private, and what is under Not saved. It leaves out what is under Recently deleted. Photos that are not on this phone are fetched as it goes. The zip is not encrypted.`}</Text>
        {result && <ResultBanner {...result} />}
      </MissingFilesList>
      <MakeZipFooter label={t`Export`} make={make} />
    </Screen>
  );
}
