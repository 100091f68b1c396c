import { setPreferences } from "@restoration/core/accounts/preferences";
import { addEntry } from "@restoration/core/logbook/entryChanges";
import { remove } from "@restoration/core/records/ops";
import { nextStamp, timeOf } from "@restoration/core/sync/stamp";
import { assetOps, contextOn, listFor, newId } from "@restoration/core/testing/builders";
import { describe, expect, test } from "vitest";
import { Client } from "../testing/client";
import { useTestServer } from "../testing/testServer";

const server = useTestServer();
const editOf = (target, fields, more?) => ({ ...remove(target), op: "edit", fields, ...more });
const noteOn = (assetId, fields?) =>
  addEntry(contextOn(), assetId, { type: "note", date: "2020", note: "Hello", ...fields });
const stamped = (ops, at, device) => ({ id: newId(), stamp: nextStamp("", at, device), ops });

async function withAsset(plan?, fields?) {
  const client = await Client.verified(server, plan);
  const ops = assetOps(fields, { templates: listFor("other") });
  const created = stamped(ops, server.now() - 60_000, "first");
  await client.push([created]);
  return { client, asset: ops[0], activity: ops[1], created };
}

describe("another account", () => {
  test("can neither read nor write a record, even by naming its id", async () => {
    const { client, asset, activity } = await withAsset();
    const before = await client.pullAll();
    const { client: stranger, asset: own } = await withAsset("professional");
    const attempts = [
      [asset],
      [editOf(asset, { name: "Mine now" })],
      [remove(asset)],
      [{ ...remove(activity), assetId: own.id }],
      [noteOn(asset.id)],
      [noteOn(own.id, { activityIds: [activity.id] })],
      [editOf(own, { coverPhotoId: activity.id })],
      setPreferences(client.id, { reminderHour: 3 }),
    ];
    const reply = await stranger.push(attempts.map((ops) => stranger.changeOf(ops)));
    expect(reply.outcomes.map(({ refusal }) => refusal.code)).toEqual([
      ...Array(7).fill("not_found"),
      "forbidden",
    ]);
    expect(reply.records.map(({ id }) => id)).toEqual([own.id]);
    expect(await stranger.try([noteOn(asset.id)], asset.id)).toBe("forbidden");

    const pulled = await stranger.call("/sync/pull", {
      cursors: { [client.id]: 0, [asset.id]: 0 },
    });
    expect(JSON.stringify(pulled.scopes.map(({ records }) => records))).not.toContain(asset.id);
    expect(await client.pullAll()).toEqual(before);
  });

  test("cannot delete it by planting a tombstone under its id first", async () => {
    const stranger = await Client.verified(server);
    const owner = await Client.verified(server);
    await stranger.try([
      remove({ id: `${owner.id}:preferences`, kind: "preferences", assetId: null, projectId: null }),
    ]);
    expect(await owner.try(setPreferences(owner.id, { reminderHour: 7 }))).toBe("accepted");
  });
});

describe("the asset limit", () => {
  test("15 racing creates on a free plan give 1 asset", async () => {
    const client = await Client.verified(server);
    const outcomes = await Promise.all(
      Array.from({ length: 15 }, () => client.try(assetOps({}, { templates: listFor("car") }))),
    );
    expect(outcomes.sort()).toEqual(["accepted", ...Array(14).fill("asset_limit")]);
    expect(await client.pullAll()).toHaveLength(11);
  });

  test("refuses only what raises the count of active assets", async () => {
    const { client, asset } = await withAsset("professional");
    const [second] = assetOps();
    await client.try([second]);
    await client.subscribe("professional", true);
    expect(await client.try([editOf(asset, { archived: true })])).toBe("accepted");
    server.pass(3_600_000);
    const steps = [
      [editOf(asset, { make: "Ford" })],
      [editOf(asset, { archived: false })],
      assetOps({ archived: true }),
      [remove(second)],
      assetOps(),
    ];
    const { outcomes } = await client.push(steps.map((ops) => client.changeOf(ops)));
    expect(outcomes.map(({ refusal }) => refusal?.code)).toEqual([
      undefined,
      "asset_limit",
      undefined,
      undefined,
      undefined,
    ]);
  });
});

