// One run's server, its two accounts and their four phones, and the rollbacks that befall them.
import { randomFrom } from "@restoration/core/testing/builders";
import { Client } from "../../../server/testing/client";
import { takeFileSnapshot, takeSnapshot } from "../../../server/testing/rollbacks";
import { selectJson } from "../../data/database/sql";
import { FlakyPhone } from "./flakyPhone";
import { markersIn, WorkLog } from "./workLog";

export const PLAN = "double_rat";

/** Deleted ones and tombstones too. */
export const recordsOn = ({ sql }) => selectJson(sql, "select shown as json from records order by id");

export class World {
  readonly log = new WorkLog();
  readonly clock = { time: Date.now() };
  readonly snapshots = [];
  readonly random;
  owner;
  contributor;
  ownersPhones;
  contributorsPhone;

  constructor(
    readonly server,
    seed,
  ) {
    this.random = randomFrom(seed);
    server.services.now = () => this.clock.time;
  }

  /** One run in three keeps a snapshot from before one of the accounts, or both, existed. */
  async signUp() {
    const order = this.random.chance(0.5) ? ["owner", "contributor"] : ["contributor", "owner"];
    for (const user of order) {
      if (this.random.chance(0.18)) await this.takeSnapshot();
      this[user] = await Client.verified(this.server, user === "owner" ? PLAN : undefined);
    }
    this.ownersPhones = await Promise.all(["A", "B", "C"].map((name) => this.newPhone(name, this.owner)));
    this.contributorsPhone = await this.newPhone("contributor", this.contributor);
  }

  async newPhone(name, client) {
    const phone = new FlakyPhone(name, client, this.clock);
    await phone.restart();
    return phone;
  }

  get phones() {
    return [...this.ownersPhones, this.contributorsPhone];
  }

  async takeSnapshot() {
    this.snapshots.push({ database: await takeSnapshot(this.server), files: takeFileSnapshot(this.server) });
  }

  /** To any snapshot, even one that an earlier rollback left behind. */
  async rollBack({ withFiles }) {
    const before = await this.markersStoredAnywhere();
    const snapshot = this.random.pick(this.snapshots);
    await snapshot.database();
    if (withFiles) snapshot.files();
    const after = await this.markersStoredAnywhere();
    // A contributor's phone gives up what it may no longer see, so the server can have had the only copy.
    const isContributors = (marker) => this.log.authorOf(marker) === this.contributorsPhone.name;
    this.log.release([...before].filter((marker) => !after.has(marker) && isContributors(marker)));
  }

  /** Those whose sessions a rollback lost sign in again, or sign up again, and their phones keep their records. */
  async signInAgain() {
    for (const client of [this.owner, this.contributor]) {
      if ((await client.call("/me")).id) continue;
      await client.signIn();
      if (!client.token) await client.call("/auth/verify", { code: await client.signUp() });
      client.id = (await client.call("/me")).id;
      for (const phone of this.phones.filter((each) => each.client === client)) {
        await phone.restart();
        await phone.db.renewDeviceId();
      }
    }
  }

  /** Read from the database, since a pull would tell the server that healing is over. */
  async serversRecords() {
    const rows = await this.server.services.db.selectFrom("records").select(["owner_id", "body"]).execute();
    return rows.map((row) => ({ ownerId: row.owner_id, record: JSON.parse(row.body) }));
  }

  private async markersStoredAnywhere() {
    const onServer = await this.serversRecords();
    const records = onServer.map(({ record }) => record);
    const fileIds = onServer
      .filter(({ ownerId, record }) => this.server.services.files.has(ownerId, record.id, "full"))
      .map(({ record }) => record.id);
    for (const phone of this.phones) {
      const onPhone = [...(await recordsOn(phone)), ...phone.outbox.flatMap(({ change }) => change.ops)];
      records.push(...onPhone);
      for (const { id, fields } of onPhone)
        if (fields?.mediaType && (await phone.files.has(id, "full"))) fileIds.push(id);
    }
    const whole = records.map(({ id, kind, fields = {} }) =>
      kind === "attachment" && !fileIds.includes(id) ? { ...fields, name: "" } : fields,
    );
    return new Set(markersIn(whole));
  }
}
