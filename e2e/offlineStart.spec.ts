// The browser build keeps a copy of itself, and replaces it without disturbing its user.
import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import { Client } from "../server/testing/client";
import { startServerProcess } from "../server/testing/serverProcess";
import { expect, test } from "./support/app";
import { seedAsset } from "./support/samples";

const ROOT = path.join(__dirname, "..");
const WITH_WORKER = { serviceWorkers: "allow" };

const hasWorker = ({ page }, state) =>
  expect
    .poll(() =>
      page.evaluate(async (key) => !!(await navigator.serviceWorker.getRegistration())?.[key], state),
    )
    .toBe(true);
const isNewVersion = (page) => page.evaluate(() => !!document.querySelector("meta[name=new]"));

function releaseNewVersion(build) {
  const edit = (name, from, to) => {
    const file = path.join(build, "web", name);
    writeFileSync(file, readFileSync(file, "utf8").replace(from, to));
  };
  edit("index.html", "</head>", '<meta name="new"></head>');
  edit("serviceWorker.js", /revision:"\w{32}"/, 'revision:"new"');
}

test("it starts with no network, at any address, and what is done then syncs later", async ({
  newPhone,
  owner,
}) => {
  await seedAsset(owner, { name: "Roadster", history: "Built" });
  const app = await newPhone(WITH_WORKER);
  await app.signIn(owner);
  await app.open("Roadster");
  await hasWorker(app, "active");
  const address = new URL(app.page.url()).pathname;
  await app.page.goto("about:blank");
  const devTools = await app.page.context().newCDPSession(app.page);
  await devTools.send("Network.clearBrowserCache");
  await app.setOffline(true);

  await app.goto("/");
  await expect(app.button(/^Roadster/)).toBeVisible();
  await app.goto(address);
  await app.open("Built");
  await app.save({ History: "Built in a barn" });
  await app.setOffline(false);
  await expect.poll(async () => (await owner.live("asset"))[0].fields.history).toBe("Built in a barn");

  const kept = await app.page.evaluate(async () => {
    const lists = (await caches.keys()).map(async (name) => (await caches.open(name)).keys());
    return (await Promise.all(lists)).flat().map(({ url }) => url);
  });
  expect(kept.filter((url) => url.includes("/api/"))).toEqual([]);
  expect((await app.page.goto(`${app.server.url}/api/health`)).fromServiceWorker()).toBe(false);
});

test("a new version waits for a reload of the only tab, so that typed text stays", async ({ newPhone }) => {
  const build = mkdtempSync(path.join(ROOT, ".cache/release-"));
  cpSync(path.join(ROOT, "dist"), build, { recursive: true });
  const server = await startServerProcess({}, { cli: path.join(build, "cli.mjs") });
  try {
    const owner = await Client.verified(server, "professional");
    await seedAsset(owner, { name: "Roadster", history: "Built" });
    const app = await newPhone(WITH_WORKER);
    app.server = server;
    await app.signIn(owner);
    await hasWorker(app, "active");
    await app.page.reload();
    await app.open("Roadster");
    await app.open("Built");
    await app.fill({ History: "Half a sentence" });

    releaseNewVersion(build);
    await expect(async () => {
      await app.page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
      expect(await app.page.evaluate(async () => !!(await navigator.serviceWorker.ready).waiting)).toBe(true);
    }).toPass();
    const secondTab = await app.page.context().newPage();
    await secondTab.goto(server.url);
    await secondTab.reload();
    expect(await isNewVersion(secondTab)).toBe(false);
    await secondTab.close();
    await expect(app.field("History")).toHaveValue("Half a sentence");

    await app.save();
    await app.page.reload();
    await app.sees("Half a sentence");
    expect(await isNewVersion(app.page)).toBe(true);
  } finally {
    await server.stop();
    rmSync(build, { recursive: true });
  }
});
