// Gives a phone a page of what it has not seen, for each of its scopes.
import {
  BYTES_PER_PULL,
  RECORDS_PER_PULL,
  type PullReply,
  type PullRequest,
} from "@restoration/core/sync/contract";
import type { Database, RecordRow } from "../db/schema";
import { outsideFactsOf } from "../projects/outsideFacts";
import type { Services } from "../services";
import { finishHealing } from "./history";
import { recordOf } from "./ownerTransaction";
import { scopesOf, type Scope } from "./scopes";
import { scopeStatusIn, scopeStatusOutside } from "./scopeStatus";
import { asSentTo } from "./visibility";

// A new phone draws its first screen from this much, while the rest is on its way.
const FIRST_PAGE = 200;

type Page = PullReply["scopes"][number];

/** What is left of a reply, for all of its scopes together. */
interface Room {
  records: number;
  bytes: number;
}

/** The rows after `cursor` that fit, which it takes out of `room`. Their sizes are read first, to spare memory. */
async function takeRows(
  db: Database,
  scope: Scope,
  cursor: number,
  room: Room,
): Promise<{ rows: Pick<RecordRow, "body">[]; cursor: number }> {
  const unseen = db
    .selectFrom("records")
    .where(scope.projectId ? "project_id" : "owner_id", "=", scope.projectId ?? scope.ownerId)
    .where("seq", ">", cursor)
    .orderBy("seq");
  const sizes = await unseen
    .select(({ fn }) => ["seq", fn<number>("octet_length", ["body"]).as("bytes")])
    .where("seq", "<=", scope.counter)
    .limit(room.records)
    .execute();
  let last = scope.counter;
  for (const { seq, bytes } of sizes) {
    room.records -= 1;
    room.bytes -= bytes;
    if (isFull(room)) {
      last = seq;
      break;
    }
  }
  const rows = await unseen.select(["owner_id", "body"]).where("seq", "<=", last).execute();
  return { rows: rows.filter((row) => row.owner_id === scope.ownerId), cursor: last };
}

const isFull = ({ records, bytes }: Room): boolean => records <= 0 || bytes <= 0;

async function pageOf(
  db: Database,
  userId: string,
  scope: Scope,
  after: number,
  room: Room,
): Promise<Pick<Page, "cursor" | "records">> {
  if (after >= scope.counter || isFull(room)) return { cursor: after, records: [] };
  const { rows, cursor } = await takeRows(db, scope, after, room);
  const { ownerId, projectId } = scope;
  const records = await asSentTo(db, { userId, contributesTo: projectId }, rows.map(recordOf));
  if (projectId) records.push(...(await outsideFactsOf(db, ownerId, projectId)));
  return { cursor, records };
}

export async function pull(
  services: Services,
  userId: string,
  { cursors, revisions = {} }: PullRequest,
): Promise<Pick<PullReply, "scopes" | "more">> {
  const { db } = services;
  const pages = new Map<string, Page>();
  const known = new Map(Object.entries(revisions));
  const room = {
    records: Object.keys(cursors).length ? RECORDS_PER_PULL : FIRST_PAGE,
    bytes: BYTES_PER_PULL,
  };
  let more = false;

  for (const scope of await scopesOf(db, userId)) {
    const { id } = scope;
    const scopeStatus = await scopeStatusIn(db, scope, known.get(id));
    const cursor = cursors[id] ?? 0;
    if (scopeStatus.status !== "current") {
      pages.set(id, { id, scopeStatus, cursor, records: [] });
      continue;
    }
    // Only an owner gets this far while healing, and a phone pulls only once it has resent all that it had to.
    if (scope.isHealing) await finishHealing(services, userId);
    const page = await pageOf(db, userId, scope, cursor, room);
    more ||= page.cursor < scope.counter;
    pages.set(id, { id, scopeStatus, ...page });
  }

  for (const id of new Set([...Object.keys(cursors), ...known.keys()])) {
    if (pages.has(id)) continue;
    const scopeStatus = await scopeStatusOutside(db, userId, { scope: id, revision: known.get(id) });
    pages.set(id, { id, scopeStatus, cursor: 0, records: [] });
  }
  return { scopes: [...pages.values()], more };
}
