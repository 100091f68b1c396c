// The phone's own files, from the screens down to real SQLite, against the built server outside local mode.
import { assetOps, listFor } from "@restoration/core/testing/builders";
import { unzipSync } from "fflate";
import { readFileSync, rmSync } from "node:fs";
import { Platform } from "react-native";
import sharp from "sharp";
import { Client, PASSWORD } from "../../server/testing/client";
import { jpeg, PDF } from "../../server/testing/sampleFiles";
import { scratchFolder, startServerProcess } from "../../server/testing/serverProcess";
import { startSmtp } from "../../server/testing/smtp";
import { startStores } from "../../server/testing/standIns";
import { disk } from "../testing/fakeFileSystem";
import { shop } from "../testing/fakeIap";
import { media } from "../testing/fakeMedia";
import { network, nodeFetch } from "../testing/fakeNetwork";
import { system } from "../testing/fakeNotifications";
import { storage } from "../testing/fakeStorage";
import { datePicker } from "../testing/fakeViews";
import { closeApp, eventually, launchApp } from "../testing/wholeApp";

jest.setTimeout(300_000);

const DAY = 86_400_000;
const dataDir = scratchFolder();
let server, smtp, stores, owner;

async function startServer({ port = "0", startsAt = "" } = {}) {
  const env = { ...stores.env, DATA_DIR: dataDir, PORT: port, SMTP_URL: `smtp://127.0.0.1:${smtp.port}` };
  server = await startServerProcess(env, { args: ["serve"], startsAt });
  network.serverUrl = server.url;
}

async function skipServerDays(days) {
  await server.stop();
  await startServer({
    port: new URL(server.url).port,
    startsAt: new Date(server.now() + days * DAY).toISOString(),
  });
}

beforeAll(async () => {
  global.fetch = nodeFetch;
  // Two libraries warn each time that they are loaded.
  jest.spyOn(console, "warn").mockImplementation(() => undefined);
  [smtp, stores] = await Promise.all([startSmtp(), startStores()]);
  await startServer();
});
afterAll(async () => {
  await Promise.all([server.stop(), smtp.stop(), stores.stop()]);
  rmSync(dataDir, { recursive: true });
});

beforeEach(async () => {
  owner = await Client.verified({ ...server, codeFor: smtp.codeFor });
  await owner.seed([assetOps({ name: "Roadster" }, { templates: listFor("car").slice(0, 1) })]);
  jest.spyOn(console, "error").mockClear();
});
afterEach(() => {
  closeApp();
  expect(console.error).not.toHaveBeenCalled();
});

const hasAlarms = () => eventually(() => expect(system.alarms.size).toBeGreaterThan(0));
const nextDelivered = () =>
  system.deliverUntil(Math.min(...[...system.scheduled.values()].map(({ trigger }) => trigger.date)))[0];

