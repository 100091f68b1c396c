import { conditionOf, upkeepCost } from "@restoration/core/logbook/timeline";
import { jobsOf } from "@restoration/core/maintenance/job";
import { KINDS, kindNamed } from "@restoration/core/records/kinds";
import { create, inAsset, remove } from "@restoration/core/records/ops";
import { assetOps, listFor, newId, usd } from "@restoration/core/testing/builders";
import { everyKind, opOf } from "@restoration/core/testing/projects";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { papersOf } from "@restoration/core/papers/paper";
import { readFileSync } from "node:fs";
import path from "node:path";
import { expect, test } from "vitest";
import { Client } from "../../../server/testing/client";
import { jpeg, PDF } from "../../../server/testing/sampleFiles";
import { useTestServer } from "../../../server/testing/testServer";
import { Phone } from "../../testing/phone";
import { exportOf, importInto } from "../../testing/zips";

const server = useTestServer();
const otherServer = useTestServer();

const edited = (op, fields) => ({ ...op, op: "edit", fields });
const keptZip = (format) => readFileSync(path.join(__dirname, "../../testing/formats", format, "export.zip"));

async function phoneOf(client) {
  const phone = await Phone.of(client);
  await phone.sync();
  return phone;
}
const newPhone = async (on = server, plan = "professional") => phoneOf(await Client.verified(on, plan));

/** One of every kind, with a file for each attachment, and ids wherever a value can hold one. */
async function fullPhone() {
  const phone = await newPhone();
  const { client } = phone;
  const made = everyKind(client.id);
  const { asset, meter, activity, task } = made;
  const parent = inAsset(asset.id);
  const readings = [
    { value: 81_200, unit: "mi" },
    { meterId: meter.id, value: 12.5, unit: "h" },
  ];
  const work = opOf("entry", parent, {
    type: "service",
    date: "2020-05",
    activityIds: [activity.id],
    readings,
  });
  const pdf = { mediaType: "application/pdf", name: "Bill.pdf", authorId: client.id };
  Object.assign(made, {
    work,
    odometer: create(kindNamed("meter"), `${asset.id}:meter`, parent, { name: "Odometer" }),
    bill: opOf("attachment", parent, { ...pdf, place: "entry", holderId: work.id, paperId: work.id }),
    receipt: opOf("attachment", parent, { ...pdf, place: "filed", entryId: work.id, title: "Reçu: 1/2" }),
  });
  const setDue = { ...activity.fields.setDue, alreadyLogged: [work.id] };
  await client.seed([
    ...Object.values(made).map((op) => [op]),
    [edited(asset, { coverPhotoId: made.assetPhoto.id, history: "Barn find.\n\nRebuilt." })],
    [edited(activity, { setDue, schedule: { kind: "meter", meter: 50, meterId: meter.id } })],
    [edited(task, { assigneeId: client.id })],
    assetOps({ name: "Sold long ago", archived: true }, { templates: listFor("car") }),
  ]);
  for (const [index, { id, kind, fields }] of Object.values(made).entries()) {
    if (kind !== "attachment") continue;
    const isPdf = fields.mediaType === "application/pdf";
    await client.upload(
      id,
      isPdf ? Buffer.concat([PDF, strToU8(`%${index}`)]) : await jpeg(40 + index, 30).toBuffer(),
    );
  }
  await phone.sync();
  return { phone, made };
}

/** All that the server has of an account, with each id replaced by what it names, so that two accounts compare. */
async function contentsOf(client) {
  const records = (await client.pullAll()).filter(({ deleted }) => !deleted);
  const names = new Map([[client.id, "the owner"]]);
  for (const { id, kind, created, fields } of records)
    names.set(id, `${kind} ${created} ${fields.title ?? fields.name ?? ""}`);
  const named = (value) =>
    JSON.parse(JSON.stringify(value), (_, part) =>
      typeof part === "string" ? (names.get(part) ?? part) : part,
    );
  const api = (await Phone.of(client)).api;
  const contents = {};
  for (const { id, kind, assetId, projectId, fields } of records) {
    const { storageKey, ...values } = { ...kindNamed(kind).defaults, ...fields };
    const bytes = storageKey && Buffer.from(await api.download(storageKey, "full")).toString("base64");
    contents[names.get(id)] = named({ assetId, projectId, values, bytes });
  }
  expect(Object.keys(contents)).toHaveLength(records.length);
  return contents;
}

