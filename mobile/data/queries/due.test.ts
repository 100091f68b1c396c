import { addDays } from "@restoration/core/dates/day";
import { markDone } from "@restoration/core/maintenance/activityChanges";
import { openJobsOf, statusOf } from "@restoration/core/maintenance/job";
import { groupLikeJobs } from "@restoration/core/maintenance/likeJobs";
import {
  endLayUp,
  isDueChore,
  layUp,
  noteDefect,
  postponeJobs,
  coveredByAllDone,
} from "@restoration/core/maintenance/rounds";
import { assetOps, contextOn, listFor, randomFrom } from "@restoration/core/testing/builders";
import { expect, test } from "vitest";
import { jobsInDue } from "../../testing/dueJobs";
import { Phone } from "../../testing/phone";
import { commit } from "../commit";
import { readAssets } from "./assets";
import { readCollection } from "./collection";
import { readDueCount, readDueList } from "./due";
import { readSelectableAssets } from "./dueChores";
import { EVERY_ROW, NO_FILTER } from "./dueFilter";
import { readPlaces } from "./places";

const TODAY = "2027-01-06";
const POLICY = { insurer: "Sample Mutual", policyNo: "SM-1", insuranceExpiry: "2027-01-16" };

/** Its start-up and its battery are overdue. */
const tractor = (name, fields = {}, today = "2026-12-01") =>
  assetOps({ type: "tractor", name, ...fields }, { templates: listFor("tractor"), today });

async function phoneWith(assets) {
  const phone = await Phone.of();
  phone.now = () => Date.parse(`${TODAY}T12:00`);
  await commit(phone.db, assets);
  return phone;
}

const listOf = ({ sql }, filter = {}, limit = 1000) =>
  readDueList(sql, { ...NO_FILTER, ...filter }, TODAY, limit);
const choresIn = ({ assets }) =>
  assets.map(({ card, chores }) => `${card.name}: ${chores.map(({ title }) => title)}`);
const idsOf = (jobs) => jobs.map(({ id }) => id).sort();

test.each([1, 2, 3])(
  "every open job is in its own part of Due once, however it is paged (seed %i)",
  async (seed) => {
    const random = randomFrom(seed);
    const assets = Array.from({ length: 30 }, (_, index) =>
      tractor(
        `Tractor ${index}`,
        {
          keptAt: random.pick(["", "Barn", "Shed"]),
          archived: random.chance(0.1),
          ...(random.chance(0.4) && POLICY),
        },
        addDays(TODAY, -random.pick([0, 25, 100, 350, 400])),
      ),
    );
    const phone = await phoneWith(assets);
    const jobs = (await Promise.all(assets.map(([{ id }]) => phone.details(id)))).flatMap(openJobsOf);
    const later = jobs.filter((job) => statusOf(job, TODAY) === "upcoming");
    const deadlines = jobs.filter((job) => job.isDeadline && !later.includes(job));
    const chores = jobs.filter((job) => isDueChore(job, TODAY));
    expect((await jobsInDue(phone.sql, TODAY)).map(idsOf)).toEqual([deadlines, chores, later].map(idsOf));

    const byPlace = ["", "barn", "shed"].map((placeKey) =>
      jobsInDue(phone.sql, TODAY, { ...NO_FILTER, placeKey }),
    );
    expect(idsOf((await Promise.all(byPlace)).flat(2))).toEqual(idsOf(jobs));

    const rowsIn = (list) => [...list.deadlines, ...list.assets, ...list.later];
    const whole = await listOf(phone);
    expect(whole.deadlines).toHaveLength(groupLikeJobs(deadlines).length);
    for (const limit of [1, 10, 40]) {
      const page = await listOf(phone, {}, limit);
      expect(rowsIn(page)).toEqual(rowsIn(whole).slice(0, limit));
      expect(page.counts).toEqual(whole.counts);
    }
  },
);

test("a place is one whatever its case or outer spaces, and assets with none come last", async () => {
  const phone = await phoneWith([
    tractor("Loose"),
    tractor("Tractor 10", { keptAt: " ÉTABLE " }),
    tractor("Tractor 9", { keptAt: "Étable" }),
    tractor("Sold", { keptAt: "Old yard", archived: true }),
  ]);
  expect((await readPlaces(phone.sql)).map(({ name }) => name)).toEqual(["Étable", ""]);
  expect((await listOf(phone)).assets.map(({ card }) => card.name)).toEqual([
    "Tractor 9",
    "Tractor 10",
    "Loose",
  ]);
});

test("a search keeps the jobs that it names, or all of an asset's or a place's", async () => {
  const phone = await phoneWith([
    tractor("Citroën", { keptAt: "North barn", ...POLICY }),
    tractor("Ford", POLICY),
  ]);
  const found = async (search) => choresIn(await listOf(phone, { search }));
  expect(await found("BATT")).toEqual(["Citroën: battery", "Ford: battery"]);
  expect(await found("citroen start")).toEqual(["Citroën: startAndRun"]);
  expect(await found("north")).toEqual(["Citroën: startAndRun,battery"]);
  expect(await listOf(phone, { search: "mutual" })).toMatchObject({
    deadlines: [{ count: 2 }],
    assets: [],
    later: [],
  });
  expect(await found("100%' or")).toEqual([]);
});

