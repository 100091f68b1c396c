// Under an asset that a search has found: the lines that match, each of which opens what it is in.
import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { attachmentKind, sortOf } from "@restoration/core/attachments/attachment";
import { paperIdOf } from "@restoration/core/papers/paper";
import { groupBy } from "@restoration/core/records/groupBy";
import { itemOf } from "@restoration/core/records/kind";
import type { StoredRecord } from "@restoration/core/records/record";
import type { SearchTerm } from "@restoration/core/search/searchText";
import { Fragment, type ReactElement } from "react";
import { Hairline } from "../../components/Card";
import { ListRow } from "../../components/ListRow";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { SPACE, TAP_SIZE } from "../../constants/theme";
import type { SearchHits } from "../../data/queries/search";
import { hitWords } from "./hitWords";

const MOST_SHOWN = 3;
const HIT = { minHeight: TAP_SIZE, paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.small };

/** A paper's pages all have its title. */
const subjectOf = (record: StoredRecord): string =>
  record.kind === attachmentKind.name ? `paper ${paperIdOf(itemOf(attachmentKind, record))}` : record.id;

function useOpenRecord(assetId: string): (record: StoredRecord) => void {
  const { navigate } = useNavigation();
  return ({ id, kind, projectId, fields }) => {
    if (kind === "entry") navigate("EntryEdit", { assetId, entryId: id });
    else if (kind === "fact") navigate("FactEdit", { assetId, factId: id });
    else if (kind === "certificate") navigate("CertificateEdit", { assetId, certificateId: id });
    else if (kind === "meter") navigate("Meter", { assetId });
    else if (kind === "asset") navigate("Asset", { assetId });
    else if (fields.place === "album")
      navigate("Photo", { assetId, itemId: id, ...(projectId && { projectId }) });
    else navigate("Paper", { pageId: id });
  };
}

interface Props {
  assetId: string;
  hits: SearchHits;
  terms: SearchTerm[];
}

export function SearchHitRows({
  assetId,
  hits: { records, entries, pages, isOnCard },
  terms,
}: Props): ReactElement {
  const navigation = useNavigation();
  const open = useOpenRecord(assetId);
  const sought = terms.filter((_, index) => !isOnCard[index]);
  const search = sought.map(({ typed }) => typed).join(" ");
  const shown = [...groupBy(records, subjectOf).values()]
    .slice(0, MOST_SHOWN)
    .flatMap((same) => same.slice(0, 1));
  const shownSubjects = shown.map(subjectOf);
  const countShown = (sort: string): number =>
    records.filter((record) => sortOf(record) === sort && shownSubjects.includes(subjectOf(record))).length;
  return (
    <>
      {shown.map((record) => {
        const { where, line } = hitWords(record, sought);
        return (
          <Fragment key={record.id}>
            <Hairline />
            <Touchable style={HIT} onPress={() => open(record)}>
              <Text variant="small" numberOfLines={1}>
                {where}
              </Text>
              <Text numberOfLines={2}>
                {line.map(({ text, isMatch }, index) => (
                  <Text key={index} variant={isMatch ? "strong" : "body"}>{`${text} `}</Text>
                ))}
              </Text>
            </Touchable>
          </Fragment>
        );
      })}
      {entries > countShown("entry") && (
        <ListRow
          label={t`All ${entries} in the logbook`}
          colour="link"
          onPress={() => navigation.navigate("Logbook", { assetId, search })}
        />
      )}
      {pages > countShown("paper") && (
        <ListRow
          label={t`More in Papers`}
          colour="link"
          onPress={() => navigation.navigate("Papers", { assetId, search })}
        />
      )}
    </>
  );
}
