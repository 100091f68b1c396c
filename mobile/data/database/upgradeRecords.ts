// Migration 3 of the phone's records: the server's copies, the edited copies and the outbox.
import { groupBy } from "@restoration/core/records/groupBy";
import type { Op } from "@restoration/core/records/ops";
import type { StoredRecord } from "@restoration/core/records/record";
import { UPGRADED_KINDS } from "@restoration/core/records/upgrade";
import { upgradeWithUnsent, type UnsentOp } from "@restoration/core/records/upgradeUnsent";
import { ACCOUNT_SCOPE } from "@restoration/core/sync/contract";
import type { SqlDriver } from "../../services/database/sqlDriver";
import { nextParentIds } from "./parentIds";
import type { OutboxItem } from "./outbox";
import { LIST, replaceRows, selectJson } from "./sql";

function unsentByAsset(outbox: OutboxItem[]): Map<string | null, UnsentOp[]> {
  const unsent = outbox.flatMap(({ change: { ops, stamp }, refusal }) =>
    ops.filter(({ kind }) => UPGRADED_KINDS.includes(kind)).map((op) => ({ op, stamp, isParked: !!refusal })),
  );
  return groupBy(unsent, ({ op }) => op.assetId);
}

/** Null stands for the account. An asset that was refused has ops and no rows, so those are given as `withOps`. */
async function assetBatches(sql: SqlDriver, withOps: Iterable<string | null>): Promise<(string | null)[][]> {
  const batches: string[][] = [];
  const rest = new Set([null, ...withOps]);
  for (let after: string | undefined = ""; after !== undefined; after = batches.at(-1)?.at(-1)) {
    batches.push(await nextParentIds(sql, "asset", after));
  }
  for (const id of batches.flat()) rest.delete(id);
  return [...batches, [...rest]];
}

const readConfirmed = (sql: SqlDriver, assetIds: (string | null)[]): Promise<StoredRecord[]> =>
  selectJson(
    sql,
    `select confirmed as json from json_each(?) as home cross join records
     where project_id is null and asset_id is home.value and kind in ${LIST}`,
    [JSON.stringify(assetIds), JSON.stringify(UPGRADED_KINDS)],
  );

async function writeCopies(
  sql: SqlDriver,
  copy: "confirmed" | "edited",
  records: StoredRecord[],
): Promise<void> {
  if (!records.length) return;
  await sql.run(
    `update records set ${copy} = given.value from json_each(?) as given where records.id = given.key`,
    [JSON.stringify(Object.fromEntries(records.map((record) => [record.id, record])))],
  );
}

export async function upgradeRecords(sql: SqlDriver, newId: () => string): Promise<void> {
  const outbox = await selectJson<OutboxItem>(sql, "select item as json from outbox order by position");
  const unsent = unsentByAsset(outbox);
  const newOps = new Map<Op, Op>();
  const corrections: UnsentOp[] = [];

  for (const assetIds of await assetBatches(sql, unsent.keys())) {
    const existing = groupBy(await readConfirmed(sql, assetIds), ({ assetId }) => assetId);
    const upgraded = assetIds.map((id) => upgradeWithUnsent(existing.get(id) ?? [], unsent.get(id) ?? []));
    for (const copy of ["confirmed", "edited"] as const) {
      const records = upgraded.flatMap((parent) => parent[copy]);
      await writeCopies(sql, copy, records);
    }
    for (const parent of upgraded) {
      for (const [old, op] of parent.ops) newOps.set(old, op);
      corrections.push(...parent.corrections);
    }
  }

  for (const { change } of outbox) change.ops = change.ops.map((op) => newOps.get(op) ?? op);
  // Being automatic, they are dropped without a word if their job has been deleted meanwhile.
  for (const { op, stamp } of corrections) {
    const position = (outbox.at(-1)?.position ?? 0) + 1;
    outbox.push({
      position,
      scope: ACCOUNT_SCOPE,
      isAutomatic: true,
      change: { id: newId(), stamp, ops: [op] },
    });
  }
  const rows = outbox.map((item) => ({ position: item.position, item: JSON.stringify(item) }));
  await replaceRows(sql, "outbox", rows);
}
