// Numbered migrations. A released one is never edited: a change to the tables is a new entry.
import { sql, type Migration } from "kysely";
import { randomUUID } from "node:crypto";
import { upgradeRecords } from "./upgradeRecords";

const OWNED_BY_USER = "text not null references users (id) on delete cascade";

const running = (statements: string[], afterwards?: Migration["up"]): Migration => ({
  up: async (db) => {
    for (const statement of statements) await sql.raw(statement).execute(db);
    await afterwards?.(db);
  },
});

export const MIGRATIONS: Record<string, Migration> = {
  "001": running([
    `create table meta (key text primary key, value text not null)`,
    `create table users (
      id text primary key, email text not null unique, password_hash text not null,
      verified integer not null, counter bigint not null, created_at bigint not null)`,
    `create table sessions (token_hash text primary key, user_id ${OWNED_BY_USER}, created_at bigint not null)`,
    `create index sessions_by_user on sessions (user_id)`,
    `create table codes (
      user_id ${OWNED_BY_USER}, purpose text not null, code_hash text not null,
      sent_at bigint not null, tries integer not null, primary key (user_id, purpose))`,
    `create table throttles (key text primary key, tries integer not null, resets_at bigint not null)`,
    `create index throttles_by_reset on throttles (resets_at)`,
    `create table subscriptions (
      user_id ${OWNED_BY_USER} primary key, store text not null, purchase_id text not null,
      plan text not null, period text not null, state text not null,
      renews_at bigint, trial_ends_at bigint, checked_at bigint not null, unique (store, purchase_id))`,
    `create table records (
      id text primary key, kind text not null, owner_id ${OWNED_BY_USER},
      asset_id text, project_id text, holder_id text, quota text,
      seq bigint not null, deleted integer not null, body text not null)`,
    `create unique index records_by_owner on records (owner_id, seq)`,
    `create index records_by_asset on records (asset_id)`,
    `create index records_by_project on records (project_id, seq) where project_id is not null`,
    `create index records_by_holder on records (holder_id) where holder_id is not null`,
    `create index records_by_quota on records (owner_id, quota) where quota is not null`,
    `create table outcomes (
      user_id ${OWNED_BY_USER}, change_id text not null, refusal text, primary key (user_id, change_id))`,
  ]),
  "002": running([
    `create table memberships (
      id text primary key, project_id text not null, owner_id ${OWNED_BY_USER},
      email text not null, user_id text, state text not null, unique (project_id, email))`,
    `create index memberships_by_user on memberships (user_id)`,
    `create index memberships_by_email on memberships (email)`,
    `create index memberships_by_owner on memberships (owner_id)`,
    `create table departures (id text primary key, email text not null)`,
    `create table complaints (key text primary key, expires_at bigint not null, body text not null)`,
  ]),
  "003": running(
    [
      `alter table records add column purge_at bigint`,
      `create index records_by_purge on records (purge_at) where purge_at is not null`,
      `create table stored_files (id text primary key, owner_id ${OWNED_BY_USER}, bytes bigint not null)`,
      `create index stored_files_by_owner on stored_files (owner_id, bytes)`,
      // The first housekeeping measures them.
      `insert into stored_files select id, owner_id, 0 from records where kind = 'attachment' and deleted = 0`,
      `alter table subscriptions add column environment text`,
      `alter table sessions add column used_at bigint`,
      `create table deleted_accounts (id_hash text primary key)`,
      `drop table meta`,
      // The cached answers have another shape.
      `delete from complaints`,
      `alter table users add column revision text not null default ''`,
      `alter table users add column revised_at bigint not null default 0`,
      `alter table users add column is_healing integer not null default 0`,
      `alter table users add column healed_at bigint not null default 0`,
      `create table past_revisions (
        owner_id ${OWNED_BY_USER}, id text not null, replaced_at bigint not null, primary key (owner_id, id))`,
      `create index past_revisions_by_age on past_revisions (replaced_at)`,
      `alter table outcomes add column decided_at bigint not null default 0`,
      `create index outcomes_by_age on outcomes (decided_at)`,
      `alter table users add column time_zone text`,
      `alter table users add column changed_at bigint`,
      `create index users_by_change on users (changed_at) where changed_at is not null`,
      `create table mail_schedules (
        user_id ${OWNED_BY_USER} primary key, next_day text, next_at bigint, last_day text,
        claimed_until bigint not null, mailed_ahead text not null default '[]')`,
      `create index mail_schedules_by_time on mail_schedules (next_at)`,
      `create table unsubscribe_tokens (token_hash text primary key, user_id ${OWNED_BY_USER}, created_at bigint not null)`,
      `create index unsubscribe_tokens_by_user on unsubscribe_tokens (user_id)`,
      `create index unsubscribe_tokens_by_age on unsubscribe_tokens (created_at)`,
    ],
    async (db) => {
      // Random, so that an older backup which is migrated later does not pass for this data.
      await sql`update users set revision = ${randomUUID()}`.execute(db);
      await sql`update users set changed_at = ${Date.now()}`.execute(db);
      await sql`update outcomes set decided_at = ${Date.now()}`.execute(db);
      await upgradeRecords(db);
    },
  ),
};
