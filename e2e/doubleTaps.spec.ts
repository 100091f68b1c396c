import { expect, test } from "./support/app";
import { doubleTap, doubleTapAt, spotOf, tapInTurn } from "./support/finger";
import { seedAsset } from "./support/samples";

/** Three boats whose jobs are all overdue, so that one row slides into another's place. */
async function openFleet(app, owner) {
  const ids = [];
  for (const name of ["Ada", "Bea", "Cleo"])
    ids.push(await seedAsset(owner, { name, type: "boat" }, { today: "2026-01-06" }));
  await app.signIn(owner);
  await app.sees("Cleo");
  await app.loadsEverything();
  return ids;
}

/** The middle of where two boxes overlap. */
function sharedSpot(a, b) {
  const [left, right] = [Math.max(a.x, b.x), Math.min(a.x + a.width, b.x + b.width)];
  const [top, bottom] = [Math.max(a.y, b.y), Math.min(a.y + a.height, b.y + b.height)];
  expect(Math.min(right - left, bottom - top)).toBeGreaterThan(8);
  return { x: (left + right) / 2, y: (top + bottom) / 2 };
}

async function boxOf(target) {
  await target.click({ trial: true });
  return target.boundingBox();
}

for (const gap of [50, 250, 400]) {
  test.describe(`two taps ${gap} ms apart`, () => {
    test("mark one asset's chores done, which Undo takes back", async ({ app, owner }) => {
      await openFleet(app, owner);
      await app.tab("Due");
      await app.seesDue(6);
      await doubleTap(app, app.button("All done").first(), gap);
      await app.sees("2 jobs done.");
      await app.seesDue(4);
      await doubleTap(app, app.button("Undo"), gap);
      await app.seesDue(6);
      await expect.poll(() => owner.live("entry")).toEqual([]);
    });

    test("reach nothing that appears under the finger", async ({ app, owner }) => {
      const [id] = await openFleet(app, owner);
      await test.step("a sheet's scrim", async () => {
        await app.goto(`/asset/${id}/maintenance`);
        await doubleTap(app, app.button(/^Lay up/), gap);
        await expect(app.dialog).toBeVisible();
        await app.tap("Close");
      });
      await test.step("the tab beneath Save", async () => {
        await app.tab("Info");
        await app.tap("Edit");
        await app.fill({ Make: "Riva" });
        await doubleTap(app, app.button("Save"), gap);
        await app.sees("Riva");
        await expect(app.role("tab", "Info")).toHaveAttribute("aria-selected", "true");
      });
      await test.step("the next Back", async () => {
        await app.tap("Edit");
        await doubleTap(app, app.button("Back"), gap);
        await expect(app.role("tab", "Info")).toBeVisible();
      });
      await test.step("a drop-down's backdrop, and the field beneath its option", async () => {
        await app.goto("/new-asset");
        await doubleTap(app, app.role("combobox", "Type"), gap);
        await doubleTap(app, app.role("option", "Tractor"), gap);
        await expect(app.role("combobox", "Type")).toContainText("Tractor");
        await expect(app.page.getByRole("listbox")).toHaveCount(0);
      });
    });

    test("send one note, tick a box once, and confirm no deletion", async ({ app, owner }) => {
      const [id] = await openFleet(app, owner);
      await app.goto(`/asset/${id}/logbook`);
      await app.fill({ "Write a note…": "Varnished" });
      await doubleTap(app, app.button("Add note"), gap);

      await app.tap(/Varnished/);
      const asking = await boxOf(app.button("Delete"));
      await app.tap("Delete");
      const question = app.role("dialog", "Delete this entry?");
      const confirming = await boxOf(app.button("Delete", question));
      await app.tap("Cancel");
      await doubleTapAt(app, sharedSpot(asking, confirming), gap);
      await expect(question).toBeVisible();
      await expect.poll(() => owner.live("entry")).toHaveLength(1);

      await app.goto("/insurance-schedule");
      await doubleTap(app, app.role("checkbox", "Six photos of each"), gap);
      await expect(app.role("checkbox", "Six photos of each")).toBeChecked();
    });
  });
}

test("a double tap counts once though the app is too busy to hear its second half in time", async ({
  app,
  owner,
}) => {
  await openFleet(app, owner);
  await app.goto("/insurance-schedule");
  const spot = await spotOf(app.role("checkbox", "Six photos of each"));
  await app.role("checkbox", "Six photos of each").evaluate((box) =>
    box.addEventListener("click", () => {
      const until = performance.now() + 900;
      while (performance.now() < until);
    }),
  );
  await doubleTapAt(app, spot, 250);
  await expect(app.role("checkbox", "Six photos of each")).toBeChecked();
});

test("quick taps on neighbours, slow taps on one spot, the keyboard and selecting a word all work", async ({
  app,
  owner,
}) => {
  const [id] = await openFleet(app, owner);
  await app.goto("/insurance-schedule");
  const [photos, places] = [
    app.role("checkbox", "Six photos of each"),
    app.role("checkbox", "Where each is kept"),
  ];
  await tapInTurn(app, [await spotOf(places), await spotOf(photos)], 100);
  await expect(places).toBeChecked();
  await expect(photos).toBeChecked();

  const spot = await spotOf(photos);
  await tapInTurn(app, [spot, spot], 600);
  await expect(photos).toBeChecked();

  await photos.press("Enter");
  await expect(photos).not.toBeChecked();
  await photos.press("Enter");
  await expect(photos).toBeChecked();

  await app.goto(`/asset/${id}/logbook`);
  const note = app.field("Write a note…");
  await note.fill("Varnished the transom");
  await note.dblclick({ position: { x: 30, y: 20 } });
  await app.page.keyboard.type("Painted");
  await expect(note).toHaveValue("Painted the transom");
});
