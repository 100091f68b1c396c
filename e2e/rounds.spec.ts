import { remove } from "../core/records/ops";
import { assetOps, listFor } from "../core/testing/builders";
import { expect, test } from "./support/app";

const PLACES = ["North barn", "Orchard shed", "Yard"];
const TITLES = { startAndRun: "Start and run", battery: "Check battery", antifreeze: "Check antifreeze" };
const ANTIFREEZE_DAY = { seasonStart: "01-20" };

/** Each tractor has two chores and a deadline due. */
async function openFarm(app, owner, { count = 25, fields = {} } = {}) {
  const templates = listFor("tractor")
    .filter(({ title }) => TITLES[title])
    .map((each) => ({
      ...each,
      title: TITLES[each.title],
      ...(each.title === "antifreeze" && ANTIFREEZE_DAY),
    }));
  const tractor = (_, index) =>
    assetOps(
      { type: "tractor", name: `Tractor ${index + 1}`, keptAt: PLACES[index % 3], ...fields },
      { templates, today: "2026-12-08" },
    );
  await owner.seed(Array.from({ length: count }, tractor));
  await app.signIn(owner);
  await app.sees(`${count} asset`);
}

async function tapsIn({ page }, journey) {
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener("pointerdown", () => window.taps++, { capture: true });
  });
  await journey();
  return page.evaluate(() => window.taps);
}

const allDoneAt = (app, place) => app.tap("All done here", app.role("group", new RegExp(`^${place} ·`)));
const valuesOf = async (owner, kind, field) =>
  (await owner.live(kind)).map(({ fields }) => fields[field]).sort();
const times = (count, value) => Array(count).fill(value);

test("the monthly round of 25 tractors in three places takes 4 taps, and covers no deadline", async ({
  app,
  owner,
}) => {
  await openFarm(app, owner);
  const taps = await tapsIn(app, async () => {
    await app.tab("Due");
    for (const place of PLACES) {
      await allDoneAt(app, place);
      await app.lacks(`${place} ·`);
    }
  });
  expect(taps).toBe(4);
  await expect
    .poll(() => valuesOf(owner, "entry", "title"))
    .toEqual([...times(25, "Check battery"), ...times(25, "Start and run")]);
  await app.seesDue(25);
  await app.tap("Undo");
  await app.seesDue(41);
  await app.tap("Mark 25 done", app.job("Check antifreeze"));
  await app.seesDue(16);
});

test("laying up 25 tractors takes 6 taps, and ending it can be undone", async ({ app, owner }) => {
  await openFarm(app, owner);
  const openLayUp = async () => {
    for (const button of ["Select", "Select all", "Lay up"]) await app.tap(button);
  };
  const expectLaidUpUntil = (day) =>
    expect.poll(() => valuesOf(owner, "asset", "laidUpUntil")).toEqual(times(25, day));
  const taps = await tapsIn(app, async () => {
    await app.tab("Due");
    await openLayUp();
    await app.pick("3 months");
    await app.save();
  });
  expect(taps).toBe(6);
  await app.sees("25 assets laid up until Apr 6, 2027");
  await expectLaidUpUntil("2027-04-06");
  await app.seesDue(50);

  await openLayUp();
  await app.tap("End the lay-up today");
  await app.seesDue(75);
  await app.tap("Undo");
  await app.seesDue(50);
  await expectLaidUpUntil("2027-04-06");
});

test("one policy on 7 cars has one row, and renewing it takes 3 taps", async ({ app, owner }) => {
  const fields = { type: "car", insurer: "Sample Mutual", policyNo: "SM-1", insuranceExpiry: "2027-01-16" };
  await openFarm(app, owner, { count: 7, fields });
  const taps = await tapsIn(app, async () => {
    await app.tab("Due");
    await expect(app.job("Insurance · Sample Mutual")).toContainText("7 assets · Jan 16");
    await app.button("Renewed").click();
    await app.save();
  });
  expect(taps).toBe(3);
  await expect.poll(() => valuesOf(owner, "asset", "insuranceExpiry")).toEqual(times(7, "2028-01-16"));
});

test("All done here covers the rows not yet read, and no chore that a search hides", async ({
  app,
  owner,
}) => {
  await openFarm(app, owner, { count: 130, fields: { keptAt: "Yard" } });
  await app.tab("Due");
  await app.tap("Search");
  await app.page.keyboard.type("battery");
  await expect(app.job("Tractor 1")).not.toContainText("Start and run");
  await allDoneAt(app, "Yard");
  await expect.poll(() => valuesOf(owner, "entry", "title")).toEqual(times(130, "Check battery"));
});

test("a problem goes in the logbook, and its job stays open until it is marked done by itself", async ({
  app,
  owner,
}) => {
  await openFarm(app, owner, { count: 6 });
  await app.tab("Due");
  await app.pick("Yard");
  await expect(app.job("Tractor 1")).toHaveCount(0);
  await app.open("Tractor 3");
  await app.tap("Note a problem");
  await app.save({ Problem: "would not start" });
  await allDoneAt(app, "Yard");
  await app.sees("3 jobs done.", "Yard · 1 asset", "Start and run: would not start");
  await app.tap("Mark done", app.job("Tractor 3"));
  await expect(app.job("Tractor 3")).toHaveCount(0);

  const { assetId } = (await owner.live("asset")).find(({ fields }) => fields.name === "Tractor 3");
  await app.goto(`/asset/${assetId}/logbook`);
  await app.sees("would not start");
});

test("selected assets are postponed, and moved to a place in use", async ({ app, owner }) => {
  await openFarm(app, owner, { count: 6 });
  await app.tab("Due");
  const selectNorthBarn = async () => {
    await app.tap("Select");
    await app.tap("Select all here", app.role("group", /^North barn/));
  };
  await selectNorthBarn();
  await app.tap("Postpone");
  await app.save();
  await app.sees("4 chores postponed to Jan 14, 2027");
  await app.seesDue(14);
  await app.tap("Undo");
  await app.seesDue(18);

  await selectNorthBarn();
  await app.tap("Set place");
  await app.fill({ "Kept at": "ya" });
  await app.tap("Yard");
  await app.save();
  await app.sees("Yard · 4 assets");
  await expect(app.role("radio", "North barn")).toHaveCount(0);
});

test("a change to a standard list is offered to the assets that exist, and can be undone", async ({
  app,
  owner,
}) => {
  await openFarm(app, owner, { count: 3 });
  const batteries = async () =>
    (await owner.live("activity")).filter(({ fields }) => fields.standardKey === "battery");
  const intervals = async () => (await batteries()).map(({ fields }) => fields.schedule.every).sort();
  const [odd] = await batteries();
  await owner.try([{ ...remove(odd), op: "edit", fields: { schedule: { kind: "days", every: 10 } } }]);
  await app.goto(`/asset/${odd.assetId}/maintenance`);
  await app.sees("Every 10 days");
  await app.goto("/standard-lists?type=tractor");
  await app.open("Check battery");
  await app.fill({ Every: "45" });
  await app.tap("Save");
  await app.sees("has a setting of its own", "Change 3 tractors");
  await app.tap("Change only the other 2 tractors");
  await expect.poll(intervals).toEqual([10, 45, 45]);
  await app.tap("Undo");
  await expect.poll(intervals).toEqual([10, 30, 30]);
});
