// All projects, or one asset's.
import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import type { AssetDetails } from "@restoration/core/assets/assetDetails";
import { isOver } from "@restoration/core/projects/budget";
import type { ReactElement } from "react";
import { Row } from "../../components/Box";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Chip } from "../../components/Chip";
import { EmptyState } from "../../components/EmptyState";
import { LongList } from "../../components/LongList";
import { Screen } from "../../components/Screen";
import { SyncLine } from "../../components/SyncLine";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { withAssetDetails } from "../../components/withDetails";
import { SPACE } from "../../constants/theme";
import { useProjectCards, type ProjectCard } from "../../hooks/queries/projects";
import { dotted, formatQuantity, formatMoney } from "../../utils/format";
import { projectStatusLabel } from "../../utils/projectWords";
import { BudgetBar } from "./BudgetBar";
import { useTimer } from "./useTimer";

function ProjectRow({ card }: { card: ProjectCard }): ReactElement {
  const navigation = useNavigation();
  const [timerStartedAt] = useTimer(card.id);
  const { currency } = card;
  const spent = formatMoney({ hundredths: card.actual, currency });
  const budget = formatMoney({ hundredths: card.budgeted, currency });
  return (
    <Touchable
      onPress={() => navigation.navigate("Project", { projectId: card.id })}
      style={{ marginTop: SPACE.medium }}
    >
      <Card pad="gutter" gap="tiny">
        <Row>
          <Text variant="strong" fills numberOfLines={2}>
            {card.name}
          </Text>
          <Chip label={projectStatusLabel(card.status)} tone={card.status === "active" ? "good" : "plain"} />
        </Row>
        <Text variant="meta">{dotted(card.assetName, card.isShared && t`shared with you`)}</Text>
        {timerStartedAt !== null && (
          <Row>
            <Chip label={t`Timer running`} tone="due" />
          </Row>
        )}
        <BudgetBar figures={card} />
        <Text variant="meta" colour={isOver(card) ? "dangerText" : "meta"}>
          {dotted(
            card.budgeted || card.actual ? t`${spent} of ${budget}` : t`No budget`,
            isOver(card) && t`over budget`,
            formatQuantity(card.hours, "h"),
          )}
        </Text>
      </Card>
    </Touchable>
  );
}

export function ProjectsView({ details }: { details?: AssetDetails }): ReactElement {
  const navigation = useNavigation();
  const assetId = details?.asset.id;
  const cards = useProjectCards(assetId ?? null);
  const add = (): void => navigation.navigate("ProjectNew", assetId ? { assetId } : undefined);
  return (
    <Screen
      title={details?.asset.name ?? t`Projects`}
      left={details ? undefined : null}
      right={<Button label={t`Add`} icon="add" onPress={add} />}
    >
      <LongList
        data={cards}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ProjectRow card={item} />}
        ListEmptyComponent={
          cards && (
            <EmptyState
              message={t`A project keeps the budget, tasks, time and parts of a restoration or a build.`}
            >
              <Button label={t`Start a project`} icon="add" onPress={add} />
            </EmptyState>
          )
        }
      />
      <SyncLine />
    </Screen>
  );
}

export const AssetProjectsView = withAssetDetails<{ details: AssetDetails }>(ProjectsView);
