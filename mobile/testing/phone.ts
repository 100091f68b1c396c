// The app's real data layer on real SQLite, without its screens or timers.
import { newId } from "@restoration/core/testing/builders";
import { unzipSync } from "fflate";
import { commit } from "../data/commit";
import { FileCabinet } from "../data/files/fileCabinet";
import { sendUploads } from "../data/files/uploads";
import { readAssetFile } from "../data/queries/assets";
import { readProjectFile } from "../data/queries/projects";
import { exportEverything } from "../data/sheets/exportEverything";
import { ruleContextOf } from "../data/store/changes";
import { RecordStore } from "../data/store/recordStore";
import { selectJson } from "../data/store/sql";
import { syncRecords } from "../data/sync/syncRecords";
import { createApi } from "../services/api/client";
import { memoryFiles } from "./memoryFiles";
import { nodeSqlite } from "./nodeSqlite";

export class Phone {
  store;
  cabinet;
  readonly files = memoryFiles();
  now = () => Date.now();

  constructor(
    readonly client,
    readonly sql = nodeSqlite(),
  ) {}

  static async of(client = { id: newId() }, sql?) {
    const phone = new Phone(client, sql);
    await phone.restart();
    return phone;
  }

  get api() {
    return createApi({
      baseUrl: this.client.server?.url,
      token: () => this.client.token,
      onSignedOut: () => undefined,
    });
  }

  /** Forgets all that is not in the database. */
  async restart() {
    this.store = new RecordStore({
      sql: this.sql,
      userId: this.client.id,
      now: () => this.now(),
      newId,
      labelsOf: () => [],
    });
    await this.store.opened;
    this.cabinet = new FileCabinet(this.store, this.api, this.files);
  }

  async do(rule) {
    const ops = [rule(ruleContextOf(this.store))].flat();
    await commit(this.store, [ops]);
    return ops;
  }

  attach(files, ops) {
    return this.cabinet.add(files, () => commit(this.store, [ops], { uploadIds: files.map(({ id }) => id) }));
  }

  sync(api = this.api) {
    return syncRecords(this.store, api);
  }

  async syncWithFiles() {
    await this.sync();
    await sendUploads({ ...this, api: this.api, isOnline: () => true, onProgress: async () => undefined });
    await this.sync();
  }

  file(assetId) {
    return this.store.use((sql) => readAssetFile(sql, assetId));
  }

  project(projectId) {
    return this.store.use((sql) => readProjectFile(sql, projectId));
  }

  /** Every live record, as the screens would see it. */
  async shown(kind?) {
    const records = await selectJson(this.sql, "select shown as json from records where live order by id");
    return records.filter((record) => !kind || record.kind === kind);
  }

  get outbox() {
    return this.store.state.getState().outbox;
  }
}

/** The phone's export, unpacked. */
export async function exportOf({ store, cabinet }, sync = async () => undefined) {
  await store.transact(({ memory }) => ({ memory: { ...memory, isFilled: true } }));
  const chunks = [];
  const open = async () => ({
    write: async (bytes) => void chunks.push(bytes),
    finish: async () => undefined,
  });
  const words = { notSynced: "Not synced", refusedWork: ({ refusal }) => refusal.code };
  const result = await exportEverything({ store, cabinet, sync, open, words, onProgress: () => undefined });
  return { ...result, zip: unzipSync(Buffer.concat(chunks)) };
}

/** Every row that the phone derives from its records, by table. */
export async function summariesIn(sql) {
  const rows = {};
  for (const table of ["cards", "jobs", "search", "project_cards"]) {
    rows[table] = await sql.all(`select * from ${table} order by 1`, []);
  }
  return rows;
}
