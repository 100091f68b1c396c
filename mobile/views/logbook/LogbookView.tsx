// One dated timeline for an asset, with a composer.
import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import type { AssetDetails } from "@restoration/core/assets/assetDetails";
import { addEntry } from "@restoration/core/logbook/entryChanges";
import type { FeedLine } from "@restoration/core/logbook/feed";
import { papersByEntry, papersIn } from "@restoration/core/papers/paper";
import { useMemo, type ReactElement } from "react";
import { Column, Row } from "../../components/Box";
import { Button, IconButton } from "../../components/Button";
import { SectionTitle } from "../../components/Card";
import { Composer } from "../../components/Composer";
import { Feed } from "../../components/Feed";
import { HiddenMatches } from "../../components/HiddenMatches";
import { AboveKeyboard } from "../../components/keyboard";
import { Pills } from "../../components/Pills";
import { Screen } from "../../components/Screen";
import { SearchBox } from "../../components/SearchBox";
import { withAssetDetails } from "../../components/withDetails";
import { ENTRY_ICONS } from "../../constants/icons";
import { SPACE } from "../../constants/theme";
import { showMenu } from "../../hooks/prompts";
import { useCommit } from "../../hooks/useCommit";
import { entryTypeLabel } from "../../utils/entryWords";
import { ChoresRow } from "./ChoresRow";
import { EntryBubble } from "./EntryBubble";
import { noteSavedEntry } from "./savedEntry";
import { useLogbookFeed, type Narrowing } from "./useLogbookFeed";

const ADDABLE = ["service", "valuation", "award", "history", "note"] as const;

const yearLabel = (year: number | null): string => (year ? String(year) : t`Undated`);

function Logbook({
  details,
  filter = "all",
  search = "",
}: { details: AssetDetails } & Partial<Narrowing>): ReactElement {
  const assetId = details.asset.id;
  const navigation = useNavigation();
  const commit = useCommit();
  const feed = useLogbookFeed(details, { filter, search });
  const papers = useMemo(() => papersByEntry(papersIn(details)), [details]);
  const years = feed.lines.filter((line) => line.type === "year");
  const filters = [
    { value: "all", label: t`All` },
    { value: "service", label: t`Service` },
    { value: "value", label: t`Value` },
    { value: "awards", label: t`Awards` },
    { value: "history", label: t`History` },
    { value: "notes", label: t`Notes` },
  ];
  const chooseEntry = (): void =>
    showMenu(t`Add to the logbook`, [
      ...ADDABLE.map((type) => ({
        label: entryTypeLabel(type),
        icon: ENTRY_ICONS[type],
        onPress: () => navigation.navigate("EntryEdit", { assetId, type }),
      })),
      {
        label: t`Import service history`,
        icon: "download",
        onPress: () => navigation.navigate("ImportHistory", { assetId }),
      },
    ]);
  const addNote = async (note: string): Promise<void> => {
    const committed = await commit((context) => [
      addEntry(context, assetId, { type: "note", date: context.today, note }),
    ]);
    noteSavedEntry(committed, committed.createdIds[0]);
  };
  const chooseYear = (): void =>
    showMenu(
      t`Go to a year`,
      [...years]
        .reverse()
        .map(({ id, year }) => ({ label: yearLabel(year), onPress: () => feed.jumpTo(id) })),
    );
  const renderLine = (line: FeedLine): ReactElement => {
    switch (line.type) {
      case "year":
        return (
          <Column style={{ paddingBottom: SPACE.small }}>
            <SectionTitle>{yearLabel(line.year)}</SectionTitle>
          </Column>
        );
      case "chores":
        return (
          <ChoresRow
            ticks={line.ticks}
            isOpen={line.isOpen}
            onPress={() => feed.toggleRun(line.ticks, line.isOpen)}
          />
        );
      case "entry":
        return (
          <EntryBubble
            entry={line.entry}
            meters={details.meters}
            papers={papers.get(line.id)?.length ?? 0}
            isMarked={line.id === feed.target.id}
            onPress={() => navigation.navigate("EntryEdit", { assetId, entryId: line.id })}
          />
        );
    }
  };
  const sought = feed.search;

  return (
    <Screen
      title={t`Logbook`}
      right={
        <IconButton
          label={t`Dossier`}
          icon="share-outline"
          onPress={() => navigation.navigate("Dossier", { assetId })}
        />
      }
    >
      <AboveKeyboard>
        <Row gap="small" style={{ padding: SPACE.gutter, paddingBottom: 0 }}>
          <Column fills>
            <SearchBox
              placeholder={t`Search`}
              value={sought}
              onChange={(search) => feed.narrow({ search })}
            />
          </Column>
          {years.length > 1 && (
            <Button label={t`Year`} aria-label={t`Go to a year`} icon="calendar" onPress={chooseYear} />
          )}
        </Row>
        <Pills
          scrolls
          label={t`Show`}
          choices={filters}
          value={feed.filter}
          onChange={(filter) => feed.narrow({ filter })}
        />
        <Column style={{ paddingHorizontal: SPACE.gutter }}>
          <HiddenMatches count={feed.hidden} onShow={() => feed.narrow({ filter: "all" })} />
        </Column>
        <Feed
          // A list that moves its rows about holds on to its old place, so each jump starts a new one.
          key={feed.target.jumps}
          items={feed.lines}
          startId={feed.target.id}
          getItemType={({ type }) => type}
          renderItem={({ item }) => renderLine(item)}
          emptyMessage={
            sought
              ? t`Nothing here matches “${sought}”.`
              : t`Nothing here yet. Write a note, or tap + for service, a valuation, an award or a piece of history.`
          }
        />
        <Composer
          draftName={assetId}
          placeholder={t`Write a note…`}
          onSend={addNote}
          leading={<IconButton label={t`Add entry`} icon="add-circle" size={32} onPress={chooseEntry} />}
        />
      </AboveKeyboard>
    </Screen>
  );
}

export const LogbookView = withAssetDetails(Logbook);
