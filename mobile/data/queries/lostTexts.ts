import { groupBy } from "@restoration/core/records/groupBy";
import { byCreation, itemsOf } from "@restoration/core/records/kind";
import { parentIdOf, type StoredRecord } from "@restoration/core/records/record";
import { ACCOUNT_SCOPE } from "@restoration/core/sync/contract";
import { lostTextKind } from "@restoration/core/sync/lostText";
import { paragraphsOnlyIn } from "@restoration/core/text/paragraphs";
import type { SqlDriver } from "../../services/database/sqlDriver";
import { selectJson } from "../database/sql";
import { readRecords } from "../database/records";

/** All that one field has lost to other phones' edits. */
export interface LostWords {
  target: StoredRecord;
  /** The asset or project that holds `target`, if one does. */
  parent: StoredRecord | undefined;
  field: string;
  text: string;
  /** The records that keep the words. */
  sources: StoredRecord[];
}

/** In a shared project, a contributor is shown only their own. Those of a deleted record come back with it. */
export async function readLostWords(sql: SqlDriver, userId: string): Promise<LostWords[]> {
  const records = await selectJson<StoredRecord>(
    sql,
    `select shown as json from records where kind = 'lostText' and live
     and (scope = ? or shown ->> '$.fields.authorId' = ?)`,
    [ACCOUNT_SCOPE, userId],
  );
  if (!records.length) return [];
  const lostTexts = itemsOf(lostTextKind, records).sort(byCreation);
  const ids = lostTexts.flatMap(({ recordId, record }) => [recordId, parentIdOf(record) ?? ""]);
  const live = new Map((await readRecords(sql, ids)).map((record) => [record.id, record]));

  return [...groupBy(lostTexts, ({ recordId, field }) => `${recordId}.${field}`).values()].flatMap(
    (group) => {
      const { recordId = "", field = "" } = group[0] ?? {};
      const target = live.get(recordId);
      const parentId = target && parentIdOf(target);
      if (!target || (parentId && !live.has(parentId))) return [];
      const texts = group.map(({ text }) => text);
      const current = String(target.fields[field] ?? "");
      const parts = texts.map((text, index) => paragraphsOnlyIn(text, [current, ...texts.slice(0, index)]));
      const text = parts.filter(Boolean).join("\n\n");
      const sources = group.map(({ record }) => record);
      return text ? [{ target, parent: live.get(parentId ?? ""), field, text, sources }] : [];
    },
  );
}
