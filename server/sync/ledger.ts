// One owner's records, locked for the length of a transaction. Every write to a record goes through here.
import { attachmentKind } from "@restoration/core/attachments/attachment";
import { chunksOf } from "@restoration/core/records/chunks";
import { kindNamed } from "@restoration/core/records/kinds";
import type { Op } from "@restoration/core/records/ops";
import { addressOf, type FieldValues, type StoredRecord } from "@restoration/core/records/record";
import { applyOp, newestStampIn, tombstoneOf } from "@restoration/core/sync/merge";
import { nextStamp, type Stamp } from "@restoration/core/sync/stamp";

import type { Database, RecordRow } from "../db/schema";
import { indexMembers } from "../projects/membershipIndex";
import type { Services } from "../services";

// Few enough that no statement has more parameters than a database allows.
const ROWS_PER_STATEMENT = 500;

export const recordOf = ({ body }: Pick<RecordRow, "body">): StoredRecord => JSON.parse(body) as StoredRecord;

export async function loadRows(
  db: Database,
  ids: string[],
): Promise<Pick<RecordRow, "id" | "owner_id" | "body">[]> {
  const found = [];
  for (const chunk of chunksOf([...new Set(ids)], ROWS_PER_STATEMENT)) {
    found.push(
      await db.selectFrom("records").select(["id", "owner_id", "body"]).where("id", "in", chunk).execute(),
    );
  }
  return found.flat();
}

export const quotaOf = (record: StoredRecord | "foreign" | undefined): string | null =>
  (record && record !== "foreign" && !record.deleted && kindNamed(record.kind)?.quota?.(record)) || null;

function holderOf({ kind, fields }: StoredRecord): string | null {
  const holder = fields[kindNamed(kind)?.heldBy ?? ""];
  return typeof holder === "string" ? holder : null;
}

/** The account was deleted while a request was under way. Its retry is refused in the usual way. */
export class OwnerGoneError extends Error {}

export class Ledger {
  private readonly known = new Map<string, StoredRecord | "foreign" | undefined>();
  private readonly unsaved = new Map<string, StoredRecord>();
  private readonly counts = new Map<string, number>();
  private readonly deletedFiles: string[] = [];

  private constructor(
    readonly trx: Database,
    readonly ownerId: string,
    private counter: number,
    private readonly now: () => number,
  ) {}

  /** The lock orders an owner's writes, so a pull never skips one and a limit cannot be raced. */
  static async use<T>(services: Services, ownerId: string, work: (ledger: Ledger) => Promise<T>): Promise<T> {
    const { result, deletedFiles } = await services.transact(async (trx) => {
      const owner = await trx
        .updateTable("users")
        .set((row) => ({ counter: row.ref("counter") }))
        .where("id", "=", ownerId)
        .returning("counter")
        .executeTakeFirst();
      if (!owner) throw new OwnerGoneError();
      const ledger = new Ledger(trx, ownerId, owner.counter, services.now);
      const result = await work(ledger);
      await ledger.save();
      return { result, deletedFiles: ledger.deletedFiles };
    });
    await Promise.all(deletedFiles.map((key) => services.files.remove(ownerId, key)));
    return result;
  }

  async load(ids: string[]): Promise<void> {
    const unknown = ids.filter((id) => !this.known.has(id));
    for (const id of unknown) this.known.set(id, undefined);
    for (const row of await loadRows(this.trx, unknown)) {
      this.known.set(row.id, row.owner_id === this.ownerId ? recordOf(row) : "foreign");
    }
  }

  readonly find = (id: string): StoredRecord | "foreign" | undefined => this.known.get(id);

  /** The owner's record with this id, which must have been loaded. */
  own(id: string): StoredRecord | undefined {
    const record = this.known.get(id);
    return record === "foreign" ? undefined : record;
  }

