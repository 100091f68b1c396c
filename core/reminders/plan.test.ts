import { expect, test } from "vitest";
import { addDays } from "../dates/day";
import { useZone } from "../testing/zones";
import { EMPTY_HISTORY, nextReminders, planReminders } from "./plan";

useZone("America/New_York");
const SET_AT = Date.parse("2027-01-06T15:00Z");
const jobOf = (critical, due, lead, id = "job") => ({
  id,
  critical,
  remindFrom: addDays(due, -lead),
  overdueFrom: addDays(due, 1),
});
const timesOf = ({ days }) => days.map(({ fireAt }) => new Date(fireAt).toISOString().slice(0, 16));

test.each([
  [true, "2027-03-20", 7, 9, ["2027-03-13T14:00", "2027-03-20T13:00", "2027-03-27T13:00"]],
  [false, "2028-03-01", 1, 9, ["2028-02-29T14:00"]],
  [true, "2027-01-16", 30, 9, ["2027-01-07T14:00", "2027-01-16T14:00", "2027-01-23T14:00"]],
  [true, "2027-03-14", 0, 2, ["2027-03-14T07:00", "2027-03-21T06:00", "2027-03-28T06:00"]],
  [false, "2027-11-07", 0, 1, ["2027-11-07T05:00"]],
])("critical %s, due %s, lead %i, hour %i", (critical, due, lead, hour, times) => {
  expect(
    timesOf(planReminders([jobOf(critical, due, lead)], EMPTY_HISTORY, hour, SET_AT)).slice(0, 3),
  ).toEqual(times);
});

test("a lead day that has passed fires once, and not again at each launch", () => {
  const jobs = [jobOf(false, "2027-01-16", 30)];
  let { history } = planReminders(jobs, EMPTY_HISTORY, 9, SET_AT);
  const plans = ["01-07T13:00", "01-07T15:00", "01-08T15:00", "01-20T15:00"].map((time) => {
    const plan = planReminders(jobs, history, 9, Date.parse(`2027-${time}Z`));
    history = plan.history;
    return timesOf(plan);
  });
  expect(plans).toEqual([["2027-01-07T14:00"], [], [], []]);
  expect(nextReminders(history, 9, Date.parse("2027-01-21"))(jobs[0])).toBeNull();
});

test("moving the hour at noon neither doubles a reminder nor loses one", () => {
  const jobs = [jobOf(false, "2027-01-10", 0)];
  const moved = (from, to) =>
    timesOf(
      planReminders(
        jobs,
        planReminders(jobs, EMPTY_HISTORY, from, SET_AT).history,
        to,
        Date.parse("2027-01-10T17:00Z"),
      ),
    );
  expect(moved(9, 18)).toEqual([]);
  expect(moved(18, 9)).toEqual(["2027-01-11T14:00"]);
});

test("a long-overdue critical job is told at once, then weekly on its own weekday", () => {
  const plan = planReminders([jobOf(true, "2026-10-05", 7)], EMPTY_HISTORY, 9, SET_AT);
  expect(plan.days.slice(0, 3).map(({ day }) => day)).toEqual(["2027-01-07", "2027-01-11", "2027-01-18"]);
});

test("a day is one notification, and the soonest 60 are kept", () => {
  const jobs = Array.from({ length: 200 }, (_, index) =>
    jobOf(false, addDays("2027-06-01", -(index % 100)), 0, `job ${index}`),
  );
  const plan = planReminders(jobs, EMPTY_HISTORY, 9, SET_AT);
  expect(plan.days.map(({ day, jobs }) => [day, jobs.length])).toEqual(
    Array.from({ length: 60 }, (_, index) => [addDays("2027-02-22", index), 2]),
  );
  expect([plan.hasMore, planReminders(jobs.slice(0, 60), EMPTY_HISTORY, 9, SET_AT).hasMore]).toEqual([
    true,
    false,
  ]);
});

test("a clock that was a year ahead for a moment does not silence the year", () => {
  const jobs = [jobOf(false, "2027-03-01", 7)];
  const first = planReminders(jobs, EMPTY_HISTORY, 9, SET_AT);
  const ahead = planReminders(jobs, first.history, 9, Date.parse("2028-01-06"));
  expect(timesOf(planReminders(jobs, ahead.history, 9, SET_AT))).toEqual(["2027-02-22T14:00"]);
});
