import { inAsset } from "../core/records/ops";
import { opOf } from "../core/testing/projects";
import { drawing, jpeg, lightnessOfDrawing } from "../server/testing/sampleFiles";
import { expect, test } from "./support/app";
import { fileOf, seedAsset } from "./support/samples";

async function seedAlbum(owner, name, captions) {
  const assetId = await seedAsset(owner, { name });
  const photos = captions.map((caption) =>
    opOf("attachment", inAsset(assetId), {
      place: "album",
      mediaType: "image/jpeg",
      authorId: owner.id,
      caption,
    }),
  );
  await owner.seed(photos.map((photo) => [photo]));
  for (const { id } of photos) await owner.upload(id, await jpeg(300, 200).toBuffer());
  return photos;
}

async function openAlbum(app, owner) {
  await app.signIn(owner);
  await app.open("Roadster");
  await app.tab("Photos");
}

test("a menu opened straight after a swipe acts on the photo that is on screen, and shows it", async ({
  app,
  owner,
}) => {
  await seedAlbum(owner, "Roadster", ["Front", "Rear"]);
  await openAlbum(app, owner);
  await app.open("Photo · ");
  const first = await app.button(/^(Front|Rear)$/).innerText();
  await expect(app.role("img", first)).toBeVisible();
  const menu = await app.button("Photo menu").boundingBox();
  const { mouse } = app.page;
  await mouse.move(370, 300);
  await mouse.down();
  await mouse.move(60, 300, { steps: 8 });
  await mouse.up();
  await mouse.click(menu.x + 20, menu.y + 20);
  await app.tap("Delete");
  await expect(app.role("img", "The photo in question")).toBeVisible();
  await app.tap("Delete", app.dialog);
  await expect
    .poll(async () => (await owner.live("attachment")).map(({ fields }) => fields.caption))
    .toEqual([first]);
});

test("a transparent drawing is stored on white, and as a cover can be viewed and removed", async ({
  app,
  owner,
}) => {
  await seedAsset(owner, { name: "Roadster" });
  await app.signIn(owner);
  await app.open("Roadster");
  await app.tap("Add a cover photo");
  await app.chooseFile("Choose from library", {
    ...fileOf("lines.png", await drawing()),
    mimeType: "image/png",
  });
  const bytes = await app
    .button("Cover photo")
    .locator("img")
    .evaluate(async ({ src }) => [...new Uint8Array(await (await fetch(src)).arrayBuffer())]);
  expect(await lightnessOfDrawing(bytes)).toEqual([1, 0]);

  await app.tap("Cover photo");
  await app.tap("View");
  await app.sees("1 of 1");
  await app.tap("Back");
  await app.tap("Cover photo");
  await app.tap("Remove");
  await expect(app.button("Add a cover photo")).toBeVisible();
  await app.tab("Photos");
  await app.sees("1 photo");
});

test("linked photos are marked, and counted apart", async ({ app, owner }) => {
  const [own] = await seedAlbum(owner, "Roadster", ["Front"]);
  const others = await seedAlbum(owner, "Tourer", ["Hood", "Dash"]);
  await owner.seed([others.map(({ id }) => opOf("photoLink", own, { photoId: id }))]);
  await openAlbum(app, owner);
  await app.sees("1 photo · all uploaded · 2 linked");
  await expect(app.page.getByText("Linked", { exact: true })).toHaveCount(2);
});
