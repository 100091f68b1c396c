// Archiving, restoring and deleting an asset, from its card or its Info.
import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { assetKind } from "@restoration/core/assets/asset";
import { callOffSale, lastSaleOf } from "@restoration/core/assets/sale";
import type { Entry } from "@restoration/core/logbook/entry";
import { edit, inAsset, remove } from "@restoration/core/records/ops";
import { useMemo } from "react";
import { hasRoomForAsset } from "../data/assetRoom";
import type { Committed } from "../data/commit";
import { formatDay } from "../utils/format";
import { ask, askToChoose, showToast } from "./prompts";
import { useDelete } from "./useDelete";
import { useWorkspace } from "./useWorkspace";

type Named = { id: string; name: string };

export interface AssetActions {
  /** Opens the form, or the Plan screen at the limit. */
  add(): Promise<void>;
  archive(asset: Named): Promise<void>;
  unarchive(asset: Named): Promise<void>;
  /** Answers whether it was deleted. */
  delete(asset: Named): Promise<boolean>;
}

function askIfCalledOff(sale: Entry): Promise<boolean | undefined> {
  const date = formatDay(sale.date);
  return askToChoose({
    title: t`Was the sale called off?`,
    message: t`Its history ends with a sale, dated ${date}. Either way it comes out of the archive.`,
    options: [
      { label: t`Yes, remove the sale`, value: true },
      { label: t`No, keep it in its history`, value: false },
    ],
  });
}

export function useAssetActions(): AssetActions {
  const { db, commit } = useWorkspace();
  const navigation = useNavigation();
  const askAndDelete = useDelete();
  return useMemo(() => {
    const setArchived = async (id: string, archived: boolean): Promise<Committed> => {
      const details = await db.readAsset(id);
      return commit(() => (details ? edit(assetKind, details.asset, { archived }) : []));
    };
    return {
      add: async () => navigation.navigate((await hasRoomForAsset(db)) ? "AssetNew" : "Plan"),
      archive: async ({ id, name }) => {
        const message = (await hasRoomForAsset(db, { freed: 1 }))
          ? t`Its record is kept, and it frees a place in your plan. All its reminders stop, renewals too.`
          : t`Its record is kept, and all its reminders stop, renewals too. Your plan will still be full, so you cannot take it out of the archive later without a larger one.`;
        if (!(await ask({ title: t`Archive ${name}?`, message, action: t`Archive`, tone: "default" })))
          return;
        const { undo } = await setArchived(id, true);
        showToast(t`Moved to the archive.`, [{ label: t`Undo`, onPress: undo }]);
      },
      unarchive: async ({ id }) => {
        if (!(await hasRoomForAsset(db))) {
          showToast(t`Your plan has no room for another asset.`);
          return navigation.navigate("Plan");
        }
        const details = await db.readAsset(id);
        const sale = details && lastSaleOf(details);
        const isCalledOff = sale ? await askIfCalledOff(sale) : false;
        if (details && sale && isCalledOff) await commit(() => callOffSale(details.asset, sale));
        else if (isCalledOff === false) await setArchived(id, false);
      },
      delete: ({ id, name }) =>
        askAndDelete({
          question: t`Delete ${name}?`,
          rule: () => [remove({ id, kind: assetKind.name, ...inAsset(id) })],
        }),
    };
  }, [askAndDelete, commit, navigation, db]);
}
