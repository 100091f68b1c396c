// Phones rebuild their lists only when RULES_VERSION changes. If a rule changes and this test passes, add its case here.
import { kindNamed } from "@restoration/core/records/kinds";
import { create, IN_ACCOUNT, inAsset } from "@restoration/core/records/ops";
import { usd } from "@restoration/core/testing/builders";
import { createHash } from "node:crypto";
import { expect, test } from "vitest";
import { Phone, summariesIn } from "../../testing/phone";
import { commit } from "../commit";
import { RULES_VERSION } from "./rebuild";

const SCHEDULES = [
  { kind: "days", every: 21 },
  { kind: "days", every: 365, meter: 3000 },
  { kind: "months", every: 6 },
  { kind: "monthEnd", every: 12 },
  { kind: "yearly", on: "03-31" },
  { kind: "once" },
  { kind: "meter", meter: 10_000, meterUnit: "km" },
];
const REASONS = ["estimated", "proposed", "chosen", "postponed", "skipped"];
const WORK_DONE = [[], ["2025"], ["2026-11-01"], ["2026-03-10", "2027-01-05"]];
const ASSETS = [
  {
    type: "car",
    name: "Citroën 2",
    make: "Citroën",
    model: "DS",
    year: 1961,
    vin: "DS-19 4",
    condition: 4,
  },
  {
    type: "boat",
    name: "Riva",
    laidUpUntil: "2027-04-15",
    insurer: "Hagerty",
    policyNo: "P 1",
    insuranceExpiry: "2027-02-01",
  },
  {
    type: "tractor",
    name: "Fergie",
    history: "Barn find",
    registrationExpiry: "2026-03-31",
    registrationNotRenewed: "2026-03-31",
  },
  { type: "bicycle", name: "Sold", archived: true },
];

const ops = [];

function add(kind, parentOf, fields) {
  const id = `00000000-0000-4000-8000-${String(ops.length).padStart(12, "0")}`;
  ops.push(create(kindNamed(kind), id, parentOf(id), fields));
  return id;
}

function addJobs(parent, schedule, reason) {
  for (const [index, dates] of WORK_DONE.entries()) {
    const traits = {
      critical: index % 2 === 0,
      pausesInLayUp: index < 2,
      notifyDaysBefore: index === 2 ? 20 : null,
    };
    const setDue = { date: index === 1 ? "2027-01-10" : "2027-03-31", reason, on: "2027-01-03" };
    const id = add("activity", parent, { title: `${schedule.kind} ${reason}`, schedule, setDue, ...traits });
    for (const date of dates)
      add("entry", parent, { type: "service", title: "Work", date, activityIds: [id] });
  }
}

function addLogbook(parent) {
  add("certificate", parent, { name: "MOT", number: "4471", issuer: "Hill Garage", expiry: "2027-01-30" });
  add("certificate", parent, { name: "Permit", expiry: "2027-01-30", termMonths: 1 });
  add("meter", parent, { name: "Generator", unit: "h", serialNo: "G-17" });
  add("fact", parent, { label: "Stored at", value: "North barn" });
  add("entry", parent, { type: "valuation", date: "2019", amount: usd(50_000), by: "Appraiser" });
  add("entry", parent, { type: "valuation", date: "2026-05-01", amount: usd(60_000) });
  add("entry", parent, { type: "condition", date: "2026-05-01", condition: 2 });
  add("entry", parent, { type: "award", date: "2026-08", title: "Concours", note: "Best in class" });
  add("entry", parent, { type: "reading", date: "2026-01-01", readings: [{ value: 81_200, unit: "mi" }] });
  add("entry", parent, { type: "reading", date: "2027-01-02", readings: [{ value: 84_000, unit: "mi" }] });
}

function addProject(assetId) {
  const projectId = add("project", (id) => ({ assetId, projectId: id }), {
    name: "Rebuild",
    currency: "USD",
  });
  const parent = () => ({ assetId, projectId });
  const componentId = add("component", parent, { name: "Engine" });
  const vendorId = add("vendor", () => IN_ACCOUNT, { name: "Moss" });
  const partId = add("part", parent, { name: "Piston", vendorId, componentId, estUnitPrice: 1999 });
  add("part", parent, { name: "Gasket", vendorId, componentId, estUnitPrice: 450 });
  const invoiceId = add("invoice", parent, { vendorId, date: "2027-01-02", tax: 100 });
  add("invoiceLine", parent, { invoiceId, partId, componentId, amount: 2150 });
  add("timeEntry", parent, { authorId: assetId, date: "2027-01-02", minutes: 90 });
}

test("RULES_VERSION is the fingerprint of what today's rules put in the lists", async () => {
  for (const fields of ASSETS) {
    const assetId = add("asset", inAsset, fields);
    const parent = () => inAsset(assetId);
    for (const schedule of SCHEDULES) for (const reason of REASONS) addJobs(parent, schedule, reason);
    addLogbook(parent);
  }
  addProject(add("asset", inAsset, { type: "other", name: "Bare" }));
  const phone = await Phone.of();
  phone.now = () => Date.parse("2027-01-06");
  await commit(phone.db, [ops]);

  const summaries = JSON.stringify(await summariesIn(phone.sql));
  const fingerprint = createHash("sha256").update(summaries).digest("hex").slice(0, 12);
  expect(RULES_VERSION, `The rules have changed. In rebuild.ts, set it to "${fingerprint}"`).toBe(
    fingerprint,
  );
});
