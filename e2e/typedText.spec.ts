// Typed text is never dropped without a question.
import { opOf } from "../core/testing/projects";
import { expect, test, TODAY } from "./support/app";
import { seedAsset } from "./support/samples";

const historyOf = async (owner) => (await owner.live("asset"))[0].fields.history;

async function editHistory(app, owner, text) {
  await app.signIn(owner);
  await app.open("Roadster");
  await app.open("Built");
  await app.fill({ History: text });
}

test.beforeEach(({ owner }) => seedAsset(owner, { name: "Roadster", history: "Built\n\nSold" }));

test("the cross asks before it drops what was typed", async ({ app, owner }) => {
  await editHistory(app, owner, "Built in 1931");
  await app.tap("Cancel");
  await app.tap("Keep editing");
  await expect(app.field("History")).toHaveValue("Built in 1931");
  await app.tap("Cancel");
  await app.tap("Discard");
  await expect(app.field("History")).toHaveCount(0);
  await expect(app.page.getByRole("dialog")).toHaveCount(0);
});

test("an open editor keeps what the form saved meanwhile, and asks before replacing it", async ({
  app,
  owner,
}) => {
  const saveInForm = async (text) => {
    await app.tap("Edit");
    await expect(app.field("Make")).toBeVisible();
    await app.fill({ History: text });
    await app.tap("Save");
    await expect(app.field("Make")).toHaveCount(0);
  };
  await editHistory(app, owner, "Built in 1931\n\nSold");
  await saveInForm("Built\n\nSold in 1950");
  await app.tap("Save");
  await expect.poll(() => historyOf(owner)).toBe("Built in 1931\n\nSold in 1950");

  await app.open("Built");
  await app.fill({ History: "Built in 1931\n\nSold to a vicar" });
  await saveInForm("Built in 1931\n\nSold at auction");
  await app.tap("Save");
  await app.sees("Saving replaces “Sold at auction”.");
  await app.tap("Replace");
  await expect.poll(() => historyOf(owner)).toBe("Built in 1931\n\nSold to a vicar");
});

test("words that lost to another phone can be added back", async ({ app, newPhone, owner }) => {
  const other = await newPhone();
  await editHistory(app, owner, "Built\n\nSold to a vicar");
  await editHistory(other, owner, "Built\n\nSold at auction");
  await app.tap("Save");
  await expect.poll(() => historyOf(owner)).toContain("vicar");
  await other.setOffline(true);
  await other.page.clock.fastForward(5000);
  await other.tap("Save");
  await other.setOffline(false);
  await expect.poll(() => historyOf(owner)).toContain("auction");
  await app.travelTo(TODAY, "15:01");
  await app.goto("/not-saved");
  await app.sees("Roadster · History: a newer edit replaced these words.");
  await app.tap("Add them back");
  await expect.poll(() => historyOf(owner)).toBe("Built\n\nSold at auction\n\nSold to a vicar");
});

test("moving to the next photo asks about a caption, and saves it to its own photo", async ({
  app,
  owner,
}) => {
  const [asset] = await owner.live("asset");
  const photoOf = (caption) =>
    opOf("attachment", asset, { place: "album", mediaType: "image/jpeg", authorId: owner.id, caption });
  await owner.seed([[photoOf("Front")], [photoOf("Rear")]]);
  await app.signIn(owner);
  await app.open("Roadster");
  await app.tab("Photos");
  await app.open("Photo");
  await app.button(/^(Front|Rear)$/).click();
  const opened = await app.field("Caption").inputValue();
  await app.fill({ Caption: `${opened}, as found` });
  await app.tap("Next");
  await app.sees("Discard what you typed?", `Caption: ${opened}, as found`);
  await app.tap("Save it");
  const captions = async () => (await owner.live("attachment")).map(({ fields }) => fields.caption).sort();
  await expect
    .poll(captions)
    .toEqual(["Front", "Rear"].map((each) => (each === opened ? `${each}, as found` : each)));
});
