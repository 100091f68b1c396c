import { expect, test } from "vitest";
import { Client, newEmail, PASSWORD } from "../testing/client";
import { startSmtp } from "../testing/smtp";
import { startTestServer } from "../testing/testServer";

test("a mail server that is down gives a clear error, and sign-up works once it is back", async () => {
  const { port, stop } = await startSmtp();
  await stop();
  const server = await startTestServer({
    local: false,
    keepsMailer: true,
    env: { SMTP_URL: `smtp://127.0.0.1:${port}` },
  });
  const client = new Client(server);
  const signUp = () => client.call("/auth/sign-up", { email: client.email, password: PASSWORD });
  expect(await signUp()).toMatchObject({ status: 503, code: "mail_unavailable" });
  expect(await client.call("/auth/forgot", { email: newEmail() })).toEqual(
    await client.call("/auth/forgot", { email: client.email }),
  );

  const smtp = await startSmtp(port);
  client.token = (await signUp()).token;
  expect(await client.call("/auth/verify", { code: smtp.codeFor(client.email) })).toEqual({
    status: 200,
  });
  await Promise.all([server.stop(), smtp.stop()]);
});

test("only a lasting refusal of the address itself is blamed on the address", async () => {
  const smtp = await startSmtp();
  const server = await startTestServer({ local: false, keepsMailer: true, env: { SMTP_URL: smtp.url } });
  const client = new Client(server);
  const signUp = () => client.call("/auth/sign-up", { email: client.email, password: PASSWORD });
  await signUp();
  for (const [refusal, code] of [
    ["450 4.2.1 Try later", "mail_unavailable"],
    ["530 Authentication required", "mail_unavailable"],
    ["550 5.7.1 Relaying denied", "mail_unavailable"],
    ["553 5.1.3 Bad recipient address", "address_refused"],
    ["550 No such user", "address_refused"],
  ]) {
    smtp.refusalOf = async () => refusal;
    expect(await signUp(), refusal).toMatchObject({ code });
  }
  // A refusal would tell a stranger that the address has an account.
  expect(await client.call("/auth/forgot", { email: client.email })).toEqual({ status: 200 });
  await Promise.all([server.stop(), smtp.stop()]);
});
