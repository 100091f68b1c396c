import { expect, test } from "vitest";
import { assetOps, Desk } from "../testing/builders";
import { previewAssets, previewHistories } from "../testing/sheets";

function detailsOf(fields) {
  const desk = new Desk();
  desk.do(() => assetOps(fields));
  return desk.details;
}

const alvis = detailsOf({ name: "1961 Alvis TD21", year: 1961, make: "Alvis", model: "TD21" });
const jaguar = detailsOf({ name: "Jaguar E-Type S1" });

test("a row that only describes an asset is asked about, unless its year is another", async () => {
  const kindsAskedFor = async (year) => {
    const sheet = `Name,Type,Year\nAlvis TD21,car,${year}`;
    return (await previewAssets(sheet, {}, { collection: [alvis] })).questions.map(({ kind }) => kind);
  };
  expect(await kindsAskedFor(1961)).toContain("sameAsset");
  expect(await kindsAskedFor(1959)).not.toContain("sameAsset");
});

test("history under part of an asset's name waits for an answer, and a ditto mark is the asset above", async () => {
  const sheet =
    "Vehicle,Date,Work\nAlvis,2020-01-02,Oil\nditto,2020-02-03,Plugs\nE-Type,2020-03-04,Clutch\nMower,2020-04-05,Blade";
  const { logbooks, questions } = await previewHistories(sheet, [alvis, jaguar]);
  expect(logbooks.map(({ entries }) => entries.length)).toEqual([2]);
  expect(questions.filter(({ assumed }) => assumed === undefined)).toMatchObject([{ example: "E-Type" }]);
});
