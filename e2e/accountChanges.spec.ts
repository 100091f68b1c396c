import { Client, newEmail, PASSWORD } from "../server/testing/client";
import { startServerProcess } from "../server/testing/serverProcess";
import { expect, test, TODAY } from "./support/app";
import { seedProject } from "./support/projects";
import { seedAsset } from "./support/samples";

const NEW_PASSWORD = "battery staple";

async function openSetting(app, name) {
  await app.tab("Settings");
  await app.open(name);
}

async function signOut(app) {
  await openSetting(app, "Sign out");
  await app.tap("Sign out", app.dialog);
}

/** Leaves an edit of the Roadster in the phone's queue, and answers the function that lets it go. */
async function editUnsent(app, values) {
  await app.page.route("**/sync/push", (route) => route.abort());
  await app.open("Roadster");
  await app.tap("Edit");
  await app.save(values);
  await app.tap("Back");
  return () => app.page.unroute("**/sync/push");
}

const assetOnServer = (owner) => expect.poll(async () => (await owner.live("asset"))[0].fields);

test("every password field can be shown and hidden again", async ({ app, owner }) => {
  const showsAndHides = async (label) => {
    const field = app.field(label);
    await field.fill("a secret");
    await expect(field).toHaveJSProperty("type", "password");
    await app.tap(`Show ${label}`);
    await expect(field).toHaveJSProperty("type", "text");
    await expect(field).toHaveJSProperty("spellcheck", false);
    await expect(field).toHaveValue("a secret");
    await app.tap(`Hide ${label}`);
    await expect(field).toHaveJSProperty("type", "password");
    await field.clear();
  };
  await app.goto("/");
  await showsAndHides("Password");
  await app.tap("Sign in");
  await app.sees("Welcome back");
  await showsAndHides("Password");
  await app.tap("Forgot password");
  await app.fill({ "E-mail": owner.email });
  await app.tap("Send code");
  await showsAndHides("New password");

  await app.signIn(owner);
  for (const [path, ...labels] of [
    ["/change-password", "Current password", "New password"],
    ["/change-email", "Password"],
    ["/delete-account", "Password"],
  ]) {
    await app.goto(path);
    for (const label of labels) await showsAndHides(label);
  }
});

test("a new password keeps this phone signed in, and no phone loses unsent work", async ({
  app,
  newPhone,
  owner,
}) => {
  await seedAsset(owner, { name: "Roadster" });
  const other = await newPhone();
  for (const phone of [app, other]) await phone.signIn(owner);
  const releases = [await editUnsent(app, { Make: "Jaguar" }), await editUnsent(other, { Model: "XK120" })];

  await openSetting(app, "Change password");
  await app.fill({ "Current password": "not this one", "New password": NEW_PASSWORD });
  await app.tap("Save");
  await app.sees("That password is not right.");
  await app.save({ "Current password": PASSWORD });
  await app.sees("Your password has been changed.");

  for (const release of releases) await release();
  for (const phone of [app, other]) await phone.travelTo(TODAY, "16:00");
  await other.sees("Your session has ended");
  await other.fill({ Password: NEW_PASSWORD });
  await other.tap("Sign in");
  owner.token = (await owner.call("/auth/sign-in", { email: owner.email, password: NEW_PASSWORD })).token;
  await assetOnServer(owner).toMatchObject({ make: "Jaguar", model: "XK120" });
});

test("a new address is verified by code, brings its invitations, and reaches the other phones", async ({
  app,
  newPhone,
  owner,
  server,
}) => {
  const [email, host, other] = [newEmail(), await Client.verified(server), await newPhone()];
  await host.invite((await seedProject(host)).id, { email });
  for (const phone of [app, other]) await phone.signIn(owner);

  await openSetting(app, "Change e-mail");
  for (const [values, words] of [
    [{ "New e-mail": host.email, Password: "not this one" }, "That password is not right."],
    [{ Password: PASSWORD }, "Another account has this e-mail."],
    [{ "New e-mail": email }, `We sent a 6-digit code to ${email}.`],
  ]) {
    await app.fill(values);
    await app.tap("Send code");
    await app.sees(words);
  }
  const code = await server.codeFor(email, 1);
  await app.fill({ "Verification code": code === "000000" ? "111111" : "000000" });
  await app.tap("Verify");
  await app.sees("That code is not right.");
  await app.tap("Resend code");
  await app.sees("Wait 30 seconds between codes.");
  await app.fill({ "Verification code": code });
  await app.tap("Verify");
  await app.sees(`Your e-mail is now ${email}.`);
  await expect(app.button(/^Sign out/)).toContainText(email);
  await app.tab("Projects");
  await app.sees("Rebuild");

  await other.tab("Settings");
  await other.travelTo(TODAY, "16:00");
  await expect(other.button(/^Sign out/)).toContainText(email);
  await other.page.route("**/api/**", (route) => route.abort());
  await other.page.reload();
  await expect(other.button(/^Sign out/)).toContainText(email);
});

test("work kept under a former address waits for its owner, not for the address's next user", async ({
  app,
  owner,
  server,
}) => {
  await seedAsset(owner, { name: "Roadster" });
  await app.signIn(owner);
  const release = await editUnsent(app, { Make: "Jaguar" });
  await owner.call("/account/password", { password: PASSWORD, newPassword: PASSWORD });
  await release();
  await app.travelTo(TODAY, "16:00");
  await app.sees("Your session has ended");

  const email = newEmail();
  await owner.call("/account/email", { email, password: PASSWORD });
  await owner.call("/account/email/confirm", { email, code: await server.codeFor(email) });
  await expect.poll(() => server.mailsTo(owner.email)).toHaveLength(2);
  await app.signIn(await Client.verified(server, undefined, owner.email));
  await expect(app.button("Add your first asset")).toBeVisible();
  await signOut(app);

  await app.signIn({ email });
  await assetOnServer(owner).toMatchObject({ make: "Jaguar" });
});

test("the records of an account that the server lost do go to the address's next account", async ({
  app,
}) => {
  app.server = await startServerProcess();
  try {
    const lost = await Client.verified(app.server);
    await seedAsset(lost, { name: "Roadster" });
    await app.signIn(lost);
    await app.sees("Roadster");

    await app.server.stop();
    app.server = await startServerProcess({ PORT: new URL(app.server.url).port });
    const next = await Client.verified(app.server, undefined, lost.email);
    await app.goto("/");
    await app.sees("Your session has ended");
    await app.signIn(next);
    await expect.poll(() => next.live("asset")).toHaveLength(1);
  } finally {
    await app.server.stop();
  }
});

test("a deleted account is not welcomed back, after a restart either", async ({
  app,
  newPhone,
  owner,
  server,
}) => {
  const other = await newPhone();
  for (const phone of [app, other]) await phone.signIn(owner);
  await openSetting(app, "Delete account");
  await app.fill({ Password: PASSWORD });
  await app.tap("Delete everything");
  await app.sees("Your account has been deleted.");
  await other.travelTo(TODAY, "16:00");
  for (const phone of [app, other]) {
    await phone.sees("Account deleted");
    await phone.page.reload();
    await phone.sees("Account deleted");
    await phone.lacks(/Welcome back|where you left it/);
  }

  await app.fill({ "E-mail": (await Client.verified(server)).email, Password: PASSWORD });
  await app.tap("Sign in");
  await signOut(app);
  await app.sees("Welcome back");
});
