// The refused changes under Not saved.
import { refusedWorkOf, type Descriptions, type RefusedWork } from "@restoration/core/sync/refusedWork";
import type { SqlDriver } from "../../services/database/sqlDriver";
import { canRetry, refusedGroups } from "../database/parking";
import type { LocalDatabase } from "../database/localDatabase";
import { readDescriptions } from "../database/descriptions";

export interface RefusedGroup extends RefusedWork {
  changeIds: string[];
  canRetry: boolean;
}

export async function readRefusedGroups(
  sql: SqlDriver,
  { state, options }: LocalDatabase,
): Promise<RefusedGroup[]> {
  const groups: RefusedGroup[] = [];
  for (const items of refusedGroups(state.getState().outbox)) {
    const [cause] = items;
    if (!cause) continue;
    const ops = items.flatMap(({ change }) => change.ops);
    const known: Descriptions = {};
    for (const { descriptions } of items) Object.assign(known, descriptions);
    // What is still on the phone may have been renamed since.
    Object.assign(known, await readDescriptions(sql, ops));
    known[options.userId] = { isUser: true };
    groups.push({
      ...refusedWorkOf(cause.refusal, ops, known),
      changeIds: items.map(({ change }) => change.id),
      canRetry: canRetry(items),
    });
  }
  return groups;
}