  async count(quota: string): Promise<number> {
    const known = this.counts.get(quota);
    if (known !== undefined) return known;
    await this.save();
    const { total } = await this.trx
      .selectFrom("records")
      .select((query) => query.fn.countAll<number>().as("total"))
      .where("owner_id", "=", this.ownerId)
      .where("quota", "=", quota)
      .executeTakeFirstOrThrow();
    this.counts.set(quota, total);
    return total;
  }

  /** Writes records; a tombstone also deletes all that its record held. */
  async write(records: StoredRecord[]): Promise<void> {
    for (const record of records) {
      this.recount(quotaOf(this.known.get(record.id)), -1);
      this.recount(quotaOf(record), 1);
      this.known.set(record.id, record);
      this.unsaved.set(record.id, record);
      if (record.deleted && record.kind === attachmentKind.name) this.deletedFiles.push(record.id);
    }
    for (const chunk of chunksOf(
      records.filter((record) => record.deleted),
      ROWS_PER_STATEMENT,
    ))
      await this.deleteHeldBy(chunk);
  }

  /** A stamp for the server's own write, later than all that `record` has. */
  private stampAfter(record?: StoredRecord): Stamp {
    return nextStamp(record ? newestStampIn(record) : "", this.now(), "server");
  }

  /** Makes a write of the server's own, to a record that has been loaded. */
  async apply(op: Op): Promise<void> {
    const held = this.own(op.id);
    const written = applyOp(held, op, this.stampAfter(held));
    if (written) await this.write([written]);
  }

  edit(record: StoredRecord, fields: FieldValues): Promise<void> {
    return this.apply({ ...addressOf(record), op: "edit", fields });
  }

  private recount(quota: string | null, by: number): void {
    const count = quota ? this.counts.get(quota) : undefined;
    if (quota && count !== undefined) this.counts.set(quota, count + by);
  }

  private async deleteHeldBy(tombstones: StoredRecord[]): Promise<void> {
    await this.save();
    const ids = tombstones.map(({ id }) => id);
    const rows = await this.trx
      .selectFrom("records")
      .select(["owner_id", "body"])
      .where((row) =>
        row.or([row("asset_id", "in", ids), row("project_id", "in", ids), row("holder_id", "in", ids)]),
      )
      .where("deleted", "=", 0)
      .execute();
    const held = rows.filter((row) => row.owner_id === this.ownerId).map(recordOf);
    for (const record of held) this.known.set(record.id, record);
    await this.write(held.map((record) => tombstoneOf(record, this.stampAfter())));
  }

  private async save(): Promise<void> {
    if (!this.unsaved.size) return;
    const rows = [...this.unsaved.values()].map((record): RecordRow => ({
      id: record.id,
      kind: record.kind,
      owner_id: this.ownerId,
      asset_id: record.assetId,
      project_id: record.projectId,
      holder_id: holderOf(record),
      quota: quotaOf(record),
      seq: ++this.counter,
      deleted: record.deleted ? 1 : 0,
      body: JSON.stringify(record),
    }));
    await indexMembers(this.trx, this.ownerId, [...this.unsaved.values()]);
    this.unsaved.clear();
    for (const chunk of chunksOf(rows, ROWS_PER_STATEMENT)) {
      const { numInsertedOrUpdatedRows } = await this.trx
        .insertInto("records")
        .values(chunk)
        .onConflict((conflict) =>
          conflict
            .column("id")
            .doUpdateSet(({ ref }) => ({
              holder_id: ref("excluded.holder_id"),
              quota: ref("excluded.quota"),
              seq: ref("excluded.seq"),
              deleted: ref("excluded.deleted"),
              body: ref("excluded.body"),
            }))
            .where("records.owner_id", "=", this.ownerId),
        )
        .executeTakeFirstOrThrow();
      // The retry will find the id taken, and refuse that one change.
      if (Number(numInsertedOrUpdatedRows) !== chunk.length)
        throw new Error("Another account took a record's id.");
    }
    await this.trx
      .updateTable("users")
      .set({ counter: this.counter })
      .where("id", "=", this.ownerId)
      .execute();
  }
}
