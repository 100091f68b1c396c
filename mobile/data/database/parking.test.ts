import { assetKind } from "@restoration/core/assets/asset";
import { editAsset } from "@restoration/core/assets/assetChanges";
import { saveValuation } from "@restoration/core/assets/valuation";
import { ALBUM_LIMIT } from "@restoration/core/attachments/attachment";
import { insuranceOf } from "@restoration/core/maintenance/expiry";
import { renew } from "@restoration/core/maintenance/renewals";
import { edit, IN_ACCOUNT, remove } from "@restoration/core/records/ops";
import { addressOf } from "@restoration/core/records/record";
import { assetOps, usd } from "@restoration/core/testing/builders";
import { everyKind, opOf, projectOps } from "@restoration/core/testing/projects";
import { describe, expect, test } from "vitest";
import { Client } from "../../../server/testing/client";
import { PDF } from "../../../server/testing/sampleFiles";
import { useTestServer } from "../../../server/testing/testServer";
import { ApiFailure } from "../../services/api/client";
import { Phone } from "../../testing/phone";
import { discardRefused, retryRefused } from "./changes";
import { canRetry, refusedGroups } from "./parking";

const server = useTestServer();
const all = () => true;
const editOf = (target, fields) => ({ op: "edit", ...addressOf(target), fields });
const parkedOps = (phone) => phone.outbox.flatMap(({ change }) => change.ops);

async function carAndBoat() {
  const client = await Client.verified(server, "professional");
  const [car, valuation] = assetOps({ name: "Car" }, { valuation: { amount: usd(9000), date: "2020" } });
  const [boat] = assetOps({ name: "Boat", type: "boat" });
  const [[carProject, engine], [boatProject, hull]] = [car, boat].map(({ id }) =>
    projectOps(id, {}, ["All"]),
  );
  await client.seed([[car, valuation, boat, carProject, engine, boatProject, hull]]);
  const phone = await Phone.of(client);
  await phone.sync();
  return { client, phone, car, valuation, boat, engine, hull };
}

/** Syncs through a proxy that turns away the creation of one record. */
function syncRefusing(phone, { id }) {
  const { api } = phone;
  const createsIt = ({ ops }) => ops.some((op) => op.op === "create" && op.id === id);
  const push = (request) =>
    request.changes.some(createsIt) ? Promise.reject(new ApiFailure("unreachable", 413)) : api.push(request);
  return phone.sync({ ...api, push });
}

describe("a vendor made in the form of a car's part, and then used for the boat", () => {
  async function workOffline() {
    const { client, phone, car, engine, hull } = await carAndBoat();
    const vendor = opOf("vendor", IN_ACCOUNT, { name: "Moss" });
    const vendorId = vendor.id;
    const piston = opOf("part", engine, { name: "Piston", vendorId, componentId: engine.id });
    const cleat = opOf("part", hull, { name: "Cleat", vendorId, componentId: hull.id });
    const invoice = opOf("invoice", hull, { vendorId, date: "2020-01-02" });
    const line = opOf("invoiceLine", hull, { invoiceId: invoice.id, partId: cleat.id, componentId: hull.id });
    const scan = {
      place: "invoice",
      holderId: invoice.id,
      mediaType: "application/pdf",
      authorId: client.id,
    };
    const paper = opOf("attachment", hull, scan);
    await phone.do(() => [vendor, piston]);
    await phone.do(() => cleat);
    await phone.attach([{ id: paper.id, bytes: PDF }], [invoice, line, paper]);

    const expectBoatSaved = async () => {
      for (const { kind, id, fields } of [vendor, cleat, invoice, line, paper])
        expect(await client.live(kind)).toMatchObject([{ id, fields }]);
      expect((await client.live("attachment"))[0].fields.storageKey).toBeTruthy();
    };
    return { client, phone, car, piston, expectBoatSaved };
  }

  test("is saved with all the boat's work when the car is deleted", async () => {
    const { client, phone, car, expectBoatSaved } = await workOffline();
    await client.try([remove(car)]);
    await phone.syncWithFiles();
    await expectBoatSaved();
    expect(phone.outbox).toEqual([]);
  });

  test.each([1, 2])("is saved when the car is deleted for good, and reply %i is lost", async (lost) => {
    const { client, phone, car, piston, expectBoatSaved } = await workOffline();
    await client.purge(car);
    const { api } = phone;
    let replies = 0;
    const push = async (request) => {
      const reply = await api.push(request);
      if (++replies === lost) throw new ApiFailure("unreachable", 0);
      return reply;
    };
    await expect(phone.sync({ ...api, push })).rejects.toThrow("unreachable");
    await phone.restart();
    await phone.syncWithFiles();
    await expectBoatSaved();
    expect(parkedOps(phone)).toEqual([piston]);
    expect(refusedGroups(phone.outbox).map(canRetry)).toEqual([false]);
  });

  test("is saved by a retry if 0.2.0 parked it all", async () => {
    const { client, phone, car, piston, expectBoatSaved } = await workOffline();
    await client.purge(car);
    await phone.db.transact(({ outbox }) => ({
      outbox: outbox.map((item) => ({ ...item, refusal: { code: "deleted" }, group: 1 })),
    }));
    expect(refusedGroups(phone.outbox).map(canRetry)).toEqual([true]);
    await retryRefused(phone.db, all);
    await phone.syncWithFiles();
    await expectBoatSaved();
    expect(parkedOps(phone)).toEqual([piston]);
  });
});

