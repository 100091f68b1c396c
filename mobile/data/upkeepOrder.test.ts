// The order in which the same dated facts are entered never changes the result.
import { jobsOf } from "@restoration/core/maintenance/job";
import fc from "fast-check";
import { setImmediate } from "node:timers/promises";
import { expect, test, vi } from "vitest";
import { plusDays } from "../testing/reminderOracle";
import { Owner } from "../testing/upkeep/owner";
import { shuffledHistories } from "../testing/upkeep/stories";

// The forms' modules import these two, which need a phone and Babel.
vi.mock("@lingui/core/macro", () => ({}));
vi.mock("expo-localization", () => ({ getLocales: () => [{ languageTag: "en-US" }] }));

const TODAY = "2027-01-06";

async function enter({ app, model: { dials, state } }, { daysAgo, partOfDay, isMonthOnly, picks, reads }) {
  const day = plusDays(TODAY, -daysAgo);
  const month = day.slice(0, 7);
  // A month alone would not say on which side of a restart the reading lies.
  const date = isMonthOnly && !dials.some(({ restartsOn }) => restartsOn.startsWith(month)) ? month : day;
  const activityIds = Object.keys(state.jobs).filter((_, index) => picks.includes(index));
  const figures = dials.map((dial, index) => (reads[index] ? dial.showsOn(day, partOfDay) : undefined));
  await app.change(
    await app.entryForm(undefined, { title: "Service", activityIds }, date, { dials, figures }),
  );
}

async function resultOf({ meters, jobs }, facts) {
  const owner = new Owner(TODAY);
  await owner.addAsset({ expiresIn: 0, standardJobs: [], meters });
  for (const [index, fields] of jobs.entries())
    await owner.addJob({ fields: { ...fields, title: `Job ${index}` } });
  for (const fact of facts) await enter(owner, fact);
  const { details, phone } = owner.app;
  await phone.sql.close();
  await setImmediate();
  return {
    totals: details.meters.map(({ readings }) => readings.map(({ date, total }) => `${date} ${total}`)),
    jobs: jobsOf(details).map(({ id, assetId, schedule, policy, ...shown }) => shown),
  };
}

test("bills and readings give the same totals and the same jobs, however they are shuffled", async () => {
  const { STORY_SEED = 1, STORY_COUNT = 60 } = process.env;
  const hasOneResult = async ({ asset, facts, shuffled }) => {
    expect(await resultOf(asset, shuffled)).toEqual(await resultOf(asset, facts));
  };
  await fc.assert(fc.asyncProperty(shuffledHistories, hasOneResult), {
    seed: Number(STORY_SEED),
    numRuns: Number(STORY_COUNT),
  });
});
