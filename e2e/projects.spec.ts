import { IN_ACCOUNT } from "../core/records/ops";
import { opOf, projectOps } from "../core/testing/projects";
import { Client } from "../server/testing/client";
import { jpeg } from "../server/testing/sampleFiles";
import { expect, test, TODAY } from "./support/app";
import { openProject, seedProject } from "./support/projects";
import { fileOf, seedAsset } from "./support/samples";

const timeOf = (project, { id }, minutes, note) =>
  opOf("timeEntry", project, { authorId: id, date: TODAY, minutes, note });
const textsOf = (app, pattern) =>
  expect.poll(async () => (await app.rowsTopDown(pattern)).map((text) => text.split("\n")[0]));

test("acceptance 6: an invoice line of 1200 against 1000 shows actual 1200, variance −200 and red", async ({
  app,
  owner,
}) => {
  await seedAsset(owner, { name: "Roadster" });
  await app.signIn(owner);
  await app.open("Roadster");
  await app.tab("Projects");
  await app.tap("Start a project");
  await app.save({ Name: "Rebuild" });
  await app.sees("Brakes and suspension", "Labor");
  await app.tap(/^Engine/);
  await app.save({ "Budget for Engine": "1000" });
  await app.tab("Parts");
  await app.pick("Invoices");
  await app.tap("Add an invoice");
  await app.role("combobox", "Vendor").click();
  await app.role("searchbox", "Search").fill("Moss");
  await app.tap("Create “Moss”");
  await app.choose("Component", "Engine");
  await app.tap("Attach a photo or PDF");
  await app.chooseFile("Choose from library", fileOf("bill.jpg", await jpeg().toBuffer()));
  await app.sees("bill.jpg");
  await app.save({ Number: "A-17", Amount: "1200" });
  await app.sees("Moss · A-17");
  await app.tab("Budget");
  const engine = app.role("group", "Engine");
  await expect(engine).toContainText(/Over.*Budgeted \$1,000.*Actual\$1,200Variance−\$200/);
  await expect(engine.getByText(/Variance/)).toHaveCSS("color", "rgb(180, 35, 24)");
  await app.tap("Back");
  await app.sees("$1,200 of $1,000 · over budget");
  await expect.poll(async () => (await owner.live("attachment"))[0]?.fields.storageKey).toBeTruthy();
});

test("acceptance 7: an invoice line makes an ordered part received, and committed falls", async ({
  app,
  owner,
}) => {
  const vendor = opOf("vendor", IN_ACCOUNT, { name: "Moss", contactNote: "Ask for the trade desk" });
  await seedProject(owner, (project, engine) => [
    vendor,
    opOf("part", project, {
      name: "Camshaft",
      vendorId: vendor.id,
      componentId: engine.id,
      estUnitPrice: 25_000,
    }),
  ]);
  await openProject(app, owner, "Parts");
  await app.tap("Add a part");
  await app.role("combobox", "Vendor").click();
  await app.tap("Moss");
  await app.choose("Component", "Engine");
  await app.save({ Name: "Valve", Quantity: "3", "Estimated price": "19.99" });
  const valve = app.role("group", "Valve");
  await app.tap("Mark ordered", valve);
  await app.sees("Ask for the trade desk");
  const committed = async (amount) => {
    await app.tab("Budget");
    await expect(app.role("group", "Total")).toContainText(`Committed${amount}Actual`);
    await app.tab("Parts");
  };
  await committed("$309.97");
  await app.tap("Receive", valve);
  await expect(app.field("Amount")).toHaveValue("59.97");
  await app.save({ Tax: "4.80" });
  await expect(valve).toContainText("Received");
  await committed("$250");

  await app.pick("Invoices");
  await app.open("Moss");
  await app.sees("Total $64.77");
  await app.tap("Delete");
  await app.tap("Delete", app.dialog);
  await app.pick("Parts");
  await expect(valve).toContainText("Ordered");
});

test("acceptance 8: time sorted by hours ascending stays so after the project is reopened", async ({
  app,
  owner,
}) => {
  await seedProject(owner, (project) => [
    timeOf(project, owner, 120, "Two"),
    timeOf(project, owner, 30, "Half"),
    timeOf(project, owner, 69, "One"),
  ]);
  await openProject(app, owner, "Time");
  await app.sees("3.7 h in all");
  await app.pick("Hours");
  await app.tap(/Descending/);
  await textsOf(app, / h$/).toEqual(["Half", "One", "Two"]);
  await app.goto("/projects");
  await app.open("Rebuild");
  await app.tab("Time");
  await textsOf(app, / h$/).toEqual(["Half", "One", "Two"]);
});

test("acceptance 9: a contributor finds another contributor's time entry disabled", async ({
  newPhone,
  owner,
  server,
}) => {
  const project = await seedProject(owner);
  const [guest, other] = [await Client.verified(server), await Client.verified(server)];
  await owner.invite(project.id, other);
  await other.seed([[timeOf(project, other, 45, "Sanding")]], project.id);
  const [owners, guests] = [await newPhone(), await newPhone()];
  await openProject(owners, owner);
  await owners.tap("Project menu");
  await owners.tap("Contributors");
  for (const email of [guest.email, "later@example.com"]) {
    await owners.fill({ "E-mail": email });
    await owners.tap("Invite");
    await expect(owners.button(`Remove ${email}`)).toBeVisible();
    await expect(owners.field("E-mail")).toHaveValue("");
  }
  await owners.sees("Invited", "Active");

  await openProject(guests, guest, "Time");
  await guests.open("Sanding");
  await expect(guests.button("Save")).toBeDisabled();
  await expect(guests.field("Hours")).not.toBeEditable();
  await expect(guests.button("Delete")).toHaveCount(0);
  await guests.tap("Close");
  await guests.tap("Add time");
  await guests.save({ Hours: "1.5" });
  await expect
    .poll(async () => (await owner.live("timeEntry")).map(({ fields }) => fields.minutes))
    .toEqual([45, 90]);

  await owners.tap(`Remove ${guest.email}`);
  await owners.tap("Remove", owners.dialog);
  await owners.sees("Removed");
  await guests.travelTo(TODAY, "16:00");
  await guests.sees("This project is no longer shared with you");
});

