// Version 0.2.0 stored the same story, of 3 and 6 January 2027, for four assets. Each is named for how much of it was sent.
import { conditionOf, timelineOf, upkeepCost } from "@restoration/core/logbook/timeline";
import { deleteEntry } from "@restoration/core/logbook/entryChanges";
import { markDone } from "@restoration/core/maintenance/activityChanges";
import { jobsOf } from "@restoration/core/maintenance/job";
import { remove } from "@restoration/core/records/ops";
import { assetOps, usd } from "@restoration/core/testing/builders";
import { previewAssets, previewHistory } from "@restoration/core/testing/sheets";
import { unzipSync } from "fflate";
import { readFileSync } from "node:fs";
import path from "node:path";
import { expect, test } from "vitest";
import { restore } from "../../../server/backup/restore";
import { copyOfFormat, ownerAt, phoneIn } from "../../testing/formats/open";
import { nodeSqlite } from "../../testing/nodeSqlite";
import { Phone } from "../../testing/phone";
import { jobsInDue } from "../../testing/dueJobs";

const FORMAT = "2-maintenance";
const SHOWN = ["Synced", "Half sent", "Unsent"];

// Each open job's due date, first day of notice, and reason. The comments give 0.2.0's where it was wrong.
const JOBS = {
  "form's date": ["2026-06-01", "2026-05-02", undefined], // 2028-01-03
  confirmed: ["2026-06-01", "2026-05-02", undefined], // 2028-01-03
  "new interval": ["2027-01-30", "2027-01-23", undefined], // 2027-04-06
  "three weeks": ["2027-01-27", "2027-01-22", "proposed"], // with notice from 2026-12-28
  postponed: ["2027-01-13", "2027-01-13", "postponed"], // with notice from 2027-01-06
  estimated: ["2028-01-06", "2027-12-07", "estimated"],
  typed: ["2027-04-01", "2027-03-02", "chosen"],
  skipped: ["2027-03-07", "2027-02-28", "skipped"],
  reopened: ["2027-01-06", "2026-12-30", "chosen"],
  yearly: ["2027-04-14", "2027-03-15", "postponed"],
  "own notice": ["2027-07-25", "2027-06-25", "proposed"],
  "two bills": ["2027-04-06", "2027-03-30", undefined],
  // Postponed to 13 January, and then logged as done on the 2nd.
  overtaken: ["2027-04-02", "2027-03-26", undefined],
};

const datesOf = (jobs) =>
  Object.fromEntries(
    jobs.map(({ title, due, remindFrom, dateReason }) => [title, [due, remindFrom, dateReason]]),
  );
const jobIn = (details, title) => jobsOf(details).find((job) => job.title === title);

async function detailsOf(phone, name) {
  const assets = await phone.shown("asset");
  return phone.details(assets.find(({ fields }) => fields.name === name).id);
}

async function expectWhole(phone, name) {
  const details = await detailsOf(phone, name);
  const inDue = (await jobsInDue(phone.sql, "2027-01-06"))
    .flat()
    .filter((job) => job.assetId === details.asset.id);
  expect(datesOf(jobsOf(details)), name).toMatchObject(JOBS);
  expect(datesOf(inDue), name).toEqual(datesOf(jobsOf(details).filter(({ title }) => title !== "finished")));
  expect(timelineOf(details).filter(({ title }) => title === "two bills")).toHaveLength(2);
  expect([upkeepCost(details.entries), conditionOf(details)]).toEqual([[usd(175)], 2]);
}

test.each(SHOWN)("before any sync, the asset %s has its right dates, bills and condition", async (name) => {
  const phone = await phoneIn(copyOfFormat(FORMAT));
  await phone.db.rebuildSummaries();
  await expectWhole(phone, name);

  const details = await detailsOf(phone, name);
  await phone.do(() =>
    deleteEntry(
      details,
      details.entries.find(({ type }) => type === "condition"),
    ),
  );
  for (const title of ["reopened", "skipped"])
    await phone.do((context) => markDone(context, jobIn(details, title)));
  const after = await detailsOf(phone, name);
  expect([conditionOf(after), jobIn(after, "reopened").closed, jobIn(after, "skipped").due]).toEqual([
    4,
    true,
    "2027-02-06",
  ]);
});

