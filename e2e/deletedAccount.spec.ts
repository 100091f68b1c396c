import { Client, PASSWORD } from "../server/testing/client";
import { expect, test, TODAY } from "./support/app";
import { seedAsset } from "./support/samples";

/** What the browser stores for the app: the bytes of its database, and its notifications among its settings. */
const storedBy = ({ page }) =>
  page.evaluate(async () => {
    const textIn = async (folder) => {
      let text = "";
      for await (const entry of folder.values())
        text += entry.kind === "file" ? await (await entry.getFile()).text() : await textIn(entry);
      return text;
    };
    const [database, settings] = [await textIn(await navigator.storage.getDirectory()), { ...localStorage }];
    return {
      records: database.includes("Roadster"),
      reminders: JSON.stringify(settings).includes("Roadster"),
    };
  });
const keeps = (app, isKept) =>
  expect.poll(() => storedBy(app)).toEqual({ records: isKept, reminders: isKept });

async function signInWithRoadster(app, owner) {
  await seedAsset(owner, { name: "Roadster", insuranceExpiry: "2027-06-30" });
  await app.signIn(owner);
  await keeps(app, true);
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
  await app.tab("Settings");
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
