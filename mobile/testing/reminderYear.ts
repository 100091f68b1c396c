// A year of reminders on a test clock, with real SQLite. Between openings, only the phone's own schedule works.
import { assetKind, ASSET_TYPES } from "@restoration/core/assets/asset";
import { markDone } from "@restoration/core/maintenance/activityChanges";
import { jobsOf } from "@restoration/core/maintenance/job";
import { findExpiry } from "@restoration/core/maintenance/expiry";
import { renew } from "@restoration/core/maintenance/renewals";
import { edit } from "@restoration/core/records/ops";
import { assetOps, listFor } from "@restoration/core/testing/builders";
import { commit } from "../data/commit";
import { ruleContextOf } from "../data/database/changes";
import { reconcileReminders } from "../data/reminders/reconcile";
import { MemoryScheduler } from "../services/reminders/memoryScheduler";
import { Phone } from "./phone";
import { ReminderOracle, daysFrom, plusDays, wallClock } from "./reminderOracle";

export const HOME_ZONE = "America/New_York";
const HOUR = 3_600_000;
const HOURS_IN_WEEK = 7 * 24;
const FIRST_DAY = "2027-01-06";
const START = Date.parse(`${FIRST_DAY}T15:00Z`);
const IOS_LIMIT = 64;

function monthEndAfter(day, months) {
  const [year, month] = day.split("-").map(Number);
  return new Date(Date.UTC(year, month + months, 0)).toISOString().slice(0, 10);
}
const dueAfter = ({ kind, every }, day) =>
  kind === "days" ? plusDays(day, every) : monthEndAfter(day, every);
const usualLead = ({ kind, every }) => (kind === "days" && every < 365 ? 7 : 30);

/** Assets with their standard lists and two expiries each, all on scattered dates. */
function collect(count, random, oracle) {
  return Array.from({ length: count }, () => {
    const type = random.pick(ASSET_TYPES);
    const added = plusDays(FIRST_DAY, -random.below(200));
    const [insurance, registration] = [0, 1].map(() => plusDays(FIRST_DAY, 1 + random.below(365)));
    const [asset, ...activities] = assetOps(
      {
        type,
        insuranceExpiry: insurance,
        policyNo: `P${random.below(1e9)}`,
        registrationExpiry: registration,
      },
      { templates: listFor(type), today: added },
    );
    oracle.assets.set(asset.id, {});
    for (const [renewal, due] of Object.entries({ insurance, registration })) {
      oracle.jobs.set(`${asset.id}:${renewal}`, {
        asset: asset.id,
        due,
        lead: 30,
        critical: true,
        isDeadline: true,
      });
    }
    for (const { id, fields } of activities) {
      const { schedule, critical, pausesInLayUp, standardKey } = fields;
      const lead = usualLead(schedule);
      const autumn = added < "2026-10-15" ? "2026-10-15" : "2027-10-15";
      oracle.jobs.set(id, {
        asset: asset.id,
        schedule,
        due: ["winterise", "antifreeze"].includes(standardKey) ? autumn : dueAfter(schedule, added),
        lead,
        critical,
        isDeadline: critical && lead === 30,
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

class Year {
  readonly oracle = new ReminderOracle();
  phone;
  now = START;
  mostPending = 0;
  private readonly scheduler = new MemoryScheduler(IOS_LIMIT);
  private readonly factsByDay = new Map();

  static async of(count, random) {
    const year = new Year();
    year.phone = await Phone.of();
    year.phone.now = () => year.now;
    await commit(year.phone.db, collect(count, random, year.oracle));
    return year;
  }

  async openApp() {
    await this.phone.restart();
    await reconcileReminders(this.phone.db, this.scheduler, (facts) => {
      this.factsByDay.set(facts.day, facts);
      return { title: facts.day, body: "" };
    });
    this.mostPending = Math.max(this.mostPending, (await this.scheduler.pending()).length);
  }

  /** What each notification that has come due was worded from. */
  fireDue() {
    return this.scheduler.fireDue(this.now).map(({ title }) => this.factsByDay.get(title));
  }
}

/** How many of the year's deadlines are announced on or before their day, and how many of those in a line of text. */
export async function yearNeverOpened(count, random) {
  const year = await Year.of(count, random);
  await year.openApp();
  year.now += 366 * 24 * HOUR;
  const isInYear = ({ due }) => due > FIRST_DAY && due <= plusDays(FIRST_DAY, 365);
  const deadlines = new Map([...year.oracle.jobs].filter(([, job]) => job.isDeadline && isInYear(job)));
  const daysEarly = new Map();
  const named = new Set();
  for (const { day, jobIds, lines } of year.fireDue()) {
    const isInTime = (id) => deadlines.get(id)?.due >= day;
    for (const id of jobIds.filter(isInTime)) daysEarly.set(id, daysFrom(day, deadlines.get(id).due));
    for (const id of lines.flatMap((line) => line.jobIds).filter(isInTime)) named.add(id);
  }
  return {
    deadlines: deadlines.size,
    announced: daysEarly.size,
    named: named.size,
    /** Of a deadline's last announcement. */
    mostDaysEarly: Math.max(...daysEarly.values()),
    mostPending: year.mostPending,
  };
}

/** Holds what fires in each hour against the oracle. The owner sees to each asset every month or two. */
export async function yearOpenedWeekly(count, random) {
  const year = await Year.of(count, random);
  const { oracle, phone } = year;
  const tally = { delivered: 0, missed: 0, doubled: 0, unwanted: 0 };
  let zone;
  for (let hours = 0; hours <= 366 * 24; hours++, year.now += HOUR) {
    const fired = year.fireDue().flatMap(({ jobIds }) => jobIds);
    const [day, hour] = zone ? wallClock(year.now, zone).split(" ") : [];
    const owed = new Set(hour === "09" ? oracle.strike(day) : []);
    const given = new Set(fired);
    tally.doubled += fired.length - given.size;
    tally.missed += [...owed].filter((id) => !given.has(id)).length;
    tally.unwanted += [...given].filter((id) => !owed.has(id)).length;
    tally.delivered += fired.length;

    if (hours % HOURS_IN_WEEK) continue;
    // The owner spends the northern summer in Sydney, and is back in New York before its clocks change.
    const week = hours / HOURS_IN_WEEK;
    zone = process.env.TZ = week >= 19 && week < 32 ? "Australia/Sydney" : HOME_ZONE;
    const today = wallClock(year.now, zone).slice(0, 10);
    const changes = [];
    for (const id of [...oracle.assets.keys()].filter(() => random.chance(1 / 6)))
      changes.push(tend(await phone.details(id), ruleContextOf(phone.db), today, random, oracle));
    await commit(phone.db, changes);
    await year.openApp();
  }
  return { ...tally, mostPending: year.mostPending };
}
