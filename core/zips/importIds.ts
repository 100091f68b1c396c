// An id names one record on a whole server, so a copy in another account needs its own. It is derived, so that
// every import of a zip into one account, from any phone, arrives at the same records.
import { v5 as derivedUuid } from "uuid";
import { preferencesIdOf, preferencesKind } from "../accounts/preferences";
import { defaultMeterRecordId } from "../meters/meter";
import type { StoredRecord } from "../records/record";
import type { ZipContents } from "./readContents";

export type Standing = "live" | "deleted" | "purged";

export interface IdContext {
  userId: string;
  /** Of every record that the account has, or has had. */
  standings: Map<string, Standing>;
}

/** For each id in the zip, the one that it has in this account. A purged id is never used again. */
function accountIdsOf(
  { records, ownerIds }: ZipContents,
  { userId, standings }: IdContext,
  bringsBackPurged: boolean,
): Map<string, string> {
  const isOwnZip = ownerIds.includes(userId) || records.some(({ id }) => standings.has(id));
  const derived = (id: string): string => derivedUuid(id, userId);

  function firstIdOf(id: string): string {
    if (standings.has(id)) return id;
    const copyId = derived(id);
    return isOwnZip && !standings.has(copyId) ? id : copyId;
  }
  function latestIdOf(id: string): string {
    if (standings.get(id) !== "purged") return id;
    const nextId = derived(id);
    return bringsBackPurged || standings.has(nextId) ? latestIdOf(nextId) : id;
  }

  const ids = new Map(ownerIds.map((id) => [id, userId]));
  for (const { id } of records) ids.set(id, latestIdOf(firstIdOf(id)));
  for (const { id, kind, assetId } of records) {
    if (kind === preferencesKind.name) ids.set(id, preferencesIdOf(userId));
    if (id === defaultMeterRecordId(assetId))
      ids.set(id, defaultMeterRecordId(ids.get(assetId ?? "") ?? null));
  }
  return ids;
}

/** Ids lie deep in values too, such as a reading's meter. */
function withIds<T>(value: T, ids: Map<string, string>): T {
  if (typeof value === "string") return (ids.get(value) ?? value) as T;
  if (Array.isArray(value)) return value.map((item: unknown) => withIds(item, ids)) as T;
  if (typeof value !== "object" || !value) return value;
  return Object.fromEntries(Object.entries(value).map(([key, item]) => [key, withIds(item, ids)])) as T;
}

export interface Incoming {
  /** Its id in the zip. */
  sourceId: string;
  record: StoredRecord;
}

export function withAccountIds(
  contents: ZipContents,
  account: IdContext,
  bringsBackPurged: boolean,
): Incoming[] {
  const ids = accountIdsOf(contents, account, bringsBackPurged);
  return contents.records.map((record) => ({ sourceId: record.id, record: withIds(record, ids) }));
}