test("an asset with nothing due can be selected, and an archived one cannot", async () => {
  const phone = await phoneWith([tractor("New", {}, TODAY), tractor("Sold", { archived: true })]);
  expect(choresIn(await readSelectableAssets(phone.sql, NO_FILTER, TODAY, EVERY_ROW))).toEqual(["New: "]);
});

test("opening Due scans no table", async () => {
  const { sql } = await phoneWith([tractor("Ford", POLICY)]);
  const steps = [];
  const explaining = {
    all: async (query, params) => {
      steps.push(...(await sql.all(`explain query plan ${query}`, params)).map(({ detail }) => detail));
      return sql.all(query, params);
    },
  };
  await listOf({ sql: explaining });
  await readPlaces(explaining);
  expect(steps.filter((step) => /^SEARCH (jobs?|cards)/.test(step))).not.toEqual([]);
  expect(steps.filter((step) => /^SCAN (jobs?|cards)/.test(step))).toEqual([]);
});

test("a defect leaves its chore due and out of All done, until that chore is done", async () => {
  const phone = await phoneWith([tractor("Ford")]);
  const choresOn = async (day) => (await jobsInDue(phone.sql, day))[1];
  const [start, battery] = await choresOn(TODAY);
  await phone.do((context) => noteDefect(context, start, "Would not start"));
  expect(await choresOn(TODAY)).toEqual([{ ...start, defect: "Would not start" }, battery]);
  expect(coveredByAllDone(await choresOn(TODAY))).toEqual([battery]);

  await phone.do((context) => markDone(context, start));
  expect(idsOf(coveredByAllDone(await choresOn("2027-02-05")))).toEqual(idsOf([start, battery]));
});

test("one undo takes back a lay-up of many, and ending it moves no other asset's jobs", async () => {
  const phone = await phoneWith([tractor("Case", { laidUpUntil: "2027-03-01" }), tractor("Ford")]);
  const before = await listOf(phone);
  const { undo } = await commit(phone.db, layUp(await readAssets(phone.sql), "2027-07-06"));
  expect(await readDueCount(phone.sql, TODAY)).toBe(2);
  await undo();
  expect((await listOf(phone)).assets).toEqual(before.assets);

  await commit(phone.db, endLayUp(await readAssets(phone.sql), TODAY));
  expect((await readAssets(phone.sql)).map(({ laidUpUntil }) => laidUpUntil)).toEqual([TODAY, null]);
});

test("postponing many moves none of them earlier", async () => {
  const phone = await phoneWith([tractor("Case"), tractor("Ford", {}, "2026-12-13")]);
  const { assets } = await listOf(phone);
  const details = await Promise.all(assets.map(({ id }) => phone.details(id)));
  const chores = assets.flatMap((asset) => asset.chores);
  await commit(phone.db, postponeJobs(contextOn(TODAY), details, chores, "2027-01-09"));
  const [, dueThen] = await jobsInDue(phone.sql, "2027-01-09");
  expect(dueThen.map(({ due }) => due.slice(5))).toEqual(["01-09", "01-09", "01-12", "01-12"]);
});

const CHECK = { title: "check", schedule: { kind: "meter", meter: 100, meterUnit: "h" }, critical: true };
const everyDays = (every) => ({ title: `${every} days`, schedule: { kind: "days", every } });

test("a job by meter alone is listed, and sorts its card, by the day on which it asks for a reading", async () => {
  const phone = await phoneWith([
    assetOps({ name: "Auster" }, { templates: [everyDays(200), everyDays(300)], today: TODAY }),
    assetOps({ name: "Cub" }, { templates: [CHECK, everyDays(365)], today: TODAY }),
    assetOps({ name: "Moth" }, { templates: [everyDays(60)], today: TODAY }),
  ]);
  const { later } = await listOf(phone, {}, 3);
  expect(later.map(({ job }) => job.title)).toEqual(["60 days", "check", "200 days"]);
  const byNextDue = { terms: [], show: "all", sort: "nextDue", currency: "USD" };
  const cards = await readCollection(phone.sql, byNextDue, TODAY, 3);
  expect(cards.map(({ next }) => next.title)).toEqual(["60 days", "check", "200 days"]);
});

test("a job that asks for a reading is in Due and its badge, and All done leaves it alone", async () => {
  const phone = await phoneWith([
    assetOps({ name: "Cub" }, { templates: [CHECK, everyDays(30)], today: "2026-10-06" }),
  ]);
  const list = await listOf(phone);
  expect([choresIn(list), await readDueCount(phone.sql, TODAY)]).toEqual([["Cub: 30 days,check"], 2]);
  expect(coveredByAllDone(list.assets[0].chores)).toMatchObject([{ title: "30 days" }]);
});