async function takePhoto(app) {
  const exif = { IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" } };
  media.picks = [{ name: "IMG_1.jpg", bytes: await jpeg(2400, 300).withExif(exif).toBuffer() }];
  await app.tap("Roadster", "Photos", "Add photos", "Take a photo");
  return eventually(async () => {
    const [{ fields }] = await owner.live("attachment");
    expect(fields.storageKey).toBeTruthy();
    return fields.storageKey;
  });
}

test("a cold start with no network shows the collection, and an edit made then syncs later", async () => {
  await (await launchApp().signIn(owner)).sees("Roadster");
  network.setConnected(false);

  let app = launchApp();
  await app.tap("Roadster", "Edit");
  await app.type("Make", "Jaguar");
  await app.tap("Save");
  await app.sees("Offline · 1 change waiting to sync");

  app = launchApp();
  await app.sees(/Jaguar/);
  network.setConnected(true);
  await eventually(async () =>
    expect(await owner.live("asset")).toMatchObject([{ fields: { make: "Jaguar" } }]),
  );
});

test("an old export is imported, and its car is sold with a pack that holds the same files", async () => {
  await owner.try([{ ...(await owner.live("asset"))[0], op: "edit", fields: { archived: true } }]);
  const bytes = readFileSync(require.resolve("../testing/formats/2/export.zip"));
  media.picks = [{ name: "old.zip", bytes }];
  const app = await launchApp().signIn(owner);
  await app.tap("Settings", "Import a backup or pack", "Choose a zip", "Import");
  await app.sees("The zip was imported.");
  await app.tap("Citroën [DS]", "Sold", "Record the sale", "Make the pack", "For an heir", "Make the pack");
  await app.sees(/The pack was made, but it lacks 1 photo or paper/);

  const filesIn = (zip) =>
    Object.values(unzipSync(new Uint8Array(zip), { filter: ({ name }) => /\.(jpg|pdf)$/.test(name) }))
      .map(String)
      .sort();
  expect(filesIn(media.shared[0].bytes)).toEqual(filesIn(bytes));
  expect(disk.files().filter((name) => /unzipped|DocumentPicker|outgoing/.test(name))).toEqual([
    "cache/outgoing/Citroën (DS) pack.zip",
  ]);
});

test("papers are photographed page after page, a locked PDF is not drawn, and a date comes from the calendar", async () => {
  const page = await jpeg(60, 80).toBuffer();
  media.picks = [1, 2].map((number) => ({ name: `IMG_${number}.jpg`, bytes: page }));
  const app = await launchApp().signIn(owner);
  await app.tap("Roadster", "Papers", "Photograph");
  await app.sees("2 to file");
  media.picks = [
    { name: "locked.pdf", bytes: Buffer.from(`${PDF}`.replace("%%EOF", "/Encrypt 9 0 R\n%%EOF")) },
  ];
  await app.tap("Choose files", "From Files");
  await app.sees("3 to file");

  datePicker.userChooses = "1965-06-01";
  await app.tap(
    "File",
    "Rotate",
    "Calendar for Date",
    ...(Platform.OS === "ios" ? ["Days of the month", "Done"] : []),
  );
  await app.sees("Jun 1, 1965");
  await app.tap("Save and next", /^Same as the last/);
  await app.sees("This PDF opens in another app.");
  await app.tap("Back", /^IMG_1/, "Paper menu", "Share page 1");
  await eventually(async () =>
    expect(await sharp(media.shared[0].bytes).metadata()).toMatchObject({ width: 80, height: 60 }),
  );
  expect(media.unreleased.size).toBe(0);
});

test("from a cold start, a notification opens its job, and its Mark done button logs it", async () => {
  await launchApp().signIn(owner);
  await hasAlarms();
  closeApp();

  const notification = nextDelivered();
  system.tap(notification);
  await launchApp().sees("Mark done");
  expect([system.shown.size, await owner.live("entry")]).toEqual([0, []]);

  system.tap(notification, "Mark done");
  await launchApp().sees(/^Roadster: .+ done\. Next on/);
  await eventually(async () => expect(await owner.live("entry")).toHaveLength(1));
});

test("with notifications denied the app says so, and schedules them once they are allowed in Settings", async () => {
  system.userAllows = false;
  const app = await launchApp().signIn(owner);
  await app.tap("Due", "Open Settings");
  expect([app.Linking.openSettings.mock.calls.length, system.scheduled.size]).toEqual([1, 0]);

  system.granted = true;
  app.comeToFront();
  await hasAlarms();
  await app.seesNo(/^Notifications are off/);
});

test("with the camera denied and then allowed, a photo reaches the server shrunk and without its location", async () => {
  media.mayUseCamera = false;
  const app = await launchApp().signIn(owner);
  await app.tap("Roadster", "Photos", "Add photos", "Take a photo");
  await app.sees("The app may not use the camera");

  // iOS ends an app when this permission changes.
  media.mayUseCamera = true;
  const download = await owner.request(`/files/${await takePhoto(launchApp())}?size=full`);
  const { width, height, exif } = await sharp(Buffer.from(await download.arrayBuffer())).metadata();
  expect([width, height, exif]).toEqual([2048, 256, undefined]);
});

test.each([
  ["signing out", (app) => app.tap("Sign out", "Sign out?", "Sign out")],
  [
    "deleting the account",
    async (app) => {
      await app.tap("Delete account");
      await app.type("Password", PASSWORD);
      await app.tap("Delete everything");
    },
  ],
])("%s leaves no file, no token and no notification", async (_name, leave) => {
  const app = await launchApp().signIn(owner);
  await takePhoto(app);
  await app.tap("Back", "Settings", "Export everything", "Export");
  await app.sees("Everything was exported.");
  await hasAlarms();
  nextDelivered();
  // What an app that was ended in the middle of its work leaves behind.
  for (const folder of ["ImagePicker", "ImageManipulator", "DocumentPicker", "Print"])
    disk.write(`cache/${folder}/left-over`, "private");

  await app.tap("Back");
  await leave(app);
  await app.sees("Sign in");
  await eventually(() => expect(disk.files()).toEqual([]));
  expect([system.scheduled.size, system.shown.size, storage.keychain.size]).toEqual([0, 0, 0]);
  expect(String([...storage.values])).not.toMatch(new RegExp(`${owner.id}|${owner.email}`));
});

test("a plan is bought in the store's sandbox, lapses, and is restored", async () => {
  const sell = ({ id, purchaseToken, productId }, accountId) => {
    const storeId = Platform.OS === "ios" ? id : purchaseToken;
    const terms = {
      state: "active",
      isTest: true,
      isTrial: shop.offersTrial,
      expiresAt: server.now() + 14 * DAY,
    };
    stores.purchases.set(storeId, { id: storeId, productId, accountId, ...terms });
  };
  shop.onSale = sell;
  let app = launchApp();
  await app.tap("Privacy policy");
  await app.signIn(owner);
  await app.tap("Settings", "Plan", "Terms of use");
  expect(app.Linking.openURL.mock.calls).toEqual([[`${server.url}/privacy`], [`${server.url}/terms`]]);
  await app.sees("$3 a month");
  await app.sees("3 assets · first 14 days free");
  await app.tap("Choose Enthusiast: Double Rat");
  await app.sees("1 of 3");
  await app.sees("Your plan has changed.");
  expect(shop.finished).toEqual(["double_rat_month"]);

  closeApp();
  shop.owned = [];
  stores.purchases.forEach((purchase) => (purchase.state = "expired"));
  await skipServerDays(15);
  app = launchApp();
  await app.tap("Settings", "Plan");
  await app.sees("Your subscription has expired.");
  await app.sees("3 assets");
  await app.tap("Restore purchases");
  await app.sees("There is no purchase to restore.");

  // The user subscribes again in the store's own app.
  shop.owned = [
    { id: "3000", purchaseToken: "token-3000", productId: "rat_year", purchaseState: "purchased" },
  ];
  sell(shop.owned[0], owner.id);
  await app.tap("Restore purchases");
  await app.sees("1 of 2");
  expect((await owner.call("/me")).subscription).toMatchObject({ plan: "rat", status: "active" });
});
