import { recordsOf } from "@restoration/core/assets/assetDetails";
import { sell } from "@restoration/core/assets/sale";
import { disclose } from "@restoration/core/handover/disclose";
import { disclosureFor } from "@restoration/core/handover/disclosure";
import { markDone } from "@restoration/core/maintenance/activityChanges";
import { jobsOf } from "@restoration/core/maintenance/job";
import { papersOf } from "@restoration/core/papers/paper";
import { IN_ACCOUNT } from "@restoration/core/records/ops";
import { assetOps, usd } from "@restoration/core/testing/builders";
import { opOf, projectOps } from "@restoration/core/testing/projects";
import { strFromU8 } from "fflate";
import { expect, test } from "vitest";
import { Client, PASSWORD } from "../../../server/testing/client";
import { PDF } from "../../../server/testing/sampleFiles";
import { useTestServer } from "../../../server/testing/testServer";
import { Phone } from "../../testing/phone";
import { importInto, packOf } from "../../testing/zips";
import { commit } from "../commit";
import { ruleContextOf } from "../database/changes";
import { readProjectRecordsOf } from "../queries/assets";

const server = useTestServer();

// Every private text has the first, and every private amount the second.
const MARKER = /SECRET|7,?654/;
const PRICE = usd(7654);
const SALE = { date: "2021-06-01", owner: "Next owner", amount: PRICE };

async function phoneOf(plan?) {
  const phone = await Phone.of(await Client.verified(server, plan));
  await phone.sync();
  return phone;
}

function soldCarOps(authorId) {
  const texts = ["keptAt", "titleNo", "insurer", "policyNo", "insurerContact", "archiveNotes"];
  const [asset] = assetOps({
    ...Object.fromEntries(texts.map((field) => [field, `SECRET ${field}`])),
    ...{ vin: "875001", history: "Bought for $7,654 at auction.", agreedValue: PRICE, premium: PRICE },
  });
  const entry = (fields) => opOf("entry", asset, { date: "2020-05-19", ...fields });
  const paper = (parent, fields) =>
    opOf("attachment", parent, { place: "filed", mediaType: "application/pdf", authorId, ...fields });
  const meter = opOf("meter", asset, { name: "Engine", unit: "h" });
  const oil = opOf("activity", asset, {
    ...{ title: "Oil", schedule: { kind: "days", every: 365, meter: 50, meterUnit: "h", meterId: meter.id } },
    setDue: { date: "2020-01-01", reason: "proposed", on: "2019-01-01" },
  });
  const readings = [{ meterId: meter.id, value: 120, unit: "h" }];
  const work = entry({ type: "service", title: "Oil", activityIds: [oil.id], readings, amount: PRICE });
  const [project, component] = projectOps(asset.id, { status: "done" }, ["SECRET component"]);
  const vendor = opOf("vendor", IN_ACCOUNT, { name: "SECRET vendor", contactNote: "SECRET discount" });
  const invoice = opOf("invoice", project, {
    vendorId: vendor.id,
    date: "2020-01-02",
    tax: PRICE.hundredths,
  });
  return [
    ...[asset, meter, oil, work, project, component, vendor, invoice],
    ...projectOps(asset.id, { name: "SECRET plan" }, []),
    ...assetOps({ name: "SECRET other car" }),
    opOf("fact", asset, { label: "Engine number", value: "R1234", isPublic: true }),
    opOf("fact", asset, { label: "SECRET key", value: "SECRET flowerpot" }),
    opOf("certificate", asset, { name: "Mooring", number: "SECRET berth", issuer: "SECRET harbour" }),
    entry({ type: "valuation", amount: PRICE, by: "SECRET valuer" }),
    entry({ type: "note", note: "SECRET alarm code" }),
    entry({ type: "renewal", renewal: "insurance", title: "SECRET", numberBefore: "SECRET", amount: PRICE }),
    opOf("task", project, { title: "SECRET task" }),
    opOf("note", project, { authorId, date: "2020-01-02", body: "SECRET doubts" }),
    opOf("timeEntry", project, { authorId, date: "2020-01-02", minutes: 90, note: "SECRET" }),
    paper(asset, { place: "entry", holderId: work.id, title: "Oil bill", isPublic: true }),
    paper(asset, { place: "entry", holderId: work.id, name: "SECRET receipt.pdf" }),
    paper(asset, { place: "title", name: "SECRET title.pdf" }),
    paper(asset, { place: "unfiled", name: "SECRET scan.pdf" }),
    paper(project, { place: "invoice", holderId: invoice.id, name: "SECRET invoice.pdf" }),
  ];
}

