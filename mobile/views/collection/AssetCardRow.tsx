import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { describeAsset } from "@restoration/core/assets/asset";
import type { Day } from "@restoration/core/dates/day";
import { isLaidUp, statusOf } from "@restoration/core/maintenance/job";
import type { SearchTerm } from "@restoration/core/search/searchText";
import { memo, type ReactElement } from "react";
import { Dimensions } from "react-native";
import styled from "styled-components/native";
import { Column, Row } from "../../components/Box";
import { Card } from "../../components/Card";
import { Chip } from "../../components/Chip";
import { Text } from "../../components/Text";
import { CoverTile } from "../../components/Tile";
import { Touchable } from "../../components/Touchable";
import { SPACE } from "../../constants/theme";
import type { CollectionRow } from "../../data/queries/collection";
import { showMenu } from "../../hooks/prompts";
import { useAssetActions } from "../../hooks/useAssetActions";
import { conditionLabel, typeLabel } from "../../utils/assetWords";
import { dotted, formatMoney } from "../../utils/format";
import { briefDueWords, jobTitle } from "../../utils/jobWords";
import { SearchHitRows } from "./SearchHitRows";

// A narrow phone, or large text, gives the room to the reminder.
const { width, fontScale } = Dimensions.get("window");
const COVER_SIDE = width / fontScale < 340 ? 56 : 84;
const COVER = { width: COVER_SIDE, height: COVER_SIDE };

const Face = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${SPACE.medium}px;
  padding: ${SPACE.gutter}px;
`;

function NextReminder({ card, next, today }: CollectionRow & { today: Day }): ReactElement {
  if (card.archived) return <Chip label={t`Archived`} />;
  if (!next) return <Chip label={t`No reminders`} />;
  const status = statusOf(next, today);
  const isResting = status === "upcoming" && isLaidUp(card, today);
  return (
    <Chip
      tone={isResting ? "paused" : status}
      label={dotted(isResting && t`Laid up`, jobTitle(next))}
      suffix={briefDueWords(next, today)}
    />
  );
}

export const AssetCardRow = memo(function AssetCardRow(props: {
  row: CollectionRow;
  terms: SearchTerm[];
  today: Day;
  showsValue: boolean;
}): ReactElement {
  const { card, hits } = props.row;
  const navigation = useNavigation();
  const actions = useAssetActions();
  const assetId = card.id;
  const menu = (): void =>
    showMenu(card.name, [
      {
        label: t`Maintenance`,
        icon: "build",
        onPress: () => navigation.navigate("Asset", { assetId, screen: "Maintenance" }),
      },
      { label: t`Logbook`, icon: "book", onPress: () => navigation.navigate("Logbook", { assetId }) },
      { label: t`Edit`, icon: "pencil", onPress: () => navigation.navigate("AssetEdit", { assetId }) },
      card.archived
        ? { label: t`Un-archive`, icon: "archive", onPress: () => actions.unarchive(card) }
        : { label: t`Archive`, icon: "archive", onPress: () => actions.archive(card) },
      { label: t`Delete`, icon: "trash", tone: "danger", onPress: () => actions.delete(card) },
    ]);
  return (
    <Card style={{ marginBottom: SPACE.medium }}>
      <Face onPress={() => navigation.navigate("Asset", { assetId })} onHold={menu}>
        <Column fills gap="hair">
          <Text variant="strong" numberOfLines={1}>
            {card.name}
          </Text>
          <Text variant="meta" numberOfLines={2}>
            {dotted(
              props.showsValue && card.value && formatMoney(card.value),
              describeAsset({ ...card, model: "" }),
              typeLabel(card.type),
              conditionLabel(card.condition).replace(" ", "\u00a0"),
            )}
          </Text>
          <Row style={{ marginTop: SPACE.tiny }}>
            <NextReminder {...props.row} today={props.today} />
          </Row>
        </Column>
        <CoverTile type={card.type} cover={card.cover} style={COVER} />
      </Face>
      {hits && <SearchHitRows assetId={assetId} hits={hits} terms={props.terms} />}
    </Card>
  );
});
