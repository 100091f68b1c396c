import { expect, test } from "vitest";
import { upkeepCost } from "../logbook/timeline";
import { assetOps, contextOn, Desk, usd } from "../testing/builders";
import { groupLikeJobs } from "./likeJobs";
import { hasOnePremium, onSamePolicy, policiesIn, renewPolicy } from "./policy";

function car(fields = {}) {
  const desk = new Desk();
  desk.do(() =>
    assetOps({ insurer: "Heritage", policyNo: "HM-1", insuranceExpiry: "2027-03-01", ...fields }),
  );
  return desk;
}
const assetsOf = (desks) => desks.map(({ details }) => details.asset);

test("the assets that share a row in Due are those that a renewal offers", () => {
  const desks = [{}, { policyNo: "hm 1" }, { insurer: "" }, { insurer: "Lakeside" }, { policyNo: "" }].map(
    car,
  );
  const assets = assetsOf(desks);
  const [row] = groupLikeJobs(desks.map((desk) => desk.job("insurance")));
  expect(row.map(({ assetId }) => assetId)).toEqual([assets[0].id, assets[1].id]);
  expect(onSamePolicy(assets[0], assets)).toEqual([assets[1]]);
});

test("each numbered policy of an active asset is offered once, with its latest expiry", () => {
  const desks = [
    { insuranceExpiry: null },
    { insuranceExpiry: "2028-03-01" },
    {},
    { policyNo: "" },
    { policyNo: "OLD", archived: true },
    { insurer: "Anchor", policyNo: "A-9" },
  ].map(car);
  expect(policiesIn(assetsOf(desks))).toMatchObject([
    { insurer: "Anchor", policyNo: "A-9", insuranceExpiry: "2027-03-01" },
    { insurer: "Heritage", policyNo: "HM-1", insuranceExpiry: "2028-03-01" },
  ]);
});

test.each([
  [[null, null], true],
  [[usd(700), usd(700)], true],
  [[usd(700), usd(250)], false],
  [[usd(700), null], false],
])("premiums of %j are one premium: %s", (premiums, isOne) => {
  expect(hasOnePremium(assetsOf(premiums.map((premium) => car({ premium }))))).toBe(isOne);
});

test("a policy that moves to another insurer stays one policy, and its cost counts once", () => {
  const desks = [car({ agreedValue: usd(100) }), car({ agreedValue: usd(200) })];
  const [first, second] = assetsOf(desks);
  const details = { until: "2028-03-01", cost: usd(900), issuer: "Lakeside", number: "L-7" };
  const changes = renewPolicy(
    contextOn("2027-01-06"),
    [{ asset: first }, { asset: second, agreedValue: usd(250) }],
    details,
  );
  desks.forEach((desk, index) => desk.do(() => changes[index]));

  expect(policiesIn(assetsOf(desks))).toMatchObject([{ insurer: "Lakeside", policyNo: "L-7" }]);
  expect(assetsOf(desks)).toMatchObject([
    { insuranceExpiry: "2028-03-01", agreedValue: usd(100) },
    { insuranceExpiry: "2028-03-01", agreedValue: usd(250) },
  ]);
  expect(desks.map(({ details }) => upkeepCost(details.entries))).toEqual([[usd(900)], []]);
});
