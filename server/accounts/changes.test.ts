// Changing an account's password and its e-mail address.
import { assetOps } from "@restoration/core/testing/builders";
import { opOf, projectOps } from "@restoration/core/testing/projects";
import { describe, expect, onTestFinished, test } from "vitest";
import { Client, newEmail, PASSWORD } from "../testing/client";
import { useDeadlineMail } from "../testing/deadlineMail";
import { startSmtp } from "../testing/smtp";
import { startTestServer, useTestServer } from "../testing/testServer";

const server = useTestServer();
const NEW_PASSWORD = "battery staple";

const signIn = async (email, password = PASSWORD) =>
  (await new Client(server).call("/auth/sign-in", { email, password })).status;
const askForCode = (client, email, password = PASSWORD) => client.call("/account/email", { email, password });
const confirm = (client, email, code = client.server.codeFor(email)) =>
  client.call("/account/email/confirm", { email, code });

async function move(client, email = newEmail()) {
  await askForCode(client, email);
  expect(await confirm(client, email)).toEqual({ status: 200 });
  return email;
}

async function otherPhoneOf({ email }) {
  const other = new Client(server, email);
  await other.signIn();
  return other;
}

async function ownerOfProject() {
  const owner = await Client.verified(server);
  const [asset] = assetOps();
  const [project] = projectOps(asset.id);
  await owner.seed([[asset, project]]);
  const members = async () => (await owner.live("member")).map(({ fields }) => fields);
  return { owner, project, members };
}

test("a new password needs the current one, and ends only the account's other sessions", async () => {
  const [client, stranger] = [await Client.verified(server), await Client.verified(server)];
  const other = await otherPhoneOf(client);
  const change = (password, newPassword) => client.call("/account/password", { password, newPassword });
  const statuses = () =>
    Promise.all([client, other, stranger].map(async (each) => (await each.call("/me")).status));

  expect(await change("not this one", NEW_PASSWORD)).toMatchObject({ code: "wrong_password" });
  expect(await change(PASSWORD, "short")).toMatchObject({ code: "invalid" });
  expect(await statuses()).toEqual([200, 200, 200]);

  expect(await change(PASSWORD, NEW_PASSWORD)).toEqual({ status: 200 });
  expect(await statuses()).toEqual([200, 401, 200]);
  expect([await signIn(client.email), await signIn(client.email, NEW_PASSWORD)]).toEqual([401, 200]);
});

test.each(["/account/password", "/account/email"])(
  "%s limits wrong passwords as sign-in does",
  async (path) => {
    const client = await Client.verified(server);
    const guess = () =>
      client.call(path, { password: "a guess", newPassword: NEW_PASSWORD, email: newEmail() });
    for (let turn = 0; turn < 10; turn++) expect(await guess()).toMatchObject({ code: "wrong_password" });
    expect(await guess()).toMatchObject({ code: "too_many_tries" });
  },
);

test("an unverified account can change neither", async () => {
  const client = new Client(server);
  await client.signUp();
  for (const path of ["/account/password", "/account/email", "/account/email/confirm"])
    expect(await client.call(path, {})).toMatchObject({ code: "unverified" });
});

describe("a new address", () => {
  test("takes over once its code is entered, and the former one is told once", async () => {
    const client = await Client.verified(server);
    const other = await otherPhoneOf(client);
    const email = newEmail();
    await askForCode(client, ` ${email.toUpperCase()} `);
    expect([await signIn(client.email), await signIn(email)]).toEqual([200, 401]);

    expect([await confirm(client, email), await confirm(client, email)]).toEqual([
      { status: 200 },
      { status: 200 },
    ]);
    expect([await signIn(client.email), await signIn(email)]).toEqual([401, 200]);
    expect(await other.call("/sync/pull", { cursors: {} })).toMatchObject({ email });
    expect(server.mailsTo(client.email).slice(1)).toMatchObject([{ text: expect.stringContaining(email) }]);
  });

  test("is proved only by the code that was sent to it, in 5 tries and 15 minutes", async () => {
    const client = await Client.verified(server);
    const email = newEmail();
    await askForCode(client, email);
    for (let turn = 0; turn < 5; turn++)
      expect(await confirm(client, newEmail(), server.codeFor(email))).toMatchObject({ code: "wrong_code" });
    expect(await confirm(client, email)).toMatchObject({ code: "code_expired" });

    server.pass(30_000);
    await askForCode(client, email);
    server.pass(15 * 60_000);
    expect(await confirm(client, email)).toMatchObject({ code: "code_expired" });
    expect(await client.call("/me")).toMatchObject({ email: client.email });
  });

  test("gets a code at most every 30 seconds, and 12 in a day", async () => {
    const client = await Client.verified(server);
    const email = newEmail();
    for (let turn = 0; turn < 12; turn++) {
      await askForCode(client, email);
      expect(await askForCode(client, newEmail())).toMatchObject({ code: "resend_too_soon" });
      server.pass(30_000);
    }
    expect(await askForCode(client, email)).toMatchObject({ code: "too_many_tries" });
    expect(server.mailsTo(email)).toHaveLength(12);
  });

  test("is said to be in use only after the password, and no more often than at sign-up", async () => {
    const strict = await startTestServer({ local: false });
    onTestFinished(strict.stop);
    const [client, { email }] = [await Client.verified(strict), await Client.verified(strict)];
    expect(await askForCode(client, email, "a guess")).toEqual(
      await askForCode(client, newEmail(), "a guess"),
    );
    expect(await confirm(client, email, "123456")).toEqual(await confirm(client, newEmail(), "123456"));
    expect(await askForCode(client, email)).toMatchObject({ code: "email_in_use" });
    expect(await askForCode(client, client.email)).toMatchObject({ code: "own_email" });

    for (let turn = 0; turn < 120; turn++) await client.call("/auth/sign-up", { email, password: PASSWORD });
    expect(await askForCode(client, email)).toMatchObject({ code: "too_many_tries" });
  });

  test("goes to whoever proves it first", async () => {
    const [client, unverified] = [await Client.verified(server), new Client(server)];
    const taken = newEmail();
    await askForCode(client, taken);
    const code = server.codeFor(taken);
    await Client.verified(server, undefined, taken);
    expect(await confirm(client, taken, code)).toMatchObject({ code: "email_in_use" });

    await unverified.signUp();
    await move(client, unverified.email);
    expect((await unverified.call("/me")).status).toBe(401);
  });

  test("makes a reset code in the former mailbox useless", async () => {
    const client = await Client.verified(server);
    await client.call("/auth/forgot", { email: client.email });
    const code = server.codeFor(client.email);
    for (const email of [client.email, await move(client)]) {
      expect(await client.call("/auth/reset", { email, code, password: NEW_PASSWORD })).toMatchObject({
        code: "wrong_code",
      });
    }
  });

  test.each(["550 No such user", "450 Domain not found"])(
    "stands when the former one gets %s",
    async (refusal) => {
      const smtp = await startSmtp();
      const mailing = await startTestServer({ keepsMailer: true, env: { SMTP_URL: smtp.url } });
      onTestFinished(() => Promise.all([mailing.stop(), smtp.stop()]));
      const client = await Client.verified({ ...mailing, codeFor: smtp.codeFor });
      smtp.refusalOf = async (address) => (address === client.email ? refusal : undefined);
      const email = await move(client);
      expect(await client.call("/me")).toMatchObject({ email });
    },
  );
});

