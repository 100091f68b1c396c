// Renewing a policy or a registration moves the asset's expiry and logs it.
import { assetKind, type Asset } from "../assets/asset";
import { addMonths, type Day } from "../dates/day";
import type { Renewal } from "../logbook/entry";
import { addEntry } from "../logbook/entryChanges";
import type { Money } from "../money/money";
import { edit, type Op, type RuleContext } from "../records/ops";
import { fold } from "../text/fold";

/** A year on from the old expiry, or as many years as it takes to pass today. */
export function proposedExpiry(expiry: Day, today: Day): Day {
  let years = 1;
  while (addMonths(expiry, years * 12) <= today) years++;
  return addMonths(expiry, years * 12);
}

export function renew(
  context: RuleContext,
  asset: Asset,
  renewal: Renewal,
  renewedUntil: Day,
  amount: Money | null = null,
): Op[] {
  const dates = { date: context.today, renewedUntil, expiryBefore: asset[`${renewal}Expiry`] };
  return [
    ...setExpiry(asset, renewal, renewedUntil),
    addEntry(context, asset.id, { type: "renewal", renewal, amount, ...dates }),
  ];
}

export const setExpiry = (asset: Asset, renewal: Renewal, expiry: Day | null): Op[] =>
  edit(assetKind, asset, { [`${renewal}Expiry`]: expiry });

export const isNotRenewing = (asset: Asset, renewal: Renewal): boolean =>
  !!asset[`${renewal}Expiry`] && asset[`${renewal}NotRenewed`] === asset[`${renewal}Expiry`];

/** Another asset on the policy that expires on the same day is surely renewed with it, unless the owner said not. */
export const isRenewedWith = (asset: Asset, other: Asset): boolean =>
  other.insuranceExpiry === asset.insuranceExpiry && !isNotRenewing(other, "insurance");

export const setNotRenewing = (asset: Asset, renewal: Renewal, notRenewing: boolean): Op[] =>
  edit(assetKind, asset, { [`${renewal}NotRenewed`]: notRenewing ? asset[`${renewal}Expiry`] : null });

/** Without a policy number, an asset is not known to share its policy. */
export const policyKeyOf = ({ id, insurer, policyNo }: Asset): string =>
  fold(policyNo) ? `${fold(insurer)} ${fold(policyNo)}` : id;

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
