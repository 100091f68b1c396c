import { assetKind } from "@restoration/core/assets/asset";
import { edit, remove, restore } from "@restoration/core/records/ops";
import { withoutOrphans } from "@restoration/core/records/orphans";
import { assetOps, listFor } from "@restoration/core/testing/builders";
import { everyKind, opOf } from "@restoration/core/testing/projects";
import { existsSync } from "node:fs";
import { termsOf } from "@restoration/core/testing/search";
import { describe, expect, test } from "vitest";
import { purgeExpired } from "../../server/sync/purge";
import { Client } from "../../server/testing/client";
import { PDF } from "../../server/testing/sampleFiles";
import { useTestServer } from "../../server/testing/testServer";
import { Phone } from "../testing/phone";
import { commit } from "./commit";
import { markDeletionsRead, restoreRecord } from "./deletions";
import { readActiveCount, readCollection } from "./queries/collection";
import { readContents, readRecentlyDeleted } from "./queries/deleted";
import { readRemindables } from "./reminders/queries";
import { readProjectCards } from "./queries/projects";

const server = useTestServer();
const DAY = 86_400_000;

const listed = async ({ sql, client }) =>
  (await readRecentlyDeleted(sql, client.id)).map(({ record }) => record.id);
const inSight = async (phone) =>
  withoutOrphans(await phone.shown()).map(({ id, fields }) => ({ id, fields }));
const unread = ({ db }) =>
  Object.values(db.state.getState().syncState.deletions).filter(({ isUnread }) => isUnread).length;
const purge = ({ api, db }, { id }, scope = "account") =>
  api.purge({ scope, id, cursor: db.state.getState().syncState.cursors[scope] });

async function addPaper(phone, parent, place = "title") {
  const paper = opOf("attachment", parent, {
    place,
    mediaType: "application/pdf",
    authorId: phone.client.id,
  });
  await phone.attach([{ id: paper.id, bytes: PDF }], [paper]);
  return paper;
}

async function twoPhones(plan = "professional") {
  const owner = await Client.verified(server, plan);
  const made = everyKind(owner.id);
  await owner.seed([Object.values(made)]);
  const [phone, tablet] = [await Phone.of(owner), await Phone.of(owner)];
  for (const each of [phone, tablet]) await each.sync();
  return { owner, made, phone, tablet };
}

test("each kind is listed on the other phone when it is deleted, and comes back whole from there", async () => {
  const { made, phone, tablet } = await twoPhones();
  const before = await inSight(phone);
  const { preferences, lostText, ...deletable } = made;
  for (const record of Object.values(deletable)) {
    await phone.do(() => remove(record));
    for (const each of [phone, tablet]) await each.sync();
    expect(await listed(tablet)).toEqual([record.id]);
    await restoreRecord(tablet.db, record);
    expect(await inSight(tablet)).toEqual(before);
    for (const each of [tablet, phone]) await each.sync();
  }
  expect([await inSight(phone), await listed(phone), unread(tablet)]).toEqual([before, [], 0]);
});

test("a deleted asset counts for no limit, reminder, search or list, and Undo needs no signal", async () => {
  const { made, phone } = await twoPhones();
  const filter = { terms: termsOf("SECRET"), show: "all", sort: "name", currency: "USD" };
  const counts = async ({ sql }) => [
    await readActiveCount(sql),
    (await readRemindables(sql)).length,
    (await readCollection(sql, filter, "2027-01-06", 9)).length,
    (await readProjectCards(sql, null)).length,
  ];
  const { undo } = await commit(phone.db, [[remove(made.asset)]]);
  expect(await counts(phone)).toEqual([0, 0, 0, 0]);
  await undo();
  expect(await counts(phone)).toEqual([1, 2, 1, 2]);
});

test("a photo's links and an invoice's papers are known to go with them, and a part brings back its vendor", async () => {
  const { made, phone } = await twoPhones();
  const contentsOf = async (record) => (await readContents(phone.sql, record)).map(({ kind }) => kind).sort();
  expect([await contentsOf(made.assetPhoto), await contentsOf(made.invoice)]).toEqual([
    ["photoLink"],
    ["attachment", "invoiceLine"],
  ]);
  await phone.do(() => [made.part, made.invoice, made.vendor].map(remove));
  await restoreRecord(phone.db, made.part);
  expect(await listed(phone)).toEqual([made.invoice.id]);
});

test.each(["tablet", "phone"])(
  "work on an asset that a stale tablet deleted waits with it, when the %s syncs first",
  async (first) => {
    const { owner, made, phone, tablet } = await twoPhones();
    await tablet.do(() => remove(made.asset));
    const papers = [];
    for (let count = 0; count < 30; count++) {
      await phone.do(({ today }) =>
        opOf("entry", made.asset, { type: "note", date: today, note: `note ${count}` }),
      );
      papers.push(await addPaper(phone, made.asset));
    }
    if (first === "tablet") await tablet.sync();
    await phone.syncWithFiles();
    for (const each of [tablet, phone]) await each.sync();
    await phone.attachmentFiles.sweep();

    expect([await listed(phone), phone.outbox, unread(phone), unread(tablet)]).toEqual([
      [made.asset.id],
      [],
      1,
      0,
    ]);
    expect(await phone.files.listIds()).toHaveLength(30);
    await markDeletionsRead(phone.db);
    await phone.sync();
    expect(unread(phone)).toBe(0);

    await restoreRecord(tablet.db, made.asset);
    await tablet.sync();
    expect(await owner.live("entry")).toHaveLength(31);
    for (const { id } of papers)
      expect(Buffer.from(await tablet.attachmentFiles.read({ id, storageKey: id }, "full"))).toEqual(PDF);
  },
);

