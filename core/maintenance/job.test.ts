import { describe, expect, test } from "vitest";
import { assetKind } from "../assets/asset";
import { edit } from "../records/ops";
import { assetOps, Desk, listFor } from "../testing/builders";
import { days, Garage, miles } from "../testing/garage";
import { inEveryZone } from "../testing/zones";
import { markDone } from "./activityChanges";
import { chooseDue, followLogbook } from "./dueChanges";
import { openJobsOf, statusOf } from "./job";
import { jobsNamedIn, likeliestFirst } from "./likelyJobs";
import { registrationOf, setNotRenewing } from "./expiry";
import { isRenewedWith, onSamePolicy } from "./policy";
import { proposedExpiry, renew } from "./renewals";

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
    expect(openJobsOf(garage.details)).toEqual([]);
    garage.move(chooseDue, "2027-02-01");
    expect(openJobsOf(garage.details)).toMatchObject([{ due: "2027-02-01" }]);
    garage.done("2027-01-06");
    expect(garage.job("job").closed).toBe(true);
  });

  test("365 days or 3,000 mi: the more urgent counts", () => {
    const garage = new Garage(days(365, 3000));
    garage.done("2027-05-19", miles(81_200));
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
    ["2024-03-31", "2027-03-31"],
    ["2026-01-06", "2028-01-06"],
  ])("renewing %s proposes %s", (expiry, proposal) => {
    expect(proposedExpiry({ date: expiry, termMonths: 12 }, "2027-01-06")).toBe(proposal);
  });
});

test("a kind of schedule from a later version stays open when it is done", () => {
  const garage = new Garage({ kind: "fullMoon" }, "2027-02-01");
  garage.done("2027-01-06");
  expect(openJobsOf(garage.details)).toMatchObject([{ due: "2027-02-01", remindFrom: "2027-01-25" }]);
});

test.each([
  ["Annual inspection at the field", "Annual inspection"],
  ["oil changed, check for leaks", "Change oil"],
  ["Rebuilt magneto", "Check tyres"],
])("“%s” is first offered %s", (work, title) => {
  const jobs = ["Check tyres", "Check battery", "Change oil", "ELT inspection", "Annual inspection"].map(
    (title) => ({ title }),
  );
  expect(likeliestFirst(jobs, work)[0]).toEqual({ title });
});

test.each([
  ["Annual inspection and ELT", ["ELT inspection", "Annual inspection"]],
  ["Oil change", ["Change oil and filter"]],
  ["Inspection", []],
  ["Fixed an oil leak", []],
])("“%s” is asked about as %j", (work, titles) => {
  const jobs = ["Change oil and filter", "ELT inspection", "Annual inspection", ""].map((title) => ({
    title,
  }));
  expect(jobsNamedIn(jobs, work).map(({ title }) => title)).toEqual(titles);
});

describe("an asset's own state", () => {
  function boat(fields = {}) {
    const desk = new Desk();
    desk.do(() => assetOps({ type: "boat", ...fields }, { templates: listFor("boat"), today: desk.today }));
    return desk;
  }
  const set = (desk, patch) => desk.do(() => edit(assetKind, desk.details.asset, patch));

  test("a seeded date is an estimate until it is confirmed or done", () => {
    const desk = boat();
    expect(desk.job("bilge")).toMatchObject({ due: "2027-02-05", dateReason: "estimated" });
    desk.do((context) => markDone(context, desk.job("bilge"), { date: "2026-11" }));
    desk.do(() => followLogbook(desk.activity("oil")));
    expect([desk.job("bilge"), desk.job("oil")]).toMatchObject([
      { due: "2026-12-01", dateReason: undefined, lastDone: "2026-11" },
      { due: "2028-01-06", dateReason: "proposed" },
    ]);
    desk.do((context) => markDone(context, desk.job("oil"), { date: "2025-06-01" }));
    expect(desk.job("oil").due).toBe("2026-06-01");
  });

  test("deadlines are the expiries, and the critical jobs that come round at most once a year", () => {
    const jobs = openJobsOf(boat({ insuranceExpiry: "2027-03-01" }).details).filter((job) => job.isDeadline);
    expect(jobs.map((job) => job.renewal ?? job.title)).toEqual(["insurance", "winterise", "flares"]);
  });

  test("a lay-up pauses running jobs until they come due on its last day, and nothing else", () => {
    const desk = boat({ insuranceExpiry: "2027-03-01", laidUpUntil: "2027-05-01" });
    expect(
      ["2027-04-30", "2027-05-01", "2027-05-02"].map((day) => statusOf(desk.job("runEngine"), day)),
    ).toEqual(["upcoming", "due", "overdue"]);
    expect([desk.job("bilge").due, desk.job("insurance").due]).toEqual(["2027-02-05", "2027-03-01"]);
  });

  test("an archived asset has no reminders", () => {
    expect(openJobsOf(boat({ archived: true, insuranceExpiry: "2027-03-01" }).details)).toEqual([]);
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
    desk.do(() => setNotRenewing(registrationOf(desk.details.asset), true));
    expect(desk.job("registration").closed).toBe(true);
    desk.do((context) => renew(context, registrationOf(desk.details.asset), { until: "2028-03-01" }));
    expect(desk.job("registration")).toMatchObject({ due: "2028-03-01", closed: undefined });
    expect(desk.details.entries).toMatchObject([
      { type: "renewal", renewedUntil: "2028-03-01", expiryBefore: "2027-03-01" },
    ]);
  });

  test("a policy's renewal takes along those that expire with it, but none that is marked not renewing", () => {
    const insuranceExpiry = "2027-03-01";
    const [mine, ...others] = [
      {},
      {},
      { insuranceNotRenewed: insuranceExpiry },
      { insuranceExpiry: "2027-05-01" },
    ].map((fields) => boat({ insuranceExpiry, ...fields }).details.asset);
    expect(others.map((other) => isRenewedWith(mine, other))).toEqual([true, false, false]);
  });

  test("a policy is shared by its insurer and number, however they are typed", () => {
    const [mine, ...others] = [
      { policyNo: "HM-2291", insurer: "Heritage" },
      { name: "same", policyNo: "hm 2291", insurer: "HERITAGE" },
      { policyNo: "HM-2291", insurer: "Lakeside" },
      { policyNo: "HM-2291", archived: true },
      {},
    ].map((fields) => boat(fields).details.asset);
    expect(onSamePolicy(mine, [mine, ...others]).map(({ name }) => name)).toEqual(["same"]);
    expect(onSamePolicy(others[3], [boat().details.asset])).toEqual([]);
  });
});
