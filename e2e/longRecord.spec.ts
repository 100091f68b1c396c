import { addDays } from "../core/dates/day";
import { inAsset } from "../core/records/ops";
import { opOf } from "../core/testing/projects";
import { fillWithSamples } from "../demo/sampleCollection";
import { expect, test, TODAY } from "./support/app";
import { seedAsset } from "./support/samples";

const search = (app, words) => app.role("searchbox", "Search").last().fill(words);

test("forty years of logbook: a year is jumped to, chores fold, and a saved entry comes into view", async ({
  app,
  owner,
}) => {
  const id = await seedAsset(owner, { name: "Alvis" });
  const [job] = await owner.live("activity");
  const log = (fields) => opOf("entry", inAsset(id), { type: "service", ...fields });
  const work = Array.from({ length: 200 }, (_, index) =>
    log({ title: `Work ${index}`, date: `${1986 + Math.floor(index / 5)}-0${1 + (index % 5)}-15` }),
  );
  const ticks = [10, 40, 70, 100].map((ago) =>
    log({ title: "Start up", activityIds: [job.id], date: addDays(TODAY, -ago) }),
  );
  await owner.seed([[...work, ...ticks]]);
  await app.signIn(owner);
  await app.goto(`/asset/${id}/logbook`);
  await app.sees("4 chores · Sep 28 – Dec 27", "Start up ×4");
  await app.open("4 chores");
  await app.sees("Sep 28, 2026");

  await app.tap("Go to a year");
  await app.tap("1994");
  await expect(app.role("heading", "1994")).toBeInViewport();
  await expect(app.text("Work 40")).toBeInViewport();

  await app.pick("Awards");
  await search(app, "Mar 15, 2001");
  await app.sees("The filter hides 1 match.");
  await app.tap("Show all");
  await app.sees("Work 77");
  await app.lacks("Work 76");

  await app.pick("Notes");
  await app.tap("Add entry");
  await app.tap("History");
  await app.save({ "Owner from then on": "The second owner", Date: "1990" });
  await expect(app.text("Owner: The second owner")).toBeInViewport();
  await app.tap(/The second owner/);
  await app.save({ Date: "2015" });
  await expect(app.text("Work 145")).toBeInViewport();
  await expect(app.text("Owner: The second owner")).toBeInViewport();

  await app.goto(`/asset/${id}/info`);
  await expect(app.button(/The second owner\s*From 2015/)).toBeVisible();
});

test("a search shows the line that matches, and opens the entry, the fact or the paper", async ({
  app,
  owner,
}) => {
  await fillWithSamples(owner, TODAY);
  await seedAsset(owner, {
    name: "Barn find",
    history: "Stood for decades. It was for us, then, a bargain.",
  });
  await app.signIn(owner);
  await search(app, "ford");
  await app.sees("Sample tractor");
  await app.lacks("Barn find");
  await search(app, "rust");
  await app.sees("Nothing matches");

  await search(app, "floats");
  await app.open("Service · Rebuilt carburetor · Sep 8, 2026 New floats and jets");
  await expect(app.field("Note")).toHaveValue("New floats and jets.");
  await app.tap("Close");
  await search(app, "2891107");
  await app.open("Fact · Engine number");
  await expect(app.field("Value")).toHaveValue("SAMPLE-289-1107");
  await app.tap("Close");

  await app.pick("Boats");
  await search(app, "August 1967");
  await app.sees("The filter hides 1 match.");
  await app.tap("Show all");
  await app.open("Paper · Letter from the works");
  await app.sees(/Page . of 2/);
});
