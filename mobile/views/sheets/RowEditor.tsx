// One row of the preview, to correct or to leave out. However it is closed, what was typed is kept.
import { t } from "@lingui/core/macro";
import { ASSET_TYPES } from "@restoration/core/assets/asset";
import { cellOf } from "@restoration/core/importing/cell";
import { corrected } from "@restoration/core/importing/dataRows";
import { DROP, labelOf } from "@restoration/core/importing/layout";
import type { RowEdit, RowProblem } from "@restoration/core/importing/reader";
import type { Row } from "@restoration/core/importing/table";
import { useEffect, useState, type ReactElement } from "react";
import { BackHandler, Platform } from "react-native";
import { Button } from "../../components/Button";
import { Rows } from "../../components/Card";
import { CheckRow } from "../../components/CheckRow";
import { Dialog } from "../../components/Dialog";
import { Field } from "../../components/form/Field";
import { Input } from "../../components/Input";
import { Pills } from "../../components/Pills";
import { Footer } from "../../components/Screen";
import { Text } from "../../components/Text";
import { typeLabel } from "../../utils/assetWords";
import { causeOf, type PreviewLine } from "./importWords";
import type { OpenSheet } from "./useSheet";

/** Such a row comes in when the owner says so. Any other that is left out needs a cell corrected. */
const NOT_TAKEN_FOR_DATA: RowProblem["code"][] = [
  "left_out",
  "heading_row",
  "total_row",
  "stray_cell",
  "extra_cells",
  "open_quote",
  "taken_as_header",
];
const LONG_CELL = 60;

interface Props {
  sheet: OpenSheet;
  row: Row;
  /** Unless it is left out. */
  shown?: PreviewLine;
  problems: RowProblem[];
  /** With nothing, if nothing was changed. */
  onDone: (edit?: RowEdit) => void;
}

export function RowEditor({ sheet, row, shown, problems, onDone }: Props): ReactElement {
  const { table, targets, layout } = sheet;
  const { line } = row;
  const before = sheet.edits[line];
  const [draft, setDraft] = useState(before);
  const change = (patch: RowEdit): void => setDraft({ ...draft, ...patch });
  const finish = (): true => {
    const typed = Object.entries(draft?.cells ?? {}).map(([column, text]) => [column, cellOf(text)]);
    onDone(draft === before ? undefined : { ...draft, cells: draft?.cells && Object.fromEntries(typed) });
    return true;
  };
  useEffect(() => {
    if (Platform.OS === "web") return;
    const listener = BackHandler.addEventListener("hardwareBackPress", finish);
    return () => listener.remove();
  });

  const { cells } = corrected(row, draft);
  const rowProblem = problems.find(({ code }) => NOT_TAKEN_FOR_DATA.includes(code));
  const isMatched = !!shown?.isKnown || !!before?.isNew;
  const choosesType = !!layout.fields.type?.isAsked && (!shown?.isKnown || !!draft?.isNew);
  const inputs = Array.from({ length: Math.max(targets.length, row.cells.length) }, (_, column) => {
    const label = table.labels[column] ?? labelOf("", column);
    return { column, label, problem: problems.find((each) => each !== rowProblem && each.column === label) };
  })
    .filter(({ column }) => targets[column] !== DROP && !(choosesType && targets[column] === "type"))
    .sort((a, b) => Number(!a.problem) - Number(!b.problem));

  return (
    <Dialog
      title={t`Line ${line}`}
      onClose={finish}
      footer={
        <Footer>
          <Button label={t`Done`} tone="confirm" isTall onPress={finish} />
        </Footer>
      }
    >
      {rowProblem && <Text colour="meta">{causeOf(rowProblem)}</Text>}
      <Rows>
        <CheckRow
          label={t`Leave this row out`}
          isChecked={draft?.isIncluded === undefined ? !!rowProblem : !draft.isIncluded}
          onChange={(isLeftOut) => change({ isIncluded: !isLeftOut })}
        />
        {isMatched && (
          <CheckRow
            label={t`Add it as a new one`}
            detail={t`It only looks like one that you have.`}
            isChecked={!!draft?.isNew}
            onChange={(isNew) => change({ isNew })}
          />
        )}
      </Rows>
      {choosesType && (
        <Field label={t`Type`}>
          <Pills
            label={t`Type`}
            choices={ASSET_TYPES.map((value) => ({ value, label: typeLabel(value) }))}
            value={draft?.type ?? shown?.type}
            onChange={(type) => change({ type })}
          />
        </Field>
      )}
      {inputs.map(({ column, label, problem }) => {
        const asWritten = String(row.cells[column] ?? "");
        const isFaulty = !!problem && draft?.cells?.[column] === before?.cells?.[column];
        return (
          <Field
            key={column}
            label={label}
            error={isFaulty ? { type: "server", message: causeOf(problem) } : undefined}
          >
            <Input
              aria-label={label}
              value={String(cells[column] ?? "")}
              isInvalid={isFaulty}
              multiline={asWritten.length > LONG_CELL || asWritten.includes("\n")}
              autoCorrect={false}
              onChangeText={(text) => change({ cells: { ...draft?.cells, [column]: text } })}
            />
          </Field>
        );
      })}
    </Dialog>
  );
}
