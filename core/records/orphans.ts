// A deletion marks one record. All that it holds is out of sight with it, and is back when it is restored.
import { outsideFactsIdOf } from "../projects/sharing";
import { kindNamed } from "./kinds";
import type { StoredRecord } from "./record";

/** Its asset, its project, and the record that it is pinned to. */
export const holderIdsOf = ({ id, kind, assetId, projectId, fields }: StoredRecord): string[] =>
  [assetId, projectId, fields[kindNamed(kind)?.belongsTo ?? ""]].filter(
    (holderId): holderId is string => typeof holderId === "string" && holderId !== id,
  );

/** Leaves out the live records whose asset, project or holder is not among them. */
export function withoutOrphans(records: StoredRecord[]): StoredRecord[] {
  const byId = new Map(records.map((record) => [record.id, record]));
  const isHeld = (record: StoredRecord): boolean =>
    holderIdsOf(record).every((id) => {
      // A contributor is never sent the asset.
      if (id === record.assetId && byId.has(outsideFactsIdOf(record.projectId ?? ""))) return true;
      const holder = byId.get(id);
      return !!holder && isHeld(holder);
    });
  return records.filter(isHeld);
}
