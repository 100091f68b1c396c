// Each row holds the server's copy of a record and, while the outbox touches it, that copy with the edits applied.
import { assetDetailsOf, type AssetDetails } from "@restoration/core/assets/assetDetails";
import { projectDetailsOf, type ProjectDetails } from "@restoration/core/projects/projectDetails";
import { groupBy } from "@restoration/core/records/groupBy";
import { isSameValue } from "@restoration/core/records/ops";
import type { Address, StoredRecord } from "@restoration/core/records/record";
import { applyOp } from "@restoration/core/sync/merge";
import type { SqlDriver } from "../../services/database/sqlDriver";
import { waitingIn, type OutboxItem } from "./outbox";
import { writeProjectCards } from "./projectCards";
import { writeSearchLines } from "./searchLines";
import { deleteRows, LIST, replaceRows, selectJson } from "./sql";
import { writeSummaries, type LabelsOf } from "./summaries";

/** A record to work out afresh, with the server's new copy if there is one. Null means that the server has none. */
export interface RowUpdate {
  address: Address;
  scope: string;
  confirmed?: StoredRecord | null;
}

interface Row {
  confirmed?: StoredRecord | null;
  edited?: StoredRecord | null;
}

/** What a write changed on the screens. It can be empty: the server's copy may be just what the phone showed. */
export interface Changed {
  kinds: Set<string>;
  /** The new state of each asset and project. Null means gone. */
  assets: Map<string, AssetDetails | null>;
  projects: Map<string, ProjectDetails | null>;
  hasAccountRecords: boolean;
  hasDeletions: boolean;
}

export const NO_RECORDS_CHANGED: Changed = {
  kinds: new Set(),
  assets: new Map(),
  projects: new Map(),
  hasAccountRecords: false,
  hasDeletions: false,
};

type NewRow = Row & Pick<RowUpdate, "address" | "scope">;

const shownOf = (row: Row | undefined): StoredRecord | undefined =>
  row?.edited ?? row?.confirmed ?? undefined;
const isLive = (record: StoredRecord | undefined): record is StoredRecord => !!record && !record.deleted;
const distinct = (ids: (string | null)[]): string[] => [...new Set(ids)].filter((id) => id !== null);

async function readRows(sql: SqlDriver, ids: string[]): Promise<Map<string, Row>> {
  const rows = await selectJson<Row & { id: string }>(
    sql,
    `select json_object('id', id, 'confirmed', json(confirmed), 'edited', json(edited)) as json
     from records where id in ${LIST}`,
    [JSON.stringify(ids)],
  );
  return new Map(rows.map((row) => [row.id, row]));
}

/** Each touched record's server copy, with the waiting changes applied to it again. */
function replayOutbox(oldRows: Map<string, Row>, rowUpdates: RowUpdate[], outbox: OutboxItem[]): NewRow[] {
  const rows = new Map<string, NewRow>();
  for (const { address, scope, confirmed } of rowUpdates) {
    const before = rows.get(address.id) ?? oldRows.get(address.id);
    rows.set(address.id, {
      address,
      scope,
      confirmed: confirmed === undefined ? before?.confirmed : confirmed,
    });
  }
  for (const { change } of waitingIn(outbox)) {
    for (const op of change.ops) {
      const row = rows.get(op.id);
      if (row) row.edited = applyOp(shownOf(row), op, change.stamp);
    }
  }
  return [...rows.values()];
}

async function writeRows(sql: SqlDriver, rows: NewRow[]): Promise<void> {
  const goneIds = rows.filter((row) => !shownOf(row)).map(({ address }) => address.id);
  const kept = rows.filter(shownOf).map((row) => ({
    id: row.address.id,
    kind: row.address.kind,
    scope: row.scope,
    asset_id: row.address.assetId,
    project_id: row.address.projectId,
    live: Number(isLive(shownOf(row))),
    confirmed: row.confirmed ? JSON.stringify(row.confirmed) : null,
    edited: row.edited ? JSON.stringify(row.edited) : null,
  }));
  await deleteRows(sql, "records", "id", goneIds);
  await replaceRows(sql, "records", kept);
}

/** The assets and projects as they are once `rows` are written. Read beforehand, so that new rows are not read back. */
async function readOutcome(sql: SqlDriver, rows: NewRow[]): Promise<Changed> {
  const addresses = rows.map(({ address }) => address);
  const assetIds = distinct(addresses.map(({ assetId, projectId }) => (projectId ? null : assetId)));
  const projectIds = distinct(addresses.map(({ projectId }) => projectId));
  const stored = await selectJson<StoredRecord>(
    sql,
    `select shown as json from records where project_id is null and asset_id in ${LIST} and live
     union all select shown from records where project_id in ${LIST} and live`,
    [JSON.stringify(assetIds), JSON.stringify(projectIds)],
  );
  const records = new Map<string, StoredRecord | undefined>(stored.map((record) => [record.id, record]));
  for (const row of rows) records.set(row.address.id, shownOf(row));

  const byParent = groupBy(
    [...records.values()].filter(isLive),
    ({ projectId, assetId }) => projectId ?? assetId,
  );
  return {
    ...NO_RECORDS_CHANGED,
    kinds: new Set(addresses.map(({ kind }) => kind)),
    assets: new Map(assetIds.map((id) => [id, assetDetailsOf(byParent.get(id) ?? [])])),
    projects: new Map(projectIds.map((id) => [id, projectDetailsOf(byParent.get(id) ?? [])])),
    hasAccountRecords: addresses.some(({ assetId }) => !assetId),
  };
}

export async function rewriteRows(
  sql: SqlDriver,
  rowUpdates: RowUpdate[],
  outbox: OutboxItem[],
  labelsOf: LabelsOf,
): Promise<Changed> {
  const oldRows = await readRows(sql, distinct(rowUpdates.map(({ address }) => address.id)));
  const rows = replayOutbox(oldRows, rowUpdates, outbox);
  const different = rows.filter((row) => !isSameValue(shownOf(row), shownOf(oldRows.get(row.address.id))));
  const changed = different.length ? await readOutcome(sql, different) : NO_RECORDS_CHANGED;

  await writeRows(sql, rows);
  await writeSearchLines(
    sql,
    different.map(shownOf).filter(isLive),
    different.filter((row) => !isLive(shownOf(row))).map(({ address }) => address),
  );
  await writeSummaries(sql, changed.assets, labelsOf);
  await writeProjectCards(sql, changed.projects);
  return { ...changed, hasDeletions: rows.some((row) => !isLive(shownOf(row))) };
}
