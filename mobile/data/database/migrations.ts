// Numbered migrations of the phone's database. A released one is never edited: a change is a new entry.
import { NewerDatabaseError, type SqlDriver } from "../../services/database/sqlDriver";
import { queueResend } from "./resends";
import { inTransaction, readMeta, writeMeta } from "./sql";
import { upgradeKeys } from "./upgradeKeys";
import { upgradeRecords } from "./upgradeRecords";
import { upgradeTextEdits } from "./upgradeTextEdits";

type Migration = string | ((sql: SqlDriver, newId: () => string) => Promise<void>);

/** A cursor without a revision cannot show that the server still has all that this phone had from it. */
async function resendEveryScope(sql: SqlDriver): Promise<void> {
  const stored = await readMeta<{ epoch: unknown }>(sql, "sync");
  if (!stored) return;
  const { epoch, ...syncState } = stored;
  const rows = await sql.all<{ scope: string }>("select distinct scope from records", []);
  const resending = rows.map(({ scope }) => scope);
  for (const scope of resending) await queueResend(sql, scope);
  const cursors = Object.fromEntries(resending.map((scope) => [scope, 0]));
  await writeMeta(sql, "sync", { ...syncState, cursors, resending });
}

const MIGRATIONS: Migration[] = [
  `create table meta (key text primary key, value text not null);
   create table records (
     id text primary key, kind text not null, scope text not null, asset_id text, project_id text,
     live integer not null, confirmed text, edited text,
     shown text generated always as (coalesce(edited, confirmed)));
   create index records_by_home on records (project_id, asset_id);
   create table outbox (position integer primary key, item text not null);
   create table uploads (id text primary key, attempts integer not null, retry_at integer not null, fault text);

   create table cards (
     id text primary key, archived integer not null, type text not null, sort_name text not null,
     year integer, next_due text, value integer, currency text, body text not null);
   create index cards_by_name on cards (archived, sort_name);
   create index cards_by_type on cards (archived, type, currency, value);
   create table search (asset_id text primary key, words text not null);
   create table jobs (
     id text not null, asset_id text not null, critical integer not null,
     remind_from text not null, overdue_from text not null, body text not null);
   create unique index jobs_by_asset on jobs (asset_id, id);
   create index jobs_by_date on jobs (overdue_from, critical desc, remind_from, id);
   create index attachments on records (live) where kind = 'attachment';
   create index lost_texts on records (live) where kind = 'lostText';`,

  `create table project_cards (id text primary key, asset_id text not null, body text not null);
   create index projects on records (live) where kind = 'project';
   create index albums on records (project_id, asset_id) where kind in ('attachment', 'photoLink');`,

  async (sql, newId) => {
    await sql.exec(
      `alter table jobs add column date_reason text;
       alter table jobs add column deadline integer not null default 0;
       alter table cards add column place_key text not null default '';
       alter table cards add column chores_from text;
       alter table cards add column words text not null default '';
       alter table jobs add column words text not null default '';
       alter table jobs add column likeness text;
       -- Until the lists are rebuilt, any critical job may be a deadline, and so has a row of its own in Due.
       update jobs set deadline = 1, likeness = id where critical;
       update cards set chores_from = (select min(remind_from) from jobs where asset_id = cards.id and not deadline);
       create index cards_by_place on cards (archived, place_key, sort_name, id);
       create index cards_by_chores on cards (chores_from, place_key, sort_name, id);
       create index deadlines_by_notice on jobs (remind_from, overdue_from, likeness, date_reason) where deadline;
       create index like_deadlines on jobs (overdue_from, likeness, remind_from, date_reason) where deadline;
       alter table search rename to old_search;
       create table search (
         asset_id text not null, id text not null, kind text not null, words text not null, identifiers text not null,
         day text, project_id text, holder_id text,
         primary key (asset_id, id)) without rowid;
       insert into search select asset_id, 'card', 'card', '', words, null, null, null from old_search;
       drop table old_search;
       alter table uploads rename column retry_at to tried_at;
       create table resends (position integer primary key, scope text not null, id text not null, phase text not null);
       drop index jobs_by_date;
       create index jobs_by_date on jobs (overdue_from, critical desc, remind_from, id, date_reason, deadline, asset_id, likeness);
       create index estimated_deadlines on jobs (asset_id) where date_reason = 'estimated' and deadline;
       create index recently_deleted on records (live) where not live and shown ->> 'deletion' is not null;`,
    );
    await upgradeKeys(sql);
    await upgradeTextEdits(sql);
    await upgradeRecords(sql, newId);
    await resendEveryScope(sql);
  },
];

/** What lists derive from the records is not migrated: it is rebuilt afterwards, in rebuild.ts. */
export async function migrate(sql: SqlDriver, newId: () => string): Promise<void> {
  const [row] = await sql.all<{ user_version: number }>("pragma user_version", []);
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new NewerDatabaseError();
  if (version === MIGRATIONS.length) return;
  await inTransaction(sql, async () => {
    for (const migration of MIGRATIONS.slice(version)) {
      await (typeof migration === "string" ? sql.exec(migration) : migration(sql, newId));
    }
    await sql.exec(`pragma user_version = ${MIGRATIONS.length}`);
  });
}
