// Each row holds the server's copy of a record and, while the outbox touches it, that copy with the edits applied.
import type { AssetDetails } from "@restoration/core/assets/assetDetails";
import type { ProjectDetails } from "@restoration/core/projects/projectDetails";
import { chunksOf } from "@restoration/core/records/chunks";
import { isSameValue } from "@restoration/core/records/ops";
import type { Address, StoredRecord } from "@restoration/core/records/record";
import { applyOp } from "@restoration/core/sync/merge";
import type { SqlDriver } from "../../services/database/sqlDriver";
import { waitingIn, type OutboxItem } from "./outbox";
import { writeProjectCards } from "./projectCards";
import type { Recent } from "./recentParents";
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

interface Derivation {
  labelsOf: LabelsOf;
  recent: Recent;
}

// A tap is heard between two statements, and Hermes prepares this many rows well within 50 ms.
const ROWS_PER_CHUNK = 400;

type NewRow = Row & Pick<RowUpdate, "address" | "scope">;

const shownOf = (row: Row | undefined): StoredRecord | undefined =>
  row?.edited ?? row?.confirmed ?? undefined;
const isLive = (record: StoredRecord | undefined): record is StoredRecord => !!record && !record.deleted;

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

/** The assets and projects as they are once `rows` are written. */
async function readOutcome(sql: SqlDriver, rows: NewRow[], recent: Recent): Promise<Changed> {
  const rewrites = rows.map((row) => {
    const shown = shownOf(row);
    return { address: row.address, record: isLive(shown) ? shown : undefined };
  });
  return {
    ...NO_RECORDS_CHANGED,
    kinds: new Set(rows.map(({ address }) => address.kind)),
    assets: await recent.assets.rewrite(sql, rewrites),
    projects: await recent.projects.rewrite(sql, rewrites),
    hasAccountRecords: rows.some(({ address }) => !address.assetId),
  };
}

/** Writes the rows, and all that is derived from those among them that look different now. */
async function writeChunk(
  sql: SqlDriver,
  rows: NewRow[],
  oldRows: Map<string, Row>,
  { labelsOf, recent }: Derivation,
): Promise<Changed> {
  const different = rows.filter((row) => !isSameValue(shownOf(row), shownOf(oldRows.get(row.address.id))));
  const changed = different.length ? await readOutcome(sql, different, recent) : NO_RECORDS_CHANGED;

  await writeRows(sql, rows);
  await writeSearchLines(
    sql,
    different.map(shownOf).filter(isLive),
    different.filter((row) => !isLive(shownOf(row))).map(({ address }) => address),
  );
  await writeSummaries(sql, changed.assets, labelsOf);
  await writeProjectCards(sql, changed.projects);
  return changed;
}

export async function rewriteRows(
  sql: SqlDriver,
  rowUpdates: RowUpdate[],
  outbox: OutboxItem[],
  derivation: Derivation,
): Promise<Changed> {
  const oldRows = await readRows(sql, [...new Set(rowUpdates.map(({ address }) => address.id))]);
  const rows = replayOutbox(oldRows, rowUpdates, outbox);
  const parts: Changed[] = [];
  for (const chunk of chunksOf(rows, ROWS_PER_CHUNK))
    parts.push(await writeChunk(sql, chunk, oldRows, derivation));
  return {
    kinds: new Set(parts.flatMap(({ kinds }) => [...kinds])),
    assets: new Map(parts.flatMap(({ assets }) => [...assets])),
    projects: new Map(parts.flatMap(({ projects }) => [...projects])),
    hasAccountRecords: parts.some(({ hasAccountRecords }) => hasAccountRecords),
    hasDeletions: rows.some((row) => !isLive(shownOf(row))),
  };
}
