// The tables. Times are milliseconds and flags are 0 or 1, so that SQLite and PostgreSQL run the same queries.
import type { Day } from "@restoration/core/dates/day";
import type { Entitlement } from "@restoration/core/plans/entitlement";
import type { Member } from "@restoration/core/projects/sharing";
import type { Generated, Kysely } from "kysely";

export interface UserRow {
  id: string;
  email: string;
  password_hash: string;
  verified: number;
  /** The last number given to any of this owner's records. Writers lock this row. */
  counter: number;
  created_at: number;
}

/** Where an owner's history stands. */
interface HistoryColumns {
  revision: Generated<string>;
  revised_at: Generated<number>;
  /** 1 from a rollback until one of the owner's phones has synced, which sets `healed_at`. */
  is_healing: Generated<number>;
  healed_at: Generated<number>;
}

interface DeadlineMailColumns {
  /** Null until a phone has reported one. */
  time_zone: string | null;
  /** The first change of a record or of the zone that the mail schedule has not taken in. */
  changed_at: number | null;
}

/** Its days are those of the account's time zone. */
export interface MailScheduleRow {
  user_id: string;
  /** When the deadlines are next looked at. Null if there is nothing to wait for. */
  next_day: Day | null;
  next_at: number | null;
  /** The last day on which they were looked at, and mailed if need be. */
  last_day: Day | null;
  /** Until then, no other process works on this account. */
  claimed_until: number;
  /** JSON: the coming deadlines that have had their first mail. */
  mailed_ahead: Generated<string>;
}

export interface RecordRow {
  id: string;
  kind: string;
  owner_id: string;
  asset_id: string | null;
  project_id: string | null;
  /** The record whose deletion deletes this one, besides its asset and project. */
  holder_id: string | null;
  /** The allowance that it counts against. */
  quota: string | null;
  seq: number;
  /** 1 once it has been purged. */
  deleted: number;
  /** Set while it is under Recently deleted. */
  purge_at: number | null;
  /** The record as JSON, exactly as phones receive it. */
  body: string;
}

export interface SubscriptionRow {
  user_id: string;
  store: string;
  purchase_id: string;
  /** A sandbox purchase is a test, which nobody paid for. Null until a store has said which it is. */
  environment: "production" | "sandbox" | null;
  plan: Entitlement["plan"];
  period: Entitlement["period"];
  state: Entitlement["state"];
  renews_at: number | null;
  trial_ends_at: number | null;
  checked_at: number;
}

export interface Tables {
  users: UserRow & HistoryColumns & DeadlineMailColumns;
  mail_schedules: MailScheduleRow;
  unsubscribe_tokens: { token_hash: string; user_id: string; created_at: number };
  /** `used_at` is null for a session that has not been used since the column was added. */
  sessions: { token_hash: string; user_id: string; created_at: number; used_at: number | null };
  codes: {
    user_id: string;
    purpose: "verify" | "reset" | "change";
    code_hash: string;
    sent_at: number;
    tries: number;
  };
  throttles: { key: string; tries: number; resets_at: number };
  subscriptions: SubscriptionRow;
  records: RecordRow;
  /** An index of the live member records. */
  memberships: {
    id: string;
    project_id: string;
    owner_id: string;
    email: string;
    user_id: string | null;
    state: Member["state"];
  };
  /** Deleted accounts whose files, and work in other people's projects, are still to be removed. */
  departures: Pick<UserRow, "id" | "email">;
  /** Only a hash of the random id stays, so that the account's other phones can learn to wipe themselves. */
  deleted_accounts: { id_hash: string };
  /** The room that each attachment takes on the disk, with its thumbnail. */
  stored_files: { id: string; owner_id: string; bytes: number };
  complaints: { key: string; expires_at: number; body: string };
  /** What became of each change, so that a resend has no second effect. */
  outcomes: { user_id: string; change_id: string; refusal: string | null; decided_at: number };
  /** The revisions that led to each owner's present one. */
  past_revisions: { owner_id: string; id: string; replaced_at: number };
}

export type Database = Kysely<Tables>;
