import { describe, expect, test } from "vitest";
import { newId } from "../testing/builders";
import { days, Garage, miles } from "../testing/garage";
import { WENT_ROUND } from "../testing/readings";
import { addMeter, convertMeter, relabelMeter } from "./meterChanges";

const OIL = { ...days(365, 3000), meterUnit: "mi" };

describe("changing the unit", () => {
  function garageAt87400() {
    const garage = new Garage(OIL);
    garage.done("2027-04-01", miles(84_300));
    garage.readOn("2027-10-01", 87_400);
    return garage;
  }
  const change = (garage, rule, unit) =>
    garage.do(() => rule(garage.details, garage.details.meters[0], unit));

  function figuresOf(garage) {
    const { schedule, meter } = garage.job("job");
    const readings = garage.details.meters[0].readings.map(({ total, unit }) => `${total} ${unit}`);
    return [
      ...readings,
      `every ${schedule.meter} ${schedule.meterUnit}`,
      `${garage.status} at ${meter.dueAt}`,
    ];
  }

  test("converts every reading and interval, and converting back loses nothing", () => {
    const garage = garageAt87400();
    change(garage, convertMeter, "km");
    expect(figuresOf(garage)).toEqual(["135668 km", "140657 km", "every 4828 km", "overdue at 140496"]);
    change(garage, convertMeter, "mi");
    expect(figuresOf(garage)).toEqual(["84300 mi", "87400 mi", "every 3000 mi", "overdue at 87300"]);
  });

  test.each(["km", "h"])("to %s keeps the figures, if it was labelled wrongly", (unit) => {
    const garage = garageAt87400();
    change(garage, relabelMeter, unit);
    expect(figuresOf(garage)).toEqual([
      `84300 ${unit}`,
      `87400 ${unit}`,
      `every 3000 ${unit}`,
      "overdue at 87300",
    ]);
  });

  test("converts the 100,000 miles of a meter that went round", () => {
    const garage = garageAt87400();
    garage.readOn("2029-10-01", 2100, WENT_ROUND);
    change(garage, convertMeter, "km");
    expect(figuresOf(garage)).toContain("164314 km");
  });

  test("converts a reading that another phone took in the old unit meanwhile", () => {
    const garage = garageAt87400();
    change(garage, convertMeter, "km");
    garage.readOn("2027-10-02", 87_500);
    expect(figuresOf(garage)).toContain("140818 km");
  });

  test("leaves the asset's other meters alone", () => {
    const [garage, meterId] = [garageAt87400(), newId()];
    garage.do(() => addMeter(garage.details.asset.id, meterId, { name: "Trip", unit: "mi" }));
    garage.read(120, { meterId });
    change(garage, relabelMeter, "km");
    expect(garage.details.meters[1].readings).toMatchObject([{ value: 120, unit: "mi" }]);
  });
});

test.each([
  ["km", ["Added"], 4828],
  ["h", ["", "Added"], 3000],
])(
  "before any reading, a job in miles and a new meter in %s leave the meters %o",
  (unit, names, interval) => {
    const garage = new Garage(OIL);
    garage.do(() => addMeter(garage.details.asset.id, newId(), { name: "Added", unit }));
    expect(garage.details.meters.map(({ name }) => name)).toEqual(names);
    expect(garage.job("job").schedule.meter).toBe(interval);
  },
);
