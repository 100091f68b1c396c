// A plain HTTP client for one account, with no phone behind it.
import { remove } from "@restoration/core/records/ops";
import { withoutOrphans } from "@restoration/core/records/orphans";
import { syncMediaType } from "@restoration/core/sync/contract";
import { nextStamp } from "@restoration/core/sync/stamp";
import { randomUUID } from "node:crypto";

export const PASSWORD = "correct horse";
export const newEmail = () => `${randomUUID().slice(0, 8)}@example.com`;

export class Client {
  token = "";
  id = "";
  private stamp = "";
  private readonly device = randomUUID().slice(0, 8);

  constructor(
    public server,
    readonly email = newEmail(),
  ) {}

  request(path, init = {}) {
    const headers = { ...init.headers, ...(this.token && { authorization: `Bearer ${this.token}` }) };
    return fetch(`${this.server.url}/api${path}`, { ...init, headers });
  }

  async call(path, body?) {
    const post = {
      method: "POST",
      headers: { "content-type": path.startsWith("/sync/") ? syncMediaType() : "application/json" },
      body: JSON.stringify(body),
    };
    const response = await this.request(path, body === undefined ? {} : post);
    return { status: response.status, ...(await response.json()) };
  }

  async signUp() {
    const seen = this.server.mailsTo(this.email).length;
    this.token = (await this.call("/auth/sign-up", { email: this.email, password: PASSWORD })).token;
    return this.server.codeFor(this.email, seen);
  }

  async signIn() {
    this.token = (await this.call("/auth/sign-in", { email: this.email, password: PASSWORD })).token;
  }

  static async verified(server, plan?, email?) {
    const client = new Client(server, email);
    await client.call("/auth/verify", { code: await client.signUp() });
    client.id = (await client.call("/me")).id;
    if (plan) await client.subscribe(plan);
    return client;
  }

  subscribe(plan, expired = false) {
    return this.call("/subscription", { store: "simulated", plan, period: "month", expired });
  }

  invite(projectId, { email }) {
    return this.call(`/projects/${projectId}/invite`, { email });
  }

  async dismiss(projectId, { email }) {
    const members = await this.live("member");
    const { id } = members.find((member) => member.projectId === projectId && member.fields.email === email);
    return this.call(`/members/${id}/remove`, {});
  }

  changeOf(ops) {
    this.stamp = nextStamp(this.stamp, this.server.now?.() ?? Date.now(), this.device);
    return { id: randomUUID(), stamp: this.stamp, ops };
  }

  push(changes, scope = "account") {
    return this.call("/sync/push", { scope, changes });
  }

  /** Pushes one change, and answers "accepted" or the refusal's code. */
  async try(ops, scope?) {
    const reply = await this.push([this.changeOf(ops)], scope);
    return reply.outcomes[0].refusal?.code ?? "accepted";
  }

  /** Deletes a record, and then deletes it for good. */
  async purge(record) {
    await this.try([remove(record)]);
    return this.call("/sync/purge", { scope: "account", id: record.id, cursor: Number.MAX_SAFE_INTEGER });
  }

  /** Pushes many changes, all of which must be accepted. */
  async seed(lists, scope?) {
    for (let at = 0; at < lists.length; at += 100) {
      const reply = await this.push(
        lists.slice(at, at + 100).map((ops) => this.changeOf(ops)),
        scope,
      );
      const refused = reply.outcomes?.find(({ refusal }) => refusal);
      if (refused || !reply.outcomes) throw new Error(JSON.stringify(refused ?? reply));
    }
  }

  /** Every record that the account can see, tombstones too. */
  async pullAll() {
    const records = new Map();
    const cursors = {};
    for (let more = true; more;) {
      const reply = await this.call("/sync/pull", { cursors });
      for (const scope of reply.scopes) {
        cursors[scope.id] = scope.cursor;
        for (const record of scope.records) records.set(record.id, record);
      }
      more = reply.more;
    }
    return [...records.values()];
  }

  async live(kind) {
    const undeleted = (await this.pullAll()).filter((record) => !record.deleted);
    return withoutOrphans(undeleted).filter((record) => record.kind === kind);
  }

  async upload(id, bytes) {
    const body = new FormData();
    body.append("file", new Blob([bytes]), "file");
    const response = await this.request(`/files/${id}`, { method: "POST", body });
    return { status: response.status, ...(await response.json()) };
  }
}
