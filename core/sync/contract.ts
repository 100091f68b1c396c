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
export const RECORDS_PER_RESEND = 1000;
export const RECORDS_PER_PULL = 2000;
/** A page ends with the record that passes this. */
export const BYTES_PER_PULL = 1024 * 1024;
/** A phone's idea of the server's time is off by more than this only if its clock has been changed. */
export const CLOCK_JUMP_MS = 60_000;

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

/** A point in an owner's history. Every write makes a new one with a random id, which a rollback then forgets. */
const revision = z.object({ ownerId: z.uuid(), id: z.string().regex(/^[\w-]{0,36}$/), madeAt: z.int() });
export type Revision = z.infer<typeof revision>;

/** Where a phone stands in a scope, given the newest revision that it knows. Only "current" does any work. */
const scopeStatus = z.discriminatedUnion("status", [
  z.object({ status: z.literal("current"), revision }),
  // The server has lost that revision. The phone resends all that it has, and then pulls from zero.
  z.object({ status: z.literal("rolled_back"), revision }),
  // A shared project is not back yet after a rollback. The phone keeps its records and its queue.
  z.object({ status: z.literal("paused") }),
  // The user was removed, or the project is gone for good.
  z.object({ status: z.literal("removed"), mayLackWork: z.boolean() }),
]);
export type ScopeStatus = z.infer<typeof scopeStatus>;

export const pushRequest = z.object({
  scope,
  revision: revision.optional(),
  /** The server's time as the phone reckons it. If that is wrong, no change is decided, so that it can restamp them. */
  sentAt: z.number().optional(),
  // Each is checked on its own, so that one bad change cannot hold up the rest.
  changes: z.array(z.looseObject({ id: z.uuid() })).max(CHANGES_PER_PUSH),
});
export type PushRequest = z.infer<typeof pushRequest>;

export const pushReply = z.object({
  scopeStatus,
  now: z.number(),
  /** A change that has none stays in the queue. */
  outcomes: z.array(z.object({ id: z.string(), refusal: refusal.nullable() })),
  records: z.array(storedRecord),
});
export type PushReply = z.infer<typeof pushReply>;

export const resendRequest = z.object({
  scope,
  revision: revision.optional(),
  records: z.array(storedRecord).max(RECORDS_PER_RESEND),
});
export type ResendRequest = z.infer<typeof resendRequest>;

export const resendReply = z.object({
  scopeStatus,
  /** The ids of those records that the server still lacks. */
  missing: z.array(z.string()),
  /** What it could not take, for the phone to keep under Not saved. */
  refused: z.array(z.object({ op, refusal })),
});
export type ResendReply = z.infer<typeof resendReply>;

export const pullRequest = z.object({
  cursors: z.record(scope, z.int().min(0)),
  revisions: z.record(scope, revision).optional(),
  /** The phone's IANA zone, in which the server mails deadlines. */
  timeZone: z.string().max(100).nullish(),
});
export type PullRequest = z.infer<typeof pullRequest>;

/** "Delete now". `cursor` shows how much of the scope the user had seen when they agreed. */
export const purgeRequest = z.object({ scope, id: z.uuid(), cursor: z.int().min(0) });
export type PurgeRequest = z.infer<typeof purgeRequest>;

export const pullReply = z.object({
  now: z.number(),
  scopes: z.array(z.object({ id: scope, scopeStatus, cursor: z.int(), records: z.array(storedRecord) })),
  more: z.boolean(),
  subscription,
  /** The account's address, which another phone may have changed. */
  email: z.string(),
});
export type PullReply = z.infer<typeof pullReply>;
