import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import {
  budgetOf,
  isOver,
  varianceOf,
  type BudgetLine,
  type Figures,
} from "@restoration/core/projects/budget";
import { componentKind } from "@restoration/core/projects/project";
import type { ProjectDetails } from "@restoration/core/projects/projectDetails";
import { edit } from "@restoration/core/records/ops";
import type { ReactElement } from "react";
import { Column, Row } from "../../components/Box";
import { IconButton } from "../../components/Button";
import { Card, Rows } from "../../components/Card";
import { Chip } from "../../components/Chip";
import { EditInPlace } from "../../components/EditInPlace";
import { ListRow } from "../../components/ListRow";
import { Body } from "../../components/Screen";
import { Text } from "../../components/Text";
import { withProjectDetails } from "../../components/withDetails";
import { useCommit } from "../../hooks/useCommit";
import { usePermissions, type Permissions } from "../../hooks/usePermissions";
import { dotted, formatDay } from "../../utils/format";
import { amountOrZero, amountText } from "../../utils/inputs";
import { projectStatusLabel } from "../../utils/projectWords";
import { BudgetBar } from "./BudgetBar";
import { ProjectScreen } from "./ProjectScreen";
import { useProjectNames, type ProjectNames } from "./useProjectNames";

const isUnused = ({ budgeted, committed, actual }: Figures): boolean => !budgeted && !committed && !actual;

function FigureLine({ figures, names }: { figures: Figures; names: ProjectNames }): ReactElement {
  const colour = isOver(figures) ? "dangerText" : undefined;
  const columns: [string, number][] = [
    [t`Committed`, figures.committed],
    [t`Actual`, figures.actual],
    [t`Variance`, varianceOf(figures)],
  ];
  return (
    <Row gap="small" wraps>
      {columns.map(([label, amount]) => (
        <Column key={label} style={{ flexGrow: 1, minWidth: "28%" }}>
          <Text variant="small" colour={colour}>
            {label}
          </Text>
          <Text variant="meta" colour={colour ?? "text"}>
            {names.moneyOf(amount)}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

function ComponentRow({
  line,
  names,
  permissions,
}: {
  line: BudgetLine;
  names: ProjectNames;
  permissions: Permissions;
}): ReactElement {
  const navigation = useNavigation();
  const commit = useCommit();
  const { component } = line;
  const name = component?.name ?? t`No component`;
  const budgeted = names.moneyOf(line.budgeted);
  const mayEdit = !!component && permissions.canEdit(component);
  const summary = (
    <Column gap="tiny">
      <Row wraps gap="small">
        <Text
          variant="strong"
          colour={isOver(line) ? "dangerText" : "text"}
          style={{ flexGrow: 1, flexShrink: 1 }}
        >
          {name}
        </Text>
        {isOver(line) && <Chip label={t`Over`} tone="overdue" />}
        {isUnused(line) ? (
          <Text colour={mayEdit ? "link" : "meta"}>{mayEdit ? t`Set a budget` : t`No budget`}</Text>
        ) : (
          <Text>{t`Budgeted ${budgeted}`}</Text>
        )}
      </Row>
      {!isUnused(line) && <FigureLine figures={line} names={names} />}
    </Column>
  );
  if (!mayEdit) {
    return (
      <Column role="group" aria-label={name} pad="gutter">
        {summary}
      </Column>
    );
  }
  const open = (): void =>
    navigation.navigate("ComponentEdit", {
      projectId: component.record.projectId ?? "",
      componentId: component.id,
    });
  return (
    <Row role="group" aria-label={name} style={{ gap: 0 }}>
      <Column fills>
        <EditInPlace
          label={t`Budget for ${name}`}
          text={line.budgeted ? amountText(line.budgeted) : ""}
          inputMode="decimal"
          schema={amountOrZero}
          onSave={(amount) => commit(() => edit(componentKind, component, { budgeted: amount }))}
        >
          {summary}
        </EditInPlace>
      </Column>
      <IconButton label={t`More for ${name}`} icon="ellipsis-horizontal" colour="meta" onPress={open} />
    </Row>
  );
}

function Budget({ details }: { details: ProjectDetails }): ReactElement {
  const navigation = useNavigation();
  const names = useProjectNames(details);
  const permissions = usePermissions(details);
  const { id: projectId, status, startDate, endDate } = details.project;
  const { lines, total } = budgetOf(details);
  const [spent, budget, start, end] = [
    names.moneyOf(total.actual),
    names.moneyOf(total.budgeted),
    formatDay(startDate),
    formatDay(endDate),
  ];
  return (
    <ProjectScreen details={details}>
      <Body>
        <Card pad="gutter" gap="small" role="group" aria-label={t`Total`}>
          <Text variant="meta">
            {dotted(
              details.outside?.assetName,
              projectStatusLabel(status),
              startDate && t`from ${start}`,
              endDate && t`until ${end}`,
            )}
          </Text>
          {isUnused(total) ? (
            <Text>{t`Nothing is budgeted or spent yet.`}</Text>
          ) : (
            <>
              <Row wraps gap="small">
                <Text variant="heading">{t`${spent} of ${budget}`}</Text>
                {isOver(total) && <Chip label={t`Over`} tone="overdue" />}
              </Row>
              <BudgetBar figures={total} />
              <FigureLine figures={total} names={names} />
            </>
          )}
        </Card>
        <Rows>
          {lines.map((line) => (
            <ComponentRow
              key={line.component?.id ?? ""}
              line={line}
              names={names}
              permissions={permissions}
            />
          ))}
          {permissions.canCreate(componentKind) && (
            <ListRow
              label={t`Add a component`}
              icon="add"
              colour="link"
              mark={null}
              onPress={() => navigation.navigate("ComponentEdit", { projectId })}
            />
          )}
        </Rows>
      </Body>
    </ProjectScreen>
  );
}

export const BudgetView = withProjectDetails(Budget);
