// A year on a test clock. The app is opened every 45 days; between, only the phone's own schedule works.
import { assetKind, ASSET_TYPES } from "@restoration/core/assets/asset";
import { markDone } from "@restoration/core/maintenance/activityChanges";
import { jobsOf } from "@restoration/core/maintenance/job";
import { findExpiry } from "@restoration/core/maintenance/expiry";
import { renew } from "@restoration/core/maintenance/renewals";
import { edit } from "@restoration/core/records/ops";
import { assetOps, listFor, randomFrom } from "@restoration/core/testing/builders";
import { useZone } from "@restoration/core/testing/zones";
import { expect, test, vi } from "vitest";
import { MemoryScheduler } from "../../services/reminders/memoryScheduler";
import { Phone } from "../../testing/phone";
import { ReminderOracle, plusDays, wallClock } from "../../testing/reminderOracle";
import { commit } from "../commit";
import { ruleContextOf } from "../database/changes";
import { reconcileReminders } from "./reconcile";

// A notification names three jobs and counts the rest, so the whole of each day is read from the plan behind it.
const plans = vi.hoisted(() => []);
vi.mock("@restoration/core/reminders/plan", async (original) => {
  const real = await original();
  return { ...real, planReminders: (...given) => plans[plans.push(real.planReminders(...given)) - 1] };
});

useZone("America/New_York");
const HOUR = 3_600_000;
const START = Date.parse("2027-01-06T15:00Z");
const IOS_LIMIT = 64;

function monthEndAfter(day, months) {
  const [year, month] = day.split("-").map(Number);
  return new Date(Date.UTC(year, month + months, 0)).toISOString().slice(0, 10);
}
const dueAfter = ({ kind, every }, day) =>
  kind === "days" ? plusDays(day, every) : monthEndAfter(day, every);
const usualLead = ({ kind, every }) => (kind === "days" && every < 365 ? 7 : 30);

function collect(count, random, oracle) {
  return Array.from({ length: count }, () => {
    const type = random.pick(ASSET_TYPES);
    const added = plusDays("2027-01-06", -random.below(200));
    const insuranceExpiry = plusDays("2027-01-06", random.below(365));
    const [asset, ...activities] = assetOps(
      { type, insuranceExpiry },
      { templates: listFor(type), today: added },
    );
    oracle.assets.set(asset.id, {});
    oracle.jobs.set(`${asset.id}:insurance`, {
      asset: asset.id,
      due: insuranceExpiry,
      lead: 30,
      critical: true,
    });
    for (const { id, fields } of activities) {
      const { schedule, critical, pausesInLayUp } = fields;
      oracle.jobs.set(id, {
        asset: asset.id,
        schedule,
        due: dueAfter(schedule, added),
        lead: usualLead(schedule),
        critical,
        pauses: pausesInLayUp,
      });
    }
    return [asset, ...activities];
  });
}

/** What an owner does at one visit, to both the phone and the oracle. */
function tend(details, context, today, random, oracle) {
  const { asset } = details;
  const state = oracle.assets.get(asset.id);
  if (state.archived) return [];
  const ops = jobsOf(details).flatMap((job) => {
    const known = oracle.jobs.get(job.id);
    if (known.due > plusDays(today, 10) || random.chance(0.3)) return [];
    known.due = job.renewal ? plusDays(known.due, 365) : dueAfter(known.schedule, today);
    return job.renewal
      ? renew(context, findExpiry(details, job), { until: known.due })
      : [markDone(context, job)];
  });
  const patch =
    oracle.assets.size > 1 && random.chance(0.02)
      ? { archived: true }
      : random.chance(0.2) && { laidUpUntil: plusDays(today, 20 + random.below(100)) };
  Object.assign(state, patch);
  return [...ops, ...edit(assetKind, asset, patch || {})];
}

test.each([1, 50, 500])("a year of %i assets: 0 reminders missed, doubled or unwanted", async (count) => {
  const random = randomFrom(count);
  const oracle = new ReminderOracle();
  const scheduler = new MemoryScheduler(IOS_LIMIT);
  const phone = await Phone.of();
  let now = START;
  let zone;
  phone.now = () => now;
  await commit(phone.db, collect(count, random, oracle));

  const tally = { missed: 0, doubled: 0, unwanted: 0 };
  let delivered = 0;
  let planned;
  for (let hours = 0; hours <= 366 * 24; hours++, now += HOUR) {
    const fired = scheduler.fireDue(now).flatMap(({ id, title }) => {
      const { jobs } = planned.find(({ day }) => id.endsWith(day));
      expect(Number(title)).toBe(jobs.length);
      return jobs.map((job) => job.id);
    });
    const [day, hour] = zone ? wallClock(now, zone).split(" ") : [];
    const owed = new Set(hour === "09" ? oracle.strike(day) : []);
    const given = new Set(fired);
    tally.doubled += fired.length - given.size;
    tally.missed += [...owed].filter((id) => !given.has(id)).length;
    tally.unwanted += [...given].filter((id) => !owed.has(id)).length;
    delivered += fired.length;

    if (hours % (45 * 24)) continue;
    // The owner spends the northern summer in Sydney, and is back in New York before its clocks change.
    zone = process.env.TZ = [3, 4].includes(hours / (45 * 24)) ? "Australia/Sydney" : "America/New_York";
    const today = wallClock(now, zone).slice(0, 10);
    const changes = [];
    for (const id of oracle.assets.keys())
      changes.push(tend(await phone.details(id), ruleContextOf(phone.db), today, random, oracle));
    await commit(phone.db, changes);
    await phone.restart();
    await reconcileReminders(phone.db, scheduler, (facts) => ({ title: String(facts.count), body: "" }));
    planned = plans.at(-1).days;
    expect((await scheduler.pending()).length).toBeLessThanOrEqual(60);
  }
  expect(tally).toEqual({ missed: 0, doubled: 0, unwanted: 0 });
  expect(delivered).toBeGreaterThan(count * 25);
});
