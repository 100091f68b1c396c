// The frame of both imports: choose a file, see what it would make, and only then write it.
import { t } from "@lingui/core/macro";
import type { AssetDetails } from "@restoration/core/assets/assetDetails";
import { receiptOf } from "@restoration/core/importing/importReceipt";
import type { Layout } from "@restoration/core/importing/layout";
import type { Op, RuleContext } from "@restoration/core/records/ops";
import { useState, type ReactElement } from "react";
import { ScrollView } from "react-native";
import { Banner } from "../../components/Banner";
import { Column } from "../../components/Box";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { ProgressBar } from "../../components/ProgressBar";
import { Screen } from "../../components/Screen";
import { Text } from "../../components/Text";
import { ask, showToast } from "../../hooks/prompts";
import { useWholeCollection } from "../../hooks/queries/importing";
import { useCommit } from "../../hooks/useCommit";
import { useLeaveGuard } from "../../hooks/useLeaveGuard";
import { failureWords } from "../../utils/failureWords";
import { formatDay } from "../../utils/format";
import { useLastImport, type ImportSubject, type LastImport } from "./useLastImport";
import { useSheet, type OpenSheet, type SheetControls } from "./useSheet";

export interface PreviewProps {
  controls: SheetControls;
  sheet: OpenSheet;
  collection: AssetDetails[];
  save: (changesOf: (context: RuleContext) => Op[][], message: string) => Promise<void>;
}

interface Props {
  subject: ImportSubject;
  layout: Layout;
  title: string;
  invitation: string;
  renderPreview: (props: PreviewProps) => ReactElement;
  onSaved: () => void;
}

/** It is not drawn during a save, so that the sheet is not read again after every batch. */
function WithCollection({ render }: { render: (collection: AssetDetails[]) => ReactElement }): ReactElement {
  const collection = useWholeCollection();
  return collection ? render(collection) : <EmptyState message={t`Reading the sheet…`} />;
}

function UndoOffer({ last, undo }: { last: LastImport; undo: (last: LastImport) => unknown }): ReactElement {
  const { fileName } = last;
  const day = formatDay(last.day);
  const confirm = async (): Promise<unknown> => {
    const title = t`Undo the import of ${fileName}?`;
    const message = t`What it added goes to Recently deleted, with anything that you have saved there since. What it filled in is emptied again, unless you have changed it.`;
    return (await ask({ title, message, action: t`Undo the import` })) && undo(last);
  };
  return (
    <Column gap="small" pad="large" align="center">
      <Text variant="small" align="center">{t`You imported ${fileName} on ${day}.`}</Text>
      <Button label={t`Undo that import`} tone="link" onPress={confirm} />
    </Column>
  );
}

export function ImportScreen({
  subject,
  layout,
  title,
  invitation,
  renderPreview,
  onSaved,
}: Props): ReactElement {
  const controls = useSheet(layout);
  const { sheet, failure } = controls;
  const commit = useCommit();
  const { last, remember, undo } = useLastImport(subject);
  const [progress, setProgress] = useState<number | null>(null);
  useLeaveGuard(() => controls.hasCorrections && progress === null);

  const save: PreviewProps["save"] = async (changesOf, message) => {
    let made: LastImport | undefined;
    // It is remembered before it is written, so that an import that is cut short can be undone too.
    const remembered = (context: RuleContext): Op[][] => {
      const changes = changesOf(context);
      made = { fileName: sheet?.file.name ?? "", day: context.today, receipt: receiptOf(changes) };
      remember(made);
      return changes;
    };
    try {
      await commit(remembered, { onProgress: setProgress });
      showToast(message, [{ label: t`Undo`, onPress: () => made && undo(made) }]);
      onSaved();
      controls.close();
    } finally {
      setProgress(null);
    }
  };

  return (
    <Screen title={title}>
      {progress !== null ? (
        <EmptyState message={t`Saving…`}>
          <Column style={{ alignSelf: "stretch" }}>
            <ProgressBar label={t`Progress`} share={progress} />
          </Column>
        </EmptyState>
      ) : sheet ? (
        <WithCollection render={(collection) => renderPreview({ controls, sheet, collection, save })} />
      ) : (
        <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
          <EmptyState message={invitation}>
            {!!failure && <Banner tone="danger" icon="alert-circle" message={failureWords(failure)} />}
            <Button label={t`Choose a file`} icon="document" onPress={controls.chooseFile} />
          </EmptyState>
          {last && <UndoOffer last={last} undo={undo} />}
        </ScrollView>
      )}
    </Screen>
  );
}
