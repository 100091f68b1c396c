import { describe, expect, test } from "vitest";
import { assetKind } from "../assets/asset";
import { addEntry, correctEntry, deleteEntry } from "../logbook/entryChanges";
import { timelineOf, upkeepCost } from "../logbook/timeline";
import { edit, remove } from "../records/ops";
import { assetOps, Desk, listFor, usd } from "../testing/builders";
import { inEveryZone } from "../testing/zones";
import { addActivity, editActivity, markDone, moveDue, skipOnce } from "./activityChanges";
import { openJobsOf, statusOf } from "./job";
import { onSamePolicy, proposedExpiry, renew, setNotRenewing } from "./renewals";

const days = (every, meter?) => ({ kind: "days", every, ...(meter && { meter }) });

class Garage extends Desk {
  constructor(schedule, due = "2027-01-06", today = "2026-01-01") {
    super(today);
    this.do(() => assetOps({ meterUnit: "mi" }));
    const routine = {
      title: "job",
      schedule,
      critical: false,
      notifyDaysBefore: 7,
      pausesInLayUp: false,
      standardKey: "",
    };
    this.do((context) => addActivity(context, this.file, routine, due));
  }
  done(date, details?) {
    if (date > this.today) this.today = date;
    return this.do((context) => markDone(context, this.job("job"), { date, ...details }))[0];
  }
  read(meter) {
    this.do((context) => addEntry(context, this.file.asset.id, { type: "reading", date: this.today, meter }));
    return this.status;
  }
  move(date, reason) {
    this.do((context) => moveDue(context, this.file, this.activity("job"), date, reason));
  }
  get due() {
    return this.job("job").due;
  }
  get status() {
    return statusOf(this.job("job"), this.today);
  }
}

inEveryZone("due dates", () => {
  test("due 06-15 with 7 days of notice", () => {
    const job = new Garage(days(30), "2027-06-15").job("job");
    expect(["06-07", "06-08", "06-15", "06-16"].map((day) => statusOf(job, `2027-${day}`))).toEqual([
      "upcoming",
      "due",
      "due",
      "overdue",
    ]);
  });

  test.each([
    [days(90), "2027-01-06", "2027-01-06", "2027-04-06"],
    [days(30), "2027-01-06", "2027-01-31", "2027-03-02"],
    [{ kind: "months", every: 6 }, "2027-01-06", "2026-08-31", "2027-02-28"],
    [{ kind: "monthEnd", every: 12 }, "2027-01-06", "2027-02-08", "2028-02-29"],
    [{ kind: "yearly", on: "03-31" }, "2027-03-31", "2027-03-10", "2028-03-31"],
    [{ kind: "yearly", on: "03-31" }, "2027-03-31", "2027-04-20", "2028-03-31"],
    [{ kind: "yearly", on: "03-31" }, "2027-03-31", "2027-11-01", "2028-03-31"],
    [{ kind: "yearly", on: "10-15" }, "2024-10-15", "2027-01-06", "2027-10-15"],
    [{ kind: "yearly", on: "02-29" }, "2028-02-29", "2028-02-29", "2029-02-28"],
  ])("%j, due %s and done %s, is next due %s", (schedule, due, done, next) => {
    const garage = new Garage(schedule, due);
    garage.done(done);
    expect(garage.due).toBe(next);
  });

  test("a yearly job done twice for one date moves one year", () => {
    const garage = new Garage({ kind: "yearly", on: "03-31" }, "2027-03-31");
    garage.done("2027-03-10");
    garage.done("2027-04-20");
    expect(garage.due).toBe("2028-03-31");
  });

  test("a one-off closes, and can be reopened and closed again on the same day", () => {
    const garage = new Garage({ kind: "once" });
    garage.done("2027-01-06");
    expect(openJobsOf(garage.file)).toEqual([]);
    garage.move("2027-02-01", "chosen");
    expect(openJobsOf(garage.file)).toMatchObject([{ due: "2027-02-01" }]);
    garage.done("2027-01-06");
    expect(garage.job("job").closed).toBe(true);
  });

  test("365 days or 3,000 mi: the more urgent counts", () => {
    const garage = new Garage(days(365, 3000));
    garage.done("2027-05-19", { meter: 81_200 });
    expect(garage.job("job")).toMatchObject({ due: "2028-05-18", meter: { dueAt: 84_200 } });
    expect([83_899.9, 83_900, 84_200, 84_201].map((meter) => garage.read(meter))).toEqual([
      "upcoming",
      "due",
      "due",
      "overdue",
    ]);
    garage.done("2027-05-20");
    expect([garage.status, garage.job("job").meter.dueAt]).toEqual(["upcoming", 87_201]);
    expect(statusOf(garage.job("job"), "2028-05-20")).toBe("overdue");
  });

  test("the latest completion counts, whichever was written last", () => {
    const garage = new Garage(days(30));
    garage.done("2027-05-10");
    garage.done("2027-05-01");
    expect(garage.due).toBe("2027-06-09");
  });

  test.each([
    ["2027-03-01", "2028-03-01"],
    ["2028-02-29", "2029-02-28"],
  ])("renewing %s proposes %s", (expiry, proposal) => {
    expect(proposedExpiry(expiry)).toBe(proposal);
  });
});

