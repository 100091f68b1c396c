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
import type { MissingFile } from "../../data/sheets/exportEverything";
import { loadSheetTools } from "../../data/sheets/loadSheetTools";
import { useToday } from "../../hooks/useToday";
import { useWorkspace } from "../../hooks/useWorkspace";
import { startSharedFile } from "../../services/files/sharing";
import { failureWords } from "../../utils/failureWords";

export function ExportView(): ReactElement {
  const { store, cabinet, sync } = useWorkspace();
  const today = useToday();
  const [progress, setProgress] = useState<number | null>(null);
  const [missing, setMissing] = useState<MissingFile[]>();

  const start = async (): Promise<void> => {
    setMissing(undefined);
    setProgress(0);
    try {
      const [{ exportEverything }] = await Promise.all([loadSheetTools(), sync.run()]);
      const open = (part: number): ReturnType<typeof startSharedFile> =>
        startSharedFile(`restoration-tracker-${today}${part > 1 ? `-${part}` : ""}.zip`, "application/zip");
      setMissing(await exportEverything({ store, cabinet, open, onProgress: setProgress }));
    } finally {
      setProgress(null);
    }
  };

  return (
    <Screen title={t`Export everything`}>
      <GroupedList
        groups={[{ items: missing?.map((file) => ({ id: file.path, ...file })) ?? [] }]}
        renderRow={({ path, error }) => <ListRow label={path} detail={failureWords(error)} />}
        ListHeaderComponent={
          <Column gap="gutter" style={{ paddingVertical: SPACE.medium }}>
            <Text>{t`One zip holds every record as CSV and as JSON, with your photos and papers in a folder for each asset.`}</Text>
            <Text variant="meta">{t`Photos that are not on this phone are fetched as it goes. The zip is not encrypted.`}</Text>
            {missing?.length === 0 && (
              <Banner icon="checkmark-circle" message={t`Everything was exported.`} />
            )}
            {!!missing?.length && (
              <Banner
                tone="warning"
                icon="warning"
                message={plural(missing.length, {
                  one: "The records were exported, but # file could not be included:",
                  other: "The records were exported, but # files could not be included:",
                })}
              />
            )}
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
