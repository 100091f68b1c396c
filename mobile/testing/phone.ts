// The app's real data layer on real SQLite, without its screens or timers.
import { newId } from "@restoration/core/testing/builders";
import { commit } from "../data/commit";
import { AttachmentFiles } from "../data/files/attachmentFiles";
import { sendUploads } from "../data/files/uploads";
import { ruleContextOf } from "../data/database/changes";
import { LocalDatabase } from "../data/database/localDatabase";
import { selectJson } from "../data/database/sql";
import { syncRecords } from "../data/sync/syncRecords";
import { createApi } from "../services/api/client";
import { memoryFiles } from "./memoryFiles";
import { nodeSqlite } from "./nodeSqlite";

export class Phone {
  db;
  attachmentFiles;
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
    this.db = new LocalDatabase({
      sql: this.sql,
      userId: this.client.id,
      now: () => this.now(),
      newId,
      labelsOf: () => [],
    });
    await this.db.opened;
    this.attachmentFiles = new AttachmentFiles(this.db, this.api, this.files);
  }

  async do(rule) {
    const ops = [rule(ruleContextOf(this.db))].flat();
    await commit(this.db, [ops]);
    return ops;
  }

  attach(files, ops) {
    return this.attachmentFiles.add(files, () =>
      commit(this.db, [ops], { uploadIds: files.map(({ id }) => id) }),
    );
  }

  sync(api = this.api) {
    return syncRecords(this.db, api);
  }

  async syncWithFiles() {
    await this.sync();
    await sendUploads({ ...this, api: this.api, isOnline: () => true, onProgress: async () => undefined });
    await this.sync();
  }

  details(assetId) {
    return this.db.readAsset(assetId);
  }

  project(projectId) {
    return this.db.readProject(projectId);
  }

  /** Every live record, as the screens would see it. */
  async shown(kind?) {
    const records = await selectJson(this.sql, "select shown as json from records where live order by id");
    return records.filter((record) => !kind || record.kind === kind);
  }

  get outbox() {
    return this.db.state.getState().outbox;
  }
}

/** Every row that the phone derives from its records, by table. */
export async function summariesIn(sql) {
  const rows = {};
  for (const table of ["cards", "jobs", "search", "project_cards"]) {
    rows[table] = await sql.all(`select * from ${table} order by 1, 2`, []);
  }
  return rows;
}
