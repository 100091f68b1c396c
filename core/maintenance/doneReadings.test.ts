import { expect, test } from "vitest";
import { addEntry } from "../logbook/entryChanges";
import { addMeter } from "../meters/meterChanges";
import { assetOps, Desk, newId } from "../testing/builders";
import { days } from "../testing/garage";
import { markDone } from "./activityChanges";
import { readingsToAsk } from "./doneReadings";

const [BOAT, PORT, STARBOARD] = [newId(), newId(), newId()];
const hours = (meterId, value) => ({ meterId, value, unit: "h" });
const byHours = (title, meter, meterId) => ({ title, schedule: { kind: "meter", meter, meterId } });
const JOBS = [
  byHours("port oil", 100, PORT),
  byHours("port impeller", 300, PORT),
  byHours("starboard oil", 100, STARBOARD),
  { title: "bilge", schedule: days(30) },
];
const TITLES = JOBS.map(({ title }) => title);

function twinEnginedBoat() {
  const desk = new Desk();
  desk.do(() => [
    ...assetOps({ type: "boat" }, { id: BOAT, templates: JOBS, today: "2026-01-01" }),
    addMeter(BOAT, PORT, { name: "Port", unit: "h" }),
  ]);
  desk.do(() => addMeter(BOAT, STARBOARD, { name: "Starboard", unit: "h" }));
  return desk;
}

function askedFor(desk, titles) {
  const jobs = titles.map((title) => desk.job(title));
  return readingsToAsk(desk.details, jobs, desk.today).map(({ meter }) => meter.name);
}

const log = (desk, fields) => desk.do((context) => addEntry(context, BOAT, fields));

test("marking many jobs done asks for each of their meters once", () => {
  const desk = twinEnginedBoat();
  expect(askedFor(desk, TITLES)).toEqual(["Port", "Starboard"]);
  expect(askedFor(desk, ["starboard oil", "bilge"])).toEqual(["Starboard"]);
  expect(askedFor(desk, ["bilge"])).toEqual([]);
});

test("a meter that was read that day is not asked for", () => {
  const desk = twinEnginedBoat();
  log(desk, { type: "reading", date: desk.today, readings: [hours(PORT, 1270.4)] });
  log(desk, { type: "reading", date: "2027-01-05", readings: [hours(STARBOARD, 1265)] });
  expect(askedFor(desk, TITLES)).toEqual(["Starboard"]);
});

test("the reading in one job's entry counts for the others that were done with it", () => {
  const desk = twinEnginedBoat();
  desk.do((context) => markDone(context, desk.job("port impeller")));
  desk.do((context) => markDone(context, desk.job("port oil"), { readings: [hours(PORT, 1270.4)] }));
  expect(desk.job("port impeller").meter).toMatchObject({ dueAt: 1570.4, isApproximate: false });
});

test("one invoice services both engines, and each job counts from its own meter", () => {
  const desk = twinEnginedBoat();
  const oils = () => [desk.job("port oil"), desk.job("starboard oil")];
  const readings = [hours(PORT, 1270.4), hours(STARBOARD, 1265)];
  log(desk, { type: "service", date: desk.today, activityIds: oils().map(({ id }) => id), readings });
  expect(oils().map(({ meter }) => meter.dueAt)).toEqual([1370.4, 1365]);
});