test("a contributor can leave a project, and their work stays with its owner", async ({
  app,
  owner,
  server,
}) => {
  const project = await seedProject(owner);
  const guest = await Client.verified(server);
  await owner.invite(project.id, guest);
  await openProject(app, guest, "Time");
  await app.tap("Add time");
  await app.setOffline(true);
  await app.save({ Hours: "1.5" });
  const leave = async () => {
    await app.tap("Project menu");
    await app.tap("Leave project");
    await app.tap("Leave", app.dialog);
  };
  await leave();
  await app.sees("The server cannot be reached");

  await app.setOffline(false);
  await expect.poll(async () => (await owner.live("timeEntry")).length).toBe(1);
  await leave();
  await app.sees("You have left");
  await expect(app.button(new RegExp(project.fields.name))).toHaveCount(0);
  expect((await owner.live("member"))[0].fields.state).toBe("removed");
  expect([(await owner.live("timeEntry")).length, (await guest.live("project")).length]).toEqual([1, 0]);
  expect((await guest.call(`/projects/${project.id}/leave`, {})).status).toBe(200);
});

test("acceptance 10: a photo added offline is pending, and uploaded after reconnecting", async ({
  app,
  owner,
}) => {
  const assetId = await seedAsset(owner, { name: "Roadster" });
  await app.signIn(owner);
  await app.open("Roadster");
  await app.tab("Photos");
  await app.loadsEverything();
  await app.setOffline(true);
  await app.tap("Add photos");
  const photos = ["a.jpg", "b.jpg"].map(async (name) => fileOf(name, await jpeg().toBuffer()));
  await app.chooseFile("Choose from library", await Promise.all(photos));
  await app.sees("Pending", "2 photos · 2 pending");
  await app.setOffline(false);
  await app.sees("2 photos · all uploaded");
  await app.lacks("Pending");

  await app.open("Photo · Final");
  await app.tap("Next");
  await app.sees("2 of 2", "Uploaded");
  await app.tap("Add a caption");
  await app.save({ Caption: "As found" });
  await app.pick("Before");
  await app.tap("Photo menu");
  await app.tap("Set as cover");
  await expect.poll(async () => (await owner.live("asset"))[0].fields.coverPhotoId).toBeTruthy();

  const [project] = projectOps(assetId);
  await owner.seed([[project]]);
  await app.goto(`/project/${project.id}/photos`);
  await app.tap("Add photos");
  await app.tap("Link reference");
  await app.open("Roadster");
  await app.open("Photo · Before · As found");
  await expect(app.button("Linked photo · Reference · As found")).toBeVisible();
  await app.goto(`/asset/${assetId}/info`);
  await app.tap("Delete");
  await app.sees("This also deletes 1 project, 2 photos, 1 link in an album");
});

test("tasks are dragged into order, the timer outlives a restart, and notes are kept", async ({
  app,
  owner,
}) => {
  const project = await seedProject(owner);
  await openProject(app, owner, "Tasks");
  for (const title of ["Strip", "Prime", "Blast"]) {
    await app.fill({ "Write a task…": title });
    await app.tap("Add task");
    await expect(app.field("Write a task…")).toHaveValue("");
  }
  const [from, to] = [
    await app.button("Reorder Blast").boundingBox(),
    await app.button("Reorder Prime").boundingBox(),
  ];
  await app.page.mouse.move(from.x + 20, from.y + 20);
  await app.page.mouse.down();
  await app.page.waitForTimeout(300);
  await app.page.mouse.move(to.x + 20, to.y + 5, { steps: 20 });
  await app.page.waitForTimeout(300);
  await app.page.mouse.up();
  const stored = async () =>
    (await owner.live("task"))
      .sort((a, b) => a.fields.sortOrder - b.fields.sortOrder)
      .map(({ fields }) => fields.title);
  await expect.poll(stored).toEqual(["Strip", "Blast", "Prime"]);
  await textsOf(app, /To do$/).toEqual(["Strip", "Blast", "Prime"]);
  await app.open("Blast");
  await app.pick("Doing");
  await app.choose("Assignee", owner.email);
  await app.save({ "Due date": "01/20/2027" });
  await app.sees(`Doing · due Jan 20 · ${owner.email}`);

  await app.tab("Time");
  await app.tap("Start timer");
  await app.travelTo(TODAY, "16:30");
  await app.goto(`/project/${project.id}/time`);
  await app.tap(/^Stop 1:/);
  await app.sees("1.5 h in all");
  await app.tap("Start timer");
  await app.travelTo("2027-01-08");
  await app.tap(/^Stop/);
  await app.tap("Enter the time worked");
  await expect(app.field("Date")).toHaveValue("01/06/2027");
  await app.save({ Hours: "3" });
  await app.sees("4.5 h in all");

  await app.tab("Notes");
  await app.fill({ "Write a note…": "Floor is sound" });
  await app.tap("Add note");
  await app.sees("Floor is sound", "Jan 8, 2027");
});
