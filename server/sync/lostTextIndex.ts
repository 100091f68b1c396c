// Finds the lost texts of the records that a push touches, and those that the push itself makes.
import { chunksOf } from "@restoration/core/records/chunks";
import { kindNamed } from "@restoration/core/records/kinds";
import { fieldsWrittenBy, type Op } from "@restoration/core/records/ops";
import type { StoredRecord } from "@restoration/core/records/record";
import { lostTextKind } from "@restoration/core/sync/lostText";
import { recordOf, ROWS_PER_STATEMENT, type OwnerTransaction } from "./ownerTransaction";

const writesLongText = (op: Op): boolean =>
  !!kindNamed(op.kind)?.longTexts?.some((field) => field in fieldsWrittenBy(op));

const mayHaveLostTexts = (record: StoredRecord | undefined, op: Op): boolean =>
  !!record && (!!record.textVectors || writesLongText(op));

export class LostTextIndex {
  private readonly idsByRecord = new Map<unknown, Set<string>>();

  /** The ops' own records must have been loaded. */
  static async load(transaction: OwnerTransaction, ops: Op[]): Promise<LostTextIndex> {
    const index = new LostTextIndex();
    const recordIds = ops.filter((op) => mayHaveLostTexts(transaction.own(op.id), op)).map(({ id }) => id);
    for (const chunk of chunksOf(recordIds, ROWS_PER_STATEMENT)) {
      const rows = await transaction.trx
        .selectFrom("records")
        .select(["id", "body"])
        .where("holder_id", "in", chunk)
        .where("kind", "=", lostTextKind.name)
        .execute();
      await transaction.load(rows.map(({ id }) => id));
      index.add(rows.map(recordOf));
    }
    return index;
  }

  readonly idsOf = (recordId: string): string[] => [...(this.idsByRecord.get(recordId) ?? [])];

  add(records: StoredRecord[]): void {
    for (const { id, kind, fields } of records) {
      if (kind !== lostTextKind.name || !fields.recordId) continue;
      this.idsByRecord.set(fields.recordId, new Set(this.idsByRecord.get(fields.recordId)).add(id));
    }
  }
}
