// The server's data is put back with no announcement, and the owner's phones heal it.
import { assetKind } from "@restoration/core/assets/asset";
import { edit, remove, restore } from "@restoration/core/records/ops";
import { isPurged } from "@restoration/core/records/record";
import { MS_KEPT } from "@restoration/core/sync/deletion";
import { assetOps, listFor } from "@restoration/core/testing/builders";
import { everyKind, opOf } from "@restoration/core/testing/projects";
import { describe, expect, test } from "vitest";
import { purgeExpired } from "../../../server/sync/purge";
import { Client } from "../../../server/testing/client";
import { takeSnapshot } from "../../../server/testing/rollbacks";
import { useTestServer } from "../../../server/testing/testServer";
import { ApiFailure } from "../../services/api/client";
import { addPaper, storedIds } from "../../testing/attachments";
import { copyOfFormat, ownerAt, phoneIn } from "../../testing/formats/open";
import { Phone, summariesIn } from "../../testing/phone";
import { readRecentlyDeleted } from "../queries/deleted";

const server = useTestServer();
const noteOn = (asset, note) => opOf("entry", asset, { type: "note", date: "2020", note });
const notesIn = (entries) => entries.map(({ fields }) => fields.note).sort();
const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]));
const unreachable = () => Promise.reject(new ApiFailure("unreachable", 0));

async function editAsset(phone, { id }, patch) {
  const { asset } = await phone.details(id);
  await phone.do(() => edit(assetKind, asset, patch));
}

async function syncInTurn(...phones) {
  for (const phone of phones) await phone.sync();
}

async function twoPhones() {
  const client = await Client.verified(server, "professional");
  const [a, b] = [await Phone.of(client), await Phone.of(client)];
  const [asset] = await a.do(() => assetOps({ history: "Found in a barn." }));
  await syncInTurn(a, b);
  return { client, a, b, asset };
}

test("every kind of record comes back exactly as it was, and only once is anything resent", async () => {
  const client = await Client.verified(server, "professional");
  const rollBack = await takeSnapshot(server);
  const phone = await Phone.of(client);
  const records = everyKind(client.id);
  await phone.do(() => Object.values(records));
  await editAsset(phone, records.asset, { coverPhotoId: records.assetPhoto.id, history: "Edited" });
  await phone.sync();
  const before = byId(await client.pullAll());

  await rollBack();
  await phone.sync();
  expect([byId(await client.pullAll()), byId(await phone.shown()), phone.outbox]).toEqual([
    before,
    before,
    [],
  ]);
  await client.seed([[noteOn(records.asset, "Later")]]);
  await phone.sync({ ...phone.api, resendRecords: unreachable });
});

test("it is noticed after another phone has written past this one's cursor", async () => {
  const { client, a, b, asset } = await twoPhones();
  const rollBack = await takeSnapshot(server);
  await a.do(() => noteOn(asset, "a"));
  await a.sync();
  await rollBack();
  for (const note of ["b", "c", "d"]) await b.do(() => noteOn(asset, note));
  await syncInTurn(b, a, b);
  for (const entries of [await a.shown("entry"), await b.shown("entry"), await client.live("entry")])
    expect(notesIn(entries)).toEqual(["a", "b", "c", "d"]);
});

test("it is noticed by a push, and covers a push that was accepted and never pulled", async () => {
  const { client, a, asset } = await twoPhones();
  const rollBack = await takeSnapshot(server);
  await a.do(() => noteOn(asset, "accepted"));
  await expect(a.sync({ ...a.api, pull: unreachable })).rejects.toThrow("unreachable");
  await rollBack();
  await a.do(() => noteOn(asset, "waiting"));
  await a.sync();
  expect(notesIn(await client.live("entry"))).toEqual(["accepted", "waiting"]);
});

test("going back to the copy that a rollback replaced is noticed too", async () => {
  const { client, a, asset } = await twoPhones();
  const rollBack = await takeSnapshot(server);
  await client.seed([[noteOn(asset, "a")], [noteOn(asset, "b")]]);
  const rollForward = await takeSnapshot(server);
  await rollBack();
  await a.do(() => noteOn(asset, "c"));
  await a.sync();
  await rollForward();
  await a.sync();
  expect([notesIn(await client.live("entry")), notesIn(await a.shown("entry"))]).toEqual(
    Array(2).fill(["a", "b", "c"]),
  );
});

