// The assets that are selected in Due. They may be too many for an address, so its dialogs find them here.
import { create } from "zustand";
import type { AssetChores } from "../../data/queries/dueChores";

/** By id. Null while the user is not selecting. */
export const useSelection = create<Map<string, AssetChores> | null>(() => null);

export const startSelecting = (): void => useSelection.setState(new Map(), true);
export const stopSelecting = (): void => useSelection.setState(null, true);

export function setSelected(assets: AssetChores[], isSelected: boolean): void {
  const selection = new Map(useSelection.getState());
  for (const asset of assets) {
    if (isSelected) selection.set(asset.id, asset);
    else selection.delete(asset.id);
  }
  useSelection.setState(selection, true);
}
