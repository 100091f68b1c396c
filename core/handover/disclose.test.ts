import { describe, expect, test } from "vitest";
import { assetDetailsOf } from "../assets/assetDetails";
import { jobsOf } from "../maintenance/job";
import { findProblem } from "../records/kind";
import { kindNamed } from "../records/kinds";
import { withoutOrphans } from "../records/orphans";
import { IN_ACCOUNT } from "../records/ops";
import { referencesIn } from "../sync/access";
import { assetOps, Desk, listFor, newId, randomFrom, usd } from "../testing/builders";
import { opOf, projectOps } from "../testing/projects";
import { disclose } from "./disclose";
import { disclosureFor, EVERYTHING, READERS, SECTIONS } from "./disclosure";
import { dossierContentsOf } from "./dossierContents";

const PRICE = 987_654;
const price = { hundredths: PRICE, currency: "USD" };

/** Everything that is private says SECRET or costs PRICE, and everything that a buyer should see says OPEN. */
function markedRecords() {
  const desk = new Desk();
  const secrets = ["titleNo", "keptAt", "insurer", "policyNo", "insurerContact", "archiveNotes"];
  const fields = Object.fromEntries(secrets.map((field) => [field, `SECRET ${field}`]));
  const [asset, job] = desk.do(() =>
    assetOps(
      { ...fields, vin: "OPEN vin", agreedValue: price, premium: price, history: "OPEN story" },
      { templates: listFor("car"), today: desk.today },
    ),
  );
  const add = (kind, parent, given) => desk.do(() => opOf(kind, parent, given))[0];
  const authorId = newId();
  const attach = (parent, given) =>
    add("attachment", parent, { mediaType: "image/jpeg", authorId, name: "SECRET.jpg", ...given });
  const log = (given) => add("entry", asset, { date: "2026-05-01", ...given });

  add("fact", asset, { label: "Engine number", value: "OPEN engine", isPublic: true });
  add("fact", asset, { label: "SECRET key", value: "SECRET place" });
  add("fact", asset, { label: "Purchase price", value: "9876.54", isPublic: true });
  const certificate = add("certificate", asset, {
    name: "OPEN licence",
    number: "SECRET number",
    issuer: "SECRET harbour",
  });
  attach(asset, { place: "certificate", holderId: certificate.id });
  const bill = log({
    type: "service",
    title: "OPEN rebuild",
    amount: price,
    note: "SECRET haggling. Paid $9,876.54",
    activityIds: [job.id],
    readings: [{ value: 81_200, unit: "mi" }],
  });
  log({ type: "service", amount: price, privateNote: "SECRET cell" });
  attach(asset, { place: "entry", holderId: bill.id, isPublic: true });
  attach(asset, { place: "filed", title: "SECRET letter", entryId: bill.id });
  for (const place of ["title", "registration", "policy", "unfiled"])
    attach(asset, { place, caption: "SECRET" });
  const valuation = log({ type: "valuation", amount: price, by: "SECRET valuer" });
  attach(asset, { place: "entry", holderId: valuation.id, title: "OPEN report", isPublic: true });
  log({ type: "note", note: "SECRET leak" });
  log({
    type: "renewal",
    renewal: "insurance",
    renewedUntil: "2027-05-01",
    numberBefore: "SECRET old",
    issuerBefore: "SECRET firm",
    amount: price,
  });
  log({ type: "history", event: "bought", owner: "OPEN owner", amount: price });
  attach(asset, { place: "album", caption: "OPEN photo" });
  attach(asset, { place: "album", category: "reference", caption: "SECRET photo" });

  const vendor = add("vendor", IN_ACCOUNT, { name: "Vendor", contactNote: "SECRET contact" });
  for (const [name, status] of [
    ["OPEN respray", "done"],
    ["SECRET plan", "active"],
  ]) {
    const [project, component] = desk.do(() => projectOps(asset.id, { name, status }, ["Paint"]));
    const task = add("task", project, { title: "SECRET task" });
    add("timeEntry", project, {
      authorId,
      date: "2026-01-01",
      minutes: 90,
      note: "SECRET time",
      taskId: task.id,
    });
    add("note", project, { authorId, date: "2026-01-01", body: "SECRET note" });
    add("member", project, { email: "secret@example.com", state: "invited" });
    const invoice = add("invoice", project, { vendorId: vendor.id, date: "2026-01-02" });
    add("invoiceLine", project, { invoiceId: invoice.id, componentId: component.id, amount: PRICE });
    attach(project, {
      place: "invoice",
      holderId: invoice.id,
      ...(status === "done" && { title: "OPEN paint bill", isPublic: true }),
    });
    attach(project, {
      place: "album",
      category: "before",
      caption: status === "done" ? "OPEN before" : "SECRET before",
    });
  }
  return desk.live;
}

