// Renewing a policy or a registration moves the asset's expiry and logs it.
import { assetKind, type Asset } from "../assets/asset";
import { addMonths, type Day } from "../dates/day";
import type { Renewal } from "../logbook/entry";
import { addEntry } from "../logbook/entryChanges";
import type { Money } from "../money/money";
import { edit, type Op, type RuleContext } from "../records/ops";
import { fold } from "../text/fold";

export const proposedExpiry = (expiry: Day): Day => addMonths(expiry, 12);

export const renew = (
  context: RuleContext,
  asset: Asset,
  renewal: Renewal,
  renewedUntil: Day,
  amount: Money | null = null,
): Op[] => [
  ...edit(assetKind, asset, { [`${renewal}Expiry`]: renewedUntil }),
  addEntry(context, asset.id, { type: "renewal", date: context.today, renewal, renewedUntil, amount }),
];

export const setNotRenewing = (asset: Asset, renewal: Renewal, notRenewing: boolean): Op[] =>
  edit(assetKind, asset, { [`${renewal}NotRenewed`]: notRenewing ? asset[`${renewal}Expiry`] : null });

/** The other active assets with this policy number, unless they name a different insurer. */
export function onSamePolicy(asset: Asset, collection: Asset[]): Asset[] {
  const policy = fold(asset.policyNo);
  const hasSameInsurer = ({ insurer }: Asset): boolean =>
    !insurer || !asset.insurer || fold(insurer) === fold(asset.insurer);
  return collection.filter(
    (other) =>
      policy &&
      other.id !== asset.id &&
      !other.archived &&
      fold(other.policyNo) === policy &&
      hasSameInsurer(other),
  );
}
