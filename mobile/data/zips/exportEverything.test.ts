import { addAsset } from "@restoration/core/assets/assetChanges";
import { ASSET_TYPES } from "@restoration/core/assets/asset";
import { attachmentKind } from "@restoration/core/attachments/attachment";
import { historyChanges } from "@restoration/core/importing/historyImport";
import { addEntry } from "@restoration/core/logbook/entryChanges";
import { newestValuation } from "@restoration/core/logbook/timeline";
import { KINDS } from "@restoration/core/records/kinds";
import { create, inAsset, remove } from "@restoration/core/records/ops";
import { assetOps, newId } from "@restoration/core/testing/builders";
import { everyKind, opOf } from "@restoration/core/testing/projects";
import { previewAssets, previewHistory } from "@restoration/core/testing/sheets";
import fc from "fast-check";
import { strFromU8 } from "fflate";
import { expect, test } from "vitest";
import { Client } from "../../../server/testing/client";
import { useTestServer } from "../../../server/testing/testServer";
import { ApiFailure } from "../../services/api/client";
import { Phone } from "../../testing/phone";
import { exportOf } from "../../testing/zips";

const server = useTestServer();

const PIECES = [
  "=1+1",
  "'",
  '"',
  ",",
  ";",
  "\n",
  "\t",
  " ",
  "-",
  "@",
  "+",
  "007",
  "n/a",
  "Total",
  "é",
  "日本",
  "🚜",
  "<b>",
  "Ab",
];
const odd = fc.array(fc.constantFrom(...PIECES), { maxLength: 6 }).map((pieces) => pieces.join("").trim());
const filled = odd.filter(Boolean);
const day = fc
  .date({ min: new Date("1950"), max: new Date("2026"), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10));
const money = fc.record({ hundredths: fc.nat(1e10), currency: fc.constantFrom("USD", "EUR", "JPY") });
const maybe = (given) => fc.option(given, { nil: null });
const asset = fc.record({
  fields: fc.record({
    ...{ type: fc.constantFrom(...ASSET_TYPES), name: filled, make: odd, model: odd, vin: odd, titleNo: odd },
    ...{ registrationNo: odd, insurer: odd, policyNo: odd, history: odd, awards: odd, archiveNotes: odd },
    ...{ year: maybe(fc.integer({ min: 1850, max: 2027 })), condition: fc.integer({ min: 1, max: 5 }) },
    ...{ insuranceExpiry: maybe(day), registrationExpiry: maybe(day), insuranceLead: fc.nat(60) },
    ...{
      agreedValue: maybe(money),
      premium: maybe(money),
      archived: fc.boolean(),
    },
  }),
  valuation: maybe(fc.record({ amount: money, date: maybe(day) })),
  facts: fc.array(fc.record({ label: filled, value: filled }), { maxLength: 3 }),
  entries: fc.array(
    fc.record({
      type: fc.constantFrom("service", "note", "award"),
      date: fc.oneof(
        day,
        day.map((date) => date.slice(0, 7)),
        day.map((date) => date.slice(0, 4)),
      ),
      ...{ title: filled, note: filled, by: odd, result: odd, amount: maybe(money) },
      readings: fc.array(
        fc.nat(1e8).map((hundredths) => ({ value: hundredths / 100, unit: "km" })),
        { maxLength: 1 },
      ),
    }),
    { maxLength: 4 },
  ),
});

const sorted = (items) =>
  items
    .map(({ id, record, sortOrder, ...fields }) =>
      JSON.stringify(Object.entries(fields).sort(([a], [b]) => a.localeCompare(b))),
    )
    .sort();
const valuesOf = ({ asset, facts, entries }) => [
  sorted([asset]),
  sorted(facts),
  sorted(entries),
  newestValuation(entries)?.amount,
];

test("what is exported comes back the same in a new account", async () => {
  const property = fc.asyncProperty(fc.array(asset, { minLength: 1, maxLength: 3 }), async (assets) => {
    const [from, to] = [await Phone.of(), await Phone.of()];
    const ids = assets.map(() => newId());
    for (const [index, given] of assets.entries()) {
      await from.do((context) => [
        ...addAsset(context, ids[index], given, []),
        ...given.entries.map((entry) => addEntry(context, ids[index], entry)),
      ]);
    }
    const { zip } = await exportOf(from);
    const read = await previewAssets(zip["csv/asset.csv"]);
    expect([read.problems, read.questions, read.assets.length]).toEqual([[], [], assets.length]);

    for (const [index, row] of read.assets.entries()) {
      const [{ id }] = await to.do((context) => addAsset(context, newId(), row, []));
      const [file, original] = [await to.details(id), await from.details(ids[index])];
      if (original.entries.length) {
        // A repeated name has a number in the export.
        const repeats = assets
          .slice(0, index)
          .filter(({ fields }) => fields.name.toLowerCase() === row.fields.name.toLowerCase());
        const label = row.fields.name + (repeats.length ? ` (${repeats.length + 1})` : "");
        const history = await previewHistory(zip["csv/entry.csv"], file, { asset: label });
        expect(history.problems).toEqual([]);
        await to.do((context) => historyChanges(context, file, history).flat());
      }
      expect(valuesOf(await to.details(id))).toEqual(valuesOf(original));
    }
  });
  await fc.assert(property, { seed: 20270106, numRuns: 80 });
});

