import { remove, restore } from "@restoration/core/records/ops";
import { assetOps, newId } from "@restoration/core/testing/builders";
import { opOf, projectOps } from "@restoration/core/testing/projects";
import { termsOf } from "@restoration/core/testing/search";
import { expect, test } from "vitest";
import { Phone } from "../../testing/phone";
import { commit } from "../commit";
import { readCollection, readHiddenCount } from "./collection";

async function collection() {
  const phone = await Phone.of();
  const [car] = assetOps({ name: "Fastback", make: "Ford", vin: "7R02C-154321" });
  const [boat] = assetOps({ name: "Loon", type: "boat", history: "Laid up for decades. New clutch." });
  const work = (title, date) => opOf("entry", car, { type: "service", title, date });
  const entries = [
    work("Ford dealer's service", "1968"),
    work("Clutch cable", "1974"),
    work("Clutch", "2019-05-22"),
  ];
  const certificate = opOf("certificate", car, { name: "MOT", issuer: "Hill Garage" });
  const [project] = projectOps(car.id, {}, []);
  const file = { mediaType: "image/jpeg", authorId: newId() };
  const files = [
    opOf("attachment", car, { ...file, place: "entry", holderId: entries[1].id, title: "Warranty" }),
    opOf("attachment", project, { ...file, place: "album", caption: "Warranty plate" }),
  ];
  const write = (...ops) => commit(phone.db, [ops]);
  await write(car, boat, ...entries, certificate, project, ...files);
  const filterOf = (query, show = "all") => ({ terms: termsOf(query), show, sort: "name", currency: "USD" });
  const search = (query, show?) =>
    phone.db.use((sql) => readCollection(sql, filterOf(query, show), "2027-01-06", 50));
  const hitIds = async (query) =>
    (await search(query)).flatMap(({ hits }) => hits.records.map(({ id }) => id));
  const hidden = (query, show) => phone.db.use((sql) => readHiddenCount(sql, filterOf(query, show)));
  return { car, boat, entries, certificate, project, files, write, search, hitIds, hidden };
}

test("a hit is the record that has what the card does not show, newest first", async () => {
  const { car, boat, entries, search, hitIds } = await collection();
  expect(await search("ford")).toMatchObject([
    { card: { name: "Fastback" }, hits: { records: [], isOnCard: [1] } },
  ]);
  expect(await hitIds("ford clutch")).toEqual([entries[2].id, entries[1].id]);
  expect(await search("ford clutch")).toMatchObject([{ hits: { entries: 2, pages: 0 } }]);
  expect(await hitIds("May 22, 2019")).toEqual([entries[2].id]);
  expect(await hitIds("c1543")).toEqual([car.id]);
  expect(await hitIds("decade")).toEqual([boat.id]);
  expect(await hitIds("') or 1 --")).toEqual([]);
});

test("what is edited, deleted or restored is found as it now is, with all that it holds", async () => {
  const { entries, certificate, project, files, write, hitIds } = await collection();
  await write({ ...entries[2], op: "edit", fields: { title: "Gearbox" } });
  expect(await hitIds("gearbox")).toEqual([entries[2].id]);
  await write(remove(entries[1]), remove(project), remove(certificate));
  expect([await hitIds("cable"), await hitIds("warranty"), await hitIds("hill")]).toEqual([[], [], []]);
  await write(restore(entries[1]), restore(project), restore(certificate));
  expect(await hitIds("hill garage")).toEqual([certificate.id]);
  expect((await hitIds("warranty")).sort()).toEqual(files.map(({ id }) => id).sort());
});

test("matches that the filter hides are counted", async () => {
  const { hidden } = await collection();
  expect([
    await hidden("clutch", "boat"),
    await hidden("clutch", "archived"),
    await hidden("clutch", "all"),
  ]).toEqual([1, 2, 0]);
});
