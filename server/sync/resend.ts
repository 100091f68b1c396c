// Takes back what a rollback lost, from a phone's copies. Each record stands alone, and may be sent any number of times.
import { preferencesIdOf, preferencesKind } from "@restoration/core/accounts/preferences";
import { ALBUM_LIMIT } from "@restoration/core/attachments/attachment";
import { kindNamed } from "@restoration/core/records/kinds";
import { fieldsWrittenBy, type Op } from "@restoration/core/records/ops";
import { holderIdsOf } from "@restoration/core/records/orphans";
import { addressOf, isPurged, type StoredRecord } from "@restoration/core/records/record";
import { canPurge, canRead, idsNamedBy, isWellPlaced, type Writer } from "@restoration/core/sync/access";
import type { Refusal, ResendReply, ResendRequest } from "@restoration/core/sync/contract";
import { newestStampIn, tombstoneOf } from "@restoration/core/sync/merge";
import { catchUpOp, newerPartOf } from "@restoration/core/sync/resend";
import { timeOf, type Stamp } from "@restoration/core/sync/stamp";
import { randomUUID } from "node:crypto";
import type { Services } from "../services";
import { applyChange, worded, type WriteContext } from "./applyChange";
import { LostTextIndex } from "./lostTextIndex";
import { writeToScope } from "./standing";

type Refused = ResendReply["refused"][number];

function serversCopy({ ledger, writer }: WriteContext, id: string): StoredRecord | undefined {
  const record = ledger.own(id);
  return record && canRead(writer, record) ? record : undefined;
}

const tryOp = (context: WriteContext, op: Op, stamp: Stamp): Promise<Refusal | null> =>
  applyChange(context, { id: randomUUID(), stamp, ops: [op] });

/** An author whose account the rollback lost has signed up again, and so has a new id. */
async function reclaimAuthorship(
  { ledger, writer }: WriteContext,
  resent: StoredRecord,
  held: StoredRecord,
): Promise<void> {
  const { authorId } = held.fields;
  if (resent.fields.authorId !== writer.userId || typeof authorId !== "string" || authorId === writer.userId)
    return;
  const author = await ledger.trx
    .selectFrom("users")
    .select("id")
    .where("id", "=", authorId)
    .executeTakeFirst();
  if (!author) await ledger.write([{ ...held, fields: { ...held.fields, authorId: writer.userId } }]);
}

async function takeRecord(context: WriteContext, resent: StoredRecord): Promise<Refused[]> {
  const held = serversCopy(context, resent.id);
  if (held) await reclaimAuthorship(context, resent, held);
  const op = catchUpOp(resent, held);
  const refusal = op && (await tryOp(context, op, newestStampIn(resent)));
  if (!refusal) return [];
  const fields = fieldsWrittenBy(op);
  if (!Object.keys(fields).length || kindNamed(op.kind)?.serverOnly) return [];
  return [{ op: held ? { op: "edit", ...addressOf(op), fields } : op, refusal: worded(refusal) }];
}

/** Purges again just what was purged. With any work that the purge never saw, it goes under Recently deleted. */
async function takeTombstone(context: WriteContext, tombstone: StoredRecord): Promise<void> {
  const { ledger, writer, now } = context;
  const purgedAt = newestStampIn(tombstone);
  const { created, stamps, textVectors } = tombstone;
  // Phones would make their own stamps later than one from the future.
  if (timeOf(purgedAt) > now()) return;

  if (!ledger.find(tombstone.id)) {
    // It is kept so that another phone cannot bring the record back. A contributor's may only hide a live one.
    const kind = kindNamed(tombstone.kind);
    if (!writer.guestOf && kind && isWellPlaced(writer, kind, tombstone))
      await ledger.write([{ ...tombstoneOf(tombstone, created), stamps, textVectors }]);
    return;
  }
  const held = serversCopy(context, tombstone.id);
  if (!held || isPurged(held) || !canPurge(writer, held)) return;

  await ledger.load(holderIdsOf(held));
  const wasRestoredSince = [held.id, ...holderIdsOf(held)]
    .flatMap((id) => ledger.own(id) ?? [])
    .some(({ deleted, deletion }) => !deleted && !!deletion && deletion.stamp > purgedAt);
  if (wasRestoredSince) return;

  const wasEditedSince = Object.keys(newerPartOf(held, tombstone).fields).length > 0;
  if (wasEditedSince || (await ledger.holdsAnything(held.id)))
    await tryOp(context, { op: "delete", ...addressOf(held), seen: {} }, purgedAt);
  else await ledger.purge([{ ...held, created, stamps, textVectors }]);
}

export async function resend(
  services: Services,
  userId: string,
  request: ResendRequest,
): Promise<ResendReply> {
  // The id of the preferences holds the user's, which is new if the rollback lost their account.
  const records = request.records.map((record) =>
    record.kind === preferencesKind.name ? { ...record, id: preferencesIdOf(userId) } : record,
  );
  const { standing, result } = await writeToScope(services, userId, request, async (ledger, writer) => {
    const ops = records.map((record): Op => ({ op: "create", ...record }));
    await ledger.load(ops.flatMap(idsNamedBy));
    const lostTexts = await LostTextIndex.load(ledger, ops);
    // An owner had room for all of this once, perhaps on a plan that has lapsed since.
    const limits = { assets: null, album: writer.guestOf ? ALBUM_LIMIT : null };
    const context = { ledger, lostTexts, writer, now: services.now, limits };

    const refused: Refused[] = [];
    for (const record of records) {
      if (isPurged(record)) await takeTombstone(context, record);
      else refused.push(...(await takeRecord(context, record)));
    }
    const missing = request.records.map(({ id }) => id).filter((id) => !serversCopy(context, id));
    return { missing, refused };
  });
  return { standing, missing: [], refused: [], ...result };
}
