// What an import has to know of the account that it adds to.
import type { StoredRecord } from "@restoration/core/records/record";
import { ACCOUNT_SCOPE } from "@restoration/core/sync/contract";
import type { Standing } from "@restoration/core/zips/importIds";
import type { ImportingAccount } from "@restoration/core/zips/importPlan";
import { ApiFailure } from "../../services/api/client";
import type { LocalFiles } from "../../services/files/localFiles";
import type { LocalDatabase } from "../database/localDatabase";
import { selectJson } from "../database/sql";
import { IS_UNPURGED } from "../files/uploadQueue";

export async function readImportingAccount(db: LocalDatabase, files: LocalFiles): Promise<ImportingAccount> {
  const { standings, fillable, notUploaded } = await db.use(async (sql) => {
    const select = <T>(json: string, where = "true"): Promise<T[]> =>
      selectJson<T>(sql, `select ${json} as json from records where scope = ? and ${where}`, [ACCOUNT_SCOPE]);
    return {
      standings: await select<[string, Standing]>(
        `json_array(id, case when live then 'live' when ${IS_UNPURGED} then 'deleted' else 'purged' end)`,
      ),
      fillable: await select<StoredRecord>("shown", "live and kind in ('asset', 'preferences')"),
      notUploaded: await select<string>(
        "json_quote(id)",
        "live and kind = 'attachment' and shown ->> '$.fields.storageKey' is null",
      ),
    };
  });
  const { isInitialSyncDone, subscription } = db.state.getState().syncState;
  if (!isInitialSyncDone) throw new ApiFailure("initial_sync_pending", 0);

  const idsLackingFile = new Set<string>();
  for (const id of notUploaded) if (!(await files.has(id, "full"))) idsLackingFile.add(id);
  const active = fillable.filter(({ kind, fields }) => kind === "asset" && !fields.archived);
  return {
    userId: db.options.userId,
    standings: new Map(standings),
    fillable: new Map(fillable.map((record) => [record.id, record])),
    idsLackingFile,
    room: (subscription.assetLimit ?? Infinity) - active.length,
  };
}
