import { plural, t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { useMemo, useState, type ReactElement } from "react";
import { ActivityIndicator, useWindowDimensions } from "react-native";
import { useTheme } from "styled-components/native";
import { Column, Row } from "../../components/Box";
import { Button, IconButton } from "../../components/Button";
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
import { useIsOpening } from "../../data/session";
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
import { AssetTile, TILE_MARGIN } from "./AssetTile";

// Below this, as in large text, a tile has no room for its words.
const LEAST_WIDTH_FOR_TILES = 340;
const AROUND_TILES = { paddingHorizontal: SPACE.gutter - TILE_MARGIN, paddingBottom: SPACE.huge };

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
      message={t`Add a car, a boat or anything else that you look after, and its usual jobs come with it.`}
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
      <Button
        label={t`Import a backup or pack`}
        tone="link"
        onPress={() => navigation.navigate("ImportZip")}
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
  const isPlanKnown = !useIsOpening();
  const [search, setSearch] = useState("");
  const [chosen, setChosen] = useState<CollectionGroup["show"]>("all");
  const [sort, setSort] = useRemembered<CollectionSort>("collectionSort", "name");

  const [prefersRows, setPrefersRows] = useRemembered("collectionInRows", false);
  const { width, fontScale } = useWindowDimensions();
  const isCramped = width / fontScale < LEAST_WIDTH_FOR_TILES;

  const groups = useCollectionGroups();
  const shownGroups = groups?.filter(({ show, count }) => count || show === "all") ?? [];
  const [all] = shownGroups;
  // A type that every asset has would filter nothing.
  const filters = shownGroups.filter(
    (each) => each === all || each.show === "archived" || each.count !== all?.count,
  );
  const group = filters.find(({ show }) => show === chosen) ?? all;
  const terms = useMemo(() => termsIn(search), [search]);
  const filter = { terms, sort, currency, show: group?.show ?? "all" };
  const { limit, readMore } = usePaging(JSON.stringify(filter));
  const rows = useAssetCards(filter, limit);
  const hidden = useHiddenCount(filter);

  // A search's hits need a row's width. The tiles stay until those are read, so that the list is drawn anew only once.
  const showsHits = terms.length > 0 && rows?.[0]?.hits !== null;
  const showsTiles = !prefersRows && !isCramped && !showsHits;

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
      left={
        <Text variant="meta">{groups && isPlanKnown ? usageWords(all?.count ?? 0, assetLimit) : ""}</Text>
      }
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
          {filters.length > 1 && (
            <Pills
              scrolls
              label={t`Show`}
              choices={filters.map(({ show }) => ({ value: show, label: groupLabel(show) }))}
              value={filter.show}
              onChange={setChosen}
            />
          )}
          <LongList
            data={rows}
            keyExtractor={({ card }) => card.id}
            key={String(showsTiles)}
            numColumns={showsTiles ? 2 : 1}
            {...(showsTiles && { contentContainerStyle: AROUND_TILES })}
            renderItem={({ item }) => {
              const card = { row: item, today, showsValue: sort === "value" };
              return showsTiles ? (
                <AssetTile {...card} />
              ) : (
                <AssetCardRow {...card} terms={terms} coverSide={isCramped ? 56 : 84} />
              );
            }}
            onEndReached={() => readMore(rows.length)}
            ListHeaderComponent={
              <Row gap="hair" style={{ paddingLeft: showsTiles ? SPACE.tiny + TILE_MARGIN : SPACE.tiny }}>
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
                {!isCramped && !terms.length && (
                  <IconButton
                    label={prefersRows ? t`Show as photos` : t`Show as a list`}
                    icon={prefersRows ? "grid" : "list"}
                    size={20}
                    colour="link"
                    onPress={() => setPrefersRows(!prefersRows)}
                  />
                )}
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