describe("a change", () => {
  test("is refused whole with its field and cause, and does not hold up the next", async () => {
    const { client, asset } = await withAsset();
    const bad = client.changeOf([noteOn(asset.id), editOf(asset, { year: 1700 })]);
    const { outcomes } = await client.push([
      bad,
      { id: newId(), ops: "nonsense" },
      client.changeOf([editOf(asset, { make: "Nul\u0000\ud800" })]),
    ]);
    expect(outcomes.map(({ refusal }) => refusal?.message)).toEqual([
      "year must be at least 1850.",
      expect.stringContaining("not in the form"),
      undefined,
    ]);
    expect(await client.live("entry")).toEqual([]);
    expect((await client.live("asset"))[0].fields.make).toBe("Nul\u0000\ud800");
  });

  test("has no second effect when it is sent again", async () => {
    const { client, asset } = await withAsset();
    const future = stamped([editOf(asset, { make: "First" })], server.now() + 1e9, "fast");
    await client.push([future]);
    server.pass(1000);
    await client.try([editOf(asset, { make: "Second" })]);
    const again = await client.push([future]);
    expect([again.outcomes[0].refusal, again.records[0].fields.make]).toEqual([null, "Second"]);
  });

  test("merges field by field, the newer winning in whatever order they come", async () => {
    const { client, asset } = await withAsset();
    const now = server.now();
    await client.push([
      stamped([editOf(asset, { make: "Newer" })], now - 1000, "a"),
      stamped([editOf(asset, { make: "Older", model: "Kept" })], now - 2000, "b"),
    ]);
    expect((await client.live("asset"))[0].fields).toMatchObject({ make: "Newer", model: "Kept" });
  });

  test("from the future counts as made now", async () => {
    const { client, asset } = await withAsset();
    const { records } = await client.push([
      stamped([editOf(asset, { make: "Early" })], server.now() + 1e9, "fast"),
    ]);
    expect(timeOf(records[0].stamps.make)).toBeLessThanOrEqual(server.now());
  });

  test("cannot move a record, change its kind or write a server's field", async () => {
    const { client, asset, activity } = await withAsset("professional");
    const [other] = assetOps();
    await client.try([other]);
    expect(await client.try([{ ...editOf(activity, { title: "Moved" }), assetId: other.id }])).toBe(
      "forbidden",
    );
    expect(await client.try([{ ...editOf(activity, { title: "Entry" }), kind: "entry" }])).toBe("forbidden");
    expect(await client.try([noteOn(other.id, { activityIds: [activity.id] })])).toBe("not_found");
    expect(await client.try([noteOn(activity.id)])).toBe("not_found");
    const fields = { place: "title", mediaType: "image/jpeg", authorId: client.id, storageKey: newId() };
    expect(await client.try([{ ...noteOn(asset.id), kind: "attachment", fields }])).toBe("forbidden");
  });
});

test("a purge cascades, leaves no content, and wins over a later edit", async () => {
  const { client, asset } = await withAsset(undefined, { vin: "7R02C154321" });
  await client.purge(asset);
  expect([await client.try([editOf(asset, { make: "Late" })]), await client.try([noteOn(asset.id)])]).toEqual(
    ["deleted", "deleted"],
  );
  expect((await client.pullAll()).map(({ deleted, fields }) => [deleted, fields])).toEqual(
    Array(4).fill([true, {}]),
  );
});

test.each(["older first", "newer first"])(
  "two edits of one long text keep the loser's words, %s",
  async (order) => {
    const { client, asset } = await withAsset(undefined, { history: "One owner" });
    const editAt = (history, ago, device) =>
      stamped(
        [editOf(asset, { history }, { baseTexts: { history: "One owner" } })],
        server.now() - ago,
        device,
      );
    const edits = [editAt("Older words", 2000, "a"), editAt("Newer words", 1000, "b")];
    await client.push(order === "older first" ? edits : edits.reverse());
    expect((await client.live("asset"))[0].fields.history).toBe("Newer words");
    expect((await client.live("lostText")).map(({ fields }) => fields.text)).toEqual(["Older words"]);
  },
);

test("a pull is paged, and misses nothing", async () => {
  const client = await Client.verified(server, "professional");
  await client.seed(Array.from({ length: 200 }, () => assetOps({}, { templates: listFor("boat") })));
  const first = await client.call("/sync/pull", { cursors: {} });
  const cursors = { account: first.scopes[0].cursor };
  const second = await client.call("/sync/pull", { cursors });
  expect([first, second].map(({ more, scopes }) => [more, scopes[0].records.length])).toEqual([
    [true, 200],
    [true, 2000],
  ]);
  expect(await client.pullAll()).toHaveLength(2400);
});

test("a page of large records ends after a megabyte", async () => {
  const client = await Client.verified(server);
  const text = "é".repeat(100_000);
  await client.seed(
    Array.from({ length: 10 }, () => assetOps({ archived: true, history: text, awards: text })),
  );
  const { more, scopes } = await client.call("/sync/pull", { cursors: { account: 0 } });
  expect([more, scopes[0].records.length]).toEqual([true, 3]);
  expect(await client.pullAll()).toHaveLength(10);
});
