// Archiving, restoring and deleting an asset, from its card or its Info.
import { plural, t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { assetKind } from "@restoration/core/assets/asset";
import { hasRoom } from "@restoration/core/plans/plan";
import { edit, inAsset, remove } from "@restoration/core/records/ops";
import { useMemo } from "react";
import { readAlbumSummaries } from "../data/queries/albums";
import { readAssetFile } from "../data/queries/assets";
import { readActiveCount } from "../data/queries/collection";
import { readProjectCards } from "../data/queries/projects";
import { commit } from "../data/store/changes";
import { ask, askToDelete, showToast } from "./prompts";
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

export function useAssetActions(): AssetActions {
  const { store } = useWorkspace();
  const navigation = useNavigation();
  return useMemo(() => {
    const isRoom = async (): Promise<boolean> =>
      hasRoom(store.state.getState().memory.subscription.assetLimit, await store.use(readActiveCount));
    const setArchived = async (id: string, archived: boolean): Promise<void> => {
      const file = await store.use((sql) => readAssetFile(sql, id));
      if (file) await commit(store, [edit(assetKind, file.asset, { archived })]);
    };
    return {
      add: async () => navigation.navigate((await isRoom()) ? "AssetNew" : "Plan"),
      archive: async ({ id, name }) => {
        const message = t`Its record is kept, and it frees a place in your plan. All its reminders stop, renewals too.`;
        if (await ask({ title: t`Archive ${name}?`, message, action: t`Archive`, tone: "default" }))
          await setArchived(id, true);
      },
      unarchive: async ({ id }) => {
        if (await isRoom()) return setArchived(id, false);
        showToast(t`Your plan has no room for another asset.`);
        navigation.navigate("Plan");
      },
      delete: async ({ id, name }) => {
        const cards = await store.use((sql) => readProjectCards(sql, id));
        const albums = (await store.use(readAlbumSummaries)).filter(({ assetId }) => assetId === id);
        const projects = plural(cards.length, { 0: "no projects", one: "# project", other: "# projects" });
        const photos = plural(
          albums.reduce((sum, album) => sum + album.photos, 0),
          { 0: "no photos", one: "# photo", other: "# photos" },
        );
        const isSure = await askToDelete(
          t`Delete ${name}?`,
          t`It has ${projects} and ${photos}. All that it holds goes with it, its logbook, papers and reminders too. This cannot be undone.`,
        );
        if (isSure) await commit(store, [[remove({ id, kind: assetKind.name, ...inAsset(id) })]]);
        return isSure;
      },
    };
  }, [navigation, store]);
}
