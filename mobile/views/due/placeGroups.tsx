// Assets as the groups of a list, each under its place's name.
import { t } from "@lingui/core/macro";
import { groupBy } from "@restoration/core/records/groupBy";
import type { ReactNode } from "react";
import { Row } from "../../components/Box";
import type { Group } from "../../components/GroupedList";
import { Text } from "../../components/Text";
import { SPACE } from "../../constants/theme";
import type { AssetChores, AssetsByPlace } from "../../data/queries/dueChores";
import type { Place } from "../../data/queries/places";
import { dotted } from "../../utils/format";
import { assetCountWords, placeName } from "./dueWords";

export interface PlaceAssets {
  placeKey: string;
  /** Those of its `count` assets that the list has read. */
  items: AssetChores[];
  count: number;
}

export const HEADING_BUTTON = { paddingLeft: SPACE.tiny, paddingRight: SPACE.tiny, maxWidth: "50%" } as const;

export function placeGroups(
  { assets, counts }: AssetsByPlace,
  places: Place[],
  buttonFor: (place: PlaceAssets) => ReactNode,
): Group<AssetChores>[] {
  const byPlace = groupBy(assets, ({ placeKey }) => placeKey);
  const usesPlaces = places.some(({ name }) => name);
  return places.flatMap((place) => {
    const items = byPlace.get(place.key);
    if (!items) return [];
    const count = counts.find(({ placeKey }) => placeKey === place.key)?.count ?? 0;
    const title = usesPlaces
      ? dotted(placeName(place), assetCountWords(count))
      : dotted(t`Chores`, count > 1 && assetCountWords(count));
    const button = buttonFor({ placeKey: place.key, items, count });
    if (!button) return { title, items };
    const heading = (
      <Row role="group" aria-label={title} style={{ paddingLeft: SPACE.tiny, marginBottom: -SPACE.small }}>
        <Text variant="label" role="heading" aria-level={2} fills>
          {title}
        </Text>
        {button}
      </Row>
    );
    return { heading, items };
  });
}
