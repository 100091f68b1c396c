// Gives a phone a page of what it has not seen, for each of its scopes.
import { RECORDS_PER_PULL, type PullReply, type PullRequest } from "@restoration/core/sync/contract";
import type { Database } from "../db/schema";
import { outsideFactsOf } from "../projects/outsideFacts";
import { recordOf } from "./ledger";
import { scopesOf, type Scope } from "./scopes";
import { asSentTo } from "./visibility";

// A new phone draws its first screen from this much, while the rest is on its way.
const FIRST_PAGE = 200;

type Page = PullReply["scopes"][number];

async function pageOf(
  db: Database,
  userId: string,
  scope: Scope,
  cursor: number,
  room: number,
): Promise<Page> {
  if (cursor >= scope.counter || room <= 0) return { id: scope.id, cursor, records: [] };
  const rows = await db
    .selectFrom("records")
    .select(["seq", "body"])
    .where(scope.projectId ? "project_id" : "owner_id", "=", scope.projectId ?? scope.ownerId)
    .where("seq", ">", cursor)
    .where("seq", "<=", scope.counter)
    .orderBy("seq")
    .limit(room)
    .execute();
  const { ownerId, projectId } = scope;
  const records = await asSentTo(db, { userId, guestOf: projectId }, rows.map(recordOf));
  if (projectId) records.push(...(await outsideFactsOf(db, ownerId, projectId)));
  return { id: scope.id, cursor: rows[room - 1]?.seq ?? scope.counter, records };
}

export async function pull(
  db: Database,
  userId: string,
  { cursors }: PullRequest,
): Promise<Pick<PullReply, "scopes" | "more">> {
  const scopes: Page[] = [];
  let room = Object.keys(cursors).length ? RECORDS_PER_PULL : FIRST_PAGE;
  let more = false;
  for (const scope of await scopesOf(db, userId)) {
    const page = await pageOf(db, userId, scope, cursors[scope.id] ?? 0, room);
    room -= page.records.length;
    more ||= page.cursor < scope.counter;
    scopes.push(page);
  }
  return { scopes, more };
}
