import { plural, t } from "@lingui/core/macro";
import type { AssetDetails } from "@restoration/core/assets/assetDetails";
import type { EntryRow } from "@restoration/core/importing/entryRow";
import {
  historyChanges,
  readHistorySheet,
  type LogbookImport,
} from "@restoration/core/importing/historyImport";
import { HISTORY_LAYOUT } from "@restoration/core/importing/historyLayout";
import type { KnownEntry } from "@restoration/core/importing/knownEntries";
import type { Reader } from "@restoration/core/importing/reader";
import { entryKind, type EntryFields } from "@restoration/core/logbook/entry";
import type { Op, RuleContext } from "@restoration/core/records/ops";
import { useCallback, useMemo, type ReactElement } from "react";
import { withAssetDetails } from "../../components/withDetails";
import { withWholeCollection } from "../../components/withWholeCollection";
import { useGoBack } from "../../hooks/useGoBack";
import { entryWords } from "../../utils/entryWords";
import { fieldLabel } from "../../utils/fieldWords";
import { dotted, excerptOf, formatDay } from "../../utils/format";
import { ImportScreen, type PreviewProps } from "./ImportScreen";
import { saveWords, type PreviewLine } from "./importWords";
import { SheetPreview } from "./SheetPreview";
import { useReading } from "./useSheet";

const NOTE_LENGTH = 200;

const entryLine = ({ line, fields }: EntryRow, { details, newMeters }: LogbookImport): PreviewLine => ({
  line,
  words: () => {
    const entry = { ...entryKind.defaults, ...fields } as EntryFields;
    const { headline, subline } = entryWords(entry, [...details.meters, ...newMeters]);
    const note = excerptOf(dotted(entry.note, entry.privateNote).replaceAll("\n", " · "), NOTE_LENGTH);
    return { label: headline, detail: dotted(formatDay(entry.date), subline, note) };
  },
});

const knownEntryLine = ({ row, entry, gaps }: KnownEntry, { details }: LogbookImport): PreviewLine => ({
  line: row.line,
  isKnown: true,
  words: () => {
    const filled = gaps && Object.keys(gaps).map(fieldLabel).join(", ");
    const { headline, subline } = entryWords(entry, details.meters);
    return {
      label: headline,
      detail: dotted(formatDay(entry.date), subline, filled ? t`Fills in: ${filled}.` : t`Nothing changes.`),
    };
  },
});

function HistoryPreview({ assetId, save, ...props }: PreviewProps & { assetId?: string }): ReactElement {
  const { sheet, collection } = props;
  const read = useCallback(
    (reader: Reader) =>
      readHistorySheet(
        reader,
        collection,
        collection.find(({ asset }) => asset.id === assetId),
      ),
    [collection, assetId],
  );
  const [{ logbooks, problems }, questions] = useReading(sheet, read);
  const groups = useMemo(
    () =>
      logbooks.flatMap((logbook) => {
        const { name } = logbook.details.asset;
        return [
          { title: t`To be added to ${name}`, items: logbook.entries.map((row) => entryLine(row, logbook)) },
          {
            title: t`Already in the logbook of ${name}`,
            items: logbook.known.map((row) => knownEntryLine(row, logbook)),
          },
        ];
      }),
    [logbooks],
  );
  const changesOf = (context: RuleContext): Op[][] =>
    logbooks.flatMap((logbook) => historyChanges(context, logbook.details, logbook));
  const { saveLabel, message } = saveWords(
    logbooks.flatMap(({ entries }) => entries).length,
    logbooks.flatMap(({ known }) => known.filter(({ gaps }) => gaps)).length,
    (count) => plural(count, { one: "# entry", other: "# entries" }),
  );
  return (
    <SheetPreview
      keepLabel={t`Add to the note`}
      keptWords={t`The row comes in, with this kept in a private note.`}
      onSave={() => save(changesOf, message)}
      {...{ ...props, questions, problems, groups, saveLabel }}
    />
  );
}

/** With no `details`, it was not opened from any one logbook. */
function ImportHistory({ details }: { details?: AssetDetails }): ReactElement {
  const { id, name } = details?.asset ?? {};
  return (
    <ImportScreen
      subject="history"
      layout={HISTORY_LAYOUT}
      title={t`Import history`}
      invitation={
        name
          ? t`Choose a CSV, TSV or xlsx file with the work done on ${name}, one job in each row.`
          : t`Choose a CSV, TSV or xlsx file with one job in each row, and a column that says which asset it was for.`
      }
      renderPreview={(props) => <HistoryPreview {...props} assetId={id} />}
      onSaved={useGoBack()}
    />
  );
}

export const ImportHistoryView = withWholeCollection(
  withAssetDetails<{ details: AssetDetails }>(ImportHistory),
);
export const ImportAllHistoryView = withWholeCollection<object>(ImportHistory);
