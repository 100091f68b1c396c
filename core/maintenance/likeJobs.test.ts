import { expect, test } from "vitest";
import { assetOps, Desk } from "../testing/builders";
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