async function packFor(reader) {
  const seller = await phoneOf("professional");
  const ops = soldCarOps(seller.client.id);
  const assetId = ops[0].id;
  const files = ops
    .filter(({ kind }) => kind === "attachment")
    .map(({ id, fields }) => ({ id, bytes: Buffer.from(`${PDF}%${fields.name ?? fields.title}`) }));
  await seller.attach(files, ops);
  await commit(seller.db, sell(ruleContextOf(seller.db), (await seller.details(assetId)).asset, SALE));
  await seller.syncWithFiles();
  const sold = await seller.details(assetId);
  const records = [...recordsOf(sold), ...(await readProjectRecordsOf(seller.sql, assetId))];
  return { seller, sold, ...(await packOf(seller, disclose(records, disclosureFor(reader, records)))) };
}

const markedIn = (zip) =>
  Object.keys(zip).filter((name) =>
    MARKER.test(`${name} ${strFromU8(zip[name])}`.replace(/[\da-f-]{36}/g, "")),
  );

test("a buyer's pack has no private marker in any name or file, and an heir's has them", async () => {
  const { zip } = await packFor("buyer");
  expect(markedIn(zip)).toEqual([]);
  expect(Object.keys(zip).filter((name) => name.startsWith("files/"))).toEqual([
    "files/Roadster/papers/1 2020-05-19 Oil bill.pdf",
  ]);

  const heirs = (await packFor("heir")).zip;
  expect(markedIn(heirs).filter((name) => name.startsWith("files/"))).toHaveLength(4);
  expect(markedIn(heirs)).toContain("json/entry.json");
  expect(strFromU8(heirs["json/asset.json"])).not.toContain("other car");
});

test.each([
  ["buyer", null, 1],
  ["heir", PRICE, 5],
])(
  "the %s carries on, on the seller's server and after the seller has left it",
  async (reader, amount, papers) => {
    const { seller, sold, bytes } = await packFor(reader);
    const next = await phoneOf();
    const { assets } = await importInto(next, bytes);
    await next.syncWithFiles();
    expect((await importInto(seller, bytes)).steps).toEqual([]);
    expect((await seller.client.call("/account/delete", { password: PASSWORD })).status).toBe(200);
    await server.runHousekeeping();
    await next.sync();

    const details = await next.details(assets[0].asset.id);
    const oilOf = (of) => jobsOf(of).find(({ title }) => title === "Oil");
    expect([sold.asset.archived, details.asset.archived, next.outbox]).toEqual([true, false, []]);
    expect(details.entries.at(-1)).toMatchObject({ event: "sold", owner: "Next owner", amount });
    expect(details.meters).toMatchObject([{ name: "Engine", readings: [{ value: 120 }] }]);
    expect(oilOf(details).due).toBe("2021-05-19");
    const pages = papersOf(await next.shown()).flatMap((paper) => paper.pages);
    expect(pages).toHaveLength(papers);
    for (const { storageKey } of pages)
      expect(strFromU8(await next.api.download(storageKey, "full"))).toMatch(/^%PDF/);
    // The seller's hours are not the new owner's.
    expect((await next.shown("timeEntry")).map(({ fields }) => fields.authorId)).toEqual([seller.client.id]);

    await next.do((context) => markDone({ ...context, today: "2022-01-01" }, oilOf(details)));
    await next.sync();
    expect([oilOf(await next.details(details.asset.id)).due, next.outbox]).toEqual(["2023-01-01", []]);
  },
);
