// Slips in a project's parts, time and sharing, and their correction.
import { IN_ACCOUNT } from "../core/records/ops";
import { opOf } from "../core/testing/projects";
import { Client } from "../server/testing/client";
import { expect, test, TODAY } from "./support/app";
import { openProject, seedProject } from "./support/projects";

const fieldOfAll = async (owner, kind, field) => (await owner.live(kind)).map(({ fields }) => fields[field]);

function seedParts(owner) {
  const [moss, misspelt] = ["Moss", "Mos"].map((name) => opOf("vendor", IN_ACCOUNT, { name }));
  return seedProject(owner, (project, engine) => [
    moss,
    misspelt,
    opOf("component", project, { name: "Gearbox", sortOrder: 9 }),
    opOf("part", project, {
      name: "Camshaft",
      vendorId: moss.id,
      componentId: engine.id,
      estUnitPrice: 24_000,
    }),
    opOf("part", project, {
      name: "Gasket",
      vendorId: misspelt.id,
      componentId: engine.id,
      estUnitPrice: 7777,
    }),
  ]);
}

test("an amount follows its part until it is typed, and a far date or a repeated part is asked about", async ({
  app,
  owner,
}) => {
  await seedParts(owner);
  await openProject(app, owner, "Parts");
  await app.tap("Receive", app.role("group", "Camshaft"));
  await app.choose("Part", "Gasket");
  await expect(app.field("Amount")).toHaveValue("77.77");
  await app.fill({ Amount: "80" });
  await app.choose("Part", "Camshaft");
  await expect(app.field("Amount")).toHaveValue("80");

  await app.tap("Add a line");
  await app.role("combobox", "Part").last().click();
  await app.role("option", "Camshaft").click();
  await app.fill({ Date: "01/06/2072" });
  await app.tap("Save");
  await app.sees("Jan 6, 2072 is in the future.");
  await app.tap("Correct it");
  await app.fill({ Date: "01/05/2027" });
  await app.tap("Save");
  await app.sees("Camshaft is on more than one line");
  await app.tap("Keep them");

  await app.open("Camshaft");
  await app.choose("Component", "Gearbox");
  await app.tap("Save");
  await app.sees("$320 was invoiced for this part under Engine.");
  await app.tap("Move the cost");
  await app.tab("Budget");
  await expect(app.role("group", "Gearbox")).toContainText("Actual$320");
});

test("a second vendor of one name is merged, with its note and its parts", async ({ app, owner }) => {
  await seedParts(owner);
  await openProject(app, owner, "Parts");
  await app.pick("Vendors");
  await app.tap("Add a vendor");
  await app.fill({ Name: "moss ", "Contact note": "Trade desk" });
  await app.tap("Save");
  await app.tap("Merge them");
  await app.tap(/^Mos\b/);
  await app.fill({ Name: "Moss" });
  await app.tap("Save");
  await app.tap("Merge them");
  await expect.poll(() => fieldOfAll(owner, "vendor", "contactNote")).toEqual(["Trade desk"]);
  const [{ id }] = await owner.live("vendor");
  expect(await fieldOfAll(owner, "part", "vendorId")).toEqual([id, id]);
});

test("a timer shows in Projects, and outlasts a form that is closed; 0:20 is twenty minutes", async ({
  app,
  owner,
}) => {
  await seedProject(owner, (project) => [opOf("task", project, { title: "Lift the head" })]);
  await openProject(app, owner, "Time");
  await app.button("Start timer").dblclick();
  await app.tap("Back");
  await app.sees("Timer running");

  await app.travelTo("2027-01-08");
  await app.open("Rebuild");
  await app.tab("Time");
  await app.tap(/^Stop/);
  await app.tap("Enter the time worked");
  await app.tap("Close");
  await app.tap(/^Stop/);
  await app.tap("Enter the time worked");
  await app.choose("Task", "Lift the head");
  await app.save({ Hours: "0:20", Note: "Two studs seized" });
  await app.sees("Lift the head · Two studs seized", "Start timer");
  await expect.poll(() => fieldOfAll(owner, "timeEntry", "minutes")).toEqual([20]);
});

test("a new task is brought into view", async ({ app, owner }) => {
  await seedProject(owner, (project) =>
    Array.from({ length: 30 }, (_, sortOrder) =>
      opOf("task", project, { title: `Task ${sortOrder}`, sortOrder }),
    ),
  );
  await openProject(app, owner, "Tasks");
  await app.sees("Task 0");
  await app.fill({ "Write a task…": "Fit the hood" });
  await app.tap("Add task");
  await expect(app.button(/^Fit the hood/)).toBeInViewport();
});

test("an invitee is led to the project, sees that the owner rewrote their note, and cannot delete a task", async ({
  app,
  newPhone,
  owner,
  server,
}) => {
  const project = await seedProject(owner, (made) => [opOf("task", made, { title: "Lift the head" })]);
  const guest = await Client.verified(server);
  await owner.invite(project.id, guest);
  await guest.seed(
    [[opOf("note", project, { authorId: guest.id, date: TODAY, body: "Head is cracked" })]],
    project.id,
  );
  await openProject(app, owner, "Notes");
  await app.tap(/Head is cracked/);
  await app.save({ Note: "Head is fine" });
  await expect.poll(() => fieldOfAll(owner, "note", "body")).toEqual(["Head is fine"]);

  const guests = await newPhone();
  await guests.signIn(guest);
  await guests.tap("1 project is shared with you");
  await guests.open("Rebuild");
  await guests.tab("Notes");
  await guests.sees(`edited by ${owner.email}`);
  await guests.tab("Tasks");
  await guests.open("Lift the head");
  await expect(guests.button("Save")).toBeEnabled();
  await expect(guests.button("Delete")).toHaveCount(0);
});
