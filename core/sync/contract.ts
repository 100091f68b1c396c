// What phones and the server say to each other when they sync.
import * as z from "zod";
import { subscription } from "../plans/plan";
import { op } from "../records/ops";
import { problem } from "../records/problem";
import { storedRecord } from "../records/record";
import { stamp } from "./stamp";

/** Raised whenever an older app or server would misread the records. Both sides must have the same. */
export const SYNC_FORMAT = 3;

/** The number travels as the request's media type, which a server of any other format refuses unread. */
export const syncMediaType = (format = SYNC_FORMAT): string =>
  `application/vnd.restoration-tracker.v${format}+json`;

/** Zero if it names none, as before format 3. */
export const syncFormatOf = (mediaType = ""): number =>
  Number(/^application\/vnd\.restoration-tracker\.v(\d+)\+json/i.exec(mediaType)?.[1] ?? 0);

/** The user's own records. Every other scope is the id of a project that is shared with them. */
export const ACCOUNT_SCOPE = "account";

export const CHANGES_PER_PUSH = 200;
const OPS_PER_CHANGE = 2000;
export const BYTES_PER_PUSH = 8 * 1024 * 1024;
export const RECORDS_PER_PULL = 2000;

/** One user action, accepted or refused whole. */
export const change = z.object({ id: z.uuid(), stamp, ops: z.array(op).min(1).max(OPS_PER_CHANGE) });
export type Change = z.infer<typeof change>;

export const refusal = z.object({
  code: z.enum(["asset_limit", "photo_limit", "deleted", "not_found", "forbidden", "invalid", "too_large"]),
  problem: problem.extend({ field: z.string() }).optional(),
  message: z.string().optional(),
});
export type Refusal = z.infer<typeof refusal>;

const scope = z.string().regex(/^[\w-]{1,36}$/);
/** Changes when the server is restored from a backup. Null on a phone that has never synced. */
const epoch = z.string().max(36).nullable();

export const pushRequest = z.object({
  epoch,
  scope,
  // Each is checked on its own, so that one bad change cannot hold up the rest.
  changes: z.array(z.looseObject({ id: z.uuid() })).max(CHANGES_PER_PUSH),
});
export type PushRequest = z.infer<typeof pushRequest>;

export const pushReply = z.object({
  epoch: z.string(),
  now: z.number(),
  outcomes: z.array(z.object({ id: z.string(), refusal: refusal.nullable() })),
  records: z.array(storedRecord),
});
export type PushReply = z.infer<typeof pushReply>;

export const pullRequest = z.object({ epoch, cursors: z.record(scope, z.int().min(0)) });
export type PullRequest = z.infer<typeof pullRequest>;

/** "Delete now". `cursor` shows how much of the scope the user had seen when they agreed. */
export const purgeRequest = z.object({ scope, id: z.uuid(), cursor: z.int().min(0) });
export type PurgeRequest = z.infer<typeof purgeRequest>;

export const pullReply = z.object({
  epoch: z.string(),
  now: z.number(),
  scopes: z.array(z.object({ id: scope, cursor: z.int(), records: z.array(storedRecord) })),
  more: z.boolean(),
  subscription,
});
export type PullReply = z.infer<typeof pullReply>;
