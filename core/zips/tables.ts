// A CSV file for people and a JSON file for the importer, for each kind of record.
import Papa from "papaparse";
import { assetDetailsOf } from "../assets/assetDetails";
import { conditionOf, newestValuation } from "../logbook/timeline";
import { defaultMeterRecordId } from "../meters/meter";
import type { Reading } from "../meters/reading";
import { money } from "../money/money";
import { memberKind } from "../projects/sharing";
import { groupBy } from "../records/groupBy";
import { itemsOf } from "../records/kind";
import { kindNamed, KINDS } from "../records/kinds";
import type { FieldValues, StoredRecord } from "../records/record";
import { uniqueNames } from "../text/fileName";
import { STARTS_LIKE_FORMULA } from "../text/formula";
import { jsonPathOf, PERSON_FIELDS } from "./format";

/** It is written only when its turn comes. */
export interface TextFile {
  path: string;
  text: () => string;
}

const BYTE_ORDER_MARK = "\ufeff";

const decimal = (hundredths: number): string => (hundredths / 100).toFixed(2);

/** One cell for each field, and two for money. */
function cellsOf(row: FieldValues, amounts: readonly string[]): FieldValues {
  return Object.fromEntries(
    Object.entries(row).flatMap(([field, value]): [string, unknown][] => {
      if (typeof value === "number" && amounts.includes(field)) return [[field, decimal(value)]];
      if (typeof value !== "object" || !value) return [[field, value]];
      const amount = money.safeParse(value).data;
      if (!amount) return [[field, JSON.stringify(value)]];
      return [
        [field, decimal(amount.hundredths)],
        [`${field}Currency`, amount.currency],
      ];
    }),
  );
}

function columnsOf(kind: string): string[] {
  const { shape = {}, serverFields = [] } = kindNamed(kind) ?? {};
  return Object.keys(shape).filter((field) => !serverFields.includes(field));
}

function csvOf(kind: string, rows: FieldValues[]): string {
  const { amounts = [] } = kindNamed(kind) ?? {};
  const cells = rows.map((row) => cellsOf(row, amounts));
  const found = new Set([...cells.flatMap(Object.keys), ...columnsOf(kind)]);
  const columns = [...new Set([...found].flatMap((column) => [column, `${column}Currency`]))].filter(
    (column) => found.has(column),
  );
  const table = [
    columns.map((column) => column.split("\0")[0]),
    ...cells.map((row) => columns.map((column) => row[column])),
  ];
  return BYTE_ORDER_MARK + Papa.unparse(table, { escapeFormulae: STARTS_LIKE_FORMULA });
}

/** An asset's row also shows today's condition and value, and its facts, so that the one file can be imported again. */
function assetSummary(records: StoredRecord[]): FieldValues {
  const file = assetDetailsOf(records);
  if (!file) return {};
  const { entries, facts } = file;
  const valuation = newestValuation(entries);
  // Two facts may share a label, so each column's key has a count that its header leaves out.
  const columns = [...groupBy(facts, ({ label }) => label)].flatMap(([label, same]) =>
    same.map(({ value }, index) => [`fact: ${label}\0${index}`, value]),
  );
  return {
    condition: conditionOf(file),
    valuation: valuation?.amount ?? null,
    valuationDate: valuation?.date ?? null,
    ...Object.fromEntries(columns),
  };
}

/** Each reading names its meter, so that it can be imported again. A lone one is also a plain figure, for a spreadsheet. */
function readingCells(
  { assetId, fields }: Pick<StoredRecord, "assetId" | "fields">,
  meterNames: Map<string, unknown>,
): FieldValues {
  const readings = (fields.readings ?? []) as Reading[];
  const named = readings.map((reading) => ({
    meterName: meterNames.get(reading.meterId ?? defaultMeterRecordId(assetId)),
    ...reading,
  }));
  return { readings: named.length ? named : null, meter: readings.length === 1 ? readings[0]?.value : null };
}

/** What each record and person is called. No two assets share a name, nor two projects. */
function namesIn(records: StoredRecord[], people: Record<string, string>): Map<string | null, string> {
  const names = new Map<string | null, string>(Object.entries(people));
  for (const { userId, email } of itemsOf(memberKind, records)) if (userId) names.set(userId, email);
  const unique: Record<string, (name: string) => string> = { asset: uniqueNames(), project: uniqueNames() };
  for (const { id, kind, fields } of records) {
    const name =
      fields.title || fields.caption || fields.name || fields.label || fields.number || fields.date;
    if (typeof name === "string") names.set(id, unique[kind]?.(name) ?? name);
  }
  return names;
}

/** Each id with its name before it: "Moss Motors (7d1e…)". */
function referenceCells({ kind, fields }: StoredRecord, names: Map<string | null, string>): FieldValues {
  const named = (id: string): string => (names.has(id) ? `${names.get(id)} (${id})` : id);
  const columns = [...Object.keys(kindNamed(kind)?.references ?? {}), ...PERSON_FIELDS];
  const filled = columns.filter((field) => fields[field]);
  return Object.fromEntries(
    filled.map((field) => [field, ([fields[field]].flat() as string[]).map(named).join("; ")]),
  );
}

/** With the defaults, and without what only this server can use. */
function valuesOf({ kind, fields }: StoredRecord): FieldValues {
  const values = { ...kindNamed(kind)?.defaults, ...fields };
  for (const field of kindNamed(kind)?.serverFields ?? []) delete values[field];
  return values;
}

/** `paths` are those of the attachments' files, and `people` are e-mail addresses by user id. */
export function tablesOf(
  records: StoredRecord[],
  paths: Map<string, string>,
  people: Record<string, string>,
): TextFile[] {
  const byKind = groupBy(records, ({ kind }) => kind);
  const byAsset = groupBy(records, ({ assetId, projectId }) => (projectId ? null : assetId));
  const names = namesIn(records, people);
  const meterNames = new Map(byKind.get("meter")?.map(({ id, fields }) => [id, fields.name]));

  function rowOf(record: StoredRecord): FieldValues {
    const { id, kind, assetId, projectId } = record;
    return {
      uuid: id,
      ...(assetId && assetId !== id && { asset: names.get(assetId) }),
      ...(projectId && projectId !== id && { project: names.get(projectId) }),
      ...Object.fromEntries(columnsOf(kind).map((field) => [field, null])),
      ...valuesOf(record),
      ...referenceCells(record, names),
      ...(kind === "asset" && assetSummary(byAsset.get(id) ?? [])),
      ...(kind === "entry" && readingCells(record, meterNames)),
      ...(paths.has(id) && { file: paths.get(id) }),
    };
  }
  function jsonOf(record: StoredRecord): FieldValues {
    const { id, assetId, projectId, created } = record;
    return { id, assetId, projectId, created, ...valuesOf(record), file: paths.get(id) };
  }

  // A kind from a later version of the app is exported too.
  return [...new Set([...KINDS.map(({ name }) => name), ...byKind.keys()])].flatMap((kind) => {
    const ofKind = byKind.get(kind) ?? [];
    return [
      { path: `csv/${kind}.csv`, text: () => csvOf(kind, ofKind.map(rowOf)) },
      { path: jsonPathOf(kind), text: () => JSON.stringify(ofKind.map(jsonOf), null, 1) },
    ];
  });
}
