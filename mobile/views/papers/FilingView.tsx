// Steps through the papers that are still to file, with the page in view.
import { plural, t } from "@lingui/core/macro";
import type { AssetDetails } from "@restoration/core/assets/assetDetails";
import { isPhoto } from "@restoration/core/attachments/attachment";
import { papersIn, unfiledAmong, type Paper } from "@restoration/core/papers/paper";
import { joinPapers, rotatePage } from "@restoration/core/papers/paperChanges";
import { useMemo, useState, type ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { useTheme } from "styled-components/native";
import { Row } from "../../components/Box";
import { Button, IconButton } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { Fields, FormBody, KEEP_EDITING, useSubmission } from "../../components/form/Form";
import { Screen } from "../../components/Screen";
import { Text } from "../../components/Text";
import { withAssetDetails } from "../../components/withDetails";
import { SPACE } from "../../constants/theme";
import type { Committed } from "../../data/commit";
import { useCommit } from "../../hooks/useCommit";
import { useGoBack } from "../../hooks/useGoBack";
import { askToDiscard, useLeaveGuard } from "../../hooks/useLeaveGuard";
import { PageInView } from "./PageInView";
import { PaperFields } from "./PaperFields";
import { paperTitle } from "./paperWords";
import { usePaperActions } from "./usePaperActions";
import { usePaperForm } from "./usePaperForm";

const PAGE_SHARE_OF_SCREEN = 0.3;

interface StepProps {
  details: AssetDetails;
  paper: Paper;
  left: number;
  /** The paper that was filed before this one. */
  last?: Paper;
  onDone: (step: Step) => void;
  onUndo?: () => unknown;
}

/** A paper that was filed, joined to the one before, or skipped. */
interface Step {
  paperId: string;
  filedIn?: string;
  undo?: Committed["undo"];
}

function FilingStep({ details, paper, left, last, onDone, onUndo }: StepProps): ReactElement {
  const commit = useCommit();
  const { idle } = useTheme();
  const { deletePapers } = usePaperActions();
  const height = useWindowDimensions().height * PAGE_SHARE_OF_SCREEN;
  const form = usePaperForm(details, paper);
  const [page] = paper.pages;
  const props = {
    title: t`${left} to file`,
    draft: form.draft,
    saveLabel: left > 1 ? t`Save and next` : t`Save`,
    children: <PaperFields form={form} builtIn={details.asset.year} isNew />,
  };
  const { submit, doubts, controls, hasUnsavedText } = useSubmission({
    ...props,
    async onSave(values) {
      const saved = await form.save(values);
      return saved === KEEP_EDITING
        ? saved
        : () => onDone({ paperId: paper.id, filedIn: paper.id, undo: saved.undo });
    },
  });
  useLeaveGuard(hasUnsavedText);

  const { isSubmitting } = form.draft.formState;
  const leaving = (then: () => unknown) => async (): Promise<unknown> =>
    !isSubmitting && (!hasUnsavedText() || (await askToDiscard())) && then();
  const join = async (into: Paper): Promise<void> => {
    const { undo } = await commit(() => joinPapers(into, [paper]));
    onDone({ paperId: paper.id, filedIn: into.id, undo });
  };
  const [lastTitle, number] = [last ? paperTitle(last) : "", (last?.pages.length ?? 0) + 1];
  return (
    <Screen
      title={props.title}
      right={<Button label={t`Skip`} onPress={leaving(() => onDone({ paperId: paper.id }))} />}
    >
      <View style={{ height, backgroundColor: idle }}>
        <PageInView page={page} label={page.name || t`Paper`} />
      </View>
      <Row gap="hair" style={{ paddingLeft: SPACE.gutter }}>
        <Text variant="small" numberOfLines={1} fills>
          {page.name}
        </Text>
        {onUndo && <Button label={t`Undo the last`} tone="link" onPress={leaving(onUndo)} />}
        {isPhoto(page) && (
          <IconButton label={t`Rotate`} icon="refresh" onPress={() => commit(() => rotatePage(page))} />
        )}
        <IconButton
          label={t`Delete`}
          icon="trash-outline"
          colour="meta"
          onPress={() => deletePapers([paper])}
        />
      </Row>
      <FormBody controls={controls} padding={{ paddingTop: 0 }}>
        {last && (
          <Button
            label={t`Same as the last: page ${number} of “${lastTitle}”`}
            icon="copy"
            onPress={leaving(() => join(last))}
          />
        )}
        <Fields {...props} submit={submit} doubts={doubts} />
      </FormBody>
    </Screen>
  );
}

function Filing({ details }: { details: AssetDetails }): ReactElement {
  const goBack = useGoBack();
  const [steps, setSteps] = useState<Step[]>([]);
  const papers = useMemo(() => papersIn(details), [details]);
  const unfiled = unfiledAmong(papers);
  const waiting = unfiled.filter(({ id }) => !steps.some(({ paperId }) => paperId === id));
  const lastStep = steps.at(-1);
  const undoLast = async (): Promise<void> => {
    await lastStep?.undo?.();
    setSteps(steps.slice(0, -1));
  };
  const [paper] = waiting;
  if (!paper) {
    const message = plural(unfiled.length, {
      0: "Every paper is filed.",
      one: "You skipped # paper, which is still to file.",
      other: "You skipped # papers, which are still to file.",
    });
    return (
      <Screen title={t`Filing`}>
        <EmptyState message={message}>
          <Button label={t`Done`} tone="confirm" onPress={goBack} />
          {lastStep && <Button label={t`Undo the last`} tone="link" onPress={undoLast} />}
        </EmptyState>
      </Screen>
    );
  }
  return (
    <FilingStep
      key={paper.id}
      details={details}
      paper={paper}
      left={waiting.length}
      last={papers.find(({ id }) => id === lastStep?.filedIn)}
      onDone={(step) => setSteps((before) => [...before, step])}
      onUndo={lastStep && undoLast}
    />
  );
}

export const FilingView = withAssetDetails(Filing);