test("a standard list's job that was changed to 21 days loses its 30 days of notice", async () => {
  const phone = await phoneIn(copyOfFormat(FORMAT));
  expect(phone.db.state.getState().account.listItems).toMatchObject([
    { schedule: { every: 21 }, notifyDaysBefore: null },
  ]);
});

test.each(["server", "restored"])(
  "waiting and parked work goes up to the %s folder, and all copies agree",
  async (data) => {
    const folder = copyOfFormat(FORMAT);
    await restore(path.join(folder, "backup"), path.join(folder, "restored"));
    const client = await ownerAt(path.join(folder, data));
    await client.subscribe("professional");
    const [phone, newPhone] = [await phoneIn(folder, client), await Phone.of(client)];
    await phone.db.rebuildSummaries();
    await phone.sync();
    await newPhone.sync();

    expect(phone.outbox).toEqual([]);
    expect(await phone.shown()).toEqual(await newPhone.shown());
    for (const name of [...SHOWN, "Refused"]) await expectWhole(phone, name);
    // The phone upgraded this job beside an entry that another phone had deleted.
    expect(jobIn(await detailsOf(phone, "Synced"), "deleted elsewhere").due).toBe("2027-01-20");
  },
);

test.each([
  [
    "moves",
    (record) => ({
      ...remove(record),
      op: "edit",
      fields: { setDue: { date: "2027-05-05", reason: "chosen", on: "2027-01-07" } },
    }),
    "2027-05-05",
  ],
  ["deletes", remove, undefined],
])("the upgrade's own correction of a date gives way to a phone that %s the job", async (_, opFor, due) => {
  const folder = copyOfFormat(FORMAT);
  const client = await ownerAt(path.join(folder, "server"));
  await client.subscribe("professional");
  const phone = await phoneIn(folder, client);
  const { record } = (await detailsOf(phone, "Half sent")).activities.find(
    ({ title }) => title === "overtaken",
  );
  await client.seed([[opFor(record)]]);
  await phone.sync();
  expect([phone.outbox, jobIn(await detailsOf(phone, "Half sent"), "overtaken")?.due]).toEqual([[], due]);
});

test("a migration that is cut short changes nothing, and the next start does it whole", async () => {
  const folder = copyOfFormat(FORMAT);
  const sql = nodeSqlite(path.join(folder, "phone.db"));
  const before = await sql.all("select * from records", []);
  const run = (text, params) =>
    text.includes("into outbox") ? Promise.reject(new Error("Disk full")) : sql.run(text, params);
  await expect(Phone.of(undefined, { ...sql, run })).rejects.toThrow("Disk full");
  expect(await sql.all("select * from records", [])).toEqual(before);
  await sql.close();

  const phone = await phoneIn(folder);
  await phone.db.rebuildSummaries();
  await expectWhole(phone, "Half sent");
});

test("the zip that 0.2.0 exported imports without a question or a stray column", async () => {
  const zip = unzipSync(readFileSync(path.join(copyOfFormat(FORMAT), "export.zip")));
  const { assets, problems, questions } = await previewAssets(zip["csv/asset.csv"]);
  expect([problems, questions]).toEqual([[], []]);
  expect(assets).toMatchObject(SHOWN.map((name) => ({ fields: { name, type: "car" }, facts: [] })));

  const phone = await Phone.of();
  const [{ id }] = await phone.do(() => assetOps(assets[0].fields));
  const history = await previewHistory(zip["csv/entry.csv"], await phone.details(id));
  const entries = history.entries.map(({ fields }) => fields);
  expect([history.problems, entries.length, upkeepCost(entries)]).toEqual([[], 13, [usd(175)]]);
  expect(entries.filter(({ note }) => note)).toEqual([]);
});