test("healing goes on after kills, lost replies and a second rollback, with everything on screen", async () => {
  const client = await Client.verified(server, "professional");
  const rollBack = await takeSnapshot(server);
  await client.seed(Array.from({ length: 150 }, () => assetOps({}, { templates: listFor("boat") })));
  const phone = await Phone.of(client);
  await phone.sync();
  const onScreen = async () =>
    JSON.stringify([(await phone.shown()).length, (await summariesIn(phone.sql)).cards]);
  const before = await onScreen();

  await rollBack();
  let requests = 0;
  const losingEveryThird = (name) => async (request) => {
    const reply = await phone.api[name](request);
    return ++requests % 3 ? reply : unreachable();
  };
  const api = { resendRecords: losingEveryThird("resendRecords"), pull: losingEveryThird("pull") };
  let kills = 0;
  while (await phone.sync(api).catch(({ code }) => code === "unreachable")) {
    await phone.restart();
    expect([await onScreen(), phone.outbox]).toEqual([before, []]);
    if (++kills === 1) await rollBack();
  }
  expect(kills).toBeGreaterThan(2);
  expect(byId(await client.pullAll())).toEqual(byId(await phone.shown()));
  expect(await onScreen()).toEqual(before);
});

test("a lapsed subscriber keeps all ten assets, and still cannot add one", async () => {
  const client = await Client.verified(server);
  const rollBack = await takeSnapshot(server);
  await client.subscribe("professional");
  await client.seed(Array.from({ length: 10 }, () => assetOps()));
  await client.subscribe("professional", true);
  const phone = await Phone.of(client);
  await phone.sync();
  await phone.do(() => assetOps());
  await rollBack();
  await phone.sync();
  expect([(await client.live("asset")).length, (await phone.shown("asset")).length]).toEqual([10, 10]);
  expect(phone.outbox.map(({ refusal }) => refusal.code)).toEqual(["asset_limit"]);
});

test("a text that was written over after the rollback is kept as a lost text", async () => {
  const { client, a, b, asset } = await twoPhones();
  const rollBack = await takeSnapshot(server);
  await editAsset(a, asset, { history: "Raced in 1956." });
  await a.sync();
  await rollBack();
  await editAsset(b, asset, { history: "Never raced." });
  await syncInTurn(b, a);
  expect((await a.details(asset.id)).asset.history).toBe("Never raced.");
  expect((await client.live("lostText")).map(({ fields }) => fields.text)).toEqual(["Raced in 1956."]);
});

test("that lost text outlasts a second rollback, which comes between a push and its pull", async () => {
  const { client, a, b, asset } = await twoPhones();
  const rollBack = await takeSnapshot(server);
  await editAsset(a, asset, { history: "Raced in 1956." });
  await a.sync();
  await rollBack();
  await editAsset(b, asset, { history: "Never raced." });
  await b.sync();
  await editAsset(a, asset, { make: "Ford" });
  await expect(a.sync({ ...a.api, pull: unreachable })).rejects.toThrow("unreachable");
  await rollBack();
  await syncInTurn(a, b);
  expect((await client.live("lostText")).map(({ fields }) => fields.text)).toEqual(["Raced in 1956."]);
});

test("a resent record that the server cannot take is under Not saved", async () => {
  const { client, a, asset } = await twoPhones();
  const rollBack = await takeSnapshot(server);
  await a.do(() => noteOn(asset, "Only here"));
  await editAsset(a, asset, { make: "Ford" });
  await a.sync();
  await rollBack();
  await client.purge(asset);
  await a.sync();
  expect(await a.shown()).toEqual([]);
  expect(a.outbox.map(({ refusal, change }) => [refusal.code, change.ops[0].fields])).toEqual([
    ["deleted", { make: "Ford" }],
    ["deleted", expect.objectContaining({ note: "Only here" })],
  ]);
});

test("a page that a proxy finds too large is sent in halves", async () => {
  const { client, a, asset } = await twoPhones();
  const rollBack = await takeSnapshot(server);
  await a.do(() => ["a", "b", "c", "d"].map((note) => noteOn(asset, note)));
  await a.sync();
  await rollBack();
  const resendRecords = (request) =>
    request.records.length > 2
      ? Promise.reject(new ApiFailure("unreachable", 413))
      : a.api.resendRecords(request);
  await a.sync({ ...a.api, resendRecords });
  expect(await client.live("entry")).toHaveLength(4);
});