async function importAndSync(phone, bytes, choices?) {
  const plan = await importInto(phone, bytes, choices);
  await phone.syncWithFiles();
  expect(phone.outbox).toEqual([]);
  return plan;
}

test.each([
  ["another server", otherServer],
  ["the same server", server],
])("an export restores every record and every file's bytes in an empty account on %s", async (_, target) => {
  const { phone: from } = await fullPhone();
  const before = await contentsOf(from.client);
  const { bytes } = await exportOf(from);
  const to = await newPhone(target);
  await importAndSync(to, bytes);

  expect(await contentsOf(to.client)).toEqual(before);
  expect(await contentsOf(from.client)).toEqual(before);
  const kinds = new Set((await to.shown()).map(({ kind }) => kind));
  expect(KINDS.map(({ name }) => name).filter((name) => !kinds.has(name))).toEqual(["member"]);
  expect(Object.values(before).filter((record) => record.bytes)).toHaveLength(7);

  for (const phone of [to, await phoneOf(to.client), from])
    expect((await importInto(phone, bytes)).steps).toEqual([]);
});

test("a second phone that imports before it has synced adds nothing, and undoes no edit or deletion", async () => {
  const { bytes } = await exportOf((await fullPhone()).phone);
  const first = await newPhone();
  const second = await phoneOf(first.client);
  await importAndSync(first, bytes);
  const asset = (await first.shown("asset")).find(({ fields }) => fields.name === "Roadster");
  const [fact] = await first.shown("fact");
  const { id, kind, assetId, projectId } = asset;
  const fields = { name: "Mine now", history: "Rewritten.", coverPhotoId: null };
  await first.do(() => [{ op: "edit", id, kind, assetId, projectId, fields }, remove(fact)]);
  await first.sync();
  const before = await contentsOf(first.client);

  await importAndSync(second, bytes);
  expect(await contentsOf(first.client)).toEqual(before);
});

test("one's own export changes nothing, and brings back what was deleted for good only when asked", async () => {
  const { phone, made } = await fullPhone();
  const { client } = phone;
  const { bytes } = await exportOf(phone);
  await client.seed([[edited(made.asset, { vin: "New" })], [edited(made.preferences, { reminderHour: 9 })]]);
  await client.try([remove(made.fact)]);
  await client.purge(made.project);
  await phone.sync();
  expect(await importInto(phone, bytes)).toMatchObject({
    steps: [],
    deletedSince: { deleted: 1, purged: 1 },
  });

  await importAndSync(phone, bytes, { bringsBackPurged: true });
  const project = (await client.live("project")).find(({ fields }) => fields.name === "Rebuild");
  expect([project.assetId, (await phone.project(project.id)).invoices.length]).toEqual([made.asset.id, 1]);
  expect((await client.live("attachment")).filter(({ fields }) => fields.storageKey)).toHaveLength(7);
  expect([(await phone.details(made.asset.id)).asset.vin, await client.live("fact")]).toEqual(["New", []]);

  const again = await importInto(await phoneOf(client), bytes, { bringsBackPurged: true });
  expect(again).toMatchObject({ steps: [], deletedSince: { deleted: 1, purged: 0 } });
});

test("an asset that was deleted for good comes back whole", async () => {
  const { phone, made } = await fullPhone();
  const [before, { bytes }] = [await contentsOf(phone.client), await exportOf(phone)];
  await phone.client.purge(made.asset);
  const fresh = await phoneOf(phone.client);
  expect((await importInto(fresh, bytes)).assets.map(({ standing }) => standing)).toEqual(["purged", "live"]);
  await importAndSync(fresh, bytes, { bringsBackPurged: true });
  expect(await contentsOf(phone.client)).toEqual(before);
});

