// What follows a sale, whether it was recorded under Sold or written into the logbook.
import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { assetKind, type Asset } from "@restoration/core/assets/asset";
import type { AssetDetails } from "@restoration/core/assets/assetDetails";
import { mayBeOwnSale } from "@restoration/core/assets/sale";
import { edit } from "@restoration/core/records/ops";
import { ask, showToast } from "../../hooks/prompts";
import { useCommit } from "../../hooks/useCommit";
import { useGoBack } from "../../hooks/useGoBack";

/** Closes the form, and goes on to the pack if that was wanted. */
type Leave = () => void;

interface AfterSale {
  offerPack(asset: Asset, undo: () => Promise<void>): Promise<Leave>;
  /** Undefined if the entry is no sale of the owner's. */
  askIfOwnSale(details: AssetDetails, entryId: string): Promise<Leave | undefined>;
}

export function useAfterSale(): AfterSale {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const commit = useCommit();

  const offerPack: AfterSale["offerPack"] = async ({ id }, undo) => {
    const wantsPack = await ask({
      title: t`Sold. Make a pack for the buyer?`,
      message: t`It is one zip with the dossier, the photos and the papers that you choose. Anyone can read it without the app. You can also make it later, from Info.`,
      action: t`Make the pack`,
      tone: "confirm",
      cancelLabel: t`Not now`,
    });
    return () => {
      goBack();
      if (wantsPack) navigation.navigate("Pack", { assetId: id });
      else showToast(t`Sold, and moved to the archive.`, [{ label: t`Undo`, onPress: undo }]);
    };
  };

  const askIfOwnSale: AfterSale["askIfOwnSale"] = async (details, entryId) => {
    if (!mayBeOwnSale(details, entryId)) return undefined;
    const { asset } = details;
    const { name } = asset;
    const isOwn = await ask({
      title: t`Have you sold ${name}?`,
      message: t`If so, it moves to the archive. Its record is kept, it leaves your total, and all its reminders stop.`,
      action: t`Yes, archive it`,
      tone: "confirm",
      cancelLabel: t`No, I still have it`,
    });
    if (!isOwn) return undefined;
    const { undo } = await commit(() => edit(assetKind, asset, { archived: true }));
    return offerPack(asset, undo);
  };
  return { offerPack, askIfOwnSale };
}