describe("the logbook", () => {
  test("two completions on one day show as one, and Undo removes only its own", () => {
    const garage = new Garage(days(30));
    const mine = garage.done("2027-05-10", { amount: usd(64.2) });
    garage.done("2027-05-10", { note: "20W-50", amount: usd(64.2) });
    expect(timelineOf(garage.file.entries)).toMatchObject([{ note: "20W-50", amount: usd(64.2) }]);
    expect(upkeepCost(garage.file.entries)).toEqual([usd(64.2)]);
    garage.do(() => remove(mine));
    expect(garage.due).toBe("2027-06-09");
  });

  test("correcting or deleting the entry shown moves the due date, and loses none of its twin's words", () => {
    const garage = new Garage(days(30));
    garage.done("2027-05-10");
    garage.done("2027-05-10", { note: "20W-50" });
    garage.do(() => correctEntry(timelineOf(garage.file.entries)[0], { date: "2027-05-01" }, []));
    expect([garage.due, garage.file.entries.map(({ note }) => note)]).toEqual(["2027-05-31", ["20W-50"]]);
    garage.do(() => deleteEntry(timelineOf(garage.file.entries)[0]));
    expect(garage.due).toBe("2027-01-06");
  });
});

describe("a date set by hand", () => {
  test("holds until the next completion, and claims no work", () => {
    const garage = new Garage(days(30));
    garage.done("2027-01-06");
    garage.move("2027-03-01", "postponed");
    expect([garage.due, garage.file.entries.length]).toEqual(["2027-03-01", 1]);
    garage.done("2027-01-06");
    expect(garage.due).toBe("2027-02-05");
  });

  test("is not undone by filling in old history", () => {
    const garage = new Garage(days(30), "2027-02-01", "2027-01-06");
    garage.done("2019-04-01");
    expect(garage.due).toBe("2027-02-01");
  });

  test("is not stored when the new schedule gives the date anyway", () => {
    const garage = new Garage(days(30));
    garage.done("2027-01-06");
    const activity = garage.activity("job");
    const [op] = garage.do((context) =>
      editActivity(context, garage.file, activity, { ...activity, schedule: days(90) }, "2027-04-06"),
    );
    expect([Object.keys(op.fields), garage.due]).toEqual([["schedule"], "2027-04-06"]);
  });

  test("postponing quiets a meter that is calling, and skipping counts the meter afresh", () => {
    const garage = new Garage(days(365, 3000));
    garage.done("2027-01-06", { meter: 1000 });
    expect(garage.read(4500)).toBe("overdue");
    garage.move("2027-02-06", "postponed");
    expect(garage.status).toBe("upcoming");
    garage.do((context) => skipOnce(context, garage.file, garage.activity("job"), garage.job("job")));
    expect(garage.job("job")).toMatchObject({
      due: "2028-02-06",
      meter: { dueAt: 7500 },
      lastDone: "2027-01-06",
    });
  });
});

describe("an asset's own state", () => {
  function boat(fields = {}) {
    const desk = new Desk();
    desk.do(() => assetOps({ type: "boat", ...fields }, { templates: listFor("boat"), today: desk.today }));
    return desk;
  }
  const set = (desk, patch) => desk.do(() => edit(assetKind, desk.file.asset, patch));

  test("a seeded date is an estimate until it is confirmed or done", () => {
    const desk = boat();
    expect(desk.job("bilge")).toMatchObject({ due: "2027-02-05", dateReason: "estimated" });
    desk.do((context) => markDone(context, desk.job("bilge"), { date: "2026-11" }));
    desk.do((context) => moveDue(context, desk.file, desk.activity("oil"), "2028-01-06", "chosen"));
    expect([desk.job("bilge"), desk.job("oil")]).toMatchObject([
      { due: "2026-12-01", dateReason: undefined },
      { dateReason: "chosen" },
    ]);
  });

  test("a lay-up pauses running jobs until they come due on its last day, and nothing else", () => {
    const desk = boat({ insuranceExpiry: "2027-03-01", laidUpUntil: "2027-05-01" });
    expect(
      ["2027-04-30", "2027-05-01", "2027-05-02"].map((day) => statusOf(desk.job("runEngine"), day)),
    ).toEqual(["upcoming", "due", "overdue"]);
    expect([desk.job("bilge").due, desk.job("insurance").due]).toEqual(["2027-02-05", "2027-03-01"]);
  });

  test("an archived asset has no reminders", () => {
    expect(openJobsOf(boat({ archived: true, insuranceExpiry: "2027-03-01" }).file)).toEqual([]);
  });

  test("an expiry's job follows the field, and not renewing closes it until the date changes", () => {
    const desk = boat();
    expect(desk.job("registration")).toBeUndefined();
    set(desk, { registrationExpiry: "2027-03-01" });
    expect(desk.job("registration")).toMatchObject({
      critical: true,
      due: "2027-03-01",
      remindFrom: "2027-01-30",
    });
    desk.do(() => setNotRenewing(desk.file.asset, "registration", true));
    expect(desk.job("registration").closed).toBe(true);
    desk.do((context) => renew(context, desk.file.asset, "registration", "2028-03-01"));
    expect(desk.job("registration")).toMatchObject({ due: "2028-03-01", closed: undefined });
    expect(desk.file.entries).toMatchObject([{ type: "renewal", renewedUntil: "2028-03-01" }]);
  });

  test("a policy is shared by its number, unless the insurer differs", () => {
    const [mine, ...others] = [
      { policyNo: "HM-2291", insurer: "Heritage" },
      { name: "same", policyNo: "hm 2291" },
      { policyNo: "HM-2291", insurer: "Lakeside" },
      { policyNo: "HM-2291", archived: true },
      {},
    ].map((fields) => boat(fields).file.asset);
    expect(onSamePolicy(mine, [mine, ...others]).map(({ name }) => name)).toEqual(["same"]);
    expect(onSamePolicy(others[3], [boat().file.asset])).toEqual([]);
  });
});
