// Papers by year, newest first, in three columns. Only the rows in view are drawn.
import { t } from "@lingui/core/macro";
import { yearOf } from "@restoration/core/dates/day";
import { unfiledAmong, type Paper } from "@restoration/core/papers/paper";
import { chunksOf } from "@restoration/core/records/chunks";
import { groupBy } from "@restoration/core/records/groupBy";
import { useMemo, type ReactElement } from "react";
import { Column, Row } from "../../components/Box";
import { SectionTitle } from "../../components/Card";
import { LongList } from "../../components/LongList";
import { SPACE } from "../../constants/theme";

const COLUMNS = [0, 1, 2];

type Line = { key: string; heading: string } | { key: string; papers: Paper[] };

function linesOf(papers: Paper[]): Line[] {
  const filed = papers.filter(({ isFiled }) => isFiled).reverse();
  const dated = filed.filter(({ date }) => date);
  const groups: [string, Paper[]][] = [
    ...groupBy(dated, ({ date }) => String(yearOf(date ?? ""))),
    [t`Undated`, filed.filter(({ date }) => !date)],
    [t`To file`, unfiledAmong(papers)],
  ];
  return groups
    .filter(([, group]) => group.length)
    .flatMap(([heading, group]) => [
      { key: heading, heading },
      ...chunksOf(group, COLUMNS.length).map((row, index) => ({ key: `${heading} ${index}`, papers: row })),
    ]);
}

interface Props {
  papers: Paper[];
  renderTile: (paper: Paper) => ReactElement;
  empty: ReactElement;
}

export function PaperGrid({ papers, renderTile, empty }: Props): ReactElement {
  const renderRow = (row: Paper[]): ReactElement => (
    <Row align="flex-start" style={{ paddingVertical: SPACE.small }}>
      {COLUMNS.map((column) => (
        <Column key={column} fills>
          {row[column] && renderTile(row[column])}
        </Column>
      ))}
    </Row>
  );
  return (
    <LongList
      data={useMemo(() => linesOf(papers), [papers])}
      drawDistance={100}
      keyExtractor={({ key }) => key}
      getItemType={(line) => ("heading" in line ? "heading" : "row")}
      renderItem={({ item }) =>
        "heading" in item ? <SectionTitle>{item.heading}</SectionTitle> : renderRow(item.papers)
      }
      ListEmptyComponent={empty}
    />
  );
}
