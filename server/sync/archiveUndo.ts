// An account that is over its plan's limit may still take back an archiving, if nothing has taken the asset's place.
import { ASSET_QUOTA } from "@restoration/core/assets/asset";
import { isSameValue } from "@restoration/core/records/ops";
import type { Change } from "@restoration/core/sync/contract";
import { timeOf } from "@restoration/core/sync/stamp";
import type { OwnerTransaction } from "./ownerTransaction";

const UNDO_WITHIN_MS = 10 * 60_000;

export async function isArchiveUndo(transaction: OwnerTransaction, { ops, stamp }: Change): Promise<boolean> {
  const [op, ...others] = ops;
  if (op?.op !== "edit" || others.length || !isSameValue(op.fields, { archived: false })) return false;
  const archivedAt = transaction.own(op.id)?.stamps.archived;
  if (!archivedAt || timeOf(stamp) - timeOf(archivedAt) > UNDO_WITHIN_MS) return false;

  const active = await transaction.countedAgainst(ASSET_QUOTA);
  return active.every(({ created, stamps }) => (stamps.archived ?? created) < archivedAt);
}
