import { plural, t } from "@lingui/core/macro";
import { useState, type ReactElement } from "react";
import { Banner } from "../../components/Banner";
import { Column } from "../../components/Box";
import { Button } from "../../components/Button";
import { GroupedList } from "../../components/GroupedList";
import { ListRow } from "../../components/ListRow";
import { ProgressBar } from "../../components/ProgressBar";
import { Footer, Screen } from "../../components/Screen";
import { Text } from "../../components/Text";
import { SPACE } from "../../constants/theme";
import type { ExportResult } from "../../data/sheets/exportEverything";
import { useExport } from "../../hooks/useExport";
import { useToday } from "../../hooks/useToday";
import { startSharedFile } from "../../services/files/sharing";
import { failureWords } from "../../utils/failureWords";
import { refusedWorkText } from "../settings/refusalWords";

const notSyncedWords = (): string =>
  t`The phone could not finish syncing before this export. Anything that was added or changed on another phone since its last sync may be missing.`;

function ResultBanners({ missing, syncFailure }: ExportResult): ReactElement {
  if (!syncFailure && !missing.length)
    return <Banner icon="checkmark-circle" message={t`Everything was exported.`} />;
  return (
    <>
      {!!syncFailure && (
        <Banner
          tone="warning"
          icon="warning"
          message={`${notSyncedWords()}\n\n${failureWords(syncFailure)}`}
        />
      )}
      {missing.length > 0 && (
        <Banner
          tone="warning"
          icon="warning"
          message={plural(missing.length, {
            one: "The zip was made, but # file could not be included:",
            other: "The zip was made, but # files could not be included:",
          })}
        />
      )}
    </>
  );
}

export function ExportView(): ReactElement {
  const exportEverything = useExport();
  const today = useToday();
  const [progress, setProgress] = useState<number | null>(null);
  const [result, setResult] = useState<ExportResult>();

  const start = async (): Promise<void> => {
    setResult(undefined);
    setProgress(0);
    try {
      const open = (part: number): ReturnType<typeof startSharedFile> =>
        startSharedFile(`restoration-tracker-${today}${part > 1 ? `-${part}` : ""}.zip`, "application/zip");
      const words = { notSynced: notSyncedWords(), refusedWork: refusedWorkText };
      setResult(await exportEverything({ open, words, onProgress: setProgress }));
    } finally {
      setProgress(null);
    }
  };

  return (
    <Screen title={t`Export everything`}>
      <GroupedList
        groups={[{ items: result?.missing.map((file) => ({ id: file.path, ...file })) ?? [] }]}
        renderRow={({ path, error }) => <ListRow label={path} detail={failureWords(error)} />}
        ListHeaderComponent={
          <Column gap="gutter" style={{ paddingVertical: SPACE.medium }}>
            <Text>{t`One zip holds every record as CSV and as JSON, with your photos and papers in a folder for each asset.`}</Text>
            <Text variant="meta">{t`It includes what is under Not saved, and leaves out what is under Recently deleted. Photos that are not on this phone are fetched as it goes. The zip is not encrypted.`}</Text>
            {result && <ResultBanners {...result} />}
          </Column>
        }
      />
      <Footer>
        {progress !== null && <ProgressBar label={t`Progress`} share={progress} />}
        <Button
          label={t`Export`}
          icon="share-outline"
          tone="confirm"
          isTall
          isBusy={progress !== null}
          onPress={start}
        />
      </Footer>
    </Screen>
  );
}
