// What a sheet of service history would add to its assets' logbooks.
import type { AssetDetails } from "../assets/assetDetails";
import { entryKind, type EntryFields } from "../logbook/entry";
import { addEntry } from "../logbook/entryChanges";
import type { Meter } from "../meters/meter";
import { addMeter } from "../meters/meterChanges";
import { meterIdOf, type Reading } from "../meters/reading";
import { chunksOf } from "../records/chunks";
import { edit, type Op, type RuleContext } from "../records/ops";
import { fold } from "../text/fold";
import { dataRowsOf } from "./dataRows";
import { dateRows, entryOf, type EntryRow } from "./entryRow";
import { rowsByAsset } from "./historyOwners";
import { knownEntriesAmong, type KnownEntry } from "./knownEntries";
import { byLine, type Reader, type RowProblem } from "./reader";
import { readRows, type ReadRow } from "./readRows";
import { SheetReadings } from "./sheetReadings";

const ENTRIES_PER_CHANGE = 50;

export interface LogbookImport {
  details: AssetDetails;
  /** The new ones. */
  entries: EntryRow[];
  known: KnownEntry[];
  newMeters: Meter[];
  problems: RowProblem[];
}

export interface HistoryImport {
  logbooks: LogbookImport[];
  /** Of the whole sheet. */
  problems: RowProblem[];
}

/** Work that has a job's own title counts as that job, so that its due date follows. */
function linkJobs(entries: EntryRow[], { activities }: AssetDetails): void {
  // Old work of the same name must not close a one-off that is still to do.
  const repeating = activities.filter(({ schedule }) => schedule.kind !== "once");
  const activityIds = new Map(repeating.map(({ title, id }) => [fold(title), id]));
  for (const { fields } of entries) {
    const activityId = fields.type === "service" && fields.title && activityIds.get(fold(fields.title));
    if (activityId) fields.activityIds = [activityId];
  }
}

function readLogbook(reader: Reader, rows: ReadRow[], details: AssetDetails): LogbookImport {
  dateRows(reader, rows);
  const sheetReadings = new SheetReadings(reader, rows, details);
  const made = rows.map((read) => entryOf(reader, read, sheetReadings));
  const all = made.filter((row) => "fields" in row);
  const leftOut = made.filter((row) => "code" in row);
  const known = knownEntriesAmong(reader, all, details.entries);
  const knownLines = new Set(known.map(({ row }) => row.line));
  const entries = all.filter(({ line }) => !knownLines.has(line));
  linkJobs(entries, details);

  const writtenLines = new Set(
    [...entries, ...known.flatMap(({ row, gaps }) => (gaps ? row : []))].map(({ line }) => line),
  );
  const notices = rows.flatMap(({ row, problems }) => (writtenLines.has(row.line) ? problems : []));
  const newMeters = [...sheetReadings.newMeters.values()];
  return { details, entries, known, newMeters, problems: [...leftOut, ...notices] };
}

/** Nothing is written here. `opened` is the asset from whose logbook the import began, if any. */
export function readHistorySheet(
  reader: Reader,
  collection: AssetDetails[],
  opened?: AssetDetails,
): HistoryImport {
  const { rows, problems } = dataRowsOf(reader);
  const owned = [...rowsByAsset(reader, rows, collection, opened)];
  // They are read together, since one asset's dates and amounts are clues to another's.
  const read = readRows(
    reader,
    owned.flatMap(([, own]) => own),
  );
  const logbooks = owned.map(([details, own]) => readLogbook(reader, read.splice(0, own.length), details));
  return {
    logbooks,
    problems: [...problems, ...logbooks.flatMap((logbook) => logbook.problems)].sort(byLine),
  };
}

/** Each change is small enough for one request, even when every note is as long as a note may be. */
export function historyChanges(context: RuleContext, { asset }: AssetDetails, read: LogbookImport): Op[][] {
  const newIds = new Map<string, string>();
  const meters = read.newMeters.map(({ id, name, unit }) => {
    const op = addMeter(asset.id, context.newId(), { name, unit });
    newIds.set(id, op.id);
    return op;
  });
  const withMeters = <Fields extends Partial<EntryFields>>(fields: Fields): Fields => {
    const onMeter = (each: Reading): Reading => ({
      ...each,
      meterId: newIds.get(meterIdOf(each)) ?? each.meterId,
    });
    return { ...fields, readings: fields.readings?.length ? fields.readings.map(onMeter) : undefined };
  };
  const added = read.entries.map(({ fields }) => addEntry(context, asset.id, withMeters(fields)));
  const filled = read.known.flatMap(({ entry, gaps }) =>
    gaps ? edit(entryKind, entry, withMeters(gaps)) : [],
  );
  return chunksOf([...meters, ...added, ...filled], ENTRIES_PER_CHANGE);
}
