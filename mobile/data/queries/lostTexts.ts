import { itemsOf } from "@restoration/core/records/kind";
import type { StoredRecord } from "@restoration/core/records/record";
import { lostTextKind, type LostText } from "@restoration/core/sync/lostText";
import type { SqlDriver } from "../../services/database/sqlDriver";
import { selectJson } from "../store/sql";
import { readRecords } from "./records";

/** The user's words that lost to another phone's, each with the record that they were meant for. */
export async function readLostTexts(
  sql: SqlDriver,
  userId: string,
): Promise<{ lost: LostText; target: StoredRecord }[]> {
  const records = await selectJson<StoredRecord>(
    sql,
    "select shown as json from records where kind = 'lostText' and live",
  );
  const texts = itemsOf(lostTextKind, records).filter(({ authorId }) => authorId === userId);
  const targets = texts.length
    ? await readRecords(
        sql,
        texts.map(({ recordId }) => recordId),
      )
    : [];
  return texts.flatMap((lost) =>
    targets.filter(({ id }) => id === lost.recordId).map((target) => ({ lost, target })),
  );
}
