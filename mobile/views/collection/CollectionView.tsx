import { plural, t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { useMemo, useState, type ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { useTheme } from "styled-components/native";
import { Column, Row } from "../../components/Box";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { HiddenMatches } from "../../components/HiddenMatches";
import { LongList } from "../../components/LongList";
import { Pills } from "../../components/Pills";
import { Screen } from "../../components/Screen";
import { SearchBox } from "../../components/SearchBox";
import { SyncLine } from "../../components/SyncLine";
import { Text } from "../../components/Text";
import { SPACE } from "../../constants/theme";
import type { CollectionSort, CollectionGroup } from "../../data/queries/collection";
import { showMenu } from "../../hooks/prompts";
import { useAssetCards, useCollectionGroups, useHiddenCount } from "../../hooks/queries/collection";
import { useProjectCards } from "../../hooks/queries/projects";
import { useDefaultCurrency } from "../../hooks/useAccountRecords";
import { useAssetActions } from "../../hooks/useAssetActions";
import { usePaging } from "../../hooks/usePaging";
import { useRemembered } from "../../hooks/useRemembered";
import { useSubscription } from "../../hooks/useSubscription";
import { useSyncFailure, useIsInitialSyncDone } from "../../hooks/useSync";
import { useToday } from "../../hooks/useToday";
import { useIsOnline } from "../../services/network";
import { typePluralLabel } from "../../utils/assetWords";
import { formatTotals } from "../../utils/format";
import { usageWords } from "../../utils/planWords";
import { termsIn } from "../../utils/searchTerms";
import { AssetCardRow } from "./AssetCardRow";

const COLLECTION_SORTS: CollectionSort[] = ["name", "nextDue", "year", "value"];
const sortLabel = (sort: CollectionSort): string =>
  ({ name: t`Name`, nextDue: t`Next due`, year: t`Year`, value: t`Value` })[sort];
const groupLabel = (show: CollectionGroup["show"]): string =>
  show === "all" ? t`All` : show === "archived" ? t`Archived` : typePluralLabel(show);

function NoAssets(): ReactElement {
  const navigation = useNavigation();
  const { add } = useAssetActions();
  const { accent } = useTheme();
  const isInitialSyncDone = useIsInitialSyncDone();
  const isStuck = !!useSyncFailure();
  const shared = useProjectCards(null)?.filter(({ isShared }) => isShared).length ?? 0;
  // A new phone must not call a collection empty before it has asked the server.
  if (useIsOnline() && !isInitialSyncDone && !isStuck) {
    return (
      <EmptyState message={t`Fetching your collection…`}>
        <ActivityIndicator color={accent} aria-hidden />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      message={t`Add a car, a boat or anything else that you look after, and its reminders come with it.`}
    >
      {shared > 0 && (
        <Button
          label={plural(shared, {
            one: "# project is shared with you",
            other: "# projects are shared with you",
          })}
          icon="people"
          tone="confirm"
          onPress={() => navigation.navigate("Home", { screen: "Projects" })}
        />
      )}
      <Button label={t`Add your first asset`} icon="add" onPress={add} />
      <Button
        label={t`Import a spreadsheet`}
        tone="link"
        onPress={() => navigation.navigate("ImportAssets")}
      />
    </EmptyState>
  );
}

export function CollectionView(): ReactElement {
  const navigation = useNavigation();
  const { add } = useAssetActions();
  const today = useToday();
  const currency = useDefaultCurrency();
  const { assetLimit } = useSubscription();
  const [search, setSearch] = useState("");
  const [chosen, setChosen] = useState<CollectionGroup["show"]>("all");
  const [sort, setSort] = useRemembered<CollectionSort>("collectionSort", "name");

  const groups = useCollectionGroups();
  const shownGroups = groups?.filter(({ show, count }) => count || show === "all") ?? [];
  const group = shownGroups.find(({ show }) => show === chosen) ?? shownGroups[0];
  const terms = useMemo(() => termsIn(search), [search]);
  const filter = { terms, sort, currency, show: group?.show ?? "all" };
  const { limit, readMore } = usePaging(JSON.stringify(filter));
  const rows = useAssetCards(filter, limit);
  const hidden = useHiddenCount(filter);

  const total = group?.totals.length && !search ? formatTotals(group.totals) : null;
  const chooseSort = (): void =>
    showMenu(
      t`Sort by`,
      COLLECTION_SORTS.map((by) => ({
        label: sortLabel(by),
        icon: by === sort ? "radio-button-on" : "radio-button-off",
        onPress: () => setSort(by),
      })),
    );
  const sortName = sortLabel(sort);

  return (
    <Screen
      title={t`Collection`}
      left={<Text variant="meta">{groups ? usageWords(shownGroups[0]?.count ?? 0, assetLimit) : ""}</Text>}
      right={<Button label={t`Add`} icon="add" onPress={add} />}
    >
      {!groups || !rows ? (
        <Column fills />
      ) : shownGroups.length === 1 ? (
        <NoAssets />
      ) : (
        <>
          <Column style={{ padding: SPACE.gutter, paddingBottom: 0 }}>
            <SearchBox placeholder={t`Search name, number, paper…`} value={search} onChange={setSearch} />
          </Column>
          <Pills
            scrolls
            label={t`Show`}
            choices={shownGroups.map(({ show }) => ({ value: show, label: groupLabel(show) }))}
            value={filter.show}
            onChange={setChosen}
          />
          <LongList
            data={rows}
            keyExtractor={({ card }) => card.id}
            renderItem={({ item }) => (
              <AssetCardRow row={item} terms={terms} today={today} showsValue={sort === "value"} />
            )}
            onEndReached={() => readMore(rows.length)}
            ListHeaderComponent={
              <Row style={{ marginTop: -SPACE.medium, paddingLeft: SPACE.tiny }}>
                <Column fills>
                  {!!total && <Text variant="meta">{t`Total value ${total}`}</Text>}
                  <HiddenMatches count={hidden} onShow={() => setChosen("all")} />
                </Column>
                <Button
                  label={sortName}
                  aria-label={t`Sort by ${sortName}`}
                  icon="swap-vertical"
                  tone="link"
                  onPress={chooseSort}
                />
              </Row>
            }
            ListEmptyComponent={
              // Kept at the top, clear of the keyboard.
              <Column>
                <EmptyState
                  message={
                    search
                      ? hidden
                        ? t`Nothing here matches “${search}”.`
                        : t`Nothing matches “${search}”.`
                      : t`All your assets are archived.`
                  }
                />
              </Column>
            }
            ListFooterComponent={
              rows.length && !search && filter.show === "all" ? (
                <Button
                  label={t`Insurance schedule`}
                  icon="shield-checkmark"
                  tone="link"
                  onPress={() => navigation.navigate("InsuranceSchedule")}
                />
              ) : null
            }
          />
        </>
      )}
      <SyncLine />
    </Screen>
  );
}
