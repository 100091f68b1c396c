// A zip leaves out deleted records, though live ones may still name them. The server takes no such reference.
import { v5 as derivedUuid } from "uuid";
import { kindNamed } from "../records/kinds";
import { IN_ACCOUNT } from "../records/ops";
import type { StoredRecord } from "../records/record";
import { referencesIn } from "../sync/access";
import type { IdContext, Incoming } from "./importIds";

/** Only vendors and components are required without being holders, and a name is all that either needs. */
function standInFor(from: StoredRecord, field: string, id: string, name: string): StoredRecord {
  const [kind = ""] = kindNamed(from.kind)?.references?.[field] ?? [];
  const { assetId, projectId } = kindNamed(kind)?.parents.includes("account") ? IN_ACCOUNT : from;
  return { id, kind, assetId, projectId, fields: { name }, created: from.created, stamps: {} };
}

/** An optional reference to nothing is dropped, and a required one gets a record called `unknownName`. */
export function withSoundReferences(
  incoming: Incoming[],
  { userId, standings }: IdContext,
  unknownName: string,
): Incoming[] {
  const ids = new Set(incoming.map(({ record }) => record.id));
  const standIns = new Map<string, Incoming>();

  function mended(record: StoredRecord): StoredRecord {
    const kind = kindNamed(record.kind);
    const fields = { ...record.fields };
    for (const [field, id] of referencesIn(kind, record.fields)) {
      if (ids.has(id) || standings.has(id)) continue;
      const value = fields[field];
      if (Array.isArray(value)) fields[field] = value.filter((other) => other !== id);
      else if (kind && field in kind.defaults) delete fields[field];
      else {
        const standIn = standInFor(
          record,
          field,
          derivedUuid(`${record.projectId} ${id}`, userId),
          unknownName,
        );
        standIns.set(standIn.id, { sourceId: id, record: standIn });
        fields[field] = standIn.id;
      }
    }
    return { ...record, fields };
  }

  const sound = incoming.map(({ sourceId, record }) => ({ sourceId, record: mended(record) }));
  return sound.concat([...standIns.values()]);
}
