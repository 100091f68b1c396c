// The account's preferences and own lists. They are read with the workspace, so forms can start from them.
import type { AssetType } from "@restoration/core/assets/asset";
import { standardList, type ListItem, type Template } from "@restoration/core/maintenance/ownLists";
import { useStore } from "zustand";
import type { AccountRecords } from "../data/database/accountRecords";
import { PHONE_CURRENCY, REGION } from "../utils/locale";
import { standardTitles } from "../utils/standardTitles";
import { useWorkspace } from "./useWorkspace";

export const useAccountRecords = (): AccountRecords =>
  useStore(useWorkspace().db.state, ({ account }) => account);

/** The currency that new records start with. */
export const useDefaultCurrency = (): string => useAccountRecords().preferences.currency ?? PHONE_CURRENCY;

export function standardListOf(type: AssetType, items: ListItem[]): Template[] {
  const titles = standardTitles();
  return standardList(type, items, (key) => titles[key], REGION);
}
