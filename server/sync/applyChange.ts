// Evaluates one change, checks the limits that only the server can, and writes it.
import { ASSET_QUOTA } from "@restoration/core/assets/asset";
import { ALBUM_LIMIT } from "@restoration/core/attachments/attachment";
import type { StoredRecord } from "@restoration/core/records/record";
import type { Writer } from "@restoration/core/sync/access";
import type { Change, Refusal } from "@restoration/core/sync/contract";
import { evaluateChange } from "@restoration/core/sync/evaluateChange";
import { randomUUID } from "node:crypto";
import { problemText } from "../http/problemText";
import { quotaOf, type OwnerTransaction } from "./ownerTransaction";
import type { LostTextIndex } from "./lostTextIndex";

export interface WriteContext {
  transaction: OwnerTransaction;
  lostTexts: LostTextIndex;
  writer: Writer;
  now: () => number;
  /** Null is no limit. */
  limits: { assets: number | null; album: number | null };
}

const REASONS: Record<Refusal["code"], string> = {
  asset_limit: "The plan has no room for another asset.",
  photo_limit: `An album holds at most ${ALBUM_LIMIT} photos.`,
  deleted: "The record has been deleted.",
  not_found: "The change names a record that this account does not have.",
  forbidden: "This account may not make that change.",
  invalid: "The change is not in the form that the server expects.",
  too_large: "The change is too large.",
};

export const worded = (refusal: Refusal): Refusal => ({
  ...refusal,
  message: refusal.problem ? problemText(refusal.problem) : REASONS[refusal.code],
});

/** A limit refuses only a change that raises its count, so an account over its limit can still edit. */
async function quotaRefusal(
  { transaction, limits }: WriteContext,
  writes: StoredRecord[],
): Promise<Refusal | null> {
  const rises = new Map<string | null, number>();
  const add = (quota: string | null, by: number): unknown => rises.set(quota, (rises.get(quota) ?? 0) + by);
  for (const record of writes) {
    add(quotaOf(transaction.find(record.id)), -1);
    add(quotaOf(record), 1);
  }
  for (const [quota, rise] of rises) {
    const limit = quota === ASSET_QUOTA ? limits.assets : limits.album;
    if (quota && rise > 0 && limit !== null && (await transaction.count(quota)) + rise > limit) {
      return { code: quota === ASSET_QUOTA ? "asset_limit" : "photo_limit" };
    }
  }
  return null;
}

export async function applyChange(context: WriteContext, change: Change): Promise<Refusal | null> {
  const { transaction, lostTexts, writer } = context;
  const evaluation = evaluateChange(change, {
    writer,
    now: context.now(),
    newId: randomUUID,
    find: transaction.find,
    lostTextIdsOf: lostTexts.idsOf,
  });
  if ("refusal" in evaluation) return evaluation.refusal;
  const writes = [...evaluation.writes.values()];
  const refusal = await quotaRefusal(context, writes);
  if (refusal) return refusal;
  await transaction.write(writes);
  lostTexts.add(writes);
  return null;
}
