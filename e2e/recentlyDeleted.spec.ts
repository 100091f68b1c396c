import { usd } from "../core/testing/builders";
import { opOf } from "../core/testing/projects";
import { jpeg } from "../server/testing/sampleFiles";
import { expect, test } from "./support/app";
import { seedAsset } from "./support/samples";

async function seedBill(owner) {
  const parent = { assetId: await seedAsset(owner, { name: "Mustang" }), projectId: null };
  const bill = opOf("entry", parent, {
    type: "service",
    date: "2026-05-01",
    title: "New clutch",
    amount: usd(950),
  });
  const receipt = opOf("attachment", parent, {
    place: "entry",
    holderId: bill.id,
    mediaType: "image/jpeg",
    authorId: owner.id,
  });
  await owner.seed([[bill, receipt]]);
  await owner.upload(receipt.id, await jpeg(60, 40).toBuffer());
  return receipt;
}

test("deleting an entry names its paper, can be undone, restored on another phone, and made final", async ({
  app,
  newPhone,
  owner,
}) => {
  const receipt = await seedBill(owner);
  await app.signIn(owner);
  await app.open("Mustang");
  await app.open("Logbook");
  const deleteBill = async () => {
    await app.tap(/New clutch/);
    await app.tap("Delete", app.dialog);
    await app.sees("This also deletes 1 paper. For 30 days you can restore it");
    await app.tap("Delete", app.role("dialog", "Delete this entry?"));
    await expect.poll(() => owner.live("attachment")).toEqual([]);
  };
  await deleteBill();
  await app.tap("Undo");
  await app.sees("New clutch", "1 paper");

  await deleteBill();
  const second = await newPhone();
  await second.signIn(owner);
  await second.tab("Settings");
  await second.open("Recently deleted");
  await second.sees("New clutch · $950 · May 1, 2026", "Service · Mustang · with 1 paper", "30 days left");
  await second.tap("Restore");
  await second.sees("Nothing is here");
  await expect.poll(() => owner.live("attachment")).toHaveLength(1);

  await app.page.reload();
  await deleteBill();
  await second.page.reload();
  await second.tap("Delete now");
  await second.tap("Delete for good");
  await second.sees("Nothing is here");
  expect((await owner.request(`/files/${receipt.id}`)).status).toBe(404);
});

test("a phone is told once that its work went with what a stale tablet deleted", async ({
  app,
  newPhone,
  owner,
}) => {
  await seedAsset(owner, { name: "Mustang" });
  const tablet = await newPhone();
  for (const each of [tablet, app]) {
    await each.signIn(owner);
    await each.open("Mustang");
  }
  await tablet.setOffline(true);
  await tablet.tap("Delete");
  await tablet.tap("Delete", tablet.dialog);
  await app.tab("Maintenance");
  await app.tap("Mark done", app.job("Start and run"));
  await expect.poll(() => owner.live("entry")).toHaveLength(1);
  await tablet.setOffline(false);
  await expect.poll(() => owner.live("entry")).toEqual([]);

  await app.goto("/");
  await app.open("Something that you worked on was deleted");
  await app.sees("with 1 logbook entry", "had not seen your latest work");
  await app.tap("Back");
  await app.lacks("Something that you worked on");
  await app.goto("/recently-deleted");
  await app.tap("Restore");
  await expect.poll(() => owner.live("entry")).toHaveLength(1);
});
