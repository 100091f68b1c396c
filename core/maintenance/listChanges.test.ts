import { expect, test } from "vitest";
import { assetOps, Desk, listFor } from "../testing/builders";
import { days, yearly } from "../testing/garage";
import { changeRoutine, markDone } from "./activityChanges";
import { postpone } from "./dueChanges";
import { applyListChange } from "./listChanges";

const LIST = listFor("tractor");
const withOil = (patch) => LIST.map((each) => (each.title === "oil" ? { ...each, ...patch } : each));

function tractor(ownOil = {}) {
  const desk = new Desk();
  desk.do(() => assetOps({ type: "tractor" }, { templates: LIST, today: desk.today }));
  const oil = desk.activity("oil");
  desk.do((context) => changeRoutine(context, desk.details, oil, { ...oil, ...ownOil }));
  return desk;
}

function apply(desk, after, before = LIST) {
  let applied;
  desk.do((context) => (applied = applyListChange(context, desk.details, { before, after })).ops);
  return applied;
}

test("a new interval counts from the last completion, and a second go changes nothing", () => {
  const desk = tractor();
  desk.do((context) => markDone(context, desk.job("oil"), { date: "2026-11-01" }));
  const after = withOil({ schedule: days(90) });
  expect(apply(desk, after)).toMatchObject({ ops: [{ op: "edit" }], overridesOwnSetting: false });
  expect(desk.job("oil").due).toBe("2027-01-30");
  expect(apply(desk, after)).toEqual({ ops: [], overridesOwnSetting: false });
});

test.each([
  [days(90), "2027-04-06"],
  [yearly("03-31"), "2027-03-31"],
])("under %o an estimate moves and stays an estimate, and the owner's date stays", (schedule, due) => {
  const [estimated, postponed] = [tractor(), tractor()];
  postponed.do((context) => postpone(context, postponed.details, postponed.activity("oil"), "2028-05-01"));
  for (const desk of [estimated, postponed]) apply(desk, withOil({ schedule }));
  expect(estimated.job("oil")).toMatchObject({ due, dateReason: "estimated" });
  expect(postponed.job("oil")).toMatchObject({ due: "2028-05-01", schedule });
});

test("what the owner set and the list did not change is kept", () => {
  const desk = tractor({ title: "SAE 30", critical: true, schedule: days(365, 100) });
  expect(apply(desk, withOil({ schedule: days(180) })).overridesOwnSetting).toBe(false);
  expect(desk.activity("SAE 30")).toMatchObject({ critical: true, schedule: days(180, 100) });
});

test("a meter interval comes and goes with the list", () => {
  const desk = tractor();
  const byMeter = withOil({ schedule: days(365, 100) });
  apply(desk, byMeter);
  expect(desk.activity("oil").schedule).toEqual(days(365, 100));
  expect(apply(desk, LIST, byMeter).overridesOwnSetting).toBe(false);
  expect(desk.activity("oil").schedule).toEqual(days(365));
});

test.each([
  ["changing", withOil({ schedule: days(180) })],
  ["removing", LIST.filter(({ title }) => title !== "oil")],
])("%s a job says when the asset has an interval of its own", (_, after) => {
  expect(apply(tractor({ schedule: days(60) }), after).overridesOwnSetting).toBe(true);
  expect(apply(tractor(), after).overridesOwnSetting).toBe(false);
});

test("an addition is seeded once, and does not bring back a job that the owner deleted", () => {
  const desk = tractor();
  apply(desk, LIST.slice(1));
  const after = [...LIST, { ...LIST[1], title: "Polish", standardKey: "", item: { id: "own" } }];
  expect(apply(desk, after).ops.map(({ fields }) => fields.title)).toEqual(["Polish"]);
  expect(apply(desk, after).ops).toEqual([]);
  expect(desk.activity(LIST[0].title)).toBeUndefined();
});
