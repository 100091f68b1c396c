import { Client, newEmail, PASSWORD } from "../server/testing/client";
import { expect, test } from "./support/app";
import { seedAsset } from "./support/samples";

test("acceptance 1: an unverified sign-up that tries to open Collection is shown the verify screen", async ({
  app,
  server,
}) => {
  const email = newEmail();
  await app.goto("/");
  await app.fill({ "E-mail": "not an address", Password: "short" });
  await app.tap("Sign up");
  await app.sees("E-mail: is not an e-mail address", "Password: must be at least 8 characters");
  await app.fill({ "E-mail": ` ${email.toUpperCase()} `, Password: PASSWORD });
  await app.tap("Sign up");
  await app.sees("Verify your e-mail");

  for (const path of ["/", "/collection", "/due"]) {
    await app.goto(path);
    await expect(app.field("Verification code")).toBeVisible();
    await expect(app.role("heading", "Collection")).toHaveCount(0);
  }
  const code = await server.codeFor(email);
  await app.fill({ "Verification code": code === "000000" ? "111111" : "000000" });
  await app.tap("Verify");
  await app.sees("That code is not right.");
  await app.goto("/");
  await app.fill({ "Verification code": code });
  await app.tap("Verify");
  await expect(app.button("Add your first asset")).toBeVisible();
});

test("an unreachable server keeps the form's text, and signs nobody in", async ({ app }) => {
  await app.goto("/");
  await app.fill({ "E-mail": "owner@example.com", Password: PASSWORD });
  await app.setOffline(true);
  await app.tap("Sign up");
  await app.sees("The server cannot be reached");
  await expect(app.field("E-mail")).toHaveValue("owner@example.com");
});

test("a password reset ends other sessions, whose unsent work waits for its own user", async ({
  app,
  newPhone,
  owner,
  server,
}) => {
  await seedAsset(owner, { name: "Roadster" });
  await app.signIn(owner);
  await app.open("Roadster");
  await app.tap("Edit");
  await app.setOffline(true);
  await app.save({ Make: "Jaguar" });

  const other = await newPhone();
  await other.goto("/");
  await other.tap("Sign in");
  await other.tap("Forgot password");
  await other.fill({ "E-mail": owner.email });
  await other.tap("Send code");
  await other.fill({
    "Verification code": await server.codeFor(owner.email, 1),
    "New password": "a new password",
  });
  await other.tap("Reset password");
  await other.sees("Roadster");

  await app.setOffline(false);
  await app.sees("Your session has ended");
  await app.fill({ "E-mail": (await Client.verified(server)).email, Password: PASSWORD });
  await app.tap("Sign in");
  await expect(app.button("Add your first asset")).toBeVisible();
  await app.tab("Settings");
  await app.open("Sign out");
  await app.tap("Sign out", app.dialog);

  await app.fill({ "E-mail": owner.email, Password: PASSWORD });
  await app.tap("Sign in");
  await app.sees("The e-mail or the password is not right.");
  await app.fill({ Password: "a new password" });
  await app.tap("Sign in");
  await app.sees("Jaguar");
  await expect(async () => {
    await other.page.reload();
    await expect(other.text("Jaguar")).toBeVisible({ timeout: 3000 });
  }).toPass();
});

test("signing out warns of unsent work", async ({ app, owner }) => {
  await app.signIn(owner);
  await app.tab("Settings");
  await app.sees("Reminder time");
  await app.setOffline(true);
  await app.choose("Reminder time", "6:00 AM");
  await app.open("Sign out");
  await app.sees("1 change has not reached the server, and will be lost.");
});

test("a second tab says that the app is open already", async ({ app, owner, server }) => {
  await app.signIn(owner);
  const second = await app.page.context().newPage();
  await second.goto(server.url);
  await expect(second.getByText("open in another tab")).toBeVisible();
});

test("deleting an account offers the export, asks for the password, and ends every session", async ({
  app,
  owner,
}) => {
  await app.signIn(owner);
  await app.tab("Settings");
  await app.tap("Delete account");
  await app.sees("Export everything first", "This does not cancel a subscription.");
  await app.fill({ Password: "not this one" });
  await app.tap("Delete everything");
  await app.sees("That password is not right.");
  await app.fill({ Password: PASSWORD });
  await app.tap("Delete everything");
  await app.sees("Your account has been deleted.", "Account deleted");
  expect((await owner.call("/me")).status).toBe(401);
});
