// One owner's records, locked for the length of a transaction. Every write to a record goes through here.
import { attachmentKind } from "@restoration/core/attachments/attachment";
import { chunksOf } from "@restoration/core/records/chunks";
import { kindNamed } from "@restoration/core/records/kinds";
import type { Op } from "@restoration/core/records/ops";
import { holderIdsOf } from "@restoration/core/records/orphans";
import { addressOf, isPurged, type FieldValues, type StoredRecord } from "@restoration/core/records/record";
import type { Revision } from "@restoration/core/sync/contract";
import { applyOp, newestStampIn } from "@restoration/core/sync/merge";
import { tombstoneWithStamps } from "@restoration/core/sync/resend";
import { nextStamp, type Stamp } from "@restoration/core/sync/stamp";
import { randomUUID } from "node:crypto";
import type { Database, RecordRow } from "../db/schema";
import { firstChangeAt } from "../deadlineMail/schedules";
import { indexMembers } from "../projects/membershipIndex";
import type { Services } from "../services";

// Few enough that no statement has more parameters than a database allows.
export const ROWS_PER_STATEMENT = 500;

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

/** The rows that these records hold, whether or not they are under Recently deleted. */
export const childRowsOf = (db: Database, ids: string[]) =>
  db
    .selectFrom("records")
    .select(["owner_id", "seq", "body"])
    .where((row) =>
      row.or([row("asset_id", "in", ids), row("project_id", "in", ids), row("holder_id", "in", ids)]),
    )
    .where("deleted", "=", 0);

export const quotaOf = (record: StoredRecord | "foreign" | undefined): string | null =>
  (record && record !== "foreign" && !record.deleted && kindNamed(record.kind)?.quota?.(record)) || null;

const idsOf = (records: StoredRecord[]): string[] => records.map(({ id }) => id);

function holderOf({ kind, fields }: StoredRecord): string | null {
  const holder = fields[kindNamed(kind)?.belongsTo ?? ""];
  return typeof holder === "string" ? holder : null;
}

const withOwnPurgeCause = (record: StoredRecord): StoredRecord =>
  !record.purgeCause && record.deleted && record.deletion
    ? { ...record, purgeCause: { id: record.id, stamp: record.deletion.stamp } }
    : record;

/** The account was deleted while a request was under way. Its retry is refused in the usual way. */
export class OwnerGoneError extends Error {}

export class OwnerTransaction {
  private readonly known = new Map<string, StoredRecord | "foreign" | undefined>();
  private readonly unsaved = new Map<string, StoredRecord>();
  private readonly counts = new Map<string, number>();
  private readonly deletedFiles: string[] = [];
  private newRevision?: Revision;

  private constructor(
    readonly trx: Database,
    readonly ownerId: string,
    private counter: number,
    private readonly revisionBefore: Revision,
    private readonly now: () => number,
  ) {}

