import { inAsset } from "../core/records/ops";
import { opOf, projectOps } from "../core/testing/projects";
import { expect, test } from "./support/app";
import { seedAsset } from "./support/samples";

const IN_AUCKLAND = "2027-01-07";

test("a broken rule shows beside its field, together with the other fields' faults", async ({
  app,
  owner,
}) => {
  const assetId = await seedAsset(owner, { name: "Roadster" });
  await app.signIn(owner);
  await app.sees("Roadster");

  await app.goto(`/asset/${assetId}/entry?type=service`);
  await app.fill({ Date: "01/07/2027", Cost: "-5" });
  await app.tap("Save");
  await app.sees("Work done: is required", "Date: must not be in the future", "Cost: must not be negative");

  await app.goto(`/asset/${assetId}/entry?type=valuation`);
  await app.fill({ Date: "02/30/2026" });
  await app.tap("Save");
  await app.sees("Amount: is required", "Date: is not a real date");

  await app.goto(`/new-project?assetId=${assetId}`);
  await app.fill({ "Start date": "09/01/2026", "End date": "03/01/2026" });
  await app.tap("Save");
  await app.sees("Name: is required", "End date: must not be before the start date");
  await app.save({ Name: "Respray", "Start date": "02/01/2026" });
  await expect.poll(() => owner.live("project")).toMatchObject([{ fields: { startDate: "2026-02-01" } }]);
});

test("what was written in Auckland can be edited in New York on the day before", async ({ app, owner }) => {
  const assetId = await seedAsset(owner, { name: "Roadster" });
  const [project] = projectOps(assetId, {}, []);
  const note = opOf("entry", inAsset(assetId), { type: "note", date: IN_AUCKLAND, note: "Ran" });
  const time = opOf("timeEntry", project, { authorId: owner.id, date: IN_AUCKLAND, minutes: 30 });
  await owner.seed([[project, note, time]]);
  await app.signIn(owner);
  await app.sees("Roadster");

  const forms = {
    entry: `/asset/${assetId}/entry?entryId=${note.id}`,
    timeEntry: `/project/${project.id}/time-entry?entryId=${time.id}`,
  };
  for (const [kind, path] of Object.entries(forms)) {
    await app.goto(path);
    await app.fill({ Date: "01/08/2027" });
    await app.tap("Save");
    await app.sees("Date: must not be in the future");
    await app.save({ Date: "01/07/2027", Note: "Ran well" });
    await expect
      .poll(() => owner.live(kind))
      .toMatchObject([{ fields: { date: IN_AUCKLAND, note: "Ran well" } }]);
  }
});
