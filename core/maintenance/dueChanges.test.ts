import { describe, expect, test } from "vitest";
import { localInstant } from "../dates/day";
import { remove, undoOf } from "../records/ops";
import { EMPTY_HISTORY } from "../reminders/history";
import { planReminders } from "../reminders/plan";
import { days, Garage, miles, yearly } from "../testing/garage";
import { dateConflictsFrom, followLogbook, postpone, skipOnce } from "./dueChanges";

const TODAY = "2027-01-06";

describe("a date that the app proposed", () => {
  test("is replaced by any completion", () => {
    const garage = new Garage(days(365), "2028-01-06", TODAY);
    const { id } = garage.done("2025-06-01");
    expect([garage.due, garage.status, dateConflictsFrom(garage.details, id)]).toEqual([
      "2026-06-01",
      "overdue",
      [],
    ]);
  });

  test("is still the app's after it has followed a new interval", () => {
    const garage = new Garage(days(365), "2028-01-06", TODAY);
    garage.today = "2027-03-16";
    garage.edit({ schedule: days(90) });
    garage.done("2026-11-01");
    expect(garage.due).toBe("2027-01-30");
  });

  test("comes back when a mistaken interval is corrected", () => {
    const garage = new Garage(days(365), "2028-01-06", TODAY);
    garage.today = "2027-03-16";
    garage.edit({ schedule: days(36) });
    garage.edit({ schedule: days(365) });
    expect(garage.due).toBe("2028-01-06");
  });
});

describe("a date that the owner set", () => {
  test("holds until the next completion, and claims no work", () => {
    const garage = new Garage(days(30));
    garage.done(TODAY);
    garage.move(postpone, "2027-03-01");
    expect([garage.due, garage.details.entries.length]).toEqual(["2027-03-01", 1]);
    garage.done(TODAY);
    expect(garage.due).toBe("2027-02-05");
  });

  test("holds through a new interval", () => {
    const garage = new Garage(days(30), "2027-06-15", TODAY);
    garage.edit({ schedule: days(90) });
    expect(garage.due).toBe("2027-06-15");
  });

  test("comes back when a mistaken tick is deleted after a new interval", () => {
    const garage = new Garage(days(30), "2027-06-15", TODAY);
    const mistake = garage.done(TODAY);
    garage.edit({ schedule: days(180) });
    garage.do(() => remove(mistake));
    expect(garage.due).toBe("2027-06-15");
  });

  test("stands against older work, until the owner says that the logbook's is right", () => {
    const garage = new Garage(days(30), "2027-02-01", TODAY);
    const { id } = garage.done("2026-12-20");
    const conflicts = dateConflictsFrom(garage.details, id);
    expect(conflicts).toMatchObject([{ ownersDue: "2027-02-01", logbookDue: "2027-01-19" }]);
    expect(garage.due).toBe("2027-02-01");
    expect(dateConflictsFrom(garage.details, garage.done("2019-04-01").id)).toEqual([]);
    garage.do(() => followLogbook(conflicts[0].activity));
    expect(garage.due).toBe("2027-01-19");
  });

  test("ends when a mistaken tick is deleted and the work is then really done", () => {
    const garage = new Garage(days(30));
    const mistake = garage.done(TODAY);
    garage.move(postpone, "2027-03-01");
    garage.do(() => remove(mistake));
    garage.done(TODAY);
    expect(garage.due).toBe("2027-02-05");
  });

  test("for a yearly job holds even if the logbook would give the same", () => {
    const garage = new Garage(yearly("03-31"), "2027-03-31", TODAY);
    const mistake = garage.done("2027-03-10");
    garage.edit({ schedule: yearly("03-15") }, "2028-03-15");
    garage.do(() => remove(mistake));
    expect(garage.due).toBe("2028-03-15");
  });

  test("stays ended when a later skip is undone", () => {
    const garage = new Garage(days(30));
    garage.done(TODAY);
    garage.move(postpone, "2027-03-01");
    garage.done(TODAY);
    const before = garage.activity("job");
    const skipped = garage.move(skipOnce);
    garage.do(() => undoOf(skipped, before));
    expect(garage.due).toBe("2027-02-05");
  });
});

describe("postponing", () => {
  function overdue(schedule = days(30)) {
    const garage = new Garage(schedule, "2026-12-01");
    garage.today = TODAY;
    return garage;
  }
  const remindsOn = (garage) =>
    planReminders([garage.job("job")], EMPTY_HISTORY, 9, localInstant(TODAY, 10)).days.map(({ day }) => day);

  test.each([
    ["2027-01-13", ["2027-01-13"]],
    ["2027-01-19", ["2027-01-19"]],
    ["2027-01-20", ["2027-01-13", "2027-01-20"]],
  ])("an overdue job to %s quiets it until %j", (date, reminders) => {
    const garage = overdue();
    garage.move(postpone, date);
    expect([garage.status, remindsOn(garage)]).toEqual(["upcoming", reminders]);
  });

  test("only goes later", () => {
    const garage = new Garage(days(365), "2027-06-15", TODAY);
    expect([garage.move(postpone, "2027-03-01"), garage.due]).toEqual([[], "2027-06-15"]);
  });

  test("leaves a yearly job its own day, when it is then renamed", () => {
    const garage = overdue(yearly("12-01"));
    garage.move(postpone, "2027-01-20");
    const [{ fields }] = garage.edit({ title: "renamed", schedule: yearly("01-20") }, "2027-01-20");
    expect(fields).toEqual({ title: "renamed" });
  });

  test("a yearly job by most of a year does not stop it from being done at once", () => {
    const garage = overdue(yearly("12-01"));
    garage.move(postpone, "2027-09-01");
    garage.done(TODAY);
    expect(garage.due).toBe("2027-12-01");
  });

  test("quiets a meter that is calling, and skipping counts the meter afresh", () => {
    const garage = new Garage(days(365, 3000));
    garage.done(TODAY, miles(1000));
    expect(garage.read(4500)).toBe("overdue");
    garage.move(postpone, "2027-02-06");
    expect(garage.status).toBe("upcoming");
    garage.move(skipOnce);
    expect(garage.job("job")).toMatchObject({ due: "2028-02-06", meter: { dueAt: 7500 }, lastDone: TODAY });
  });
});

test.each([
  [null, 21, "2027-01-22"],
  [null, 730, "2028-12-06"],
  [10, 21, "2027-01-17"],
  [30, 21, "2027-01-22"],
])("notice of %s on a yearly interval that becomes %i days begins on %s", (notifyDaysBefore, every, from) => {
  const garage = new Garage(days(365), "2028-01-06", TODAY);
  garage.edit({ notifyDaysBefore });
  garage.edit({ schedule: days(every) });
  expect([garage.status, garage.job("job").remindFrom]).toEqual(["upcoming", from]);
});

test.each([
  [["2027-01-06", "2027-01-06", "2027-01-09"], "2027-03-31"],
  [["2027-01-06", "2027-03-25"], "2028-03-31"],
  [["2027-03-30"], "2028-03-31"],
])("a yearly job overdue since 2026-03-31, with work on %j, is next due %s", (doneDays, due) => {
  const garage = new Garage(yearly("03-31"), "2026-03-31");
  for (const day of doneDays) garage.done(day);
  expect(garage.due).toBe(due);
});

test("filling in a yearly job's old history does not move it", () => {
  const garage = new Garage(yearly("03-31"), "2027-03-31", TODAY);
  garage.done("2027-03-10");
  garage.done("2024-04-01");
  expect(garage.due).toBe("2028-03-31");
});
