// What a user does on one phone, with whatever its screens show. Each action tells the log what it made or let go.
import { markDone } from "@restoration/core/maintenance/activityChanges";
import { jobsOf } from "@restoration/core/maintenance/job";
import { byCreation, itemOf } from "@restoration/core/records/kind";
import { kindNamed } from "@restoration/core/records/kinds";
import { edit, IN_ACCOUNT, remove } from "@restoration/core/records/ops";
import { addBack } from "@restoration/core/sync/lostTextWrites";
import { assetOps, listFor } from "@restoration/core/testing/builders";
import { opOf, projectOps } from "@restoration/core/testing/projects";
import { jpeg, PDF } from "../../../server/testing/sampleFiles";
import { restoreRecord } from "../../data/deletions";
import { discardRefused, retryRefused } from "../../data/database/changes";
import { readRecords } from "../../data/database/records";
import { ignoring } from "./flakyPhone";
import { liveItemsOn, lostWordsOn, openFile, recentlyDeletedOn, refusedOn } from "./screens";
import { markersIn } from "./workLog";
import { recordsOn } from "./world";

const LONG_TEXTS = { asset: "history", entry: "note", note: "body", attachment: "caption" };
const SHORT_FIELDS = { asset: ["make", "model"], task: ["title"] };
const DELETABLE = ["asset", "entry", "attachment", "project", "task", "note", "part"];

const photoBytes = (marker) =>
  jpeg(16, 16)
    .withExif({ IFD0: { ImageDescription: marker } })
    .toBuffer();
const paperBytes = (marker) => Buffer.concat([PDF, Buffer.from(marker), PDF]);

/** The record with this id, and all that it holds. */
const withContents = (records, id) =>
  records.flatMap((record) => {
    if (record.id === id) return [record];
    const { assetId, projectId, fields } = record;
    const isHeld = [assetId, projectId, fields.holderId, fields.recordId].includes(id);
    return isHeld ? withContents(records, record.id) : [];
  });

export class UserActions {
  private readonly log;
  private readonly random;

  constructor(
    private readonly world,
    private readonly phone,
  ) {
    this.log = world.log;
    this.random = world.random;
  }

  /** Mostly the oldest item of a kind, so that phones meet there. A contributor seldom tries another's. */
  private async withItem(kinds, act) {
    const { phone, random } = this;
    const takesAny = phone.client === this.world.owner || random.chance(0.1);
    const items = (await liveItemsOn(phone))
      .filter(({ authorId }) => takesAny || !authorId || authorId === phone.client.id)
      .sort(byCreation);
    const byKind = kinds.map((kind) => items.filter(({ record }) => record.kind === kind));
    const ofOneKind = random.pick(byKind.filter((each) => each.length));
    if (ofOneKind) await act(random.chance(0.6) ? ofOneKind[0] : random.pick(ofOneKind));
  }

  private save(item, patch) {
    return this.phone.do(() => edit(kindNamed(item.record.kind), item, patch));
  }

  private newText(paragraphs) {
    return Array.from({ length: paragraphs }, () => this.log.paragraph(this.phone)).join("\n\n");
  }

  addAsset() {
    const fields = { name: this.log.value(this.phone), history: this.newText(this.random.below(4)) };
    return this.phone.do(() => assetOps(fields, { templates: listFor("other") }));
  }

  addProject() {
    return this.withItem(["asset"], ({ id }) =>
      this.phone.do(() => projectOps(id, { name: this.log.value(this.phone) }, ["Engine"])),
    );
  }

  addEntry() {
    return this.withItem(["asset"], ({ record }) =>
      this.phone.do(() => opOf("entry", record, { type: "note", date: "2020", note: this.newText(2) })),
    );
  }

  addNote() {
    return this.withItem(["project"], ({ record }) =>
      this.phone.do(({ userId }) =>
        opOf("note", record, { authorId: userId, date: "2020-01-02", body: this.newText(3) }),
      ),
    );
  }

  addTask() {
    return this.withItem(["project"], ({ record }) => {
      const task = opOf("task", record, {});
      task.fields.title = this.log.value(this.phone, `${task.id}.title`);
      return this.phone.do(() => task);
    });
  }

  /** With a vendor that exists, or one made in the same form. */
  addPart() {
    return this.withItem(["project"], async ({ id, record }) => {
      const [component] = (await this.phone.project(id)).components;
      if (!component) return;
      const known = this.random.pick([...this.phone.db.state.getState().account.vendors, null]);
      const vendor = known ?? opOf("vendor", IN_ACCOUNT, { name: this.log.value(this.phone) });
      const part = opOf("part", record, {
        name: this.log.value(this.phone),
        vendorId: vendor.id,
        componentId: component.id,
      });
      await this.phone.do(() => (known ? [part] : [vendor, part]));
    });
  }

