// Migration 3 of unsent text edits. Each named the version that it started from by its stamp, and now holds its text.
import type { Op } from "@restoration/core/records/ops";
import { stampOf, type StoredRecord } from "@restoration/core/records/record";
import type { Stamp } from "@restoration/core/sync/stamp";
import type { SqlDriver } from "../../services/database/sqlDriver";
import type { OutboxItem } from "./outbox";
import { replaceRows, selectJson } from "./sql";

type OldEdit = Op & { op: "edit"; bases?: Record<string, Stamp> };

async function readConfirmedText(sql: SqlDriver, id: string, field: string, stamp: Stamp): Promise<unknown> {
  const [record] = await selectJson<StoredRecord>(sql, "select confirmed as json from records where id = ?", [
    id,
  ]);
  return record && stampOf(record, field) === stamp ? record.fields[field] : undefined;
}

export async function upgradeTextEdits(sql: SqlDriver): Promise<void> {
  const items = await selectJson<OutboxItem>(sql, `select item as json from outbox order by position`);
  const unsentTexts = new Map<string, unknown>();
  for (const { change } of items) {
    for (const op of change.ops as OldEdit[]) {
      for (const [field, stamp] of Object.entries(op.bases ?? {})) {
        const base =
          unsentTexts.get(op.id + field + stamp) ?? (await readConfirmedText(sql, op.id, field, stamp));
        // With no known base, the newer text wins whole and the other's words are kept.
        op.baseTexts = { ...op.baseTexts, [field]: String(base ?? "") };
      }
      delete op.bases;
      for (const [field, text] of Object.entries(op.fields ?? {}))
        unsentTexts.set(op.id + field + change.stamp, text);
    }
  }
  await replaceRows(
    sql,
    "outbox",
    items.map((item) => ({ position: item.position, item: JSON.stringify(item) })),
  );
}
