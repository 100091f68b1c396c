// Single papers, read without the rest of their asset.
import { attachmentKind } from "@restoration/core/attachments/attachment";
import { paperIdOf, papersOf, type Paper } from "@restoration/core/papers/paper";
import { itemsOf } from "@restoration/core/records/kind";
import type { Parent } from "@restoration/core/records/ops";
import type { StoredRecord } from "@restoration/core/records/record";
import { idsReferredToBy } from "@restoration/core/sync/access";
import type { SqlDriver } from "../../services/database/sqlDriver";
import { readRecords } from "../database/records";
import { selectJson } from "../database/sql";

const readNamedBy = (sql: SqlDriver, records: StoredRecord[]): Promise<StoredRecord[]> =>
  readRecords(sql, records.flatMap(idsReferredToBy));

/** The papers whose pages name `id`: as their holder, their entry or their paper. */
export async function readPapersNaming(
  sql: SqlDriver,
  { assetId, projectId }: Parent,
  id: string,
): Promise<Paper[]> {
  const pages = await selectJson<StoredRecord>(
    sql,
    `select shown as json from records
     where project_id is $projectId and asset_id = $assetId and kind = 'attachment' and live and instr(shown, $id)`,
    { projectId, assetId, id },
  );
  const holders = await readNamedBy(sql, pages);
  return papersOf([...pages, ...holders, ...(await readNamedBy(sql, holders))]);
}

export async function readPaperWith(sql: SqlDriver, pageId: string): Promise<Paper | null> {
  const [page] = itemsOf(attachmentKind, await readRecords(sql, [pageId]));
  if (!page) return null;
  const papers = await readPapersNaming(sql, page.record, paperIdOf(page));
  return papers.find(({ id }) => id === paperIdOf(page)) ?? null;
}
