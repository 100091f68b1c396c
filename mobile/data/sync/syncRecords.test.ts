import { assetKind } from "@restoration/core/assets/asset";
import { addEntry } from "@restoration/core/logbook/entryChanges";
import { edit, remove } from "@restoration/core/records/ops";
import { assetOps, listFor, newId } from "@restoration/core/testing/builders";
import { expect, test } from "vitest";
import { Client } from "../../../server/testing/client";
import { useTestServer } from "../../../server/testing/testServer";
import { ApiFailure } from "../../services/api/client";
import { Phone } from "../../testing/phone";
import { readDeletedRecords } from "../queries/deleted";
import { refusedGroups } from "../database/parking";
import { savePullReply } from "./replies";

const server = useTestServer();
const editAsset = async (phone, id, patch) => {
  const { asset } = await phone.details(id);
  await phone.do(() => edit(assetKind, asset, patch));
};
const namesOn = async (phone) => (await phone.shown("asset")).map(({ fields }) => fields.name).sort();

test("a refused asset is parked with its later edits, survives a restart, and returns after an upgrade", async () => {
  const client = await Client.verified(server);
  await client.seed([assetOps({ name: "First" })]);
  const phone = await Phone.of(client);
  const [{ id }] = await phone.do(() => assetOps({ name: "Second" }, { templates: listFor("car") }));
  await editAsset(phone, id, { make: "Ford" });
  await phone.do((context) => addEntry(context, id, { type: "note", date: "2020", note: "Kept" }));
  await phone.sync();
  await phone.restart();
  expect(refusedGroups(phone.outbox).map((items) => items.map(({ refusal }) => refusal.code))).toEqual([
    Array(3).fill("asset_limit"),
  ]);
  expect(await namesOn(phone)).toEqual(["First"]);

  await client.subscribe("rat");
  await phone.sync();
  expect(phone.outbox).toEqual([]);
  expect(await phone.details(id)).toMatchObject({
    asset: { make: "Ford" },
    entries: [{ note: "Kept" }],
    activities: { length: 10 },
  });
});

test("a refused asset that the user has since deleted is kept, and is still deleted after an upgrade", async () => {
  const client = await Client.verified(server);
  await client.seed([assetOps()]);
  const phone = await Phone.of(client);
  const [asset] = await phone.do(() => assetOps());
  await phone.do(() => remove(asset));
  await phone.sync();
  expect(phone.outbox.map(({ refusal }) => refusal.code)).toEqual(["asset_limit", "asset_limit"]);
  await client.subscribe("rat");
  await phone.sync();
  expect([phone.outbox, await readDeletedRecords(phone.sql)]).toMatchObject([
    [],
    [{ record: { id: asset.id } }],
  ]);
});

test("an edit to something purged elsewhere is refused, with its words kept", async () => {
  const client = await Client.verified(server);
  const phone = await Phone.of(client);
  const [asset] = await phone.do(() => assetOps());
  await phone.sync();
  await client.purge(asset);
  await editAsset(phone, asset.id, { history: "Typed in the barn" });
  await phone.sync();
  expect(phone.outbox).toMatchObject([
    { refusal: { code: "deleted" }, change: { ops: [{ fields: { history: "Typed in the barn" } }] } },
  ]);
  expect(await phone.shown()).toEqual([]);
});

test.each([0, 429, 500, 503])("a failure with status %i drops nothing", async (status) => {
  const phone = await Phone.of(await Client.verified(server));
  await phone.do(() => assetOps());
  await expect(phone.sync({ push: () => Promise.reject(new ApiFailure("down", status)) })).rejects.toThrow(
    "down",
  );
  await phone.sync();
  expect(await phone.client.live("asset")).toHaveLength(1);
});

test("what is too large is refused alone, and the rest of its change and of the queue goes on", async () => {
  const phone = await Phone.of(await Client.verified(server, "professional"));
  const text = "日".repeat(100_000);
  const large = Array.from({ length: 10 }, () =>
    assetOps({ history: text, awards: text, archiveNotes: text }),
  );
  await phone.do(() => [...assetOps({ name: "Small" }), ...large.flat()]);
  await phone.do(() => assetOps({ name: "Last" }));
  const { api } = phone;
  const push = (request) =>
    JSON.stringify(request).length > 20_000
      ? Promise.reject(new ApiFailure("unreachable", 413))
      : api.push(request);
  await phone.sync({ ...api, push });
  expect(phone.outbox.map(({ refusal }) => refusal.code)).toEqual(large.map(() => "too_large"));
  expect(await namesOn(phone)).toEqual(["Last", "Small"]);
});

test("a field and a kind from a newer version are left intact", async () => {
  const phone = await Phone.of(await Client.verified(server));
  const [{ id }] = await phone.do(() => assetOps());
  await phone.sync();
  const [asset] = await phone.shown("asset");
  const newer = [
    { ...asset, fields: { ...asset.fields, colour: "green" } },
    { ...asset, id: newId(), kind: "trailer" },
  ];
  const reply = await phone.api.pull(phone.db.state.getState().syncState);
  await savePullReply(phone.db, { ...reply, scopes: [{ ...reply.scopes[0], records: newer }] });
  await editAsset(phone, id, { make: "Ford" });
  expect(phone.outbox[0].change.ops[0].fields).toEqual({ make: "Ford" });
  expect((await phone.shown("asset"))[0].fields).toMatchObject({ colour: "green", make: "Ford" });
  expect(await phone.shown("trailer")).toEqual([newer[1]]);
});

test("a write that fails leaves neither records nor outbox half done", async () => {
  const phone = await Phone.of();
  phone.sql.db.pragma(`max_page_count = ${phone.sql.db.pragma("page_count", { simple: true }) + 20}`);
  await expect(phone.do(() => assetOps({ history: "x".repeat(60_000) }))).rejects.toThrow("full");
  expect([phone.outbox, await phone.shown()]).toEqual([[], []]);
  await phone.do(() => assetOps());
  await phone.restart();
  expect(phone.outbox).toHaveLength(1);
});
