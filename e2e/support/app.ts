// Drives the app as a user does: by roles and names.
import { expect, test as base } from "@playwright/test";
import { Client, PASSWORD } from "../../server/testing/client";
import { startServerProcess } from "../../server/testing/serverProcess";
import { holdDialogsStill, keepTouchTimes, pauseBeforeClicks } from "./inPage";

export const TODAY = "2027-01-06";
// The server refuses work done in its future, so its clock is past every day that a phone here travels to.
const SERVER_DAY = "2030-01-01";
export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: "en-US",
  timezoneId: "America/New_York",
  hasTouch: true,
};

export class App {
  readonly errors = [];
  scripts = [];
  private readonly prepared;

  constructor(
    readonly page,
    public server,
  ) {
    this.prepared = page.context().addInitScript(pauseBeforeClicks);
    page.on("requestfinished", (request) => this.scripts.push(request.url()));
    page.on("pageerror", (error) => this.errors.push(String(error)));
  }

  role(role, name, within = this.page) {
    return within.getByRole(role, { name, exact: typeof name === "string" });
  }
  button(name, within?) {
    return this.role("button", name, within);
  }
  field(name) {
    return this.role("textbox", name);
  }
  text(words) {
    return this.page.getByText(words).filter({ visible: true }).first();
  }
  job(title) {
    return this.role("group", title);
  }
  get dialog() {
    return this.page.getByRole("dialog").last();
  }

  /** Taps a button in the sheet on top, or else on the screen. */
  async tap(name, within?) {
    await this.button(name, within).last().click();
  }
  async tab(name) {
    await this.role("tab", new RegExp(`^${name}`)).click();
  }
  async pick(name) {
    await this.role("radio", name).last().click();
  }
  async choose(label, option) {
    await this.role("combobox", label).click();
    await this.role("option", option).click();
  }
  async fill(values) {
    for (const [name, value] of Object.entries(values)) await this.field(name).last().fill(value);
  }
  async save(values = {}) {
    await this.fill(values);
    await this.tap("Save");
    await expect(this.button("Save")).toHaveCount(0);
  }
  async sees(...texts) {
    for (const words of texts) await expect(this.text(words)).toBeVisible();
  }
  /** With nothing due, the tab has no badge. */
  async seesDue(count) {
    await expect(this.role("tab", count ? `Due, ${count}` : "Due")).toBeVisible();
  }
  async lacks(words) {
    await expect(this.page.getByText(words).filter({ visible: true })).toHaveCount(0);
  }
  async open(name) {
    await this.button(new RegExp(`^${name}`))
      .first()
      .click();
  }
  async goto(path) {
    this.scripts = [];
    await this.prepared;
    await this.page.goto(this.server.url + path);
  }
  async chooseFile(action, file) {
    const chooser = this.page.waitForEvent("filechooser");
    await this.tap(action);
    await (await chooser).setFiles(file);
  }
  /** A long list's order in the page is not its order on the screen. */
  rowsTopDown(name) {
    return this.button(name).evaluateAll((rows) =>
      rows
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((row) => row.innerText),
    );
  }
  /** Waits for the last of the code that follows the first paint. */
  loadsEverything() {
    return expect.poll(() => this.scripts.some((url) => url.includes("sheetTools"))).toBe(true);
  }
  /** Answers a function that says how many taps there have been since. */
  async countTaps() {
    await this.page.evaluate(() => {
      window.taps = 0;
      addEventListener("click", ({ isTrusted }) => (window.taps += Number(isTrusted)), true);
    });
    return () => this.page.evaluate(() => window.taps);
  }
  setOffline(isOffline) {
    return this.page.context().setOffline(isOffline);
  }

  /** Moves the phone's clock to a morning in New York, and brings the app to the front. */
  async travelTo(day, time = "15:00") {
    await this.page.clock.setSystemTime(new Date(`${day}T${time}Z`));
    await this.page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
  }

  async signIn({ email }) {
    await this.goto("/");
    await expect(this.button("Sign up")).toBeVisible();
    const heading = /Welcome back|Account deleted/;
    if (!(await this.text(heading).isVisible())) await this.tap("Sign in");
    await this.sees(heading);
    await this.fill({ "E-mail": email, Password: PASSWORD });
    await this.tap("Sign in");
    await expect(this.role("heading", "Collection")).toBeVisible();
  }

  /** Makes this a phone that is signed in already, but has no records yet. */
  rememberSession({ id, email, token }) {
    const remember = (settings) => {
      for (const [key, value] of Object.entries(settings))
        localStorage.setItem(`device\\${key}`, JSON.stringify(value));
    };
    return this.page.context().addInitScript(remember, { token, user: { id, email, emailVerified: true } });
  }

  /** Opens every folded part of the new asset's form. */
  async unfold() {
    await expect(this.role("heading", "New asset")).toBeVisible();
    const folded = this.page.getByRole("button", { expanded: false });
    while (await folded.count()) await folded.first().click();
  }

  async addAsset(type, values) {
    await this.tap("Add");
    await this.choose("Type", type);
    if (Object.keys(values).some((name) => !["Name", "Make", "Model", "Year"].includes(name)))
      await this.unfold();
    await this.save(values);
  }
}

export const test = base.extend({
  serverEnv: [{}, { scope: "worker", option: true }],
  server: [
    async ({ serverEnv }, provide) => {
      const server = await startServerProcess(serverEnv, { startsAt: SERVER_DAY });
      await provide(server);
      await server.stop();
    },
    { scope: "worker" },
  ],

  /** Opens a browser profile of its own, as another phone would be. */
  newPhone: async ({ browser, server }, provide, info) => {
    const apps = [];
    await provide(async (options = {}) => {
      const context = await browser.newContext({
        ...PHONE,
        permissions: ["notifications", "clipboard-read", "clipboard-write"],
        // As Playwright advises where requests are routed. offlineStart.spec.ts allows the worker.
        serviceWorkers: "block",
        ...options,
      });
      await context.addInitScript(keepTouchTimes);
      await context.addInitScript(holdDialogsStill);
      await context.clock.install({ time: new Date(`${TODAY}T15:00Z`) });
      apps.push(new App(await context.newPage(), server));
      return apps.at(-1);
    });
    for (const [index, { page }] of apps.entries()) {
      if (info.status !== "passed") await page.screenshot({ path: info.outputPath(`phone-${index}.png`) });
      await page.context().close();
    }
    expect(apps.flatMap(({ errors }) => errors)).toEqual([]);
  },
  app: async ({ newPhone }, provide) => provide(await newPhone()),
  /** A verified account on the Professional plan, which tests can fill through the API. */
  owner: async ({ server }, provide) => provide(await Client.verified(server, "professional")),
});

export { expect };
