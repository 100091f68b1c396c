// What else a corrected or deleted renewal may change: its expiry, and the other assets on its policy.
import { t } from "@lingui/core/macro";
import type { AssetDetails } from "@restoration/core/assets/assetDetails";
import type { LooseDay } from "@restoration/core/dates/day";
import type { Entry } from "@restoration/core/logbook/entry";
import { deleteEntry } from "@restoration/core/logbook/entryChanges";
import { findExpiry, insuranceOf } from "@restoration/core/maintenance/expiry";
import { onSamePolicy } from "@restoration/core/maintenance/policy";
import {
  correctRenewal,
  isExpiryOwedTo,
  sameRenewalIn,
  takeRenewalBack,
} from "@restoration/core/maintenance/renewalCorrections";
import type { Op } from "@restoration/core/records/ops";
import { useNavigation } from "@react-navigation/native";
import { ask, showToast } from "../../hooks/prompts";
import { useReadAssets, useReadAssetDetails } from "../../hooks/queries/assets";
import { useCommit } from "../../hooks/useCommit";
import { dotted, formatDay } from "../../utils/format";

type Renewed = { details: AssetDetails; entry: Entry };

function useReadRenewedWith(): (renewed: Renewed) => Promise<Renewed[]> {
  const readAssets = useReadAssets();
  const readAssetDetails = useReadAssetDetails();
  return async (renewed) => {
    if (renewed.entry.renewal !== "insurance") return [];
    const found: Renewed[] = [];
    for (const { id } of onSamePolicy(renewed.details.asset, await readAssets())) {
      const details = await readAssetDetails(id);
      const entry = details && sameRenewalIn(details, renewed.entry);
      if (entry) found.push({ details, entry });
    }
    return found;
  };
}

interface RenewalFollowUps {
  afterDeleting(entry: Entry): Promise<void>;
  afterCorrecting(entry: Entry, renewedUntil: LooseDay): Promise<void>;
}

export function useRenewalFollowUps(details: AssetDetails): RenewalFollowUps {
  const { asset } = details;
  const readRenewedWith = useReadRenewedWith();
  const navigation = useNavigation();
  const commit = useCommit();

  const offerForOthers = async (
    entry: Entry,
    action: string,
    rule: (other: Renewed) => Op[],
  ): Promise<void> => {
    const others = await readRenewedWith({ details, entry });
    if (!others.length) return;
    const [names, until] = [
      others.map((other) => other.details.asset.name).join(", "),
      formatDay(entry.renewedUntil),
    ];
    const isWanted = await ask({
      title: t`And the others on this policy?`,
      message: t`Also renewed until ${until}: ${names}.`,
      action,
      tone: "confirm",
      cancelLabel: t`Leave them`,
    });
    if (isWanted) await commit(() => others.map(rule));
  };

  return {
    afterCorrecting: (entry, renewedUntil) =>
      offerForOthers(entry, t`Correct them too`, (other) =>
        correctRenewal(other.details, other.entry, renewedUntil),
      ),

    afterDeleting: async (entry) => {
      const expiry = findExpiry(details, entry);
      if (!expiry || !isExpiryOwedTo(details, entry)) return;
      const { renewal, certificateId } = expiry;
      const { expiryBefore } = entry;
      const [current, earlier] = [formatDay(expiry.date), formatDay(expiryBefore)];
      const replaced = dotted(entry.issuerBefore, entry.numberBefore);
      const wantsItBack = await ask({
        title: t`Put the expiry back?`,
        message: replaced
          ? t`It is still ${current}, though its renewal is deleted. Going back also restores ${replaced}.`
          : t`It is still ${current}, though its renewal is deleted.`,
        action: expiryBefore ? t`Back to ${earlier}` : t`Enter the earlier expiry`,
        tone: "confirm",
        cancelLabel: t`Keep ${current}`,
      });
      if (!wantsItBack) return;
      if (!expiryBefore)
        return navigation.navigate("ExpiryEdit", { assetId: asset.id, renewal, certificateId });
      await commit(() => takeRenewalBack(expiry, entry));
      showToast(t`The expiry is ${earlier} again.`);
      await offerForOthers(entry, t`Put them back too`, (other) => [
        ...deleteEntry(other.details, other.entry),
        ...takeRenewalBack(insuranceOf(other.details.asset), other.entry),
      ]);
    },
  };
}