describe("in shared projects", () => {
  test("a contributor keeps their place, and the former address is free for someone else", async () => {
    const { owner, project, members } = await ownerOfProject();
    const helper = await Client.verified(server);
    await owner.invite(project.id, helper);
    const email = await move(helper);
    expect(await members()).toEqual([{ email, userId: helper.id, state: "active" }]);

    const successor = await Client.verified(server, undefined, helper.email);
    expect(await successor.live("project")).toEqual([]);
    await owner.invite(project.id, successor);
    const note = opOf("note", project, { authorId: helper.id, date: "2020-01-02", body: "Primed" });
    expect(await helper.try([note], project.id)).toBe("accepted");

    await helper.call("/account/delete", { password: PASSWORD });
    expect(await members()).toMatchObject([{ userId: successor.id }]);
    expect(await owner.live("note")).toEqual([]);
  });

  test.each([
    { former: "unknown", next: "invited", state: "active" },
    { former: "unknown", next: "removed", state: "removed" },
    { former: "invited", next: "invited", state: "active" },
    { former: "invited", next: "removed", state: "active" },
    { former: "removed", next: "unknown", state: "removed" },
    { former: "removed", next: "invited", state: "active" },
    { former: "removed", next: "removed", state: "removed" },
  ])("former address $former and new one $next make one member, $state", async ({ former, next, state }) => {
    const { owner, project, members } = await ownerOfProject();
    const [helper, email] = [await Client.verified(server), newEmail()];
    for (const [person, standing] of [
      [helper, former],
      [{ email }, next],
    ]) {
      if (standing !== "unknown") await owner.invite(project.id, person);
      if (standing === "removed") await owner.dismiss(project.id, person);
    }
    await move(helper, email);
    expect(await members()).toMatchObject([{ email, state }]);
    expect((await helper.pullAll()).some(({ id }) => id === project.id)).toBe(state === "active");
  });

  test("contributors learn an owner's new address, and an owner never joins their own project", async () => {
    const { owner, project, members } = await ownerOfProject();
    const helper = await Client.verified(server);
    await owner.invite(project.id, helper);
    const pullFrom = async (cursor) =>
      (await helper.call("/sync/pull", { cursors: { [project.id]: cursor } })).scopes.at(-1);
    const { cursor } = await pullFrom(0);
    const email = await move(owner);
    expect((await pullFrom(cursor)).records.at(-1).fields.people[owner.id]).toBe(email);

    const invited = { email: newEmail() };
    await owner.invite(project.id, invited);
    await move(owner, invited.email);
    expect(await members()).toMatchObject([{ userId: helper.id }]);
  });
});

describe("deadline mail", () => {
  const world = useDeadlineMail();

  test("goes to the new address, and the former mailbox cannot turn it off", async () => {
    const { owner } = world;
    await owner.seed([assetOps({ insuranceExpiry: "2031-03-17" })]);
    const [ahead] = await world.runUntil("03-04 00");
    const email = await move(owner);
    await fetch(world.server.url + new URL(ahead.unsubscribeUrl).pathname, { method: "POST" });
    const onTheDay = await world.runUntil("03-18 00");
    expect([ahead, ...onTheDay].map(({ to }) => to)).toEqual([owner.email, email]);
  });
});
