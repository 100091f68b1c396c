// Makes records through the real rules, for tests and benchmarks.
import { addAsset } from "../assets/assetChanges";
import { assetDetailsOf } from "../assets/assetDetails";
import { localDay } from "../dates/day";
import { jobsOf } from "../maintenance/job";
import { standardList } from "../maintenance/ownLists";
import { projectDetailsOf } from "../projects/projectDetails";
import { applyOp } from "../sync/merge";
import { nextStamp } from "../sync/stamp";

export const newId = () => crypto.randomUUID();
export const contextOn = (today = localDay(Date.now()), userId = newId()) => ({ today, userId, newId });
export const usd = (dollars) => ({ hundredths: Math.round(dollars * 100), currency: "USD" });

/** The built-in list, titled by its keys. */
export const listFor = (type, region = "US") => standardList(type, [], (key) => key, region);

export const assetOps = (fields = {}, { id = newId(), templates = [], today = undefined, ...more } = {}) =>
  addAsset(
    contextOn(today),
    id,
    { fields: { type: "car", name: "Roadster", ...fields }, ...more },
    templates,
  );

/** Records in memory, changed by rules as one phone would change them. */
export class Desk {
  readonly records = new Map();
  private stamp = "";

  constructor(public today = "2027-01-06") {}

  do(rule) {
    this.stamp = nextStamp(this.stamp, Date.parse(this.today), "desk");
    const ops = [rule(contextOn(this.today))].flat();
    for (const op of ops) this.records.set(op.id, applyOp(this.records.get(op.id), op, this.stamp));
    return ops;
  }

  get live() {
    return [...this.records.values()].filter((record) => record && !record.deleted);
  }

  get details() {
    return assetDetailsOf(this.live);
  }

  get project() {
    return projectDetailsOf(this.live);
  }

  job(name) {
    return jobsOf(this.details).find((job) => job.title === name || job.renewal === name);
  }

  activity(title) {
    return this.details.activities.find((activity) => activity.title === title);
  }
}

/** A small seeded generator, so that a failure can be run again. */
export function randomFrom(seed) {
  let state = seed >>> 0;
  const next = () => {
    state = (state + 0x6d2b79f5) >>> 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  };
  const below = (limit) => Math.floor(next() * limit);
  return { below, chance: (share) => next() < share, pick: (items) => items[below(items.length)] };
}
