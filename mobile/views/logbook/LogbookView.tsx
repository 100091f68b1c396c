// One dated timeline for an asset, with a composer.
import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import type { AssetDetails } from "@restoration/core/assets/assetDetails";
import type { EntryType } from "@restoration/core/logbook/entry";
import { addEntry } from "@restoration/core/logbook/entryChanges";
import { timelineOf } from "@restoration/core/logbook/timeline";
import { useMemo, useState, type ReactElement } from "react";
import { IconButton } from "../../components/Button";
import { Composer } from "../../components/Composer";
import { Feed } from "../../components/Feed";
import { AboveKeyboard } from "../../components/keyboard";
import { Pills } from "../../components/Pills";
import { Screen } from "../../components/Screen";
import { withAssetDetails } from "../../components/withDetails";
import { ENTRY_ICONS } from "../../constants/icons";
import { showMenu } from "../../hooks/prompts";
import { useCommit } from "../../hooks/useCommit";
import { entryTypeLabel } from "../../utils/entryWords";
import { EntryBubble } from "./EntryBubble";

const FILTER_OF: Record<EntryType, string> = {
  service: "service",
  renewal: "service",
  reading: "service",
  valuation: "value",
  condition: "value",
  award: "awards",
  history: "history",
  note: "notes",
};
const ADDABLE = ["service", "valuation", "award", "history", "note"] as const;

function Logbook({
  details,
  filter: opened = "all",
}: {
  details: AssetDetails;
  filter?: string;
}): ReactElement {
  const { asset, attachments } = details;
  const assetId = asset.id;
  const navigation = useNavigation();
  const commit = useCommit();
  const [filter, setFilter] = useState(opened);
  const entries = useMemo(
    () => timelineOf(details).filter(({ type }) => filter === "all" || FILTER_OF[type] === filter),
    [details, filter],
  );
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
    await commit((context) => [addEntry(context, assetId, { type: "note", date: context.today, note })]);
    if (filter !== "notes") setFilter("all");
  };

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
        <Pills scrolls label={t`Show`} choices={filters} value={filter} onChange={setFilter} />
        <Feed
          key={filter}
          items={entries}
          emptyMessage={t`Nothing here yet. Write a note, or tap + for service, a valuation, an award or a piece of history.`}
          renderItem={({ item }) => (
            <EntryBubble
              entry={item}
              meters={details.meters}
              papers={attachments.filter(({ holderId }) => holderId === item.id).length}
              onPress={() => navigation.navigate("EntryEdit", { assetId, entryId: item.id })}
            />
          )}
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