test("a valuation that was deleted for good takes only its own correction from an edit of the asset", async () => {
  const { client, phone, car, valuation } = await carAndBoat();
  const details = await phone.details(car.id);
  await phone.do((context) => [
    ...editAsset(context, details, { make: "Ford", model: "A", history: "Found in a barn", condition: 2 }),
    ...saveValuation(context, details, { amount: usd(9500), date: "2020" }, "correction"),
  ]);
  const { asset } = await phone.details(car.id);
  await phone.do(() => edit(assetKind, asset, { model: "B", history: "Found in a barn in Ohio" }));
  await client.purge(valuation);
  await phone.sync();
  expect(await phone.details(car.id)).toMatchObject({
    asset: { make: "Ford", model: "B", history: "Found in a barn in Ohio" },
    entries: [{ condition: 2 }],
  });
  expect(parkedOps(phone)).toMatchObject([{ id: valuation.id, fields: { amount: usd(9500) } }]);
  expect(await client.live("lostText")).toEqual([]);
});

test("one asset of a change does not take the others", async () => {
  const { client, phone, car, boat } = await carAndBoat();
  const files = [await phone.details(car.id), await phone.details(boat.id)];
  await phone.do((context) =>
    files.flatMap(({ asset }) => renew(context, insuranceOf(asset), { until: "2040-01-01" })),
  );
  await client.purge(car);
  await phone.sync();
  expect(await client.live("asset")).toMatchObject([{ fields: { insuranceExpiry: "2040-01-01" } }]);
  expect(await client.live("entry")).toMatchObject([{ assetId: boat.id }]);
  expect(parkedOps(phone).map(({ assetId }) => assetId)).toEqual([car.id, car.id]);
});

test.each([
  ["fact", []],
  ["task", []],
  ["certificate", ["certificatePaper"]],
  ["part", []],
  ["vendor", ["part", "invoice", "invoiceLine", "invoicePaper"]],
  ["component", ["part", "invoiceLine"]],
  ["invoice", ["invoiceLine", "invoicePaper"]],
  ["assetPhoto", ["photoLink"]],
  ["otherProject", ["otherTask"]],
])("of one change with every kind, a refused %s takes %j, and a retry saves all", async (refused, taken) => {
  const client = await Client.verified(server);
  const phone = await Phone.of(client);
  const made = everyKind(client.id);
  await phone.do(() => Object.values(made));
  const saved = async () => new Map((await client.pullAll()).map(({ id, fields }) => [id, fields]));

  await syncRefusing(phone, made[refused]);
  const first = await saved();
  expect(Object.keys(made).filter((name) => !first.has(made[name].id))).toEqual([refused, ...taken]);
  expect(refusedGroups(phone.outbox).map(canRetry)).toEqual([true]);

  await retryRefused(phone.db, all);
  await phone.sync();
  expect(await saved()).toEqual(new Map(Object.values(made).map(({ id, fields }) => [id, fields])));
  expect(phone.outbox).toEqual([]);
});

