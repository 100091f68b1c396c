import type { StoredRecord } from "@restoration/core/records/record";
import type { SqlDriver } from "../../services/database/sqlDriver";
import type { ProjectCard } from "../database/projectCards";
import { selectJson } from "../database/sql";

/** All projects or one asset's, finished ones last. Those of an asset that was just deleted are left out. */
export const readProjectCards = (sql: SqlDriver, assetId: string | null): Promise<ProjectCard[]> =>
  selectJson(
    sql,
    `select json_insert(project.body, '$.assetName', cards.body ->> 'name') as json
     from project_cards as project left join cards on cards.id = project.asset_id
     where (cards.id is not null or project.body ->> 'isShared') and ($assetId is null or project.asset_id = $assetId)
     order by project.body ->> 'status' = 'done', project.body ->> 'name' collate nocase`,
    { assetId },
  );

/** The parts and invoices, in any project, that name this vendor. */
export const readVendorUses = (sql: SqlDriver, vendorId: string): Promise<StoredRecord[]> =>
  selectJson(
    sql,
    `select shown as json from project_cards join cards on cards.id = project_cards.asset_id
     cross join records on records.project_id = project_cards.id
     where live and kind in ('part', 'invoice') and shown ->> '$.fields.vendorId' = ?`,
    [vendorId],
  );
