// All of an asset's papers, wherever they are attached.
import { plural, t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { PAPER_TYPES, type PaperType } from "@restoration/core/attachments/attachment";
import { toTypedHundredths } from "@restoration/core/money/hundredths";
import { papersOf, type Paper } from "@restoration/core/papers/paper";
import type { SearchSource } from "@restoration/core/search/searchText";
import { useMemo, useState, type ReactElement } from "react";
import { Column, Row } from "../../components/Box";
import { Button } from "../../components/Button";
import { Rows } from "../../components/Card";
import { EmptyState } from "../../components/EmptyState";
import { HiddenMatches } from "../../components/HiddenMatches";
import { ListRow } from "../../components/ListRow";
import { Pills } from "../../components/Pills";
import { Footer, Screen } from "../../components/Screen";
import { SearchBox } from "../../components/SearchBox";
import { SyncLine } from "../../components/SyncLine";
import { withWholeAsset } from "../../components/withDetails";
import { SPACE } from "../../constants/theme";
import type { WholeAsset } from "../../hooks/queries/assets";
import { useMatching } from "../../hooks/useMatching";
import { PaperGrid } from "./PaperGrid";
import { PaperTile } from "./PaperTile";
import { paperTypeLabel, paperTypePluralLabel } from "./paperWords";
import { SelectedPapersBar } from "./SelectedPapersBar";
import { useAddPapers } from "./useAddPapers";

const HALF = { flexGrow: 1, flexBasis: 140 };

function paperSearchIn({ entries }: WholeAsset): (paper: Paper) => SearchSource {
  const costs = new Map(entries.map(({ id, amount }) => [id, amount]));
  return ({ title, type, date, entryId, pages }) => {
    const cost = costs.get(entryId ?? "");
    const words = [
      title,
      type ? paperTypeLabel(type) : "",
      cost ? toTypedHundredths(cost.hundredths, ".") : "",
    ];
    return {
      prose: [...words, ...pages.flatMap(({ name, caption }) => [name, caption])],
      days: date ? [date] : [],
    };
  };
}

function Papers({ details, search: opened = "" }: { details: WholeAsset; search?: string }): ReactElement {
  const assetId = details.asset.id;
  const navigation = useNavigation();
  const { photograph, chooseFiles } = useAddPapers(assetId);
  const [search, setSearch] = useState(opened);
  const [chosenType, setType] = useState<PaperType>();
  // Null unless papers are being selected.
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);

  const papers = useMemo(() => papersOf(details.records), [details]);
  const types = PAPER_TYPES.filter((each) => papers.some(({ type }) => type === each));
  const type = types.find((each) => each === chosenType);
  const searchSourceOf = useMemo(() => paperSearchIn(details), [details]);
  const matching = useMatching(papers, searchSourceOf, search);
  const shown = useMemo(() => matching.filter((paper) => !type || paper.type === type), [matching, type]);
  const toFile = papers.filter(({ isFiled }) => !isFiled).length;
  // Only what is in view is acted on, so that a paper that a filter hides is never published unseen.
  const shownById = new Map(shown.map((paper) => [paper.id, paper]));
  const selected = selectedIds?.flatMap((id) => shownById.get(id) ?? []);
  const selectedCount = selected?.length ?? 0;

  const toggle = ({ id }: Paper): void =>
    setSelectedIds((ids) => (ids?.includes(id) ? ids.filter((each) => each !== id) : [...(ids ?? []), id]));
  const open = ({ pages }: Paper): void => navigation.navigate("Paper", { pageId: pages[0].id });

  return (
    <Screen
      title={selected ? t`${selectedCount} selected` : t`Papers`}
      left={
        selected && (
          <Button
            label={t`All`}
            aria-label={t`Select all`}
            onPress={() => setSelectedIds([...shownById.keys()])}
          />
        )
      }
      right={
        papers.length > 0 && (
          <Button
            label={selected ? t`Done` : t`Select`}
            onPress={() => setSelectedIds(selected ? null : [])}
          />
        )
      }
    >
      {papers.length > 0 && (
        <Column style={{ padding: SPACE.gutter, paddingBottom: SPACE.tiny }}>
          <SearchBox
            placeholder={plural(papers.length, { one: "Search # paper", other: "Search # papers" })}
            value={search}
            onChange={setSearch}
          />
        </Column>
      )}
      {papers.some((paper) => paper.type !== papers[0]?.type) && (
        <Pills
          scrolls
          label={t`Show`}
          choices={[
            { value: undefined, label: t`All` },
            ...types.map((value) => ({ value, label: paperTypePluralLabel(value) })),
          ]}
          value={type}
          onChange={setType}
        />
      )}
      <Column style={{ paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.hair }}>
        {!!search && (
          <HiddenMatches count={matching.length - shown.length} onShow={() => setType(undefined)} />
        )}
        {toFile > 0 && !search && !selected && (
          <Rows>
            <ListRow label={t`${toFile} to file`} detail={t`Add a date and a title when you have time`}>
              <Button label={t`File`} onPress={() => navigation.navigate("Filing", { assetId })} />
            </ListRow>
          </Rows>
        )}
      </Column>
      <PaperGrid
        papers={shown}
        renderTile={(paper) => (
          <PaperTile
            paper={paper}
            isSelected={selectedIds?.includes(paper.id)}
            onPress={() => (selected ? toggle(paper) : open(paper))}
            onHold={() => toggle(paper)}
          />
        )}
        empty={
          <EmptyState
            message={
              search
                ? t`Nothing here matches “${search}”.`
                : t`Add its invoices, letters and certificates now, and give them dates and titles later.`
            }
          />
        }
      />
      <SyncLine />
      <Footer>
        {selected ? (
          <SelectedPapersBar papers={selected} onDone={() => setSelectedIds(null)} />
        ) : (
          <Row gap="small" wraps>
            <Button label={t`Photograph`} icon="camera" style={HALF} onPress={photograph} />
            <Button label={t`Choose files`} icon="folder" style={HALF} onPress={chooseFiles} />
          </Row>
        )}
      </Footer>
    </Screen>
  );
}

export const PapersView = withWholeAsset(Papers);
