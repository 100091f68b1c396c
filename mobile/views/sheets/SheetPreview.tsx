// What a sheet would make, row by row. Any row can be tapped, to correct it or leave it out.
import { t } from "@lingui/core/macro";
import { isOpen, type Question } from "@restoration/core/importing/questions";
import type { RowProblem } from "@restoration/core/importing/reader";
import { useMemo, useState, type ReactElement, type ReactNode } from "react";
import { Column } from "../../components/Box";
import { Button } from "../../components/Button";
import { GroupedList, type Group } from "../../components/GroupedList";
import { ListRow } from "../../components/ListRow";
import { Footer } from "../../components/Screen";
import { SPACE } from "../../constants/theme";
import type { PreviewProps } from "./ImportScreen";
import { problemLine, type PreviewLine } from "./importWords";
import { RowEditor } from "./RowEditor";
import { SheetChoices } from "./SheetChoices";

interface Props extends Omit<PreviewProps, "save"> {
  questions: Question[];
  problems: RowProblem[];
  groups: Group<PreviewLine>[];
  /** What becomes of a column that is no field. */
  keepLabel: string;
  /** What becomes of a cell that cannot be read. */
  keptWords: string;
  /** Null when there is nothing to write. */
  saveLabel: string | null;
  onSave: () => unknown;
  /** Notices above the rows. */
  children?: ReactNode;
}

export function SheetPreview(props: Props): ReactElement {
  const { controls, sheet, collection, questions, problems, groups, keepLabel, keptWords, saveLabel } = props;
  const [editedLine, setEditedLine] = useState<number>();
  const allGroups = useMemo(() => {
    const linesOf = (some: RowProblem[]): PreviewLine[] => some.map((each) => problemLine(each, keptWords));
    return [
      { title: t`Left out`, items: linesOf(problems.filter(({ outcome }) => outcome === "leftOut")) },
      { title: t`Worth a look`, items: linesOf(problems.filter(({ outcome }) => outcome !== "leftOut")) },
      ...groups,
    ].map((group, place) => ({
      ...group,
      items: group.items.map((item, index) => ({ id: `${place} ${index}`, item })),
    }));
  }, [problems, groups, keptWords]);
  const hasOpenQuestions = questions.some((question) => isOpen(question, sheet.answers));
  const editedRow = editedLine && sheet.table.rows.find(({ line }) => line === editedLine);

  return (
    <>
      <GroupedList
        groups={allGroups}
        renderRow={({ item }) => <ListRow {...item.words()} onPress={() => setEditedLine(item.line)} />}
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
            <SheetChoices {...{ controls, sheet, collection, questions, keepLabel }} />
          </Column>
        }
      />
      <Footer>
        <Button
          label={hasOpenQuestions ? t`Answer the questions first` : (saveLabel ?? t`Nothing to import`)}
          tone="confirm"
          isTall
          disabled={hasOpenQuestions || !saveLabel}
          onPress={props.onSave}
        />
      </Footer>
      {!!editedRow && (
        <RowEditor
          sheet={sheet}
          row={editedRow}
          shown={groups.flatMap(({ items }) => items).find(({ line }) => line === editedLine)}
          problems={problems.filter(({ line }) => line === editedLine)}
          onDone={(edit) => {
            if (edit) controls.editRow(editedRow.line, edit);
            setEditedLine(undefined);
          }}
        />
      )}
    </>
  );
}
