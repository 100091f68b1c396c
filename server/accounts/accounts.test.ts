import { expect, test } from "vitest";
import { Client, newEmail, PASSWORD } from "../testing/client";
import { useTestServer } from "../testing/testServer";

const server = useTestServer();
const otherThan = (code) => (code === "000000" ? "111111" : "000000");
const signIn = (email, password = PASSWORD) => new Client(server).call("/auth/sign-in", { email, password });

test("an unverified token reaches only verify, resend, sign-out and me", async () => {
  const client = new Client(server);
  const code = await client.signUp();
  for (const path of ["/sync/pull", "/sync/push", "/subscription", `/files/${crypto.randomUUID()}`]) {
    expect(await client.call(path, {})).toMatchObject({ status: 403, code: "unverified" });
  }
  expect(await client.call("/me")).toMatchObject({ emailVerified: false });
  await client.call("/auth/verify", { code });
  expect(await client.call("/me")).toMatchObject({
    emailVerified: true,
    subscription: { plan: "free", assetLimit: 1 },
  });
  await client.call("/auth/sign-out", {});
  expect(await client.call("/me")).toMatchObject({ status: 401 });
});

test("bad input names the field and the cause", async () => {
  expect(await new Client(server).call("/auth/sign-up", { email: "nobody", password: "short" })).toEqual({
    status: 400,
    code: "invalid",
    message: "email must be an e-mail address. password must be at least 8 characters.",
  });
});

test("addresses match without regard to case or outer spaces", async () => {
  const { email } = await Client.verified(server);
  expect(await signIn(` ${email.toUpperCase()} `)).toHaveProperty("token");
  expect(
    await new Client(server).call("/auth/sign-up", { email: email.toUpperCase(), password: PASSWORD }),
  ).toMatchObject({ code: "email_taken" });
});

test("a code allows 5 tries and lasts 15 minutes, and a new one waits 30 seconds", async () => {
  const client = new Client(server);
  const code = await client.signUp();
  const verify = async (given) => (await client.call("/auth/verify", { code: given })).code;
  expect(await Promise.all([1, 2, 3, 4, 5].map(() => verify(otherThan(code))))).toEqual(
    Array(5).fill("wrong_code"),
  );
  expect(await verify(code)).toBe("code_expired");
  expect(await client.call("/auth/resend", {})).toMatchObject({ status: 429, code: "resend_too_soon" });
  server.pass(30_000);
  await client.call("/auth/resend", {});
  server.pass(15 * 60_000);
  expect(await verify(server.codeFor(client.email))).toBe("code_expired");
  await client.call("/auth/resend", {});
  expect(await verify(server.codeFor(client.email))).toBeUndefined();
});

test("a second sign-up for an unverified address replaces the first and ends its sessions", async () => {
  const first = new Client(server);
  await first.signUp();
  await Client.verified(server, undefined, first.email);
  expect(await first.call("/me")).toMatchObject({ status: 401 });
});

test("forgot answers alike for any address, and a reset ends every session", async () => {
  const client = await Client.verified(server);
  const { email } = client;
  const stranger = new Client(server);
  expect(await stranger.call("/auth/forgot", { email })).toEqual(
    await stranger.call("/auth/forgot", { email: newEmail() }),
  );
  const reset = { email, code: server.codeFor(email), password: "a new password" };
  expect(await stranger.call("/auth/reset", reset)).toHaveProperty("token");
  expect(await stranger.call("/auth/reset", reset)).toMatchObject({ code: "wrong_code" });
  expect([
    (await client.call("/me")).status,
    (await signIn(email)).status,
    (await signIn(email, reset.password)).status,
  ]).toEqual([401, 401, 200]);
});

test("passwords, tokens and codes are stored only as hashes", async () => {
  const client = new Client(server);
  const code = await client.signUp();
  const rows = await Promise.all(
    ["users", "sessions", "codes"].map((table) => server.services.db.selectFrom(table).selectAll().execute()),
  );
  expect(rows[0].at(-1).password_hash).toMatch(/^\$argon2id\$/);
  for (const secret of [PASSWORD, client.token, `"${code}"`])
    expect(JSON.stringify(rows)).not.toContain(secret);
});

test("guessing passwords and asking for codes both run out", async () => {
  const { email } = await Client.verified(server);
  for (let tries = 0; tries < 10; tries++) expect((await signIn(email, "a wrong guess")).status).toBe(401);
  expect(await signIn(email)).toMatchObject({ status: 429, code: "too_many_tries" });
  for (let asks = 0; asks < 30; asks++) {
    server.pass(31_000);
    await new Client(server).call("/auth/forgot", { email });
  }
  expect(server.mailsTo(email)).toHaveLength(1 + 12);
  expect(await signIn(email)).toHaveProperty("token");
});

test("the API describes itself", async () => {
  const { paths } = await new Client(server).call("/openapi.json");
  expect(paths["/api/auth/sign-up"].post.requestBody.content["application/json"].schema.required).toEqual([
    "email",
    "password",
  ]);
});
