// What the user can say about a sheet: which one, the answers to its questions, and where each column goes.
import { t } from "@lingui/core/macro";
import { CERTIFICATE, certificateNameOf, matchColumns } from "@restoration/core/importing/columns";
import { DROP, KEEP } from "@restoration/core/importing/layout";
import type { Question } from "@restoration/core/importing/questions";
import { useMemo, type ReactElement } from "react";
import { Column } from "../../components/Box";
import { Card, Rows, Section } from "../../components/Card";
import { CheckRow } from "../../components/CheckRow";
import { Fold } from "../../components/Fold";
import { ListRow } from "../../components/ListRow";
import { Pills, type Choice } from "../../components/Pills";
import { Select, type SelectProps } from "../../components/Select";
import { Text } from "../../components/Text";
import { useToday } from "../../hooks/useToday";
import type { PreviewProps } from "./ImportScreen";
import { columnLabel, encodingChoices } from "./importWords";
import { questionWords } from "./questionWords";
import { RowOwners } from "./RowOwners";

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

type SheetProps = Pick<PreviewProps, "controls" | "sheet">;

/** The columns of dates that can become certificates. One that is turned down stays in the list. */
function CertificateOffers({ controls, sheet }: SheetProps): ReactElement | null {
  const { table, layout, targets } = sheet;
  const today = useToday();
  const offered = useMemo(() => matchColumns(table, layout, today), [table, layout, today]);
  const columns = [...targets.keys()].filter((column) =>
    [offered[column], targets[column]].includes(CERTIFICATE),
  );
  if (!columns.length) return null;
  return (
    <Section title={t`Remind me of these dates`}>
      <Rows>
        {columns.map((column) => {
          const header = table.labels[column] ?? "";
          return (
            <CheckRow
              key={column}
              label={certificateNameOf(header)}
              detail={t`A certificate, from the column “${header}”`}
              isChecked={targets[column] === CERTIFICATE}
              onChange={(isWanted) => controls.assign(column, isWanted ? CERTIFICATE : KEEP)}
            />
          );
        })}
      </Rows>
    </Section>
  );
}

function Columns({ controls, sheet, keepLabel }: SheetProps & { keepLabel: string }): ReactElement {
  const { table, targets } = sheet;
  const { fields } = sheet.layout;
  const destinations = (current: string): Choice<string>[] => [
    { value: KEEP, label: keepLabel },
    { value: DROP, label: t`Leave out` },
    ...Object.keys(fields)
      .filter((field) => !fields[field]?.isInternal || field === current)
      .map((value) => ({ value, label: columnLabel(value) })),
  ];
  return (
    <Rows>
      {targets.map((target, column) => {
        const label = table.labels[column] ?? "";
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
  );
}

interface Props extends Omit<PreviewProps, "save"> {
  questions: Question[];
  keepLabel: string;
}

export function SheetChoices({ controls, sheet, collection, questions, keepLabel }: Props): ReactElement {
  const { tables, table, targets, answers, layout } = sheet;
  const all = targets.length;
  const matched = targets.filter((target) => target in layout.fields).length;
  const ofOwners = questions.filter(({ kind }) => kind === "asset");
  const others = questions.filter(({ kind }) => kind !== "asset");
  const nameOf = ({ name, rows }: typeof table): string => {
    const line = rows[0]?.line ?? 1;
    const isTelling = name && tables.filter((other) => other.name === name).length === 1;
    return isTelling ? name : t`From line ${line}`;
  };
  return (
    <Column gap="medium">
      {tables.length > 1 && (
        <Ask
          label={t`This file has several tables. Which one now?`}
          choices={tables.map((value) => ({ value, label: nameOf(value) }))}
          value={table}
          onChange={controls.chooseTable}
        />
      )}
      {ofOwners.length > 0 && (
        <RowOwners questions={ofOwners} onAnswer={controls.answer} {...{ answers, collection }} />
      )}
      {others.map((question) => {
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
      <CertificateOffers {...{ controls, sheet }} />
      {!!table.encoding && (
        <Ask
          label={t`If letters look wrong, choose another encoding`}
          choices={encodingChoices()}
          value={table.encoding}
          onChange={controls.chooseEncoding}
        />
      )}
      <Fold label={t`Columns: ${matched} of ${all} matched`} mustShow={matched < 2}>
        <Columns {...{ controls, sheet, keepLabel }} />
      </Fold>
    </Column>
  );
}
