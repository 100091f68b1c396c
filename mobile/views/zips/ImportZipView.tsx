// Imports an export or a pack: choose it, see what it would add, and only then write it.
import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import type { ImportChoices } from "@restoration/core/zips/importPlan";
import { useState, type ReactElement } from "react";
import { Banner } from "../../components/Banner";
import { Column } from "../../components/Box";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { ProgressBar } from "../../components/ProgressBar";
import { Footer, Screen } from "../../components/Screen";
import { withWholeCollection } from "../../components/withWholeCollection";
import { showToast } from "../../hooks/prompts";
import { useChooseZip, useImportPlan, type ChosenZip } from "../../hooks/useImportZip";
import { failureWords } from "../../utils/failureWords";
import { ZipPreview } from "./ZipPreview";

const firstChoices = (): ImportChoices => ({
  skippedAssetIds: [],
  bringsBackPurged: false,
  unknownName: t`Unknown`,
});

function ImportZip(): ReactElement {
  const navigation = useNavigation();
  const [work, setWork] = useState<{ message: string; share: number } | null>(null);
  const [failure, setFailure] = useState<string | null>(null);
  const [choices, setChoices] = useState(firstChoices);
  const { zip, choose } = useChooseZip();
  const plan = useImportPlan(work ? undefined : zip, choices);

  async function withProgress(
    message: string,
    task: (onProgress: (share: number) => void) => Promise<void>,
    wordsOf: (error: unknown) => string,
  ): Promise<void> {
    setFailure(null);
    await task((share) => setWork({ message, share })).catch((error: unknown) => setFailure(wordsOf(error)));
    setWork(null);
  }
  const chooseFile = (): Promise<void> =>
    withProgress(
      t`Checking the zip…`,
      async (onProgress) => void ((await choose(onProgress)) && setChoices(firstChoices())),
      failureWords,
    );
  const save = (chosen: ChosenZip): Promise<void> =>
    withProgress(
      t`Importing. Keep the app open.`,
      async (onProgress) => {
        await chosen.import(choices, onProgress);
        showToast(t`The zip was imported.`);
        if (navigation.isFocused()) navigation.navigate("Home", { screen: "Collection" }, { pop: true });
      },
      () =>
        t`The import stopped before its end. The phone's storage may be full. What came in is kept, and importing again adds the rest.`,
    );

  const title = t`Import a backup or pack`;
  const failed = !!failure && <Banner tone="danger" icon="alert-circle" message={failure} />;
  if (work || (zip && !plan)) {
    return (
      <Screen title={title}>
        <EmptyState message={work?.message ?? t`Checking the zip…`}>
          <Column style={{ alignSelf: "stretch" }}>
            <ProgressBar label={t`Progress`} share={work?.share ?? 1} />
          </Column>
        </EmptyState>
      </Screen>
    );
  }
  if (!zip || !plan) {
    return (
      <Screen title={title}>
        <EmptyState
          message={t`Choose a zip from Export everything, or the pack that a seller gave you. You see what it adds before anything is saved, and nothing that you have is changed.`}
        >
          {failed}
          <Button label={t`Choose a zip`} icon="archive" onPress={chooseFile} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen title={title}>
      <ZipPreview
        zip={zip}
        plan={plan}
        choices={choices}
        onChange={setChoices}
        onChooseAnother={chooseFile}
      />
      <Footer>
        {failed}
        <Button
          label={plan.steps.length ? t`Import` : t`Nothing to import`}
          tone="confirm"
          isTall
          disabled={!plan.steps.length}
          onPress={() => save(zip)}
        />
      </Footer>
    </Screen>
  );
}

export const ImportZipView = withWholeCollection(ImportZip);
