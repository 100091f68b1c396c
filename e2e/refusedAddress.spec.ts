// A real mail server answers 550, and each screen that sends mail says that the address is at fault.
import { Client, newEmail, PASSWORD } from "../server/testing/client";
import { startSmtp } from "../server/testing/smtp";
import { test as base } from "./support/app";
import { seedProject } from "./support/projects";

const test = base.extend({
  smtp: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, provide) => {
      const smtp = await startSmtp();
      await provide(smtp);
      await smtp.stop();
    },
    { scope: "worker" },
  ],
  serverEnv: [({ smtp }, provide) => provide({ SMTP_URL: smtp.url }), { scope: "worker" }],
  owner: async ({ server, smtp }, provide) =>
    provide(await Client.verified({ ...server, codeFor: smtp.codeFor })),
});

async function isRefusedAt(button, { app, smtp }) {
  smtp.refusalOf = async () => "550 5.1.1 No such user";
  await app.tap(button);
  await app.sees("The mail server refused that address. Check its spelling, or use another.");
  await app.lacks(/try again shortly|on its way/i);
  smtp.refusalOf = async () => undefined;
}

test("at sign-up and at a resend", async ({ app, smtp }) => {
  await app.goto("/");
  await app.fill({ "E-mail": newEmail(), Password: PASSWORD });
  await isRefusedAt("Sign up", { app, smtp });

  await app.tap("Sign up");
  await app.sees("Verify your e-mail");
  // The wait between codes is on the server's own clock.
  await app.page.waitForTimeout(30_000);
  await isRefusedAt("Resend code", { app, smtp });
});

test("at an invitation and at a change of address", async ({ app, owner, smtp }) => {
  const project = await seedProject(owner);
  await app.signIn(owner);
  await app.sees("Roadster");
  await app.goto(`/project/${project.id}/contributors`);
  await app.fill({ "E-mail": newEmail() });
  await isRefusedAt("Invite", { app, smtp });
  await app.lacks("Invited");

  await app.goto("/change-email");
  await app.fill({ "New e-mail": newEmail(), Password: PASSWORD });
  await isRefusedAt("Send code", { app, smtp });
  await app.fill({ "New e-mail": newEmail() });
  await app.tap("Send code");
  await app.sees("We sent a 6-digit code");
});
