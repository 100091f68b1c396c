import { describe, expect, test } from "vitest";
import { upkeepCost } from "../logbook/timeline";
import { remove, restore } from "../records/ops";
import { assetOps, Desk, newId, usd } from "../testing/builders";
import { opOf } from "../testing/projects";
import { papersIn } from "../papers/paper";
import { expiriesOf, findExpiry, papersFor, setNotRenewing } from "./expiry";
import { completionsOf } from "./job";
import { correctRenewal, isExpiryOwedTo } from "./renewalCorrections";
import { proposedExpiry, renew } from "./renewals";

const DATE = "2027-03-01";

function carWithFourExpiries(mot = {}) {
  const desk = new Desk();
  const [asset] = desk.do(() => assetOps({ insuranceExpiry: DATE, registrationExpiry: DATE }));
  desk.do(() => opOf("certificate", asset, { name: "MOT", expiry: DATE, ...mot }));
  desk.do(() => opOf("certificate", asset, { name: "Road tax", expiry: DATE }));
  return desk;
}
const expiryOf = (desk, name) => findExpiry(desk.details, desk.job(name));
const paperFor = ({ asset, paperFields }) =>
  opOf("attachment", asset.record, { ...paperFields, mediaType: "application/pdf", authorId: newId() });

describe.each(["insurance", "registration", "MOT"])("%s", (name) => {
  test("is a critical deadline while it has a date, with the notice that its owner sets", () => {
    const desk = carWithFourExpiries();
    expect(desk.job(name)).toMatchObject({
      critical: true,
      isDeadline: true,
      due: DATE,
      remindFrom: "2027-01-30",
    });
    desk.do(() => expiryOf(desk, name).edit({ lead: 0 }));
    expect(desk.job(name).remindFrom).toBe(DATE);
    desk.do(() => expiryOf(desk, name).edit({ date: null }));
    expect(desk.job(name)).toBeUndefined();
  });

  test("is closed by not renewing until it is renewed, which moves no other expiry", () => {
    const desk = carWithFourExpiries();
    desk.do(() => setNotRenewing(expiryOf(desk, name), true));
    expect(desk.job(name).closed).toBe(true);
    desk.do((context) => renew(context, expiryOf(desk, name), { until: "2028-03-01", number: "N-2" }));
    expect(desk.job(name)).toMatchObject({ due: "2028-03-01", closed: undefined });
    expect(expiriesOf(desk.details).filter(({ date }) => date !== DATE)).toMatchObject([{ number: "N-2" }]);
    expect(completionsOf(desk.job(name), desk.details.entries)).toMatchObject([{ expiryBefore: DATE }]);
    expect(completionsOf(desk.job("Road tax"), desk.details.entries)).toEqual([]);
  });

  test("follows a corrected renewal, and is owed to it whatever else was renewed since", () => {
    const desk = carWithFourExpiries();
    desk.do((context) => renew(context, expiryOf(desk, name), { until: "2038-03-01" }));
    desk.do((context) => renew(context, expiryOf(desk, "Road tax"), { until: "2028-03-01" }));
    desk.do(() => correctRenewal(desk.details, desk.details.entries[0], "2028-03-01"));
    expect(desk.job(name).due).toBe("2028-03-01");
    expect(isExpiryOwedTo(desk.details, desk.details.entries[0])).toBe(true);
  });

  test("has only its own papers", () => {
    const desk = carWithFourExpiries();
    desk.do(() => expiriesOf(desk.details).map(paperFor));
    const expiry = expiryOf(desk, name);
    expect(papersFor(expiry, papersIn(desk.details))).toMatchObject([{ pages: [expiry.paperFields] }]);
  });
});

test.each([
  ["2027-03-01", 24, "2029-03-01"],
  ["2026-08-31", 6, "2027-02-28"],
  ["2026-10-31", 1, "2027-01-31"],
  ["2023-01-06", 24, "2029-01-06"],
])("%s with a term of %i months, renewed on 2027-01-06, proposes %s", (date, termMonths, proposal) => {
  expect(proposedExpiry({ date, termMonths }, "2027-01-06")).toBe(proposal);
});

test("a monthly certificate is not due all month", () => {
  expect(carWithFourExpiries({ termMonths: 1 }).job("MOT").remindFrom).toBe("2027-02-22");
  expect(carWithFourExpiries({ termMonths: 1, notifyDaysBefore: 60 }).job("MOT").remindFrom).toBe(
    "2027-02-02",
  );
});

test("a deleted certificate takes its job and papers, and leaves its renewals and their cost", () => {
  const desk = carWithFourExpiries({ issuer: "Hill Garage" });
  const mot = expiryOf(desk, "MOT");
  desk.do((context) => [...renew(context, mot, { until: "2028-03-01", cost: usd(55) }), paperFor(mot)]);
  const { record } = desk.details.certificates[0];
  const shown = () => [!!desk.job("MOT"), desk.details.attachments.length];

  desk.do(() => remove(record));
  expect(shown()).toEqual([false, 0]);
  expect(desk.details.entries).toMatchObject([{ title: "MOT" }]);
  expect(upkeepCost(desk.details.entries)).toEqual([usd(55)]);
  expect(isExpiryOwedTo(desk.details, desk.details.entries[0])).toBe(false);

  desk.do(() => restore(record));
  expect(shown()).toEqual([true, 1]);
});
