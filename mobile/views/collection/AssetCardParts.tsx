// What an asset's tile and its row have in common.
import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { describeAsset } from "@restoration/core/assets/asset";
import type { Day } from "@restoration/core/dates/day";
import { isLaidUp, statusOf } from "@restoration/core/maintenance/job";
import type { ReactElement } from "react";
import { Row } from "../../components/Box";
import { Chip } from "../../components/Chip";
import { Text } from "../../components/Text";
import type { TouchableProps } from "../../components/Touchable";
import { SPACE } from "../../constants/theme";
import type { CollectionRow } from "../../data/queries/collection";
import { showMenu } from "../../hooks/prompts";
import { useAssetActions } from "../../hooks/useAssetActions";
import { conditionLabel, typeLabel } from "../../utils/assetWords";
import { dotted, formatMoney } from "../../utils/format";
import { briefDueWords, jobTitle } from "../../utils/jobWords";

export interface AssetCardProps {
  row: CollectionRow;
  today: Day;
  showsValue: boolean;
}

function NextJob({
  card,
  next,
  today,
  isNarrow,
}: CollectionRow & { today: Day; isNarrow?: boolean }): ReactElement {
  if (card.archived) return <Chip label={t`Archived`} />;
  if (!next) return <Chip label={t`No jobs`} />;
  const status = statusOf(next, today);
  const isResting = status === "upcoming" && isLaidUp(card, today);
  return (
    <Chip
      tone={isResting ? "paused" : status}
      label={dotted(isResting && t`Laid up`, jobTitle(next))}
      isStacked={isNarrow}
      suffix={briefDueWords(next, today)}
    />
  );
}

export function AssetCardLines({
  row,
  today,
  showsValue,
  isNarrow,
}: AssetCardProps & { isNarrow?: boolean }): ReactElement {
  const { card } = row;
  const description = describeAsset(card);
  return (
    <>
      <Text variant="strong">{card.name}</Text>
      {!!description && description !== card.name && (
        <Text variant="meta" numberOfLines={2}>
          {description}
        </Text>
      )}
      <Text variant="meta">
        {dotted(
          showsValue && card.value && formatMoney(card.value),
          typeLabel(card.type),
          conditionLabel(card.condition).replace(" ", "\u00a0"),
        )}
      </Text>
      <Row style={{ marginTop: SPACE.tiny }}>
        <NextJob {...row} today={today} isNarrow={isNarrow} />
      </Row>
    </>
  );
}

export function useAssetCardTouches({ card }: CollectionRow): Pick<TouchableProps, "onPress" | "onHold"> {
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
      !card.archived && {
        label: t`Sold`,
        icon: "pricetag",
        onPress: () => navigation.navigate("Sold", { assetId }),
      },
      card.archived
        ? { label: t`Take out of the archive`, icon: "archive", onPress: () => actions.unarchive(card) }
        : { label: t`Archive`, icon: "archive", onPress: () => actions.archive(card) },
      { label: t`Delete`, icon: "trash", tone: "danger", onPress: () => actions.delete(card) },
    ]);
  return { onPress: () => navigation.navigate("Asset", { assetId }), onHold: menu };
}
