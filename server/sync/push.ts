// Takes a batch of changes, in order, each whole or not at all.
import { ALBUM_LIMIT } from "@restoration/core/attachments/attachment";
import { idsNamedBy } from "@restoration/core/sync/access";
import {
  change,
  CLOCK_JUMP_MS,
  type Change,
  type PushReply,
  type PushRequest,
  type Refusal,
} from "@restoration/core/sync/contract";
import { restoreArchived } from "@restoration/core/sync/deletion";
import { subscriptionOf } from "../plans/subscriptions";
import type { Services } from "../services";
import { applyChange, worded, type WriteContext } from "./applyChange";
import { isArchiveUndo } from "./archiveUndo";
import type { OwnerTransaction } from "./ownerTransaction";
import { LostTextIndex } from "./lostTextIndex";
import { ownerOfScope } from "./scopes";
import { writeToScope } from "./scopeStatus";
import { asSentTo } from "./visibility";

/** A change that only restores, with its assets archived. Null for any other change. */
function withAssetsArchived(transaction: OwnerTransaction, given: Change): Change | null {
  if (given.ops.some(({ op }) => op !== "restore")) return null;
  const ops = given.ops.flatMap((op) => {
    const asset = op.id === op.assetId && transaction.own(op.id);
    return asset ? restoreArchived(asset) : [op];
  });
  return { ...given, ops };
}

async function decide(context: WriteContext, parsed: Change | undefined): Promise<Refusal | null> {
  if (!parsed) return { code: "invalid" };
  const refusal = await applyChange(context, parsed);
  if (refusal?.code !== "asset_limit") return refusal;
  if (await isArchiveUndo(context.transaction, parsed))
    return applyChange({ ...context, limits: { ...context.limits, assets: null } }, parsed);
  const archiving = withAssetsArchived(context.transaction, parsed);
  return archiving ? applyChange(context, archiving) : refusal;
}

async function earlierOutcomes(
  transaction: OwnerTransaction,
  userId: string,
  ids: string[],
): Promise<Map<string, Refusal | null>> {
  if (!ids.length) return new Map();
  const rows = await transaction.trx
    .selectFrom("outcomes")
    .select(["change_id", "refusal"])
    .where("user_id", "=", userId)
    .where("change_id", "in", ids)
    .execute();
  return new Map(
    rows.map((row) => [row.change_id, row.refusal ? (JSON.parse(row.refusal) as Refusal) : null]),
  );
}

export async function push(
  services: Services,
  userId: string,
  request: PushRequest,
): Promise<Omit<PushReply, "now">> {
  const ids = request.changes.map(({ id }) => id);
  const { sentAt = services.now() } = request;
  const isClockRight = Math.abs(sentAt - services.now()) <= CLOCK_JUMP_MS;
  const ownerId = await ownerOfScope(services.db, userId, request.scope);
  const assetLimit = ownerId === userId ? (await subscriptionOf(services, userId)).assetLimit : 0;
  const changes = request.changes.map((given) => change.safeParse(given).data);
  const ops = changes.flatMap((parsed) => parsed?.ops ?? []);

  const { scopeStatus, result } = await writeToScope(
    services,
    userId,
    request,
    async (transaction, writer) => {
      const outcomes = await earlierOutcomes(transaction, userId, ids);
      await transaction.load(ops.flatMap(idsNamedBy));
      const lostTexts = await LostTextIndex.load(transaction, ops);
      const limits = { assets: assetLimit, album: ALBUM_LIMIT };
      const context = { transaction, lostTexts, writer, now: services.now, limits };

      const decided = [];
      for (const [index, id] of isClockRight ? ids.entries() : []) {
        if (outcomes.has(id)) continue;
        const refusal = await decide(context, changes[index]);
        outcomes.set(id, refusal);
        decided.push({
          user_id: userId,
          change_id: id,
          refusal: refusal && JSON.stringify(refusal),
          decided_at: services.now(),
        });
      }
      if (decided.length) await transaction.trx.insertInto("outcomes").values(decided).execute();

      const decidedOps = changes.flatMap((parsed) => (parsed && outcomes.has(parsed.id) ? parsed.ops : []));
      // The phone drops its own copy of any words that lost, so it gets their record in the same reply.
      const replyIds = new Set(decidedOps.flatMap(({ id }) => [id, ...lostTexts.idsOf(id)]));
      const touched = [...replyIds].flatMap((id) => transaction.own(id) ?? []);
      return {
        outcomes: ids.flatMap((id) => {
          const refusal = outcomes.get(id);
          return refusal === undefined ? [] : { id, refusal: refusal && worded(refusal) };
        }),
        records: await asSentTo(transaction.trx, writer, touched),
      };
    },
  );
  if (result) return { scopeStatus, ...result };

  const isShutOut = scopeStatus.status === "removed" || (!ownerId && !request.revision);
  const outcomes = isShutOut ? ids.map((id) => ({ id, refusal: worded({ code: "forbidden" }) })) : [];
  return { scopeStatus, outcomes, records: [] };
}
