import { describe, expect, test } from "vitest";
import { addEntry } from "../logbook/entryChanges";
import { days, Garage, miles } from "../testing/garage";
import { replaced, WENT_ROUND } from "../testing/readings";

describe.each([
  ["with a date", days(365, 3000)],
  ["by meter alone", { kind: "meter", meter: 3000 }],
])("oil every 3,000 miles, %s", (_, schedule) => {
  function doneAt(reading) {
    const garage = new Garage(schedule);
    garage.done("2027-05-19", miles(reading));
    return garage;
  }

  test.each([
    [83_899, "upcoming"],
    [83_900, "due"],
    [84_200, "due"],
    [84_201, "overdue"],
  ])("done at 81,200, at %d is %s", (reading, status) =>
    expect(doneAt(81_200).readOn("2027-09-01", reading)).toBe(status),
  );

  test("read 84,300 in April, done in October and then read 87,400 that day, is next at 90,400", () => {
    const garage = new Garage(schedule);
    garage.readOn("2027-04-01", 84_300);
    garage.done("2027-10-01");
    expect(garage.job("job").meter).toMatchObject({ dueAt: 87_300, isApproximate: true });
    expect([garage.status, garage.read(87_400)]).toEqual(["upcoming", "upcoming"]);
    expect(garage.job("job").meter).toMatchObject({ dueAt: 90_400, isApproximate: false });
  });

  test.each(["2027", "2027-07"])(
    "a reading dated only %s is not taken for one of the job's own day",
    (date) => {
      const garage = new Garage(schedule);
      garage.readOn("2027-07-01", 84_300);
      garage.done("2027-07-01");
      garage.today = "2028-01-06";
      const reading = { type: "reading", date, ...miles(86_000) };
      garage.do((context) => addEntry(context, garage.details.asset.id, reading));
      expect(garage.job("job").meter).toMatchObject({ dueAt: 87_300, left: 1300, isApproximate: false });
    },
  );

  test.each([
    ["2027-04-10", 87_300],
    ["2027-04-11", 87_300],
    ["2027-04-12", 88_000],
  ])("done unread on %s counts from the nearer reading, to about %d", (day, dueAt) => {
    const garage = new Garage(schedule);
    garage.readOn("2027-04-01", 84_300);
    garage.readOn("2027-04-21", 85_000);
    garage.done(day);
    expect(garage.job("job").meter).toMatchObject({ dueAt, isApproximate: true });
  });

  test("due at 101,500 is overdue once five digits have gone round to 2,100", () => {
    const garage = doneAt(98_500);
    expect(garage.readOn("2027-10-01", 2100, WENT_ROUND)).toBe("overdue");
    expect(garage.job("job").meter).toMatchObject({ dueAt: 101_500, left: -600 });
  });

  test("goes on counting through a replacement", () => {
    const garage = doneAt(60_000);
    garage.readOn("2027-10-01", 13_000, replaced(61_000, 12_400));
    expect(garage.job("job").meter).toMatchObject({ dueAt: 63_000, left: 1400 });
  });
});

test("with a date too, the more urgent status counts", () => {
  const garage = new Garage(days(365, 3000));
  garage.done("2027-05-19", miles(81_200));
  expect([garage.readOn("2028-05-01", 81_300), garage.readOn("2028-05-19", 83_900)]).toEqual([
    "due",
    "overdue",
  ]);
});
