// Due while assets are being selected, and what can be done to them together.
import { plural, t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { coveredByAllDone } from "@restoration/core/maintenance/rounds";
import type { ReactElement, ReactNode } from "react";
import { Row } from "../../components/Box";
import { Button } from "../../components/Button";
import { Tick } from "../../components/CheckRow";
import { GroupedList } from "../../components/GroupedList";
import { Footer } from "../../components/Screen";
import { Touchable } from "../../components/Touchable";
import { SPACE } from "../../constants/theme";
import type { AssetChores } from "../../data/queries/dueChores";
import type { DueFilter } from "../../data/queries/dueFilter";
import type { Place } from "../../data/queries/places";
import { useDueReaders, useSelectableAssets } from "../../hooks/queries/jobs";
import { useMarkDone } from "../../hooks/useMarkDone";
import { usePaging } from "../../hooks/usePaging";
import { useToday } from "../../hooks/useToday";
import { AssetSummary } from "./AssetSummary";
import { HEADING_BUTTON, placeGroups, type PlaceAssets } from "./placeGroups";
import { setSelected, stopSelecting } from "./selection";

function Actions({ assets }: { assets: AssetChores[] }): ReactElement {
  const navigation = useNavigation();
  const markDone = useMarkDone();
  const chores = assets.flatMap((asset) => asset.chores);
  const toDo = coveredByAllDone(chores);
  const dialogs = [
    { screen: "PostponeSelected", label: t`Postpone`, disabled: !chores.length },
    { screen: "LayUpSelected", label: t`Lay up`, disabled: !assets.length },
    { screen: "PlaceSelected", label: t`Set place`, disabled: !assets.length },
  ] as const;
  return (
    <Footer>
      <Row gap="small" wraps>
        {dialogs.map(({ screen, ...button }) => (
          <Button
            key={screen}
            {...button}
            style={{ flexGrow: 1 }}
            onPress={() => navigation.navigate(screen)}
          />
        ))}
      </Row>
      <Button
        label={plural(toDo.length, {
          0: "Mark chores done",
          one: "Mark # chore done",
          other: "Mark # chores done",
        })}
        tone="confirm"
        isTall
        disabled={!toDo.length}
        onPress={() => markDone(toDo, stopSelecting)}
      />
    </Footer>
  );
}

interface Props {
  filter: DueFilter;
  places: Place[];
  selection: Map<string, AssetChores>;
}

export function SelectionList({ filter, places, selection }: Props): ReactElement {
  const today = useToday();
  const read = useDueReaders();
  const { limit, readMore } = usePaging(JSON.stringify(filter));
  const list = useSelectableAssets(filter, limit);

  const selectHereButton = ({ placeKey, items, count }: PlaceAssets): ReactNode => {
    if (count === 1) return null;
    const areSelected = items.every(({ id }) => selection.has(id));
    return (
      <Button
        label={areSelected ? t`Select none here` : t`Select all here`}
        tone="link"
        style={HEADING_BUTTON}
        onPress={async () => setSelected(await read.selectableAssets({ ...filter, placeKey }), !areSelected)}
      />
    );
  };
  return (
    <>
      <GroupedList
        key={filter.placeKey}
        groups={list ? placeGroups(list, places, selectHereButton) : []}
        onEndReached={() => readMore(list?.assets.length ?? 0)}
        renderRow={(asset) => (
          <Touchable
            role="checkbox"
            aria-checked={selection.has(asset.id)}
            onPress={() => setSelected([asset], !selection.has(asset.id))}
          >
            <Row style={{ paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.medium }}>
              <AssetSummary asset={asset} today={today} />
              <Tick isChecked={selection.has(asset.id)} />
            </Row>
          </Touchable>
        )}
      />

      <Actions assets={[...selection.values()]} />
    </>
  );
}
