// Takes a batch of changes, in order, each whole or not at all.
import { ASSET_QUOTA } from "@restoration/core/assets/asset";
import { ALBUM_LIMIT } from "@restoration/core/attachments/attachment";
import type { StoredRecord } from "@restoration/core/records/record";
import { idsNamedBy, type Writer } from "@restoration/core/sync/access";
import {
  change,
  type Change,
  type PushReply,
  type PushRequest,
  type Refusal,
} from "@restoration/core/sync/contract";
import { restoreArchived } from "@restoration/core/sync/deletion";
import { judgeChange } from "@restoration/core/sync/judge";
import { randomUUID } from "node:crypto";
import { problemText } from "../http/problemText";
import { subscriptionOf } from "../plans/subscriptions";
import type { Services } from "../services";
import { Ledger, quotaOf } from "./ledger";
import { LostTextIndex } from "./lostTextIndex";
import { ownerOfScope } from "./scopes";
import { asSentTo } from "./visibility";

type Result = Pick<PushReply, "outcomes" | "records">;

const REASONS: Record<Refusal["code"], string> = {
  asset_limit: "The plan has no room for another asset.",
  photo_limit: `An album holds at most ${ALBUM_LIMIT} photos.`,
  deleted: "The record has been deleted.",
  not_found: "The change names a record that this account does not have.",
  forbidden: "This account may not make that change.",
  invalid: "The change is not in the form that the server expects.",
  too_large: "The change is too large.",
};

const worded = (refusal: Refusal): Refusal => ({
  ...refusal,
  message: refusal.problem ? problemText(refusal.problem) : REASONS[refusal.code],
});

/** A limit refuses only a change that raises its count, so an account over its limit can still edit. */
async function quotaRefusal(
  ledger: Ledger,
  writes: StoredRecord[],
  assetLimit: number | null,
): Promise<Refusal | null> {
  const rises = new Map<string | null, number>();
  const add = (quota: string | null, by: number): unknown => rises.set(quota, (rises.get(quota) ?? 0) + by);
  for (const record of writes) {
    add(quotaOf(ledger.find(record.id)), -1);
    add(quotaOf(record), 1);
  }
  for (const [quota, rise] of rises) {
    const limit = quota === ASSET_QUOTA ? assetLimit : ALBUM_LIMIT;
    if (quota && rise > 0 && limit !== null && (await ledger.count(quota)) + rise > limit) {
      return { code: quota === ASSET_QUOTA ? "asset_limit" : "photo_limit" };
    }
  }
  return null;
}

/** A change that only restores, with its assets archived. Null for any other change. */
function withAssetsArchived(ledger: Ledger, given: Change): Change | null {
  if (given.ops.some(({ op }) => op !== "restore")) return null;
  const ops = given.ops.flatMap((op) => {
    const asset = op.id === op.assetId && ledger.own(op.id);
    return asset ? restoreArchived(asset) : [op];
  });
  return { ...given, ops };
}

async function earlierOutcomes(
  ledger: Ledger,
  userId: string,
  ids: string[],
): Promise<Map<string, Refusal | null>> {
  const rows = await ledger.trx
    .selectFrom("outcomes")
    .select(["change_id", "refusal"])
    .where("user_id", "=", userId)
    .where("change_id", "in", ids)
    .execute();
  return new Map(
    rows.map((row) => [row.change_id, row.refusal ? (JSON.parse(row.refusal) as Refusal) : null]),
  );
}

export async function push(services: Services, userId: string, request: PushRequest): Promise<Result> {
  const ids = request.changes.map(({ id }) => id);
  const forbidden = {
    outcomes: ids.map((id) => ({ id, refusal: worded({ code: "forbidden" }) })),
    records: [],
  };
  const ownerId = await ownerOfScope(services.db, userId, request.scope);
  if (!ownerId || !ids.length) return forbidden;
  const writer: Writer = { userId, guestOf: ownerId === userId ? null : request.scope };
  const { assetLimit } = await subscriptionOf(services, ownerId);
  const changes = request.changes.map((given) => change.safeParse(given).data);
  const ops = changes.flatMap((parsed) => parsed?.ops ?? []);

  return Ledger.use(services, ownerId, async (ledger) => {
    // A contributor may have been removed while this waited for the lock.
    if (!(await ownerOfScope(ledger.trx, userId, request.scope))) return forbidden;
    const outcomes = await earlierOutcomes(ledger, userId, ids);
    const touched = new Set(ops.map(({ id }) => id));
    await ledger.load(ops.flatMap(idsNamedBy));
    const lostTexts = await LostTextIndex.load(ledger, ops);

    const decide = async (parsed: Change | undefined): Promise<Refusal | null> => {
      if (!parsed) return { code: "invalid" };
      const verdict = judgeChange(parsed, {
        writer,
        now: services.now(),
        newId: randomUUID,
        find: ledger.find,
        lostTextIdsOf: lostTexts.idsOf,
      });
      if ("refusal" in verdict) return verdict.refusal;
      const writes = [...verdict.writes.values()];
      const refusal = await quotaRefusal(ledger, writes, assetLimit);
      const archiving = refusal?.code === "asset_limit" && withAssetsArchived(ledger, parsed);
      if (archiving) return decide(archiving);
      if (refusal) return refusal;
      await ledger.write(writes);
      lostTexts.add(writes);
      return null;
    };

    const decided = [];
    for (const [index, id] of ids.entries()) {
      if (outcomes.has(id)) continue;
      const refusal = await decide(changes[index]);
      outcomes.set(id, refusal);
      decided.push({ user_id: userId, change_id: id, refusal: refusal && JSON.stringify(refusal) });
    }
    if (decided.length) await ledger.trx.insertInto("outcomes").values(decided).execute();

    // The phone drops its own copy of any words that lost, so it gets their record in the same reply.
    const replyIds = new Set([...touched].flatMap((id) => [id, ...lostTexts.idsOf(id)]));
    return {
      outcomes: ids.map((id) => {
        const refusal = outcomes.get(id);
        return { id, refusal: refusal ? worded(refusal) : null };
      }),
      records: await asSentTo(
        ledger.trx,
        writer,
        [...replyIds].flatMap((id) => ledger.own(id) ?? []),
      ),
    };
  });
}