const records = markedRecords();
const marksIn = (some, mark) => new Set(JSON.stringify(some).match(new RegExp(`${mark}[ .\\w]*`, "gi")));
const forReader = (reader) => disclose(records, disclosureFor(reader, records));

test.each(["buyer", "judge"])("nothing private, and no price, goes to a %s", (reader) => {
  expect(marksIn(forReader(reader), "SECRET")).toEqual(new Set());
  expect(JSON.stringify(forReader(reader).map(({ fields }) => fields))).not.toMatch(/987654"?[,}]|876\.54/);
});

test("an insurer gets the values and their source, and nothing else that is private", () => {
  expect(marksIn(forReader("insurer"), "SECRET")).toEqual(new Set(["SECRET valuer"]));
  expect(dossierContentsOf(forReader("insurer")).restorations).toMatchObject([
    { spent: usd(9876.54), hours: 1.5 },
  ]);
});

test("a buyer gets all that is open, and can carry on with the jobs and the meter", () => {
  const disclosed = forReader("buyer");
  expect(marksIn(disclosed, "OPEN")).toEqual(marksIn(records, "OPEN"));
  const [before, after] = [records, disclosed].map((some) =>
    assetDetailsOf(some.filter(({ projectId }) => !projectId)),
  );
  expect(jobsOf(after)).toEqual(jobsOf(before));
  expect(after.meters).toEqual(before.meters);
});

test("a judge gets no service record, but still the mileage", () => {
  const { work, details } = dossierContentsOf(forReader("judge"));
  expect(work).toEqual([]);
  expect(details.meters[0].readings).toMatchObject([{ value: 81_200 }]);
});

test("with everything on, only file names and contributors' addresses stay behind", () => {
  const left = [...marksIn(records, "SECRET")].filter(
    (mark) => !marksIn(disclose(records, EVERYTHING), "SECRET").has(mark),
  );
  expect(left.sort()).toEqual(["SECRET.jpg", "secret"]);
});

test("papers are numbered by date, and one whose holder stays behind still goes", () => {
  expect(dossierContentsOf(forReader("buyer")).papers).toMatchObject([
    { number: 1, title: "OPEN paint bill", date: "2026-01-02", type: "invoice" },
    { number: 2, title: "OPEN rebuild", entryId: expect.any(String) },
    { number: 3, title: "OPEN report", entryId: null },
  ]);
});

describe("whatever is chosen", () => {
  const random = randomFrom(19);
  const choices = [
    ...READERS.map((reader) => disclosureFor(reader, records)),
    ...Array.from({ length: 200 }, () => ({
      sections: SECTIONS.filter(() => random.chance(0.5)),
      photoIds: random.pick([[], "all"]),
    })),
  ];

  test("each record could be stored, and names only records that go with it", () => {
    for (const choice of choices) {
      const disclosed = disclose(records, choice);
      const ids = disclosed.map(({ id }) => id);
      expect(withoutOrphans(disclosed)).toHaveLength(disclosed.length);
      for (const { kind, fields } of disclosed) {
        expect(findProblem(kindNamed(kind), fields, true, "2027-01-06")).toBeNull();
        expect(referencesIn(kindNamed(kind), fields).filter(([, id]) => !ids.includes(id))).toEqual([]);
      }
    }
  });
});
