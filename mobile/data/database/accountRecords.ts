// The few records that belong to the account as a whole.
import { preferencesKind, type Preferences } from "@restoration/core/accounts/preferences";
import { listItemKind, type ListItem } from "@restoration/core/maintenance/ownLists";
import { vendorKind, type Vendor } from "@restoration/core/projects/purchases";
import { itemsOf } from "@restoration/core/records/kind";
import type { StoredRecord } from "@restoration/core/records/record";
import { compareText, fold } from "@restoration/core/text/fold";
import type { SqlDriver } from "../../services/database/sqlDriver";
import { selectJson } from "./sql";

export interface AccountRecords {
  preferences: Preferences;
  listItems: ListItem[];
  vendors: Vendor[];
}

export const accountRecordsOf = (records: StoredRecord[]): AccountRecords => ({
  preferences: itemsOf(preferencesKind, records)[0] ?? (preferencesKind.defaults as Preferences),
  listItems: itemsOf(listItemKind, records),
  vendors: itemsOf(vendorKind, records).sort((a, b) => compareText(fold(a.name), fold(b.name))),
});

export const readAccountRecords = async (sql: SqlDriver): Promise<AccountRecords> =>
  accountRecordsOf(
    await selectJson(
      sql,
      "select shown as json from records where project_id is null and asset_id is null and live",
    ),
  );
