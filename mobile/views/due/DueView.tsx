// Every asset's jobs: deadlines first, then chores by place and asset.
import { plural, t } from "@lingui/core/macro";
import { useMemo, useState, type ReactElement } from "react";
import { Column, Row } from "../../components/Box";
import { Button, IconButton } from "../../components/Button";
import { Pill, Pills } from "../../components/Pills";
import { Screen } from "../../components/Screen";
import { SearchBox } from "../../components/SearchBox";
import { SyncLine } from "../../components/SyncLine";
import { SPACE } from "../../constants/theme";
import type { DueFilter } from "../../data/queries/dueFilter";
import { NO_FILTER, useDueList, useDueReaders, useEstimatedDeadlines } from "../../hooks/queries/jobs";
import { usePlaces } from "../../hooks/queries/places";
import { FIRST_PAGE } from "../../hooks/usePaging";
import { useUnmount } from "../../hooks/useUnmount";
import { DueRows } from "./DueRows";
import { placeName } from "./dueWords";
import { setSelected, startSelecting, stopSelecting, useSelection } from "./selection";
import { SelectionList } from "./SelectionList";

/** Reads the first page before its tab is tapped, so that the tab is drawn once, and with its rows. */
export function DueAhead(): null {
  useDueList(NO_FILTER, FIRST_PAGE);
  useEstimatedDeadlines();
  usePlaces();
  return null;
}

type Search = Omit<DueFilter, "placeKey">;

const SearchBar = ({
  value,
  onChange,
}: {
  value: Search;
  onChange: (value: Search) => void;
}): ReactElement => (
  <Row gap="small" style={{ padding: SPACE.gutter, paddingBottom: 0 }}>
    <Column fills>
      <SearchBox
        placeholder={t`Asset or job`}
        autoFocus
        value={value.search}
        onChange={(search) => onChange({ ...value, search })}
      />
    </Column>
    <Pill
      label={t`Critical`}
      icon="flag"
      role="checkbox"
      aria-checked={value.criticalOnly}
      isActive={value.criticalOnly}
      onPress={() => onChange({ ...value, criticalOnly: !value.criticalOnly })}
    />
  </Row>
);

export function DueView(): ReactElement {
  const read = useDueReaders();
  const places = usePlaces();
  const selection = useSelection();
  useUnmount(stopSelecting);
  const [search, setSearch] = useState<Search | null>(null);
  const [chosenPlace, setChosenPlace] = useState<string | null>(null);

  const placeChoices = places && places.length > 1 ? places : [];
  // The last asset may have left the place that was chosen.
  const placeKey = placeChoices.some(({ key }) => key === chosenPlace) ? chosenPlace : null;
  const filter = useMemo(() => ({ ...NO_FILTER, ...search, placeKey }), [search, placeKey]);

  const hasAssets = !!places?.length;
  const selectAll = async (): Promise<void> => setSelected(await read.selectableAssets(filter), true);
  const header = selection
    ? {
        title: plural(selection.size, { 0: "Select assets", other: "# selected" }),
        left: <Button label={t`All`} aria-label={t`Select all`} onPress={selectAll} />,
        right: <Button label={t`Cancel`} onPress={stopSelecting} />,
      }
    : {
        title: t`Due`,
        left: search ? (
          <IconButton label={t`Close search`} icon="close" onPress={() => setSearch(null)} />
        ) : (
          hasAssets && <IconButton label={t`Search`} icon="search" onPress={() => setSearch(NO_FILTER)} />
        ),
        right: hasAssets && <Button label={t`Select`} onPress={startSelecting} />,
      };

  return (
    <Screen {...header}>
      {search && <SearchBar value={search} onChange={setSearch} />}
      {placeChoices.length > 0 && (
        <Pills
          scrolls
          label={t`Place`}
          choices={[
            { value: null, label: t`Everywhere` },
            ...placeChoices.map((place) => ({ value: place.key, label: placeName(place) })),
          ]}
          value={placeKey}
          onChange={setChosenPlace}
        />
      )}
      {places &&
        (selection ? (
          <SelectionList filter={filter} places={places} selection={selection} />
        ) : (
          <DueRows filter={filter} places={places} />
        ))}
      <SyncLine />
    </Screen>
  );
}
