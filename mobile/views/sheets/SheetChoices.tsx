// What the user can say about a sheet: which one, the answers to its questions, and where each column goes.
import { t } from "@lingui/core/macro";
import { DROP, KEEP, labelOf } from "@restoration/core/importing/layout";
import type { ReactElement } from "react";
import { Column } from "../../components/Box";
import { Card, Rows } from "../../components/Card";
import { Fold } from "../../components/Fold";
import { ListRow } from "../../components/ListRow";
import { Pills, type Choice } from "../../components/Pills";
import { Select, type SelectProps } from "../../components/Select";
import { Text } from "../../components/Text";
import { fieldLabel } from "../../utils/fieldWords";
import { encodingChoices, questionWords } from "./importWords";
import type { OpenSheet, SheetControls } from "./useSheet";

const MOST_PILLS = 8;
const EXAMPLE_ROWS = 50;

function Ask<T>(props: SelectProps<T>): ReactElement {
  return (
    <Card pad="gutter" gap="small">
      <Text variant="strong">{props.label}</Text>
      {props.choices.length > MOST_PILLS ? <Select {...props} /> : <Pills {...props} />}
    </Card>
  );
}

interface Props {
  controls: SheetControls;
  sheet: OpenSheet;
  /** What becomes of a column that is no field. */
  keepLabel: string;
}

export function SheetChoices({ controls, sheet, keepLabel }: Props): ReactElement {
  const { tables, table, targets, answers } = sheet;
  const { fields } = controls.layout;
  const destinations = (current: string): Choice<string>[] => [
    { value: KEEP, label: keepLabel },
    { value: DROP, label: t`Leave out` },
    ...Object.keys(fields)
      .filter((field) => !fields[field]?.isInternal || field === current)
      .map((value) => ({ value, label: fieldLabel(value) })),
  ];
  const all = targets.length;
  const matched = targets.filter((target) => target in fields).length;
  return (
    <Column gap="medium">
      {tables.length > 1 && (
        <Ask
          label={t`Which sheet?`}
          choices={tables.map((value) => ({ value, label: value.name ?? "" }))}
          value={table}
          onChange={controls.chooseTable}
        />
      )}
      {!!table.encoding && (
        <Ask
          label={t`If letters look wrong, choose another encoding`}
          choices={encodingChoices()}
          value={table.encoding}
          onChange={controls.chooseEncoding}
        />
      )}
      {controls.questions.map((question) => {
        const { text, choices } = questionWords(question);
        return (
          <Ask
            key={question.id}
            label={text}
            choices={choices}
            value={answers[question.id] ?? question.assumed}
            onChange={(value) => controls.answer(question.id, value)}
          />
        );
      })}
      <Fold label={t`Columns: ${matched} of ${all} matched`} mustShow={matched < 2}>
        <Rows>
          {targets.map((target, column) => {
            const label = labelOf(table.headers, column);
            const example = table.rows.slice(0, EXAMPLE_ROWS).find(({ cells }) => cells[column]);
            return (
              <ListRow key={column} label={label} detail={String(example?.cells[column] ?? "").slice(0, 40)}>
                <Column style={{ width: "55%" }}>
                  <Select
                    label={t`Column ${label}`}
                    choices={destinations(target)}
                    value={target}
                    onChange={(chosen) => controls.assign(column, chosen)}
                  />
                </Column>
              </ListRow>
            );
          })}
        </Rows>
      </Fold>
    </Column>
  );
}