test("work that completes two jobs is saved for the one that the server has, and for both after a retry", async () => {
  const { phone, boat } = await carAndBoat();
  const setDue = { date: "2027-02-01", reason: "chosen", on: "2020-01-01" };
  const jobs = ["Oil", "Varnish"].map((title) =>
    opOf("activity", boat, { title, schedule: { kind: "once" }, setDue }),
  );
  const activityIds = jobs.map(({ id }) => id);
  for (const op of [
    ...jobs,
    opOf("entry", boat, { type: "service", date: "2020", title: "Refit", activityIds }),
  ])
    await phone.do(() => op);
  await syncRefusing(phone, jobs[1]);
  expect((await phone.details(boat.id)).entries).toMatchObject([
    { title: "Refit", activityIds: [jobs[0].id] },
  ]);
  await retryRefused(phone.db, all);
  await phone.sync();
  expect([(await phone.details(boat.id)).entries, phone.outbox]).toMatchObject([[{ activityIds }], []]);
});

test("time that names a discarded task is saved without it", async () => {
  const { client, phone, hull } = await carAndBoat();
  const [task] = await phone.do(() => opOf("task", hull, { title: "Sand" }));
  await syncRefusing(phone, task);
  await discardRefused(phone.db, all);
  const fields = { authorId: client.id, date: "2020-01-02", minutes: 90 };
  await phone.do(() => opOf("timeEntry", hull, { ...fields, taskId: task.id }));
  await phone.sync();
  expect((await client.live("timeEntry")).map((record) => record.fields)).toEqual([fields]);
  expect(parkedOps(phone).map((op) => op.fields)).toEqual([{ taskId: task.id }]);
});

test("a full album takes the photos that fit, and a refused cover takes nothing else from its edit", async () => {
  const { client, phone, boat } = await carAndBoat();
  const photo = () =>
    opOf("attachment", boat, { place: "album", mediaType: "image/jpeg", authorId: client.id });
  await client.seed([Array.from({ length: ALBUM_LIMIT - 1 }, photo)]);
  const [fitting, cover] = await phone.do(() => [photo(), photo()]);
  await phone.do(() => editOf(boat, { make: "Riva", coverPhotoId: cover.id }));
  await phone.sync();
  expect((await phone.details(boat.id)).asset).toMatchObject({ make: "Riva", coverPhotoId: null });
  expect(parkedOps(phone)).toEqual([cover, editOf(boat, { coverPhotoId: cover.id })]);
  expect(phone.outbox.map(({ refusal }) => refusal.code)).toEqual(["photo_limit", "photo_limit"]);

  await phone.do(() => remove(fitting));
  await retryRefused(phone.db, all);
  await phone.sync();
  expect([(await phone.details(boat.id)).asset.coverPhotoId, phone.outbox]).toEqual([cover.id, []]);
});

test("what was refused of one asset for one reason is one group, and is discarded alone", async () => {
  const { client, phone, car, boat } = await carAndBoat();
  for (let count = 0; count < 30; count++) {
    for (const parent of [car, boat])
      await phone.do(() => opOf("entry", parent, { type: "note", date: "2020", note: `Note ${count}` }));
    await phone.do(() =>
      opOf("attachment", car, { place: "album", mediaType: "image/jpeg", authorId: client.id }),
    );
  }
  for (const asset of [car, boat]) await client.purge(asset);
  await phone.sync();
  const groups = refusedGroups(phone.outbox);
  expect(groups.map(({ length }) => length)).toEqual([60, 30]);
  await discardRefused(phone.db, (item) => groups[0].includes(item));
  expect(phone.outbox).toEqual(groups[1]);
});
