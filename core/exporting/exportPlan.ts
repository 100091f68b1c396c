// What an export holds: a CSV and a JSON file for each kind of record, and a readable path for each photo and paper.
import Papa from "papaparse";
import { assetDetailsOf } from "../assets/assetDetails";
import { attachmentKind } from "../attachments/attachment";
import { conditionOf, newestValuation } from "../logbook/timeline";
import { defaultMeterRecordId } from "../meters/meter";
import type { Reading } from "../meters/reading";
import { money } from "../money/money";
import { groupBy } from "../records/groupBy";
import { itemsOf } from "../records/kind";
import { kindNamed, KINDS } from "../records/kinds";
import { withoutOrphans } from "../records/orphans";
import type { FieldValues, StoredRecord } from "../records/record";
import { fileNameFrom, uniqueNames } from "../text/fileName";
import { compareText } from "../text/fold";
import { STARTS_LIKE_FORMULA } from "../text/formula";
import { withPaths, type ExportedFile } from "./filePaths";

export interface ExportPlan {
  /** Each is written only when its turn comes. */
  tables: { path: string; text: () => string }[];
  files: ExportedFile[];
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

function csvOf(kind: string, rows: FieldValues[]): string {
  const { shape = {}, amounts = [] } = kindNamed(kind) ?? {};
  const cells = rows.map((row) => cellsOf(row, amounts));
  const found = new Set([...cells.flatMap(Object.keys), ...Object.keys(shape)]);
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

export function planExport(live: StoredRecord[]): ExportPlan {
  const records = withoutOrphans(live).sort((a, b) => compareText(a.created, b.created));
  const byKind = groupBy(records, ({ kind }) => kind);
  const byAsset = groupBy(records, ({ assetId, projectId }) => (projectId ? null : assetId));
  const names = new Map<string | null, string>();
  const folders = new Map<string | null, string>();
  for (const kind of ["asset", "project"]) {
    const [nameOf, folderOf] = [uniqueNames(), uniqueNames()];
    for (const { id, assetId, fields } of byKind.get(kind) ?? []) {
      names.set(id, nameOf(String(fields.name)));
      folders.set(
        id,
        folderOf(`${folders.get(assetId) ?? "files"}/${fileNameFrom(String(fields.name), kind)}`),
      );
    }
  }

  const files = withPaths(itemsOf(attachmentKind, records), ({ assetId, projectId }) =>
    folders.get(projectId ?? assetId),
  );
  const paths = new Map(files.map(({ attachment, path }) => [attachment.id, path]));

  const meterNames = new Map(byKind.get("meter")?.map(({ id, fields }) => [id, fields.name]));

  const rowOf = ({ id, kind, assetId, projectId, fields }: StoredRecord): FieldValues => ({
    uuid: id,
    ...(assetId && assetId !== id && { asset: names.get(assetId) }),
    ...(projectId && projectId !== id && { project: names.get(projectId) }),
    ...Object.fromEntries(Object.keys(kindNamed(kind)?.shape ?? {}).map((field) => [field, null])),
    ...kindNamed(kind)?.defaults,
    ...fields,
    ...(kind === "asset" && assetSummary(byAsset.get(id) ?? [])),
    ...(kind === "entry" && readingCells({ assetId, fields }, meterNames)),
    ...(paths.has(id) && { file: paths.get(id) }),
  });
  const jsonOf = ({ id, kind, assetId, projectId, fields }: StoredRecord): FieldValues => ({
    ...{ id, assetId, projectId },
    ...kindNamed(kind)?.defaults,
    ...fields,
    file: paths.get(id),
  });

  // A kind from a later version of the app is exported too.
  const tables = [...new Set([...KINDS.map(({ name }) => name), ...byKind.keys()])].flatMap((kind) => {
    const ofKind = byKind.get(kind) ?? [];
    return [
      { path: `csv/${kind}.csv`, text: () => csvOf(kind, ofKind.map(rowOf)) },
      { path: `json/${kind}.json`, text: () => JSON.stringify(ofKind.map(jsonOf), null, 1) },
    ];
  });
  return { tables, files };
}
