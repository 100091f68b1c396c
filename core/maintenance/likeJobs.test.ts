import { expect, test } from "vitest";
import { assetOps, Desk } from "../testing/builders";
import { days, Garage, miles } from "../testing/garage";
import { groupLikeJobs } from "./likeJobs";

function insuranceOf([name, policyNo, insuranceExpiry]) {
  const desk = new Desk();
  desk.do(() => assetOps({ insurer: "Sample Mutual", policyNo, insuranceExpiry }));
  return { ...desk.job("insurance"), name };
}

test("assets are alike when their policy and its expiry are, however the number is typed", () => {
  const jobs = [
    ["A", "P-1", "2027-03-01"],
    ["B", "p 1", "2027-03-01"],
    ["C", "P-1", "2027-04-01"],
    ["D", "P-2", "2027-03-01"],
    ["E", "", "2027-03-01"],
    ["F", "", "2027-03-01"],
  ].map(insuranceOf);
  expect(groupLikeJobs(jobs).map((group) => group.map(({ name }) => name).join(""))).toEqual([
    "AB",
    "C",
    "D",
    "E",
    "F",
  ]);
});

test.each([
  ["a deadline that its meter has made due stands alone", days(365, 3000), [2, 1, 1]],
  [
    "chores that ask for a reading are apart from those that need doing",
    { kind: "meter", meter: 3000 },
    [2, 2],
  ],
])("%s", (_, schedule, sizes) => {
  const jobs = [100, 200, 2900, 3100].map((reading) => {
    const garage = new Garage(schedule);
    garage.edit({ critical: true });
    garage.done("2027-01-06", miles(0));
    garage.today = "2027-06-01";
    garage.read(reading);
    return garage.job("job");
  });
  expect(groupLikeJobs(jobs).map((group) => group.length)).toEqual(sizes);
});
