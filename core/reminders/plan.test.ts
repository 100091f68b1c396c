import { describe, expect, test } from "vitest";
import { addDays, localInstant } from "../dates/day";
import { NEVER } from "../maintenance/meterDates";
import { useZone } from "../testing/zones";
import { EMPTY_HISTORY, nextReminders } from "./history";
import { planReminders } from "./plan";

useZone("America/New_York");
const SET_AT = Date.parse("2027-01-06T15:00Z");
const jobOf = (critical, due, lead, id = "job") => ({
  id,
  critical,
  remindFrom: addDays(due, -lead),
  overdueFrom: addDays(due, 1),
});
const timesOf = ({ days }) => days.map(({ fireAt }) => new Date(fireAt).toISOString().slice(0, 16));
const firstPlan = (jobs) => planReminders(jobs, EMPTY_HISTORY, 9, SET_AT);
const daysOf = ({ days }, job) => days.filter(({ jobs }) => jobs.includes(job)).map(({ day }) => day);

// The Mondays after a critical job's day are its weekly reminders.
test.each([
  [true, "2027-03-20", 7, 9, ["2027-03-13T14:00", "2027-03-20T13:00", "2027-03-22T13:00"]],
  [false, "2028-03-01", 1, 9, ["2028-02-29T14:00"]],
  [true, "2027-01-16", 30, 9, ["2027-01-07T14:00", "2027-01-16T14:00", "2027-01-18T14:00"]],
  [true, "2027-03-14", 0, 2, ["2027-03-14T07:00", "2027-03-15T06:00", "2027-03-22T06:00"]],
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

test("a long-overdue critical job is told at once, then each Monday", () => {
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
  expect(plan.chores).toEqual({ until: "2027-04-22", hasMore: true });
  expect(plan.days.filter((day) => day.asksToOpen)).toEqual([plan.days[59]]);
  const fitting = firstPlan(jobs.slice(0, 60));
  expect(fitting.chores).toEqual({ until: "2027-06-01", hasMore: false });
  expect(fitting.days.filter((day) => day.asksToOpen)).toEqual([]);
});

test("a clock that was a year ahead for a moment does not silence the year", () => {
  const jobs = [jobOf(false, "2027-03-01", 7)];
  const first = planReminders(jobs, EMPTY_HISTORY, 9, SET_AT);
  const ahead = planReminders(jobs, first.history, 9, Date.parse("2028-01-06"));
  expect(timesOf(planReminders(jobs, ahead.history, 9, SET_AT))).toEqual(["2027-02-22T14:00"]);
});

test("a clock that was a year behind for a moment repeats nothing", () => {
  const jobs = [jobOf(false, "2027-03-01", 7)];
  const last = ["2027-02-25", "2026-02-25", "2027-02-26"].reduce(
    ({ history }, day) => planReminders(jobs, history, 9, Date.parse(day)),
    firstPlan(jobs),
  );
  expect(last.days).toEqual([]);
});

test("overdue critical jobs share one reminder a week", () => {
  const jobs = Array.from({ length: 7 }, (_, index) =>
    jobOf(true, addDays("2026-12-01", index), 7, `job ${index}`),
  );
  expect(
    firstPlan(jobs)
      .days.slice(0, 3)
      .map(({ day, jobs }) => [day, jobs.length]),
  ).toEqual([
    ["2027-01-07", 7],
    ["2027-01-11", 7],
    ["2027-01-18", 7],
  ]);
});

test("weekly reminders give way to a job's own, and the last of them asks for the app to be opened", () => {
  const [overdue, distant] = [jobOf(true, "2026-12-01", 7, "overdue"), jobOf(false, "2029-01-31", 30)];
  const plan = firstPlan([overdue, distant]);
  expect(daysOf(plan, distant)).toEqual(["2029-01-01"]);
  expect(plan.days.filter((day) => day.asksToOpen)).toEqual([plan.days[58]]);
});

test("what 0.2.0 notified is not repeated, and what it had no room for is given", () => {
  const [earlier, sinceOpened, leftOut] = ["earlier", "since", "left out"].map((id) =>
    jobOf(false, "2027-01-10", 7, id),
  );
  const history = {
    scheduled: [{ day: "2027-01-03", fireAt: Date.parse("2027-01-03T14:00Z") }],
    firedThrough: "2027-01-01",
    notified: { "earlier2027-01-032027-01-11": "2027-01-03", "since2027-01-032027-01-11": "" },
  };
  const { days } = planReminders([earlier, sinceOpened, leftOut], history, 9, SET_AT);
  expect(days).toMatchObject([{ day: "2027-01-07", jobs: [leftOut] }]);
});

describe("with a chore on every day", () => {
  const deadlineOn = (due) => ({ ...jobOf(true, due, 30, `deadline ${due}`), isDeadline: true });
  const everyDay = Array.from({ length: 396 }, (_, index) => addDays("2027-01-07", index));
  const chores = everyDay.map((due) => jobOf(false, due, 0, `chore ${due}`));
  const deadlines = everyDay.map(deadlineOn);
  const crowded = [...chores, ...deadlines];
  const reopenedOn = (day) => planReminders(crowded, firstPlan(crowded).history, 9, localInstant(day, 12));

  test("a deadline within 13 months keeps both of its reminders, and a later one waits", () => {
    const [near, far] = [deadlineOn("2028-02-01"), deadlineOn("2028-06-01")];
    const plan = firstPlan([...chores, near, far]);
    expect([daysOf(plan, near), daysOf(plan, far)]).toEqual([["2028-01-02", "2028-02-01"], []]);
    expect([plan.deadlines, plan.chores]).toEqual([
      { until: "2028-02-07", hasMore: true },
      { until: "2027-03-05", hasMore: true },
    ]);
    expect(plan.days.filter((day) => day.asksToOpen).map(({ day }) => day)).toEqual([
      "2027-03-05",
      "2028-02-01",
    ]);
  });

  test("too many deadlines share earlier notifications, and the soonest chores keep at least 20", () => {
    const plan = firstPlan(crowded);
    expect(plan.days).toHaveLength(60);
    for (const [index, deadline] of deadlines.entries()) {
      const last = daysOf(plan, deadline).findLast((day) => day <= everyDay[index]);
      expect(last >= addDays(everyDay[index], -14), deadline.id).toBe(true);
    }
    const choreDays = chores.flatMap((chore) => daysOf(plan, chore));
    expect(choreDays.length).toBeGreaterThanOrEqual(20);
    expect(choreDays).toEqual(everyDay.slice(0, choreDays.length));
  });

  test("a deadline that was announced early still reminds on its day if the app is opened, and not after it", () => {
    const shared = firstPlan(crowded).days[50].day;
    const due = addDays(shared, 10);
    const deadline = deadlines[everyDay.indexOf(due)];
    const noticed = deadlines[everyDay.indexOf(due) + 30];
    expect(daysOf(firstPlan(crowded), deadline).at(-1)).toBe(shared);
    expect([deadline, noticed].map((job) => daysOf(reopenedOn(shared), job)[0])).toEqual([due, due]);
    expect(daysOf(reopenedOn(addDays(due, 1)), noticed)[0]).toBe(addDays(due, 30));
  });

  test("a chore that found no room is given once the app is opened, though deadlines fired after its day", () => {
    const { until } = firstPlan(crowded).chores;
    const [first] = reopenedOn("2027-06-01").days;
    expect(first.jobs.filter((job) => !job.isDeadline)).toEqual(
      chores.filter(({ remindFrom }) => remindFrom > until && remindFrom <= "2027-06-02"),
    );
  });

  test.each(["2027-08-03", "2027-08-04"])("a job postponed to %s reminds on that day", (day) => {
    const postponed = { ...jobOf(false, day, 0), dateReason: "postponed" };
    expect(daysOf(firstPlan([...crowded, postponed]), postponed)).toEqual([day]);
  });
});

describe("a job by meter alone", () => {
  const unread = { id: "job", critical: false, remindFrom: "2027-04-06", overdueFrom: NEVER };
  const plannedDays = ({ days }) => days.map(({ day }) => day);

  test.each([{}, { critical: true }, { dateReason: "postponed" }])(
    "asks for a reading every three months, and never weekly (%o)",
    (traits) => {
      const plan = firstPlan([{ ...unread, ...traits }]);
      expect(plannedDays(plan)).toEqual(["2027-04-06", "2027-07-06", "2027-10-06", "2028-01-06"]);
    },
  );

  test("asks once for the times that passed untold, and not again for those that were told", () => {
    const inAugust = Date.parse("2027-08-01T15:00Z");
    const nextTwo = (history) => plannedDays(planReminders([unread], history, 9, inAugust)).slice(0, 2);
    expect(nextTwo(EMPTY_HISTORY)).toEqual(["2027-08-02", "2027-10-06"]);
    expect(nextTwo(firstPlan([unread]).history)).toEqual(["2027-10-06", "2028-01-06"]);
  });
});
