// One policy on several assets. Each asset keeps its own insurance fields, and those say which policy it is on.
import { assetKind, type Asset } from "../assets/asset";
import { groupBy } from "../records/groupBy";
import { edit, isSameValue, type Op, type RuleContext } from "../records/ops";
import { compareText, fold } from "../text/fold";
import { insuranceOf, isNotRenewing } from "./expiry";
import { renew, type RenewalDetails } from "./renewals";

/** The same for assets with one insurer and number. Without a number, an asset is not known to share its policy. */
export const policyKeyOf = ({ id, insurer, policyNo }: Pick<Asset, "id" | "insurer" | "policyNo">): string =>
  fold(policyNo) ? `${fold(insurer)} ${fold(policyNo)}` : id;

/** The other active assets on this one's policy. */
export function onSamePolicy(asset: Asset, collection: Asset[]): Asset[] {
  const key = policyKeyOf(asset);
  return collection.filter((other) => other.id !== asset.id && !other.archived && policyKeyOf(other) === key);
}

/** Another asset on the policy that expires on the same day is surely renewed with it, unless the owner said not. */
export const isRenewedWith = (asset: Asset, other: Asset): boolean =>
  other.insuranceExpiry === asset.insuranceExpiry && !isNotRenewing(insuranceOf(other));

export type Policy = { key: string } & Pick<Asset, "insurer" | "policyNo" | "insuranceExpiry">;

/** The numbered policies of the active assets, each with the latest expiry that any of its assets has. */
export function policiesIn(collection: Asset[]): Policy[] {
  const latestFirst = collection
    .filter(({ archived, policyNo }) => !archived && fold(policyNo))
    .sort((a, b) => compareText(b.insuranceExpiry ?? "", a.insuranceExpiry ?? ""));
  return [...groupBy(latestFirst, policyKeyOf)]
    .sort(([a], [b]) => compareText(a, b))
    .flatMap(([key, [latest]]) =>
      latest
        ? [
            {
              key,
              insurer: latest.insurer,
              policyNo: latest.policyNo,
              insuranceExpiry: latest.insuranceExpiry,
            },
          ]
        : [],
    );
}

/** Owners note either the policy's premium on every asset, or each asset's own share. */
export const hasOnePremium = (assets: Asset[]): boolean =>
  assets.every(({ premium }) => isSameValue(premium, assets[0]?.premium));

/** An asset to renew, with those of its figures that change. */
export type Insured = { asset: Asset } & Partial<Pick<Asset, "agreedValue" | "premium">>;

/** One change for each asset. The cost is logged on the first alone, so that it counts once. */
export const renewPolicy = (context: RuleContext, insured: Insured[], details: RenewalDetails): Op[][] =>
  insured.map(({ asset, agreedValue, premium }, index) => [
    ...edit(assetKind, asset, { agreedValue, premium }),
    ...renew(context, insuranceOf(asset), index === 0 ? details : { ...details, cost: null }),
  ]);