  /** The lock orders an owner's writes, so a pull never skips one and a limit cannot be raced. */
  static async use<T>(
    services: Services,
    ownerId: string,
    work: (transaction: OwnerTransaction) => Promise<T>,
  ): Promise<T> {
    const { result, deletedFiles } = await services.transact(async (trx) => {
      const owner = await trx
        .updateTable("users")
        .set((row) => ({ counter: row.ref("counter") }))
        .where("id", "=", ownerId)
        .returning(["counter", "revision", "revised_at"])
        .executeTakeFirst();
      if (!owner) throw new OwnerGoneError();
      const revision = { ownerId, id: owner.revision, madeAt: owner.revised_at };
      const transaction = new OwnerTransaction(trx, ownerId, owner.counter, revision, services.now);
      const result = await work(transaction);
      await transaction.save();
      return { result, deletedFiles: transaction.deletedFiles };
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

  async hasChildren(id: string): Promise<boolean> {
    await this.save();
    return !!(await childRowsOf(this.trx, [id]).where("id", "!=", id).limit(1).executeTakeFirst());
  }

  async countedAgainst(quota: string): Promise<StoredRecord[]> {
    await this.save();
    const rows = await this.trx
      .selectFrom("records")
      .select("body")
      .where((row) => row.and({ owner_id: this.ownerId, quota }))
      .execute();
    return rows.map(recordOf);
  }

  async write(records: StoredRecord[]): Promise<void> {
    const toggled = records.filter((record) => {
      const before = this.own(record.id);
      return before && !isPurged(record) && before.deleted !== record.deleted;
    });
    for (const record of records) {
      this.recount(quotaOf(this.known.get(record.id)), -1);
      this.recount(quotaOf(record), 1);
      this.known.set(record.id, record);
      this.unsaved.set(record.id, record);
    }
    const mayBeShared = toggled.filter(
      ({ id, kind, assetId, projectId }) => projectId || id === assetId || kind === attachmentKind.name,
    );
    for (const chunk of chunksOf(mayBeShared, ROWS_PER_STATEMENT)) await this.resendToContributors(chunk);
  }

  /** Leaves only tombstones of these records and of all that they hold, and removes their files. */
  async purge(records: StoredRecord[]): Promise<void> {
    for (const chunk of chunksOf(records.map(withOwnPurgeCause), ROWS_PER_STATEMENT)) {
      for (const record of chunk) {
        this.known.set(record.id, record);
        if (record.kind === attachmentKind.name) this.deletedFiles.push(record.id);
      }
      await this.write(chunk.map(tombstoneWithStamps));
      await this.save();
      const causes = new Map(chunk.map(({ id, purgeCause }) => [id, purgeCause]));
      const withHoldersCause = (record: StoredRecord): StoredRecord => ({
        ...record,
        purgeCause: holderIdsOf(record)
          .map((id) => causes.get(id))
          .find(Boolean),
      });
      const stored = await childRowsOf(this.trx, idsOf(chunk)).execute();
      await this.purge(
        stored
          .filter((row) => row.owner_id === this.ownerId)
          .map(recordOf)
          .map(withHoldersCause),
      );
    }
  }

  /** Lets a purged record be created again. */
  ignoreTombstone(id: string): void {
    this.known.set(id, undefined);
  }

  /** A stamp for the server's own write, later than all that `record` has. */
  private stampAfter(record?: StoredRecord): Stamp {
    return nextStamp(record ? newestStampIn(record) : "", this.now(), "server");
  }

  /** Makes a write of the server's own, to a record that has been loaded. */
  async apply(op: Op): Promise<void> {
    const stored = this.own(op.id);
    const written = applyOp(stored, op, this.stampAfter(stored));
    if (written) await this.write([written]);
  }

  edit(record: StoredRecord, fields: FieldValues): Promise<void> {
    return this.apply({ ...addressOf(record), op: "edit", fields });
  }

  async revisionAfterWrites(): Promise<Revision> {
    await this.save();
    return this.newRevision ?? this.revisionBefore;
  }

  private recount(quota: string | null, by: number): void {
    const count = quota ? this.counts.get(quota) : undefined;
    if (quota && count !== undefined) this.counts.set(quota, count + by);
  }

  /** A contributor is sent blanks for what a deleted record holds, so each deletion or restoring sends it all anew. */
  private async resendToContributors(holders: StoredRecord[]): Promise<void> {
    await this.save();
    const shared = this.trx
      .selectFrom("memberships")
      .select("project_id")
      .where("owner_id", "=", this.ownerId);
    const stored = await childRowsOf(this.trx, idsOf(holders)).where("project_id", "in", shared).execute();
    for (const record of stored.map(recordOf)) this.unsaved.set(record.id, record);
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
      deleted: isPurged(record) ? 1 : 0,
      purge_at: (record.deleted && record.deletion?.purgeAt) || null,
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
              purge_at: ref("excluded.purge_at"),
              body: ref("excluded.body"),
            }))
            .where("records.owner_id", "=", this.ownerId),
        )
        .executeTakeFirstOrThrow();
      // The retry will find the id taken, and refuse that one change.
      if (Number(numInsertedOrUpdatedRows) !== chunk.length)
        throw new Error("Another account took a record's id.");
    }
    this.newRevision ??= await this.replaceRevision();
    const { id: revision, madeAt } = this.newRevision;
    await this.trx
      .updateTable("users")
      .set({ counter: this.counter, revision, revised_at: madeAt, changed_at: firstChangeAt(madeAt) })
      .where("id", "=", this.ownerId)
      .execute();
  }

  private async replaceRevision(): Promise<Revision> {
    const { ownerId, id } = this.revisionBefore;
    const madeAt = this.now();
    await this.trx
      .insertInto("past_revisions")
      .values({ owner_id: ownerId, id, replaced_at: madeAt })
      .execute();
    return { ownerId, id: randomUUID(), madeAt };
  }
}
