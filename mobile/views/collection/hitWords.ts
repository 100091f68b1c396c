// Why a search found a record: what the record is, and the words in it that match.
import type { LooseDay } from "@restoration/core/dates/day";
import { entryKind } from "@restoration/core/logbook/entry";
import type { Money } from "@restoration/core/money/money";
import { itemOf } from "@restoration/core/records/kind";
import type { StoredRecord } from "@restoration/core/records/record";
import { bestFound, countFound, matchingWordsOf, type ExcerptPart } from "@restoration/core/search/excerpt";
import { searchedFieldsOf, searchSourceOf, type SearchedField } from "@restoration/core/search/searchFields";
import type { SearchTerm } from "@restoration/core/search/searchText";
import { entryWords } from "../../utils/entryWords";
import { fieldLabel } from "../../utils/fieldWords";
import { dotted, formatDay, formatMoney } from "../../utils/format";
import { kindLabel } from "../../utils/recordWords";

export interface HitWords {
  where: string;
  line: ExcerptPart[];
}

function lineOf({ as, value }: SearchedField, terms: SearchTerm[]): ExcerptPart[] {
  if (as === "prose") return matchingWordsOf(String(value), terms);
  const text =
    as === "day" ? formatDay(value as LooseDay) : as === "money" ? formatMoney(value as Money) : value;
  return [{ text: String(text), isMatch: true }];
}

/** What its owner knows the record by, and the field that says so. */
function nameOf(record: StoredRecord): [field: string, words: string] {
  if (record.kind === entryKind.name) return ["title", entryWords(itemOf(entryKind, record)).headline];
  const field = ["title", "caption", "label", "name"].find((each) => record.fields[each]) ?? "";
  return [field, String(record.fields[field] ?? "")];
}

export function hitWords(record: StoredRecord, terms: SearchTerm[]): HitWords {
  const best = bestFound(searchedFieldsOf(record), (field) => countFound(searchSourceOf([field]), terms));
  const line = best ? lineOf(best, terms) : [];
  if (record.kind === "asset") return { where: fieldLabel(best?.field ?? ""), line };
  // A fact's label alone would not tell what the owner was looking for.
  if (best?.field === "label") line.push({ text: `· ${String(record.fields.value)}`, isMatch: false });
  const [namingField, name] = nameOf(record);
  const date = best?.field !== "date" && (record.fields.date as LooseDay | undefined);
  return {
    where: dotted(kindLabel(record), best?.field !== namingField && name, date && formatDay(date)),
    line,
  };
}
