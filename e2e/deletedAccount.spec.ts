import { Client, PASSWORD } from "../server/testing/client";
import { expect, test, TODAY } from "./support/app";
import { recordNotifications } from "./support/inPage";
import { seedAsset } from "./support/samples";

/** The bytes of every file that the browser stores for the app. */
const storedBy = ({ page }) =>
  page.evaluate(async () => {
    const textIn = async (folder) => {
      let text = "";
      for await (const entry of folder.values())
        text += entry.kind === "file" ? await (await entry.getFile()).text() : await textIn(entry);
      return text;
    };
    return textIn(await navigator.storage.getDirectory());
  });

/** Whether the phone has the records, and reminds of the policy when its day comes. */
async function keeps(app, isKept) {
  await expect(async () => expect((await storedBy(app)).includes("Roadster")).toBe(isKept)).toPass();
  await app.page.clock.fastForward(24 * 60 * 60 * 1000);
  await app.page.clock.runFor(2000);
  expect(await app.page.evaluate(() => window.notified.length)).toBe(isKept ? 1 : 0);
}

async function signInWithRoadster(app, owner) {
  await app.page.context().addInitScript(recordNotifications);
  await seedAsset(owner, { type: "other", name: "Roadster", insuranceExpiry: "2027-01-30" });
  await app.signIn(owner);
  await app.tab("Settings");
  await app.open("Reminders");
  await app.sees("Roadster");
  await app.tap("Back");
}

test("another phone wipes itself when it learns that the account was deleted", async ({ app, owner }) => {
  await signInWithRoadster(app, owner);
  await owner.call("/account/delete", { password: PASSWORD });
  await app.travelTo(TODAY, "16:00");
  await app.sees("Account deleted");
  await keeps(app, false);
});

test("the deleting phone wipes itself although the reply was lost", async ({ app, owner }) => {
  await signInWithRoadster(app, owner);
  await app.page.route("**/account/delete", (route) => route.fetch().then(() => route.abort()));
  await app.tap("Delete account");
  await app.fill({ Password: PASSWORD });
  await app.tap("Delete everything");
  await app.sees("Account deleted");
  await keeps(app, false);
});

test("a phone whose session ended keeps everything, until the account is deleted", async ({ app, owner }) => {
  await signInWithRoadster(app, owner);
  await app.page.route("**/sync/*", (route) => route.fulfill({ status: 401, json: { code: "signed_out" } }));
  await app.travelTo(TODAY, "16:00");
  await app.sees("Your session has ended");
  await keeps(app, true);

  await owner.call("/account/delete", { password: PASSWORD });
  await app.page.reload();
  await app.sees("Account deleted");
  await keeps(app, false);
});

test("an account that the server has never heard of was not deleted", async ({ server }) => {
  const client = await Client.verified(server);
  for (const id of [client.id, crypto.randomUUID()])
    expect(await client.call("/account/status", { id })).toMatchObject({ isDeleted: false });
});
