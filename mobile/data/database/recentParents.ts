// The assets and projects that were last read or written, kept in memory so that a write costs what it changes.
import { assetDetailsOf, type AssetDetails } from "@restoration/core/assets/assetDetails";
import { projectDetailsOf, type ProjectDetails } from "@restoration/core/projects/projectDetails";
import { groupBy } from "@restoration/core/records/groupBy";
import type { Address, StoredRecord } from "@restoration/core/records/record";
import type { SqlDriver } from "../../services/database/sqlDriver";
import { LIST, selectJson } from "./sql";

const MOST_KEPT = 8;

/** A record as it is about to be written, or undefined if it will not be live. */
export interface Rewrite {
  address: Address;
  record: StoredRecord | undefined;
}

interface Parent<Details> {
  records: StoredRecord[];
  details: Details | null;
}

interface ParentKind<Details> {
  /** Selects the live records of a list of parents. */
  condition: string;
  parentOf: (address: Address) => string | null;
  detailsOf: (records: StoredRecord[], earlier?: Details | null) => Details | null;
}

/** It must hear of every write through `rewrite`, and be replaced when one is rolled back. */
class RecentParents<Details> {
  /** The least recent first. */
  private readonly kept = new Map<string, Parent<Details>>();

  constructor(private readonly kind: ParentKind<Details>) {}

  async read(sql: SqlDriver, id: string): Promise<Details | null> {
    const parent = this.kept.get(id) ?? this.parentOf((await this.readRecords(sql, [id])).get(id) ?? []);
    this.keep(id, parent);
    return parent.details;
  }

  /** The details of each parent that these records are in. Asked before they are written, so that they are not read back. */
  async rewrite(sql: SqlDriver, rewrites: Rewrite[]): Promise<Map<string, Details | null>> {
    const byParent = groupBy(rewrites, ({ address }) => this.kind.parentOf(address));
    const ids = [...byParent.keys()].filter((id) => id !== null);
    const stored = await this.readRecords(
      sql,
      ids.filter((id) => !this.kept.has(id)),
    );
    const parents = ids.map((id): [string, Parent<Details>] => {
      const before = this.kept.get(id);
      const records = withRewrites(before?.records ?? stored.get(id) ?? [], byParent.get(id) ?? []);
      return [id, this.parentOf(records, before?.details)];
    });
    for (const [id, parent] of parents) this.keep(id, parent);
    return new Map(parents.map(([id, { details }]) => [id, details]));
  }

  private parentOf(records: StoredRecord[], earlier?: Details | null): Parent<Details> {
    return { records, details: this.kind.detailsOf(records, earlier) };
  }

  private async readRecords(sql: SqlDriver, ids: string[]): Promise<Map<string | null, StoredRecord[]>> {
    const query = `select shown as json from records where ${this.kind.condition}`;
    const records = ids.length ? await selectJson<StoredRecord>(sql, query, [JSON.stringify(ids)]) : [];
    return groupBy(records, this.kind.parentOf);
  }

  private keep(id: string, parent: Parent<Details>): void {
    this.kept.delete(id);
    this.kept.set(id, parent);
    const [leastRecent] = this.kept.keys();
    if (leastRecent && this.kept.size > MOST_KEPT) this.kept.delete(leastRecent);
  }
}

function withRewrites(records: StoredRecord[], rewrites: Rewrite[]): StoredRecord[] {
  const rewritten = new Set(rewrites.map(({ address }) => address.id));
  return records
    .filter(({ id }) => !rewritten.has(id))
    .concat(rewrites.flatMap(({ record }) => record ?? []));
}

export interface Recent {
  assets: RecentParents<AssetDetails>;
  projects: RecentParents<ProjectDetails>;
}

export const newRecent = (): Recent => ({
  assets: new RecentParents({
    condition: `project_id is null and asset_id in ${LIST} and live`,
    parentOf: ({ assetId, projectId }) => (projectId ? null : assetId),
    detailsOf: assetDetailsOf,
  }),
  projects: new RecentParents({
    condition: `project_id in ${LIST} and live`,
    parentOf: ({ projectId }) => projectId,
    detailsOf: projectDetailsOf,
  }),
});
