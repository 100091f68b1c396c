// A deletion is one tombstone on a phone, until the server has followed it through all that the record held.
import { outsideFactsIdOf } from "../projects/sharing";
import { kindNamed } from "./kinds";
import type { StoredRecord } from "./record";

/** Leaves out the live records whose asset, project or holder is not among them. */
export function withoutOrphans(records: StoredRecord[]): StoredRecord[] {
  const byId = new Map(records.map((record) => [record.id, record]));
  const isHeld = (record: StoredRecord): boolean =>
    [record.projectId, record.assetId, record.fields[kindNamed(record.kind)?.heldBy ?? ""]].every((id) => {
      if (typeof id !== "string" || id === record.id) return true;
      // A contributor is never sent the asset.
      if (id === record.assetId && byId.has(outsideFactsIdOf(record.projectId ?? ""))) return true;
      const holder = byId.get(id);
      return !!holder && isHeld(holder);
    });
  return records.filter(isHeld);
}