  /** An entry's paper, or a photo, which may become its asset's cover. */
  addFile() {
    return this.withItem(["asset", "entry", "project"], async (item) => {
      const { id, record } = item;
      const isPaper = record.kind === "entry";
      const { marker, bytes } = await this.log.file(this.phone, isPaper ? paperBytes : photoBytes);
      const fields = isPaper
        ? { place: "entry", holderId: id, mediaType: "application/pdf" }
        : { place: "album", mediaType: "image/jpeg" };
      const op = opOf("attachment", record, { ...fields, name: marker, authorId: this.phone.client.id });
      await this.phone.attach([{ id: op.id, bytes }], [op]);
      if (record.kind === "asset" && this.random.chance(0.5)) await this.save(item, { coverPhotoId: op.id });
    });
  }

  viewFile() {
    return this.withItem(["attachment"], (file) => openFile(this.phone, file));
  }

  markJobDone() {
    return this.withItem(["asset"], async ({ id }) => {
      const job = this.random.pick(jobsOf(await this.phone.details(id)));
      if (job) await this.phone.do((context) => markDone(context, job));
    });
  }

  toggleArchived() {
    return this.withItem(["asset"], (asset) => this.save(asset, { archived: !asset.archived }));
  }

  editShortField() {
    return this.withItem(Object.keys(SHORT_FIELDS), (item) => {
      const field = this.random.pick(SHORT_FIELDS[item.record.kind]);
      return this.save(item, { [field]: this.log.value(this.phone, `${item.id}.${field}`) });
    });
  }

  /** Up to three saves in a row. */
  editText() {
    return this.withItem(["asset", ...Object.keys(LONG_TEXTS)], async ({ id, record }) => {
      const field = LONG_TEXTS[record.kind];
      for (let saves = this.random.pick([1, 1, 2, 3]); saves > 0; saves--) {
        const [saved] = await readRecords(this.phone.sql, [id]);
        const item = itemOf(kindNamed(record.kind), saved);
        await this.save(item, { [field]: this.rewritten(item[field]) });
      }
    });
  }

  /** Adds, replaces or removes paragraphs in one or two places. */
  private rewritten(text) {
    const { random, log } = this;
    const paragraphs = markersIn(text);
    for (let places = 1 + random.below(2); places > 0; places--) {
      const added = paragraphs.length > 2 && random.chance(0.25) ? [] : [log.paragraph(this.phone)];
      log.release(paragraphs.splice(random.below(paragraphs.length + 1), random.below(2), ...added));
    }
    return paragraphs.join("\n\n");
  }

  delete() {
    return this.withItem(DELETABLE, ({ record }) => this.phone.do(() => remove(record)));
  }

  async restore() {
    const deleted = this.random.pick(await recentlyDeletedOn(this.phone));
    if (deleted) await restoreRecord(this.phone.db, deleted.record);
  }

  /** The user lets go only what this phone has. Another phone may sync while the question is on screen. */
  async deleteNow() {
    const { phone, random } = this;
    await phone.sync();
    const { record, scope } = random.pick(await recentlyDeletedOn(phone)) ?? {};
    if (!record) return;
    const request = { scope, id: record.id, cursor: phone.syncState.cursors[scope] ?? 0 };
    const agreedTo = markersIn(withContents(await recordsOn(phone), record.id));
    await random.pick(this.world.phones).sync();
    await phone.api
      .purge(request)
      .then(() => this.log.release(agreedTo), ignoring("changed_meanwhile", "not_found"));
  }

  async retryRefused() {
    const group = this.random.pick((await refusedOn(this.phone)).filter(({ canRetry }) => canRetry));
    if (group) await retryRefused(this.phone.db, ({ change }) => group.changeIds.includes(change.id));
  }

  async discardRefused() {
    const group = this.random.pick(await refusedOn(this.phone));
    if (!group) return;
    this.log.release(markersIn(group.ops.map(({ fields }) => fields)));
    await discardRefused(this.phone.db, ({ change }) => group.changeIds.includes(change.id));
  }

  async addBackLostWords() {
    const { target, field, text, sources } = this.random.pick(await lostWordsOn(this.phone)) ?? {};
    if (target) await this.phone.do(() => [...addBack(target, field, text), ...sources.map(remove)]);
  }

  async discardLostWords() {
    const { text, sources } = this.random.pick(await lostWordsOn(this.phone)) ?? {};
    if (!text) return;
    this.log.release(markersIn(text));
    await this.phone.do(() => sources.map(remove));
  }
}