describe.each(["the phone that knows", "a stale phone"])("when %s syncs first", (first) => {
  const heal = (knowing, stale) =>
    first === "a stale phone" ? syncInTurn(stale, knowing, stale) : syncInTurn(knowing, stale, knowing);

  test("what was deleted, restored or purged is so again", async () => {
    const { client, a, b, asset } = await twoPhones();
    const [deleted, restored] = await a.do(() => [noteOn(asset, "deleted"), noteOn(asset, "restored")]);
    const [purged] = await a.do(() => assetOps({}, { templates: listFor("other") }));
    await a.do(() => remove(restored));
    await a.sync();
    const rollBack = await takeSnapshot(server);
    const [newAndPurged] = await a.do(() => assetOps({}, { templates: listFor("other") }));
    await editAsset(a, purged, { make: "Ford", history: "Sold" });
    await syncInTurn(a, b);
    await a.do(() => [remove(deleted), restore(restored)]);
    for (const record of [purged, newAndPurged]) await client.purge(record);
    await a.sync();

    await rollBack();
    await heal(a, b);
    const kept = (await client.pullAll()).filter((record) => !isPurged(record));
    expect(kept.map(({ id }) => id).sort()).toEqual([asset.id, deleted.id, restored.id].sort());
    for (const phone of [a, b]) {
      expect([notesIn(await phone.shown("entry")), phone.outbox]).toEqual([["restored"], []]);
      expect(await readRecentlyDeleted(phone.sql, client.id)).toMatchObject([{ record: { id: deleted.id } }]);
    }
  });
});

test.each([
  ["an entry", (phone, asset) => phone.do(() => noteOn(asset, "Unseen"))],
  ["an edit", (phone, asset) => editAsset(phone, asset, { make: "Unseen" })],
])("a purge that is repeated leaves %s that it never saw under Recently deleted", async (_, work) => {
  const { client, a, b, asset } = await twoPhones();
  const rollBack = await takeSnapshot(server);
  await work(b, asset);
  await client.purge(asset);
  await a.sync();
  await rollBack();
  await syncInTurn(b, a, b);
  expect(await readRecentlyDeleted(b.sql, client.id)).toMatchObject([{ record: { id: asset.id } }]);
  expect(b.db.state.getState().syncState.deletions[asset.id].isUnread).toBe(true);
  expect(JSON.stringify(await client.pullAll())).toContain("Unseen");
});

test("a purge is not repeated on what was restored after the rollback", async () => {
  const { client, a, b, asset } = await twoPhones();
  await client.seed([[noteOn(asset, "Wanted after all")], [remove(asset)]]);
  await b.sync();
  const rollBack = await takeSnapshot(server);
  await client.purge(asset);
  await a.sync();
  await rollBack();
  await b.do(() => restore(asset));
  await syncInTurn(b, a);
  expect((await a.details(asset.id)).entries).toMatchObject([{ note: "Wanted after all" }]);
});

test("what was restored comes back, though the rolled-back server purged it when its days ran out", async () => {
  const { client, a, b, asset } = await twoPhones();
  const [kept, unwanted] = await a.do(() => [noteOn(asset, "Kept"), noteOn(asset, "Unwanted")]);
  const paper = await addPaper(a, asset);
  await a.syncWithFiles();
  await client.purge(unwanted);
  await client.seed([[remove(asset)]]);
  const rollBack = await takeSnapshot(server);
  await client.seed([[restore(asset)]]);
  await a.sync();

  await rollBack();
  await purgeExpired({ ...server.services, now: () => server.now() + MS_KEPT });
  await b.sync();
  expect(await b.shown()).toEqual([]);
  for (const phone of [a, b]) await phone.syncWithFiles();
  expect((await b.details(asset.id)).entries).toMatchObject([{ id: kept.id }]);
  expect([await storedIds(client), a.outbox, b.outbox]).toEqual([[paper.id], [], []]);
});

test("a phone from 0.2.0, which knows no revision, gives the server what it lacks", async () => {
  const folder = copyOfFormat("2");
  const client = await ownerAt(`${folder}/server`);
  const facts = await client.live("fact");
  await client.server.services.db.deleteFrom("records").where("kind", "=", "fact").execute();
  await (await phoneIn(folder, client)).sync();
  expect(facts).not.toEqual([]);
  expect(byId(await client.live("fact"))).toEqual(byId(facts));
});
