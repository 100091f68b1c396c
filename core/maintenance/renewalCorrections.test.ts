import { expect, test } from "vitest";
import { deleteEntry } from "../logbook/entryChanges";
import { assetOps, Desk } from "../testing/builders";
import { insuranceOf } from "./expiry";
import { correctRenewal, isExpiryOwedTo, takeRenewalBack } from "./renewalCorrections";
import { renew } from "./renewals";

function renewedUntil(...dates) {
  const desk = new Desk();
  desk.do(() => assetOps({ insuranceExpiry: "2027-03-01" }));
  for (const until of dates) desk.do((context) => renew(context, insuranceOf(desk.details.asset), { until }));
  return desk;
}
const offersExpiryBack = ({ details }) => details.entries.map((entry) => isExpiryOwedTo(details, entry));

test("only the latest renewal offers its expiry back, and not while another phone's says the same", () => {
  expect(offersExpiryBack(renewedUntil("2028-03-01", "2029-03-01"))).toEqual([false, true]);
  expect(offersExpiryBack(renewedUntil("2028-03-01", "2028-03-01"))).toEqual([false, false]);
});

test("a mistyped renewal offers its expiry back even after the asset's was corrected", () => {
  const desk = renewedUntil("2038-03-01");
  desk.do(() => insuranceOf(desk.details.asset).edit({ date: "2028-03-01" }));
  expect(offersExpiryBack(desk)).toEqual([true]);
});

test("deleting two renewals, the older first, leads back to the expiry before both", () => {
  const desk = renewedUntil("2028-03-01", "2029-03-01");
  desk.do(() => deleteEntry(desk.details, desk.details.entries[0]));
  expect(desk.details.entries).toMatchObject([{ expiryBefore: "2027-03-01" }]);
});

test.each([
  [0, "2029-03-01"],
  [1, "2028-09-01"],
])("correcting renewal %i of two leaves the expiry at %s", (index, expiry) => {
  const desk = renewedUntil("2028-03-01", "2029-03-01");
  desk.do(() => correctRenewal(desk.details, desk.details.entries[index], "2028-09-01"));
  expect([desk.details.entries[index].renewedUntil, desk.details.asset.insuranceExpiry]).toEqual([
    "2028-09-01",
    expiry,
  ]);
});

test("a renewal keeps the insurer and the number that it replaced, and taking it back restores them", () => {
  const desk = new Desk();
  const before = { insurer: "Heritage", policyNo: "H-1", insuranceExpiry: "2027-03-01" };
  desk.do(() => assetOps(before));
  const policy = () => insuranceOf(desk.details.asset);
  desk.do((context) => renew(context, policy(), { until: "2028-03-01", issuer: "Lakeside", number: "L-7" }));
  desk.do((context) => renew(context, policy(), { until: "2029-03-01", issuer: "Lakeside" }));
  const until = (day) => desk.details.entries.find(({ renewedUntil }) => renewedUntil === day);
  expect(until("2028-03-01")).toMatchObject({ issuerBefore: "Heritage", numberBefore: "H-1" });
  expect(until("2029-03-01")).toMatchObject({ issuerBefore: "", numberBefore: "" });

  desk.do(() => deleteEntry(desk.details, until("2028-03-01")));
  desk.do(() => takeRenewalBack(policy(), until("2029-03-01")));
  expect(desk.details.asset).toMatchObject(before);
});
