// Takes back what a rollback lost, from a phone's copies. Each record stands alone, and may be sent any number of times.
import { ALBUM_LIMIT } from "@restoration/core/attachments/attachment";
import { kindNamed } from "@restoration/core/records/kinds";
import { fieldsWrittenBy, isSameValue, type Op } from "@restoration/core/records/ops";
import { addressOf, isPurged, type StoredRecord } from "@restoration/core/records/record";
import { canPurge, canRead, idsNamedBy, isWellPlaced } from "@restoration/core/sync/access";
import type { Refusal, ResendReply, ResendRequest } from "@restoration/core/sync/contract";
import { newestStampIn } from "@restoration/core/sync/merge";
import { catchUpOp, isPurgeOutdated, newerPartOf, tombstoneWithStamps } from "@restoration/core/sync/resend";
import { timeOf, type Stamp } from "@restoration/core/sync/stamp";
import { randomUUID } from "node:crypto";
import type { Services } from "../services";
import { applyChange, worded, type WriteContext } from "./applyChange";
import type { OwnerTransaction } from "./ownerTransaction";
import { LostTextIndex } from "./lostTextIndex";
import { writeToScope } from "./scopeStatus";

type Refused = ResendReply["refused"][number];

function serversCopy({ transaction, writer }: WriteContext, id: string): StoredRecord | undefined {
  const record = transaction.own(id);
  return record && canRead(writer, record) ? record : undefined;
}

const tryOp = (context: WriteContext, op: Op, stamp: Stamp): Promise<Refusal | null> =>
  applyChange(context, { id: randomUUID(), stamp, ops: [op] });

/** An author whose account the rollback lost has signed up again, and so has a new id. */
async function reclaimAuthorship(
  { transaction, writer }: WriteContext,
  resent: StoredRecord,
  existing: StoredRecord,
): Promise<void> {
  const { authorId } = existing.fields;
  if (resent.fields.authorId !== writer.userId || typeof authorId !== "string" || authorId === writer.userId)
    return;
  const author = await transaction.trx
    .selectFrom("users")
    .select("id")
    .where("id", "=", authorId)
    .executeTakeFirst();
  if (!author)
    await transaction.write([{ ...existing, fields: { ...existing.fields, authorId: writer.userId } }]);
}

async function loadPurgeCause(
  transaction: OwnerTransaction,
  { purgeCause }: StoredRecord,
): Promise<StoredRecord | undefined> {
  if (!purgeCause) return undefined;
  await transaction.load([purgeCause.id]);
  return transaction.own(purgeCause.id);
}

/** A server that was rolled back may have purged something that its user had restored. */
async function undoOutdatedPurge(context: WriteContext, resent: StoredRecord): Promise<void> {
  const existing = serversCopy(context, resent.id);
  if (!existing?.purgeCause || !isSameValue(addressOf(existing), addressOf(resent))) return;
  if (
    isPurgeOutdated(existing, resent) ||
    isPurgeOutdated(existing, await loadPurgeCause(context.transaction, existing))
  )
    context.transaction.ignoreTombstone(existing.id);
}

async function takeRecord(context: WriteContext, resent: StoredRecord): Promise<Refused[]> {
  await undoOutdatedPurge(context, resent);
  const existing = serversCopy(context, resent.id);
  if (existing) await reclaimAuthorship(context, resent, existing);
  const op = catchUpOp(resent, existing);
  const refusal = op && (await tryOp(context, op, newestStampIn(resent)));
  if (!refusal) return [];
  const fields = fieldsWrittenBy(op);
  if (!Object.keys(fields).length || kindNamed(op.kind)?.serverOnly) return [];
  return [{ op: existing ? { op: "edit", ...addressOf(op), fields } : op, refusal: worded(refusal) }];
}

/** It stops another phone from bringing the record back. A contributor's may be only a blank for a hidden record. */
function mayAddTombstone({ writer, now }: WriteContext, tombstone: StoredRecord): boolean {
  const kind = kindNamed(tombstone.kind);
  const isFromFuture = timeOf(newestStampIn(tombstone)) > now();
  return !writer.contributesTo && !isFromFuture && !!kind && isWellPlaced(writer, kind, tombstone);
}

/** Purges again just what was purged. With any work that the purge never saw, it goes under Recently deleted. */
async function takeTombstone(context: WriteContext, tombstone: StoredRecord): Promise<void> {
  const { transaction, writer } = context;
  const { created, stamps, textVectors, purgeCause } = tombstone;
  const deletedAt = purgeCause?.stamp ?? newestStampIn(tombstone);
  if (isPurgeOutdated(tombstone, await loadPurgeCause(transaction, tombstone))) return;

  if (!transaction.find(tombstone.id)) {
    if (mayAddTombstone(context, tombstone)) await transaction.write([tombstoneWithStamps(tombstone)]);
    return;
  }
  const existing = serversCopy(context, tombstone.id);
  if (!existing || isPurged(existing) || !canPurge(writer, existing)) return;

  const wasEditedSince = Object.keys(newerPartOf(existing, tombstone).fields).length > 0;
  if (wasEditedSince || (await transaction.hasChildren(existing.id)))
    await tryOp(context, { op: "delete", ...addressOf(existing), seen: {} }, deletedAt);
  else await transaction.purge([{ ...existing, created, stamps, textVectors, purgeCause }]);
}

export async function resend(
  services: Services,
  userId: string,
  request: ResendRequest,
): Promise<ResendReply> {
  const { records } = request;
  const { scopeStatus, result } = await writeToScope(
    services,
    userId,
    request,
    async (transaction, writer) => {
      const ops = records.map((record): Op => ({ op: "create", ...record }));
      await transaction.load(ops.flatMap(idsNamedBy));
      const lostTexts = await LostTextIndex.load(transaction, ops);
      // An owner had room for all of this once, perhaps on a plan that has lapsed since.
      const limits = { assets: null, album: writer.contributesTo ? ALBUM_LIMIT : null };
      const context = { transaction, lostTexts, writer, now: services.now, limits };

      const refused: Refused[] = [];
      for (const record of records) {
        if (isPurged(record)) await takeTombstone(context, record);
        else refused.push(...(await takeRecord(context, record)));
      }
      const missing = records.map(({ id }) => id).filter((id) => !serversCopy(context, id));
      return { missing, refused };
    },
  );
  return { scopeStatus, missing: [], refused: [], ...result };
}
