// What a sheet of service history would add to one asset's logbook. Nothing is written here.
import type { AssetDetails } from "../assets/assetDetails";
import { entryKind, type EntryFields, type NewEntry } from "../logbook/entry";
import { addEntry } from "../logbook/entryChanges";
import type { Meter } from "../meters/meter";
import { addMeter } from "../meters/meterChanges";
import { meterIdOf, type Reading } from "../meters/reading";
import type { MeterUnit } from "../meters/units";
import { chunksOf } from "../records/chunks";
import { LINE_LIMIT } from "../records/fields";
import { groupBy } from "../records/groupBy";
import { shapeProblem } from "../records/kind";
import type { Op, RuleContext } from "../records/ops";
import type { FieldProblem } from "../records/problem";
import { brokenRules } from "../records/rules";
import { fold } from "../text/fold";
import { CONDITION_WORDS } from "./assetLayout";
import { isNothing } from "./cellReader";
import { defineLayout } from "./layout";
import { problemAt, readRows, type Reader, type ReadRow, type RowProblem } from "./readRows";
import { SheetReadings } from "./sheetReadings";

export const HISTORY_LAYOUT = defineLayout(
  {
    date: {
      reads: "pastDay",
      names: "service date, date of service, date done, done on, completed, when, datum",
    },
    title: {
      reads: "text",
      names:
        "work done, description, work, service, services, job, task, repair, item, summary, what, cost type, arbeit",
    },
    amount: { reads: "amount", names: "total cost, cost, total, price, paid, kosten, betrag" },
    currency: { reads: "currency", names: "amount currency, ccy" },
    meter: {
      reads: "meter",
      names: `meter reading, odometer reading, odometer, odo, mileage, miles, kilometres, kilometers, km, engine hours,
        hobbs, tach, kilometerstand`,
    },
    by: {
      reads: "text",
      names: "done by, performed by, garage, shop, workshop, mechanic, vendor, service center",
    },
    note: { reads: "text", names: "notes, comments, remarks, details, notizen" },
    asset: { reads: "text", names: "vehicle, vehicle name, asset name, car" },
    type: { reads: "text", isInternal: true },
    readings: { reads: "text", isInternal: true },
    renewal: { reads: "text", isInternal: true },
    renewedUntil: { reads: "day", isInternal: true },
    expiryBefore: { reads: "day", isInternal: true },
    issuerBefore: { reads: "text", isInternal: true },
    numberBefore: { reads: "text", isInternal: true },
    awardClass: { reads: "text", isInternal: true },
    result: { reads: "text", isInternal: true },
    event: { reads: "text", isInternal: true },
    condition: { reads: "word", words: CONDITION_WORDS, isInternal: true },
    conditionBefore: { reads: "word", words: CONDITION_WORDS, isInternal: true },
  },
  "uuid, activityId, activityIds, certificateId, defectActivityId, writtenOn",
);

const ENTRIES_PER_CHANGE = 50;

interface EntryRow {
  line: number;
  fields: NewEntry;
}

export interface HistoryImport {
  entries: EntryRow[];
  /** How many rows the logbook has already. */
  duplicates: number;
  newMeters: Meter[];
  problems: RowProblem[];
}

const identityOf = ({ type, date, title, amount, readings = [] }: Partial<EntryFields>): string =>
  JSON.stringify([
    type,
    date ?? null,
    title ?? "",
    amount?.hundredths,
    readings.flatMap(({ value }) => value || []),
  ]);

/** A sheet may hold several assets' rows. The user says whose are wanted. */
function rowsOfAsset(reader: Reader, name: string): Reader {
  const { table, targets, questions } = reader;
  const column = targets.indexOf("asset");
  // An asset may be named only on the first of its rows.
  let above = "";
  const byAsset = groupBy(table.rows, ({ cells }) => (above = String(cells[column] ?? "") || above));
  const options = [...byAsset.keys()].filter(Boolean);

  const assumed =
    options.find((option) => option === name) ?? options.find((option) => fold(option) === fold(name));
  if (options.every((option) => option === assumed)) return reader;
  const chosen = questions.ask({ id: "asset", kind: "asset", example: "", options, assumed }, 0);
  const rows = ["", chosen].flatMap((option) => (option === undefined ? [] : (byAsset.get(option) ?? [])));
  return { ...reader, table: { ...table, rows } };
}

