// Each row holds the server's copy of a record and, while the outbox touches it, that copy with the edits applied.
import { assetFileOf, type AssetFile } from "@restoration/core/assets/assetFile";
import { projectFileOf, type ProjectFile } from "@restoration/core/projects/projectFile";
import { groupBy } from "@restoration/core/records/groupBy";
import type { Address, StoredRecord } from "@restoration/core/records/record";
import { applyOp } from "@restoration/core/sync/merge";
import type { SqlDriver } from "../../services/database/sqlDriver";
import type { OutboxItem } from "./outbox";
import { writeProjectCards } from "./projectCards";
import { deleteRows, LIST, replaceRows, selectJson } from "./sql";
import { writeSummaries, type LabelsOf } from "./summaries";

/** A record to work out afresh, with the server's new copy if there is one. Null means that the server has none. */
export interface Touch {
  address: Address;
  scope: string;
  confirmed?: StoredRecord | null;
}

interface Row {
  confirmed?: StoredRecord | null;
  edited?: StoredRecord | null;
}

/** The new state of all that a write changed. Null means gone. */
export interface Changed {
  assets: Map<string, AssetFile | null>;
  projects: Map<string, ProjectFile | null>;
  hasAccountRecords: boolean;
  hasDeletions: boolean;
}

const ROW = `select '{"confirmed":' || coalesce(confirmed, 'null') || ',"edited":' || coalesce(edited, 'null') || '}' as json from records`;
const shownOf = (row: Row): StoredRecord | undefined => row.edited ?? row.confirmed ?? undefined;
const distinct = (ids: (string | null)[]): string[] => [...new Set(ids)].filter((id) => id !== null);

/** Loads the touched records with all that shares an asset or a project with them, which the summaries need. */
async function loadRows(
  sql: SqlDriver,
  addresses: Address[],
  assetIds: string[],
  projectIds: string[],
): Promise<Map<string, Row>> {
  const rows = await selectJson<Row>(
    sql,
    `${ROW} where project_id is null and asset_id in ${LIST}
     union all ${ROW} where project_id in ${LIST}
     union all ${ROW} where id in ${LIST}`,
    [assetIds, projectIds, addresses.filter(({ assetId }) => !assetId).map(({ id }) => id)].map((ids) =>
      JSON.stringify(ids),
    ),
  );
  return new Map(rows.map((row) => [shownOf(row)?.id ?? "", row]));
}

function liveByHome(rows: Iterable<Row>): Map<string | null, StoredRecord[]> {
  const live = [...rows].flatMap((row) => shownOf(row) ?? []).filter(({ deleted }) => !deleted);
  return groupBy(live, ({ projectId, assetId }) => projectId ?? assetId);
}

export async function rewriteRows(
  sql: SqlDriver,
  touches: Touch[],
  outbox: OutboxItem[],
  labelsOf: LabelsOf,
): Promise<Changed> {
  const addresses = touches.map(({ address }) => address);
  const assetIds = distinct(addresses.map(({ assetId, projectId }) => (projectId ? null : assetId)));
  const projectIds = distinct(addresses.map(({ projectId }) => projectId));
  const rows = await loadRows(sql, addresses, assetIds, projectIds);

  const fresh = new Map<string, Row & { scope: string }>();
  for (const { address, scope, confirmed } of touches) {
    const before = fresh.get(address.id) ?? rows.get(address.id);
    fresh.set(address.id, { scope, confirmed: confirmed === undefined ? before?.confirmed : confirmed });
  }
  for (const { change, refusal } of outbox) {
    for (const op of refusal ? [] : change.ops) {
      const row = fresh.get(op.id);
      if (row) row.edited = applyOp(shownOf(row), op, change.stamp);
    }
  }

  const written = [];
  const dropped = [];
  for (const [id, row] of fresh) {
    rows.set(id, row);
    const shown = shownOf(row);
    if (!shown) dropped.push(id);
    else {
      written.push({
        id,
        kind: shown.kind,
        scope: row.scope,
        asset_id: shown.assetId,
        project_id: shown.projectId,
        live: shown.deleted ? 0 : 1,
        confirmed: row.confirmed ? JSON.stringify(row.confirmed) : null,
        edited: row.edited ? JSON.stringify(row.edited) : null,
      });
    }
  }
  await deleteRows(sql, "records", "id", dropped);
  await replaceRows(sql, "records", written);

  const homes = liveByHome(rows.values());
  const assets = new Map(assetIds.map((id) => [id, assetFileOf(homes.get(id) ?? [])]));
  await writeSummaries(sql, assets, labelsOf);
  const projects = new Map(projectIds.map((id) => [id, projectFileOf(homes.get(id) ?? [])]));
  await writeProjectCards(sql, projects);
  return {
    assets,
    projects,
    hasAccountRecords: addresses.some(({ assetId }) => !assetId),
    hasDeletions: dropped.length > 0 || written.some(({ live }) => !live),
  };
}
