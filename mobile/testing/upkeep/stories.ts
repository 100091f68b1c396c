// Random stories of one asset. Days are counted from the day of the step, and `pick` chooses among whatever exists then.
import fc from "fast-check";

const often = (weight, arbitrary) => ({ weight, arbitrary });
const sometimes = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 2 });
const seldom = fc.constantFrom(false, false, false, true);
const record = (shape, requiredKeys?) => fc.record(shape, { requiredKeys, noNullPrototype: true });

const pick = fc.nat(11);
/** Most are on an edge of some rule: a week of rest, a month's end, half a year, a year. */
const days = fc.oneof(
  often(2, fc.constantFrom(0, 1, 2, 6, 7, 8, 13, 14, 30, 31, 36, 37, 182, 183, 184, 365, 366)),
  often(1, fc.nat(800)),
);
const daysEitherWay = fc.oneof(
  often(3, days),
  often(
    1,
    days.map((count) => -count - 1),
  ),
);
const pastDate = record({ daysAgo: days, knownTo: fc.constantFrom("day", "day", "month", "year") });
const dollars = sometimes(fc.constantFrom(80, 95, 62.4));
const picks = fc.array(pick, { maxLength: 3 });
const renewal = fc.constantFrom("insurance", "registration");
const meterInterval = fc.constantFrom(100, 10, 30, 500);
/** Which of the meters are read. */
const reads = fc.tuple(fc.boolean(), fc.boolean());
/** One alone is the asset's default meter. Two are named. */
const metersThatRestart = (restartsIn) =>
  fc.array(
    record({
      perDay: fc.constantFrom(1, 0.5, 2.5),
      restart: fc.constantFrom("wentRound", "replaced"),
      restartsIn,
    }),
    { minLength: 1, maxLength: 2 },
  );

const schedule = fc.oneof(
  record({ kind: fc.constant("days"), every: fc.constantFrom(365, 21, 1, 7, 30, 90, 364, 730) }),
  record({ kind: fc.constantFrom("months", "monthEnd"), every: fc.constantFrom(12, 1, 6, 11, 24) }),
  record({ kind: fc.constantFrom("yearly", "yearly", "once") }),
  record({ kind: fc.constant("meter") }),
);
const jobFields = {
  schedule,
  title: fc.constantFrom("Grease", "Inspection"),
  notice: fc.constantFrom(null, 0, 7, 20, 21, 30, 60),
  critical: fc.boolean(),
  pauses: fc.boolean(),
  meter: sometimes(meterInterval),
  meterPick: pick,
};
/** Each field is left alone at least half of the time. */
const someOf = (shape) =>
  fc
    .tuple(record(shape), fc.subarray(Object.keys(shape)))
    .map(([values, names]) => Object.fromEntries(names.map((name) => [name, values[name]])));

const step = (weight, does, shape) => often(weight, record({ does: fc.constant(does), ...shape }));
const addJob = step(1, "addJob", {
  fields: record(jobFields, ["schedule"]),
  dueIn: sometimes(daysEitherWay),
});
const anyStep = fc.oneof(
  step(5, "wait", { days }),
  addJob,
  step(5, "editJob", { pick, fields: someOf(jobFields), dueIn: sometimes(daysEitherWay) }),
  step(4, "markDone", { pick, isUndone: seldom }),
  step(6, "logWork", { picks, date: sometimes(pastDate), dollars, reads, prefersLogbook: fc.boolean() }),
  step(5, "readMeters", { date: sometimes(pastDate) }),
  step(3, "correctEntry", {
    pick,
    fields: someOf({ picks, date: pastDate, dollars, reads }),
    prefersLogbook: fc.boolean(),
  }),
  step(3, "deleteEntry", { pick, takesExpiryBack: fc.boolean() }),
  step(1, "confirmEstimate", { pick }),
  step(3, "postpone", { pick, by: daysEitherWay, isUndone: seldom }),
  step(2, "skip", { pick, isUndone: seldom }),
  step(2, "reopen", { pick }),
  step(1, "layUp", { days }),
  step(1, "renew", { renewal, dueIn: sometimes(days), dollars }),
  step(1, "toggleRenewing", { renewal }),
  step(1, "deleteJob", { pick }),
);

export const stories = record({
  firstDay: fc.constantFrom("2027-01-06", "2027-08-31", "2028-02-29"),
  expiresIn: daysEitherWay,
  meters: metersThatRestart(daysEitherWay),
  /** Few jobs, so that many steps fall on each. */
  standardJobs: fc.uniqueArray(fc.nat(7), { maxLength: 2 }),
  ownJobs: fc.array(addJob.arbitrary, { maxLength: 2 }),
  steps: fc.array(anyStep, { maxLength: 40, size: "max" }),
});

/** Many share a day or a month. */
const fact = record({
  daysAgo: fc.oneof(fc.constantFrom(0, 20, 21, 45, 90), fc.nat(400)),
  partOfDay: fc.constantFrom(0, 0.2, 0.6),
  isMonthOnly: seldom,
  picks: fc.subarray([0, 1, 2]),
  reads: fc.tuple(seldom, seldom).map((areUnread) => areUnread.map((isUnread) => !isUnread)),
});

/** An asset, and the bills and readings of its past in two orders. */
export const shuffledHistories = fc.array(fact, { minLength: 2, maxLength: 10, size: "max" }).chain((facts) =>
  record({
    asset: record({
      meters: metersThatRestart(fc.constantFrom(-20, -60, -200, 1)),
      jobs: fc.array(record({ schedule, meter: meterInterval, meterPick: pick }), {
        minLength: 1,
        maxLength: 3,
      }),
    }),
    facts: fc.constant(facts),
    shuffled: fc.shuffledSubarray(facts, { minLength: facts.length }),
  }),
);