test("an edit to what another phone has deleted is kept with it, and holds nothing else up", async () => {
  const { made, phone, tablet } = await twoPhones();
  await tablet.do(() => remove(made.entry));
  await tablet.sync();
  const { asset } = await phone.details(made.asset.id);
  await phone.do(() => [
    ...edit(assetKind, asset, { make: "MG" }),
    { ...made.entry, op: "edit", fields: { by: "Auction" } },
  ]);
  await phone.sync();
  await restoreRecord(phone.db, made.entry);
  expect(await phone.details(asset.id)).toMatchObject({
    asset: { make: "MG" },
    entries: [{ by: "Auction" }],
  });
});

test.each([true, false])(
  "an asset restored with no room comes back archived (the phone knew: %s)",
  async (knew) => {
    const { made, phone, tablet } = await twoPhones(null);
    await phone.do(() => remove(made.asset));
    await phone.sync();
    await tablet.do(() => assetOps({ name: "Its successor" }, { templates: listFor("other") }));
    await tablet.sync();
    if (knew) await phone.sync();
    expect(await restoreRecord(phone.db, made.asset)).toEqual({ isArchived: knew });
    await phone.sync();
    expect([(await phone.details(made.asset.id)).asset.archived, phone.outbox]).toEqual([true, []]);
  },
);

describe("purging", () => {
  test("comes 30 days after the server hears of the deletion, and takes the files", async () => {
    const { owner, made, phone } = await twoPhones();
    const paper = await addPaper(phone, made.asset);
    await phone.do(() => remove(made.asset));
    server.pass(10 * DAY);
    await phone.syncWithFiles();
    const isKept = async () => {
      await purgeExpired(server.services);
      await phone.sync();
      await phone.attachmentFiles.sweep();
      return [
        JSON.stringify(await owner.pullAll()).includes("SECRET barn"),
        existsSync(server.services.files.pathOf(owner.id, paper.id, "full")),
        await phone.files.has(paper.id, "full"),
      ];
    };
    server.pass(30 * DAY - 60_000);
    expect(await isKept()).toEqual([true, true, true]);
    server.pass(60_000);
    expect([await isKept(), await listed(phone)]).toEqual([[false, false, false], []]);
  });

  test("is refused for what is live, and for what holds work that the user has not seen", async () => {
    const { made, phone, tablet } = await twoPhones();
    await expect(purge(tablet, made.asset)).rejects.toMatchObject({ code: "changed_meanwhile" });
    await tablet.do(() => remove(made.asset));
    await tablet.sync();
    await addPaper(phone, made.asset);
    await phone.sync();
    await expect(purge(tablet, made.asset)).rejects.toMatchObject({ code: "changed_meanwhile" });
    await expect(purge((await twoPhones()).phone, made.asset)).rejects.toMatchObject({ code: "not_found" });
    await tablet.sync();
    await purge(tablet, made.asset);
    await phone.sync();
    expect([await listed(phone), await phone.shown("attachment")]).toEqual([[], []]);
  });
});

describe("a contributor", () => {
  async function sharing() {
    const owners = await twoPhones();
    const guest = await Phone.of(await Client.verified(server));
    await owners.owner.invite(owners.made.project.id, guest.client);
    await guest.sync();
    return { ...owners, guest, scope: owners.made.project.id };
  }

  test("sees and restores only their own", async () => {
    const { made, phone, guest, scope } = await sharing();
    const own = await addPaper(guest, made.project, "album");
    await guest.do(() => remove(own));
    await phone.do(() => [made.note, made.task, made.invoice].map(remove));
    for (const each of [phone, guest, phone]) await each.sync();

    expect([await listed(guest), (await listed(phone)).length]).toEqual([[own.id], 4]);
    expect(JSON.stringify(await guest.client.pullAll())).not.toMatch(/Head is|Lift the head|"amount"/);
    expect(await guest.client.try([restore(made.task)], scope)).toBe("forbidden");
    await expect(purge(guest, made.task, scope)).rejects.toMatchObject({ code: "not_found" });
    expect(await guest.client.try([restore(own)], scope)).toBe("accepted");
  });

  test.each(["project", "asset"])(
    "loses sight of a deleted %s, but none of their work on it",
    async (deleted) => {
      const { owner, made, phone, guest } = await sharing();
      const owners = await addPaper(phone, made.project, "album");
      await phone.do(() => remove(made[deleted]));
      await phone.syncWithFiles();
      const own = await addPaper(guest, made.project, "album");
      await guest.syncWithFiles();
      expect([await readProjectCards(guest.sql, null), guest.outbox, unread(guest)]).toEqual([[], [], 1]);
      expect((await guest.client.request(`/files/${owners.id}`)).status).toBe(404);

      await restoreRecord(phone.db, made[deleted]);
      for (const each of [phone, guest]) await each.sync();
      expect((await guest.project(made.project.id)).invoices).toMatchObject([{ lines: [{ amount: 2150 }] }]);
      expect((await owner.request(`/files/${own.id}`)).status).toBe(200);
    },
  );
});
