// Correcting or deleting a renewal in the logbook, and what that means for its expiry.
import type { AssetDetails } from "../assets/assetDetails";
import { isDay, type LooseDay } from "../dates/day";
import { entryKind, type Entry } from "../logbook/entry";
import { byCreation } from "../records/kind";
import { edit, type Op } from "../records/ops";
import { findExpiry, isSameExpiry, type Expiry } from "./expiry";

const otherRenewals = ({ entries }: AssetDetails, entry: Entry): Entry[] =>
  entries.filter((other) => other.id !== entry.id && isSameExpiry(other, entry));

/** Whether, without this entry, no renewal in the logbook would account for its expiry's date. */
export function isExpiryOwedTo(details: AssetDetails, entry: Entry): boolean {
  const expiry = findExpiry(details, entry)?.date;
  if (!expiry || expiry === entry.expiryBefore) return false;
  return otherRenewals(details, entry).every(
    (other) => other.renewedUntil !== expiry && byCreation(other, entry) < 0,
  );
}

/** Puts back the date from before a renewal, and the issuer and number that it replaced. */
export const takeRenewalBack = (expiry: Expiry, entry: Entry): Op[] =>
  expiry.edit({
    date: entry.expiryBefore,
    issuer: entry.issuerBefore || undefined,
    number: entry.numberBefore || undefined,
  });

/** The next renewal started from what a deleted one gave. Taking it back must lead to what stood before both. */
export const handOnToNextRenewal = (details: AssetDetails, deleted: Entry): Op[] => {
  const others = otherRenewals(details, deleted);
  if (others.some(({ renewedUntil }) => renewedUntil === deleted.renewedUntil)) return [];
  return others
    .filter(({ expiryBefore }) => expiryBefore === deleted.renewedUntil)
    .flatMap((next) =>
      edit(entryKind, next, {
        expiryBefore: deleted.expiryBefore,
        issuerBefore: deleted.issuerBefore || next.issuerBefore,
        numberBefore: deleted.numberBefore || next.numberBefore,
      }),
    );
};

/** The expiry follows, if it is still the one that this renewal gave. */
export function correctRenewal(details: AssetDetails, entry: Entry, renewedUntil: LooseDay): Op[] {
  const expiry = findExpiry(details, entry);
  const isCurrent = !!expiry && expiry.date === entry.renewedUntil && isDay(renewedUntil);
  return [
    ...edit(entryKind, entry, { renewedUntil }),
    ...(isCurrent ? expiry.edit({ date: renewedUntil }) : []),
  ];
}

/** The entry by which another asset on the policy was renewed to the same day, while that is still its expiry. */
export const sameRenewalIn = (
  { asset, entries }: AssetDetails,
  { renewedUntil }: Entry,
): Entry | undefined =>
  asset.insuranceExpiry === renewedUntil
    ? entries.find((entry) => entry.renewal === "insurance" && entry.renewedUntil === renewedUntil)
    : undefined;
