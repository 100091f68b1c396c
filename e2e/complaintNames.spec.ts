import { expect } from "./support/app";
import { test } from "./support/complaintSource";
import { seedAsset } from "./support/samples";

async function lookUp(app, owner, make, model) {
  await seedAsset(owner, { name: "Daily", year: 2005, make, model });
  await app.signIn(owner);
  await app.open("Daily");
  await app.tap(/^Safety complaints/);
}

test("the source's names are offered and remembered, and the record keeps its own", async ({
  app,
  owner,
}) => {
  await lookUp(app, owner, "Chevy", "Corvette");
  await app.sees("NHTSA does not recognize the make “Chevy” for 2005.");
  await app.lacks("None found");
  await app.choose("Look up another make", "FORD");
  await app.sees("NHTSA does not recognize the model “Corvette” for a 2005 FORD.");
  await app.choose("Look up another model", "MUSTANG");
  await app.sees("Looked up as 2005 FORD MUSTANG.", "No. 101");

  await app.tap("Choose again");
  await app.choose("Look up another make", "CHEVROLET");
  await app.sees("The roof panel came off.");
  await app.tap("Back");
  await app.sees("Chevy");
  expect(await owner.live("asset")).toMatchObject([{ fields: { make: "Chevy", model: "Corvette" } }]);

  await app.setOffline(true);
  await app.tap(/^Safety complaints/);
  await app.sees("Needs connection", "Looked up as 2005 CHEVROLET Corvette.", "The roof panel came off.");
  await app.lacks("did not answer");
});

test("each complaint names its model when several match", async ({ app, owner }) => {
  await lookUp(app, owner, "Ford", "F150");
  await app.sees("F-150 SUPER CREW, F-150 SUPERCAB · No. 202", "F-150 SUPER CREW · No. 201");
});

test("the source is blamed only when it did not answer", async ({ app, owner }) => {
  await lookUp(app, owner, "Forbidden", "Any");
  await app.sees("Needs connection. The source, NHTSA, did not answer.");
  await app.page.route("**/api/complaints", (route) => route.abort());
  await app.tap("Try again");
  await app.sees("Needs connection. The server cannot be reached.");
  await app.lacks("did not answer");
});
