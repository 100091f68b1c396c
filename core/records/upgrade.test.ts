// The rarer things that 0.2.0 stored. Its usual ones are tested on its real files, in mobile/data/store.
import { expect, test } from "vitest";
import { assetDetailsOf } from "../assets/assetDetails";
import { conditionOf } from "../logbook/timeline";
import { jobsOf } from "../maintenance/job";
import { evaluateChange } from "../sync/evaluateChange";
import { applyOp } from "../sync/merge";
import { nextStamp } from "../sync/stamp";
import { assetOps, newId } from "../testing/builders";
import { days, yearly } from "../testing/garage";
import { upgradeWithUnsent } from "./upgradeUnsent";

const [asset] = assetOps({ condition: 3 });
const JOB_ID = newId();
const ON = "2026-01-06";
const NOW = Date.parse(`${ON}T12:00Z`);

const job = (op, fields) => ({ ...asset, op, id: JOB_ID, kind: "activity", fields });
const entry = (fields) => ({ ...asset, id: newId(), kind: "entry", fields });
const added = (schedule, date, reason, more?) =>
  job("create", { title: "Job", schedule, notifyDaysBefore: 30, setDue: { date, reason, on: ON }, ...more });
const moved = (date, reason, more?) => job("edit", { setDue: { date, reason, on: ON }, ...more });
const done = (date) => entry({ type: "service", title: "Job", date, activityId: JOB_ID });

const stamped = (ops) => ops.map((op, index) => ({ op, stamp: nextStamp("", NOW + index, "old") }));

/** The upgraded asset, for each number of the ops that may have been sent before the upgrade. */
function filesAfter(ops) {
  const log = stamped([asset, ...ops]);
  return Array.from({ length: log.length + 1 }, (_, sent) => {
    const records = new Map();
    for (const { op, stamp } of log.slice(0, sent))
      records.set(op.id, applyOp(records.get(op.id), op, stamp));
    const { confirmed, edited } = upgradeWithUnsent([...records.values()], log.slice(sent));
    for (const record of [...confirmed, ...edited]) records.set(record.id, record);
    return assetDetailsOf([...records.values()]);
  });
}

test.each([
  [
    "a skipped yearly job that was then done",
    [added(yearly("10-25"), "2026-10-25", "chosen"), moved("2027-10-25", "skipped"), done("2026-02-14")],
    "2027-10-25",
  ],
  [
    "a postponed yearly job with old work",
    [added(yearly("06-22"), "2026-06-22", "chosen"), moved("2026-07-22", "postponed"), done("2025-12-31")],
    "2026-07-22",
  ],
  [
    "a date typed beside a new interval, a day from the form's",
    [
      added(days(365), "2027-01-06", "estimated"),
      moved("2026-04-07", "chosen", { schedule: days(90) }),
      done("2025-08-01"),
    ],
    "2026-04-07",
  ],
  [
    "a confirmed estimate that was then given a meter",
    [
      added(days(365), "2027-01-06", "estimated"),
      job("edit", { setDue: { date: "2027-01-06", reason: "chosen", on: "2026-02-01" } }),
      job("edit", { schedule: days(365, 3000) }),
      done("2025-06-01"),
    ],
    "2026-06-01",
  ],
])("%s gets its right date, however much was sent", (_, ops, due) => {
  for (const details of filesAfter(ops)) expect(jobsOf(details)[0].due).toBe(due);
});

test.each([
  ["a standard job changed to 90 days", "oil", { schedule: days(90) }, null],
  ["a standard job given 14 days of notice", "oil", { schedule: days(90), notifyDaysBefore: 14 }, 14],
  ["the owner's job changed to 90 days", "", { schedule: days(90) }, 30],
  ["the owner's job changed to 21 days", "", { schedule: days(21) }, null],
])("30 days of notice on %s", (_, standardKey, edited, notice) => {
  const details = filesAfter([
    added(days(365), "2027-01-06", "chosen", { standardKey }),
    job("edit", edited),
  ]).at(-1);
  expect(details.activities[0].notifyDaysBefore).toBe(notice);
});

test("a rating whose entry is gone, and with it the rating before, is kept", () =>
  expect(conditionOf(filesAfter([{ ...asset, op: "edit", fields: { condition: 5 } }]).at(-1))).toBe(5));

test("imported work with no title, which was still unsent, is accepted", () => {
  const log = stamped([asset, entry({ type: "service", date: "2019-05-01", meter: 81_200 })]);
  const ops = [...upgradeWithUnsent([], log).ops.values()];
  const context = {
    writer: { userId: newId(), contributesTo: null },
    now: NOW + 1000,
    newId,
    find: () => undefined,
  };
  expect(evaluateChange({ id: newId(), stamp: log[1].stamp, ops }, context).writes.size).toBe(2);
});