test("the zip has every kind, readable paths, no formula, nothing deleted, and names what is missing", async () => {
  const phone = await Phone.of();
  const [{ id }] = await phone.do(() => assetOps({ name: "=HYPERLINK(1)/../x", history: "-2+3" }));
  const [sold] = await phone.do(() =>
    assetOps({ name: "Sold" }, { facts: [{ label: "Secret", value: "gone" }] }),
  );
  await phone.do(() => remove(sold));
  const paper = (paperId) =>
    create(attachmentKind, paperId, inAsset(id), {
      place: "title",
      mediaType: "application/pdf",
      name: "Scan.PDF",
      authorId: phone.client.id,
    });
  const existing = newId();
  await phone.attach([{ id: existing, bytes: Buffer.from("pdf") }], [paper(existing)]);
  await phone.do(() => paper(newId()));

  const { zip, missing } = await exportOf(phone);
  const folder = "files/=HYPERLINK(1) .. x";
  expect(Object.keys(zip)).toEqual([
    `${folder}/papers/1 Scan.pdf`,
    ...KINDS.flatMap(({ name }) => [`csv/${name}.csv`, `json/${name}.json`]),
    "missing-files.txt",
    "manifest.json",
  ]);
  expect(missing).toMatchObject([{ path: `${folder}/papers/2 Scan.pdf`, error: { code: "not_uploaded" } }]);
  expect(strFromU8(zip["csv/asset.csv"])).toMatch(/,"'=HYPERLINK\(1\)\/\.\.\/x",.*,"'-2\+3",/);
  expect(JSON.parse(strFromU8(zip["json/asset.json"]))).toMatchObject([
    { id, history: "-2+3", condition: null },
  ]);
  expect(strFromU8(zip["json/fact.json"])).toBe("[]");
});

test("refused work is in a folder of its own with its photos, under the names of what was deleted for good", async () => {
  const client = await Client.verified(server);
  const made = everyKind(client.id);
  await client.seed([Object.values(made)]);
  const phone = await Phone.of(client);
  await phone.sync();
  const fields = { place: "album", mediaType: "image/jpeg", authorId: client.id };
  const photo = opOf("attachment", made.project, fields);
  await phone.attach([{ id: photo.id, bytes: Buffer.from("jpeg") }], [photo]);
  await phone.do(() => ({ ...photo, op: "edit", fields: { caption: "Cracked head" } }));
  await phone.do(() => ({ ...made.invoice, op: "edit", fields: { tax: 2159 } }));
  await client.purge(made.asset);

  const { zip, missing, syncFailure } = await exportOf(phone, () => phone.sync());
  const file = "not-saved/files/Roadster/Rebuild/final Cracked head.jpg";
  expect([missing, syncFailure, strFromU8(zip[file])]).toEqual([[], undefined, "jpeg"]);
  expect(JSON.parse(strFromU8(zip["not-saved/changes.json"]))).toMatchObject([
    { op: "create", asset: "Roadster", project: "Rebuild", refusal: "deleted", file },
    { op: "edit", kind: "invoice", fields: { tax: 2159 } },
  ]);
  expect(strFromU8(zip["json/attachment.json"])).toBe("[]");
});

test("nothing that is under Recently deleted is in the zip, nor anything that went with it", async () => {
  const phone = await Phone.of();
  const made = everyKind(phone.client.id);
  await phone.do(() => Object.values(made));
  await phone.do(() => [made.invoice, made.assetPhoto, made.otherProject].map(remove));
  const { zip } = await exportOf(phone);
  const text = Object.values(zip)
    .map((bytes) => strFromU8(bytes))
    .join();
  expect(
    Object.keys(made)
      .filter((name) => !text.includes(made[name].id))
      .sort(),
  ).toEqual([
    "assetPhoto",
    "invoice",
    "invoiceLine",
    "invoicePaper",
    "otherProject",
    "otherTask",
    "photoLink",
  ]);
});

test("an export whose sync failed says so, in its result and in the zip", async () => {
  const client = await Client.verified(server, "professional");
  const phone = await Phone.of(client);
  await phone.do(() => assetOps());
  await phone.sync();
  await client.seed([assetOps()]);
  const outcomeOf = async (api) => {
    const { zip, syncFailure } = await exportOf(phone, () => phone.sync(api));
    const assets = JSON.parse(strFromU8(zip["json/asset.json"]));
    return [assets.length, syncFailure?.code, "may-be-incomplete.txt" in zip];
  };
  const pull = () => Promise.reject(new ApiFailure("server_error", 500));
  expect(await outcomeOf({ ...phone.api, pull })).toEqual([1, "server_error", true]);
  expect(await outcomeOf(phone.api)).toEqual([2, undefined, false]);

  const pullWithPausedProject = async (request) => {
    const reply = await phone.api.pull(request);
    const paused = { id: newId(), scopeStatus: { status: "paused" }, cursor: 0, records: [] };
    return { ...reply, scopes: [...reply.scopes, paused] };
  };
  expect(await outcomeOf({ ...phone.api, pull: pullWithPausedProject })).toEqual([2, "project_paused", true]);
});
