// The frame of both imports: choose a file, see what it would make, and only then write it.
import { t } from "@lingui/core/macro";
import type { Op, RuleContext } from "@restoration/core/records/ops";
import { useState, type ReactElement, type ReactNode } from "react";
import { Banner } from "../../components/Banner";
import { Column } from "../../components/Box";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { GroupedList, type Group } from "../../components/GroupedList";
import { ListRow } from "../../components/ListRow";
import { ProgressBar } from "../../components/ProgressBar";
import { Footer, Screen } from "../../components/Screen";
import { SPACE } from "../../constants/theme";
import { useCommit } from "../../hooks/useCommit";
import { failureWords } from "../../utils/failureWords";
import type { PreviewLine } from "./importWords";
import { SheetChoices } from "./SheetChoices";
import type { SheetControls } from "./useSheet";

interface Props {
  title: string;
  invitation: string;
  keepLabel: string;
  controls: SheetControls;
  groups: Group<PreviewLine>[];
  /** Null when there is nothing to write. */
  saveLabel: string | null;
  changesOf: (context: RuleContext) => Op[][];
  onSaved: () => void;
  /** Notices above the rows. */
  children?: ReactNode;
}

export function ImportScreen(props: Props): ReactElement {
  const { title, controls, saveLabel } = props;
  const { sheet, failure, hasOpenQuestions } = controls;
  const commit = useCommit();
  const [progress, setProgress] = useState<number | null>(null);
  const save = async (): Promise<void> => {
    try {
      await commit(props.changesOf, { onProgress: setProgress });
      props.onSaved();
    } finally {
      setProgress(null);
    }
  };

  if (progress !== null || !sheet) {
    return (
      <Screen title={title}>
        {progress !== null ? (
          <EmptyState message={t`Saving…`}>
            <Column style={{ alignSelf: "stretch" }}>
              <ProgressBar label={t`Progress`} share={progress} />
            </Column>
          </EmptyState>
        ) : (
          <EmptyState message={props.invitation}>
            {!!failure && <Banner tone="danger" icon="alert-circle" message={failureWords(failure)} />}
            <Button label={t`Choose a file`} icon="document" onPress={controls.chooseFile} />
          </EmptyState>
        )}
      </Screen>
    );
  }
  return (
    <Screen title={title}>
      <GroupedList
        groups={props.groups}
        renderRow={({ label, detail }) => <ListRow label={label} detail={detail} />}
        ListHeaderComponent={
          <Column gap="medium" style={{ paddingBottom: SPACE.small }}>
            <ListRow
              label={sheet.file.name}
              detail={t`Nothing is saved yet. Tap for another file.`}
              icon="document"
              mark={null}
              onPress={controls.chooseFile}
            />
            {props.children}
            <SheetChoices controls={controls} sheet={sheet} keepLabel={props.keepLabel} />
          </Column>
        }
      />
      <Footer>
        <Button
          label={hasOpenQuestions ? t`Answer the questions first` : (saveLabel ?? t`Nothing to import`)}
          tone="confirm"
          isTall
          disabled={hasOpenQuestions || !saveLabel}
          onPress={save}
        />
      </Footer>
    </Screen>
  );
}
