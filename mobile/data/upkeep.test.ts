// Whatever an owner does, in whatever order, every screen shows what a second reading of the rules expects.
import { upkeepCost } from "@restoration/core/logbook/timeline";
import { jobsOf, statusOf } from "@restoration/core/maintenance/job";
import { EMPTY_HISTORY } from "@restoration/core/reminders/history";
import { planReminders } from "@restoration/core/reminders/plan";
import { contextOn, usd } from "@restoration/core/testing/builders";
import fc from "fast-check";
import { setImmediate } from "node:timers/promises";
import { expect, test, vi } from "vitest";
import { Owner } from "../testing/upkeep/owner";
import { stories } from "../testing/upkeep/stories";
import { readCollection } from "./queries/collection";
import { jobsInDue } from "../testing/dueJobs";
import { readDueCount } from "./queries/due";
import { readRemindables } from "./reminders/queries";

// The forms' modules import these two, which need a phone and Babel.
vi.mock("@lingui/core/macro", () => ({}));
vi.mock("expo-localization", () => ({ getLocales: () => [{ languageTag: "en-US" }] }));

const URGENCY = ["overdue", "due", "upcoming"];
const EVERY_ASSET = { terms: [], show: "all", sort: "name", currency: "USD" };
const REMINDER_HOUR = 9;

const byId = (jobs, read) => Object.fromEntries(jobs.map((job) => [job.id, read(job)]));
const rowOf = ({ status, due, isEstimated, left, isAbout }) =>
  status === "closed" ? status : { status, due, isEstimated, left, isAbout };

function shownRowOf(job, today) {
  const status = job.closed ? "closed" : statusOf(job, today);
  const { left, isApproximate: isAbout } = job.meter ?? {};
  return rowOf({ status, due: job.due, isEstimated: job.dateReason === "estimated", left, isAbout });
}

function expectedJobs({ app, model }) {
  const { jobs, expiries } = model.state;
  return [
    ...Object.values(jobs).map((job) => ({ id: job.id, critical: job.critical, ...model.view(job) })),
    ...Object.entries(expiries).map(([renewal, expiry]) => ({
      id: `${app.assetId}:${renewal}`,
      critical: true,
      ...model.expiryView(expiry),
    })),
  ];
}

async function checkDueAndCard({ phone: { sql }, today }, openJobs) {
  const urgency = byId(
    openJobs,
    ({ status, due, lastDay }) => `${URGENCY.indexOf(status)} ${lastDay ?? due}`,
  );
  // Among an asset's due chores, those that no day can make overdue come last.
  const places = byId(openJobs, ({ id, status, lastDay }) =>
    status === "due" && !lastDay ? "last" : urgency[id],
  );
  const expectedRows = byId(openJobs, rowOf);
  const parts = await jobsInDue(sql, today);
  expect(
    byId(parts.flat(), (job) => shownRowOf(job, today)),
    "Due",
  ).toEqual(expectedRows);
  for (const part of parts) {
    const shown = part.map(({ id }) => places[id]);
    expect(shown, "the order of Due").toEqual(shown.toSorted());
  }

  const calling = openJobs.filter(({ status }) => status !== "upcoming");
  expect(await readDueCount(sql, today), "the badge").toBe(calling.length);

  const [{ next }] = await readCollection(sql, EVERY_ASSET, today, 1);
  expect(urgency[next?.id], "the card's job").toBe(Object.values(urgency).sort()[0]);
  if (next) expect(shownRowOf(next, today), "the card").toEqual(expectedRows[next.id]);
}

async function checkNotifications({ phone }, openJobs) {
  const plan = planReminders(await readRemindables(phone.sql), EMPTY_HISTORY, REMINDER_HOUR, phone.now());
  const planned = plan.days.flatMap(({ day, jobs }) => jobs.map(({ id }) => ({ id, day })));
  // The weekly reminders of an overdue critical job are left to the test of a whole year.
  const weeklyAfter = byId(
    openJobs.filter(({ critical, lastDay }) => critical && lastDay),
    ({ remindsOn }) => remindsOn.at(-1),
  );
  const isWeekly = ({ id, day }) => id in weeklyAfter && day > weeklyAfter[id];
  const notified = planned.filter((reminder) => !isWeekly(reminder)).map(({ id, day }) => `${day} ${id}`);
  const owed = openJobs.flatMap(({ id, remindsOn }) => remindsOn.map((day) => `${day} ${id}`));
  expect(notified.sort(), "the notifications").toEqual(owed.sort());
}

function checkLogbook({ app, model }) {
  const lineIds = model.lines().map(([first]) => first.id);
  expect(app.logbook.map(({ id }) => id).sort(), "the logbook's lines").toEqual(lineIds.sort());
  const spent = Object.values(model.state.entries).reduce((sum, { dollars = 0 }) => sum + dollars, 0);
  expect(upkeepCost(app.details.entries), "upkeep").toEqual(spent ? [usd(spent)] : []);
}

/** What a meter counted before its first reading cannot be known, so totals are compared from there. */
function checkMeters({ app, model }) {
  for (const dial of model.dials) {
    const readings = app.details.meters.find(({ id }) => id === dial.id)?.readings ?? [];
    const days = model.readDays(dial);
    expect(
      readings.map(({ value, total }) => [value, total - readings[0].total]),
      "the readings and their totals",
    ).toEqual(days.map((day) => [dial.showsOn(day), dial.totalOn(day) - dial.totalOn(days[0])]));
  }
}

async function checkUntouchedForms(app) {
  const saves = await Promise.all([
    ...app.details.activities.map(({ id }) => app.jobForm(id)),
    ...app.logbook.map(({ id }) => app.entryForm(id)),
  ]);
  const written = saves.flatMap((save) => save(contextOn(app.today)));
  expect(written, "what untouched forms write").toEqual([]);
}

async function checkEverything(owner) {
  const { app } = owner;
  const jobs = expectedJobs(owner);
  const openJobs = jobs.filter(({ status }) => status !== "closed");
  const rows = byId(jobsOf(app.details), (job) => shownRowOf(job, app.today));
  expect(rows, "Maintenance").toEqual(byId(jobs, rowOf));
  await checkDueAndCard(app, openJobs);
  await checkNotifications(app, openJobs);
  checkLogbook(owner);
  checkMeters(owner);
  await checkUntouchedForms(app);
}

async function liveThrough(story) {
  const owner = new Owner(story.firstDay);
  await owner.addAsset(story);
  for (const step of [...story.ownJobs, ...story.steps]) {
    await owner.take(step);
    await checkEverything(owner);
  }
  await owner.app.phone.sql.close();
  // Nothing above waits on I/O, and Vitest gives up on a worker that stays deaf for a minute.
  await setImmediate();
}

// For a longer search: STORY_SEED=2 STORY_COUNT=5000 npx vitest run mobile/data/upkeep.test.ts --testTimeout 0
test("the app agrees with the model after every step of an owner's story", async () => {
  const { STORY_SEED = 1, STORY_COUNT = 70 } = process.env;
  await fc.assert(fc.asyncProperty(stories, liveThrough), {
    seed: Number(STORY_SEED),
    numRuns: Number(STORY_COUNT),
  });
});