test("work that only the export has keeps its id, so that it is not doubled when its phone syncs", async () => {
  const first = await newPhone();
  const second = await phoneOf(first.client);
  await first.do(() => assetOps({ name: "Unsent" }));
  await importAndSync(second, (await exportOf(first)).bytes);
  await first.sync();
  expect([(await first.client.live("asset")).length, first.outbox]).toEqual([1, []]);
});

test("what the plan has no room for comes in archived, and an asset can be left out", async () => {
  const from = await newPhone();
  const [a, b, c] = ["A", "B", "C"].map((name) => assetOps({ name }));
  const photo = opOf("attachment", a[0], {
    place: "album",
    mediaType: "image/jpeg",
    authorId: from.client.id,
  });
  await from.client.seed([a, b, c, [photo, opOf("photoLink", b[0], { photoId: photo.id })]]);
  await from.sync();
  const to = await phoneOf(await Client.verified(server));
  const plan = await importAndSync(to, (await exportOf(from)).bytes, { skippedAssetIds: [a[0].id] });
  expect(plan.assets.map(({ isOverLimit }) => isOverLimit)).toEqual([false, false, true]);
  const archived = (await to.shown()).map(({ fields }) => [fields.name, !!fields.archived]);
  expect(archived.sort()).toEqual([
    ["B", false],
    ["C", true],
  ]);
});

test("an import that is cut off is completed by the next", async () => {
  const { phone: from, made } = await fullPhone();
  for (const index of [1, 2, 3]) {
    const scan = opOf("attachment", made.asset, { ...made.receipt.fields, title: `Manual ${index}` });
    await from.client.seed([[scan]]);
    await from.client.upload(scan.id, Buffer.concat([PDF, Buffer.alloc(5_000_000, index), PDF]));
  }
  await from.sync();
  const { bytes } = await exportOf(from);
  const to = await newPhone(otherServer);
  await expect(importInto(to, bytes, { mostCommits: 1 })).rejects.toThrow("Cut off");
  await to.restart();
  await to.syncWithFiles();
  await importAndSync(to, bytes);
  expect(await contentsOf(to.client)).toEqual(await contentsOf(from.client));
});

test("a file that an export lacked is filled in by a later one", async () => {
  const from = await newPhone();
  const [asset] = assetOps();
  const paper = opOf("attachment", asset, {
    place: "title",
    mediaType: "application/pdf",
    authorId: from.client.id,
  });
  await from.client.seed([[asset, paper]]);
  await from.sync();
  const to = await newPhone(otherServer);
  expect((await importAndSync(to, (await exportOf(from)).bytes)).missingFiles).toBe(1);
  await from.client.upload(paper.id, PDF);
  await from.sync();
  await importAndSync(to, (await exportOf(from)).bytes);
  expect(await contentsOf(to.client)).toEqual(await contentsOf(from.client));
});

test("records that name something deleted still come in", async () => {
  const { phone: from, made } = await fullPhone();
  await from.do(() => [made.vendor, made.component, made.activity, made.assetPhoto, made.task].map(remove));
  const to = await newPhone();
  const { bytes } = await exportOf(from);
  await importAndSync(to, bytes);
  const [[part], [invoice], shown] = [await to.shown("part"), await to.shown("invoice"), await to.shown()];
  const nameOf = (id) => shown.find((record) => record.id === id).fields.name;
  expect([part.fields.vendorId, part.fields.componentId, invoice.fields.vendorId].map(nameOf)).toEqual(
    Array(3).fill("Unknown"),
  );
  expect(await to.shown("entry")).toHaveLength(2);
  expect((await importInto(to, bytes)).steps).toEqual([]);
});