function fieldsOf({ values, extras }: ReadRow, readings: Reading[]): NewEntry {
  const {
    asset,
    currency,
    meter,
    type,
    title = "",
    note,
    ...fields
  } = values as Record<string, string | undefined>;
  // Another app's "Type" column says what work it was, where ours says what kind of entry.
  const ownType = entryKind.shape.type.safeParse(type?.toLowerCase()).data;
  const work = ownType ? title : title || (type ?? "");
  const isLong = work.length > LINE_LIMIT;
  const lines = [
    isLong && work,
    note,
    !ownType && title && type,
    ...extras.map(({ label, value }) => `${label}: ${value}`),
  ];
  for (const field of ["condition", "conditionBefore"])
    if (fields[field]) Object.assign(fields, { [field]: Number(fields[field]) });
  const saysMore = [work, fields.amount, fields.by, ...lines].some(Boolean);
  const isOnlyReading = readings.length > 0 && !saysMore;
  return {
    ...fields,
    readings,
    type: ownType ?? (isOnlyReading ? "reading" : "service"),
    title: isLong ? `${work.slice(0, LINE_LIMIT - 1)}…` : work,
    note: lines.filter(Boolean).join("\n"),
  };
}

const columnFor = (field: string): string => (field === "readings" ? "meter" : field);

function entryProblem(
  { targets, today }: Reader,
  { row, values }: ReadRow,
  entry: NewEntry,
): FieldProblem | null {
  const awaitsAnswer = (field: string): boolean =>
    !(field in values) && !isNothing(row.cells[targets.indexOf(field)] ?? "");
  const broken = brokenRules(entryKind, entry, today).find(({ field }) => !awaitsAnswer(columnFor(field)));
  return shapeProblem(entryKind, entry, true) ?? broken ?? null;
}

export function readHistorySheet(whole: Reader, details: AssetDetails, usualUnit: MeterUnit): HistoryImport {
  const reader = rowsOfAsset(whole, details.asset.name);
  const { rows, problems } = readRows(reader);
  const logged = groupBy(details.entries, identityOf);
  // Old work of the same name must not close a one-off that is still to do.
  const repeating = details.activities.filter(({ schedule }) => schedule.kind !== "once");
  const activityIds = new Map(repeating.map(({ title, id }) => [fold(title), id]));
  const sheetReadings = new SheetReadings(reader, rows, details, usualUnit);
  const result: Omit<HistoryImport, "newMeters"> = { entries: [], duplicates: 0, problems };

  for (const read of rows) {
    const { row } = read;
    const readings = sheetReadings.in(read);
    if (!Array.isArray(readings)) {
      problems.push(readings);
      continue;
    }
    const fields = fieldsOf(read, readings);
    const problem = entryProblem(reader, read, fields);
    // Work that has a job's own title counts as that job, so that its due date follows.
    const activityId =
      fields.type === "service" && fields.title ? activityIds.get(fold(fields.title)) : undefined;
    if (problem) problems.push(problemAt(reader, row, columnFor(problem.field), problem));
    else if (logged.get(identityOf(fields))?.pop()) result.duplicates++;
    else
      result.entries.push({
        line: row.line,
        fields: { ...fields, activityIds: activityId ? [activityId] : undefined },
      });
  }
  problems.sort((a, b) => a.line - b.line);
  return { ...result, newMeters: [...sheetReadings.newMeters.values()] };
}

/** Each change is small enough for one request, even when every note is as long as a note may be. */
export function historyChanges(context: RuleContext, { asset }: AssetDetails, read: HistoryImport): Op[][] {
  const newIds = new Map<string, string>();
  const meters = read.newMeters.map(({ id, name, unit }) => {
    const op = addMeter(asset.id, context.newId(), { name, unit });
    newIds.set(id, op.id);
    return op;
  });
  const entries = read.entries.map(({ fields }) => {
    const readings = fields.readings?.map((each) => ({
      ...each,
      meterId: newIds.get(meterIdOf(each)) ?? each.meterId,
    }));
    return addEntry(context, asset.id, { ...fields, readings: readings?.length ? readings : undefined });
  });
  return chunksOf([...meters, ...entries], ENTRIES_PER_CHANGE);
}
