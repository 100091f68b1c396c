import { plural, t } from "@lingui/core/macro";
import type { AssetType } from "@restoration/core/assets/asset";
import { applyListChange } from "@restoration/core/maintenance/listChanges";
import type { Template } from "@restoration/core/maintenance/ownLists";
import { ruleContextOf } from "../data/database/changes";
import { readActiveAssetsOfType } from "../data/queries/assets";
import { assetCountWords } from "../utils/assetWords";
import { askToChoose, showToast } from "./prompts";
import { standardListOf } from "./useAccountRecords";
import { useWorkspace } from "./useWorkspace";

function ownSettingWords([name, ...others]: string[]): string {
  return plural(others.length, {
    0: `${name} has a setting of its own, which this would replace.`,
    other: `${name} and # more have settings of their own, which this would replace.`,
  });
}

/** Once a type's list has changed from `before`, offers to make the same change to the assets of that type. */
export function useOfferListChange(): (type: AssetType, before: Template[]) => Promise<void> {
  const { db, commit } = useWorkspace();
  return async (type, before) => {
    const after = standardListOf(type, db.state.getState().account.listItems);
    const assets = await db.use((sql) => readActiveAssetsOfType(sql, type));
    const context = ruleContextOf(db);
    const all = assets
      .map((details) => ({
        name: details.asset.name,
        ...applyListChange(context, details, { before, after }),
      }))
      .filter(({ ops }) => ops.length);
    if (!all.length) return;

    const following = all.filter(({ overridesOwnSetting }) => !overridesOwnSetting);
    const ownNames = all.filter(({ overridesOwnSetting }) => overridesOwnSetting).map(({ name }) => name);
    const everyAsset = assetCountWords(type, all.length);
    const otherAssets = assetCountWords(type, following.length);
    const options = [{ label: t`Change ${everyAsset}`, value: all }];
    if (ownNames.length && following.length)
      options.unshift({ label: t`Change only the other ${otherAssets}`, value: following });
    const chosen = await askToChoose({
      title: t`Change the assets that you have, too?`,
      message: ownNames.length
        ? ownSettingWords(ownNames)
        : t`Their logbooks and the dates that you set stay.`,
      options,
      cancelLabel: t`Only new assets`,
    });
    if (!chosen) return;
    const { undo } = await commit(() => chosen.map(({ ops }) => ops));
    const changed = assetCountWords(type, chosen.length);
    showToast(t`${changed} changed.`, [{ label: t`Undo`, onPress: undo }]);
  };
}