test("a contributor's work stays theirs, and a project that was only shared is left out", async () => {
  const { phone: from, made } = await fullPhone();
  const guest = await newPhone();
  await from.client.invite(made.project.id, guest.client);
  await guest.sync();
  await guest.do(() =>
    opOf("timeEntry", made.project, { authorId: guest.client.id, date: "2020-02-02", minutes: 5 }),
  );
  await guest.sync();
  await from.sync();

  const to = await newPhone(otherServer);
  const { contents } = await importAndSync(to, (await exportOf(from)).bytes);
  const authors = (await to.shown("timeEntry")).map(({ fields }) => [fields.minutes, fields.authorId]);
  expect(Object.fromEntries(authors)).toEqual({ 5: guest.client.id, 90: to.client.id });
  expect(contents.extras.contributors).toBe(1);

  const shared = await importInto(await newPhone(), (await exportOf(guest)).bytes);
  expect([shared.steps, shared.contents.extras.sharedProjects]).toEqual([[], 1]);
});

test("preferences that the account has set are kept, and the others are filled in", async () => {
  const { phone: from, made } = await fullPhone();
  const to = await newPhone();
  await to.do(({ userId }) => ({
    ...made.preferences,
    id: `${userId}:preferences`,
    fields: { reminderHour: 18 },
  }));
  await from.do(() => edited(made.preferences, { currency: "GBP" }));
  await importAndSync(to, (await exportOf(from)).bytes);
  expect((await to.shown("preferences")).map(({ fields }) => fields)).toEqual([
    { reminderHour: 18, currency: "GBP" },
  ]);
});

test("a zip that 0.2.0 wrote imports with its projects and files, whole or in parts", async () => {
  const zip = unzipSync(keptZip("2"));
  const isLate = ([name]) => !/^(csv|json)\//.test(name);
  const parts = [(entry) => !isLate(entry), isLate].map((isIn) =>
    zipSync(Object.fromEntries(Object.entries(zip).filter(isIn))),
  );
  const phone = await newPhone();
  await expect(importInto(phone, parts[0])).rejects.toMatchObject({ code: "zip_incomplete" });
  const { assets, missingFiles } = await importAndSync(phone, parts);

  const details = await phone.details(assets[0].asset.id);
  const work = details.entries.find(({ title }) => title === "Valves");
  expect(work).toMatchObject({
    readings: [{ value: 81_200, unit: "km" }],
    activityIds: [details.activities[0].id],
  });
  const cover = details.attachments.find(({ id }) => id === details.asset.coverPhotoId);
  expect(await phone.api.download(cover.storageKey, "full")).toEqual(
    zip["files/Citroën [DS]/final SECRET.jpg"],
  );
  const isOwn = (await phone.shown("timeEntry")).map(({ fields }) => [
    fields.minutes,
    fields.authorId === phone.client.id,
  ]);
  expect([Object.fromEntries(isOwn), missingFiles]).toEqual([{ 30: false, 90: true }, 1]);
  const rows = Object.entries(zip).filter(([name]) => /^json\/(?!member)/.test(name));
  expect(await phone.shown()).toHaveLength(rows.flatMap(([, text]) => JSON.parse(strFromU8(text))).length);
  expect((await importInto(phone, keptZip("2"))).steps).toEqual([]);
});

test("a zip of 0.3.0 imports with its filed paper", async () => {
  const phone = await newPhone();
  await importAndSync(phone, keptZip("3"));
  const [valuation] = await phone.shown("entry");
  const paper = papersOf(await phone.shown()).find(({ isPublic }) => isPublic);
  expect(paper).toMatchObject({
    title: "Bill of sale",
    date: "1965-06",
    entryId: valuation.id,
    pages: [{ rotation: 90 }],
  });
  expect(await phone.api.download(paper.pages[0].storageKey, "full")).not.toHaveLength(0);
});

