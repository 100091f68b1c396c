// A sale is a history entry, and the archiving of the asset.
import type { LooseDay } from "../dates/day";
import type { Entry, EntryFields } from "../logbook/entry";
import { addEntry } from "../logbook/entryChanges";
import { isChangeOfHands } from "../logbook/owners";
import { edit, remove, type Op, type RuleContext } from "../records/ops";
import { assetKind, type Asset } from "./asset";
import type { AssetDetails } from "./assetDetails";

export type Sale = Pick<EntryFields, "amount" | "owner"> & { date: LooseDay };

/** Two changes, since only a change that does nothing else can take an archiving back when the plan is full. */
export const sell = (context: RuleContext, asset: Asset, sale: Sale): Op[][] => [
  [addEntry(context, asset.id, { type: "history", event: "sold", ...sale })],
  edit(assetKind, asset, { archived: true }),
];

/** The sale with which its history ends, if it does. It may be the one by which its present owner got it. */
export function lastSaleOf({ entries }: Pick<AssetDetails, "entries">): Entry | undefined {
  const last = entries.filter((entry) => entry.type === "history" && isChangeOfHands(entry)).at(-1);
  return last?.event === "sold" ? last : undefined;
}

/** A sale that a later one, or a purchase, follows was an earlier owner's. Of any other, only the owner knows. */
export const mayBeOwnSale = (details: AssetDetails, entryId: string): boolean =>
  !details.asset.archived && lastSaleOf(details)?.id === entryId;

export const callOffSale = (asset: Asset, sale: Entry): Op[][] => [
  edit(assetKind, asset, { archived: false }),
  [remove(sale.record)],
];
