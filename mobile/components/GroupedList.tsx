// A long list as cards of rows, each under its title.
import type { FlashListProps } from "@shopify/flash-list";
import { useMemo, type ReactElement } from "react";
import { SectionTitle } from "./Card";
import { CardSlice } from "./CardSlice";
import { LongList } from "./LongList";

export interface Group<T> {
  title?: string;
  /** Takes the place of the title. */
  heading?: ReactElement;
  items: T[];
}

type Line<T> = { key: string } & ({ group: Group<T> } | { item: T; isFirst: boolean; isLast: boolean });

interface Props<T> extends Omit<FlashListProps<Line<T>>, "data" | "renderItem"> {
  groups: Group<T>[];
  renderRow: (item: T) => ReactElement;
}

function linesOf<T extends { id: string }>(group: Group<T>, place: number): Line<T>[] {
  const { title, heading, items } = group;
  const rows = items.map((item, index) => ({
    key: item.id,
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  return rows.length && (title || heading) ? [{ key: `group ${place}`, group }, ...rows] : rows;
}

export function GroupedList<T extends { id: string }>({
  groups,
  renderRow,
  ...list
}: Props<T>): ReactElement {
  return (
    <LongList
      data={useMemo(() => groups.flatMap(linesOf), [groups])}
      keyExtractor={({ key }) => key}
      getItemType={(line) => ("item" in line ? "row" : "heading")}
      renderItem={({ item: line }) =>
        "item" in line ? (
          <CardSlice isFirst={line.isFirst} isLast={line.isLast}>
            {renderRow(line.item)}
          </CardSlice>
        ) : (
          (line.group.heading ?? <SectionTitle>{line.group.title ?? ""}</SectionTitle>)
        )
      }
      {...list}
    />
  );
}