test("the jobs, bills and condition in a zip of 0.2.0 come out as an upgrade leaves them", async () => {
  const phone = await newPhone();
  const { assets } = await importAndSync(phone, keptZip("2-maintenance"));
  const details = await phone.details(assets[0].asset.id);
  expect(Object.fromEntries(jobsOf(details).map(({ title, due }) => [title, due]))).toMatchObject({
    ...{ "form's date": "2026-06-01", "new interval": "2027-01-30", "three weeks": "2027-01-27" },
    ...{ postponed: "2027-01-13", estimated: "2028-01-06", typed: "2027-04-01", skipped: "2027-03-07" },
    ...{ reopened: "2027-01-06", yearly: "2027-04-14", "two bills": "2027-04-06", overtaken: "2027-04-02" },
    // Only a stamp could tell that this was a confirmed estimate, so it stays the date that 0.2.0 showed.
    confirmed: "2028-01-03",
  });
  expect([upkeepCost(details.entries), conditionOf(details)]).toEqual([[usd(175)], 2]);
});

test("a zip that was unpacked and zipped again in a folder imports", async () => {
  const { phone: from } = await fullPhone();
  const inFolder = Object.entries((await exportOf(from)).zip).map(([name, file]) => [
    `Backup/${name.normalize()}`,
    file,
  ]);
  const to = await newPhone();
  await importAndSync(
    to,
    zipSync({ ...Object.fromEntries(inFolder), "__MACOSX/Backup/json/._asset.json": PDF }),
  );
  expect(await contentsOf(to.client)).toEqual(await contentsOf(from.client));
});

test("a bad zip is refused for its own reason, and changes nothing", async () => {
  const { bytes, zip } = await exportOf((await fullPhone()).phone);
  const photoPath = Object.keys(zip).findLast((name) => name.endsWith(".jpg"));
  const withFile = (name, file) =>
    zipSync({ ...zip, [name]: typeof file === "string" ? strToU8(file) : file });
  const withFact = (change) => {
    const [fact] = JSON.parse(strFromU8(zip["json/fact.json"]));
    return withFile("json/fact.json", JSON.stringify([change(fact)].flat()));
  };
  const flipped = Buffer.from(bytes);
  flipped[flipped.indexOf(zip[photoPath]) + 200] ^= 1;
  const zeros = new Uint8Array(20_000_000);
  // Its list of files says that 20 MB are 100 bytes.
  const lying = Buffer.from(withFile(photoPath, zeros));
  const size = Buffer.from(new Uint32Array([zeros.length]).buffer);
  for (let at; (at = lying.indexOf(size)) >= 0;) lying.writeUInt32LE(100, at);
  const { [photoPath]: _, ...withoutPhoto } = zip;

  const cases = {
    zip_damaged: [
      ...[new Uint8Array(), PDF, bytes.slice(0, -30), bytes.slice(0, bytes.length / 2), flipped, lying],
      withFile("json/entry.json", "[{"),
      withFact((fact) => ({ ...fact, label: 7 })),
      withFact((fact) => ({ ...fact, id: "../../x" })),
      withFact((fact) => ({ ...fact, assetId: null })),
      withFact((fact) => [fact, fact]),
    ],
    zip_foreign: [zipSync({ "holiday.jpg": PDF })],
    zip_newer: [
      withFile("manifest.json", '{"format":4}'),
      withFact((fact) => ({ ...fact, colour: "red" })),
      withFile("json/trophy.json", JSON.stringify([{ id: newId(), assetId: null, projectId: null }])),
    ],
    zip_too_large: [
      withFile(photoPath, new Uint8Array(27_000_000)),
      zipSync(
        { ...zip, ...Object.fromEntries(Array.from({ length: 15 }, (_, index) => [`${index}.pdf`, zeros])) },
        { level: 1 },
      ),
    ],
    zip_incomplete: [zipSync(withoutPhoto)],
    zip_several: [[bytes, bytes]],
  };
  const phone = await newPhone();
  for (const [code, zips] of Object.entries(cases))
    for (const [index, bad] of zips.entries())
      await expect(importInto(phone, bad), `${code} ${index}`).rejects.toMatchObject({ code });
  expect([await phone.shown(), phone.outbox, await phone.files.listIds()]).toEqual([[], [], []]);
});
