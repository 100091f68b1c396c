// With SCREENSHOTS set to a folder, this also keeps a picture of each screen.
import AxeBuilder from "@axe-core/playwright";
import { removeWhatHermesLacks } from "../core/testing/likeHermes";
import { fillWithSamples } from "../demo/sampleCollection";
import { expect, test, TODAY } from "./support/app";
import { enlargeText, layoutFaults, plainWords, usePseudoLocale } from "./support/inPage";
import { screensOf } from "./support/screens";

const LONG = "Hispano-Suiza H6C Dubonnet Xenia with a Donaudampfschifffahrtsgesellschaft plate";
const withSamples = (owner) => fillWithSamples(owner, TODAY);

async function withLongNames(owner) {
  const ops = await withSamples(owner);
  const lengthened = ops.flatMap((op) => {
    const field = op.op === "create" && ["name", "title"].find((name) => op.fields[name]);
    return field ? [{ ...op, op: "edit", fields: { [field]: LONG } }] : [];
  });
  await owner.seed([lengthened]);
  return ops;
}

/** Visits Sign up and then every screen that has an address, and gathers what `inspect` finds on each. */
async function walk(app, owner, ops, inspect, { isCutOff = false } = {}) {
  const { page } = app;
  const visit = async (name, path) => {
    await app.goto(path);
    await expect(page.getByRole("heading").first()).toBeVisible();
    await page.waitForTimeout(700);
    return (await inspect(name)).map((fault) => `${name} ${fault}`);
  };
  await page.addInitScript(removeWhatHermesLacks);
  await page.route("**/api/complaints", (route) => route.abort());
  const faults = await visit("SignUp", "/");
  await app.rememberSession(owner);
  await app.goto("/");
  await app.loadsEverything();
  if (ops.length) await expect(page.locator("img").first()).toBeVisible();
  if (isCutOff) await page.route("**/api/**", (route) => route.abort());
  for (const [name, path] of screensOf(ops)) faults.push(...(await visit(name, path)));
  return faults;
}

const LOOKS = {
  "light, 430 wide": { fill: withSamples, width: 430 },
  "dark, 320 wide, long names, no server": {
    fill: withLongNames,
    width: 320,
    colorScheme: "dark",
    isCutOff: true,
  },
  "large text": { fill: withSamples, width: 390, script: enlargeText },
  "no data": { fill: async () => [], width: 320 },
};

for (const [look, { fill, width, colorScheme, script, isCutOff }] of Object.entries(LOOKS)) {
  test(`no screen has a serious fault of access, a small target or anything clipped: ${look}`, async ({
    newPhone,
    owner,
  }) => {
    test.setTimeout(600_000);
    const app = await newPhone({ colorScheme, viewport: { width, height: Math.round(width * 2.1) } });
    const { page } = app;
    if (script) await page.addInitScript(script);
    const inspect = async (name) => {
      if (process.env.SCREENSHOTS)
        await page.screenshot({ path: `${process.env.SCREENSHOTS}/${look.split(/\W/)[0]}-${name}.png` });
      const { violations } = await new AxeBuilder({ page }).exclude("iframe").setLegacyMode().analyze();
      const serious = violations.filter(({ impact }) => impact === "serious" || impact === "critical");
      return [
        ...serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
        ...(await page.evaluate(layoutFaults)),
      ];
    };
    expect(await walk(app, owner, await fill(owner), inspect, { isCutOff })).toEqual([]);
  });
}

test("a pseudo-locale leaves only the user's own words, months and currency codes plain", async ({
  app,
  owner,
}) => {
  test.setTimeout(600_000);
  const ops = await withSamples(owner);
  await app.page.addInitScript(usePseudoLocale);
  const texts = [
    "name",
    "make",
    "model",
    "title",
    "note",
    "body",
    "caption",
    "vin",
    "keptAt",
    "insurer",
    "issuer",
    "history",
    "archiveNotes",
    "contactNote",
    "awardClass",
    "result",
    "by",
    "owner",
    "label",
    "value",
  ];
  const months = Array.from({ length: 12 }, (_, month) =>
    ["short", "long"].map((style) => new Date(2027, month).toLocaleString("en", { month: style })),
  );
  const own = new Set(
    [owner.email, "USD", months, ops.map(({ fields }) => texts.map((field) => fields[field]))]
      .join()
      .match(/[a-z]+/gi),
  );
  const inspect = async () =>
    [...new Set(await app.page.evaluate(plainWords))].filter((word) => !own.has(word));
  expect(await walk(app, owner, ops, inspect)).toEqual([]);
});
